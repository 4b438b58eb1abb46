//! Variants of a well-formed input, each with one bad value.

use serde_json::{Value, json};

use super::operations::Operation;

/// Returns each variant with its description.
pub fn list_bad_variants(operation: &Operation) -> Vec<(String, Operation)> {
    let mut pointers = list_pointers(&operation.input);
    pointers.retain(|pointer| pointer != "/parameters");
    let mut variants = Vec::new();
    for pointer in pointers {
        for bad_value in list_bad_values(operation.input.pointer(&pointer).unwrap()) {
            let description = format!("{pointer} = {:.40}", bad_value.to_string());
            let mut variant = operation.clone();
            *variant.input.pointer_mut(&pointer).unwrap() = bad_value;
            variants.push((description, variant));
        }
    }
    variants
}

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
    values.extend([Value::Null, json!([[]])]);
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
