use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser};

const EMAIL: &str = "prof@example.edu";

struct Invitation {
    id: String,
    token: String,
}

async fn create_app(pool: PgPool, seat_count: i32) -> (TestApp, TestUser) {
    let app = TestApp::new(pool).await;
    let admin = app
        .create_admin(app.create_institution(seat_count).await)
        .await;
    (app, admin)
}

async fn send_invitation(admin: &TestUser, email: &str) -> TestResponse {
    let body = json!({ "email": email });
    admin.post("/license/invitations").json(&body).await
}

async fn invite_educator(app: &TestApp, admin: &TestUser) -> Invitation {
    send_invitation(admin, EMAIL).await;
    let token = app.take_link_parameter(EMAIL, "token").await;
    let path = format!("/api/staff-invitations?token={token}");
    let id = app.server.get(&path).await.expect_json()["id"]
        .as_str()
        .unwrap()
        .to_owned();
    Invitation { id, token }
}

async fn accept_with_token(user: &TestUser, invitation: &Invitation) -> TestResponse {
    let path = format!("/staff-invitations/{}/accept", invitation.id);
    user.post(&path)
        .json(&json!({ "token": invitation.token }))
        .await
}

async fn accept_without_token(user: &TestUser, invitation: &Invitation) -> TestResponse {
    let path = format!("/staff-invitations/{}/accept", invitation.id);
    user.post(&path).json(&json!({})).await
}

#[sqlx::test]
async fn invitation_holds_no_seat(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;

    invite_educator(&app, &admin).await;

    assert_eq!(admin.get("/license").await.expect_json()["usedSeats"], 1);
}

#[sqlx::test]
async fn token_gives_the_role_and_a_seat_and_verifies_the_address(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;
    let invitee = app.create_learner_with_email(EMAIL).await;

    let user = accept_with_token(&invitee, &invitation).await.expect_json();

    assert_eq!(user["role"], "educator");
    assert_eq!(user["emailVerified"], true);
    assert_eq!(admin.get("/license").await.expect_json()["usedSeats"], 2);
}

#[sqlx::test]
async fn token_does_not_verify_a_different_address(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;

    let user = accept_with_token(&app.create_learner().await, &invitation)
        .await
        .expect_json();

    assert_eq!(user["role"], "educator");
    assert_eq!(user["emailVerified"], false);
}

#[sqlx::test]
async fn signing_up_with_the_invited_address_gives_no_role(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;
    let user = app.create_password_user(EMAIL).await;

    let response = accept_without_token(&user, &invitation).await;

    response.assert_error(StatusCode::NOT_FOUND, "invalid_token");
    user.get("/me/staff-invitations")
        .await
        .assert_json(&json!([]));
    assert_eq!(user.get("/me").await.expect_json()["role"], "learner");
}

#[sqlx::test]
async fn verified_address_can_accept_without_the_token(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;
    let user = app.create_learner_with_email(EMAIL).await;

    app.complete_verification(&user).await;

    assert_eq!(
        user.get("/me/staff-invitations").await.expect_json()[0]["id"],
        invitation.id
    );
    assert_eq!(
        accept_without_token(&user, &invitation).await.expect_json()["role"],
        "educator"
    );
}

#[sqlx::test]
async fn token_works_once(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;
    accept_with_token(&app.create_learner().await, &invitation).await;

    let response = accept_with_token(&app.create_learner().await, &invitation).await;

    response.assert_error(StatusCode::NOT_FOUND, "invalid_token");
}

#[sqlx::test]
async fn token_expires(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;

    app.execute_sql("UPDATE staff_invitations SET expires_at = expires_at - interval '15 days'")
        .await;

    accept_with_token(&app.create_learner().await, &invitation)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn token_is_stored_hashed(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;

    let invitation = invite_educator(&app, &admin).await;

    assert_eq!(
        app.list_tables_containing(&invitation.token).await,
        Vec::<String>::new()
    );
}

#[sqlx::test]
async fn withdrawn_invitation_cannot_be_accepted(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;

    admin
        .delete(&format!("/license/invitations/{}", invitation.id))
        .await;

    accept_with_token(&app.create_learner().await, &invitation)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn invitation_refused_by_a_full_license_works_once_there_is_a_seat(pool: PgPool) {
    let (app, admin) = create_app(pool, 1).await;
    let invitation = invite_educator(&app, &admin).await;
    let user = app.create_learner().await;
    accept_with_token(&user, &invitation)
        .await
        .assert_error(StatusCode::CONFLICT, "license_full");

    app.execute_sql("UPDATE licenses SET seats = 2").await;

    accept_with_token(&user, &invitation)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn educator_of_another_institution_cannot_accept(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;
    let educator = app.create_educator(app.create_institution(5).await).await;

    let response = accept_with_token(&educator, &invitation).await;

    response.assert_error(StatusCode::CONFLICT, "staff_elsewhere");
}

#[sqlx::test]
async fn admin_who_accepts_an_educator_invitation_stays_admin(pool: PgPool) {
    let (app, admin) = create_app(pool, 5).await;
    let invitation = invite_educator(&app, &admin).await;

    assert_eq!(
        accept_with_token(&admin, &invitation).await.expect_json()["role"],
        "admin"
    );
}

#[sqlx::test]
async fn inviting_a_current_educator_names_the_field(pool: PgPool) {
    let (_app, admin) = create_app(pool, 5).await;

    let response = admin
        .post("/license/invitations")
        .json(&json!({ "email": admin.email }))
        .await;

    response.assert_field_error("email");
}

#[sqlx::test]
async fn resent_admin_invitation_keeps_its_role(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin(app.create_institution(5).await).await;
    let body = json!({ "email": "ana@example.edu" });
    admin
        .post("/license/invitations")
        .json(&body)
        .await
        .assert_status_success();
    app.execute_sql("UPDATE staff_invitations SET role = 'admin'")
        .await;

    admin
        .post("/license/invitations")
        .json(&body)
        .await
        .assert_status_success();

    let license = admin.get("/license").await.expect_json();
    assert_eq!(license["invitations"][0]["role"], "admin");
}

#[sqlx::test]
async fn invitations_to_one_address_stop_after_ten(pool: PgPool) {
    let (_app, admin) = create_app(pool, 5).await;
    for _ in 0..10 {
        send_invitation(&admin, EMAIL).await.assert_status_success();
    }

    let response = send_invitation(&admin, EMAIL).await;

    response.assert_error(StatusCode::TOO_MANY_REQUESTS, "throttled");
}

#[sqlx::test]
async fn invitations_from_one_institution_stop_after_100(pool: PgPool) {
    let (_app, admin) = create_app(pool, 5).await;
    for index in 0..100 {
        send_invitation(&admin, &format!("prof{index}@example.edu"))
            .await
            .assert_status_success();
    }

    let response = send_invitation(&admin, EMAIL).await;

    response.assert_error(StatusCode::TOO_MANY_REQUESTS, "throttled");
}
