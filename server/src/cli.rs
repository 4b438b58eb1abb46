//! The commands of the production binary.

use clap::Parser;

use crate::config::Config;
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
            Self::Openapi => {
                println!("{}", http::build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}
