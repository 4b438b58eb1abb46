//! Password rules, and Argon2 hashing off the async threads.

use std::sync::Arc;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use tokio::sync::Semaphore;

use super::credentials::{Credentials, find_credentials};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::throttle::Throttle;

const MIN_PASSWORD_LENGTH: usize = 8;
pub const MAX_PASSWORD_LENGTH: usize = 128;
/// A hash takes 19 MiB and a whole core, so the default of 512 blocking threads is far too many.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: String) -> anyhow::Result<String> {
        self.run_blocking(move || {
            Ok(Argon2::default()
                .hash_password(password.as_bytes())?
                .to_string())
        })
        .await
    }

    /// Without a `hash`, returns false after the same work, so that timing reveals no account.
    pub async fn verify_password(
        &self,
        password: String,
        hash: Option<String>,
    ) -> anyhow::Result<bool> {
        let Some(hash) = hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        self.run_blocking(move || {
            let hash = PasswordHash::new(&hash)?;
            Ok(Argon2::default()
                .verify_password(password.as_bytes(), &hash)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        // The task owns the permit, because it keeps running when the client disconnects.
        let permit = self.permits.clone().acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await?
    }
}

/// For `#[garde(custom(..))]`.
pub fn validate_new_password(password: &str, (): &()) -> garde::Result {
    if (MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH).contains(&password.chars().count()) {
        return Ok(());
    }
    Err(garde::Error::new(format!(
        "Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
    )))
}

pub fn build_password_throttle(email: &str) -> Throttle {
    Throttle::new("password", email)
}

/// Returns the credentials that `email` and `password` match. Wrong guesses are throttled.
pub async fn check_password(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<Option<Credentials>> {
    let throttle = build_password_throttle(email);
    throttle.count_attempt(&state.pool).await?;

    let credentials = find_credentials(&state.pool, email).await?;
    let hash = credentials
        .as_ref()
        .and_then(|found| found.password_hash.clone());
    if !state
        .password_hasher
        .verify_password(password, hash)
        .await?
    {
        return Ok(None);
    }
    throttle.refund_attempt(&state.pool).await?;
    Ok(credentials)
}
