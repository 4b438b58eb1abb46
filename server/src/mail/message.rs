//! What a mail says, and its rendering as HTML and plain text.

use askama::Template;
use lettre::Message;
use lettre::message::{Mailbox, MultiPart};
use serde::{Deserialize, Serialize};
use url::Url;
use uuid::Uuid;

pub struct Mail {
    /// A normalized email address.
    pub recipient: String,
    /// The account that the mail is about, and is erased with. An invitation has none.
    pub user_id: Option<Uuid>,
    pub content: MailContent,
}

/// Every field is plain text, which the HTML template escapes.
#[derive(Debug, Serialize, Deserialize)]
pub struct MailContent {
    pub subject: String,
    pub heading: String,
    pub paragraphs: Vec<String>,
    pub action_label: String,
    pub action_url: Url,
    /// A code that the recipient can type in the app instead of opening `action_url`.
    pub code: Option<String>,
    /// Small print, such as when the link expires.
    pub footnote: String,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    content: &'a MailContent,
}

#[derive(Template)]
#[template(path = "mail.txt")]
struct TextBody<'a> {
    content: &'a MailContent,
}

impl Mail {
    pub(super) fn build_message(&self, sender: Mailbox) -> anyhow::Result<Message> {
        let content = &self.content;
        let body = MultiPart::alternative_plain_html(
            TextBody { content }.render()?,
            HtmlBody { content }.render()?,
        );
        Ok(Message::builder()
            .message_id(None)
            .from(sender)
            .to(Mailbox::new(None, self.recipient.parse()?))
            .subject(content.subject.replace(char::is_control, " "))
            .multipart(body)?)
    }
}

/// The address of the app's screen at `path`, such as `/verify-email`.
pub fn build_link(public_url: &Url, path: &str, query: &[(&str, &str)]) -> Url {
    let mut link = public_url.clone();
    link.set_path(path);
    if !query.is_empty() {
        link.query_pairs_mut().extend_pairs(query);
    }
    link
}
