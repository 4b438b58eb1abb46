//! The uploads and library videos that a lesson's blocks refer to.

use std::collections::BTreeMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::lessons::LessonContent;
use crate::lessons::problems::find_problems;
use crate::sounds::Catalog;
use crate::uploads::asset::list_own_references;

const MISSING_UPLOAD_MESSAGE: &str = "This file is no longer available. Upload it again.";
const MISSING_VIDEO_MESSAGE: &str = "This video isn't in the library. Choose another.";

/// Replaces each block's `media` with the server's record of it. An upload must be the educator's
/// own, or already in `stored_content`, as in a lesson that was handed over.
pub async fn resolve_media(
    connection: &mut PgConnection,
    educator_id: Uuid,
    stored_content: Option<&LessonContent>,
    content: &mut LessonContent,
) -> ApiResult<()> {
    let mut allowed =
        list_own_references(connection, educator_id, &content.list_media_ids()).await?;
    if let Some(stored_content) = stored_content {
        allowed.extend(stored_content.iter_media().cloned());
    }
    for (index, block) in content.blocks.iter_mut().enumerate() {
        let Some(media) = &mut block.media else {
            continue;
        };
        let Some(known) = allowed.iter().find(|known| known.id == media.id) else {
            let path = format!("blocks[{index}]");
            return Err(ApiError::invalid_field(path, MISSING_UPLOAD_MESSAGE));
        };
        *media = known.clone();
    }
    Ok(())
}

/// Adds to `find_problems` the references that resolve to no row.
pub async fn find_draft_problems(
    connection: &mut PgConnection,
    content: &LessonContent,
    catalog: &Catalog,
) -> sqlx::Result<BTreeMap<String, String>> {
    let existing = sqlx::query!(
        r#"SELECT ARRAY(SELECT id FROM videos) AS "video_ids!",
                  ARRAY(SELECT id FROM media_assets WHERE id = ANY($1)) AS "media_ids!""#,
        &content.list_media_ids(),
    )
    .fetch_one(connection)
    .await?;

    let mut problems = find_problems(content, catalog);
    for (index, block) in content.blocks.iter().enumerate() {
        let message = match (&block.media, &block.ref_id) {
            (Some(media), _) if !existing.media_ids.contains(&media.id) => MISSING_UPLOAD_MESSAGE,
            (_, Some(id)) if !existing.video_ids.contains(id) => MISSING_VIDEO_MESSAGE,
            _ => continue,
        };
        problems.insert(format!("blocks[{index}]"), message.to_owned());
    }
    Ok(problems)
}
