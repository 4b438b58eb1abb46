use synthesis::{AnnotationKind, Site};

use crate::support::{MURMUR, Sound, assert_within, iterate_catalog};

#[test]
fn annotations_are_ordered_and_lie_within_the_clip() {
    for sound in iterate_catalog() {
        let clip = sound.render_clip();

        assert!(
            clip.annotations
                .is_sorted_by_key(|annotation| annotation.start_ms),
            "{sound}"
        );
        for annotation in &clip.annotations {
            assert!(
                annotation.start_ms < annotation.end_ms,
                "{sound}: {annotation:?}"
            );
            assert!(
                annotation.end_ms <= clip.get_duration_ms(),
                "{sound}: {annotation:?}"
            );
        }
    }
}

#[test]
fn each_beat_has_one_s1_and_one_s2() {
    let sound = Sound::new("normal-heart").at_site(Site::Pulmonic);

    let kinds: Vec<AnnotationKind> = sound
        .render_clip()
        .annotations
        .iter()
        .map(|annotation| annotation.kind)
        .collect();

    assert_eq!(
        kinds,
        [AnnotationKind::S1, AnnotationKind::S2].repeat(sound.get_schedule().beats.len())
    );
}

#[test]
fn murmur_annotations_hold_the_energy_of_the_murmur() {
    let sound = Sound::new("aortic-regurgitation");
    let murmur = sound.isolate(MURMUR);
    let annotations = sound.render_clip().annotations.into_iter();

    let annotated = murmur.join(
        annotations
            .filter(|annotation| annotation.kind == AnnotationKind::Murmur)
            .map(|annotation| {
                annotation.start_ms as f32 / 1_000.0..annotation.end_ms as f32 / 1_000.0
            }),
    );

    let [annotated_energy, total_energy] = [&annotated, &murmur].map(|audio| {
        audio
            .samples
            .iter()
            .map(|sample| sample * sample)
            .sum::<f32>()
    });
    assert_within(&sound, annotated_energy / total_energy, 0.99..);
    assert_within(
        &sound,
        annotated.get_duration_s() / murmur.get_duration_s(),
        ..0.5,
    );
}

#[test]
fn only_what_is_audible_at_the_site_is_annotated() {
    let sound = Sound::new("s3-gallop");

    assert_eq!(
        sound.at_site(Site::Mitral).list_labels(),
        ["S1", "S2", "S3"]
    );
    assert_eq!(sound.at_site(Site::Aortic).list_labels(), ["S1", "S2"]);
}

#[test]
fn s2_is_labeled_as_split_only_where_p2_is_heard() {
    let sound = Sound::new("fixed-split-s2");

    assert_eq!(
        sound.at_site(Site::Pulmonic).list_labels(),
        ["Expiration", "Inspiration", "S1", "Split S2"]
    );
    assert_eq!(
        sound.at_site(Site::Mitral).list_labels(),
        ["Expiration", "Inspiration", "S1", "S2"]
    );
}

#[test]
fn continuous_murmur_has_one_annotation() {
    let clip = Sound::new("arteriovenous-fistula").render_clip();

    let spans_ms: Vec<_> = clip
        .annotations
        .iter()
        .map(|annotation| annotation.start_ms..annotation.end_ms)
        .collect();

    assert_eq!(spans_ms, vec![0..clip.get_duration_ms(); 1]);
}
