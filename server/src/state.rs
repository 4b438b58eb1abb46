//! What handlers and jobs share. Only caches live here, so any instance can serve any request.

use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;

use crate::auth::passwords::PasswordHasher;
use crate::auth::tokens::TokenKeys;
use crate::config::Config;
use crate::mail::Mailer;

#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub mailer: Mailer,
    pub password_hasher: PasswordHasher,
    pub token_keys: TokenKeys,
}

impl AppState {
    /// Loads the curated content into the database behind `pool`, which must be migrated.
    pub async fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            mailer: Mailer::new(&config.mail)?,
            password_hasher: PasswordHasher::default(),
            token_keys: TokenKeys::new(&config.token_secret)?,
            config,
            pool,
        })))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
