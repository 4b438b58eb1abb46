//! A clip in the form that clients receive: a WAV file and its waveform.

use std::io::Cursor;

use axum::body::Body;
use axum::http::HeaderMap;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use axum_extra::headers::{ContentRange, HeaderMapExt};
use axum_range::{KnownSize, Ranged};
use bytes::Bytes;
use serde::Serialize;
use synthesis::{Annotation, Clip, compute_waveform_peaks, encode_wav};
use utoipa::ToSchema;

use crate::media_access::MEDIA_HEADERS;

/// Two beats at 72 a minute get 333 peaks, about one per point of a phone's width.
const PEAKS_PER_SEC: u32 = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Waveform {
    duration_ms: u32,
    peaks_per_sec: u32,
    /// The largest amplitude of each interval, from 0 (silence) to 255 (full scale).
    #[schema(value_type = Vec<u32>)]
    peaks: Vec<u8>,
    /// Ordered by start time. Empty for a recording without annotations.
    annotations: Vec<Annotation>,
}

#[derive(Clone)]
pub struct EncodedClip {
    pub wav: Bytes,
    pub waveform_json: Bytes,
}

impl EncodedClip {
    pub fn encode(clip: Clip) -> Self {
        let duration_ms = clip.get_duration_ms();
        let peak_count = (duration_ms * PEAKS_PER_SEC).div_ceil(1000);
        let peaks = compute_waveform_peaks(&clip.samples, peak_count as usize);
        let waveform = Waveform {
            duration_ms,
            peaks_per_sec: PEAKS_PER_SEC,
            peaks: peaks
                .iter()
                .map(|peak| (peak * f32::from(u8::MAX)).round() as u8)
                .collect(),
            annotations: clip.annotations,
        };
        Self {
            wav: encode_wav(&clip.samples, clip.sample_rate_hz).into(),
            waveform_json: serde_json::to_vec(&waveform)
                .expect("a waveform serializes")
                .into(),
        }
    }

    /// Honors `Range`. The response headers are alike for every clip, so they reveal nothing about it.
    pub fn to_audio_response(&self, request_headers: &HeaderMap) -> Response {
        let body = KnownSize::sized(Cursor::new(self.wav.clone()), self.wav.len() as u64);
        let ranged = match Ranged::new(request_headers.typed_get(), body).try_respond() {
            Ok(ranged) => ranged,
            Err(unsatisfiable) => return unsatisfiable.into_response(),
        };
        // The library's stream copies the clip in 64 KB chunks. A slice shares the cached bytes.
        let wav = match ranged
            .content_range
            .as_ref()
            .and_then(ContentRange::bytes_range)
        {
            Some((first_index, last_index)) => {
                self.wav.slice(first_index as usize..=last_index as usize)
            }
            None => self.wav.clone(),
        };
        let response = ranged.into_response().map(|_| Body::from(wav));
        ([(CONTENT_TYPE, "audio/wav")], MEDIA_HEADERS, response).into_response()
    }

    pub fn to_waveform_response(&self) -> Response {
        let body = self.waveform_json.clone();
        ([(CONTENT_TYPE, "application/json")], MEDIA_HEADERS, body).into_response()
    }
}
