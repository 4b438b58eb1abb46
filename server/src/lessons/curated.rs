//! Loads the curated lessons from the content directory into the database.

use std::collections::BTreeMap;
use std::path::Path;

use serde::Deserialize;
use sha2::{Digest, Sha256};
use sqlx::PgPool;

use super::LessonContent;
use super::versions::publish_version;
use crate::content::read_toml_directory;
use crate::sounds::PUBLIC_SEEDS;

const SUBDIRECTORIES: [&str; 4] = ["lessons", "quizzes", "cases", "assessments"];

#[derive(Deserialize)]
pub struct CuratedLesson {
    pub position: i32,
    pub premium: bool,
    #[serde(flatten)]
    pub content: LessonContent,
}

pub fn read_curated_lessons(
    content_directory: &Path,
) -> anyhow::Result<BTreeMap<String, CuratedLesson>> {
    let mut lessons = BTreeMap::new();
    for subdirectory in SUBDIRECTORIES {
        let directory = content_directory.join("lessons").join(subdirectory);
        for (id, mut lesson) in read_toml_directory::<CuratedLesson>(&directory)? {
            assign_block_ids_and_seeds(&id, &mut lesson.content);
            anyhow::ensure!(
                lessons.insert(id.clone(), lesson).is_none(),
                "duplicate lesson ID {id}"
            );
        }
    }
    Ok(lessons)
}

/// Each question gets its own patient, so that remembering the Library's clip does not answer it.
fn assign_block_ids_and_seeds(lesson_id: &str, content: &mut LessonContent) {
    for (index, block) in content.blocks.iter_mut().enumerate() {
        block.id = format!("step-{}", index + 1);
        if let Some(clip) = block
            .question
            .as_mut()
            .and_then(|question| question.clip.as_mut())
        {
            let digest = Sha256::digest(format!("{lesson_id}/{}", block.id));
            let hash = u32::from_be_bytes([digest[0], digest[1], digest[2], digest[3]]);
            // Seed 0 is the Library's patient.
            clip.seed.get_or_insert(1 + hash % (PUBLIC_SEEDS.end - 1));
        }
    }
}

/// Publishes each changed lesson, and archives those whose file is gone.
pub async fn store_curated_lessons(
    pool: &PgPool,
    lessons: &BTreeMap<String, CuratedLesson>,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    for (id, lesson) in lessons {
        sqlx::query!(
            "INSERT INTO lessons (id, premium, position) VALUES ($1, $2, $3)
             ON CONFLICT (id) DO UPDATE SET premium = $2, position = $3, archived_at = NULL",
            id,
            lesson.premium,
            lesson.position,
        )
        .execute(&mut *transaction)
        .await?;
        publish_version(&mut transaction, id, &lesson.content).await?;
    }
    let ids: Vec<String> = lessons.keys().cloned().collect();
    sqlx::query!(
        "UPDATE lessons SET archived_at = now()
         WHERE institution_id IS NULL AND archived_at IS NULL AND id <> ALL($1)",
        &ids,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
