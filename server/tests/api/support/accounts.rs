use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestServer};
use bellside_server::auth::sessions::create_session;
use bellside_server::auth::users::insert_user;
use bellside_server::codes::generate_code;
use uuid::Uuid;

use super::TestApp;

/// A signed-in user. Its request paths omit the `/api` prefix.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    server: Arc<TestServer>,
}

impl TestUser {
    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, &format!("/api{path}"))
            .authorization_bearer(&self.token)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }
}

impl TestApp {
    /// A learner with no entitlement, and no password, whose hash would slow every test.
    pub async fn create_learner(&self) -> TestUser {
        self.create_learner_with_email(&format!("{}@example.edu", Uuid::new_v4()))
            .await
    }

    pub async fn create_learner_with_email(&self, email: &str) -> TestUser {
        let id = insert_user(&self.pool, email, "Test User", None)
            .await
            .unwrap();
        self.start_session(id).await
    }

    pub async fn start_session(&self, user_id: Uuid) -> TestUser {
        let mut connection = self.pool.acquire().await.unwrap();
        let session = create_session(&self.state.token_keys, &mut connection, user_id)
            .await
            .unwrap();
        TestUser {
            id: user_id,
            email: session.user.email,
            token: session.token,
            server: self.server.clone(),
        }
    }

    pub async fn create_subscriber(&self) -> TestUser {
        let user = self.create_learner().await;
        sqlx::query(
            "INSERT INTO subscriptions (transaction_id, user_id, plan_id, expires_at)
             VALUES (gen_random_uuid(), $1, 'monthly', now() + interval '30 days')",
        )
        .bind(user.id)
        .execute(&self.pool)
        .await
        .unwrap();
        user
    }

    /// Returns the ID of a new institution with an active license.
    pub async fn create_institution(&self, seat_count: i32) -> Uuid {
        sqlx::query_scalar(
            "WITH institution AS (INSERT INTO institutions (name) VALUES ('Test School') RETURNING id)
             INSERT INTO licenses (institution_id, seats, state, ends_at, code)
             SELECT id, $1, 'active', now() + interval '1 year', $2 FROM institution
             RETURNING institution_id",
        )
        .bind(seat_count)
        .bind(generate_code(12))
        .fetch_one(&self.pool)
        .await
        .unwrap()
    }

    pub async fn create_educator(&self, institution_id: Uuid) -> TestUser {
        self.create_staff(institution_id, "educator").await
    }

    pub async fn create_admin(&self, institution_id: Uuid) -> TestUser {
        self.create_staff(institution_id, "admin").await
    }

    async fn create_staff(&self, institution_id: Uuid, role: &str) -> TestUser {
        let user = self.create_learner().await;
        sqlx::query(
            "WITH seat AS (INSERT INTO seats (institution_id, user_id, source) VALUES ($1, $2, 'staff'))
             UPDATE users SET role = $3::user_role, institution_id = $1, email_verified_at = now()
             WHERE id = $2",
        )
        .bind(institution_id)
        .bind(user.id)
        .bind(role)
        .execute(&self.pool)
        .await
        .unwrap();
        user
    }
}
