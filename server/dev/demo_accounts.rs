//! Test logins: a demo institution with an admin, an educator and a student, and a learner with no
//! entitlement.

use bellside_server::auth::Role;
use bellside_server::auth::credentials::find_credentials;
use bellside_server::auth::users::insert_user;
use bellside_server::state::AppState;
use uuid::Uuid;

const PASSWORD: &str = "stethoscope";
const LICENSE_CODE: &str = "DEMXSEAT2345";
const ADMIN_EMAIL: &str = "admin@example.edu";

/// Email, display name and role of each account that holds a seat.
const LICENSED_ACCOUNTS: [(&str, &str, Role); 3] = [
    (ADMIN_EMAIL, "Demo Admin", Role::Admin),
    ("educator@example.edu", "Demo Educator", Role::Educator),
    ("student@example.edu", "Demo Student", Role::Learner),
];

/// Does nothing on a database that is already seeded.
pub async fn seed_demo_accounts(state: &AppState) -> anyhow::Result<()> {
    if find_credentials(&state.pool, ADMIN_EMAIL).await?.is_some() {
        return Ok(());
    }
    let password_hash = state
        .password_hasher
        .hash_password(PASSWORD.to_owned())
        .await?;
    let mut transaction = state.pool.begin().await?;

    let institution_id: Uuid = sqlx::query_scalar!(
        "WITH institution AS (INSERT INTO institutions (name) VALUES ('Demo School of Nursing') RETURNING id)
         INSERT INTO licenses (institution_id, seats, state, ends_at, code)
         SELECT id, 250, 'active', now() + interval '1 year', $1 FROM institution
         RETURNING institution_id",
        LICENSE_CODE,
    )
    .fetch_one(&mut *transaction)
    .await?;

    for (email, display_name, role) in LICENSED_ACCOUNTS {
        let user_id =
            insert_user(&mut *transaction, email, display_name, Some(&password_hash)).await?;
        sqlx::query!(
            "WITH seat AS (
                 INSERT INTO seats (institution_id, user_id, source)
                 VALUES ($1, $2, CASE WHEN $3::user_role = 'learner' THEN 'license_code' ELSE 'staff' END::seat_source))
             UPDATE users SET role = $3, email_verified_at = now(),
                              institution_id = CASE WHEN $3 <> 'learner' THEN $1 END
             WHERE id = $2",
            institution_id,
            user_id,
            role as Role,
        )
        .execute(&mut *transaction)
        .await?;
    }
    insert_user(
        &mut *transaction,
        "free@example.edu",
        "Demo Visitor",
        Some(&password_hash),
    )
    .await?;

    Ok(transaction.commit().await?)
}
