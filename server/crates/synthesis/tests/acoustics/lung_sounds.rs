//! The sounds that are added to the breath.

use std::ops::Range;

use synthesis::Site;

use crate::support::{ADDED_SOUND, Audio, Sound, assert_within, get_median, iterate_patients};

/// Crackles that overlap count as one.
fn find_crackles_s(audio: &Audio) -> Vec<Range<f32>> {
    audio.find_events_s(-36.0, 2.5)
}

/// Returns the tones in the middle 250 ms of each occurrence of the added sound, in the mix.
fn find_tones_hz(sound: &Sound) -> Vec<Vec<f32>> {
    let audio = sound.render();
    let events_s = sound.isolate(ADDED_SOUND).find_events_s(-40.0, 100.0);
    events_s
        .iter()
        .map(|event_s| {
            let middle_s = (event_s.start + event_s.end) / 2.0;
            audio
                .slice(middle_s - 0.125..middle_s + 0.125)
                .measure_spectrum()
                .find_tones_hz()
        })
        .collect()
}

#[test]
fn fine_crackles_are_higher_than_coarse_crackles() {
    for (id, expected_hz) in [
        ("fine-crackles", 500.0..800.0),
        ("coarse-crackles", 240.0..420.0),
    ] {
        for sound in iterate_patients(id) {
            let median_hz = sound
                .isolate(ADDED_SOUND)
                .measure_spectrum()
                .get_median_hz();

            assert_within(&sound, median_hz, expected_hz.clone());
        }
    }
}

#[test]
fn fine_crackles_are_shorter_than_coarse_crackles() {
    for (id, expected_ms) in [("fine-crackles", 2.0..6.0), ("coarse-crackles", 6.0..20.0)] {
        for sound in iterate_patients(id) {
            let audio = sound.isolate(ADDED_SOUND);
            let crackles = find_crackles_s(&audio)
                .into_iter()
                .map(|span_s| audio.slice(span_s));

            let duration_ms =
                get_median(crackles.map(|crackle| crackle.measure_energy_duration_ms(0.0..0.95)));

            assert_within(&sound, duration_ms, expected_ms.clone());
        }
    }
}

#[test]
fn crackles_have_their_count_and_part_of_inspiration() {
    for (id, expected_count, expected_progress) in [
        ("fine-crackles", 6.0..=12.0, 0.54..1.0),
        ("velcro-crackles", 15.0..=35.0, 0.34..1.01),
        ("early-inspiratory-crackles", 2.0..=4.0, 0.04..0.36),
    ] {
        for sound in iterate_patients(id) {
            let crackles_s = find_crackles_s(&sound.isolate(ADDED_SOUND));
            let breaths = sound.get_schedule().breaths;

            assert_within(
                &sound,
                crackles_s.len() as f32 / breaths.len() as f32,
                expected_count.clone(),
            );
            for crackle_s in crackles_s {
                let breath = breaths
                    .iter()
                    .rfind(|breath| breath.inspiration_start_s <= crackle_s.start)
                    .unwrap();
                let inspiration_s = breath.expiration_start_s - breath.inspiration_start_s;
                let progress = (crackle_s.start - breath.inspiration_start_s) / inspiration_s;
                assert_within(&sound, progress, expected_progress.clone());
            }
        }
    }
}

#[test]
fn atelectatic_crackles_clear_after_four_breaths() {
    for sound in iterate_patients("atelectatic-crackles") {
        let breaths = sound.get_schedule().breaths;

        let last_crackle_s = find_crackles_s(&sound.isolate(ADDED_SOUND)).pop().unwrap();

        assert_within(
            &sound,
            last_crackle_s.start,
            breaths[3].inspiration_start_s..breaths[4].inspiration_start_s,
        );
    }
}

#[test]
fn polyphonic_wheeze_has_at_least_three_tones() {
    for sound in iterate_patients("polyphonic-wheeze") {
        let tone_count = get_median(
            find_tones_hz(&sound)
                .iter()
                .map(|tones_hz| tones_hz.len() as f32),
        );

        assert_within(&sound, tone_count, 3.0..);
    }
}

#[test]
fn monophonic_wheeze_has_one_tone() {
    for sound in iterate_patients("monophonic-wheeze") {
        let tone_counts: Vec<usize> = find_tones_hz(&sound).iter().map(Vec::len).collect();

        assert_eq!(
            tone_counts,
            vec![1; sound.get_schedule().breaths.len()],
            "{sound}"
        );
    }
}

#[test]
fn rhonchi_lie_under_200_hz_and_stridor_above_500_hz() {
    for (id, expected_hz) in [
        ("rhonchi", 0.0..200.0),
        ("inspiratory-stridor", 500.0..1_000.0),
        ("biphasic-stridor", 500.0..1_000.0),
    ] {
        for sound in iterate_patients(id) {
            assert_within(
                &sound,
                sound.render().measure_spectrum().get_dominant_hz(),
                expected_hz.clone(),
            );
        }
    }
}

#[test]
fn stridor_is_10_db_louder_at_the_neck_than_on_the_chest() {
    for sound in iterate_patients("inspiratory-stridor") {
        let [neck_db, chest_db] = [Site::Trachea, Site::LungAnteriorUpperRight]
            .map(|site| sound.at_site(site).isolate(ADDED_SOUND).measure_rms_db());

        assert_within(&sound, neck_db - chest_db, 10.0..20.0);
    }
}

#[test]
fn each_breath_has_one_squawk_under_200_ms() {
    for sound in iterate_patients("squawk") {
        let squawks_s = sound.isolate(ADDED_SOUND).find_events_s(-40.0, 100.0);

        assert_eq!(squawks_s.len(), sound.get_schedule().breaths.len());
        for squawk_s in squawks_s {
            assert_within(&sound, squawk_s.end - squawk_s.start, 0.04..0.2);
        }
    }
}

#[test]
fn pleural_rub_repeats_at_the_respiratory_rate() {
    for sound in iterate_patients("pleural-rub") {
        assert_within(
            &sound,
            sound
                .isolate(ADDED_SOUND)
                .measure_repetition_rate(6.0..=200.0),
            19.0..21.0,
        );
    }
}
