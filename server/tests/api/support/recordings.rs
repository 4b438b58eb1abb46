//! A publisher of made-up recordings, on a loopback port, and a catalog that points only at it.

use std::f32::consts::TAU;
use std::fs;
use std::path::{Path, PathBuf};

use axum::Router;
use bellside_server::recordings::{ImportReport, Importer};
use indicatif::ProgressBar;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tower_http::services::ServeDir;

use super::TestApp;

pub const ECHO_LOOP_BYTES: &[u8] = b"stand-in for an MP4 file";
const SEGMENTATION: &str = "0.1\t0.2\t1\n0.6\t0.7\t1\n0.7\t0.9\t2\n0.9\t1.0\t3\n";
const BLOCK_ALIGN_OFFSET: usize = 32;

const CREDIT: &str = r#"{ text = "Test credit", source = "Test", source_url = "https://publisher.example", license = "CC0", license_url = "https://license.example" }"#;

/// Has the premium recording `two-sites`, which is twice as loud at `mitral` as at `aortic`, and
/// the echo loop `leak`.
pub struct TestPublisher {
    directory: TempDir,
}

impl TestPublisher {
    pub async fn start() -> Self {
        let publisher = Self {
            directory: TempDir::new().unwrap(),
        };
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let router = Router::new().fallback_service(ServeDir::new(publisher.get_remote_path("")));
        tokio::spawn(async { axum::serve(listener, router).await });

        publisher.copy_simulated_content();
        publisher.write_manifests(&base_url);
        publisher
    }

    /// Returns the path of a file that the publisher serves.
    pub fn get_remote_path(&self, path: &str) -> PathBuf {
        self.directory.path().join("remote").join(path)
    }

    /// Returns the path of a file in `RECORDINGS_DIRECTORY`, which starts empty.
    pub fn get_local_path(&self, path: &str) -> PathBuf {
        self.directory.path().join("local").join(path)
    }

    pub fn get_content_path(&self, path: &str) -> PathBuf {
        self.directory.path().join("content").join(path)
    }

    pub async fn create_app(&self, pool: PgPool) -> TestApp {
        TestApp::with_config(pool, |config| {
            config.content_directory = self.get_content_path("")
        })
        .await
    }

    pub async fn run_import(&self, app: &TestApp) -> ImportReport {
        let local_directory = Some(self.get_local_path(""));
        let importer = Importer::new(
            app.pool.clone(),
            app.media_directory.path(),
            local_directory,
        );
        importer
            .unwrap()
            .import_all(&app.state.catalog, &ProgressBar::hidden())
            .await
    }

    fn copy_simulated_content(&self) {
        fs::create_dir(self.get_content_path("")).unwrap();
        for entry in fs::read_dir("content").unwrap().map(Result::unwrap) {
            if entry.file_name() != "recordings" {
                copy_recursively(
                    &entry.path(),
                    &self.get_content_path("").join(entry.file_name()),
                );
            }
        }
    }

    fn write_manifests(&self, base_url: &str) {
        let loud = self.publish_file("test", "loud.wav", &create_wav(0.2));
        let quiet = self.publish_file("test", "quiet.wav", &create_wav(0.1));
        let segmentation = self.publish_file("test", "loud.tsv", SEGMENTATION.as_bytes());
        let echo_loop = self.publish_file("echopedia", "leak.mp4", ECHO_LOOP_BYTES);

        let dataset = format!(
            r#"test = {{ base_url = "{base_url}/test/", crossfade_ms = 10, credit = {CREDIT} }}"#
        );
        let echo_loops = format!(
            r#"[leak]
            title = "Leak"
            view = "Apical"
            sound_ids = ["mitral-regurgitation"]
            duration_sec = 1.0
            url = "{base_url}/echopedia/leak.mp4"
            file = {echo_loop}
            credit = {CREDIT}"#
        );
        let sound = format!(
            r#"title = "Two sites"
            category = "cardiac"
            group = "Systolic murmurs"
            position = 1
            premium = true
            dataset = "test"
            patient = "Girl"
            publisher_labels = "Murmur=Present"
            finding_ids = []
            confused_with = []
            listen_for = "A murmur."
            synonyms = []
            anatomy = {{ diagram = "heart-section", structure_ids = [], caption = "" }}
            description = {{ character = "", mechanism = "", significance = "", differentiation = "" }}
            clips = [
                {{ site_id = "mitral", location = "Apex", start_sec = 0.5, end_sec = 1.5, audio = {loud}, annotations = {segmentation} }},
                {{ site_id = "aortic", location = "Base", start_sec = 0.5, end_sec = 1.0, audio = {quiet} }},
            ]"#
        );
        write_file(
            &self.get_content_path("recordings/datasets.toml"),
            dataset.as_bytes(),
        );
        write_file(
            &self.get_content_path("recordings/echo_loops.toml"),
            echo_loops.as_bytes(),
        );
        write_file(
            &self.get_content_path("recordings/sounds/two-sites.toml"),
            sound.as_bytes(),
        );
    }

    /// Returns the file's TOML table for a manifest.
    fn publish_file(&self, dataset_id: &str, path: &str, bytes: &[u8]) -> String {
        write_file(&self.get_remote_path(dataset_id).join(path), bytes);
        format!(
            r#"{{ path = "{path}", sha256 = "{}" }}"#,
            hex::encode(Sha256::digest(bytes))
        )
    }
}

/// Two seconds of a 100 Hz tone at 2000 Hz, with the wrong `block_align` that SPRSound's files have.
fn create_wav(amplitude: f32) -> Vec<u8> {
    let samples: Vec<f32> = (0..4000)
        .map(|index| amplitude * (TAU * index as f32 / 20.0).sin())
        .collect();
    let mut wav = synthesis::encode_wav(&samples, 2000);
    wav[BLOCK_ALIGN_OFFSET] = 4;
    wav
}

fn write_file(path: &Path, bytes: &[u8]) {
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    fs::write(path, bytes).unwrap();
}

fn copy_recursively(source: &Path, destination: &Path) {
    if source.is_file() {
        fs::copy(source, destination).unwrap();
        return;
    }
    fs::create_dir(destination).unwrap();
    for entry in fs::read_dir(source).unwrap().map(Result::unwrap) {
        copy_recursively(&entry.path(), &destination.join(entry.file_name()));
    }
}
