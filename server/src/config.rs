//! Settings, read once from environment variables or flags.

use std::net::IpAddr;
use std::path::PathBuf;

use clap::{Args, Parser};
use lettre::message::Mailbox;
use url::Url;

use crate::auth::federated::OAuthConfig;

const MIN_SECRET_LENGTH: usize = 32;

#[derive(Parser, Clone)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    #[command(flatten)]
    pub mail: MailConfig,

    #[command(flatten)]
    pub oauth: Option<OAuthConfig>,

    /// Address to listen on
    #[arg(long, env, default_value = "0.0.0.0")]
    pub bind_address: IpAddr,

    /// Port to listen on
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,

    /// Address of the web app, for links in mail and QR codes
    #[arg(long, env)]
    pub public_url: Url,

    /// Key that signs session and media tokens, at least 32 characters
    #[arg(long, env, hide_env_values = true, value_parser = parse_secret)]
    pub token_secret: String,

    /// Directory of the curated sounds, lessons and videos
    #[arg(long, env, default_value = "content")]
    pub content_directory: PathBuf,

    /// Directory for uploads and imported recordings, shared by all instances
    #[arg(long, env)]
    pub media_directory: PathBuf,

    /// Directory of the exported web app; without it, only the API is served
    #[arg(long, env)]
    pub web_directory: Option<PathBuf>,
}

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of PostgreSQL connections
    #[arg(long, env, default_value_t = 16)]
    pub database_pool_size: u32,
}

#[derive(Args, Clone)]
pub struct MailConfig {
    /// SMTP server, such as smtps://user:password@mail.example.edu
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of all mail, such as "Bellside <no-reply@example.edu>"
    #[arg(long, env)]
    pub mail_sender: Mailbox,
}

fn parse_secret(value: &str) -> Result<String, String> {
    if value.len() < MIN_SECRET_LENGTH {
        return Err(format!("must have at least {MIN_SECRET_LENGTH} characters"));
    }
    Ok(value.to_owned())
}
