//! HTTP tests on real PostgreSQL, in one binary so that the server links once.

mod attempts;
mod auth;
mod lessons;
mod mail;
mod openapi;
mod requests;
mod seats;
mod support;
