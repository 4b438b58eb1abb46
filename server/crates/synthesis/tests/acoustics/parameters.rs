use synthesis::{Maneuver, RateRange, Recipe, RenderError, render_sound};

use crate::support::Sound;

fn get_error(sound: Sound) -> RenderError {
    render_sound(&sound.get_recipe(), &sound.parameters).unwrap_err()
}

fn get_parse_error(components: &str) -> String {
    let header = "category = 'cardiac'\nprimary_sites = ['mitral']\nchestpiece = 'bell'";
    toml::from_str::<Recipe>(&format!("{header}\n{components}"))
        .unwrap_err()
        .message()
        .into()
}

#[test]
fn heart_rate_above_200_is_named_in_the_error() {
    let error = get_error(Sound::new("normal-heart").with_heart_rate(201));

    assert_eq!(
        error.to_string(),
        "heart_rate 201 is outside the range 30 to 200"
    );
}

#[test]
fn respiratory_rate_below_6_is_named_in_the_error() {
    let error = get_error(Sound::new("vesicular").with_respiratory_rate(0));

    assert_eq!(
        error.to_string(),
        "respiratory_rate 0 is outside the range 6 to 60"
    );
}

#[test]
fn rate_that_the_finding_cannot_have_is_rejected() {
    let error = get_error(Sound::new("complete-heart-block").with_heart_rate(120));

    assert_eq!(
        error,
        RenderError::HeartRateOutOfRange {
            value: 120,
            range: RateRange { min: 30, max: 55 }
        }
    );
}

#[test]
fn maneuver_that_does_not_apply_is_rejected() {
    let error = get_error(Sound::new("vesicular").with_maneuver(Maneuver::Handgrip));

    assert_eq!(
        error,
        RenderError::ManeuverNotApplicable(Maneuver::Handgrip)
    );
}

#[test]
fn recipe_with_a_misspelled_key_is_rejected() {
    let error = get_parse_error("heart.mitral_closure = { gain = 3 }");

    assert!(error.starts_with("unknown field `gain`"), "{error}");
}

#[test]
fn recipe_with_a_grade_above_6_is_rejected() {
    assert_eq!(
        get_parse_error("heart.murmurs = [{ grade = 7 }]"),
        "grade 7 is outside the range 1 to 6"
    );
}
