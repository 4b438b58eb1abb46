//! HTTP tests on real PostgreSQL, in one binary so that the server links once.

mod attempts;
mod auth;
mod clips;
mod lessons;
mod account;
mod deletion;
mod email_verification;
mod federated_login;
mod license_administration;
mod license_cli;
mod license_codes;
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
mod password_reset;
mod staff_invitations;
mod support;
