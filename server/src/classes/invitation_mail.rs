//! The mail that invites a student to a class.

use axum::http::StatusCode;
use sqlx::PgConnection;
use url::Url;
use uuid::Uuid;

use super::queries::{Class, get_own_class};
use crate::auth::Educator;
use crate::auth::users::get_user;
use crate::error::{ApiError, ApiResult};
use crate::mail::{Mail, MailContent, build_link};

pub const LIFETIME_DAYS: i32 = 30;

pub(super) const LICENSE_ENDED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "license_ended",
    "Your institution's license has ended, so students can't join. Ask your admin to renew it.",
);

pub struct InvitationSender<'a> {
    public_url: &'a Url,
    class: Class,
    educator_name: String,
}

impl<'a> InvitationSender<'a> {
    /// Fails once the license has ended, because nobody could accept an invitation.
    pub async fn load(
        connection: &mut PgConnection,
        public_url: &'a Url,
        educator: Educator,
        class_id: Uuid,
    ) -> ApiResult<Self> {
        let class = get_own_class(&mut *connection, public_url, educator, class_id).await?;
        if class.license_ended {
            return Err(LICENSE_ENDED);
        }
        let educator_name = get_user(connection, educator.id).await?.display_name;
        Ok(Self {
            public_url,
            class,
            educator_name,
        })
    }

    /// `name` is empty when the roster file has none.
    pub fn build_mail(&self, email: &str, name: &str, token: &str) -> Mail {
        let Self {
            class,
            educator_name,
            ..
        } = self;
        let greeting = if name.is_empty() {
            "Hello,".to_owned()
        } else {
            format!("Hello {name},")
        };
        Mail {
            recipient: email.to_owned(),
            user_id: None,
            content: MailContent {
                subject: format!("Join {} on Bellside", class.name),
                heading: format!("Join {}", class.name),
                paragraphs: vec![
                    greeting,
                    format!(
                        "{educator_name} has invited you to a class on Bellside, where you learn heart, lung, \
                         bowel and vascular sounds. Your school's license covers it, so you pay nothing."
                    ),
                ],
                action_label: "Join the class".to_owned(),
                action_url: build_link(self.public_url, "/join", &[("token", token)]),
                code: class.join_open.then(|| class.join_code.clone()),
                footnote: format!(
                    "The link is only for you. It works once, within {LIFETIME_DAYS} days."
                ),
            },
        }
    }
}
