use serde_json::Value;

use super::{ResponseExt, TestUser};

impl TestUser {
    pub async fn list_sounds(&self) -> Vec<Value> {
        serde_json::from_value(self.get("/sounds").await.expect_json()).unwrap()
    }

    pub async fn find_sound(&self, sound_id: &str) -> Option<Value> {
        self.list_sounds()
            .await
            .into_iter()
            .find(|sound| sound["id"] == sound_id)
    }

    pub async fn create_media_token(&self) -> String {
        self.post("/media-tokens").await.expect_json()["token"]
            .as_str()
            .unwrap()
            .to_owned()
    }
}
