//! What a learner receives of an assessment: no answer key, and nothing that names its sounds.

use serde::Serialize;
use synthesis::Site;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::lessons::{Block, BlockKind, LessonContent, QuestionType};
use crate::sounds::{ASSESSMENT_SEEDS, Anatomy, Catalog, ClipReference};

/// The rate of each variant, in percent of the sound's default, so that neither the rate nor the
/// clip's length identifies the sound.
const VARIANT_RATE_PERCENTS: [u16; 8] = [90, 93, 96, 98, 102, 104, 107, 110];

/// Built field by field from a `Block`, so that a field added there stays hidden by default.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssessmentBlock {
    id: String,
    kind: BlockKind,
    heading: String,
    body: String,
    /// The block's library sounds. They have no waveform.
    audio_urls: Vec<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    anatomy: Option<Anatomy>,
    #[schema(value_type = Vec<String>)]
    site_ids: Vec<Site>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    media: Option<AssessmentUpload>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    question: Option<AssessmentQuestion>,
}

/// An educator's upload, without its ID or its stable URL.
#[derive(Serialize, ToSchema)]
pub struct AssessmentUpload {
    url: String,
    mime: String,
}

#[derive(Serialize, ToSchema)]
pub struct AssessmentQuestion {
    #[serde(rename = "type")]
    question_type: QuestionType,
    prompt: String,
    choices: Vec<String>,
}

pub fn build_assessment_blocks(attempt_id: Uuid, content: &LessonContent) -> Vec<AssessmentBlock> {
    let build_block = |(block_index, block): (usize, &Block)| AssessmentBlock {
        id: block.id.clone(),
        kind: block.kind,
        heading: block.heading.clone(),
        body: block.body.clone(),
        audio_urls: (0..block.iter_clips().count())
            .map(|clip_index| {
                format!("/attempts/{attempt_id}/blocks/{block_index}/clips/{clip_index}/audio.wav")
            })
            .collect(),
        anatomy: block.anatomy.clone(),
        site_ids: block.site_ids.clone(),
        media: block.media.as_ref().map(|media| {
            let extension = media.url.rsplit('.').next().unwrap_or_default();
            AssessmentUpload {
                url: format!("/attempts/{attempt_id}/blocks/{block_index}/upload/file.{extension}"),
                mime: media.mime.clone(),
            }
        }),
        question: block.question.as_ref().map(|question| AssessmentQuestion {
            question_type: question.question_type,
            prompt: question.prompt.clone(),
            choices: question.choices.clone(),
        }),
    };
    content.blocks.iter().enumerate().map(build_block).collect()
}

/// Picks the variant of a simulated clip that one attempt hears at one block.
pub fn choose_clip_variant(
    clip: &ClipReference,
    attempt_id: Uuid,
    block_index: usize,
    catalog: &Catalog,
) -> ClipReference {
    let Some(sound) = catalog.get_sound(&clip.sound_id) else {
        return clip.clone();
    };
    let id_bytes = attempt_id.as_bytes();
    let variant_index =
        usize::from(id_bytes[block_index % id_bytes.len()]) % VARIANT_RATE_PERCENTS.len();
    let variant = ClipReference {
        seed: ASSESSMENT_SEEDS.clone().nth(variant_index),
        ..clip.clone()
    };
    variant.scale_default_rates(sound, VARIANT_RATE_PERCENTS[variant_index])
}
