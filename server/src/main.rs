use bellside_server::cli::Command;
use bellside_server::server::init_logging;
use clap::Parser;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    init_logging();
    Command::parse().run().await
}
