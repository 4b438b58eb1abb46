mod audio;
mod sound;
mod spectrum;

use std::fmt::Debug;
use std::ops::RangeBounds;

pub use audio::Audio;
pub use sound::{Sound, iterate_catalog, iterate_patients, load_recipe};

pub const M1: &str = "heart.mitral_closure";
pub const A2: &str = "heart.aortic_closure";
pub const P2: &str = "heart.pulmonic_closure";
pub const MURMUR: &str = "heart.murmurs.0";
pub const EXTRA_SOUND: &str = "heart.extra_sounds.0";
pub const BREATH_SOUND: &str = "lungs.breath_sound";
pub const ADDED_SOUND: &str = "lungs.added_sounds.0";

/// Asserts that `range` contains `value`, and names the sound and seed if it does not.
#[track_caller]
pub fn assert_within(sound: &Sound, value: f32, range: impl RangeBounds<f32> + Debug) {
    assert!(
        range.contains(&value),
        "{sound}: {value} is outside {range:?}"
    );
}

pub fn get_mean(values: impl IntoIterator<Item = f32>) -> f32 {
    let values: Vec<f32> = values.into_iter().collect();
    values.iter().sum::<f32>() / values.len() as f32
}

pub fn get_median(values: impl IntoIterator<Item = f32>) -> f32 {
    let mut values: Vec<f32> = values.into_iter().collect();
    values.sort_by(f32::total_cmp);
    values[values.len() / 2]
}

pub fn get_max(values: impl IntoIterator<Item = f32>) -> f32 {
    values.into_iter().reduce(f32::max).unwrap()
}

pub fn get_min(values: impl IntoIterator<Item = f32>) -> f32 {
    values.into_iter().reduce(f32::min).unwrap()
}

/// Returns the index at which the running sum of `weights` reaches `share` of their total.
pub fn find_quantile_index(weights: &[f32], share: f32) -> usize {
    let mut remainder = share * weights.iter().sum::<f32>();
    let position = weights.iter().position(|weight| {
        remainder -= weight;
        remainder <= 0.0
    });
    position.unwrap()
}

pub fn find_max_index(values: &[f32]) -> usize {
    (0..values.len())
        .max_by(|&first, &second| values[first].total_cmp(&values[second]))
        .unwrap()
}
