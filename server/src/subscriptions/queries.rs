use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Purchase;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    premium: bool,
    /// The subscription that ends last, whether or not it has ended.
    #[schema(required)]
    subscription: Option<Subscription>,
    /// The user's seats, those on ended licenses included.
    licenses: Vec<LicenseSeat>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Subscription {
    plan_id: String,
    expires_at: DateTime<Utc>,
    active: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LicenseSeat {
    institution_name: String,
    ends_at: DateTime<Utc>,
    trial: bool,
    active: bool,
}

pub async fn get_entitlement(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Entitlement> {
    let subscription = sqlx::query_as!(
        Subscription,
        r#"SELECT plan_id, expires_at, expires_at > now() AS "active!"
           FROM subscriptions WHERE user_id = $1 ORDER BY expires_at DESC LIMIT 1"#,
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    let licenses = sqlx::query_as!(
        LicenseSeat,
        r#"SELECT institutions.name AS institution_name, licenses.ends_at,
                  licenses.state = 'trial' AS "trial!",
                  licenses.id IN (SELECT id FROM current_licenses) AS "active!"
           FROM seats
           JOIN licenses USING (institution_id)
           JOIN institutions ON institutions.id = seats.institution_id
           WHERE seats.user_id = $1 ORDER BY licenses.ends_at DESC"#,
        user_id,
    )
    .fetch_all(pool)
    .await?;
    let premium = crate::entitlement::has_premium(pool, user_id).await?;
    Ok(Entitlement {
        premium,
        subscription,
        licenses,
    })
}

/// Records or renews `purchase`. Returns false if it belongs to another account.
pub async fn upsert_subscription(
    pool: &PgPool,
    user_id: Uuid,
    purchase: &Purchase,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO subscriptions (transaction_id, user_id, plan_id, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (transaction_id) DO UPDATE
         SET plan_id = excluded.plan_id, expires_at = excluded.expires_at
         WHERE subscriptions.user_id = excluded.user_id",
        purchase.transaction_id,
        user_id,
        purchase.plan_id,
        purchase.expires_at,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}
