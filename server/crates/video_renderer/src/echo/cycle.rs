//! Valve, wall and flow timing within one heartbeat. Times are seconds after S1.

use serde::Deserialize;

use crate::curves::interpolate_keyframes;

const AORTIC_OPENING_SEC: f32 = 0.05;
/// Duration of a valve's travel between closed and open.
const VALVE_TRAVEL_SEC: f32 = 0.035;
const ISOVOLUMIC_RELAXATION_SEC: f32 = 0.08;
/// From the peak of the atrial contraction to the next S1.
const ATRIAL_PEAK_LEAD_SEC: f32 = 0.085;
const ATRIAL_ONSET_LEAD_SEC: f32 = 0.165;

#[derive(Clone, Copy)]
pub struct Cycle {
    pub a2_sec: f32,
    pub next_s1_sec: f32,
    /// A mid-systolic click, if the audio has one.
    pub click_sec: Option<f32>,
    /// An opening snap, if the audio has one.
    pub snap_sec: Option<f32>,
}

/// A time course from 0 to 1 that a script attaches to a leaflet, jet or deformation.
#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Timing {
    Constant,
    /// Mitral and tricuspid opening: early filling, partial closure, atrial contraction.
    InflowValve,
    /// Opens until the snap and stays there.
    StenoticInflowValve,
    AorticValve,
    Inflow,
    BriefInflow,
    StenoticInflow,
    Ejection,
    Holosystolic,
    /// From the click, or from a third of systole without one, to A2.
    LateSystolic,
    DiastolicDecrescendo,
    AtrialShunt,
    AroundS1,
    EarlyDiastolic,
}

impl Cycle {
    /// Ventricular contraction: 0 at end-diastole, 1 at end-systole.
    pub fn get_contraction(&self, time_sec: f32) -> f32 {
        let opening = self.get_mitral_opening_sec();
        let keyframes = [
            (0.0, 0.0),
            (self.a2_sec, 1.0),
            (opening - 0.02, 0.96),
            (opening + 0.17, 0.26),
            (self.next_s1_sec - ATRIAL_ONSET_LEAD_SEC, 0.22),
            (self.next_s1_sec, 0.0),
        ];
        interpolate_keyframes(&keyframes, time_sec)
    }

    pub fn get_level(&self, timing: Timing, time_sec: f32) -> f32 {
        interpolate_keyframes(&self.build_keyframes(timing), time_sec)
    }

    fn get_mitral_opening_sec(&self) -> f32 {
        self.snap_sec
            .map_or(self.a2_sec + ISOVOLUMIC_RELAXATION_SEC, |snap_sec| {
                snap_sec - VALVE_TRAVEL_SEC
            })
    }

