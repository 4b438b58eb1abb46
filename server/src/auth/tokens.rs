//! JWTs that name a session row.

use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum TokenScope {
    /// Opens the whole API. Travels only in the `Authorization` header.
    Session,
    /// Opens only media routes. Travels in URLs, so it must expire soon.
    Media,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
    scope: TokenScope,
    #[serde(skip_serializing_if = "Option::is_none")]
    exp: Option<i64>,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        // A session token has no `exp`: its row expires, counted from its last use.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn encode_token(
        &self,
        session_id: Uuid,
        scope: TokenScope,
        expires_at: Option<DateTime<Utc>>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            sid: session_id,
            scope,
            exp: expires_at.map(|time| time.timestamp()),
        };
        Ok(jsonwebtoken::encode(
            &Header::default(),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn decode_session_id(&self, token: &str, scope: TokenScope) -> ApiResult<Uuid> {
        match jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation) {
            Ok(decoded) if decoded.claims.scope == scope => Ok(decoded.claims.sid),
            _ => Err(ApiError::Unauthorized),
        }
    }
}
