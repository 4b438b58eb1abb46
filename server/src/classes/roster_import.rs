//! Invites the rows of a roster file, which the app has parsed.

use std::collections::HashSet;

use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::begin_class_change;
use super::invitation_mail::{InvitationSender, LIFETIME_DAYS};
use super::roster::StudentDetails;
use crate::auth::Educator;
use crate::auth::users::MAX_EMAIL_LENGTH;
use crate::codes::{generate_token, hash_token};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::http::validation::{deserialize_email, deserialize_trimmed};
use crate::mail::queue_bulk_mails;
use crate::state::AppState;

const MAX_ROW_COUNT: usize = 2000;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(import_roster))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportRosterRequest {
    #[garde(length(min = 1, max = MAX_ROW_COUNT), dive)]
    rows: Vec<RosterRow>,
    /// Whether the rows of removed students are invited too.
    #[serde(default)]
    #[garde(skip)]
    reinvite_removed: bool,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
struct RosterRow {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = MAX_EMAIL_LENGTH))]
    email: String,
    /// Can be empty.
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, max = 100))]
    name: String,
    #[serde(flatten)]
    #[garde(dive)]
    details: StudentDetails,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RosterImport {
    invited_count: usize,
    /// Rows that were invited or had joined before. They get no mail.
    existing_count: usize,
    /// Rows of removed students, which are not invited without `reinviteRemoved`.
    removed_emails: Vec<String>,
}

/// Updates the details of the rows that are on the roster already, and returns their addresses.
/// A member whose address is not verified is not among them: the invitation will confirm it.
async fn update_existing_rows(
    connection: &mut PgConnection,
    class_id: Uuid,
    rows: &[RosterRow],
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"WITH roster_row AS (
               SELECT * FROM jsonb_to_recordset($2) AS roster_row(email text, name text, "studentId" text, "groupName" text)),
           member_address AS (
               SELECT user_id, unnest(ARRAY[invited_email, CASE WHEN email_verified_at IS NOT NULL THEN email END]) AS email
               FROM memberships JOIN users ON users.id = user_id
               WHERE class_id = $1 AND status = 'active'),
           member_row AS (SELECT * FROM member_address JOIN roster_row USING (email)),
           member AS (
               UPDATE memberships
               SET student_id = coalesce("studentId", student_id), group_name = coalesce("groupName", group_name)
               FROM member_row WHERE class_id = $1 AND memberships.user_id = member_row.user_id),
           invitation AS (
               UPDATE class_invitations AS invitation
               SET name = coalesce(nullif(roster_row.name, ''), invitation.name),
                   student_id = coalesce("studentId", student_id), group_name = coalesce("groupName", group_name)
               FROM roster_row WHERE class_id = $1 AND invitation.email = roster_row.email
               RETURNING invitation.email)
           SELECT email AS "email!" FROM member_row UNION SELECT email FROM invitation"#,
        class_id,
        sqlx::types::Json(rows) as _,
    )
    .fetch_all(connection)
    .await
}

/// Returns the account address and the invited address of each removed student.
async fn list_removed_emails(
    connection: &mut PgConnection,
    class_id: Uuid,
) -> sqlx::Result<HashSet<String>> {
    let emails = sqlx::query_scalar!(
        "SELECT unnest(ARRAY[invited_email, (SELECT email FROM users WHERE id = user_id)])
         FROM memberships WHERE class_id = $1 AND status = 'removed'",
        class_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(emails.into_iter().flatten().collect())
}

/// `tokens` holds the token of each of `rows`.
async fn insert_invitations(
    connection: &mut PgConnection,
    class_id: Uuid,
    rows: &[RosterRow],
    tokens: &[String],
) -> sqlx::Result<()> {
    let token_hashes: Vec<Vec<u8>> = tokens.iter().map(|token| hash_token(token)).collect();
    sqlx::query!(
        r#"INSERT INTO class_invitations (class_id, email, name, student_id, group_name, token_hash, expires_at)
           SELECT $1, *, now() + make_interval(days => $4)
           FROM ROWS FROM (
               jsonb_to_recordset($2) AS (email text, name text, "studentId" text, "groupName" text),
               unnest($3::bytea[]))"#,
        class_id,
        sqlx::types::Json(rows) as _,
        &token_hashes,
        LIFETIME_DAYS,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Mails an invitation to each new address, and updates the student ID and group of the others.
#[utoipa::path(post, path = "/classes/{classId}/invitations", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = RosterImport)))]
async fn import_roster(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
    Json(request): Json<ImportRosterRequest>,
) -> ApiResult<Json<RosterImport>> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    let sender = InvitationSender::load(
        &mut transaction,
        &state.config.public_url,
        educator,
        class_id,
    )
    .await?;

    let mut rows = request.rows;
    let existing_emails = update_existing_rows(&mut transaction, class_id, &rows).await?;
    let existing_count = existing_emails.len();
    let mut seen_emails: HashSet<String> = HashSet::from_iter(existing_emails);
    rows.retain(|row| seen_emails.insert(row.email.clone()));

    let excluded_emails = if request.reinvite_removed {
        HashSet::new()
    } else {
        list_removed_emails(&mut transaction, class_id).await?
    };
    let (removed_rows, rows): (Vec<_>, Vec<_>) = rows
        .into_iter()
        .partition(|row| excluded_emails.contains(&row.email));

    let tokens: Vec<String> = rows.iter().map(|_| generate_token()).collect();
    insert_invitations(&mut transaction, class_id, &rows, &tokens).await?;
    let mails: Vec<_> = rows
        .iter()
        .zip(&tokens)
        .map(|(row, token)| sender.build_mail(&row.email, &row.name, token))
        .collect();
    queue_bulk_mails(&mut transaction, mails).await?;
    transaction.commit().await?;
    Ok(Json(RosterImport {
        invited_count: rows.len(),
        existing_count,
        removed_emails: removed_rows.into_iter().map(|row| row.email).collect(),
    }))
}
