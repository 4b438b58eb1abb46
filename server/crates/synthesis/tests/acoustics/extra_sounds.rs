use synthesis::Chestpiece;

use crate::support::{A2, EXTRA_SOUND, M1, Sound, assert_within, get_mean, iterate_patients};

fn measure_median_hz(sound: &Sound) -> f32 {
    sound
        .with_bell()
        .isolate(EXTRA_SOUND)
        .measure_spectrum()
        .get_median_hz()
}

fn measure_diaphragm_loss_db(sound: &Sound, path: &str) -> f32 {
    let [bell_db, diaphragm_db] = [Chestpiece::Bell, Chestpiece::Diaphragm].map(|chestpiece| {
        sound
            .with_chestpiece(chestpiece)
            .isolate(path)
            .measure_rms_db()
    });
    bell_db - diaphragm_db
}

#[test]
fn extra_sounds_follow_their_valve_closure_on_every_beat() {
    for (id, closure, expected_ms) in [
        ("s3-gallop", A2, 120.0..180.0),
        ("right-ventricular-s3", A2, 120.0..180.0),
        ("opening-snap", A2, 40.0..120.0),
        ("pericardial-knock", A2, 90.0..120.0),
        ("aortic-ejection-click", M1, 40.0..70.0),
        ("mechanical-mitral-valve", M1, -10.0..10.0),
        ("mechanical-aortic-valve", A2, -10.0..10.0),
    ] {
        for sound in iterate_patients(id) {
            for delay_ms in sound.measure_delays_ms(closure, EXTRA_SOUND) {
                assert_within(&sound, delay_ms, expected_ms.clone());
            }
        }
    }
}

#[test]
fn s4_precedes_s1_by_70_to_110_ms() {
    for sound in iterate_patients("s4-gallop") {
        let s4 = sound.isolate(EXTRA_SOUND);
        for beat in sound.get_schedule().beats {
            let onset_ms = s4.slice(beat.s1_s - 0.2..beat.s1_s).measure_span_ms().start;

            assert_within(&sound, 200.0 - onset_ms, 70.0..110.0);
        }
    }
}

#[test]
fn prolapse_click_is_in_mid_systole() {
    for sound in iterate_patients("mid-systolic-click") {
        let [click_ms, systole_ms] =
            [EXTRA_SOUND, A2].map(|path| get_mean(sound.measure_onsets_ms(path)));

        assert_within(&sound, click_ms / systole_ms, 0.4..0.7);
    }
}

#[test]
fn gallops_lie_under_100_hz() {
    for sound in ["s3-gallop", "s4-gallop", "summation-gallop"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        let spectrum = sound.isolate(EXTRA_SOUND).measure_spectrum();

        assert_within(&sound, spectrum.get_quantile_hz(0.9), ..100.0);
    }
}

#[test]
fn diaphragm_lowers_a_gallop_5_db_more_than_s1() {
    for sound in ["s3-gallop", "s4-gallop"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        let extra_loss_db =
            measure_diaphragm_loss_db(&sound, EXTRA_SOUND) - measure_diaphragm_loss_db(&sound, M1);

        assert_within(&sound, extra_loss_db, 5.0..);
    }
}

#[test]
fn snap_is_higher_than_knock_which_is_higher_than_s3() {
    for sound in iterate_patients("pericardial-knock") {
        let s3_hz = measure_median_hz(&sound.with_id("s3-gallop"));
        let snap_hz = measure_median_hz(&sound.with_id("opening-snap"));

        assert_within(
            &sound,
            measure_median_hz(&sound),
            1.2 * s3_hz..snap_hz / 1.2,
        );
    }
}

#[test]
fn mechanical_click_lies_above_800_hz() {
    for sound in ["mechanical-mitral-valve", "mechanical-aortic-valve"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        let spectrum = sound.isolate(EXTRA_SOUND).measure_spectrum();

        assert_within(&sound, spectrum.get_quantile_hz(0.1), 800.0..);
    }
}

#[test]
fn mechanical_valve_closes_louder_than_it_opens() {
    for sound in ["mechanical-mitral-valve", "mechanical-aortic-valve"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        let [closing_db, opening_db] = [EXTRA_SOUND, "heart.extra_sounds.1"]
            .map(|path| sound.isolate(path).measure_level_db());

        assert_within(&sound, closing_db - opening_db, 10.0..);
    }
}

#[test]
fn pericardial_rub_repeats_at_the_heart_rate() {
    for sound in iterate_patients("pericardial-rub") {
        let rate = sound
            .isolate("heart.rubs.0")
            .measure_repetition_rate(6.0..=200.0);

        assert_within(&sound, rate, 86.0..90.0);
    }
}
