//! Builds a well-formed request for each operation, from its schemas.

use std::sync::LazyLock;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse};
use bellside_server::http::build_openapi;
use serde_json::{Map, Value, json};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use crate::support::TestApp;

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| serde_json::to_value(build_openapi()).unwrap());

#[derive(Clone)]
pub struct Operation {
    pub id: String,
    pub method: Method,
    pub route: String,
    /// The path and query parameters by name under `parameters`, and any JSON body under `body`.
    pub input: Value,
}

pub struct ExampleBuilder<'a> {
    /// Values by name, used before the schema's own example.
    pub values: &'a Value,
    pub includes_optional: bool,
}

impl ExampleBuilder<'_> {
    pub fn list_operations(&self) -> Vec<Operation> {
        let mut operations = Vec::new();
        for (route, item) in DOCUMENT["paths"].as_object().unwrap() {
            for (method, operation) in item.as_object().unwrap() {
                operations.push(Operation {
                    id: operation["operationId"].as_str().unwrap().to_owned(),
                    method: method.to_uppercase().parse().unwrap(),
                    route: route.clone(),
                    input: self.build_input(operation),
                });
            }
        }
        operations
    }

    fn build_input(&self, operation: &Value) -> Value {
        let mut input = json!({ "parameters": {} });
        for parameter in operation["parameters"].as_array().into_iter().flatten() {
            let name = parameter["name"].as_str().unwrap();
            if self.includes_optional || parameter["required"] == true {
                input["parameters"][name] = self.build_named_example(name, &parameter["schema"]);
            }
        }
        if let Some(schema) = operation.pointer("/requestBody/content/application~1json/schema") {
            input["body"] = self.build_example(schema);
        }
        input
    }

    fn build_named_example(&self, name: &str, schema: &Value) -> Value {
        self.values
            .get(name)
            .cloned()
            .unwrap_or_else(|| self.build_example(schema))
    }

    fn build_example(&self, schema: &Value) -> Value {
        let build = |schema: &Value| self.build_example(schema);
        if let Some(reference) = schema["$ref"].as_str() {
            return build(DOCUMENT.pointer(&reference[1..]).unwrap());
        }
        if let Some(alternatives) = schema["oneOf"].as_array() {
            return build(
                alternatives
                    .iter()
                    .find(|alternative| alternative["type"] != "null")
                    .unwrap(),
            );
        }
        if let Some(parts) = schema["allOf"].as_array() {
            return parts
                .iter()
                .flat_map(|part| build(part).as_object().unwrap().clone())
                .collect::<Map<_, _>>()
                .into();
        }
        if let Some(value) = schema["enum"].get(0) {
            return value.clone();
        }
        let type_name = schema["type"].get(0).unwrap_or(&schema["type"]);
        match (type_name.as_str().unwrap(), schema["format"].as_str()) {
            ("object", _) => self.build_object(schema),
            ("array", _) => json!([build(&schema["items"])]),
            ("boolean", _) => json!(false),
            ("integer" | "number", _) => json!(1),
            (_, Some("uuid")) => json!(Uuid::new_v4()),
            (_, Some("date-time")) => json!("2026-01-01T00:00:00Z"),
            _ => json!("example text"),
        }
    }

    fn build_object(&self, schema: &Value) -> Value {
        let is_included = |name: &str| {
            self.includes_optional
                || schema["required"]
                    .as_array()
                    .is_some_and(|names| names.contains(&json!(name)))
        };
        let properties = schema["properties"].as_object().into_iter().flatten();
        properties
            .filter(|(name, _)| is_included(name))
            .map(|(name, property)| (name.clone(), self.build_named_example(name, property)))
            .collect::<Map<_, _>>()
            .into()
    }
}

impl Operation {
    pub async fn send(&self, app: &TestApp, token: Option<&str>) -> TestResponse {
        self.build_request(app, token).await
    }

    pub fn build_request(&self, app: &TestApp, token: Option<&str>) -> TestRequest {
        let mut path = format!("/api{}?", self.route);
        for (name, value) in self.input["parameters"].as_object().unwrap() {
            let text = value
                .as_str()
                .map_or_else(|| value.to_string(), str::to_owned);
            let encoded: String = byte_serialize(text.as_bytes()).collect();
            let placeholder = format!("{{{name}}}");
            path = if path.contains(&placeholder) {
                path.replace(&placeholder, &encoded)
            } else {
                format!("{path}{name}={encoded}&")
            };
        }
        let mut request = app.server.method(self.method.clone(), &path);
        if let Some(token) = token {
            // A WebSocket carries its token as a subprotocol.
            let protocols = format!("bellside.changes, bearer.{token}");
            request = request
                .authorization_bearer(token)
                .add_header("sec-websocket-protocol", protocols);
        }
        match self.input.get("body") {
            Some(body) => request.json(body),
            None => request,
        }
    }
}
