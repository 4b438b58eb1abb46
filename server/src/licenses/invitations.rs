//! Invitations to be an institution's educator or admin. An invitation holds no seat.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgPool, PgTransaction};
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use super::license::get_license;
use crate::auth::Role;
use crate::codes::{generate_token, hash_token};
use crate::mail::{Mail, MailContent, build_link, queue_mail};

const LIFETIME: TimeDelta = TimeDelta::days(14);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingInvitation {
    id: Uuid,
    email: String,
    role: Role,
    /// In the past for an invitation that must be sent again.
    expires_at: DateTime<Utc>,
}

pub async fn list_pending_invitations(
    pool: &PgPool,
    institution_id: Uuid,
) -> sqlx::Result<Vec<PendingInvitation>> {
    sqlx::query_as!(
        PendingInvitation,
        r#"SELECT id, email, role AS "role: Role", expires_at
           FROM staff_invitations WHERE institution_id = $1 ORDER BY email"#,
        institution_id,
    )
    .fetch_all(pool)
    .await
}

/// Replaces an earlier invitation to `email`, whose link stops working and whose role is kept if
/// it is the higher one.
pub async fn invite_staff(
    transaction: &mut PgTransaction<'_>,
    public_url: &Url,
    institution_id: Uuid,
    email: &str,
    role: Role,
) -> anyhow::Result<()> {
    let license = get_license(&mut **transaction, institution_id).await?;
    let token = generate_token();
    let role = sqlx::query_scalar!(
        r#"INSERT INTO staff_invitations (institution_id, email, role, token_hash, expires_at)
           VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (email, institution_id) DO UPDATE
           SET role = greatest(staff_invitations.role, excluded.role),
               token_hash = excluded.token_hash, created_at = now(), expires_at = excluded.expires_at
           RETURNING role AS "role: Role""#,
        institution_id,
        email,
        role as Role,
        hash_token(&token),
        Utc::now() + LIFETIME,
    )
    .fetch_one(&mut **transaction)
    .await?;

    let link = build_link(public_url, "/invitation", &[("token", &token)]);
    let mail = Mail {
        recipient: email.to_owned(),
        user_id: None,
        content: build_mail_content(&license.institution_name, role, link),
    };
    queue_mail(transaction, mail).await
}

fn build_mail_content(institution_name: &str, role: Role, link: Url) -> MailContent {
    let (subject, heading, description) = if role == Role::Admin {
        (
            format!("Set up Bellside for {institution_name}"),
            "Your institution's license is ready",
            format!(
                "You're invited to be the admin for {institution_name}. You can invite educators, \
                 manage seats and teach classes of your own."
            ),
        )
    } else {
        (
            format!("Teach with Bellside at {institution_name}"),
            "You're invited to teach",
            format!(
                "{institution_name} has invited you to be an educator. You can run classes, build \
                 lessons and follow your students' progress."
            ),
        )
    };
    MailContent {
        subject,
        heading: heading.to_owned(),
        paragraphs: vec![
            description,
            "Bellside teaches heart, lung, bowel and vascular sounds, on phones and on the web."
                .to_owned(),
        ],
        action_label: "Open the invitation".to_owned(),
        action_url: link,
        code: None,
        footnote: format!(
            "The link works once, for {} days. Don't forward it: whoever accepts it gets your place.",
            LIFETIME.num_days(),
        ),
    }
}
