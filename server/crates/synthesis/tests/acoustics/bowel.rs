use synthesis::Site;

use crate::support::{Sound, assert_within, iterate_patients};

/// The threshold is above the noise floor's peaks.
fn measure_events_per_minute(sound: &Sound) -> f32 {
    let audio = sound.render();
    60.0 * audio.find_events_s(-38.0, 200.0).len() as f32 / audio.get_duration_s()
}

#[test]
fn event_counts_match_the_bedside_convention() {
    for (id, expected) in [
        ("bowel-absent", 0.0..=0.0),
        ("bowel-hypoactive", 1.0..=4.0),
        ("bowel-normal", 5.0..=30.0),
        ("bowel-hyperactive", 35.0..=60.0),
    ] {
        for sound in iterate_patients(id) {
            assert_within(&sound, measure_events_per_minute(&sound), expected.clone());
        }
    }
}

#[test]
fn tinkling_is_half_again_as_high_as_normal() {
    for sound in iterate_patients("bowel-tinkling") {
        let [tinkling_hz, normal_hz] = [sound, sound.with_id("bowel-normal")]
            .map(|sound| sound.render().measure_spectrum().get_median_hz());

        assert_within(&sound, tinkling_hz / normal_hz, 1.5..);
    }
}

#[test]
fn events_fall_at_the_same_times_in_every_quadrant() {
    let sound = Sound::new("bowel-normal");

    let [lower, upper] =
        [Site::AbdomenRlq, Site::AbdomenLuq].map(|site| sound.at_site(site).render_clip());

    assert_eq!(lower.annotations, upper.annotations);
}
