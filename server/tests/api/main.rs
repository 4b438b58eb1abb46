//! HTTP tests on real PostgreSQL, in one binary so that the server links once.

mod attempts;
mod auth;
mod clips;
mod lessons;
mod mail;
mod media_access;
mod openapi;
mod placements;
mod progress_items;
mod recordings;
mod requests;
mod seats;
mod sound_content;
mod sounds;
mod subscriptions;
mod support;
