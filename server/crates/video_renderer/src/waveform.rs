//! A labeled waveform with a playhead, in the style of the app's player.

use std::cmp::Reverse;
use std::ops::Range;

use glam::Vec2;
use synthesis::{Annotation, AnnotationKind, Clip, compute_waveform_peaks};

use crate::canvas::{Area, Canvas, Ink};
use crate::text::Fonts;

const BAR_PITCH: f32 = 4.0;
const LABEL_OVERHANG: f32 = 16.0;
/// Keeps the label of a brief sound highlighted long enough to be seen.
const MIN_HIGHLIGHT_SEC: f32 = 0.12;
const AUDIO_FADE_SEC: f32 = 0.008;

pub struct WaveformView<'a> {
    pub fonts: &'a Fonts,
    pub clip: &'a Clip,
    /// The part of the clip that fills `area`.
    pub window_sec: Range<f32>,
    /// Holds the bars. Findings are labeled above it, and reference marks below.
    pub area: Area,
    /// The amplitude that fills the height of `area`.
    pub full_scale: f32,
    pub label_size: f32,
    pub background: Ink,
}

impl WaveformView<'_> {
    pub fn draw(&self, canvas: &mut Canvas, playhead_sec: f32) {
        let playhead_x = self.to_x(playhead_sec);
        let peaks = compute_waveform_peaks(
            slice_samples(self.clip, &self.window_sec),
            (self.area.width / BAR_PITCH) as usize,
        );
        for (index, peak) in peaks.into_iter().enumerate() {
            let left = self.area.left + index as f32 * BAR_PITCH;
            // The exponent lifts faint murmurs into view.
            let half_height = ((peak / self.full_scale).min(1.0).powf(0.7) * self.area.height
                / 2.0)
                .round()
                .max(1.0);
            let ink = Ink::WHITE.with_opacity(if left <= playhead_x { 1.0 } else { 0.4 });
            canvas.fill_area(
                Area::new(
                    left,
                    self.area.get_point(0.0, 0.5).y - half_height,
                    BAR_PITCH / 2.0,
                    2.0 * half_height,
                ),
                ink,
            );
        }
        if self.window_sec.contains(&playhead_sec) {
            canvas.fill_area(
                Area::new(playhead_x.round(), self.area.top, 3.0, self.area.height),
                Ink::WHITE,
            );
        }
        let (reference_marks, findings) = self
            .clip
            .annotations
            .iter()
            .partition(|annotation| is_reference_mark(annotation.kind));
        self.draw_labels(
            canvas,
            findings,
            self.area.top - self.label_size * 0.95,
            playhead_sec,
        );
        self.draw_labels(
            canvas,
            reference_marks,
            self.area.top + self.area.height + self.label_size * 0.95,
            playhead_sec,
        );
    }

    /// Labels the longest sounds first. A label that would overlap moves aside, or else is omitted.
    fn draw_labels(
        &self,
        canvas: &mut Canvas,
        mut annotations: Vec<&Annotation>,
        center_y: f32,
        playhead_sec: f32,
    ) {
        annotations.sort_by_key(|annotation| Reverse(annotation.end_ms - annotation.start_ms));
        let style = self.fonts.semibold(self.label_size, Ink::WHITE);
        let right_edge = self.area.left + self.area.width;
        let mut occupied_spans = vec![
            f32::MIN..self.area.left - LABEL_OVERHANG,
            right_edge + LABEL_OVERHANG..f32::MAX,
        ];
        for annotation in annotations {
            let start_sec = (annotation.start_ms as f32 / 1000.0).max(self.window_sec.start);
            let end_sec = (annotation.end_ms as f32 / 1000.0).min(self.window_sec.end);
            if start_sec >= end_sec {
                continue;
            }
            let label = abbreviate_label(annotation);
            let half_width = style.measure_width(label) / 2.0 + self.label_size * 0.3;
            let Some(center_x) = reserve_span(
                &mut occupied_spans,
                self.to_x((start_sec + end_sec) / 2.0),
                half_width,
            ) else {
                continue;
            };
            let center = Vec2::new(center_x, center_y);
            if (start_sec..end_sec.max(start_sec + MIN_HIGHLIGHT_SEC)).contains(&playhead_sec) {
                self.fonts
                    .semibold(self.label_size, self.background)
                    .draw_pill(canvas, label, center, Ink::WHITE);
            } else {
                style.draw_centered(canvas, label, center);
            }
        }
    }

    fn to_x(&self, time_sec: f32) -> f32 {
        let fraction =
            (time_sec - self.window_sec.start) / (self.window_sec.end - self.window_sec.start);
        self.area.left + fraction * self.area.width
    }
}

/// Finds a free span near `preferred_x`, marks it as occupied and returns its center.
fn reserve_span(
    occupied_spans: &mut Vec<Range<f32>>,
    preferred_x: f32,
    half_width: f32,
) -> Option<f32> {
    let center_x = [0.0, -0.4, 0.4, -0.8, 0.8, -1.2, 1.2, -1.6, 1.6]
        .map(|shift| preferred_x + shift * half_width)
        .into_iter()
        .find(|x| {
            occupied_spans
                .iter()
                .all(|span| span.end <= x - half_width || x + half_width <= span.start)
        })?;
    occupied_spans.push(center_x - half_width..center_x + half_width);
    Some(center_x)
}

fn abbreviate_label(annotation: &Annotation) -> &str {
    match annotation.label.as_str() {
        "Inspiration" => "In",
        "Expiration" => "Out",
        "Opening snap" => "Snap",
        label => label,
    }
}

/// Whether `kind` marks the cardiac or respiratory cycle, against which findings are timed.
pub fn is_reference_mark(kind: AnnotationKind) -> bool {
    matches!(kind, AnnotationKind::S1 | AnnotationKind::S2) || is_breath_phase(kind)
}

pub fn is_breath_phase(kind: AnnotationKind) -> bool {
    matches!(
        kind,
        AnnotationKind::Inspiration | AnnotationKind::Expiration
    )
}

/// Splits `span_sec` into `page_count` equal pages and returns the one that shows `time_sec`.
pub fn find_page(span_sec: &Range<f32>, page_count: u32, time_sec: f32) -> Range<f32> {
    let page_sec = (span_sec.end - span_sec.start) / page_count as f32;
    let page_index = ((time_sec - span_sec.start) / page_sec)
        .floor()
        .clamp(0.0, page_count as f32 - 1.0);
    let start_sec = span_sec.start + page_index * page_sec;
    start_sec..start_sec + page_sec
}

pub fn slice_samples<'a>(clip: &'a Clip, span_sec: &Range<f32>) -> &'a [f32] {
    let to_index = |time_sec: f32| (time_sec * clip.sample_rate_hz as f32) as usize;
    &clip.samples[to_index(span_sec.start)..to_index(span_sec.end)]
}

pub fn measure_peak(clip: &Clip, span_sec: &Range<f32>) -> f32 {
    compute_waveform_peaks(slice_samples(clip, span_sec), 1)[0]
}

/// Copies `span_sec` of the clip, with short fades so that its ends do not click.
pub fn cut_excerpt(clip: &Clip, span_sec: &Range<f32>) -> Vec<f32> {
    let samples = slice_samples(clip, span_sec);
    let fade_length = AUDIO_FADE_SEC * clip.sample_rate_hz as f32;
    let get_gain =
        |index: usize| (index.min(samples.len() - 1 - index) as f32 / fade_length).min(1.0);
    samples
        .iter()
        .enumerate()
        .map(|(index, sample)| sample * get_gain(index))
        .collect()
}
