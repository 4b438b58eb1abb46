//! Mail. A request queues it in its own transaction, and a job sends it over SMTP.

mod delivery;
mod message;
mod outbox;

pub use delivery::{Mailer, send_queued_mail};
pub use message::{Mail, MailContent, build_link};
pub use outbox::{delete_expired_mails, queue_bulk_mails, queue_mail};
