use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::lessons::AssignedLesson;
use super::{ResponseExt, TestApp, TestUser};

pub struct TestClass {
    pub educator: TestUser,
    pub institution_id: Uuid,
    /// Such as `/classes/<id>`.
    pub path: String,
    pub join_code: String,
}

impl TestApp {
    pub async fn create_class(&self) -> TestClass {
        self.create_class_in(self.create_institution(10).await)
            .await
    }

    /// The class gets an educator of its own, who takes a seat.
    pub async fn create_class_in(&self, institution_id: Uuid) -> TestClass {
        let educator = self.create_educator(institution_id).await;
        let class = educator
            .post("/classes")
            .json(&json!({ "name": "Year 2" }))
            .await
            .expect_json();
        TestClass {
            educator,
            institution_id,
            path: format!("/classes/{}", class["id"].as_str().unwrap()),
            join_code: class["joinCode"].as_str().unwrap().to_owned(),
        }
    }

    pub async fn create_member(&self, class: &TestClass) -> TestUser {
        let learner = self.create_learner().await;
        learner
            .join_class(&class.join_code)
            .await
            .assert_status_ok();
        learner
    }
}

impl TestUser {
    pub async fn join_class(&self, code: &str) -> TestResponse {
        self.post("/classes/join")
            .json(&json!({ "code": code }))
            .await
    }

    pub async fn redeem_class_invitation(&self, token: &str) -> TestResponse {
        self.post("/classes/join")
            .json(&json!({ "token": token }))
            .await
    }
}

impl TestClass {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("{}/{suffix}", self.path)
    }

    pub async fn get_roster(&self) -> Value {
        self.educator
            .get(&self.build_path("roster"))
            .await
            .expect_json()
    }

    /// The status, student ID and group of each roster entry.
    pub async fn summarize_roster(&self) -> Value {
        let roster = self.get_roster().await;
        let entries = roster.as_array().unwrap().iter();
        entries
            .map(|entry| json!([entry["status"], entry["studentId"], entry["groupName"]]))
            .collect()
    }

    pub async fn import_rows(&self, rows: Value) -> TestResponse {
        self.educator
            .post(&self.build_path("invitations"))
            .json(&json!({ "rows": rows }))
            .await
    }

    /// Imports rows for `student0@example.edu`, `student1@example.edu` and so on.
    pub async fn import_students(&self, row_count: usize) -> TestResponse {
        let build_row =
            |index| json!({ "email": format!("student{index}@example.edu"), "name": "" });
        self.import_rows((0..row_count).map(build_row).collect())
            .await
    }

    /// Invites `email` with student ID `001` and group `A`.
    pub async fn invite_student(&self, email: &str) -> Value {
        let row = json!({ "email": email, "name": "Ana", "studentId": "001", "groupName": "A" });
        self.import_rows(json!([row])).await.expect_json()
    }

    pub async fn set_joining(&self, join_open: bool) {
        let body = json!({ "joinOpen": join_open });
        self.educator
            .put(&self.build_path("joining"))
            .json(&body)
            .await
            .assert_status_ok();
    }

    pub async fn remove_student(&self, student: &TestUser) {
        let path = self.build_path(&format!("students/{}", student.id));
        self.educator.delete(&path).await.assert_status_success();
    }

    pub async fn archive_class(&self) {
        self.educator
            .put(&self.build_path("archive"))
            .await
            .assert_status_success();
    }
}

impl AssignedLesson {
    pub fn build_class_path(&self, suffix: &str) -> String {
        format!("/classes/{}/{suffix}", self.class_id)
    }

    pub fn build_assignment_path(&self, suffix: &str) -> String {
        self.build_class_path(&format!("assignments/{}{suffix}", self.assignment_id))
    }

    pub async fn get_class_json(&self, suffix: &str) -> Value {
        self.educator
            .get(&self.build_class_path(suffix))
            .await
            .expect_json()
    }

    /// The student's cell of the dashboard.
    pub async fn get_result(&self) -> Value {
        self.get_class_json("progress").await["students"][0]["results"][0].take()
    }

    pub async fn set_accommodation(&self, accommodation: Value) -> TestResponse {
        let path = self.build_assignment_path(&format!("/accommodations/{}", self.student.id));
        self.educator.put(&path).json(&accommodation).await
    }
}
