//! Sends bad input to each operation. None may fail with a 5xx or hang.

use std::time::Duration;

use axum::http::StatusCode;
use axum_test::TestRequest;
use serde_json::Value;
use sqlx::PgPool;

use super::bad_values::list_bad_variants;
use super::operations::{ExampleBuilder, Operation};
use super::school::School;
use crate::support::TestApp;

const RESPONSE_TIMEOUT: Duration = Duration::from_secs(20);
/// A response with one of these says nothing about the operation's handling of input.
const REFUSAL_STATUSES: [StatusCode; 4] = [
    StatusCode::UNAUTHORIZED,
    StatusCode::FORBIDDEN,
    StatusCode::METHOD_NOT_ALLOWED,
    StatusCode::TOO_MANY_REQUESTS,
];
const STUDENT_ROUTE_PREFIXES: [&str; 3] = ["/attempts", "/classes/join", "/classes/preview"];
const BAD_HEADERS: [(&str, &str); 4] = [
    ("accept-encoding", "gzip;q=x"),
    ("if-modified-since", "never"),
    ("if-none-match", "W/\""),
    ("range", "bytes=18446744073709551615-1"),
];

type Corruption = fn(TestRequest) -> TestRequest;

/// These apply to every operation, also to one that takes no input.
const CORRUPTIONS: [(&str, Corruption); 3] = [
    ("bad headers", |request| {
        BAD_HEADERS
            .into_iter()
            .fold(request, |request, (name, value)| {
                request.add_header(name, value)
            })
    }),
    ("deeply nested JSON", |request| {
        request.text("[".repeat(100_000))
    }),
    ("truncated multipart body", |request| {
        request
            .text("--B\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF")
            .content_type("multipart/form-data; boundary=B")
    }),
];

/// Returns `None` after a timeout.
async fn send_request(
    app: &TestApp,
    school: &School,
    operation: &Operation,
    corrupt: Corruption,
) -> Option<StatusCode> {
    let is_student_route = STUDENT_ROUTE_PREFIXES
        .iter()
        .any(|prefix| operation.route.starts_with(prefix));
    let assessment = &school.assessment;
    let user = if is_student_route {
        &assessment.student
    } else {
        &assessment.educator
    };
    // An earlier request can have revoked the session or filled a throttle.
    let token = app.start_session(user.id).await.token;
    app.execute_sql("DELETE FROM throttles").await;

    let request = corrupt(operation.build_request(app, Some(&token)));
    let response = tokio::time::timeout(RESPONSE_TIMEOUT, request).await.ok()?;
    Some(response.status_code())
}

async fn list_operation_failures(
    app: &TestApp,
    school: &School,
    operation: &Operation,
) -> Vec<String> {
    let mut outcomes = Vec::new();
    for (description, variant) in list_bad_variants(operation) {
        outcomes.push((
            description,
            send_request(app, school, &variant, |request| request).await,
        ));
    }
    for (description, corrupt) in CORRUPTIONS {
        outcomes.push((
            description.to_owned(),
            send_request(app, school, operation, corrupt).await,
        ));
    }

    let id = &operation.id;
    let mut statuses = outcomes.iter().filter_map(|(_, status)| *status);
    if statuses.all(|status| REFUSAL_STATUSES.contains(&status)) {
        return vec![format!("{id}: no request reached the handler")];
    }
    outcomes
        .iter()
        .filter(|(_, status)| status.is_none_or(|status| status.is_server_error()))
        .map(|(description, status)| format!("{id} with {description}: {status:?}"))
        .collect()
}

async fn list_failures(pool: PgPool, includes_optional: bool) -> Vec<String> {
    let app = TestApp::new(pool).await;
    let list_operations = |values: &Value| {
        ExampleBuilder {
            values,
            includes_optional,
        }
        .list_operations()
    };
    let mut failures = Vec::new();
    for index in 0..list_operations(&Value::Null).len() {
        // A new one each time, because an operation can delete or archive what the next one needs.
        let school = School::create(&app).await;
        let operation = &list_operations(&school.values)[index];
        failures.extend(list_operation_failures(&app, &school, operation).await);
    }
    failures
}

#[sqlx::test]
async fn bad_required_input_is_handled(pool: PgPool) {
    assert_eq!(list_failures(pool, false).await, Vec::<String>::new());
}

#[sqlx::test]
async fn bad_optional_input_is_handled(pool: PgPool) {
    assert_eq!(list_failures(pool, true).await, Vec::<String>::new());
}
