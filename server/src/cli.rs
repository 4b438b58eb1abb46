//! The commands of the production binary.

use clap::Parser;

use crate::config::Config;
use crate::state::AppState;
use crate::{database, http, server};

#[derive(Parser)]
#[command(name = "bellside-server", version, about)]
pub enum Command {
    /// Migrate the database, then serve the API and run background jobs
    Serve(Box<Config>),
    /// Print the OpenAPI document
    Openapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve(config) => {
                let pool = database::open_pool(&config.database).await?;
                server::serve(AppState::new(*config, pool).await?).await
            }
            Self::Openapi => {
                println!("{}", http::build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}
