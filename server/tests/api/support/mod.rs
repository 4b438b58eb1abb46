// Builders stay available to every test module, whether or not one uses them today.
#![allow(dead_code)]

mod accounts;
mod app;
mod assertions;
pub mod authoring;
pub mod classes;
mod credentials;
mod institutions;
pub mod lessons;
mod mail;
mod oauth;
mod receipts;
pub mod recordings;
mod schema;
mod smtp;
mod sounds;
mod worker;

pub use accounts::TestUser;
pub use app::TestApp;
pub use assertions::ResponseExt;
pub use credentials::PASSWORD;
pub use oauth::start_oauth_provider;
pub use worker::wait_until;
