//! What a lesson holds. The same types read the content files, the `content` column and the API.
//! The garde rules are size limits, which a draft obeys too; `problems` decides what can be published.

use garde::Validate;
use serde::{Deserialize, Serialize};
use synthesis::{Category, Site};
use utoipa::ToSchema;
use uuid::Uuid;

use super::patient::Patient;
use crate::sounds::{Anatomy, ClipReference};

pub const MAX_BLOCK_COUNT: usize = 200;
pub const MAX_CHOICE_COUNT: usize = 8;
pub const MAX_BLOCK_ID_LENGTH: usize = 64;
pub const MAX_TITLE_LENGTH: usize = 120;
const DEFAULT_PASS_MARK: i32 = 70;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "lesson_type", rename_all = "snake_case")]
pub enum LessonType {
    Lesson,
    Quiz,
    Case,
    Assessment,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct LessonContent {
    #[serde(rename = "type")]
    pub lesson_type: LessonType,
    #[garde(length(chars, max = MAX_TITLE_LENGTH))]
    pub title: String,
    #[garde(length(chars, max = 300))]
    pub summary: String,
    /// Null when the lesson mixes categories.
    #[schema(required)]
    pub category: Option<Category>,
    #[serde(alias = "duration_min")]
    #[garde(range(min = 1, max = 600))]
    pub duration_min: i32,
    #[serde(default, alias = "nursing_track")]
    #[schema(required)]
    pub nursing_track: bool,
    #[serde(default = "get_default_pass_mark", alias = "pass_mark")]
    #[schema(required)]
    #[garde(range(min = 0, max = 100))]
    pub pass_mark: i32,
    /// Only an assessment has one.
    #[serde(alias = "time_limit_min")]
    #[schema(required)]
    #[garde(range(min = 1, max = 600))]
    pub time_limit_min: Option<i32>,
    /// Only a curated case has one.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub patient: Option<Patient>,
    /// In the order in which they are shown.
    #[garde(length(max = MAX_BLOCK_COUNT), dive)]
    pub blocks: Vec<Block>,
}

fn get_default_pass_mark() -> i32 {
    DEFAULT_PASS_MARK
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BlockKind {
    Text,
    Sound,
    Image,
    Video,
    Question,
    File,
}

/// One step of a lesson.
#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct Block {
    /// Unique in its lesson. Content files omit it, and their loader numbers the blocks.
    #[serde(default)]
    #[schema(required)]
    #[garde(length(min = 1, max = MAX_BLOCK_ID_LENGTH))]
    pub id: String,
    pub kind: BlockKind,
    #[serde(default)]
    #[schema(required)]
    #[garde(length(chars, max = 200))]
    pub heading: String,
    /// Paragraphs, `- ` bullets and `**bold**`.
    #[serde(default)]
    #[schema(required)]
    #[garde(length(chars, max = 10_000))]
    pub body: String,
    /// A sound block's clip, or two for a contrast pair.
    #[serde(default)]
    #[schema(required)]
    #[garde(length(max = 2), dive)]
    pub clips: Vec<LabeledClip>,
    /// An image block's diagram.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[garde(dive)]
    pub anatomy: Option<Anatomy>,
    /// The sites that an image block marks on the manikin.
    #[serde(default, alias = "site_ids")]
    #[schema(required, value_type = Vec<String>)]
    #[garde(length(max = 40))]
    pub site_ids: Vec<Site>,
    /// A video block's video in the library.
    #[serde(alias = "ref_id", skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[garde(length(max = 100))]
    pub ref_id: Option<String>,
    /// An educator's upload: the block's content, or a question's audio.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[garde(dive)]
    pub media: Option<MediaReference>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[garde(dive)]
    pub question: Option<Question>,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
pub struct LabeledClip {
    /// Shown instead of the sound's title.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[garde(length(chars, max = 80))]
    pub label: Option<String>,
    #[serde(flatten)]
    #[garde(dive)]
    pub clip: ClipReference,
}

/// `url` answers 404 once the owner's account has been deleted.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaReference {
    #[garde(skip)]
    pub id: Uuid,
    #[garde(length(max = 200))]
    pub url: String,
    #[garde(length(max = 100))]
    pub mime: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QuestionType {
    SingleChoice,
    MultipleChoice,
    IdentifySound,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct Question {
    #[serde(rename = "type")]
    pub question_type: QuestionType,
    #[garde(length(chars, max = 2000))]
    pub prompt: String,
    /// The sound that the learner hears.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[garde(dive)]
    pub clip: Option<ClipReference>,
    #[garde(length(max = MAX_CHOICE_COUNT), inner(length(chars, max = 300)))]
    pub choices: Vec<String>,
    /// The sound of each choice of an `identify_sound` question, or empty.
    #[serde(default, alias = "choice_sound_ids")]
    #[schema(required)]
    #[garde(length(max = MAX_CHOICE_COUNT), inner(length(max = 100)))]
    pub choice_sound_ids: Vec<String>,
    #[serde(alias = "correct_indexes")]
    #[garde(length(max = MAX_CHOICE_COUNT))]
    pub correct_indexes: Vec<i32>,
    #[garde(length(chars, max = 2000))]
    pub explanation: String,
}

impl LessonContent {
    /// Yields each question with its block's ID.
    pub fn iter_questions(&self) -> impl Iterator<Item = (&str, &Question)> {
        self.blocks
            .iter()
            .filter_map(|block| Some((block.id.as_str(), block.question.as_ref()?)))
    }

    pub fn iter_media(&self) -> impl Iterator<Item = &MediaReference> {
        self.blocks.iter().filter_map(|block| block.media.as_ref())
    }

    pub fn list_media_ids(&self) -> Vec<Uuid> {
        self.iter_media().map(|media| media.id).collect()
    }
}

impl Block {
    pub fn iter_clips(&self) -> impl Iterator<Item = &ClipReference> {
        let question_clip = self.question.iter().flat_map(|question| &question.clip);
        self.clips
            .iter()
            .map(|labeled| &labeled.clip)
            .chain(question_clip)
    }
}
