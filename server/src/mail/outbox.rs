//! The table of mails that wait to be sent.

use chrono::Utc;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Mail, MailContent};
use crate::jobs::{Job, enqueue_jobs};

/// Longer than a job's retries last.
const RETENTION_DAYS: i32 = 7;

/// Call inside the transaction that causes `mails`. Takes two statements for any number of them.
pub async fn queue_mails(
    connection: &mut PgConnection,
    mails: impl IntoIterator<Item = Mail>,
) -> anyhow::Result<()> {
    let (mut mail_ids, mut recipients, mut contents) = (Vec::new(), Vec::new(), Vec::new());
    for mail in mails {
        mail_ids.push(Uuid::new_v4());
        recipients.push(mail.recipient);
        contents.push(serde_json::to_string(&mail.content)?);
    }
    sqlx::query!(
        "INSERT INTO mails (id, recipient, content)
         SELECT * FROM unnest($1::uuid[], $2::text[], $3::text[]::jsonb[])",
        &mail_ids,
        &recipients,
        &contents,
    )
    .execute(&mut *connection)
    .await?;

    let jobs = mail_ids
        .into_iter()
        .map(|mail_id| Job::SendMail { mail_id });
    enqueue_jobs(connection, jobs, Utc::now()).await
}

pub(super) async fn find_mail(pool: &PgPool, mail_id: Uuid) -> sqlx::Result<Option<Mail>> {
    sqlx::query!(
        r#"SELECT recipient, content AS "content: Json<MailContent>" FROM mails WHERE id = $1"#,
        mail_id,
    )
    .map(|row| Mail {
        recipient: row.recipient,
        content: row.content.0,
    })
    .fetch_optional(pool)
    .await
}

pub(super) async fn delete_mail(pool: &PgPool, mail_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM mails WHERE id = $1", mail_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_expired_mails(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM mails WHERE created_at < now() - make_interval(days => $1)",
        RETENTION_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}
