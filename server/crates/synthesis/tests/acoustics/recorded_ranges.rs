//! Compares the sounds with the 5th to 95th percentiles of recorded patients. The ranges and their
//! sources are in `docs/sounds.md`. Run with `--nocapture` to print the measured ranges.

use std::ops::RangeInclusive;

use synthesis::{Beat, Site};

use crate::support::{
    A2, ADDED_SOUND, Audio, M1, MURMUR, Sound, assert_within, get_max, get_mean, get_median,
    get_min, iterate_patients,
};

const VALVE_SITES: [Site; 4] = [Site::Aortic, Site::Pulmonic, Site::Tricuspid, Site::Mitral];
const GRADE_3_IDS: [&str; 3] = [
    "aortic-stenosis",
    "mitral-regurgitation",
    "ventricular-septal-defect",
];

#[track_caller]
fn assert_recorded_range(
    name: &str,
    sounds: impl Iterator<Item = Sound>,
    measure: impl Fn(&Sound) -> f32,
    recorded: RangeInclusive<f32>,
) {
    let measurements: Vec<(Sound, f32)> = sounds.map(|sound| (sound, measure(&sound))).collect();
    let values = measurements.iter().map(|&(_, value)| value);
    println!(
        "{name}: {:.0} to {:.0}",
        get_min(values.clone()),
        get_max(values)
    );
    for (sound, value) in measurements {
        assert_within(&sound, value, recorded.clone());
    }
}

fn iterate_normal_hearts() -> impl Iterator<Item = Sound> {
    iterate_patients("normal-heart")
        .flat_map(|sound| VALVE_SITES.map(|site| sound.at_site(site).with_bell()))
}

/// Returns the median over all beats of `measure` on the 160 ms around a heart sound.
fn measure_heart_sound(
    sound: &Sound,
    get_onset_s: fn(&Beat) -> f32,
    measure: fn(&Audio) -> f32,
) -> f32 {
    let audio = sound.render();
    let onsets_s = sound
        .get_schedule()
        .beats
        .into_iter()
        .map(|beat| get_onset_s(&beat));
    get_median(onsets_s.map(|onset_s| measure(&audio.slice(onset_s - 0.03..onset_s + 0.13))))
}

fn measure_duration_ms(audio: &Audio) -> f32 {
    audio.measure_energy_duration_ms(0.05..0.95)
}

fn measure_centroid_hz(audio: &Audio) -> f32 {
    audio
        .measure_spectrum()
        .limit_to(25.0..800.0)
        .get_centroid_hz()
}

/// Returns the central 70% of the time between S1 and S2 over the 120 ms of S1.
fn measure_murmur_level_db(sound: &Sound) -> f32 {
    let audio = sound.with_bell().render();
    get_median(sound.get_schedule().beats.iter().map(|beat| {
        let s1_span_s = beat.s1_s - 0.03..beat.s1_s + 0.09;
        let margin_s = 0.15 * (beat.a2_s - 0.03 - s1_span_s.end);
        let murmur = audio.slice(s1_span_s.end + margin_s..beat.a2_s - 0.03 - margin_s);
        murmur.measure_rms_db() - audio.slice(s1_span_s).measure_rms_db()
    }))
}

/// Returns the middle half of every inspiration.
fn render_peak_inspiration(sound: &Sound) -> Audio {
    sound
        .render()
        .join(sound.get_schedule().breaths.iter().map(|breath| {
            let quarter_s = (breath.expiration_start_s - breath.inspiration_start_s) / 4.0;
            breath.inspiration_start_s + quarter_s..breath.expiration_start_s - quarter_s
        }))
}

fn measure_tone_hz(sound: &Sound) -> f32 {
    sound
        .isolate(ADDED_SOUND)
        .measure_spectrum()
        .get_dominant_hz()
}

#[test]
fn s1_duration_is_within_the_recorded_range() {
    let measure = |sound: &Sound| measure_heart_sound(sound, |beat| beat.s1_s, measure_duration_ms);

    assert_recorded_range(
        "S1 duration, ms",
        iterate_normal_hearts(),
        measure,
        30.0..=84.0,
    );
}

