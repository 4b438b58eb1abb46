//! The student × assignment grid.

use std::collections::HashMap;

use axum::extract::State;
use axum::response::Response;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::results::{AssignmentResult, is_late_arrival};
use crate::assignments::queries::{Assignment, list_class_assignments};
use crate::attempts::AttemptStatus;
use crate::auth::Educator;
use crate::classes::changes::respond_if_changed;
use crate::classes::roster::{RosterEntry, list_roster};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::etag::IfNoneMatch;
use crate::http::extract::Path;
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
}

async fn load_class_progress(pool: &PgPool, class_id: Uuid) -> sqlx::Result<ClassProgress> {
    let mut assignments = list_class_assignments(pool, class_id).await?;
    assignments.retain(|assignment| !assignment.archived);
    let assignment_ids: Vec<Uuid> = assignments.iter().map(|assignment| assignment.id).collect();

    let (roster, due_times, attempts, late_answers) = tokio::try_join!(
        list_roster(pool, class_id),
        sqlx::query!(
            "SELECT user_id, assignment_id, student_assignments.due_at
             FROM accommodations JOIN student_assignments USING (assignment_id, user_id)
             WHERE assignment_id = ANY($1)",
            &assignment_ids,
        )
        .fetch_all(pool),
        sqlx::query!(
            r#"SELECT user_id, assignment_id AS "assignment_id!", status AS "status: AttemptStatus", score, received_at
               FROM attempts WHERE assignment_id = ANY($1)"#,
            &assignment_ids,
        )
        .fetch_all(pool),
        sqlx::query!(
            r#"SELECT DISTINCT user_id, assignment_id AS "assignment_id!"
               FROM late_answers JOIN attempts ON attempts.id = attempt_id WHERE assignment_id = ANY($1)"#,
            &assignment_ids,
        )
        .fetch_all(pool),
    )?;

    let mut grid = Grid::new(roster, assignments);
    for row in due_times {
        if let Some((_, result)) = grid.find_cell(row.user_id, row.assignment_id) {
            result.due_at = row.due_at;
        }
    }
    for attempt in attempts {
        if let Some((assignment, result)) = grid.find_cell(attempt.user_id, attempt.assignment_id) {
            let arrived_late = is_late_arrival(
                attempt.received_at,
                result.due_at.unwrap_or(assignment.due_at),
            );
            result.add_attempt(attempt.status, attempt.score, arrived_late);
        }
    }
    for row in late_answers {
        if let Some((_, result)) = grid.find_cell(row.user_id, row.assignment_id) {
            result.has_late_answers = true;
        }
    }
    Ok(grid.progress)
}

/// Answers 304 while the class is unchanged. Nothing in it depends on the current time.
#[utoipa::path(get, path = "/classes/{classId}/progress", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = ClassProgress)))]
async fn get_class_progress(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
    if_none_match: IfNoneMatch,
) -> ApiResult<Response> {
    respond_if_changed(
        &state.pool,
        educator,
        class_id,
        if_none_match,
        load_class_progress(&state.pool, class_id),
    )
    .await
}
