use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestUser};

struct School {
    app: TestApp,
    admin: TestUser,
    educator: TestUser,
    student: TestUser,
}

impl School {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let institution_id = app.create_institution(40).await;
        let admin = app.create_admin(institution_id).await;
        let educator = app.create_educator(institution_id).await;
        let student = app.create_learner_with_email("ana@example.edu").await;
        app.insert_educator_work(&educator, &student).await;
        Self {
            app,
            admin,
            educator,
            student,
        }
    }

    async fn get_license(&self) -> Value {
        self.admin.get("/license").await.expect_json()
    }

    async fn remove_educator(&self) {
        let path = format!("/license/educators/{}", self.educator.id);
        self.admin.delete(&path).await.assert_status_success();
    }

    async fn create_other_admin(&self) -> TestUser {
        self.app
            .create_admin(self.app.create_institution(5).await)
            .await
    }

    async fn transfer_work(&self, recipient: &TestUser) -> TestResponse {
        let class_id = &self.get_license().await["unownedWork"]["classes"][0]["id"];
        let body = json!({ "educatorId": recipient.id, "classIds": [class_id], "lessonIds": ["published"] });
        self.admin.post("/license/transfers").json(&body).await
    }
}

#[sqlx::test]
async fn license_counts_educators_and_learners_as_seats(pool: PgPool) {
    let license = School::new(pool).await.get_license().await;

    assert_eq!(license["seats"], 40);
    assert_eq!(license["usedSeats"], 3);
}

#[sqlx::test]
async fn license_past_its_end_date_is_expired(pool: PgPool) {
    let school = School::new(pool).await;

    school
        .app
        .execute_sql("UPDATE licenses SET ends_at = now()")
        .await;

    assert_eq!(school.get_license().await["state"], "expired");
}

#[sqlx::test]
async fn only_an_admin_reads_the_license(pool: PgPool) {
    let school = School::new(pool).await;

    school
        .educator
        .get("/license")
        .await
        .assert_status_forbidden();
    school
        .student
        .get("/license")
        .await
        .assert_status_forbidden();
}

#[sqlx::test]
async fn regenerating_the_code_ends_the_old_one(pool: PgPool) {
    let school = School::new(pool).await;
    let body = json!({ "code": school.get_license().await["code"] });

    school.admin.post("/license/code").await;

    school
        .student
        .post("/seats")
        .json(&body)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn removed_educator_becomes_a_learner_without_a_seat(pool: PgPool) {
    let school = School::new(pool).await;

    school.remove_educator().await;

    assert_eq!(
        school.educator.get("/me").await.expect_json()["role"],
        "learner"
    );
    assert_eq!(school.get_license().await["usedSeats"], 2);
}

#[sqlx::test]
async fn work_of_a_removed_educator_passes_to_the_institution(pool: PgPool) {
    let school = School::new(pool).await;

    school.remove_educator().await;

    let work = &school.get_license().await["unownedWork"];
    assert_eq!(work["classes"][0]["name"], "Nursing 2");
    assert_eq!(
        work["lessons"],
        json!([{ "id": "published", "title": "Murmurs" }])
    );
}

#[sqlx::test]
async fn archived_lesson_of_a_removed_educator_is_listed_for_handover(pool: PgPool) {
    let school = School::new(pool).await;
    school
        .app
        .execute_sql("UPDATE lessons SET archived_at = now() WHERE id = 'published'")
        .await;

    school.remove_educator().await;

    let work = &school.get_license().await["unownedWork"];
    assert_eq!(work["lessons"][0]["id"], "published");
}

#[sqlx::test]
async fn admin_hands_unowned_work_to_an_educator(pool: PgPool) {
    let school = School::new(pool).await;
    school.remove_educator().await;

    school.transfer_work(&school.admin).await;

    let license = school.get_license().await;
    assert_eq!(
        license["unownedWork"],
        json!({ "classes": [], "lessons": [] })
    );
    assert_eq!(license["educators"][0]["classCount"], 1);
}

#[sqlx::test]
async fn work_cannot_be_handed_to_another_institution(pool: PgPool) {
    let school = School::new(pool).await;
    school.remove_educator().await;

    school
        .transfer_work(&school.create_other_admin().await)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn admin_cannot_remove_people_of_another_institution(pool: PgPool) {
    let school = School::new(pool).await;
    let other_admin = school.create_other_admin().await;

    for path in [
        format!("/license/educators/{}", school.educator.id),
        format!("/license/seats/{}", school.student.id),
    ] {
        other_admin.delete(&path).await.assert_status_not_found();
    }
}

#[sqlx::test]
async fn freeing_a_seat_ends_premium_and_class_membership(pool: PgPool) {
    let school = School::new(pool).await;

    school
        .admin
        .delete(&format!("/license/seats/{}", school.student.id))
        .await;

    assert_eq!(
        school.student.get("/me/entitlement").await.expect_json()["premium"],
        false
    );
    assert_eq!(
        school
            .app
            .count_rows("memberships WHERE status = 'active'")
            .await,
        0
    );
}

#[sqlx::test]
async fn seat_holders_come_in_pages_of_25(pool: PgPool) {
    let school = School::new(pool).await;
    let body = json!({ "code": school.get_license().await["code"] });
    for _ in 0..25 {
        school
            .app
            .create_learner()
            .await
            .post("/seats")
            .json(&body)
            .await;
    }

    let first_page = school.admin.get("/license/seats").await.expect_json();
    let second_page = school
        .admin
        .get("/license/seats?pageIndex=1")
        .await
        .expect_json();

    assert_eq!(first_page["hasNextPage"], true);
    assert_eq!(second_page["items"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn seat_holder_search_matches_literal_text_in_any_case(pool: PgPool) {
    let school = School::new(pool).await;

    let by_email = school
        .admin
        .get("/license/seats?search=ANA@")
        .await
        .expect_json();
    let by_wildcard = school
        .admin
        .get("/license/seats?search=%25")
        .await
        .expect_json();

    assert_eq!(by_email["items"][0]["email"], "ana@example.edu");
    assert_eq!(by_wildcard["items"], json!([]));
}
