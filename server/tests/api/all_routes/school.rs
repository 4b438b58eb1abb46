//! One institution with a resource of every kind.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::lessons::AssignedLesson;
use crate::support::{ResponseExt, TestApp};

pub struct School {
    /// Its educator is the institution's admin, and its student has an attempt in progress.
    pub assessment: AssignedLesson,
    pub institution_id: Uuid,
    /// A valid value for each parameter or property, by its name.
    pub values: Value,
}

/// `rows` is a table and a condition.
async fn select_id(app: &TestApp, rows: &str) -> Uuid {
    let sql = sqlx::AssertSqlSafe(format!("SELECT id FROM {rows}"));
    sqlx::query_scalar(sql).fetch_one(&app.pool).await.unwrap()
}

impl School {
    pub async fn create(app: &TestApp) -> Self {
        let assessment = app.create_assigned_lesson("assessment").await;
        app.execute_sql("UPDATE users SET role = 'admin' WHERE role = 'educator'")
            .await;
        let admin = &assessment.educator;
        let class_id = assessment.class_id;
        let institution_id = admin.get("/me").await.expect_json()["institutionId"]
            .as_str()
            .unwrap()
            .parse()
            .unwrap();

        let roster = json!({ "rows": [{ "email": "invited@example.edu", "name": "Invited" }] });
        admin
            .post(&format!("/classes/{class_id}/invitations"))
            .json(&roster)
            .await
            .assert_status_success();
        let colleague = json!({ "email": "colleague@example.edu" });
        admin
            .post("/license/invitations")
            .json(&colleague)
            .await
            .assert_status_success();
        let scenario = json!({ "name": "Shock", "model": "adult_basic", "settings": [], "heartRate": 60, "respRate": 12 });
        let scenario = admin.post("/scenarios").json(&scenario).await.expect_json();
        let upload = admin.upload(b"%PDF-1.7\n").await.expect_json();

        let values = json!({
            "assignmentId": assessment.assignment_id,
            "attemptId": assessment.start_attempt().await,
            "blockId": "q0",
            "classId": class_id,
            "classIds": [class_id],
            "dueAt": "2099-01-01T00:00:00Z",
            "educatorId": admin.id,
            "email": "someone@example.edu",
            "fileName": upload["url"].as_str().unwrap().rsplit('/').next(),
            "heartRate": 72,
            "id": select_id(app, &format!("staff_invitations WHERE institution_id = '{institution_id}'")).await,
            "invitationId": select_id(app, &format!("class_invitations WHERE class_id = '{class_id}'")).await,
            "lessonId": assessment.lesson_id,
            "lessonIds": [assessment.lesson_id],
            "lessonVersionId": assessment.version_id,
            "respRate": 14,
            "scenarioId": scenario["id"],
            "siteId": "aortic",
            "siteIds": ["aortic"],
            "soundId": "aortic-stenosis",
            "userId": assessment.student.id,
            "versionId": assessment.version_id,
            "videoId": "echo-normal",
        });
        Self {
            assessment,
            institution_id,
            values,
        }
    }

    /// Strings that identify the school's people and work.
    pub fn list_secrets(&self) -> Vec<String> {
        let names = [
            "assignmentId",
            "attemptId",
            "classId",
            "educatorId",
            "lessonId",
            "scenarioId",
            "userId",
        ];
        let ids = names.map(|name| self.values[name].as_str().unwrap().to_owned());
        let emails = [
            &self.assessment.student.email,
            &self.assessment.educator.email,
        ];
        ids.into_iter().chain(emails.map(String::clone)).collect()
    }
}
