use synthesis::Site;

use crate::support::{
    A2, M1, P2, Sound, assert_within, find_max_index, get_max, get_mean, get_min, iterate_patients,
};

/// Returns the mean level of S1 minus that of S2, in the mix.
fn measure_s1_over_s2_db(sound: &Sound) -> f32 {
    let audio = sound.with_bell().render();
    let get_level_db = |start_s: f32| audio.slice(start_s..start_s + 0.12).measure_level_db();
    let beats = sound.get_schedule().beats;
    get_mean(
        beats
            .iter()
            .map(|beat| get_level_db(beat.s1_s) - get_level_db(beat.a2_s)),
    )
}

/// Returns the A2 to P2 delay at full expiration and at full inspiration.
fn measure_split_ms(sound: &Sound) -> (f32, f32) {
    let delays_ms = sound.measure_delays_ms(A2, P2);
    let inflations: Vec<f32> = sound
        .get_schedule()
        .beats
        .iter()
        .map(|beat| beat.lung_inflation)
        .collect();
    let expiration_index = inflations
        .iter()
        .position(|&inflation| inflation == 0.0)
        .unwrap();
    (
        delays_ms[expiration_index],
        delays_ms[find_max_index(&inflations)],
    )
}

#[test]
fn systole_follows_the_heart_rate() {
    for (heart_rate, expected_ms) in [
        (60, 359.0),
        (72, 334.0),
        (110, 254.0),
        (150, 198.0),
        (200, 157.0),
    ] {
        for patient in iterate_patients("normal-heart") {
            let sound = patient.with_heart_rate(heart_rate);

            let systole_ms = get_mean(sound.measure_delays_ms(M1, A2));

            assert_within(&sound, systole_ms - expected_ms, -15.0..15.0);
        }
    }
}

#[test]
fn diastole_is_longer_than_systole_at_120_beats_per_minute() {
    for patient in iterate_patients("normal-heart") {
        let sound = patient.with_heart_rate(120);

        assert_within(&sound, get_mean(sound.measure_delays_ms(M1, A2)), ..250.0);
    }
}

#[test]
fn s1_is_louder_than_s2_at_the_apex() {
    for sound in iterate_patients("normal-heart") {
        assert_within(
            &sound,
            measure_s1_over_s2_db(&sound.at_site(Site::Mitral)),
            4.0..,
        );
    }
}

#[test]
fn s2_is_louder_than_s1_at_the_base() {
    for sound in iterate_patients("normal-heart") {
        assert_within(
            &sound,
            measure_s1_over_s2_db(&sound.at_site(Site::Aortic)),
            ..-4.0,
        );
    }
}

#[test]
fn a2_is_higher_than_m1() {
    for sound in iterate_patients("normal-heart") {
        let [m1_hz, a2_hz] = [M1, A2].map(|path| {
            sound
                .with_bell()
                .isolate(path)
                .measure_spectrum()
                .get_median_hz()
        });

        assert_within(&sound, a2_hz - m1_hz, 10.0..);
    }
}

#[test]
fn p2_does_not_reach_the_apex() {
    let p2 = Sound::new("normal-heart").at_site(Site::Mitral).isolate(P2);

    assert_eq!(p2.measure_peak(), 0.0);
}

#[test]
fn no_two_beats_are_identical() {
    let sound = Sound::new("normal-heart");
    let beats = sound.isolate(M1).split_beats(&sound.get_schedule());

    let mut peaks: Vec<f32> = beats.iter().map(|beat| beat.measure_peak()).collect();

    peaks.sort_by(f32::total_cmp);
    peaks.dedup();
    assert_eq!(peaks.len(), beats.len());
}

#[test]
fn s2_splits_match_their_ranges_in_each_phase_of_breathing() {
    for (id, expiration_range_ms, inspiration_range_ms) in [
        ("physiological-split-s2", 0.0..20.0, 30.0..60.0),
        ("wide-split-s2", 35.0..65.0, 60.0..90.0),
        ("fixed-split-s2", 50.0..60.0, 50.0..60.0),
        ("paradoxical-split-s2", -60.0..-30.0, -20.0..0.0),
    ] {
        for sound in iterate_patients(id) {
            let (expiration_ms, inspiration_ms) = measure_split_ms(&sound);

            assert_within(&sound, expiration_ms, expiration_range_ms.clone());
            assert_within(&sound, inspiration_ms, inspiration_range_ms.clone());
        }
    }
}

#[test]
fn split_of_40_ms_has_two_peaks_with_a_dip_between_them() {
    for sound in [
        "physiological-split-s2",
        "wide-split-s2",
        "paradoxical-split-s2",
    ]
    .into_iter()
    .flat_map(iterate_patients)
    {
        let audio = sound.render();
        for beat in sound.get_schedule().beats {
            let split_ms = (1_000.0 * (beat.p2_s - beat.a2_s).abs()).round() as usize;
            if split_ms < 40 {
                continue;
            }
            let start_s = beat.a2_s.min(beat.p2_s);

            let envelope_db = audio.slice(start_s..start_s + 0.14).measure_envelope_db(10);

            let first_index = find_max_index(&envelope_db[..split_ms / 2]);
            let lower_peak_db =
                envelope_db[first_index].min(get_max(envelope_db[split_ms..].to_vec()));
            let dip_db = get_min(envelope_db[first_index..split_ms].to_vec());
            assert_within(&sound, lower_peak_db - dip_db, 6.0..);
        }
    }
}

#[test]
fn changes_in_loudness_survive_in_the_clip() {
    for (id, site, path, expected_db) in [
        ("loud-s1", Site::Mitral, M1, 6.0..15.0),
        ("soft-s1", Site::Mitral, M1, -20.0..-10.0),
        ("loud-a2", Site::Aortic, A2, 5.0..12.0),
        ("loud-p2", Site::Pulmonic, P2, 8.0..15.0),
        ("distant-heart-sounds", Site::Mitral, M1, -20.0..-10.0),
    ] {
        for patient in iterate_patients(id) {
            let sound = patient.at_site(site);
            let normal_db = sound
                .with_id("normal-heart")
                .isolate(path)
                .measure_level_db();

            assert_within(
                &sound,
                sound.isolate(path).measure_level_db() - normal_db,
                expected_db.clone(),
            );
        }
    }
}
