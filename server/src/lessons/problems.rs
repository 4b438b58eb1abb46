//! What stops a lesson from being published, in the words that its author reads.

use std::collections::{BTreeMap, BTreeSet};

use super::{Block, BlockKind, LessonContent, LessonType, Question, QuestionType};
use crate::sounds::Catalog;

/// The formats that current phones and browsers all decode, as `uploads::file_type` names them.
const PORTABLE_AUDIO_SUBTYPES: &[&str] = &[
    "aac", "m4a", "mp4", "mpeg", "ogg", "opus", "x-flac", "x-wav",
];
const PORTABLE_IMAGE_SUBTYPES: &[&str] = &["avif", "bmp", "gif", "jpeg", "png", "svg+xml", "webp"];

/// Returns the first problem of each field, by its path, such as `title` or `blocks[2]`.
pub fn find_problems(content: &LessonContent, catalog: &Catalog) -> BTreeMap<String, String> {
    let mut problems = BTreeMap::new();
    let mut report = |path: &str, message: &str| {
        problems
            .entry(path.to_owned())
            .or_insert_with(|| message.to_owned());
    };

    let is_assessment = content.lesson_type == LessonType::Assessment;
    if content.title.trim().is_empty() {
        report("title", "Add a title.");
    }
    if is_assessment != content.time_limit_min.is_some() {
        report(
            "timeLimitMin",
            "Assessments need a time limit, and nothing else can have one.",
        );
    }
    if content.blocks.is_empty() {
        report("blocks", "Add at least one block.");
    }
    if content.lesson_type != LessonType::Lesson && content.iter_questions().next().is_none() {
        report("blocks", "Add at least one question.");
    }

    let mut block_ids = BTreeSet::new();
    for (index, block) in content.blocks.iter().enumerate() {
        let path = format!("blocks[{index}]");
        if !block_ids.insert(&block.id) {
            report(&path, "This block is in the lesson twice.");
        }
        if is_assessment && block.ref_id.is_some() {
            report(
                &path,
                "A library video shows its title, so it can't be in an assessment.",
            );
        }
        if let Some(message) = find_block_problem(block, catalog) {
            report(&path, message);
        }
    }
    problems
}

fn find_block_problem(block: &Block, catalog: &Catalog) -> Option<&'static str> {
    if block
        .iter_clips()
        .any(|clip| catalog.validate_clip(clip).is_err())
    {
        return Some("This sound can't be played. Choose it again.");
    }
    if block.kind != BlockKind::Question && block.question.is_some() {
        return Some("Only a question block can hold a question.");
    }
    if let Some(media) = &block.media
        && let Some(message) = find_upload_problem(block.kind, &media.mime)
    {
        return Some(message);
    }
    let has_upload = block.media.is_some();
    let (is_complete, message) = match block.kind {
        BlockKind::Text => (!block.body.trim().is_empty(), "Write some text."),
        BlockKind::Sound => (
            has_upload || !block.clips.is_empty(),
            "Choose or upload a sound.",
        ),
        BlockKind::Image => (
            has_upload || block.anatomy.is_some() || !block.site_ids.is_empty(),
            "Choose or upload an image.",
        ),
        BlockKind::Video => (
            has_upload || block.ref_id.is_some(),
            "Choose or upload a video.",
        ),
        BlockKind::File => (has_upload, "Upload a file."),
        BlockKind::Question => match &block.question {
            Some(question) => return find_question_problem(question, has_upload, catalog),
            None => (false, "Write the question."),
        },
    };
    (!is_complete).then_some(message)
}

fn find_upload_problem(kind: BlockKind, mime: &str) -> Option<&'static str> {
    let (mime_prefix, message) = match kind {
        BlockKind::Text => return Some("A text block can't hold a file. Remove it."),
        BlockKind::Sound | BlockKind::Question => {
            ("audio/", "This file isn't audio. Upload a sound file.")
        }
        BlockKind::Image => ("image/", "This file isn't an image. Upload a picture."),
        BlockKind::Video => ("video/", "This file isn't a video. Upload a video file."),
        BlockKind::File => ("application/pdf", "This file isn't a PDF. Upload a PDF."),
    };
    if !mime.starts_with(mime_prefix) {
        return Some(message);
    }
    match mime.split_once('/')? {
        ("audio", subtype) if !PORTABLE_AUDIO_SUBTYPES.contains(&subtype) => {
            Some("Some devices can't play this file. Upload it as MP3, M4A or WAV.")
        }
        ("image", subtype) if !PORTABLE_IMAGE_SUBTYPES.contains(&subtype) => {
            Some("Some devices can't show this file. Upload it as JPEG or PNG.")
        }
        _ => None,
    }
}

fn find_question_problem(
    question: &Question,
    has_upload: bool,
    catalog: &Catalog,
) -> Option<&'static str> {
    let choice_count = question.choices.len();
    let distinct_choices: BTreeSet<&str> = question
        .choices
        .iter()
        .map(|choice| choice.trim())
        .collect();
    let has_valid_key = !question.correct_indexes.is_empty()
        && question
            .correct_indexes
            .iter()
            .all(|index| (0..choice_count as i32).contains(index));
    let allows_several = question.question_type == QuestionType::MultipleChoice;
    let needs_sound = question.question_type == QuestionType::IdentifySound;
    let sound_ids = &question.choice_sound_ids;
    let has_valid_choice_sounds = sound_ids.is_empty()
        || (sound_ids.len() == choice_count
            && sound_ids.iter().all(|id| catalog.get_sound(id).is_some()));

    let checks = [
        (!question.prompt.trim().is_empty(), "Write the question."),
        (
            !needs_sound || has_upload || question.clip.is_some(),
            "Choose the sound to identify.",
        ),
        (choice_count >= 2, "Add at least two choices."),
        (
            !distinct_choices.contains(""),
            "Fill in or remove the empty choice.",
        ),
        (
            distinct_choices.len() == choice_count,
            "Two choices are the same.",
        ),
        (has_valid_key, "Mark the correct answer."),
        (
            allows_several || question.correct_indexes.len() == 1,
            "Mark only one answer as correct.",
        ),
        (
            has_valid_choice_sounds,
            "Choose a library sound for every choice.",
        ),
    ];
    checks
        .into_iter()
        .find(|(passes, _)| !passes)
        .map(|(_, message)| message)
}
