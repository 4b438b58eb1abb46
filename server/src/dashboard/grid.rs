//! The student × assignment grid.

use std::collections::HashMap;

use axum::extract::State;
use axum::response::Response;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{AttemptArrays, list_accommodated_due_times, list_attempt_arrays};
use super::results::{AssignmentResult, is_late_arrival};
use crate::assignments::queries::{Assignment, list_class_assignments};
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

async fn load_class_progress(pool: &PgPool, class_id: Uuid) -> sqlx::Result<ClassProgress> {
    let mut connection = pool.acquire().await?;
    let roster = list_roster(&mut *connection, class_id).await?;
    let mut assignments = list_class_assignments(&mut *connection, class_id).await?;
    assignments.retain(|assignment| !assignment.archived);
    let assignment_ids: Vec<Uuid> = assignments.iter().map(|assignment| assignment.id).collect();
    let due_times = list_accommodated_due_times(&mut connection, &assignment_ids).await?;
    let attempt_arrays = list_attempt_arrays(&mut connection, &assignment_ids).await?;
    drop(connection);

    let mut students: Vec<StudentProgress> = roster
        .into_iter()
        .map(|entry| {
            let build_result = |&assignment_id: &Uuid| {
                let key = entry.user_id.map(|user_id| (user_id, assignment_id));
                AssignmentResult::new(key.and_then(|key| due_times.get(&key).copied()))
            };
            let results = assignment_ids.iter().map(build_result).collect();
            StudentProgress { entry, results }
        })
        .collect();
    add_attempts(&mut students, &assignments, &attempt_arrays);
    Ok(ClassProgress {
        assignments,
        students,
    })
}

/// Skips the attempts of students who have left the class.
fn add_attempts(
    students: &mut [StudentProgress],
    assignments: &[Assignment],
    attempt_arrays: &[AttemptArrays],
) {
    let mut rows: HashMap<Uuid, &mut [AssignmentResult]> = students
        .iter_mut()
        .filter_map(|student| Some((student.entry.user_id?, student.results.as_mut_slice())))
        .collect();
    for (column_index, attempts) in attempt_arrays.iter().enumerate() {
        for (index, user_id) in attempts.user_ids.iter().enumerate() {
            let Some(row) = rows.get_mut(user_id) else {
                continue;
            };
            let result = &mut row[column_index];
            let due_at = result.due_at.unwrap_or(assignments[column_index].due_at);
            let arrived_late = is_late_arrival(attempts.received_times[index], due_at);
            result.add_attempt(
                attempts.statuses[index],
                attempts.scores[index],
                arrived_late,
            );
            result.has_late_answers |= attempts.late_answer_flags[index];
        }
    }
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