#[test]
fn s2_duration_is_within_the_recorded_range() {
    let measure = |sound: &Sound| measure_heart_sound(sound, |beat| beat.a2_s, measure_duration_ms);

    assert_recorded_range(
        "S2 duration, ms",
        iterate_normal_hearts(),
        measure,
        12.0..=62.0,
    );
}

#[test]
fn s1_centroid_is_within_the_recorded_range() {
    let measure = |sound: &Sound| measure_heart_sound(sound, |beat| beat.s1_s, measure_centroid_hz);

    assert_recorded_range(
        "S1 centroid, Hz",
        iterate_normal_hearts(),
        measure,
        56.0..=144.0,
    );
}

#[test]
fn s2_centroid_is_within_the_recorded_range() {
    let measure = |sound: &Sound| measure_heart_sound(sound, |beat| beat.a2_s, measure_centroid_hz);

    assert_recorded_range(
        "S2 centroid, Hz",
        iterate_normal_hearts(),
        measure,
        77.0..=185.0,
    );
}

#[test]
fn systole_is_within_the_recorded_range_at_each_rate() {
    for (heart_rate, recorded_ms) in [
        (50, 328.0..=380.0),
        (72, 289.0..=360.0),
        (90, 260.0..=320.0),
        (110, 220.0..=280.0),
        (130, 200.0..=240.0),
        (150, 180.0..=220.0),
    ] {
        let sounds =
            iterate_patients("normal-heart").map(|sound| sound.with_heart_rate(heart_rate));
        let measure = |sound: &Sound| get_mean(sound.measure_delays_ms(M1, A2));

        assert_recorded_range(
            &format!("Systole at {heart_rate}, ms"),
            sounds,
            measure,
            recorded_ms,
        );
    }
}

#[test]
fn grade_3_murmur_level_is_within_the_recorded_range() {
    let sounds = GRADE_3_IDS.into_iter().flat_map(iterate_patients);

    assert_recorded_range(
        "Murmur level, dB",
        sounds,
        measure_murmur_level_db,
        -8.0..=9.0,
    );
}

#[test]
fn grade_3_murmur_centroid_is_within_the_recorded_range() {
    let sounds = GRADE_3_IDS.into_iter().flat_map(iterate_patients);
    let measure = |sound: &Sound| measure_centroid_hz(&sound.isolate(MURMUR));

    assert_recorded_range("Murmur centroid, Hz", sounds, measure, 122.0..=393.0);
}

#[test]
fn vesicular_slope_is_within_the_recorded_range() {
    let measure = |sound: &Sound| {
        let spectrum = render_peak_inspiration(sound).measure_spectrum();
        spectrum.get_density_db(400.0) - spectrum.get_density_db(200.0)
    };

    assert_recorded_range(
        "Breath slope, dB/octave",
        iterate_patients("vesicular"),
        measure,
        -18.0..=-3.0,
    );
}

#[test]
fn vesicular_power_distribution_is_within_the_recorded_range() {
    for (share, recorded_hz) in [(0.5, 141.0..=234.0), (0.95, 266.0..=438.0)] {
        let measure = |sound: &Sound| {
            let spectrum = render_peak_inspiration(sound).measure_spectrum();
            spectrum.limit_to(100.0..4_000.0).get_quantile_hz(share)
        };

        assert_recorded_range(
            &format!("Breath quantile {share}, Hz"),
            iterate_patients("vesicular"),
            measure,
            recorded_hz,
        );
    }
}

#[test]
fn wheeze_pitch_is_within_the_recorded_range() {
    let sounds = ["polyphonic-wheeze", "biphasic-wheeze", "monophonic-wheeze"]
        .into_iter()
        .flat_map(iterate_patients);

    assert_recorded_range("Wheeze pitch, Hz", sounds, measure_tone_hz, 94.0..=414.0);
}

#[test]
fn rhonchus_pitch_is_within_the_recorded_range() {
    assert_recorded_range(
        "Rhonchus pitch, Hz",
        iterate_patients("rhonchi"),
        measure_tone_hz,
        86.0..=210.0,
    );
}
