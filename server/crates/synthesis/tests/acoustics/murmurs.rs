use std::ops::Range;

use synthesis::{Beat, Site};

use crate::support::{
    A2, EXTRA_SOUND, M1, MURMUR, Sound, assert_within, find_max_index, get_max, get_mean, get_min,
    iterate_patients,
};

const HOLOSYSTOLIC_IDS: [&str; 4] = [
    "mitral-regurgitation",
    "mitral-regurgitation-severe",
    "tricuspid-regurgitation",
    "ventricular-septal-defect",
];

fn list_spans_s(sound: &Sound, get_span_s: fn(&Beat) -> Range<f32>) -> Vec<Range<f32>> {
    sound.get_schedule().beats.iter().map(get_span_s).collect()
}

fn measure_systolic_envelope_db(sound: &Sound, bin_count: usize) -> Vec<f32> {
    let systoles_s = list_spans_s(sound, |beat| beat.s1_s..beat.a2_s);
    sound
        .isolate(MURMUR)
        .measure_mean_envelope_db(&systoles_s, bin_count)
}

/// Returns the end of the murmur in each beat, in ms after the onset of A2.
fn measure_ends_after_a2_ms(sound: &Sound) -> Vec<f32> {
    let beats = sound.isolate(MURMUR).split_beats(&sound.get_schedule());
    let pairs = beats.iter().zip(sound.measure_onsets_ms(A2));
    pairs
        .map(|(beat, a2_ms)| beat.measure_span_ms().end - a2_ms)
        .collect()
}

/// Returns the level of the last 60 ms of diastole over that of the middle of the rumble.
fn measure_presystolic_accent_db(sound: &Sound) -> f32 {
    let audio = sound.render();
    let presystole = audio.join(list_spans_s(sound, |beat| {
        beat.next_s1_s - 0.06..beat.next_s1_s
    }));
    let mid_diastole = audio.join(list_spans_s(sound, |beat| {
        let middle_s = (beat.a2_s + beat.next_s1_s) / 2.0;
        middle_s - 0.03..middle_s + 0.03
    }));
    presystole.measure_rms_db() - mid_diastole.measure_rms_db()
}

fn measure_inspiratory_gain_db(sound: &Sound) -> f32 {
    let murmur = sound.isolate(MURMUR);
    let beats = sound.get_schedule().beats;
    let [inspiration_db, expiration_db] = [0.7..2.0, 0.0..0.1].map(|inflations| {
        let beats = beats
            .iter()
            .filter(|beat| inflations.contains(&beat.lung_inflation));
        murmur
            .join(beats.map(|beat| beat.s1_s..beat.a2_s))
            .measure_rms_db()
    });
    inspiration_db - expiration_db
}

fn measure_neck_over_axilla_db(sound: &Sound) -> f32 {
    let [neck_db, axilla_db] = [Site::CarotidRight, Site::LeftAxilla]
        .map(|site| sound.at_site(site).isolate(MURMUR).measure_rms_db());
    neck_db - axilla_db
}

#[test]
fn aortic_ejection_murmurs_leave_a_gap_after_s1_and_before_a2() {
    for sound in [
        "aortic-sclerosis",
        "aortic-stenosis",
        "aortic-stenosis-severe",
    ]
    .into_iter()
    .flat_map(iterate_patients)
    {
        assert_within(&sound, get_min(sound.measure_delays_ms(M1, MURMUR)), 40.0..);
        assert_within(&sound, get_max(measure_ends_after_a2_ms(&sound)), ..0.0);
    }
}

#[test]
fn aortic_murmur_peaks_later_in_severe_stenosis_than_in_sclerosis() {
    for (id, expected_percent) in [
        ("aortic-sclerosis", 0.0..45.0),
        ("aortic-stenosis-severe", 60.0..100.0),
    ] {
        for sound in iterate_patients(id) {
            let peak_index = find_max_index(&measure_systolic_envelope_db(&sound, 20));

            assert_within(
                &sound,
                5.0 * (peak_index as f32 + 0.5),
                expected_percent.clone(),
            );
        }
    }
}

#[test]
fn holosystolic_murmurs_run_from_s1_to_a2() {
    for sound in HOLOSYSTOLIC_IDS.into_iter().flat_map(iterate_patients) {
        assert_within(&sound, get_max(sound.measure_onsets_ms(MURMUR)), ..15.0);
        assert_within(&sound, get_min(measure_ends_after_a2_ms(&sound)), 0.0..);
    }
}

