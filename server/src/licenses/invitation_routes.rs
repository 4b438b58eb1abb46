//! What an admin can do with invitations.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::invitations::invite_staff;
use crate::auth::users::MAX_EMAIL_LENGTH;
use crate::auth::{Admin, Role};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::http::validation::deserialize_email;
use crate::state::AppState;
use crate::throttle::Throttle;

/// In one throttle window. Enough for a whole faculty.
const MAX_INVITATIONS_PER_INSTITUTION: i32 = 100;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(invite_educator))
        .routes(routes!(withdraw_staff_invitation))
}

#[derive(Deserialize, Validate, ToSchema)]
struct InviteEducatorRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = MAX_EMAIL_LENGTH))]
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
    Throttle::new(
        "staff_invitation",
        format!("{}:{email}", admin.institution_id),
    )
    .count_attempt(&mut *transaction)
    .await?;
    Throttle::new("staff_invitation", admin.institution_id)
        .with_max_attempts(MAX_INVITATIONS_PER_INSTITUTION)
        .count_attempt(&mut *transaction)
        .await?;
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
