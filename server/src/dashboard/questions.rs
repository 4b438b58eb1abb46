//! How a class did on each question of an assignment.

use std::cmp::Reverse;
use std::collections::{BTreeMap, BTreeSet};

use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{SelectionCount, count_selections, list_first_attempts};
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
struct QuestionCounter {
    block_id: String,
    question: Question,
    number: Option<usize>,
    student_count: i64,
    selection_counts: BTreeMap<Vec<i32>, i64>,
}

impl QuestionCounter {
    fn new(block_id: &str, question: &Question, number: Option<usize>) -> Self {
        Self {
            block_id: block_id.to_owned(),
            question: question.clone(),
            number,
            student_count: 0,
            selection_counts: BTreeMap::new(),
        }
    }

    fn is_same_question(&self, block_id: &str, question: &Question) -> bool {
        self.block_id == block_id
            && self.question.prompt == question.prompt
            && self.question.choices == question.choices
            && is_correct(&self.question, &question.correct_indexes)
    }

    /// `selections` holds the answers of `student_count` students to every question of one version.
    fn add_students(&mut self, student_count: usize, selections: &[SelectionCount]) {
        self.student_count += student_count as i64;
        for row in selections
            .iter()
            .filter(|row| row.block_id == self.block_id)
        {
            let indexes = BTreeSet::from_iter(row.selected_indexes.iter().copied());
            let count = self.selection_counts.entry(Vec::from_iter(indexes));
            *count.or_default() += row.student_count;
        }
    }

    fn into_statistics(self) -> QuestionStatistics {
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
            student_count: self.student_count,
            correct_count: correct.iter().map(|(_, count)| count).sum(),
            commonest_wrong_answer,
        }
    }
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
    let mut counters: Vec<QuestionCounter> = numbered_questions
        .map(|((block_id, question), number)| {
            QuestionCounter::new(block_id, question, Some(number))
        })
        .collect();
    // Only first attempts count, because later ones follow the quiz's feedback.
    for attempts in list_first_attempts(pool, assignment_id, &user_ids).await? {
        let version = versions
            .load_version(pool, attempts.lesson_version_id)
            .await?;
        let selections = count_selections(pool, &attempts.attempt_ids).await?;
        for (block_id, question) in version.content.iter_questions() {
            let index = counters
                .iter()
                .position(|counter| counter.is_same_question(block_id, question))
                .unwrap_or_else(|| {
                    counters.push(QuestionCounter::new(block_id, question, None));
                    counters.len() - 1
                });
            counters[index].add_students(attempts.attempt_ids.len(), &selections);
        }
    }
    Ok(Json(
        counters
            .into_iter()
            .map(QuestionCounter::into_statistics)
            .collect(),
    ))
}
