//! Changes to an institution's staff that its admin and the operator share.

use sqlx::PgPool;
use uuid::Uuid;

use super::ownership::pass_work_to_institution;
use super::seats::{SeatClaim, SeatSource, claim_seat, release_class_seats};
use crate::auth::Role;

/// Makes a staff member a learner. Their classes and published lessons pass to the institution.
/// Returns false if `user_id` does not have `role` in the institution.
pub async fn remove_staff_member(
    pool: &PgPool,
    institution_id: Uuid,
    user_id: Uuid,
    role: Role,
) -> sqlx::Result<bool> {
    let mut transaction = pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE users SET role = 'learner', institution_id = NULL
         WHERE id = $1 AND institution_id = $2 AND role = $3",
        user_id,
        institution_id,
        role as Role,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(false);
    }
    pass_work_to_institution(&mut transaction, user_id).await?;

    // The seat stays only if its holder is also a student in one of the institution's classes.
    sqlx::query!(
        "UPDATE seats SET source = 'class' WHERE institution_id = $1 AND user_id = $2",
        institution_id,
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    release_class_seats(&mut transaction, institution_id, &[user_id]).await?;
    transaction.commit().await?;
    claim_admin_seats(pool, institution_id).await?;
    Ok(true)
}

/// Gives free seats to the admins who accepted while the license was full or had ended.
pub async fn claim_admin_seats(pool: &PgPool, institution_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // The lock keeps a seat from outliving a concurrent removal of its admin.
    let admin_ids = sqlx::query_scalar!(
        "SELECT id FROM users WHERE institution_id = $1 AND role = 'admin'
         ORDER BY created_at FOR SHARE",
        institution_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for admin_id in admin_ids {
        let _: SeatClaim = claim_seat(
            &mut transaction,
            institution_id,
            admin_id,
            SeatSource::Staff,
        )
        .await?;
    }
    transaction.commit().await
}
