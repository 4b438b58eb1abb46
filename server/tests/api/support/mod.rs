// Builders stay available to every test module, whether or not one uses them today.
#![allow(dead_code)]

mod accounts;
mod app;
mod assertions;

pub use accounts::TestUser;
pub use app::TestApp;
pub use assertions::ResponseExt;
