//! Validation of request types, and the rules and normalizers that several domains share.

use std::convert::identity;
use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, Timelike, Utc};
use garde::Validate;
use heck::ToLowerCamelCase;
use serde::{Deserialize, Deserializer};
use serde_json::Value;

use crate::error::{ApiError, ApiResult};

const YEAR_RANGE: RangeInclusive<i32> = 1970..=9999;
/// chrono represents a leap second as a nanosecond count from this value.
const NANOSECONDS_PER_SEC: u32 = 1_000_000_000;

/// Like `validate`, with the field paths of `json`, which is the source of `body`.
pub fn validate_body(body: &impl Validate<Context = ()>, json: &Value) -> ApiResult<()> {
    collect_field_errors(body, |path| remove_flattened_fields(&path, json))
}

pub fn validate(value: &impl Validate<Context = ()>) -> ApiResult<()> {
    collect_field_errors(value, identity)
}

fn collect_field_errors(
    value: &impl Validate<Context = ()>,
    convert_path: impl Fn(String) -> String,
) -> ApiResult<()> {
    value.validate().map_err(|report| {
        let field_errors = report.iter().map(|(path, error)| {
            let path = convert_path_to_camel_case(&path.to_string());
            (convert_path(path), error.to_string())
        });
        ApiError::Validation(field_errors.collect())
    })
}

/// garde's path also names each `#[serde(flatten)]` field, which `json` lacks: this turns
/// `rows[2].details.studentId` into `rows[2].studentId`.
fn remove_flattened_fields(path: &str, json: &Value) -> String {
    let mut segments: Vec<&str> = path.split('.').collect();
    let field = segments.pop();
    let mut parent = json;
    segments.retain(|segment| {
        let pointer = format!("/{}", segment.replace('[', "/").replace(']', ""));
        let child = parent.pointer(&pointer);
        parent = child.unwrap_or(parent);
        child.is_some()
    });
    segments.extend(field);
    segments.join(".")
}

/// Turns garde's `roster_rows[2].student_id` into the JSON's `rosterRows[2].studentId`.
fn convert_path_to_camel_case(path: &str) -> String {
    let segments = path.split('.').map(|segment| {
        let (name, indexes) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
        name.to_lower_camel_case() + indexes
    });
    segments.collect::<Vec<_>>().join(".")
}

/// For `#[garde(custom(..))]`: chrono parses years and leap seconds that PostgreSQL refuses.
pub fn validate_timestamp(timestamp: &DateTime<Utc>, (): &()) -> garde::Result {
    if timestamp.nanosecond() >= NANOSECONDS_PER_SEC {
        return Err(garde::Error::new("Choose a time with 0 to 59 seconds."));
    }
    if YEAR_RANGE.contains(&timestamp.year()) {
        return Ok(());
    }
    Err(garde::Error::new(
        "Choose a date between the years 1970 and 9999.",
    ))
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

/// For `#[serde(deserialize_with)]`.
pub fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(normalize_email(&String::deserialize(deserializer)?))
}

/// For `#[serde(deserialize_with)]`, so that a length rule refuses a blank string.
pub fn deserialize_trimmed<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn field_path_keeps_indexes_in_camel_case() {
        let path = convert_path_to_camel_case("roster_rows[2].student_id");

        assert_eq!(path, "rosterRows[2].studentId");
    }

    #[test]
    fn leap_second_is_refused() {
        let timestamp = "2016-12-31T23:59:60.5Z".parse().unwrap();

        assert!(validate_timestamp(&timestamp, &()).is_err());
    }
}
