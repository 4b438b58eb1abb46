use axum::http::StatusCode;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::authoring::{PDF, build_upload_lesson};
use crate::support::lessons::{AssignedLesson, build_answer, build_lesson_content};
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

/// Assigns an assessment whose first block shows an upload. Returns it with the upload's ID.
async fn create_assessment_with_upload(app: &TestApp) -> (AssignedLesson, String) {
    let assessment = app.create_assigned_lesson("assessment").await;
    let asset = assessment.educator.upload(PDF).await.expect_json();
    let mut content = build_lesson_content("assessment", 0);
    content["blocks"][0] = build_upload_lesson("file", &asset)["blocks"][0].take();
    app.publish_content(&assessment.lesson_id, content).await;
    (assessment, asset["id"].as_str().unwrap().to_owned())
}

#[sqlx::test]
async fn start_does_not_identify_an_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, upload_id) = create_assessment_with_upload(&app).await;

    let detail = assessment.send_start().await.expect_json();

    assert!(!detail.to_string().contains(&upload_id));
}

#[sqlx::test]
async fn upload_is_served_under_the_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, _) = create_assessment_with_upload(&app).await;
    let detail = assessment.send_start().await.expect_json();

    let url = detail["assessmentBlocks"][0]["media"]["url"]
        .as_str()
        .unwrap();
    let response = assessment.student.get(url).await;

    assert!(url.ends_with("/blocks/0/upload/file.pdf"));
    assert_eq!(response.as_bytes().as_ref(), PDF);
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

#[sqlx::test]
async fn each_of_several_simultaneous_audio_requests_is_authorized_alone(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let audio_url = get_first_audio_url(&assessment, assessment.start_attempt().await).await;
    let (student, educator) = (&assessment.student, &assessment.educator);

    let responses = join_all(
        [educator, student, student, educator, educator]
            .map(|user| user.get(&audio_url).into_future()),
    )
    .await;

    let statuses: Vec<u16> = responses
        .iter()
        .map(|response| response.status_code().as_u16())
        .collect();
    assert_eq!(statuses, [404, 200, 200, 404, 404]);
}
