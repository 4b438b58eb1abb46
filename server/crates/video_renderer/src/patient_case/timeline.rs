//! Renders each stop's audio and arranges the stops in time.
//!
//! Every part of the video lasts a whole number of beats, so the monitor's ECG runs on without a
//! break and stays in step with the sound.

use std::ops::Range;

use anyhow::{Context, Result};
use synthesis::{
    AnnotationKind, Beat, Category, Chestpiece, Clip, Finding, Maneuver, RenderParameters,
    build_patient_schedule, render_patient,
};

use super::script::{CaseFinding, CaseInputs, ManikinSite, StopScript};
use crate::files::read_recipe;
use crate::waveform::is_reference_mark;

/// The stethoscope moves, in silence, for this long at the start of each stop.
pub const TRAVEL_SEC: f32 = 0.9;
const PRESENTATION_SEC: f32 = 7.5;
const STOP_SEC: f32 = 8.0;
const TEACHING_POINT_SEC: f32 = 9.5;

pub struct Stop {
    pub site: ManikinSite,
    pub site_name: String,
    pub technique: String,
    pub caption: String,
    pub category: Category,
    pub has_finding: bool,
    pub clip: Clip,
    /// When the stethoscope starts to move to this stop.
    pub start_sec: f32,
    /// The part of `clip` that is heard, from `start_sec + TRAVEL_SEC` on.
    pub audible_span_sec: Range<f32>,
}

pub struct Timeline {
    pub stops: Vec<Stop>,
    /// On the video's clock.
    pub beats: Vec<Beat>,
    pub teaching_point_start_sec: f32,
    pub duration_sec: f32,
}

impl Stop {
    pub fn to_clip_time_sec(&self, video_time_sec: f32) -> f32 {
        self.audible_span_sec.start + video_time_sec - self.start_sec - TRAVEL_SEC
    }
}

impl Timeline {
    pub fn build(inputs: &CaseInputs) -> Result<Self> {
        let mut timeline = Self {
            stops: Vec::new(),
            beats: Vec::new(),
            teaching_point_start_sec: 0.0,
            duration_sec: 0.0,
        };
        let mut resting_beats = None;
        for script in &inputs.script.stops {
            let (mut stop, beats) = render_stop(inputs, script)?;
            if resting_beats.is_none() {
                timeline.append_beats(&beats, PRESENTATION_SEC);
                resting_beats = Some(beats.clone());
            }
            let first_beat_index = find_richest_excerpt(&stop.clip, &beats);
            stop.start_sec = timeline.duration_sec;
            let span_sec = timeline.append_beats(&beats[first_beat_index..], STOP_SEC);
            stop.audible_span_sec = span_sec.start + TRAVEL_SEC..span_sec.end;
            timeline.stops.push(stop);
        }
        timeline.teaching_point_start_sec = timeline.duration_sec;
        timeline.append_beats(
            &resting_beats.context("stops is empty")?,
            TEACHING_POINT_SEC,
        );
        Ok(timeline)
    }

    /// Extends the video by the beats that start within `duration_sec`, and returns their span in the clip.
    fn append_beats(&mut self, beats: &[Beat], duration_sec: f32) -> Range<f32> {
        let start_sec = beats[0].s1_s;
        let shift_sec = self.duration_sec - start_sec;
        for beat in beats
            .iter()
            .take_while(|beat| beat.s1_s < start_sec + duration_sec)
        {
            let mut shifted = *beat;
            for time_sec in [
                &mut shifted.s1_s,
                &mut shifted.a2_s,
                &mut shifted.p2_s,
                &mut shifted.next_s1_s,
            ] {
                *time_sec += shift_sec;
            }
            self.beats.push(shifted);
            self.duration_sec = shifted.next_s1_s;
        }
        start_sec..self.duration_sec - shift_sec
    }
}

