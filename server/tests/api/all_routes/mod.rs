//! Tests that drive every operation of the OpenAPI document.

mod authorization;
mod bad_input;
mod operations;
mod school;
