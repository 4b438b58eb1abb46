//! A lead II ECG that follows a beat schedule.

use synthesis::Beat;

use crate::curves::compute_gaussian;

/// The R wave peaks this long before S1.
const R_WAVE_LEAD_SEC: f32 = 0.03;

/// The voltage at `time_sec`, where the R wave's peak is about 1. Atrial fibrillation has no P wave.
pub fn compute_ecg_voltage(beats: &[Beat], time_sec: f32, is_fibrillating: bool) -> f32 {
    let nearby_beats = beats
        .iter()
        .filter(|beat| (beat.s1_s - time_sec).abs() < 0.6);
    let complexes: f32 = nearby_beats
        .map(|beat| {
            let systole_sec = beat.a2_s - beat.s1_s;
            let p_amplitude = if is_fibrillating { 0.0 } else { 0.14 };
            // The P, Q, R, S and T waves as (time after the R wave, half-width, amplitude).
            let waves = [
                (-0.06 - 0.26 * systole_sec, 0.026, p_amplitude),
                (-0.024, 0.009, -0.1),
                (0.0, 0.013, 1.0),
                (0.026, 0.011, -0.24),
                (0.78 * systole_sec, 0.17 * systole_sec, 0.27),
            ];
            let elapsed_sec = time_sec - (beat.s1_s - R_WAVE_LEAD_SEC);
            waves
                .iter()
                .map(|(center, width, amplitude)| {
                    amplitude * compute_gaussian((elapsed_sec - center) / width)
                })
                .sum::<f32>()
        })
        .sum();
    let fibrillation = if is_fibrillating {
        0.035 * ((time_sec * 43.0).sin() + (time_sec * 31.0).sin())
    } else {
        0.0
    };
    complexes + fibrillation
}
