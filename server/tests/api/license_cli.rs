use bellside_server::cli::Command;
use clap::Parser;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser};

const ADMIN_EMAIL: &str = "dean@example.edu";
const ADMIN_ARGUMENTS: &str =
    "--admin-email=Dean@Example.edu --public-url=https://bellside.example";

async fn run_command(app: &TestApp, arguments: &str) -> anyhow::Result<String> {
    let command_line = format!("bellside-server license --database-url=unused {arguments}");
    match Command::try_parse_from(command_line.split(' '))? {
        Command::License { command, .. } => command.run(&app.pool).await,
        _ => unreachable!(),
    }
}

async fn accept_admin_invitation(app: &TestApp) -> TestUser {
    let token = app.take_link_parameter(ADMIN_EMAIL, "token").await;
    let user = app.create_learner_with_email(ADMIN_EMAIL).await;
    let invitation = user
        .get(&format!("/staff-invitations?token={token}"))
        .await
        .expect_json();
    let path = format!(
        "/staff-invitations/{}/accept",
        invitation["id"].as_str().unwrap()
    );
    user.post(&path).json(&json!({ "token": token })).await;
    user
}

#[sqlx::test]
async fn create_starts_a_trial_and_invites_its_admin(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let arguments =
        format!("create --name=Northfield --seats=30 --ends-on=2100-06-30 {ADMIN_ARGUMENTS}");

    run_command(&app, &arguments).await.unwrap();

    let license = accept_admin_invitation(&app)
        .await
        .get("/license")
        .await
        .expect_json();
    let fields = ["institutionName", "state", "seats", "endsAt"].map(|name| license[name].clone());
    assert_eq!(
        json!(fields),
        json!(["Northfield", "trial", 30, "2100-06-30T23:59:59Z"])
    );
}

#[sqlx::test]
async fn create_rejects_an_end_date_in_the_past(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let arguments =
        format!("create --name=Northfield --seats=30 --ends-on=2020-06-30 {ADMIN_ARGUMENTS}");

    let error = run_command(&app, &arguments).await.unwrap_err();

    assert_eq!(error.to_string(), "--ends-on is in the past");
}

#[sqlx::test]
async fn update_changes_only_the_given_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let institution_id = app.create_institution(5).await;

    let table = run_command(
        &app,
        &format!("update {institution_id} --seats=80 --ends-on=2100-01-31"),
    )
    .await
    .unwrap();

    let columns: Vec<_> = table.lines().nth(1).unwrap().split_whitespace().collect();
    assert_eq!(columns[1..4], ["active", "0/80", "2100-01-31"]);
}

#[sqlx::test]
async fn expiring_a_license_ends_premium(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let institution_id = app.create_institution(5).await;
    let educator = app.create_educator(institution_id).await;

    run_command(&app, &format!("update {institution_id} --state=expired"))
        .await
        .unwrap();

    assert_eq!(
        educator.get("/me/entitlement").await.expect_json()["premium"],
        false
    );
}

#[sqlx::test]
async fn update_names_an_unknown_institution(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id = Uuid::nil();

    let error = run_command(&app, &format!("update {id} --seats=80"))
        .await
        .unwrap_err();

    assert_eq!(error.to_string(), format!("no institution has the ID {id}"));
}

#[sqlx::test]
async fn new_admin_gets_into_a_full_license_without_a_seat(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let institution_id = app.create_institution(1).await;
    app.create_educator(institution_id).await;

    run_command(
        &app,
        &format!("invite-admin {institution_id} {ADMIN_ARGUMENTS}"),
    )
    .await
    .unwrap();

    let admin = accept_admin_invitation(&app).await;
    assert_eq!(admin.get("/license").await.expect_json()["usedSeats"], 1);
}

#[sqlx::test]
async fn list_prints_a_row_for_each_license(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_institution(5).await;
    app.create_institution(5).await;

    let table = run_command(&app, "list").await.unwrap();

    assert_eq!(table.matches("Test School").count(), 2);
}
