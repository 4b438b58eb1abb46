//! The figures of the Progress tab.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use synthesis::Category;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::practice::confusions::{Confusion, find_confusions};
use crate::practice::queries::list_recent_answers;
use crate::state::AppState;

const CATEGORIES: [Category; 4] = [
    Category::Cardiac,
    Category::Pulmonary,
    Category::Bowel,
    Category::Bruit,
];
const RECENT_PLACEMENT_COUNT: i64 = 50;
const MAX_CONFUSION_COUNT: usize = 3;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_progress_summary))
}

/// An item that the user can open now.
#[derive(Debug)]
struct AvailableItem {
    category: Option<String>,
    completed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Completion {
    completed_count: usize,
    available_count: usize,
    /// Rounded down.
    percent: usize,
}

#[derive(Serialize, ToSchema)]
struct CategoryCompletion {
    category: Category,
    #[serde(flatten)]
    completion: Completion,
}

/// Of the user's latest 50 placements.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlacementAccuracy {
    correct_count: i64,
    try_count: i64,
}

#[derive(Serialize, ToSchema)]
struct ProgressSummary {
    overall: Completion,
    categories: Vec<CategoryCompletion>,
    placement: PlacementAccuracy,
    confusions: Vec<Confusion>,
}

#[utoipa::path(get, path = "/progress", tag = "progress", responses((status = 200, body = ProgressSummary)))]
async fn get_progress_summary(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<ProgressSummary>> {
    let items = list_available_items(&state.pool, user.id).await?;
    let measure_category = |category: Category| {
        let name = Some(category.to_string());
        CategoryCompletion {
            category,
            completion: measure_completion(items.iter().filter(|item| item.category == name)),
        }
    };
    let mut confusions = find_confusions(&list_recent_answers(&state.pool, user.id).await?);
    confusions.truncate(MAX_CONFUSION_COUNT);
    Ok(Json(ProgressSummary {
        overall: measure_completion(items.iter()),
        categories: CATEGORIES.map(measure_category).into(),
        placement: measure_placement_accuracy(&state.pool, user.id).await?,
        confusions,
    }))
}

fn measure_completion<'a>(items: impl Iterator<Item = &'a AvailableItem> + Clone) -> Completion {
    let available_count = items.clone().count();
    let completed_count = items.filter(|item| item.completed).count();
    let percent = (100 * completed_count)
        .checked_div(available_count)
        .unwrap_or(0);
    Completion {
        completed_count,
        available_count,
        percent,
    }
}

async fn list_available_items(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<AvailableItem>> {
    sqlx::query_as!(
        AvailableItem,
        r#"SELECT category, progress.user_id IS NOT NULL AS "completed!"
           FROM (
               SELECT 'sound'::item_type AS item_type, id, category, premium FROM sounds WHERE available
               UNION ALL
               SELECT 'video', id, category, premium FROM videos
               UNION ALL
               SELECT 'lesson', lessons.id, category, premium
               FROM lessons JOIN lesson_versions ON lesson_versions.id = published_version_id
               WHERE lessons.id IN (SELECT id FROM visible_lesson_ids($1))
           ) AS items
           LEFT JOIN progress
               ON progress.user_id = $1 AND progress.item_type = items.item_type AND item_id = items.id
           WHERE NOT premium OR EXISTS (SELECT FROM premium_users WHERE user_id = $1)"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}

async fn measure_placement_accuracy(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<PlacementAccuracy> {
    sqlx::query_as!(
        PlacementAccuracy,
        r#"SELECT count(*) FILTER (WHERE correct) AS "correct_count!", count(*) AS "try_count!"
           FROM (SELECT correct FROM placements WHERE user_id = $1 ORDER BY answered_at DESC LIMIT $2) AS recent"#,
        user_id,
        RECENT_PLACEMENT_COUNT,
    )
    .fetch_one(pool)
    .await
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn compute_percent(completed_flags: &[bool]) -> usize {
        let items: Vec<_> = completed_flags
            .iter()
            .map(|&completed| AvailableItem {
                category: None,
                completed,
            })
            .collect();
        measure_completion(items.iter()).percent
    }

    #[test]
    fn two_of_three_rounds_down_to_66() {
        assert_eq!(compute_percent(&[true, true, false]), 66);
    }

    #[test]
    fn no_available_item_is_0_percent() {
        assert_eq!(compute_percent(&[]), 0);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn bar_is_full_only_when_everything_is_completed(
            flags in prop::collection::vec(prop::bool::weighted(0.99), 1..400),
        ) {
            let percent = compute_percent(&flags);

            prop_assert!(percent <= 100);
            prop_assert_eq!(percent == 100, !flags.contains(&false));
        }
    }
}
