// Builders stay available to every test module, whether or not one uses them today.
#![allow(dead_code)]

mod accounts;
mod app;
mod assertions;
pub mod lessons;
mod mail;
mod receipts;
pub mod recordings;
mod smtp;
mod sounds;
mod worker;

pub use accounts::TestUser;
pub use app::TestApp;
pub use assertions::ResponseExt;
pub use worker::wait_until;
