use bellside_server::mail::{Mail, MailContent, queue_mail};
use sqlx::types::Json;

use super::TestApp;

impl TestApp {
    /// `text` is the subject and the body.
    pub async fn queue_mail(&self, recipient: &str, text: &str) {
        let mail = Mail {
            recipient: recipient.to_owned(),
            user_id: None,
            content: MailContent {
                subject: text.to_owned(),
                heading: "Heading".to_owned(),
                paragraphs: vec![text.to_owned()],
                action_label: "Open".to_owned(),
                action_url: "https://bellside.example/".parse().unwrap(),
                code: None,
                footnote: "Footnote".to_owned(),
            },
        };
        let mut connection = self.pool.acquire().await.unwrap();
        queue_mail(&mut connection, mail).await.unwrap();
    }

    /// Removes the mails that are queued for `recipient`, and returns them, oldest first.
    pub async fn take_mails(&self, recipient: &str) -> Vec<MailContent> {
        let contents: Vec<Json<MailContent>> = sqlx::query_scalar(
            "WITH taken AS (DELETE FROM mails WHERE recipient = $1 RETURNING *)
             SELECT content FROM taken ORDER BY created_at",
        )
        .bind(recipient)
        .fetch_all(&self.pool)
        .await
        .unwrap();
        contents.into_iter().map(|content| content.0).collect()
    }

    /// The query parameter `name` of the link in the newest mail for `recipient`.
    pub async fn take_link_parameter(&self, recipient: &str, name: &str) -> String {
        let mail = self.take_mails(recipient).await.pop().expect("no mail");
        let mut pairs = mail.action_url.query_pairs();
        let (_, value) = pairs.find(|(key, _)| key == name).expect("no parameter");
        value.into_owned()
    }
}
