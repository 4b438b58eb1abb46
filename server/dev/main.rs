//! The development entry. It supplies local defaults, creates the database, seeds demo data and
//! hands the stand-ins to the production server.

mod database;
mod demo_accounts;
mod demo_attempts;
mod demo_class;
mod fake_receipt_verifier;
mod recordings;

use std::path::PathBuf;
use std::process::ExitCode;

use bellside_server::config::Config;
use bellside_server::database::open_pool;
use bellside_server::server::{init_logging, serve};
use bellside_server::state::AppState;
use clap::{CommandFactory, FromArgMatches, Parser};

use crate::fake_receipt_verifier::FakeReceiptVerifier;

/// Values for the settings that have no default in production.
const DEFAULT_SETTINGS: [(&str, &str); 5] = [
    ("mail_sender", "Bellside <no-reply@example.edu>"),
    ("media_directory", ".data/media"),
    ("public_url", "http://localhost:8081"),
    ("smtp_url", "smtp://127.0.0.1:1025"),
    ("token_secret", "development-secret-not-for-production"),
];

#[derive(Parser)]
struct DevConfig {
    #[command(flatten)]
    config: Config,

    /// Directory of local copies of the real recordings; any file absent from it is downloaded
    #[arg(long, env, default_value = "../../shared/recordings")]
    recordings_directory: PathBuf,

    /// Import no recordings, so that neither their files nor a network is needed
    #[arg(long)]
    skip_recordings: bool,

    /// Drop the database first
    #[arg(long)]
    reset_database: bool,
}

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    match run_server().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server() -> anyhow::Result<()> {
    let DevConfig {
        config,
        recordings_directory,
        skip_recordings,
        reset_database,
    } = parse_config()?;
    database::prepare_database(&config.database.database_url, reset_database).await?;
    let pool = open_pool(&config.database).await?;
    let state = AppState::new(config, pool, Some(Box::new(FakeReceiptVerifier))).await?;
    demo_accounts::seed_demo_accounts(&state).await?;
    demo_class::seed_demo_class(&state).await?;
    if !skip_recordings {
        recordings::spawn_import(state.clone(), recordings_directory)?;
    }
    serve(state).await
}

fn parse_config() -> anyhow::Result<DevConfig> {
    let mut command = DevConfig::command().name("bellside-dev");
    for (setting, value) in DEFAULT_SETTINGS {
        command = command.mut_arg(setting, |argument| {
            argument.required(false).default_value(value)
        });
    }
    Ok(DevConfig::from_arg_matches(&command.get_matches())?)
}
