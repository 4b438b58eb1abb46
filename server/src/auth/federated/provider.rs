//! The authorization code flow with PKCE, and the profile that it yields.

use std::time::Duration;

use anyhow::Context;
use clap::Args;
use garde::Validate;
use oauth2::basic::BasicClient;
use oauth2::{
    AuthUrl, AuthorizationCode, ClientId, ClientSecret, CsrfToken, EndpointNotSet, EndpointSet,
    PkceCodeChallenge, PkceCodeVerifier, RedirectUrl, Scope, TokenResponse, TokenUrl,
};
use serde::Deserialize;
use url::Url;

use crate::auth::users::MAX_EMAIL_LENGTH;
use crate::http::validation::deserialize_email;

const SCOPES: [&str; 3] = ["openid", "email", "profile"];
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// Set all of these or none.
#[derive(Args, Clone)]
#[group(requires_all = [
    "oauth_provider_name", "oauth_client_id", "oauth_client_secret", "oauth_authorization_url",
    "oauth_token_url", "oauth_userinfo_url", "oauth_redirect_url",
])]
pub struct OAuthConfig {
    /// Name on the federated login button, after "Continue with"
    #[arg(long, env, required = false)]
    pub oauth_provider_name: String,

    /// Client ID at the provider
    #[arg(long, env, required = false)]
    pub oauth_client_id: String,

    /// Client secret at the provider
    #[arg(long, env, required = false, hide_env_values = true)]
    pub oauth_client_secret: String,

    /// The provider's authorization endpoint
    #[arg(long, env, required = false)]
    pub oauth_authorization_url: Url,

    /// The provider's token endpoint
    #[arg(long, env, required = false)]
    pub oauth_token_url: Url,

    /// The provider's UserInfo endpoint
    #[arg(long, env, required = false)]
    pub oauth_userinfo_url: Url,

    /// Public address of this server's /api/auth/federated/callback
    #[arg(long, env, required = false)]
    pub oauth_redirect_url: Url,
}

/// The standard claims of the UserInfo response.
#[derive(Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct Profile {
    #[garde(length(min = 1, max = 255))]
    pub sub: String,
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = MAX_EMAIL_LENGTH))]
    pub email: String,
    #[serde(default)]
    pub email_verified: bool,
    pub name: Option<String>,
}

pub struct Authorization {
    pub url: Url,
    pub state: String,
    pub pkce_verifier: String,
}

pub struct Provider {
    pub name: String,
    pub host: String,
    client: BasicClient<EndpointSet, EndpointNotSet, EndpointNotSet, EndpointNotSet, EndpointSet>,
    http_client: reqwest::Client,
    userinfo_url: Url,
}

impl Provider {
    pub fn new(config: OAuthConfig) -> anyhow::Result<Self> {
        let host = config.oauth_token_url.authority().to_owned();
        let client = BasicClient::new(ClientId::new(config.oauth_client_id))
            .set_client_secret(ClientSecret::new(config.oauth_client_secret))
            .set_auth_uri(AuthUrl::from_url(config.oauth_authorization_url))
            .set_token_uri(TokenUrl::from_url(config.oauth_token_url))
            .set_redirect_uri(RedirectUrl::from_url(config.oauth_redirect_url));
        // A followed redirect would send the client secret or the access token to another address.
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            name: config.oauth_provider_name,
            host,
            client,
            http_client,
            userinfo_url: config.oauth_userinfo_url,
        })
    }

    pub fn build_authorization(&self) -> Authorization {
        let (challenge, verifier) = PkceCodeChallenge::new_random_sha256();
        let (url, state) = self
            .client
            .authorize_url(CsrfToken::new_random)
            .add_scopes(SCOPES.map(|scope| Scope::new(scope.to_owned())))
            .set_pkce_challenge(challenge)
            .url();
        Authorization {
            url,
            state: state.into_secret(),
            pkce_verifier: verifier.into_secret(),
        }
    }

    pub async fn fetch_profile(
        &self,
        code: String,
        pkce_verifier: String,
    ) -> anyhow::Result<Profile> {
        let token = self
            .client
            .exchange_code(AuthorizationCode::new(code))
            .set_pkce_verifier(PkceCodeVerifier::new(pkce_verifier))
            .request_async(&self.http_client)
            .await
            .context("the token request failed")?;
        let response = self
            .http_client
            .get(self.userinfo_url.clone())
            .bearer_auth(token.access_token().secret())
            .send()
            .await?;
        let profile: Profile = response.error_for_status()?.json().await?;
        profile
            .validate()
            .context("the UserInfo response is invalid")?;
        Ok(profile)
    }
}
