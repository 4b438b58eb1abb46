//! The commands of the production binary.

use clap::Parser;

use crate::config::{Config, DatabaseConfig};
use crate::licenses::cli::LicenseCommand;
use crate::recordings::command::ImportRecordings;
use crate::state::AppState;
use crate::{database, http, server};

#[derive(Parser)]
#[command(name = "bellside-server", version, about)]
pub enum Command {
    /// Migrate the database, then serve the API and run background jobs
    Serve(Box<Config>),
    /// Import the real patients' recordings and echo loops; safe to run again
    ImportRecordings(ImportRecordings),
    /// Manage institutions and their licenses
    License {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(subcommand)]
        command: Box<LicenseCommand>,
    },
    /// Print the OpenAPI document
    Openapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve(config) => {
                let pool = database::open_pool(&config.database).await?;
                server::serve(AppState::new(*config, pool, None).await?).await
            }
            Self::ImportRecordings(command) => command.run().await,
            Self::License { database, command } => {
                let pool = database::open_pool(&database).await?;
                print!("{}", command.run(&pool).await?);
                Ok(())
            }
            Self::Openapi => {
                println!("{}", http::build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}
