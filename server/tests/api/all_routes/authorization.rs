//! Who can call each operation. A new operation fails these tests until it is listed here.

use std::collections::BTreeSet;

use axum::http::{Method, StatusCode};
use sqlx::PgPool;

use super::operations::{ExampleBuilder, Operation};
use super::school::School;
use crate::support::{TestApp, TestUser};

/// Need no session.
const PUBLIC_OPERATIONS: &str = "finish_federated_login get_diagram_image get_health
    get_sign_in_options get_staff_invitation request_password_reset reset_password sign_in sign_up
    start_federated_login verify_email";

/// Concern only the caller, or the catalog.
const PERSONAL_OPERATIONS: &str = "change_password complete_item create_class create_media_token
    create_placement create_practice_answer create_scenario create_subscription delete_me
    get_echo_loop_video get_entitlement get_license_overview get_me get_practice_drill
    get_practice_round get_progress_summary get_sound_audio get_sound_waveform get_video_file
    get_video_poster invite_educator join_class list_attempts list_classes list_completed_items
    list_lessons list_my_assignments list_my_staff_invitations list_own_lessons list_scenarios
    list_seat_holders list_sites list_sounds list_videos preview_class redeem_license_code
    regenerate_license_code resend_verification_mail sign_out update_me upload_media";

/// Name a resource that someone owns.
const OWNED_OPERATIONS: &str = "accept_attempt accept_staff_invitation archive_class
    cancel_class_invitation copy_lesson create_assignment delete_scenario free_seat get_attempt
    get_attempt_audio get_attempt_review get_attempt_upload get_class get_class_progress get_lesson
    get_upload get_own_lesson get_patient_audio get_patient_waveform get_roster import_roster
    list_accommodations list_assignments list_question_statistics list_student_attempts
    publish_own_lesson regenerate_join_code remove_accommodation remove_educator remove_own_lesson
    remove_student rename_class resend_class_invitation restore_class restore_own_lesson save_answer
    save_own_lesson set_accommodation set_class_joining start_attempt submit_attempt transfer_work
    update_assignment update_scenario update_student watch_class withdraw_staff_invitation";

fn list_operations(school: &School, listed_ids: &str) -> Vec<Operation> {
    let mut values = school.values.clone();
    (values["blockIndex"], values["clipIndex"]) = (0.into(), 0.into());
    let mut operations = ExampleBuilder {
        values: &values,
        includes_optional: false,
    }
    .list_operations();
    operations.retain(|operation| listed_ids.split_whitespace().any(|id| id == operation.id));
    operations
}

/// A subscriber, an educator of the same institution, and another institution's admin.
async fn create_outsiders(app: &TestApp, school: &School) -> [TestUser; 3] {
    [
        app.create_subscriber().await,
        app.create_educator(school.institution_id).await,
        app.create_admin(app.create_institution(5).await).await,
    ]
}

#[test]
fn every_operation_is_listed() {
    let lists = [PUBLIC_OPERATIONS, PERSONAL_OPERATIONS, OWNED_OPERATIONS].join(" ");
    let listed_ids: BTreeSet<String> = lists.split_whitespace().map(str::to_owned).collect();

    let operations = ExampleBuilder {
        values: &().into(),
        includes_optional: false,
    }
    .list_operations();

    let ids: BTreeSet<String> = operations
        .into_iter()
        .map(|operation| operation.id)
        .collect();
    assert_eq!(
        Vec::from_iter(ids.symmetric_difference(&listed_ids)),
        Vec::<&String>::new()
    );
}

#[sqlx::test]
async fn only_public_operations_work_without_a_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let school = School::create(&app).await;

    for operation in list_operations(
        &school,
        &format!("{PERSONAL_OPERATIONS} {OWNED_OPERATIONS}"),
    ) {
        let status = operation.send(&app, None).await.status_code();

        assert_eq!(status, StatusCode::UNAUTHORIZED, "from {}", operation.id);
    }
}

#[sqlx::test]
async fn owned_resources_refuse_outsiders(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let school = School::create(&app).await;
    let outsiders = create_outsiders(&app, &school).await;

    let mut failures = Vec::new();
    for operation in list_operations(&school, OWNED_OPERATIONS) {
        for outsider in &outsiders {
            let response = operation.send(&app, Some(&outsider.token)).await;
            if ![StatusCode::FORBIDDEN, StatusCode::NOT_FOUND].contains(&response.status_code()) {
                failures.push(format!(
                    "{}: {} {}",
                    operation.id,
                    response.status_code(),
                    response.text()
                ));
            }
        }
    }

    assert_eq!(failures, Vec::<String>::new());
}

/// Shows that the refusals above are not due to a mistake in the generated requests.
#[sqlx::test]
async fn owners_can_read_their_resources(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let school = School::create(&app).await;
    let mut operations = list_operations(&school, OWNED_OPERATIONS);
    operations.retain(|operation| operation.method == Method::GET);

    let mut refused_ids = Vec::new();
    for operation in operations {
        let as_educator = operation
            .send(&app, Some(&school.assessment.educator.token))
            .await;
        let as_student = operation
            .send(&app, Some(&school.assessment.student.token))
            .await;
        if !as_educator.status_code().is_success() && !as_student.status_code().is_success() {
            refused_ids.push(operation.id);
        }
    }

    // The school's lesson has no patient or upload, and a WebSocket needs an upgrade.
    assert_eq!(
        refused_ids,
        [
            "get_attempt_upload",
            "watch_class",
            "get_patient_audio",
            "get_patient_waveform"
        ]
    );
}

#[sqlx::test]
async fn other_operations_reveal_nothing_about_the_school(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let school = School::create(&app).await;

    for operation in list_operations(
        &school,
        &format!("{PUBLIC_OPERATIONS} {PERSONAL_OPERATIONS}"),
    ) {
        // New ones each time, because some operations end the caller's session.
        for outsider in create_outsiders(&app, &school).await {
            let response = operation.send(&app, Some(&outsider.token)).await;

            let body = String::from_utf8_lossy(response.as_bytes());
            let leak = school
                .list_secrets()
                .into_iter()
                .find(|secret| body.contains(secret));
            assert_eq!(leak, None, "from {}", operation.id);
        }
    }
}
