use synthesis::Site;

use crate::support::{
    Sound, assert_within, find_max_index, get_max, get_mean, get_min, iterate_catalog,
    iterate_patients,
};

const BRUIT: &str = "bruit";
const BIN_COUNT: usize = 50;

fn measure_cycle_envelope_db(sound: &Sound) -> Vec<f32> {
    // The venous hum is compressed from 8 s on.
    let beats = sound
        .get_schedule()
        .beats
        .into_iter()
        .filter(|beat| beat.next_s1_s < 8.0);
    let cycles_s: Vec<_> = beats.map(|beat| beat.s1_s..beat.next_s1_s).collect();
    sound
        .isolate(BRUIT)
        .measure_mean_envelope_db(&cycles_s, BIN_COUNT)
}

/// The share of the cycle in which the bruit is within 20 dB of its peak.
fn measure_cycle_share(sound: &Sound) -> f32 {
    let envelope_db = measure_cycle_envelope_db(sound);
    let threshold_db = get_max(envelope_db.clone()) - 20.0;
    envelope_db
        .iter()
        .filter(|&&level_db| level_db > threshold_db)
        .count() as f32
        / BIN_COUNT as f32
}

#[test]
fn every_bruit_repeats_at_the_heart_rate() {
    for sound in
        iterate_catalog().filter(|sound| sound.get_recipe().category == synthesis::Category::Bruit)
    {
        let rate = sound.render().measure_repetition_rate(30.0..=200.0);

        assert_within(
            &sound,
            rate / f32::from(sound.get_recipe().heart_rate),
            0.99..1.01,
        );
    }
}

#[test]
fn bruit_starts_later_the_farther_it_is_from_the_heart() {
    for sound in iterate_patients("carotid-bruit") {
        let onsets_ms = [
            "carotid-bruit",
            "abdominal-aortic-bruit",
            "iliac-bruit",
            "femoral-bruit",
        ]
        .map(|id| get_mean(sound.with_id(id).measure_onsets_ms(BRUIT)));

        assert!(onsets_ms.is_sorted(), "{sound}: {onsets_ms:?}");
    }
}

#[test]
fn systolic_bruits_fill_under_45_percent_of_the_cycle() {
    let ids = [
        "carotid-bruit",
        "subclavian-bruit",
        "abdominal-aortic-bruit",
        "iliac-bruit",
        "femoral-bruit",
    ];
    for sound in ids.into_iter().flat_map(iterate_patients) {
        assert_within(&sound, measure_cycle_share(&sound), 0.2..0.45);
    }
}

#[test]
fn systolic_diastolic_bruits_fill_over_half_of_the_cycle() {
    for sound in ["carotid-bruit-prolonged", "renal-artery-bruit"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        assert_within(&sound, measure_cycle_share(&sound), 0.5..);
    }
}

#[test]
fn continuous_bruits_never_stop() {
    for sound in ["thyroid-bruit", "venous-hum", "arteriovenous-fistula"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        let envelope_db = measure_cycle_envelope_db(&sound);

        assert_within(
            &sound,
            get_max(envelope_db.clone()) - get_min(envelope_db),
            ..18.0,
        );
    }
}

#[test]
fn venous_hum_peaks_in_diastole() {
    for sound in iterate_patients("venous-hum") {
        let beat = sound.get_schedule().beats[0];
        let systole_share = (beat.a2_s - beat.s1_s) / (beat.next_s1_s - beat.s1_s);

        let peak_index = find_max_index(&measure_cycle_envelope_db(&sound));

        assert_within(
            &sound,
            (peak_index as f32 + 0.5) / BIN_COUNT as f32,
            systole_share..,
        );
    }
}

#[test]
fn compression_stops_the_venous_hum() {
    let sound = Sound::new("venous-hum");

    assert_within(
        &sound,
        sound.isolate(BRUIT).slice(8.3..10.8).measure_rms_db(),
        ..-70.0,
    );
}

#[test]
fn bruit_is_9_db_softer_where_it_radiates() {
    let sound = Sound::new("renal-artery-bruit");

    let [front_db, flank_db] = [Site::RenalRight, Site::FlankRight]
        .map(|site| sound.at_site(site).isolate(BRUIT).measure_rms_db());

    assert_within(&sound, front_db - flank_db, 8.5..9.5);
}
