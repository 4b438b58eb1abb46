//! HTTP tests on real PostgreSQL, in one binary so that the server links once.

mod account;
mod attempts;
mod auth;
mod classes;
mod clips;
mod deletion;
mod email_verification;
mod federated_login;
mod lessons;
mod license_administration;
mod license_cli;
mod license_codes;
mod mail;
mod media_access;
mod openapi;
mod password_reset;
mod placements;
mod progress_items;
mod recordings;
mod requests;
mod seats;
mod sound_content;
mod sounds;
mod staff_invitations;
mod subscriptions;
mod support;
