use bellside_server::http::build_openapi;
use serde_json::Value;

fn collect_property_names<'a>(value: &'a Value, names: &mut Vec<&'a str>) {
    match value {
        Value::Object(fields) => {
            if let Some(Value::Object(properties)) = fields.get("properties") {
                names.extend(properties.keys().map(String::as_str));
            }
            fields
                .values()
                .for_each(|field| collect_property_names(field, names));
        }
        Value::Array(items) => items
            .iter()
            .for_each(|item| collect_property_names(item, names)),
        _ => {}
    }
}

/// utoipa ignores serde's `rename_all_fields`, so a schema can disagree with the JSON.
#[test]
fn schema_properties_are_camel_case() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut names = Vec::new();
    collect_property_names(&document, &mut names);

    names.retain(|name| name.contains('_'));

    assert_eq!(names, Vec::<&str>::new());
}
