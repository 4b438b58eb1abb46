//! The student × assignment grid.

use std::collections::HashMap;

use axum::extract::State;
use axum::response::Response;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{
    AttemptArrays, list_accommodated_due_times, list_attempt_arrays, list_late_answer_keys,
};
use super::results::{AssignmentResult, AttemptOutcome, is_late_arrival};
use crate::assignments::queries::{Assignment, list_class_assignments};
use crate::classes::poll::ClassPoll;
use crate::classes::roster::{RosterEntry, list_roster};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_class_progress))
}

#[derive(Serialize, ToSchema)]
struct ClassProgress {
    /// Without the archived ones, the earliest due first.
    assignments: Vec<Assignment>,
    /// The whole roster, invited students included.
    students: Vec<StudentProgress>,
}

#[derive(Serialize, ToSchema)]
struct StudentProgress {
    #[serde(flatten)]
    entry: RosterEntry,
    /// One for each of `assignments`, in that order.
    results: Vec<AssignmentResult>,
}

/// Addresses the results of a `ClassProgress` by user ID and assignment ID.
struct Grid {
    progress: ClassProgress,
    row_indexes: HashMap<Uuid, usize>,
    column_indexes: HashMap<Uuid, usize>,
}

impl Grid {
    fn new(roster: Vec<RosterEntry>, assignments: Vec<Assignment>) -> Self {
        let row_indexes = roster
            .iter()
            .enumerate()
            .filter_map(|(index, entry)| Some((entry.user_id?, index)))
            .collect();
        let column_indexes = assignments
            .iter()
            .enumerate()
            .map(|(index, assignment)| (assignment.id, index))
            .collect();
        let results = vec![AssignmentResult::default(); assignments.len()];
        let students = roster
            .into_iter()
            .map(|entry| StudentProgress {
                entry,
                results: results.clone(),
            })
            .collect();
        Self {
            progress: ClassProgress {
                assignments,
                students,
            },
            row_indexes,
            column_indexes,
        }
    }

    /// Returns `None` for a student who has left the class.
    fn find_cell(
        &mut self,
        user_id: Uuid,
        assignment_id: Uuid,
    ) -> Option<(&Assignment, &mut AssignmentResult)> {
        let row_index = *self.row_indexes.get(&user_id)?;
        let column_index = *self.column_indexes.get(&assignment_id)?;
        let ClassProgress {
            assignments,
            students,
        } = &mut self.progress;
        Some((
            &assignments[column_index],
            &mut students[row_index].results[column_index],
        ))
    }

    /// Call it after the students' own due times are set.
    fn add_attempts(&mut self, attempts: &AttemptArrays) {
        for (index, &user_id) in attempts.user_ids.iter().enumerate() {
            if let Some((assignment, result)) = self.find_cell(user_id, attempts.assignment_id) {
                let due_at = result.due_at.unwrap_or(assignment.due_at);
                let attempt = AttemptOutcome {
                    status: attempts.statuses[index],
                    score: attempts.scores[index],
                    pass_mark: attempts.pass_mark,
                    arrived_late: is_late_arrival(attempts.received_times[index], due_at),
                };
                result.add_attempt(attempt);
            }
        }
    }
}

async fn load_class_progress(pool: &PgPool, class_id: Uuid) -> sqlx::Result<ClassProgress> {
    let connection = &mut *pool.acquire().await?;
    let roster = list_roster(&mut *connection, class_id).await?;
    let mut assignments = list_class_assignments(&mut *connection, class_id).await?;
    assignments.retain(|assignment| !assignment.archived);
    let assignment_ids: Vec<Uuid> = assignments.iter().map(|assignment| assignment.id).collect();

    let mut grid = Grid::new(roster, assignments);
    for row in list_accommodated_due_times(&mut *connection, &assignment_ids).await? {
        if let Some((_, result)) = grid.find_cell(row.user_id, row.assignment_id) {
            result.due_at = Some(row.due_at);
        }
    }
    for attempts in list_attempt_arrays(&mut *connection, &assignment_ids).await? {
        grid.add_attempts(&attempts);
    }
    for (user_id, assignment_id) in list_late_answer_keys(connection, &assignment_ids).await? {
        if let Some((_, result)) = grid.find_cell(user_id, assignment_id) {
            result.has_late_answers = true;
        }
    }
    Ok(grid.progress)
}

/// Answers 304 while the class is unchanged. Nothing in it depends on the current time.
#[utoipa::path(get, path = "/classes/{classId}/progress", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = ClassProgress)))]
async fn get_class_progress(State(state): State<AppState>, poll: ClassPoll) -> ApiResult<Response> {
    poll.respond_if_changed(load_class_progress(&state.pool, poll.class_id))
        .await
}