#[test]
fn holosystolic_murmurs_are_level() {
    for sound in HOLOSYSTOLIC_IDS.into_iter().flat_map(iterate_patients) {
        let thirds_db = measure_systolic_envelope_db(&sound, 3);

        assert_within(
            &sound,
            get_max(thirds_db.clone()) - get_min(thirds_db),
            ..4.0,
        );
    }
}

#[test]
fn prolapse_murmur_and_stenotic_rumble_start_after_their_click() {
    for sound in ["mitral-valve-prolapse", "mitral-stenosis"]
        .into_iter()
        .flat_map(iterate_patients)
    {
        assert_within(
            &sound,
            get_min(sound.measure_delays_ms(EXTRA_SOUND, MURMUR)),
            0.0..,
        );
    }
}

#[test]
fn aortic_regurgitation_starts_with_a2() {
    for sound in iterate_patients("aortic-regurgitation") {
        assert_within(
            &sound,
            get_mean(sound.measure_delays_ms(A2, MURMUR)),
            0.0..20.0,
        );
    }
}

#[test]
fn aortic_regurgitation_fades_by_10_db() {
    for sound in iterate_patients("aortic-regurgitation") {
        let spans_s = list_spans_s(&sound, |beat| {
            beat.a2_s..0.25 * beat.a2_s + 0.75 * beat.next_s1_s
        });

        let thirds_db = sound.isolate(MURMUR).measure_mean_envelope_db(&spans_s, 3);

        assert_within(&sound, thirds_db[0] - thirds_db[2], 10.0..);
    }
}

#[test]
fn aortic_regurgitation_lies_above_200_hz() {
    for sound in iterate_patients("aortic-regurgitation") {
        assert_within(
            &sound,
            sound
                .isolate(MURMUR)
                .measure_spectrum()
                .get_quantile_hz(0.1),
            200.0..,
        );
    }
}

#[test]
fn mitral_rumble_lies_under_200_hz() {
    for sound in iterate_patients("mitral-stenosis") {
        assert_within(
            &sound,
            sound
                .isolate(MURMUR)
                .measure_spectrum()
                .get_quantile_hz(0.85),
            ..200.0,
        );
    }
}

#[test]
fn mitral_stenosis_has_a_presystolic_accent_only_in_sinus_rhythm() {
    for sound in iterate_patients("mitral-stenosis") {
        assert_within(&sound, measure_presystolic_accent_db(&sound), 3.0..);
        assert_within(
            &sound,
            measure_presystolic_accent_db(&sound.with_id("mitral-stenosis-af")),
            ..0.0,
        );
    }
}

#[test]
fn ductus_murmur_never_stops() {
    for sound in iterate_patients("patent-ductus-arteriosus") {
        let cycles_s = list_spans_s(&sound, |beat| beat.s1_s..beat.next_s1_s);

        let envelope_db = sound
            .isolate(MURMUR)
            .measure_mean_envelope_db(&cycles_s, 30);

        assert_within(
            &sound,
            get_max(envelope_db.clone()) - get_min(envelope_db),
            ..18.0,
        );
    }
}

#[test]
fn ductus_murmur_peaks_within_60_ms_of_a2() {
    for sound in iterate_patients("patent-ductus-arteriosus") {
        let spans_s = list_spans_s(&sound, |beat| beat.a2_s - 0.3..beat.a2_s + 0.3);

        let envelope_db = sound.isolate(MURMUR).measure_mean_envelope_db(&spans_s, 15);

        assert_within(
            &sound,
            40.0 * (find_max_index(&envelope_db) as f32 - 7.0),
            -60.0..60.0,
        );
    }
}

#[test]
fn aortic_stenosis_radiates_to_the_neck() {
    for sound in iterate_patients("aortic-stenosis") {
        assert_within(&sound, measure_neck_over_axilla_db(&sound), 10.0..);
    }
}

#[test]
fn mitral_regurgitation_radiates_to_the_axilla() {
    for sound in iterate_patients("mitral-regurgitation") {
        assert_within(&sound, measure_neck_over_axilla_db(&sound), ..-10.0);
    }
}

#[test]
fn inspiration_raises_tricuspid_but_not_mitral_regurgitation() {
    for sound in iterate_patients("tricuspid-regurgitation") {
        assert_within(&sound, measure_inspiratory_gain_db(&sound), 3.0..);
        assert_within(
            &sound,
            measure_inspiratory_gain_db(&sound.with_id("mitral-regurgitation")),
            ..0.0,
        );
    }
}
