use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::Value;

pub trait ResponseExt {
    /// Asserts a 2xx status and returns the JSON body.
    fn expect_json(&self) -> Value;
    fn assert_error(&self, status: StatusCode, code: &str);
    fn assert_field_error(&self, field: &str);
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn expect_json(&self) -> Value {
        self.assert_status_success();
        self.json()
    }

    #[track_caller]
    fn assert_error(&self, status: StatusCode, code: &str) {
        self.assert_status(status);
        assert_eq!(self.json::<Value>()["code"], code);
    }

    #[track_caller]
    fn assert_field_error(&self, field: &str) {
        self.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
        let body: Value = self.json();
        assert!(
            body["fieldErrors"][field].is_string(),
            "no error for field {field} in {body}"
        );
    }
}
