//! Which account a provider's profile signs in to.

use sqlx::PgTransaction;
use url::Url;
use uuid::Uuid;

use super::provider::Profile;
use crate::auth::credentials::{claim_account, find_credentials};
use crate::auth::users::{MAX_DISPLAY_NAME_LENGTH, insert_user};
use crate::auth::verification::{mark_email_verified, queue_verification_mail};
use crate::error::ApiResult;

pub enum AccountMatch {
    Existing(Uuid),
    Created(Uuid),
    /// An account has the profile's address, but the provider does not vouch for that address.
    EmailUnverified,
}

pub async fn find_or_create_account(
    transaction: &mut PgTransaction<'_>,
    public_url: &Url,
    provider_host: &str,
    profile: &Profile,
) -> ApiResult<AccountMatch> {
    let linked_user_id = sqlx::query_scalar!(
        "SELECT user_id FROM federated_identities WHERE provider_host = $1 AND subject = $2 FOR SHARE",
        provider_host,
        profile.sub,
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if let Some(user_id) = linked_user_id {
        return Ok(AccountMatch::Existing(user_id));
    }

    let (user_id, account_match) =
        match find_credentials(&mut **transaction, &profile.email).await? {
            Some(_) if !profile.email_verified => return Ok(AccountMatch::EmailUnverified),
            Some(credentials) => {
                claim_account(transaction, credentials.user_id).await?;
                (
                    credentials.user_id,
                    AccountMatch::Existing(credentials.user_id),
                )
            }
            None => {
                let user_id = create_account(transaction, public_url, profile).await?;
                (user_id, AccountMatch::Created(user_id))
            }
        };
    sqlx::query!(
        "INSERT INTO federated_identities (provider_host, subject, user_id) VALUES ($1, $2, $3)",
        provider_host,
        profile.sub,
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(account_match)
}

async fn create_account(
    transaction: &mut PgTransaction<'_>,
    public_url: &Url,
    profile: &Profile,
) -> ApiResult<Uuid> {
    let name = profile
        .name
        .as_deref()
        .map(str::trim)
        .filter(|name| !name.is_empty());
    let display_name: String = name
        .unwrap_or(&profile.email)
        .chars()
        .take(MAX_DISPLAY_NAME_LENGTH)
        .collect();
    let user_id = insert_user(&mut **transaction, &profile.email, &display_name, None).await?;
    if profile.email_verified {
        mark_email_verified(transaction, user_id).await?;
    } else {
        queue_verification_mail(transaction, public_url, user_id, &profile.email).await?;
    }
    Ok(user_id)
}
