//! Reads the publishers' annotation files.

use anyhow::{Context, Result, bail};
use serde::Deserialize;
use synthesis::{Annotation, AnnotationKind};

const CIRCOR_S1: u8 = 1;
const CIRCOR_SYSTOLE: u8 = 2;
const CIRCOR_S2: u8 = 3;

#[derive(Deserialize)]
struct EventFile {
    event_annotation: Vec<Event>,
}

/// SPRSound writes its millisecond times as strings.
#[derive(Deserialize)]
struct Event {
    start: String,
    end: String,
    #[serde(rename = "type")]
    event_type: String,
}

/// Parses CirCor's TSV or SPRSound's JSON, by the extension of `path`.
pub fn parse_annotations(path: &str, bytes: &[u8], holosystolic: bool) -> Result<Vec<Annotation>> {
    if path.ends_with(".tsv") {
        parse_segmentation(bytes, holosystolic)
    } else {
        parse_events(bytes)
    }
    .with_context(|| format!("{path} is not a valid annotation file"))
}

fn parse_segmentation(bytes: &[u8], holosystolic: bool) -> Result<Vec<Annotation>> {
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .has_headers(false)
        .from_reader(bytes);
    let mut annotations = Vec::new();
    for row in reader.deserialize() {
        let (start_sec, end_sec, state): (f64, f64, u8) = row?;
        let (kind, label) = match state {
            CIRCOR_S1 => (AnnotationKind::S1, "S1"),
            CIRCOR_SYSTOLE if holosystolic => (AnnotationKind::Murmur, "Murmur"),
            CIRCOR_S2 => (AnnotationKind::S2, "S2"),
            _ => continue,
        };
        annotations.push(Annotation {
            kind,
            label: label.into(),
            start_ms: to_milliseconds(start_sec),
            end_ms: to_milliseconds(end_sec),
        });
    }
    Ok(annotations)
}

fn parse_events(bytes: &[u8]) -> Result<Vec<Annotation>> {
    let file: EventFile = serde_json::from_slice(bytes)?;
    let parse_event = |event: Event| {
        let (kind, label) = match event.event_type.as_str() {
            "Normal" => (AnnotationKind::Breath, "Breath"),
            "Fine Crackle" => (AnnotationKind::Crackles, "Fine crackles"),
            "Coarse Crackle" => (AnnotationKind::Crackles, "Coarse crackles"),
            "Wheeze" => (AnnotationKind::Wheeze, "Wheeze"),
            "Wheeze+Crackle" => (AnnotationKind::Wheeze, "Wheeze and crackles"),
            "Rhonchi" => (AnnotationKind::Rhonchi, "Rhonchi"),
            "Stridor" => (AnnotationKind::Stridor, "Stridor"),
            unknown => bail!("unknown event type {unknown:?}"),
        };
        Ok(Annotation {
            kind,
            label: label.into(),
            start_ms: event.start.parse()?,
            end_ms: event.end.parse()?,
        })
    };
    file.event_annotation.into_iter().map(parse_event).collect()
}

/// Returns the parts of `annotations` inside the window, timed from its start and sorted.
pub fn crop_annotations(
    mut annotations: Vec<Annotation>,
    start_sec: f64,
    end_sec: f64,
) -> Vec<Annotation> {
    let (start_ms, end_ms) = (to_milliseconds(start_sec), to_milliseconds(end_sec));
    for annotation in &mut annotations {
        annotation.start_ms = annotation.start_ms.clamp(start_ms, end_ms) - start_ms;
        annotation.end_ms = annotation.end_ms.clamp(start_ms, end_ms) - start_ms;
    }
    annotations.retain(|annotation| annotation.start_ms < annotation.end_ms);
    annotations.sort_by_key(|annotation| annotation.start_ms);
    annotations
}

fn to_milliseconds(seconds: f64) -> u32 {
    (seconds * 1000.0).round() as u32
}

#[cfg(test)]
mod tests {
    use super::*;

    const SEGMENTATION: &[u8] = b"0\t0.1\t0\n0.1\t0.2\t1\n0.2\t0.4\t2\n0.4\t0.5\t3\n0.5\t0.9\t4\n";

    fn list_spans(annotations: &[Annotation]) -> Vec<(&str, u32, u32)> {
        annotations
            .iter()
            .map(|span| (span.label.as_str(), span.start_ms, span.end_ms))
            .collect()
    }

    #[test]
    fn segmentation_gives_s1_and_s2() {
        let annotations = parse_annotations("a.tsv", SEGMENTATION, false).unwrap();

        assert_eq!(
            list_spans(&annotations),
            [("S1", 100, 200), ("S2", 400, 500)]
        );
    }

    #[test]
    fn holosystolic_murmur_spans_systole() {
        let annotations = parse_annotations("a.tsv", SEGMENTATION, true).unwrap();

        assert_eq!(list_spans(&annotations)[1], ("Murmur", 200, 400));
    }

    #[test]
    fn events_are_cropped_to_the_window_and_sorted() {
        let events = br#"{"event_annotation": [
            {"start": "2500", "end": "3500", "type": "Wheeze"},
            {"start": "100", "end": "900", "type": "Normal"},
            {"start": "1200", "end": "1800", "type": "Fine Crackle"}
        ]}"#;

        let annotations = parse_annotations("a.json", events, false).unwrap();

        assert_eq!(
            list_spans(&crop_annotations(annotations, 1.0, 3.0)),
            [("Fine crackles", 200, 800), ("Wheeze", 1500, 2000)]
        );
    }
}