    fn build_keyframes(&self, timing: Timing) -> Vec<(f32, f32)> {
        let (a2, end) = (self.a2_sec, self.next_s1_sec);
        let opening = self.get_mitral_opening_sec();
        let opened = opening + VALVE_TRAVEL_SEC;
        let atrial_onset = end - ATRIAL_ONSET_LEAD_SEC;
        let atrial_peak = end - ATRIAL_PEAK_LEAD_SEC;
        // Early filling ends at the atrial contraction when diastole is short.
        let diastasis = (opening + 0.2).min(atrial_onset);
        let early_peak = (opening + 0.065).min(diastasis);
        let ejection_start = AORTIC_OPENING_SEC;
        match timing {
            Timing::Constant => vec![(0.0, 1.0)],
            Timing::InflowValve => vec![
                (opening, 0.0),
                (early_peak, 1.0),
                (diastasis, 0.35),
                (atrial_onset, 0.35),
                (atrial_peak, 0.8),
                (end, 0.0),
            ],
            Timing::StenoticInflowValve => vec![
                (opening, 0.0),
                (opened, 1.0),
                (end - VALVE_TRAVEL_SEC, 0.95),
                (end, 0.0),
            ],
            Timing::AorticValve => vec![
                (ejection_start, 0.0),
                (ejection_start + VALVE_TRAVEL_SEC, 1.0),
                (a2 - VALVE_TRAVEL_SEC, 0.88),
                (a2, 0.0),
            ],
            Timing::Inflow => vec![
                (opening, 0.0),
                (early_peak, 1.0),
                (diastasis, 0.12),
                (atrial_onset, 0.12),
                (atrial_peak, 0.72),
                (end, 0.0),
            ],
            Timing::BriefInflow => vec![
                (opening, 0.0),
                (opened, 1.0),
                (opening + 0.14, 0.0),
                (atrial_onset, 0.0),
                (atrial_peak, 0.3),
                (end, 0.0),
            ],
            Timing::StenoticInflow => vec![
                (opening, 0.0),
                (opened, 1.0),
                (atrial_onset, 0.55),
                (end - 0.06, 1.0),
                (end, 0.0),
            ],
            Timing::Ejection => vec![
                (ejection_start, 0.0),
                (a2 * 0.38, 1.0),
                (a2 * 0.7, 0.85),
                (a2, 0.0),
            ],
            Timing::Holosystolic => vec![
                (0.0, 0.0),
                (0.03, 0.85),
                (a2 * 0.5, 1.0),
                (a2 - 0.02, 0.85),
                (a2 + 0.03, 0.0),
            ],
            Timing::LateSystolic => {
                let onset = self.click_sec.unwrap_or(a2 * 0.38);
                vec![
                    (onset - 0.025, 0.0),
                    (onset + 0.02, 0.9),
                    (a2 - 0.02, 1.0),
                    (a2 + 0.04, 0.0),
                ]
            }
            Timing::DiastolicDecrescendo => {
                vec![(a2, 0.0), (a2 + 0.04, 1.0), (end - 0.03, 0.5), (end, 0.0)]
            }
            Timing::AtrialShunt => vec![
                (0.0, 0.3),
                (a2 * 0.85, 1.0),
                (opening, 1.0),
                (atrial_onset, 0.35),
                (atrial_peak, 0.55),
                (end, 0.3),
            ],
            Timing::AroundS1 => vec![
                (0.04, 1.0),
                (0.16, 0.0),
                (atrial_onset + 0.04, 0.0),
                (end - 0.02, 1.0),
            ],
            Timing::EarlyDiastolic => vec![
                (a2, 0.0),
                (opening, 1.0),
                (opening + 0.06, 0.9),
                (opening + 0.18, 0.0),
            ],
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const RESTING_CYCLE: Cycle = Cycle {
        a2_sec: 0.334,
        next_s1_sec: 0.833,
        click_sec: None,
        snap_sec: None,
    };

    #[test]
    fn mitral_and_aortic_valves_are_never_open_together() {
        for (a2_sec, next_s1_sec) in [(0.4, 1.5), (0.334, 0.833), (0.254, 0.545)] {
            let cycle = Cycle {
                a2_sec,
                next_s1_sec,
                ..RESTING_CYCLE
            };
            for time_ms in 0..(next_s1_sec * 1000.0) as u32 {
                let [mitral, stenotic, aortic] = [
                    Timing::InflowValve,
                    Timing::StenoticInflowValve,
                    Timing::AorticValve,
                ]
                .map(|timing| cycle.get_level(timing, time_ms as f32 / 1000.0));

                assert_eq!(
                    mitral.max(stenotic) * aortic,
                    0.0,
                    "time_ms = {time_ms}, a2_sec = {a2_sec}"
                );
            }
        }
    }

    #[test]
    fn mitral_valve_closes_at_s1() {
        assert!(RESTING_CYCLE.get_level(Timing::InflowValve, 0.8) > 0.2);
        assert_eq!(RESTING_CYCLE.get_level(Timing::InflowValve, 0.833), 0.0);
    }

    #[test]
    fn aortic_valve_closes_at_a2() {
        assert!(RESTING_CYCLE.get_level(Timing::AorticValve, 0.3) > 0.8);
        assert_eq!(RESTING_CYCLE.get_level(Timing::AorticValve, 0.334), 0.0);
    }

    #[test]
    fn stenotic_valve_halts_at_the_snap() {
        let cycle = Cycle {
            snap_sec: Some(0.41),
            ..RESTING_CYCLE
        };

        assert!(cycle.get_level(Timing::StenoticInflowValve, 0.39) < 0.5);
        assert!(cycle.get_level(Timing::StenoticInflowValve, 0.41) > 0.999);
    }

    #[test]
    fn prolapse_starts_at_the_click() {
        let cycle = Cycle {
            click_sec: Some(0.19),
            ..RESTING_CYCLE
        };

        assert_eq!(cycle.get_level(Timing::LateSystolic, 0.16), 0.0);
        assert!(cycle.get_level(Timing::LateSystolic, 0.21) > 0.85);
    }

    #[test]
    fn walls_end_a_beat_where_they_began() {
        assert_eq!(RESTING_CYCLE.get_contraction(0.0), 0.0);
        assert_eq!(RESTING_CYCLE.get_contraction(0.833), 0.0);
    }
}
