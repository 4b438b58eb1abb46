//! The job that hands one queued mail to the SMTP server.

use std::time::Duration;

use anyhow::{Context, bail};
use lettre::message::Mailbox;
use lettre::transport::smtp::Error as SmtpError;
use lettre::transport::smtp::response::Category;
use lettre::{AsyncSmtpTransport, AsyncTransport, Tokio1Executor};
use uuid::Uuid;

use super::outbox::{delete_mail, find_mail};
use crate::config::MailConfig;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not an smtp:// or smtps:// URL")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_sender.clone(),
        })
    }
}

/// Returns an error only when a retry can succeed.
pub async fn send_queued_mail(state: &AppState, mail_id: Uuid) -> anyhow::Result<()> {
    let Some(mail) = find_mail(&state.pool, mail_id).await? else {
        return Ok(());
    };
    match mail.build_message(state.mailer.sender.clone()) {
        Ok(message) => {
            let result = tokio::time::timeout(SEND_TIMEOUT, state.mailer.transport.send(message))
                .await
                .context("the SMTP server did not answer")?;
            match result {
                Ok(_) => {}
                Err(error) if is_final_refusal(&error) => {
                    let error = describe_smtp_error(&error);
                    tracing::warn!(%mail_id, %error, "dropping a mail that the SMTP server refused");
                }
                Err(error) => bail!("cannot send mail: {}", describe_smtp_error(&error)),
            }
        }
        Err(error) => tracing::warn!(%mail_id, %error, "dropping a malformed mail"),
    }
    Ok(delete_mail(&state.pool, mail_id).await?)
}

/// A 5xx reply is final, except 53x: that reports wrong credentials, which the operator can fix.
fn is_final_refusal(error: &SmtpError) -> bool {
    let category = error.status().map(|code| code.category);
    error.is_permanent() && category != Some(Category::Unspecified3)
}

/// Omits a reply's text, which often quotes the recipient: logs outlive a deleted account.
fn describe_smtp_error(error: &SmtpError) -> String {
    match error.status() {
        Some(code) => format!("SMTP reply {code}"),
        None => error.to_string(),
    }
}