fn render_stop(inputs: &CaseInputs, script: &StopScript) -> Result<(Stop, Vec<Beat>)> {
    let patient = &inputs.study.patient;
    let case_findings = match &script.sound_id {
        Some(sound_id) => vec![CaseFinding {
            sound_id: sound_id.clone(),
            site_ids: vec![script.site],
        }],
        None => patient.findings.clone(),
    };
    let recipes = case_findings
        .iter()
        .map(|finding| read_recipe(&finding.sound_id))
        .collect::<Result<Vec<_>>>()?;
    let findings: Vec<Finding> = recipes
        .iter()
        .zip(&case_findings)
        .map(|(recipe, finding)| Finding {
            recipe,
            sites: &finding.site_ids,
        })
        .collect();
    let site = inputs.sites[&script.site].clone();
    let local_finding = findings
        .iter()
        .find(|finding| finding.sites.contains(&script.site));
    let case_category = recipes
        .iter()
        .map(|recipe| recipe.category)
        .find(|category| site.categories.contains(category));
    let category = local_finding
        .map(|finding| finding.recipe.category)
        .or(case_category)
        .unwrap_or(site.categories[0]);
    let chestpiece = script.chestpiece.unwrap_or(Chestpiece::Diaphragm);
    let parameters = RenderParameters {
        site: Some(script.site),
        chestpiece: Some(chestpiece),
        maneuver: script.maneuver,
        heart_rate: Some(patient.vitals.heart_rate),
        respiratory_rate: Some(patient.vitals.resp_rate),
        body_system: Some(category),
        is_pediatric: patient.pediatric,
        seed: script.seed,
    };
    let mut clip = render_patient(&findings, &parameters)?;
    clip.annotations
        .retain(|annotation| is_relevant(annotation.kind, category));
    let stop = Stop {
        site,
        site_name: inputs.landmarks[&script.site].short_name.clone(),
        technique: describe_technique(chestpiece, script.maneuver),
        caption: script.caption.clone(),
        category,
        has_finding: local_finding.is_some(),
        clip,
        start_sec: 0.0,
        audible_span_sec: 0.0..0.0,
    };
    Ok((stop, build_patient_schedule(&findings, &parameters)?.beats))
}

/// The index of the beat that starts the excerpt with the most findings; bowel sounds are sparse.
fn find_richest_excerpt(clip: &Clip, beats: &[Beat]) -> usize {
    let last_s1_sec = beats[beats.len() - 1].s1_s;
    let count_findings = |start_sec: f32| {
        let span_ms =
            ((start_sec + TRAVEL_SEC) * 1000.0) as u32..((start_sec + STOP_SEC) * 1000.0) as u32;
        let findings = clip
            .annotations
            .iter()
            .filter(|annotation| !is_reference_mark(annotation.kind));
        findings
            .filter(|annotation| {
                span_ms.contains(&annotation.start_ms) && span_ms.contains(&annotation.end_ms)
            })
            .count()
    };
    (0..beats.len())
        .filter(|&index| beats[index].s1_s + STOP_SEC <= last_s1_sec)
        .rev()
        .max_by_key(|&index| count_findings(beats[index].s1_s))
        .unwrap_or(0)
}

/// Keeps heartbeats from crowding the labels of a lung site, and breaths those of a heart site.
fn is_relevant(kind: AnnotationKind, category: Category) -> bool {
    use AnnotationKind::{BowelSound, Bruit, ExtraSound, Hum, Murmur, Rub, S1, S2};
    let is_cardiovascular = matches!(kind, S1 | S2 | ExtraSound | Murmur | Rub | Bruit | Hum);
    match category {
        Category::Cardiac | Category::Bruit => is_cardiovascular,
        Category::Pulmonary => !is_cardiovascular,
        Category::Bowel => kind == BowelSound,
    }
}

fn describe_technique(chestpiece: Chestpiece, maneuver: Option<Maneuver>) -> String {
    let chestpiece_name = match chestpiece {
        Chestpiece::Bell => "Bell",
        Chestpiece::Diaphragm => "Diaphragm",
    };
    let maneuver_name = match maneuver {
        None => return chestpiece_name.to_owned(),
        Some(Maneuver::Inspiration) => "breathing in",
        Some(Maneuver::Valsalva) => "Valsalva",
        Some(Maneuver::Standing) => "standing",
        Some(Maneuver::Squatting) => "squatting",
        Some(Maneuver::Handgrip) => "handgrip",
        Some(Maneuver::LeftLateral) => "on left side",
        Some(Maneuver::SittingForward) => "leaning forward",
    };
    format!("{chestpiece_name}, {maneuver_name}")
}
