//! A class's students and invitations, as one list.

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::begin_class_change;
use super::poll::ClassPoll;
use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::licenses::seats::release_class_seats;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_roster))
        .routes(routes!(update_student, remove_student))
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RosterStatus {
    Active,
    /// Joined under an invited address that the account has not verified yet.
    Unconfirmed,
    Invited,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterEntry {
    status: RosterStatus,
    /// Null for an invited student.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    /// Null for an active student.
    #[schema(required)]
    invitation_id: Option<Uuid>,
    name: String,
    email: String,
    #[schema(required)]
    student_id: Option<String>,
    #[schema(required)]
    pub group_name: Option<String>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct StudentDetails {
    /// The institution's own ID of the student.
    #[garde(length(chars, min = 1, max = 100))]
    student_id: Option<String>,
    #[garde(length(chars, min = 1, max = 100))]
    group_name: Option<String>,
}

/// Lists the entries by name. A member and an invitation with the same address are one entry.
pub async fn list_roster(
    executor: impl PgExecutor<'_>,
    class_id: Uuid,
) -> sqlx::Result<Vec<RosterEntry>> {
    // `LIMIT 1` forces one index lookup per member. A plain join can read every user.
    sqlx::query_as!(
        RosterEntry,
        r#"SELECT CASE WHEN user_id IS NULL THEN 'invited' WHEN invitation.id IS NULL THEN 'active'
                       ELSE 'unconfirmed' END AS "status!: RosterStatus",
                  user_id AS "user_id?", invitation.id AS "invitation_id?",
                  coalesce(display_name, nullif(invitation.name, ''), email) AS "name!", email AS "email!",
                  coalesce(invitation.student_id, member.student_id) AS student_id,
                  coalesce(invitation.group_name, member.group_name) AS group_name
           FROM (SELECT user_id, display_name, email, student_id, group_name
                 FROM memberships CROSS JOIN LATERAL (
                     SELECT display_name, email FROM users
                     WHERE id = user_id AND deleted_at IS NULL LIMIT 1) AS account
                 WHERE class_id = $1 AND status = 'active') AS member
           FULL JOIN (SELECT * FROM class_invitations WHERE class_id = $1) AS invitation USING (email)
           ORDER BY lower(coalesce(display_name, nullif(invitation.name, ''), email)), email"#,
        class_id,
    )
    .fetch_all(executor)
    .await
}

/// Answers 304 while the class is unchanged.
#[utoipa::path(get, path = "/classes/{classId}/roster", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = [RosterEntry])))]
async fn get_roster(State(state): State<AppState>, poll: ClassPoll) -> ApiResult<Response> {
    poll.respond_if_changed(list_roster(&state.pool, poll.class_id))
        .await
}

/// Sets a student's ID and group. An absent field clears the value.
#[utoipa::path(
    put,
    path = "/classes/{classId}/students/{userId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 204))
)]
async fn update_student(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, user_id)): Path<(Uuid, Uuid)>,
    Json(details): Json<StudentDetails>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    sqlx::query!(
        "WITH invitation AS (
             UPDATE class_invitations SET student_id = $3, group_name = $4
             WHERE class_id = $1 AND email = (SELECT email FROM users WHERE id = $2))
         UPDATE memberships SET student_id = $3, group_name = $4
         WHERE class_id = $1 AND user_id = $2 AND status = 'active' RETURNING user_id",
        class_id,
        user_id,
        details.student_id,
        details.group_name,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a student until they are invited again. Their attempts are kept.
#[utoipa::path(
    delete,
    path = "/classes/{classId}/students/{userId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 204))
)]
async fn remove_student(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, user_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    sqlx::query!(
        "WITH invitation AS (
             DELETE FROM class_invitations
             WHERE class_id = $1 AND email = (SELECT email FROM users WHERE id = $2))
         UPDATE memberships SET status = 'removed'
         WHERE class_id = $1 AND user_id = $2 AND status = 'active' RETURNING user_id",
        class_id,
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    release_class_seats(&mut transaction, educator.institution_id, &[user_id]).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
