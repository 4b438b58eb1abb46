use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::{AssignedLesson, build_answer};
use crate::support::{ResponseExt, TestApp};

const SECRETS: [&str; 7] = [
    "correctIndexes",
    "explanation",
    "swells and fades",
    "soundId",
    "aortic-stenosis",
    "mitral-regurgitation",
    "waveform",
];

async fn get_first_audio_url(assessment: &AssignedLesson, attempt_id: Uuid) -> String {
    let detail = assessment.get_detail(attempt_id).await;
    detail["assessmentBlocks"][0]["audioUrls"][0]
        .as_str()
        .unwrap()
        .to_owned()
}

#[sqlx::test]
async fn no_response_identifies_the_answers_or_sounds(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let student = &assessment.student;
    let attempt_id = assessment.start_attempt().await;

    let responses = [
        student
            .get(&format!("/lessons/{}", assessment.lesson_id))
            .await,
        assessment.send_start().await,
        assessment
            .save_answer(attempt_id, build_answer(0, 1, 1))
            .await,
        student.get(&format!("/attempts/{attempt_id}")).await,
        assessment.submit_now(attempt_id, 0).await,
        student.get(&format!("/attempts/{attempt_id}")).await,
        student.get("/attempts").await,
        student.get("/me/assignments").await,
    ];

    for response in responses {
        response.assert_status_success();
        let leak = SECRETS
            .into_iter()
            .find(|secret| response.text().contains(secret));
        assert_eq!(leak, None, "in the response of {}", response.request_url());
    }
}

#[sqlx::test]
async fn questions_are_not_sent_before_the_start(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;

    let lesson = assessment
        .student
        .get(&format!("/lessons/{}", assessment.lesson_id))
        .await;

    assert_eq!(lesson.expect_json()["blocks"], json!([]));
}

#[sqlx::test]
async fn questions_are_not_sent_after_the_submission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;

    assessment.submit_now(attempt_id, 5).await;

    assert_eq!(
        assessment.get_detail(attempt_id).await["assessmentBlocks"],
        json!([])
    );
}

#[sqlx::test]
async fn question_audio_differs_from_the_library_clip(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    let library_clip = bellside_server::sounds::ClipReference::new("aortic-stenosis");
    let library_wav = app.state.clips.load_clip(&library_clip).await.unwrap().wav;

    let response = assessment
        .student
        .get(&get_first_audio_url(&assessment, attempt_id).await)
        .await;

    response.assert_header("content-type", "audio/wav");
    assert!(!response.contains_header("etag"));
    assert!(*response.as_bytes() != library_wav);
}

#[sqlx::test]
async fn question_audio_ends_with_the_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    let audio_url = get_first_audio_url(&assessment, attempt_id).await;

    assessment.submit_now(attempt_id, 5).await;

    assessment
        .student
        .get(&audio_url)
        .await
        .assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn signed_out_session_gets_no_audio(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let audio_url = get_first_audio_url(&assessment, assessment.start_attempt().await).await;
    assessment.student.post("/auth/signout").await;

    let response = assessment.student.get(&audio_url).await;

    response.assert_status_unauthorized();
}
