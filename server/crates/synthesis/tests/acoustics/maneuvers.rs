use synthesis::Maneuver;

use crate::support::{
    A2, EXTRA_SOUND, MURMUR, P2, Sound, assert_within, get_mean, get_min, iterate_patients,
    load_recipe,
};

fn measure_click_share(sound: &Sound) -> f32 {
    get_mean(sound.measure_onsets_ms(EXTRA_SOUND)) / get_mean(sound.measure_onsets_ms(A2))
}

#[test]
fn maneuvers_change_a_finding_in_the_direction_taught() {
    for (id, path, maneuver, expected_db) in [
        (
            "hypertrophic-cardiomyopathy",
            MURMUR,
            Maneuver::Valsalva,
            4.0..9.0,
        ),
        (
            "hypertrophic-cardiomyopathy",
            MURMUR,
            Maneuver::Standing,
            4.0..9.0,
        ),
        (
            "hypertrophic-cardiomyopathy",
            MURMUR,
            Maneuver::Squatting,
            -9.0..-4.0,
        ),
        ("aortic-stenosis", MURMUR, Maneuver::Valsalva, -9.0..-4.0),
        ("mitral-regurgitation", MURMUR, Maneuver::Handgrip, 3.0..6.0),
        (
            "tricuspid-regurgitation",
            MURMUR,
            Maneuver::Inspiration,
            2.0..6.0,
        ),
        (
            "aortic-regurgitation",
            MURMUR,
            Maneuver::SittingForward,
            4.0..9.0,
        ),
        ("mitral-stenosis", MURMUR, Maneuver::LeftLateral, 4.0..9.0),
        ("stills-murmur", MURMUR, Maneuver::Standing, -10.0..-6.0),
        ("s3-gallop", EXTRA_SOUND, Maneuver::LeftLateral, 4.0..9.0),
    ] {
        for sound in iterate_patients(id) {
            let resting_db = sound.isolate(path).measure_rms_db();

            let maneuver_db = sound.with_maneuver(maneuver).isolate(path).measure_rms_db();

            assert_within(&sound, maneuver_db - resting_db, expected_db.clone());
        }
    }
}

#[test]
fn prolapse_click_is_earlier_on_standing_and_later_on_squatting() {
    for sound in iterate_patients("mitral-valve-prolapse") {
        assert_within(
            &sound,
            measure_click_share(&sound.with_maneuver(Maneuver::Standing)),
            0.3..0.4,
        );
        assert_within(
            &sound,
            measure_click_share(&sound.with_maneuver(Maneuver::Squatting)),
            0.65..0.75,
        );
    }
}

#[test]
fn prolapse_murmur_moves_with_its_click() {
    for patient in iterate_patients("mitral-valve-prolapse") {
        let sound = patient.with_maneuver(Maneuver::Standing);

        assert_within(
            &sound,
            get_mean(sound.measure_delays_ms(EXTRA_SOUND, MURMUR)),
            0.0..40.0,
        );
    }
}

#[test]
fn held_inspiration_splits_s2_on_every_beat() {
    let sound = Sound::new("physiological-split-s2").with_maneuver(Maneuver::Inspiration);

    assert_within(&sound, get_min(sound.measure_delays_ms(A2, P2)), 50.0..);
}

#[test]
fn valsalva_raises_the_heart_rate_by_15() {
    let sound = Sound::new("aortic-stenosis").with_maneuver(Maneuver::Valsalva);

    assert_within(
        &sound,
        sound.isolate(MURMUR).measure_repetition_rate(30.0..=200.0),
        86.0..88.0,
    );
}

#[test]
fn recipe_lists_only_the_maneuvers_that_change_it() {
    assert_eq!(
        load_recipe("s3-gallop").list_maneuvers(),
        [Maneuver::LeftLateral]
    );
    assert_eq!(load_recipe("fine-crackles").list_maneuvers(), []);
}
