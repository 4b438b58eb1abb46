//! Patients with several findings, and the sites that no finding reaches.

use synthesis::{Category, Finding, RenderParameters, Site, render_patient};

use crate::support::{Audio, Sound, load_recipe};

const LUNG_BASES: &[Site] = &[Site::LungPosteriorBaseRight, Site::LungPosteriorBaseLeft];

fn render_findings(findings: &[(&str, &[Site])], parameters: RenderParameters) -> synthesis::Clip {
    let recipes: Vec<_> = findings.iter().map(|(id, _)| load_recipe(id)).collect();
    let pairs = recipes.iter().zip(findings);
    let findings: Vec<Finding> = pairs
        .map(|(recipe, (_, sites))| Finding { recipe, sites })
        .collect();
    render_patient(&findings, &parameters).unwrap()
}

fn at_site(site: Site) -> RenderParameters {
    RenderParameters {
        site: Some(site),
        ..RenderParameters::default()
    }
}

fn has_label(findings: &[(&str, &[Site])], site: Site, label: &str) -> bool {
    render_findings(findings, at_site(site))
        .annotations
        .iter()
        .any(|annotation| annotation.label == label)
}

#[test]
fn each_finding_is_heard_at_its_own_sites() {
    let findings = [
        ("s3-gallop", &[Site::Mitral][..]),
        ("fine-crackles", LUNG_BASES),
    ];

    assert!(has_label(&findings, Site::Mitral, "S3"));
    assert!(has_label(
        &findings,
        Site::LungPosteriorBaseLeft,
        "Crackles"
    ));
    assert!(!has_label(
        &findings,
        Site::LungAnteriorLowerLeft,
        "Crackles"
    ));
}

#[test]
fn findings_at_one_site_are_heard_together() {
    let findings = [("polyphonic-wheeze", LUNG_BASES), ("rhonchi", LUNG_BASES)];

    assert!(has_label(&findings, Site::LungPosteriorBaseLeft, "Wheeze"));
    assert!(has_label(&findings, Site::LungPosteriorBaseLeft, "Rhonchi"));
}

#[test]
fn bruit_is_heard_only_on_the_listed_side() {
    let findings = [("carotid-bruit", &[Site::CarotidLeft][..])];

    assert!(has_label(&findings, Site::CarotidLeft, "Bruit"));
    assert!(!has_label(&findings, Site::CarotidRight, "Bruit"));
}

#[test]
fn stridor_carries_to_the_chest_without_being_listed_there() {
    let findings = [("inspiratory-stridor", &[Site::Trachea][..])];

    assert!(has_label(&findings, Site::LungAnteriorUpperLeft, "Stridor"));
}

#[test]
fn atrial_fibrillation_abolishes_s4() {
    let findings = [
        ("s4-gallop", &[Site::Mitral][..]),
        ("atrial-fibrillation", &[Site::Mitral][..]),
    ];

    assert!(!has_label(&findings, Site::Mitral, "S4"));
}

#[test]
fn site_that_a_finding_does_not_reach_sounds_like_a_normal_patient() {
    let normal_sites = [
        Site::LungPosteriorBaseLeft,
        Site::AbdomenRlq,
        Site::FemoralLeft,
    ];
    for parameters in normal_sites.map(at_site) {
        let clip = render_findings(&[("aortic-stenosis", &[Site::Aortic])], parameters);

        assert_eq!(clip, render_findings(&[], parameters));
    }
}

#[test]
fn normal_site_has_the_sounds_of_its_body_system() {
    let sound = Sound::new("carotid-bruit");

    assert_eq!(sound.at_site(Site::Mitral).list_labels(), ["S1", "S2"]);
    assert_eq!(
        sound.at_site(Site::LungPosteriorBaseLeft).list_labels(),
        ["Expiration", "Inspiration"]
    );
    assert_eq!(
        sound.at_site(Site::AbdomenRlq).list_labels(),
        ["Click", "Gurgle"]
    );
}

#[test]
fn examined_body_system_decides_what_a_shared_site_plays() {
    let mut sound = Sound::new("aortic-coarctation").at_site(Site::LungPosteriorUpperLeft);
    let is_breathing_annotated = |sound: Sound| sound.list_labels().contains(&"Inspiration".into());

    sound.parameters.body_system = Some(Category::Cardiac);
    assert!(!is_breathing_annotated(sound));
    sound.parameters.body_system = Some(Category::Pulmonary);
    assert!(is_breathing_annotated(sound));
}

#[test]
fn child_has_higher_normal_breath_sounds_than_an_adult() {
    let [adult_hz, child_hz] = [false, true].map(|is_pediatric| {
        let clip = render_findings(
            &[],
            RenderParameters {
                is_pediatric,
                ..at_site(Site::LungPosteriorBaseLeft)
            },
        );
        Audio::new(clip.samples).measure_spectrum().get_median_hz()
    });

    assert!(
        child_hz > 1.1 * adult_hz,
        "child {child_hz} Hz, adult {adult_hz} Hz"
    );
}
