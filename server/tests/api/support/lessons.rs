use axum_test::TestResponse;
use bellside_server::lessons::versions::publish_version;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestUser};

pub const QUESTION_COUNT: usize = 5;

/// A student with a seat, in a class with one assignment of five questions, `q0` to `q4`.
/// The assignment opened a day ago, is due in a day and allows one attempt.
pub struct AssignedLesson {
    pub student: TestUser,
    pub educator: TestUser,
    pub lesson_id: String,
    pub version_id: Uuid,
    pub class_id: Uuid,
    pub assignment_id: Uuid,
}

/// Every question's answer is `correct_index`. An assessment lasts 30 minutes.
pub fn build_lesson_content(lesson_type: &str, correct_index: i32) -> Value {
    let question = json!({
        "type": "identify_sound",
        "prompt": "What do you hear?",
        "clip": { "soundId": "aortic-stenosis" },
        "choices": ["First", "Second"],
        "choiceSoundIds": ["aortic-stenosis", "mitral-regurgitation"],
        "correctIndexes": [correct_index],
        "explanation": "It swells and fades.",
    });
    let blocks: Vec<Value> = (0..QUESTION_COUNT)
        .map(|index| json!({ "id": format!("q{index}"), "kind": "question", "question": question }))
        .collect();
    json!({
        "type": lesson_type, "title": "Murmurs", "summary": "", "durationMin": 5, "blocks": blocks,
        "timeLimitMin": (lesson_type == "assessment").then_some(30),
    })
}

pub fn build_answer(question_index: usize, sequence: usize, choice_index: i32) -> Value {
    json!({ "blockId": format!("q{question_index}"), "sequence": sequence, "selectedIndexes": [choice_index] })
}

impl TestApp {
    pub async fn publish_content(&self, lesson_id: &str, content: Value) -> Uuid {
        let mut connection = self.pool.acquire().await.unwrap();
        let content = serde_json::from_value(content).unwrap();
        publish_version(&mut connection, lesson_id, &content)
            .await
            .unwrap();
        sqlx::query_scalar("SELECT published_version_id FROM lessons WHERE id = $1")
            .bind(lesson_id)
            .fetch_one(&mut *connection)
            .await
            .unwrap()
    }

    pub async fn create_assigned_lesson(&self, lesson_type: &str) -> AssignedLesson {
        let institution_id = self.create_institution(10).await;
        let educator = self.create_educator(institution_id).await;
        let student = self.create_learner().await;
        let lesson_id = Uuid::new_v4().to_string();
        let (assignment_id, class_id) = sqlx::query_as(
            "WITH lesson AS (
                 INSERT INTO lessons (id, institution_id, owner_id, premium) VALUES ($4, $1, $2, true)),
             class AS (
                 INSERT INTO classes (name, institution_id, educator_id, join_code)
                 VALUES ('Year 2', $1, $2, upper(left($4, 8))) RETURNING id),
             membership AS (
                 INSERT INTO memberships (class_id, user_id, status, joined_at)
                 SELECT id, $3, 'active', now() FROM class),
             seat AS (INSERT INTO seats (institution_id, user_id, source) VALUES ($1, $3, 'class'))
             INSERT INTO assignments (class_id, lesson_id, opens_at, due_at, max_attempts)
             SELECT id, $4, now() - interval '1 day', now() + interval '1 day', 1 FROM class
             RETURNING id, class_id",
        )
        .bind(institution_id)
        .bind(educator.id)
        .bind(student.id)
        .bind(&lesson_id)
        .fetch_one(&self.pool)
        .await
        .unwrap();
        let version_id = self
            .publish_content(&lesson_id, build_lesson_content(lesson_type, 0))
            .await;
        AssignedLesson {
            student,
            educator,
            lesson_id,
            version_id,
            class_id,
            assignment_id,
        }
    }

    /// Moves every attempt and assignment into the past, as if `duration` had passed.
    pub async fn advance_time(&self, duration: TimeDelta) {
        let interval = format!("interval '{} seconds'", duration.num_seconds());
        self.execute_sql(&format!(
            "UPDATE attempts SET started_at = started_at - {interval};
             UPDATE assignments SET opens_at = opens_at - {interval}, due_at = due_at - {interval}"
        ))
        .await;
    }

    pub async fn set_due_in(&self, duration: TimeDelta) {
        let seconds = duration.num_seconds();
        self.execute_sql(&format!(
            "UPDATE assignments SET due_at = now() + interval '{seconds} seconds'"
        ))
        .await;
    }
}

impl AssignedLesson {
    pub async fn send_start(&self) -> TestResponse {
        let body = json!({ "id": Uuid::new_v4(), "lessonId": self.lesson_id });
        self.student.post("/attempts/start").json(&body).await
    }

    /// Returns the attempt's ID.
    pub async fn start_attempt(&self) -> Uuid {
        let detail = self.send_start().await.expect_json();
        detail["attempt"]["id"].as_str().unwrap().parse().unwrap()
    }

    pub async fn save_answer(&self, attempt_id: Uuid, answer: Value) -> TestResponse {
        self.student
            .put(&format!("/attempts/{attempt_id}/answers"))
            .json(&answer)
            .await
    }

    pub async fn get_detail(&self, attempt_id: Uuid) -> Value {
        self.student
            .get(&format!("/attempts/{attempt_id}"))
            .await
            .expect_json()
    }

    /// A submission that answers the first `correct_count` questions with choice 0, and no others.
    pub fn build_submission(
        &self,
        attempt_id: Uuid,
        correct_count: usize,
        submitted_at: DateTime<Utc>,
    ) -> Value {
        let answers: Vec<Value> = (0..correct_count)
            .map(|index| build_answer(index, index + 1, 0))
            .collect();
        json!({
            "id": attempt_id, "lessonVersionId": self.version_id, "assignmentId": self.assignment_id,
            "startedAt": submitted_at, "submittedAt": submitted_at, "answers": answers,
        })
    }

    pub async fn submit_at(
        &self,
        attempt_id: Uuid,
        correct_count: usize,
        submitted_at: DateTime<Utc>,
    ) -> TestResponse {
        let body = self.build_submission(attempt_id, correct_count, submitted_at);
        self.student.post("/attempts").json(&body).await
    }

    pub async fn submit_now(&self, attempt_id: Uuid, correct_count: usize) -> TestResponse {
        self.submit_at(attempt_id, correct_count, Utc::now()).await
    }
}
