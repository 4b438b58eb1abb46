//! A seat is one distinct person in an institution, however many classes they are in.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

/// In ascending order of permanence: a seat keeps the most permanent source that claimed it.
#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "seat_source", rename_all = "snake_case")]
pub enum SeatSource {
    Class,
    LicenseCode,
    Staff,
}

#[derive(Debug, PartialEq)]
#[must_use]
pub enum SeatClaim {
    Granted,
    LicenseFull,
    LicenseEnded,
}

pub async fn claim_seat(
    transaction: &mut PgTransaction<'_>,
    institution_id: Uuid,
    user_id: Uuid,
    source: SeatSource,
) -> sqlx::Result<SeatClaim> {
    claim_seats(transaction, institution_id, &[user_id], source).await
}

/// Gives a seat to each of the distinct `user_ids` that holds none, or to nobody if too few are
/// free. Locks the license until `transaction` ends, so that concurrent claims cannot exceed the
/// seat count. The institution's own staff get a staff seat, whatever `source` is.
pub async fn claim_seats(
    transaction: &mut PgTransaction<'_>,
    institution_id: Uuid,
    user_ids: &[Uuid],
    source: SeatSource,
) -> sqlx::Result<SeatClaim> {
    let seat_count = sqlx::query_scalar!(
        r#"SELECT seats AS "seats!" FROM current_licenses WHERE institution_id = $1 FOR UPDATE"#,
        institution_id,
    )
    .fetch_optional(&mut **transaction)
    .await?;
    let Some(seat_count) = seat_count else {
        return Ok(SeatClaim::LicenseEnded);
    };

    let result = sqlx::query!(
        "INSERT INTO seats (institution_id, user_id, source)
         SELECT $1, holder.id,
                CASE WHEN (SELECT institution_id FROM users WHERE id = holder.id) = $1 THEN 'staff'
                     ELSE $3::seat_source END
         FROM unnest($2::uuid[]) AS holder (id),
              (SELECT count(*) AS missing_count FROM unnest($2::uuid[]) AS claimant (id)
               WHERE (SELECT source FROM seats WHERE institution_id = $1 AND user_id = claimant.id) IS NULL
              ) AS claimants
         WHERE missing_count = 0
            OR missing_count + (SELECT count(*) FROM seats WHERE institution_id = $1) <= $4
         ON CONFLICT (institution_id, user_id)
         DO UPDATE SET source = greatest(seats.source, excluded.source)",
        institution_id,
        user_ids,
        source as SeatSource,
        i64::from(seat_count),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(if result.rows_affected() == user_ids.len() as u64 {
        SeatClaim::Granted
    } else {
        SeatClaim::LicenseFull
    })
}

/// Frees the seats that a class gave to those of `user_ids` who are in no current class any more.
pub async fn release_class_seats(
    connection: &mut PgConnection,
    institution_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    // Waits for joins and removals in other classes, so that the next statement sees them.
    sqlx::query!(
        "SELECT FROM licenses WHERE institution_id = $1 FOR UPDATE",
        institution_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM seats
         WHERE institution_id = $1 AND user_id = ANY($2) AND source = 'class' AND NOT EXISTS (
             SELECT FROM memberships JOIN classes ON classes.id = memberships.class_id
             WHERE memberships.user_id = seats.user_id AND memberships.status = 'active'
               AND classes.institution_id = $1 AND classes.archived_at IS NULL)",
        institution_id,
        user_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
