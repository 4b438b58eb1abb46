use std::path::{Path, PathBuf};

use axum_test::TestResponse;
use axum_test::multipart::{MultipartForm, Part};
use serde_json::{Value, json};

use super::{ResponseExt, TestApp, TestUser};

pub const PDF: &[u8] = b"%PDF-1.7\n";

/// A publishable lesson with one block of `kind` that shows `asset`.
pub fn build_upload_lesson(kind: &str, asset: &Value) -> Value {
    let media = json!({ "id": asset["id"], "url": asset["url"], "mime": asset["mime"] });
    json!({
        "type": "lesson", "title": "Handout", "summary": "", "durationMin": 5,
        "blocks": [{ "id": "a", "kind": kind, "media": media }],
    })
}

impl TestUser {
    /// The name and the declared type always claim MP3, because the server must ignore both.
    pub async fn upload(&self, bytes: &[u8]) -> TestResponse {
        let part = Part::bytes(bytes.to_vec())
            .file_name("aortic-stenosis.mp3")
            .mime_type("audio/mpeg");
        let form = MultipartForm::new().add_part("file", part);
        self.post("/media").multipart(form).await
    }

    pub async fn save_lesson(&self, id: &str, base_revision: i32, content: &Value) -> TestResponse {
        self.put(&format!("/me/lessons/{id}"))
            .json(&json!({ "baseRevision": base_revision, "content": content }))
            .await
    }

    pub async fn publish_lesson(&self, id: &str, revision: i32) -> TestResponse {
        self.post(&format!("/me/lessons/{id}/publish"))
            .json(&json!({ "revision": revision }))
            .await
    }

    /// Returns the ID of a new lesson at revision 1.
    pub async fn create_draft(&self, content: &Value) -> String {
        let id = uuid::Uuid::new_v4().to_string();
        self.save_lesson(&id, 0, content).await.expect_json();
        id
    }
}

impl TestApp {
    pub async fn create_author(&self) -> TestUser {
        self.create_educator(self.create_institution(5).await).await
    }

    pub fn list_stored_files(&self) -> Vec<PathBuf> {
        list_files(self.media_directory.path())
    }

    pub fn count_stored_files(&self) -> usize {
        self.list_stored_files().len()
    }
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    let Ok(entries) = path.read_dir() else {
        return vec![path.to_owned()];
    };
    entries
        .flat_map(|entry| list_files(&entry.unwrap().path()))
        .collect()
}
