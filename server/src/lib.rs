//! Bellside's HTTP API and background jobs. Each domain has its routes, its queries and a file
//! for each set of rules.

pub mod account;
pub mod assignments;
pub mod attempts;
pub mod auth;
pub mod authoring;
pub mod batcher;
pub mod classes;
pub mod cli;
pub mod codes;
pub mod config;
pub mod content;
pub mod dashboard;
pub mod database;
pub mod entitlement;
pub mod error;
pub mod http;
pub mod jobs;
pub mod lessons;
pub mod licenses;
pub mod mail;
pub mod media_access;
pub mod placements;
pub mod practice;
pub mod progress;
pub mod recordings;
pub mod scenarios;
pub mod server;
pub mod sounds;
pub mod state;
pub mod subscriptions;
pub mod throttle;
pub mod uploads;
pub mod videos;

// With glibc's allocator, 300 password hashes leave 2.5 GB resident.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
