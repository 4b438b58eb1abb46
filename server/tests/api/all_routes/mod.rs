//! Tests that drive every operation of the OpenAPI document.

mod authorization;
mod bad_input;
mod bad_values;
mod operations;
mod school;
