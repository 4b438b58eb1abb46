use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::invitations::{grant_staff_role, invite_staff};
use crate::auth::users::get_user;
use crate::auth::verification::mark_email_verified;
use crate::auth::{Admin, CurrentUser, Role, User};
use crate::codes::hash_token;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::http::validation::deserialize_email;
use crate::state::AppState;

const INVALID_INVITATION: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "invalid_token",
    "This invitation has expired, was withdrawn or was already accepted.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(invite_educator))
        .routes(routes!(withdraw_staff_invitation))
        .routes(routes!(get_staff_invitation))
        .routes(routes!(list_my_staff_invitations))
        .routes(routes!(accept_staff_invitation))
}

#[derive(Deserialize, Validate, ToSchema)]
struct InviteEducatorRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = 254))]
    email: String,
}

/// Mails an invitation, or mails it again with a new link.
#[utoipa::path(post, path = "/license/invitations", tag = "license", responses((status = 204)))]
async fn invite_educator(
    State(state): State<AppState>,
    admin: Admin,
    Json(InviteEducatorRequest { email }): Json<InviteEducatorRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // An unverified address proves nothing, so its holder must not block the invitation.
    let is_staff = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE email = $1 AND institution_id = $2
                          AND email_verified_at IS NOT NULL) AS "exists!""#,
        email,
        admin.institution_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if is_staff {
        return Err(ApiError::invalid_field(
            "email",
            "This person is already one of your educators.",
        ));
    }
    let public_url = &state.config.public_url;
    invite_staff(
        &mut transaction,
        public_url,
        admin.institution_id,
        &email,
        Role::Educator,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/license/invitations/{id}", tag = "license", params(("id" = Uuid, Path)), responses((status = 204)))]
async fn withdraw_staff_invitation(
    State(state): State<AppState>,
    admin: Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM staff_invitations WHERE id = $1 AND institution_id = $2 RETURNING id",
        id,
        admin.institution_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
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
