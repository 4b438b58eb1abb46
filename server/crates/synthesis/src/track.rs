use std::ops::Range;

use crate::signal::{add_wrapped, measure_peak, to_amplitude, to_sample_count, to_seconds};
use crate::{Annotation, AnnotationKind};

/// A sound below this level is lost in the body's noise floor and gets no annotation.
const AUDIBLE_LEVEL_DBFS: f32 = -43.0;
/// An event's annotation spans the samples within 20 dB of its peak.
const SPAN_THRESHOLD: f32 = 0.1;
const MIN_SPAN_S: f32 = 0.03;
/// The remainder of a span across the loop point is annotated only if it is this long.
const MIN_WRAPPED_SPAN_MS: u32 = 20;

/// An annotation's kind and the text that users see.
#[derive(Clone, Copy)]
pub struct Label(pub AnnotationKind, pub &'static str);

/// A loop under construction. Whatever runs past its end continues at its start.
pub struct Track {
    pub samples: Vec<f32>,
    pub annotations: Vec<Annotation>,
}

impl Track {
    pub fn new(duration_s: f32) -> Self {
        Self {
            samples: vec![0.0; to_sample_count(duration_s)],
            annotations: Vec::new(),
        }
    }

    /// Adds `samples`, whose level is 1, at `level_dbfs`.
    pub fn add_samples(&mut self, start_s: f32, samples: &[f32], level_dbfs: f32) {
        let amplitude = to_amplitude(level_dbfs);
        add_wrapped(
            &mut self.samples,
            start_s,
            samples.iter().map(|sample| amplitude * sample),
        );
    }

    /// Adds `samples` and annotates the span in which they sound.
    pub fn add_event(&mut self, label: Label, start_s: f32, samples: &[f32], level_dbfs: f32) {
        self.add_samples(start_s, samples, level_dbfs);
        let threshold = SPAN_THRESHOLD * measure_peak(samples);
        let is_sounding = |sample: &f32| sample.abs() > threshold;
        let first_index = samples.iter().position(is_sounding);
        if let Some((first, last)) = first_index.zip(samples.iter().rposition(is_sounding)) {
            let span_s = start_s + to_seconds(first)..start_s + to_seconds(last);
            self.annotate(label, span_s, level_dbfs);
        }
    }

    /// Annotates `span_s` if `level_dbfs` is audible. A span across the loop point becomes two.
    pub fn annotate(&mut self, Label(kind, text): Label, span_s: Range<f32>, level_dbfs: f32) {
        if !is_audible(level_dbfs) {
            return;
        }
        let duration_s = to_seconds(self.samples.len());
        let duration_ms = (self.samples.len() * 1_000 / to_sample_count(1.0)) as u32;
        let start_s = span_s.start.rem_euclid(duration_s);
        let end_s = start_s + (span_s.end - span_s.start).max(MIN_SPAN_S);
        // Rounding outward lets adjacent spans merge.
        let (start_ms, end_ms) = ((start_s * 1_000.0) as u32, (end_s * 1_000.0).ceil() as u32);
        let spans = [
            (start_ms, end_ms.min(duration_ms)),
            (0, end_ms.saturating_sub(duration_ms)),
        ];
        for (start_ms, end_ms) in spans {
            if end_ms >= start_ms + MIN_WRAPPED_SPAN_MS {
                self.annotations.push(Annotation {
                    kind,
                    label: text.into(),
                    start_ms,
                    end_ms,
                });
            }
        }
    }

    pub fn add_track(&mut self, other: Self) {
        for (sum, sample) in self.samples.iter_mut().zip(other.samples) {
            *sum += sample;
        }
        self.annotations.extend(other.annotations);
    }
}

pub fn is_audible(level_dbfs: f32) -> bool {
    level_dbfs >= AUDIBLE_LEVEL_DBFS
}

/// Orders `annotations` by start time and joins those that have one label and overlap.
pub fn merge_annotations(mut annotations: Vec<Annotation>) -> Vec<Annotation> {
    annotations.sort_by_key(|annotation| annotation.start_ms);
    let mut merged: Vec<Annotation> = Vec::new();
    for annotation in annotations {
        match merged
            .iter_mut()
            .rfind(|earlier| earlier.label == annotation.label)
        {
            Some(earlier) if earlier.end_ms >= annotation.start_ms => {
                earlier.end_ms = earlier.end_ms.max(annotation.end_ms);
            }
            _ => merged.push(annotation),
        }
    }
    merged
}
