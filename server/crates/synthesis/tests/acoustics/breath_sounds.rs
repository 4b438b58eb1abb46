use synthesis::Site;

use crate::support::{
    Audio, BREATH_SOUND, Sound, assert_within, get_max, get_mean, iterate_patients,
};

struct Phase {
    level_db: f32,
    start_ms: f32,
    end_ms: f32,
}

impl Phase {
    /// The phase is audible while its 20 ms RMS is within 20 dB of its loudest 200 ms.
    fn measure(audio: &Audio, offset_s: f32) -> Self {
        let level_db = get_max(audio.measure_envelope_db(200));
        let envelope_db = audio.measure_envelope_db(20);
        let is_audible = |&window_db: &f32| window_db > level_db - 20.0;
        Self {
            level_db,
            start_ms: 1_000.0 * offset_s + envelope_db.iter().position(is_audible).unwrap() as f32,
            end_ms: 1_000.0 * offset_s + envelope_db.iter().rposition(is_audible).unwrap() as f32,
        }
    }

    fn get_duration_ms(&self) -> f32 {
        self.end_ms - self.start_ms
    }
}

/// Returns the mean over all breaths of `compare(inspiration, expiration)`.
fn compare_phases(sound: &Sound, compare: fn(&Phase, &Phase) -> f32) -> f32 {
    let audio = sound.isolate(BREATH_SOUND);
    let measure_phase =
        |start_s: f32, end_s: f32| Phase::measure(&audio.slice(start_s..end_s), start_s);
    get_mean(sound.get_schedule().breaths.iter().map(|breath| {
        let inspiration = measure_phase(breath.inspiration_start_s, breath.expiration_start_s);
        compare(
            &inspiration,
            &measure_phase(breath.expiration_start_s, breath.expiration_end_s),
        )
    }))
}

fn measure_expiration_gain_db(sound: &Sound) -> f32 {
    compare_phases(sound, |inspiration, expiration| {
        expiration.level_db - inspiration.level_db
    })
}

fn measure_expiration_ratio(sound: &Sound) -> f32 {
    compare_phases(sound, |inspiration, expiration| {
        expiration.get_duration_ms() / inspiration.get_duration_ms()
    })
}

fn measure_gap_ms(sound: &Sound) -> f32 {
    compare_phases(sound, |inspiration, expiration| {
        expiration.start_ms - inspiration.end_ms
    })
}

fn measure_breath_level_db(sound: &Sound) -> f32 {
    get_max(sound.render().measure_envelope_db(500))
}

#[test]
fn vesicular_breathing_lies_under_400_hz() {
    for sound in iterate_patients("vesicular") {
        assert_within(
            &sound,
            sound.render().measure_spectrum().get_quantile_hz(0.9),
            ..400.0,
        );
    }
}

#[test]
fn vesicular_expiration_is_soft_and_short_and_follows_without_a_gap() {
    for sound in iterate_patients("vesicular") {
        assert_within(&sound, measure_expiration_gain_db(&sound), ..-6.0);
        assert_within(&sound, measure_expiration_ratio(&sound), ..0.5);
        assert_within(&sound, measure_gap_ms(&sound), ..50.0);
    }
}

#[test]
fn bronchial_expiration_is_loud_and_long_and_follows_a_gap() {
    for sound in iterate_patients("bronchial-breathing") {
        assert_within(&sound, measure_expiration_gain_db(&sound), 0.0..);
        assert_within(&sound, measure_expiration_ratio(&sound), 1.0..);
        assert_within(&sound, measure_gap_ms(&sound), 150.0..350.0);
    }
}

#[test]
fn bronchial_breathing_is_an_octave_above_vesicular() {
    for sound in iterate_patients("bronchial-breathing") {
        let [bronchial_hz, vesicular_hz] = [sound, sound.with_id("vesicular")]
            .map(|sound| sound.render().measure_spectrum().get_median_hz());

        assert_within(&sound, bronchial_hz / vesicular_hz, 2.0..);
    }
}

#[test]
fn obstructed_expiration_lasts_twice_as_long_as_inspiration() {
    for sound in iterate_patients("prolonged-expiration") {
        assert_within(&sound, measure_expiration_ratio(&sound), 2.0..);
    }
}

#[test]
fn diminished_and_absent_sounds_are_softer_than_the_other_side() {
    for (id, other_side, min_loss_db) in [
        (
            "diminished-breath-sounds",
            Site::LungPosteriorBaseRight,
            10.0,
        ),
        ("absent-breath-sounds", Site::LungAnteriorUpperLeft, 18.0),
    ] {
        for sound in iterate_patients(id) {
            let loss_db = measure_breath_level_db(&sound.at_site(other_side))
                - measure_breath_level_db(&sound);

            assert_within(&sound, loss_db, min_loss_db..);
        }
    }
}

#[test]
fn cheyne_stokes_breaths_wax_and_wane_before_an_apnea() {
    for sound in iterate_patients("cheyne-stokes") {
        let audio = sound.render();
        let [first_db, middle_db, last_db, apnea_db] =
            [0.0..5.0, 17.5..22.5, 35.0..40.0, 42.0..59.0]
                .map(|span_s| audio.slice(span_s).measure_rms_db());

        assert_within(&sound, middle_db - first_db.max(last_db), 10.0..);
        assert_within(&sound, apnea_db, ..-50.0);
    }
}
