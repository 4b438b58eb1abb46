//! The `import-recordings` command.

use std::path::PathBuf;

use anyhow::{Result, ensure};
use clap::Args;
use indicatif::{ProgressBar, ProgressStyle};

use super::Importer;
use crate::config::DatabaseConfig;
use crate::database::open_pool;
use crate::sounds::Catalog;

#[derive(Args)]
pub struct ImportRecordings {
    #[command(flatten)]
    database: DatabaseConfig,

    /// Directory of the curated content, which holds the manifests
    #[arg(long, env, default_value = "content")]
    content_directory: PathBuf,

    /// The server's media directory
    #[arg(long, env)]
    media_directory: PathBuf,

    /// Directory of local copies of the publishers' files; any file absent from it is downloaded
    #[arg(long, env)]
    recordings_directory: Option<PathBuf>,
}

impl ImportRecordings {
    pub async fn run(self) -> Result<()> {
        let catalog = Catalog::load(&self.content_directory)?;
        let pool = open_pool(&self.database).await?;
        let importer = Importer::new(pool, &self.media_directory, self.recordings_directory)?;
        let style = ProgressStyle::with_template("Importing {wide_bar} {pos}/{len}")?;

        let report = importer
            .import_all(&catalog, &ProgressBar::no_length().with_style(style))
            .await;

        for failure in &report.failures {
            eprintln!("{failure}");
        }
        println!("{report}");
        ensure!(
            report.failures.is_empty(),
            "import is incomplete; run the command again to retry"
        );
        Ok(())
    }
}
