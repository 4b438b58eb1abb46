//! HTTP tests on real PostgreSQL, in one binary so that the server links once.

mod auth;
mod mail;
mod openapi;
mod requests;
mod seats;
mod support;
