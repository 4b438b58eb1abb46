//! How a class did on each question of an assignment.

use std::cmp::Reverse;
use std::collections::{BTreeMap, BTreeSet};

use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::assignments::queries::get_assignment;
use crate::attempts::scoring::is_correct;
use crate::auth::Educator;
use crate::classes::access::require_own_class;
use crate::classes::roster::list_roster;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::lessons::Question;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_question_statistics))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QuestionStatistics {
    question: Question,
    /// The question's position, from 1. Null if the lesson has since changed or dropped it.
    #[schema(required)]
    number: Option<usize>,
    /// The students who were asked, whether or not they answered.
    student_count: i64,
    correct_count: i64,
    #[schema(required)]
    commonest_wrong_answer: Option<WrongAnswer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WrongAnswer {
    selected_indexes: Vec<i32>,
    student_count: i64,
}

/// Counts the selections of one question, across the lesson versions that ask it unchanged.
struct Tally {
    block_id: String,
    question: Question,
    number: Option<usize>,
    /// An unanswered question counts under the empty selection.
    selection_counts: BTreeMap<Vec<i32>, i64>,
}

impl Tally {
    fn new(block_id: &str, question: &Question, number: Option<usize>) -> Self {
        Self {
            block_id: block_id.to_owned(),
            question: question.clone(),
            number,
            selection_counts: BTreeMap::new(),
        }
    }

    fn covers(&self, block_id: &str, question: &Question) -> bool {
        self.block_id == block_id
            && self.question.prompt == question.prompt
            && self.question.choices == question.choices
            && is_correct(&self.question, &question.correct_indexes)
    }

    fn into_statistics(self) -> QuestionStatistics {
        let student_count = self.selection_counts.values().sum();
        let (correct, wrong): (Vec<_>, Vec<_>) = self
            .selection_counts
            .into_iter()
            .partition(|(selection, _)| is_correct(&self.question, selection));
        let commonest_wrong_answer = wrong
            .into_iter()
            .filter(|(selection, _)| !selection.is_empty())
            .min_by_key(|&(_, count)| Reverse(count))
            .map(|(selected_indexes, student_count)| WrongAnswer {
                selected_indexes,
                student_count,
            });
        QuestionStatistics {
            question: self.question,
            number: self.number,
            student_count,
            correct_count: correct.iter().map(|(_, count)| count).sum(),
            commonest_wrong_answer,
        }
    }
}

struct SelectionCount {
    lesson_version_id: Uuid,
    block_id: String,
    selected_indexes: Vec<i32>,
    student_count: i64,
}

/// Covers each student's first submitted attempt, because later ones follow the quiz's feedback.
async fn count_selections(
    pool: &PgPool,
    assignment_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<SelectionCount>> {
    sqlx::query_as!(
        SelectionCount,
        r#"WITH first_attempt AS (
               SELECT DISTINCT ON (user_id) id, lesson_version_id FROM attempts
               WHERE assignment_id = $1 AND user_id = ANY($2) AND status = 'submitted'
               ORDER BY user_id, submitted_at, id)
           SELECT lesson_version_id, question_id AS "block_id!",
                  coalesce(selected_indexes, '{}') AS "selected_indexes!", count(*) AS "student_count!"
           FROM first_attempt
           JOIN lesson_versions ON lesson_versions.id = lesson_version_id
           CROSS JOIN unnest(question_ids) AS question_id
           LEFT JOIN answers ON attempt_id = first_attempt.id AND block_id = question_id AND NOT late
           GROUP BY 1, 2, 3 ORDER BY 1, 2"#,
        assignment_id,
        user_ids,
    )
    .fetch_all(pool)
    .await
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct GroupQuery {
    /// Counts only the students of this group.
    #[garde(length(chars, max = 100))]
    group_name: Option<String>,
}

#[utoipa::path(
    get,
    path = "/classes/{classId}/assignments/{assignmentId}/questions",
    tag = "classes",
    params(("classId" = Uuid, Path), ("assignmentId" = Uuid, Path), GroupQuery),
    responses((status = 200, body = [QuestionStatistics]))
)]
async fn list_question_statistics(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, assignment_id)): Path<(Uuid, Uuid)>,
    Query(query): Query<GroupQuery>,
) -> ApiResult<Json<Vec<QuestionStatistics>>> {
    let (pool, versions) = (&state.pool, &state.lesson_versions);
    require_own_class(pool, educator, class_id).await?;
    let assignment = get_assignment(pool, class_id, assignment_id).await?;
    let mut roster = list_roster(pool, class_id).await?;
    roster.retain(|entry| query.group_name.is_none() || entry.group_name == query.group_name);
    let user_ids: Vec<Uuid> = roster.iter().filter_map(|entry| entry.user_id).collect();

    let published = versions
        .load_version(pool, assignment.lesson_version_id)
        .await?;
    let numbered_questions = published.content.iter_questions().zip(1..);
    let mut tallies: Vec<Tally> = numbered_questions
        .map(|((block_id, question), number)| Tally::new(block_id, question, Some(number)))
        .collect();
    for row in count_selections(pool, assignment_id, &user_ids).await? {
        let version = versions.load_version(pool, row.lesson_version_id).await?;
        let Some((block_id, question)) = version
            .content
            .iter_questions()
            .find(|(id, _)| *id == row.block_id)
        else {
            continue;
        };
        let index = tallies
            .iter()
            .position(|tally| tally.covers(block_id, question))
            .unwrap_or_else(|| {
                tallies.push(Tally::new(block_id, question, None));
                tallies.len() - 1
            });
        let selection = BTreeSet::from_iter(row.selected_indexes)
            .into_iter()
            .collect();
        *tallies[index]
            .selection_counts
            .entry(selection)
            .or_default() += row.student_count;
    }
    Ok(Json(
        tallies.into_iter().map(Tally::into_statistics).collect(),
    ))
}
