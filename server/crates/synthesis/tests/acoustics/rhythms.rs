use crate::support::{
    M1, Sound, assert_within, get_max, get_mean, get_median, get_min, iterate_patients,
};

/// Returns the S1 to S1 intervals. The last spans the loop point.
fn measure_intervals_s(sound: &Sound) -> Vec<f32> {
    let closures = sound.isolate(M1);
    let mut onsets_s: Vec<f32> = closures
        .find_events_s(-50.0, 100.0)
        .iter()
        .map(|event| event.start)
        .collect();
    onsets_s.push(onsets_s[0] + closures.get_duration_s());
    onsets_s.windows(2).map(|pair| pair[1] - pair[0]).collect()
}

/// Returns more than 200 intervals, as deviations from their mean in units of that mean.
fn measure_fibrillation_deviations() -> Vec<f32> {
    let sound = Sound::new("atrial-fibrillation");
    let intervals_s: Vec<f32> = (0..10)
        .flat_map(|seed| measure_intervals_s(&sound.with_seed(seed)))
        .collect();
    let mean_s = get_mean(intervals_s.iter().copied());
    intervals_s
        .iter()
        .map(|interval_s| interval_s / mean_s - 1.0)
        .collect()
}

#[test]
fn sinus_rhythm_is_regular_across_the_loop_point() {
    for sound in iterate_patients("normal-heart") {
        for interval_s in measure_intervals_s(&sound) {
            assert_within(&sound, interval_s * 72.0 / 60.0, 0.9..1.1);
        }
    }
}

#[test]
fn sinus_arrhythmia_speeds_up_in_inspiration() {
    for sound in iterate_patients("sinus-arrhythmia") {
        let beats = sound.get_schedule().beats;
        let intervals_s = measure_intervals_s(&sound);

        let [inspiration_s, expiration_s] = [0.7..2.0, 0.0..0.1].map(|inflations| {
            let pairs = beats.iter().zip(&intervals_s);
            get_mean(
                pairs
                    .filter(|(beat, _)| inflations.contains(&beat.lung_inflation))
                    .map(|(_, &interval_s)| interval_s),
            )
        });

        assert_within(&sound, inspiration_s / expiration_s, ..0.85);
    }
}

#[test]
fn atrial_fibrillation_intervals_vary_by_15_to_30_percent() {
    let deviations = measure_fibrillation_deviations();

    let variation = get_mean(deviations.iter().map(|deviation| deviation * deviation)).sqrt();

    assert_within(&Sound::new("atrial-fibrillation"), variation, 0.15..0.30);
}

#[test]
fn atrial_fibrillation_intervals_are_uncorrelated() {
    let deviations = measure_fibrillation_deviations();

    let covariance = get_mean(deviations.windows(2).map(|pair| pair[0] * pair[1]));
    let variance = get_mean(deviations.iter().map(|deviation| deviation * deviation));

    assert_within(
        &Sound::new("atrial-fibrillation"),
        covariance / variance,
        -0.25..0.25,
    );
}

#[test]
fn premature_beat_and_its_pause_take_two_normal_intervals() {
    for sound in iterate_patients("premature-ventricular-beats") {
        let intervals_s = measure_intervals_s(&sound);
        let normal_s = get_median(intervals_s.clone());

        let pairs: Vec<&[f32]> = intervals_s
            .windows(2)
            .filter(|pair| pair[0] < 0.75 * normal_s)
            .collect();

        assert_within(&sound, pairs.len() as f32, 2.0..5.0);
        for pair in pairs {
            assert_within(&sound, (pair[0] + pair[1]) / normal_s, 1.9..2.1);
        }
    }
}

#[test]
fn bigeminy_alternates_short_and_long_intervals() {
    for sound in iterate_patients("ventricular-bigeminy") {
        for pair in measure_intervals_s(&sound).chunks(2) {
            assert_within(&sound, pair[1] / pair[0], 2.0..2.5);
        }
    }
}

#[test]
fn wenckebach_drops_a_beat_after_every_four() {
    for sound in iterate_patients("wenckebach-block") {
        let expected_s = [0.88, 0.84, 0.82, 1.46].into_iter().cycle();

        for (interval_s, expected_s) in measure_intervals_s(&sound).into_iter().zip(expected_s) {
            assert_within(&sound, interval_s - expected_s, -0.03..0.03);
        }
    }
}

#[test]
fn complete_block_varies_s1_by_10_db_at_any_rate() {
    for heart_rate in [30, 38, 42, 55] {
        for patient in iterate_patients("complete-heart-block") {
            let sound = patient.with_heart_rate(heart_rate);
            let beats = sound.isolate(M1).split_beats(&sound.get_schedule());

            let levels_db = beats.iter().map(|beat| beat.measure_level_db());

            assert_within(
                &sound,
                get_max(levels_db.clone()) - get_min(levels_db),
                10.0..,
            );
        }
    }
}
