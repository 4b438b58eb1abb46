//! Bowel sounds: separate events at random times.

mod event;

use std::collections::BTreeMap;

use serde::Deserialize;

use crate::Site;
use crate::patient::{Patient, Transmission};
use crate::signal::{Band, Random, to_seconds};
use crate::track::Track;
use event::EventKind;

/// The level of an average normal event: 0 dB in a bowel recipe.
const REFERENCE_LEVEL_DBFS: f32 = -21.0;
const EVENT_DEVIATION_DB: f32 = 4.0;
const EVENT_COUNT_DEVIATION: f32 = 0.1;
const QUADRANTS: [Site; 4] = [
    Site::AbdomenRlq,
    Site::AbdomenRuq,
    Site::AbdomenLuq,
    Site::AbdomenLlq,
];
/// Each event arises in one quadrant and is this much softer in the others.
const OTHER_QUADRANT_GAIN_DB: f32 = -3.0;
/// Over the abdominal arteries, the bowel is only a background.
const BACKGROUND_GAIN_DB: f32 = -19.0;

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Bowel {
    events_per_minute: f32,
    /// Each event takes its pitch from this band.
    band_hz: Band,
    #[serde(default)]
    gain_db: f32,
    event_weights: BTreeMap<EventKind, f32>,
}

pub fn render_bowel(track: &mut Track, patient: &Patient, site: Site, random: &mut Random) {
    match site {
        _ if QUADRANTS.contains(&site) => render_quadrant(track, patient, site, 0.0, random),
        Site::Aorta | Site::RenalRight | Site::RenalLeft | Site::IliacRight | Site::IliacLeft => {
            let mut background = Track::new(patient.schedule.duration_s);
            render_quadrant(
                &mut background,
                patient,
                Site::AbdomenRlq,
                BACKGROUND_GAIN_DB,
                random,
            );
            background.annotations.clear();
            track.add_track(background);
        }
        _ => {}
    }
}

fn render_quadrant(
    track: &mut Track,
    patient: &Patient,
    site: Site,
    gain_db: f32,
    random: &mut Random,
) {
    let mut normal_random = random.fork();
    let mut is_normal = true;
    for finding in patient.findings {
        let mut finding_random = random.fork();
        if let Some((bowel, transmission)) = finding
            .recipe
            .bowel
            .as_ref()
            .zip(finding.get_transmission(site))
        {
            let gain_db = gain_db + transmission.get_gain_db();
            bowel.render(track, patient, site, gain_db, &mut finding_random);
            is_normal &= transmission == Transmission::Radiated;
        }
    }
    if is_normal {
        Bowel::create_normal().render(track, patient, site, gain_db, &mut normal_random);
    }
}

impl Bowel {
    fn create_normal() -> Self {
        Self {
            events_per_minute: 15.0,
            band_hz: Band::new(200.0, 550.0),
            gain_db: 0.0,
            event_weights: BTreeMap::from([
                (EventKind::Single, 30.0),
                (EventKind::Multiple, 40.0),
                (EventKind::Gurgle, 27.0),
                (EventKind::Harmonic, 3.0),
            ]),
        }
    }

    fn render(
        &self,
        track: &mut Track,
        patient: &Patient,
        site: Site,
        site_gain_db: f32,
        random: &mut Random,
    ) {
        let duration_s = patient.schedule.duration_s;
        let mean_count = self.events_per_minute * duration_s / 60.0;
        let event_count = (mean_count * random.draw_ratio(EVENT_COUNT_DEVIATION)).round() as usize;
        let band = self.band_hz.transpose(patient.pitch_ratio);
        let events: Vec<(EventKind, Vec<f32>)> = self
            .draw_kinds(event_count, random)
            .into_iter()
            .map(|kind| (kind, kind.synthesize(band, random)))
            .collect();
        let lengths_s: Vec<f32> = events
            .iter()
            .map(|(kind, samples)| to_seconds(samples.len()) + kind.get_min_gap_s())
            .collect();
        let start_times_s = draw_start_times_s(&lengths_s, duration_s, random);
        for ((kind, samples), start_s) in events.iter().zip(start_times_s) {
            let origin = QUADRANTS[random.draw_count([0, QUADRANTS.len() - 1])];
            let distance_gain_db = if origin == site {
                0.0
            } else {
                OTHER_QUADRANT_GAIN_DB
            };
            let gain_db = self.gain_db + distance_gain_db + random.draw_offset(EVENT_DEVIATION_DB);
            track.add_event(
                kind.get_label(),
                start_s,
                samples,
                REFERENCE_LEVEL_DBFS + site_gain_db + gain_db,
            );
        }
    }

    /// Draws kinds in proportion to their weights, so that a short clip has the recipe's mix too.
    fn draw_kinds(&self, count: usize, random: &mut Random) -> Vec<EventKind> {
        let total_weight: f32 = self.event_weights.values().sum();
        let mut kinds = Vec::new();
        let mut cumulative_count = 0.0;
        for (&kind, weight) in &self.event_weights {
            cumulative_count += count as f32 * weight / total_weight;
            kinds.resize(cumulative_count.round() as usize, kind);
        }
        random.shuffle(&mut kinds);
        kinds
    }
}

/// Spreads the time that the events leave free over random gaps. The first event comes within
/// about a second, so that a listener knows that the clip is playing.
fn draw_start_times_s(lengths_s: &[f32], duration_s: f32, random: &mut Random) -> Vec<f32> {
    let mut time_s = random.draw_between(0.4, 1.2);
    let free_s = (duration_s - time_s - lengths_s.iter().sum::<f32>()).max(0.0);
    let gap_weights: Vec<f32> = lengths_s
        .iter()
        .map(|_| 0.6 + random.draw_exponential())
        .collect();
    let total_weight: f32 = gap_weights.iter().sum();
    let mut start_times_s = Vec::new();
    for (length_s, gap_weight) in lengths_s.iter().zip(gap_weights) {
        start_times_s.push(time_s);
        time_s += length_s + free_s * gap_weight / total_weight;
    }
    start_times_s
}
