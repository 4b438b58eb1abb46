//! Interpolation and noise functions.

use glam::Vec2;

/// Rises smoothly from 0 at `start` to 1 at `end`.
pub fn ease_between(start: f32, end: f32, value: f32) -> f32 {
    let fraction = ((value - start) / (end - start)).clamp(0.0, 1.0);
    fraction * fraction * (3.0 - 2.0 * fraction)
}

/// Eases through `(time, value)` keyframes and holds the first and last value outside them.
/// A keyframe that is not later than its predecessor takes effect as a step.
pub fn interpolate_keyframes(keyframes: &[(f32, f32)], time: f32) -> f32 {
    let (mut start_time, mut start_value) = keyframes[0];
    if time <= start_time {
        return start_value;
    }
    for &(end_time, end_value) in &keyframes[1..] {
        if time < end_time {
            return start_value
                + (end_value - start_value) * ease_between(start_time, end_time, time);
        }
        (start_time, start_value) = (end_time.max(start_time), end_value);
    }
    start_value
}

/// Samples the Catmull-Rom spline through `points` at `fraction` (0 to 1) of its segments.
pub fn sample_spline(points: &[glam::Vec4], fraction: f32) -> glam::Vec4 {
    let last_index = points.len() - 1;
    let position = fraction * last_index as f32;
    let index = (position as usize).min(last_index - 1);
    let offset = position - index as f32;
    let [before, start, end, after] = [index.saturating_sub(1), index, index + 1, index + 2]
        .map(|point_index| points[point_index.min(last_index)]);
    let quadratic = 2.0 * before - 5.0 * start + 4.0 * end - after;
    let cubic = 3.0 * (start - end) + after - before;
    start + 0.5 * offset * (end - before + offset * (quadratic + offset * cubic))
}

/// A bell curve that is 1 at zero and 1/e at ±1.
pub fn compute_gaussian(value: f32) -> f32 {
    (-value * value).exp()
}

/// Maps three integers to a pseudorandom number from 0 to 1.
pub fn hash_to_unit(first: u32, second: u32, seed: u32) -> f32 {
    let mut hash = first.wrapping_mul(0x9E37_79B1)
        ^ second.wrapping_mul(0x85EB_CA77)
        ^ seed.wrapping_mul(0xC2B2_AE3D);
    hash = (hash ^ (hash >> 16)).wrapping_mul(0x7FEB_352D);
    hash = (hash ^ (hash >> 15)).wrapping_mul(0x846C_A68B);
    (hash ^ (hash >> 16)) as f32 / u32::MAX as f32
}

/// Smooth value noise from -1 to 1, with features one unit of `point` apart.
pub fn sample_noise(point: Vec2, seed: u32) -> f32 {
    let cell = point.floor().as_ivec2().as_uvec2();
    let weight = (point - point.floor()).map(|fraction| ease_between(0.0, 1.0, fraction));
    let sample_row = |row: u32| {
        let left = hash_to_unit(cell.x, row, seed);
        left + (hash_to_unit(cell.x.wrapping_add(1), row, seed) - left) * weight.x
    };
    let top = sample_row(cell.y);
    (top + (sample_row(cell.y.wrapping_add(1)) - top) * weight.y) * 2.0 - 1.0
}
