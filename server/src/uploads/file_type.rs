//! Finds the type of an upload from its bytes.

use std::fs::File;
use std::io::{self, Read};
use std::path::Path;

use infer::MatcherType;
use symphonia::core::formats::TrackType;
use symphonia::core::formats::probe::Hint;
use symphonia::core::io::MediaSourceStream;

const HEAD_SIZE_BYTES: u64 = 8192;

pub struct FileType {
    pub mime: &'static str,
    pub extension: &'static str,
}

/// Returns `None` unless the file is audio, an image, an MP4 video or a PDF. Blocks on file I/O.
pub fn detect_allowed_type(path: &Path) -> io::Result<Option<FileType>> {
    let mut head = Vec::new();
    File::open(path)?
        .take(HEAD_SIZE_BYTES)
        .read_to_end(&mut head)?;

    let (mime, extension) = match infer::get(&head) {
        Some(found) => match (found.matcher_type(), found.extension()) {
            // infer reads only the container's brand, which audio-only files share with videos.
            (_, "mp4" | "m4v" | "m4a") if is_audio_only(File::open(path)?) => ("audio/mp4", "m4a"),
            (_, "mp4" | "m4v") => ("video/mp4", "mp4"),
            (MatcherType::Audio | MatcherType::Image, _) | (_, "pdf") => {
                (found.mime_type(), found.extension())
            }
            (MatcherType::Text, _) if is_svg(&head) => ("image/svg+xml", "svg"),
            _ => return Ok(None),
        },
        None if is_svg(&head) => ("image/svg+xml", "svg"),
        // The probe finds MPEG frames in arbitrary data, so the file must begin with a signature.
        None if has_mp4_signature(&head) && is_audio_only(File::open(path)?) => {
            ("audio/mp4", "m4a")
        }
        None if has_mpeg_frame_sync(&head) && is_audio_only(File::open(path)?) => {
            ("audio/mpeg", "mp3")
        }
        None => return Ok(None),
    };
    Ok(Some(FileType { mime, extension }))
}

fn is_audio_only(file: File) -> bool {
    let stream = MediaSourceStream::new(Box::new(file), Default::default());
    symphonia::default::get_probe()
        .probe(&Hint::new(), stream, Default::default(), Default::default())
        .is_ok_and(|reader| {
            reader.first_track(TrackType::Audio).is_some()
                && reader.first_track(TrackType::Video).is_none()
        })
}

fn has_mp4_signature(head: &[u8]) -> bool {
    head.get(4..8) == Some(b"ftyp".as_slice())
}

fn has_mpeg_frame_sync(head: &[u8]) -> bool {
    matches!(head, [0xFF, 0xE0..=0xFF, ..])
}

/// Whether the first element, after any XML declaration, comment or doctype, is `svg`.
fn is_svg(head: &[u8]) -> bool {
    let text = String::from_utf8_lossy(head);
    let mut tags = text.trim_start_matches('\u{feff}').trim_start().split('<');
    tags.next() == Some("")
        && tags
            .find(|tag| !tag.starts_with(['?', '!']))
            .is_some_and(|tag| tag.starts_with("svg"))
}
