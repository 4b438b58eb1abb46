use rand::rngs::Xoshiro128PlusPlus;
use rand::seq::SliceRandom;
use rand::{Rng, RngExt, SeedableRng};

use super::{interpolate, to_amplitude};

/// A seeded generator whose sequence is the same on every platform.
#[derive(Clone)]
pub struct Random(Xoshiro128PlusPlus);

impl Random {
    pub fn new(seed: u64) -> Self {
        Self(Xoshiro128PlusPlus::seed_from_u64(seed))
    }

    /// Returns an independent generator. Each sound draws from its own, so that leaving one out
    /// at a site does not change the others.
    pub fn fork(&mut self) -> Self {
        Self::new(self.0.next_u64())
    }

    pub fn draw_between(&mut self, min: f32, max: f32) -> f32 {
        interpolate(min, max, self.0.random())
    }

    /// Draws from `-limit` to `limit`.
    pub fn draw_offset(&mut self, limit: f32) -> f32 {
        self.draw_between(-limit, limit)
    }

    /// Draws a factor within `deviation` of 1.
    pub fn draw_ratio(&mut self, deviation: f32) -> f32 {
        1.0 + self.draw_offset(deviation)
    }

    /// Draws an amplitude whose gain lies between `min_db` and `max_db`.
    pub fn draw_amplitude(&mut self, min_db: f32, max_db: f32) -> f32 {
        to_amplitude(self.draw_between(min_db, max_db))
    }

    pub fn draw_count(&mut self, [min, max]: [usize; 2]) -> usize {
        self.0.random_range(min..=max)
    }

    pub fn draw_bool(&mut self, probability: f32) -> bool {
        self.0.random::<f32>() < probability
    }

    pub fn shuffle<T>(&mut self, items: &mut [T]) {
        items.shuffle(&mut self.0);
    }

    /// Approximates a standard normal variable, bounded at ±3.
    pub fn draw_normal(&mut self) -> f32 {
        (0..3).map(|_| self.draw_offset(1.0)).sum()
    }

    /// Draws from the exponential distribution with a mean of 1.
    pub fn draw_exponential(&mut self) -> f32 {
        -(1.0 - self.0.random::<f32>()).ln()
    }
}
