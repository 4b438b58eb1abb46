use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::scenario::{Scenario, ScenarioRequest, SimulatorModel, SiteSetting};

pub async fn list_own_scenarios(pool: &PgPool, owner_id: Uuid) -> sqlx::Result<Vec<Scenario>> {
    sqlx::query_as!(
        Scenario,
        r#"SELECT id, owner_id, name, model AS "model: SimulatorModel",
                  settings AS "settings: Json<Vec<SiteSetting>>", heart_rate, resp_rate
           FROM scenarios WHERE owner_id = $1 ORDER BY lower(name), id"#,
        owner_id,
    )
    .fetch_all(pool)
    .await
}

/// Locks the owner's row first, so that the count holds until the transaction ends.
pub async fn count_own_scenarios(
    transaction: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        owner_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM scenarios WHERE owner_id = $1"#,
        owner_id
    )
    .fetch_one(transaction)
    .await
}

pub async fn insert_scenario(
    connection: &mut PgConnection,
    owner_id: Uuid,
    request: &ScenarioRequest,
) -> sqlx::Result<Scenario> {
    sqlx::query_as!(
        Scenario,
        r#"INSERT INTO scenarios (owner_id, name, model, settings, heart_rate, resp_rate)
           VALUES ($1, $2, $3, $4, $5, $6)
           RETURNING id, owner_id, name, model AS "model: SimulatorModel",
                     settings AS "settings: Json<Vec<SiteSetting>>", heart_rate, resp_rate"#,
        owner_id,
        request.name,
        request.model as SimulatorModel,
        Json(&request.settings) as _,
        request.heart_rate,
        request.resp_rate,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_own_scenario(
    pool: &PgPool,
    owner_id: Uuid,
    scenario_id: Uuid,
    request: &ScenarioRequest,
) -> sqlx::Result<Option<Scenario>> {
    sqlx::query_as!(
        Scenario,
        r#"UPDATE scenarios SET name = $3, model = $4, settings = $5, heart_rate = $6, resp_rate = $7
           WHERE owner_id = $1 AND id = $2
           RETURNING id, owner_id, name, model AS "model: SimulatorModel",
                     settings AS "settings: Json<Vec<SiteSetting>>", heart_rate, resp_rate"#,
        owner_id,
        scenario_id,
        request.name,
        request.model as SimulatorModel,
        Json(&request.settings) as _,
        request.heart_rate,
        request.resp_rate,
    )
    .fetch_optional(pool)
    .await
}

/// Returns whether the owner had that scenario.
pub async fn delete_own_scenario(
    pool: &PgPool,
    owner_id: Uuid,
    scenario_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM scenarios WHERE owner_id = $1 AND id = $2",
        owner_id,
        scenario_id
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}
