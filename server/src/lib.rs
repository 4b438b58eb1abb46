//! Bellside's HTTP API and background jobs. Each domain has its routes, its queries and a file
//! for each set of rules.

pub mod auth;
pub mod cli;
pub mod codes;
pub mod config;
pub mod database;
pub mod entitlement;
pub mod error;
pub mod http;
pub mod jobs;
pub mod licenses;
pub mod mail;
pub mod server;
pub mod state;
pub mod throttle;

// With glibc's allocator, 300 password hashes leave 2.5 GB resident.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
