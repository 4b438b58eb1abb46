//! Replaces each part of each operation's input with bad values.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::operations::ExampleBuilder;
use super::school::School;
use crate::support::TestApp;

fn list_bad_values(valid: &Value) -> Vec<Value> {
    let mut values = match valid {
        Value::String(_) => vec![
            json!(""),
            json!("a\0b"),
            json!("'\"\\%_<b>🫀\r\n"),
            json!("x".repeat(20_000)),
            json!("-200000-01-01T00:00:00Z"),
            json!("+200000-01-01T00:00:00Z"),
        ],
        Value::Number(_) => vec![
            json!(-1),
            json!(0),
            json!(65_535),
            json!(i32::MAX),
            json!(u64::MAX),
            json!(0.5),
        ],
        Value::Array(items) => vec![
            json!([]),
            json!(vec![&items[0]; 2]),
            json!(vec![&items[0]; 300]),
        ],
        _ => vec![json!({})],
    };
    values.push(Value::Null);
    values
}

/// Returns the JSON pointer of every value under `value`.
fn list_pointers(value: &Value) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields
            .iter()
            .map(|(name, field)| (format!("/{name}"), field))
            .collect(),
        Value::Array(items) => vec![("/0".to_owned(), &items[0])],
        _ => Vec::new(),
    };
    let list_subtree = |(pointer, child): (String, &Value)| {
        let descendants = list_pointers(child)
            .into_iter()
            .map(|suffix| format!("{pointer}{suffix}"));
        descendants.chain([pointer.clone()]).collect::<Vec<_>>()
    };
    children.into_iter().flat_map(list_subtree).collect()
}

async fn list_server_errors(pool: PgPool, includes_optional: bool) -> Vec<String> {
    let app = TestApp::new(pool).await;
    let school = School::create(&app).await;
    let mut failures = Vec::new();
    for operation in (ExampleBuilder {
        values: &school.values,
        includes_optional,
    })
    .list_operations()
    {
        let is_student_route = operation.route.starts_with("/attempts");
        let user = if is_student_route {
            &school.assessment.student
        } else {
            &school.assessment.educator
        };
        for pointer in list_pointers(&operation.input)
            .into_iter()
            .filter(|pointer| pointer != "/parameters")
        {
            for bad_value in list_bad_values(operation.input.pointer(&pointer).unwrap()) {
                let mut bad_operation = operation.clone();
                *bad_operation.input.pointer_mut(&pointer).unwrap() = bad_value.clone();
                if bad_operation
                    .send(&app, Some(&user.token))
                    .await
                    .status_code()
                    .is_server_error()
                {
                    failures.push(format!(
                        "{} {pointer} = {:.40}",
                        operation.id,
                        bad_value.to_string()
                    ));
                }
            }
        }
    }
    failures
}

#[sqlx::test]
async fn bad_required_input_causes_no_server_error(pool: PgPool) {
    assert_eq!(list_server_errors(pool, false).await, Vec::<String>::new());
}

#[sqlx::test]
async fn bad_optional_input_causes_no_server_error(pool: PgPool) {
    assert_eq!(list_server_errors(pool, true).await, Vec::<String>::new());
}
