//! The invited person's side of a staff invitation.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::redemption::require_seat;
use super::seats::{SeatSource, claim_seat};
use crate::auth::users::get_user;
use crate::auth::verification::mark_email_verified;
use crate::auth::{CurrentUser, Role, User};
use crate::codes::hash_token;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

const INVALID_INVITATION: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "invalid_token",
    "This invitation has expired, was withdrawn or was already accepted.",
);
const STAFF_ELSEWHERE: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "staff_elsewhere",
    "This account already teaches at another institution. Accept with a different account.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_staff_invitation))
        .routes(routes!(list_my_staff_invitations))
        .routes(routes!(accept_staff_invitation))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StaffInvitation {
    id: Uuid,
    email: String,
    role: Role,
    institution_name: String,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct InvitationQuery {
    #[garde(length(max = 100))]
    token: String,
}

/// Describes the invitation of a mailed token, without using it up.
#[utoipa::path(get, path = "/staff-invitations", tag = "staffInvitation", security(()), params(InvitationQuery), responses((status = 200, body = StaffInvitation)))]
async fn get_staff_invitation(
    State(state): State<AppState>,
    Query(query): Query<InvitationQuery>,
) -> ApiResult<Json<StaffInvitation>> {
    let invitation = sqlx::query_as!(
        StaffInvitation,
        r#"SELECT invitations.id, email, role AS "role: Role", name AS institution_name
           FROM staff_invitations invitations JOIN institutions ON institutions.id = institution_id
           WHERE token_hash = $1 AND expires_at > now()"#,
        hash_token(&query.token),
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(Json(invitation.ok_or(INVALID_INVITATION)?))
}

/// Lists the invitations to the user's address, once it is verified.
#[utoipa::path(get, path = "/me/staff-invitations", tag = "account", responses((status = 200, body = Vec<StaffInvitation>)))]
async fn list_my_staff_invitations(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<StaffInvitation>>> {
    let invitations = sqlx::query_as!(
        StaffInvitation,
        r#"SELECT invitations.id, email, invitations.role AS "role: Role", name AS institution_name
           FROM staff_invitations invitations
           JOIN institutions ON institutions.id = invitations.institution_id
           JOIN users USING (email)
           WHERE users.id = $1 AND email_verified_at IS NOT NULL AND expires_at > now()
           ORDER BY name"#,
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(invitations))
}

#[derive(Deserialize, Validate, ToSchema)]
struct AcceptStaffInvitationRequest {
    /// Not needed by an account that has verified the invited address.
    #[garde(length(max = 100))]
    token: Option<String>,
}

#[utoipa::path(post, path = "/staff-invitations/{id}/accept", tag = "account", params(("id" = Uuid, Path)), responses((status = 200, body = User)))]
async fn accept_staff_invitation(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<AcceptStaffInvitationRequest>,
) -> ApiResult<Json<User>> {
    let user = get_user(&state.pool, user.id).await?;
    let mut transaction = state.pool.begin().await?;
    let invitation = sqlx::query!(
        r#"DELETE FROM staff_invitations
           WHERE id = $1 AND expires_at > now() AND (token_hash = $2 OR email = $3)
           RETURNING institution_id, email, role AS "role: Role""#,
        id,
        request.token.as_deref().map(hash_token),
        user.email_verified.then_some(user.email.as_str()),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(INVALID_INVITATION)?;

    grant_staff_role(
        &mut transaction,
        invitation.institution_id,
        user.id,
        invitation.role,
    )
    .await?;
    if invitation.email == user.email {
        mark_email_verified(&mut transaction, user.id).await?;
    }
    transaction.commit().await?;
    Ok(Json(get_user(&state.pool, user.id).await?))
}

/// Gives `role`, unless the user has a higher one, and a seat.
async fn grant_staff_role(
    transaction: &mut PgTransaction<'_>,
    institution_id: Uuid,
    user_id: Uuid,
    role: Role,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET role = greatest(role, $3), institution_id = $2
         WHERE id = $1 AND coalesce(institution_id, $2) = $2 RETURNING id",
        user_id,
        institution_id,
        role as Role,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(STAFF_ELSEWHERE)?;

    let claim = claim_seat(transaction, institution_id, user_id, SeatSource::Staff).await?;
    // An admin gets in even without a seat, because only an admin can free one.
    if role == Role::Admin {
        Ok(())
    } else {
        require_seat(claim)
    }
}
