//! What handlers and jobs share. Nothing here outlives a request except caches, so any instance can serve any request.

use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;

use crate::attempts::{AnswerWrite, AttemptStart, OpenAttemptLookup};
use crate::auth::federated::Provider;
use crate::auth::passwords::PasswordHasher;
use crate::auth::tokens::TokenKeys;
use crate::batcher::Batcher;
use crate::classes::changes::ClassChanges;
use crate::config::Config;
use crate::lessons::VersionStore;
use crate::lessons::curated::{read_curated_lessons, store_curated_lessons};
use crate::mail::Mailer;
use crate::recordings::RecordingStorage;
use crate::sounds::queries::sync_sounds;
use crate::sounds::{Catalog, ClipStore, SoundListing};
use crate::subscriptions::ReceiptVerifier;
use crate::videos::VideoCatalog;
use crate::videos::queries::sync_videos;

#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub answer_writes: Batcher<AnswerWrite>,
    pub attempt_starts: Batcher<AttemptStart>,
    pub open_attempt_lookups: Batcher<OpenAttemptLookup>,
    pub mailer: Mailer,
    pub oauth_provider: Option<Provider>,
    pub class_changes: ClassChanges,
    pub password_hasher: PasswordHasher,
    pub token_keys: TokenKeys,
    pub receipt_verifier: Option<Box<dyn ReceiptVerifier>>,
    pub catalog: Arc<Catalog>,
    pub clips: ClipStore,
    pub lesson_versions: VersionStore,
    pub recording_storage: RecordingStorage,
    pub sound_listing: SoundListing,
    pub video_catalog: VideoCatalog,
}

impl AppState {
    /// Loads the curated content into the database behind `pool`, which must be migrated.
    pub async fn new(
        config: Config,
        pool: PgPool,
        receipt_verifier: Option<Box<dyn ReceiptVerifier>>,
    ) -> anyhow::Result<Self> {
        let catalog = Arc::new(Catalog::load(&config.content_directory)?);
        sync_sounds(&pool, &catalog).await?;
        store_curated_lessons(&pool, &read_curated_lessons(&config.content_directory)?).await?;
        let video_catalog = VideoCatalog::load(&config.content_directory)?;
        sync_videos(&pool, &video_catalog, &catalog).await?;
        let recording_storage = RecordingStorage::new(&config.media_directory);
        Ok(Self(Arc::new(Services {
            answer_writes: Batcher::spawn(pool.clone()),
            attempt_starts: Batcher::spawn(pool.clone()),
            open_attempt_lookups: Batcher::spawn(pool.clone()),
            mailer: Mailer::new(&config.mail)?,
            oauth_provider: config.oauth.clone().map(Provider::new).transpose()?,
            class_changes: ClassChanges::default(),
            password_hasher: PasswordHasher::default(),
            token_keys: TokenKeys::new(&config.token_secret)?,
            receipt_verifier,
            clips: ClipStore::new(catalog.clone(), recording_storage.clone()),
            catalog,
            lesson_versions: VersionStore::default(),
            recording_storage,
            sound_listing: SoundListing::default(),
            video_catalog,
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
