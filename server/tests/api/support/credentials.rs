use axum_test::TestResponse;
use serde_json::json;

use super::{ResponseExt, TestApp, TestUser};

pub const PASSWORD: &str = "correct horse";
pub const NEW_PASSWORD: &str = "battery staple";

impl TestApp {
    pub async fn sign_up(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password, "displayName": "Ana" });
        self.server.post("/api/auth/signup").json(&body).await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password });
        self.server.post("/api/auth/signin").json(&body).await
    }

    /// An unverified learner whose password is `PASSWORD`.
    pub async fn create_password_user(&self, email: &str) -> TestUser {
        let session = self.sign_up(email, PASSWORD).await.expect_json();
        let user_id = session["user"]["id"].as_str().unwrap().parse().unwrap();
        self.start_session(user_id).await
    }

    pub async fn verify_email(&self, token: &str) -> TestResponse {
        let body = json!({ "token": token });
        self.server.post("/api/auth/verify-email").json(&body).await
    }

    /// Asks for a verification mail and opens its link.
    pub async fn complete_verification(&self, user: &TestUser) {
        user.post("/me/verification-mail").await;
        let token = self.take_link_parameter(&user.email, "token").await;
        self.verify_email(&token).await.assert_status_success();
    }

    pub async fn request_reset(&self, email: &str) -> TestResponse {
        let body = json!({ "email": email });
        self.server.post("/api/auth/reset-codes").json(&body).await
    }

    /// Sets the password to `NEW_PASSWORD`.
    pub async fn reset_password(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
        self.server
            .post("/api/auth/reset-password")
            .json(&body)
            .await
    }

    pub async fn exhaust_password_attempts(&self, email: &str) {
        for _ in 0..10 {
            self.sign_in(email, "wrong password").await;
        }
    }
}
