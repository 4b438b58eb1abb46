//! The table of mails that wait to be sent.

use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Mail, MailContent};
use crate::jobs::{Job, enqueue_jobs};

/// Longer than a job's retries last.
const RETENTION_DAYS: i32 = 7;

/// Call inside the transaction that causes `mail`.
pub async fn queue_mail(connection: &mut PgConnection, mail: Mail) -> anyhow::Result<()> {
    insert_mails(connection, vec![mail], |mail_id| Job::SendMail { mail_id }).await
}

/// Like `queue_mail`, for a large number of `mails`. They delay no mail from `queue_mail`.
pub async fn queue_bulk_mails(
    connection: &mut PgConnection,
    mails: Vec<Mail>,
) -> anyhow::Result<()> {
    insert_mails(connection, mails, |mail_id| Job::SendBulkMail { mail_id }).await
}

/// Takes two statements for any number of `mails`.
async fn insert_mails(
    connection: &mut PgConnection,
    mails: Vec<Mail>,
    build_job: fn(Uuid) -> Job,
) -> anyhow::Result<()> {
    let mail_ids: Vec<Uuid> = mails.iter().map(|_| Uuid::new_v4()).collect();
    let (mut recipients, mut user_ids, mut contents) = (Vec::new(), Vec::new(), Vec::new());
    for mail in mails {
        recipients.push(mail.recipient);
        user_ids.push(mail.user_id);
        contents.push(serde_json::to_string(&mail.content)?);
    }
    sqlx::query!(
        "INSERT INTO mails (id, recipient, user_id, content)
         SELECT * FROM unnest($1::uuid[], $2::text[], $3::uuid[], $4::text[]::jsonb[])",
        &mail_ids,
        &recipients,
        &user_ids as &[Option<Uuid>],
        &contents,
    )
    .execute(&mut *connection)
    .await?;
    enqueue_jobs(connection, mail_ids.into_iter().map(build_job)).await
}

pub(super) async fn find_mail(pool: &PgPool, mail_id: Uuid) -> sqlx::Result<Option<Mail>> {
    sqlx::query!(
        r#"SELECT recipient, user_id, content AS "content: Json<MailContent>" FROM mails WHERE id = $1"#,
        mail_id,
    )
    .map(|row| Mail {
        recipient: row.recipient,
        user_id: row.user_id,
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
