use std::f32::consts::TAU;

use crate::*;

/// One of a patient's findings, and the sites where it is heard.
#[derive(Clone, Copy, Debug)]
pub struct Finding<'a> {
    pub recipe: &'a Recipe,
    pub sites: &'a [Site],
}

pub fn render_sound(recipe: &Recipe, parameters: &RenderParameters) -> Result<Clip, RenderError> {
    render_patient(
        &[Finding {
            recipe,
            sites: &recipe.primary_sites,
        }],
        parameters,
    )
}

pub fn build_schedule(
    recipe: &Recipe,
    parameters: &RenderParameters,
) -> Result<Schedule, RenderError> {
    build_patient_schedule(
        &[Finding {
            recipe,
            sites: &recipe.primary_sites,
        }],
        parameters,
    )
}

pub fn build_patient_schedule(
    findings: &[Finding],
    parameters: &RenderParameters,
) -> Result<Schedule, RenderError> {
    let first = findings.first().map(|finding| finding.recipe);
    let heart_rate = parameters
        .heart_rate
        .or(first.map(|recipe| recipe.heart_rate))
        .unwrap_or(72);
    let respiratory_rate = parameters
        .respiratory_rate
        .or(first.map(|recipe| recipe.respiratory_rate))
        .unwrap_or(14);
    if !RateRange::HEART.contains(heart_rate) {
        return Err(RenderError::HeartRateOutOfRange {
            value: heart_rate,
            range: RateRange::HEART,
        });
    }
    if !RateRange::RESPIRATORY.contains(respiratory_rate) {
        return Err(RenderError::RespiratoryRateOutOfRange {
            value: respiratory_rate,
            range: RateRange::RESPIRATORY,
        });
    }
    let interval_s = 60.0 / f32::from(heart_rate);
    let systole_s = (0.485 - 0.0021 * f32::from(heart_rate)).clamp(0.16, 0.4);
    let beats: Vec<Beat> = (0..heart_rate.div_ceil(4))
        .map(|index| {
            let s1_s = 0.1 + f32::from(index) * interval_s;
            Beat {
                s1_s,
                a2_s: s1_s + systole_s,
                p2_s: s1_s + systole_s + 0.02,
                next_s1_s: s1_s + interval_s,
                lung_inflation: 0.0,
            }
        })
        .collect();
    let duration_s = beats.len() as f32 * interval_s;
    let breath_count = respiratory_rate.div_ceil(4);
    let breath_s = duration_s / f32::from(breath_count);
    let breaths = (0..breath_count)
        .map(|index| {
            let start_s = f32::from(index) * breath_s;
            Breath {
                inspiration_start_s: start_s,
                expiration_start_s: start_s + 0.35 * breath_s,
                expiration_end_s: start_s + 0.9 * breath_s,
            }
        })
        .collect();
    Ok(Schedule {
        duration_s,
        beats,
        breaths,
    })
}

pub fn render_patient(
    findings: &[Finding],
    parameters: &RenderParameters,
) -> Result<Clip, RenderError> {
    let schedule = build_patient_schedule(findings, parameters)?;
    let rate = SAMPLE_RATE_HZ as f32;
    let mut samples = vec![0.0; (schedule.duration_s * rate) as usize];
    let mut annotations = Vec::new();
    for beat in &schedule.beats {
        for (kind, label, onset_s, frequency_hz) in [
            (AnnotationKind::S1, "S1", beat.s1_s, 80.0),
            (AnnotationKind::S2, "S2", beat.a2_s, 110.0),
        ] {
            for (index, sample) in samples
                .iter_mut()
                .skip((onset_s * rate) as usize)
                .take(800)
                .enumerate()
            {
                let time_s = index as f32 / rate;
                *sample += 0.3
                    * (time_s / 0.012).powi(2)
                    * (2.0 - time_s / 0.006).exp()
                    * (TAU * frequency_hz * time_s).sin();
            }
            let start_ms = (onset_s * 1000.0) as u32;
            annotations.push(Annotation {
                kind,
                label: label.into(),
                start_ms,
                end_ms: start_ms + 35,
            });
        }
    }
    Ok(Clip {
        samples,
        sample_rate_hz: SAMPLE_RATE_HZ,
        annotations,
    })
}
