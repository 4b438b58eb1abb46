//! A class in mid-term for the demo educator, with generated students and results.

use anyhow::Context;
use bellside_server::auth::Educator;
use bellside_server::auth::users::insert_user;
use bellside_server::classes::queries::insert_class;
use bellside_server::state::AppState;
use chrono::{DurationRound, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::demo_attempts::{DemoAssignment, seed_attempts};

const JOIN_CODE: &str = "HEAR2345";
const GIVEN_NAMES: [&str; 18] = [
    "Amara", "Ben", "Carmen", "Dev", "Elif", "Finn", "Grace", "Hiro", "Imani", "José", "Kofi",
    "Lena", "Mei", "Noah", "Olga", "Priya", "Sam", "Zoë",
];
const FAMILY_NAMES: [&str; 2] = ["Example", "Sample"];
const GROUP_NAMES: [&str; 3] = ["Group A", "Group B", "Group C"];
const INVITED_NAMES: [&str; 2] = ["Tomas Sample", "Yara Example"];

/// Lesson ID, days from now to its opening and due times, and the attempts limit.
const ASSIGNMENTS: [(&str, i64, i64, i32); 7] = [
    ("sites-and-normal-sounds-quiz", -28, -21, 3),
    ("breath-sounds-quiz", -21, -14, 2),
    ("lungs-assessment", -9, -7, 1),
    ("systolic-murmurs-quiz", -6, 1, 2),
    ("gallops", -4, 3, 3),
    ("heart-assessment", -1, 6, 1),
    ("diastolic-murmurs-quiz", 7, 14, 2),
];

/// Call after `seed_demo_accounts`. Does nothing on a database that has a class.
pub async fn seed_demo_class(state: &AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let educator = sqlx::query_as!(
        Educator,
        r#"SELECT id, institution_id AS "institution_id!" FROM users
           WHERE email = 'educator@example.edu' AND role = 'educator' AND NOT EXISTS (SELECT FROM classes)"#,
    );
    let Some(educator) = educator.fetch_optional(&mut *transaction).await? else {
        return Ok(());
    };
    let class_id = insert_class(&mut *transaction, educator, "Nursing year 2", JOIN_CODE).await?;
    let student_ids = seed_students(&mut transaction, class_id).await?;
    seed_invitations(&mut transaction, class_id).await?;

    let now = Utc::now().duration_trunc(TimeDelta::hours(1))?;
    for (lesson_id, opens_in_days, due_in_days, max_attempts) in ASSIGNMENTS {
        let (opens_at, due_at) = (
            now + TimeDelta::days(opens_in_days),
            now + TimeDelta::days(due_in_days),
        );
        let row = sqlx::query!(
            r#"INSERT INTO assignments (class_id, lesson_id, opens_at, due_at, max_attempts)
               VALUES ($1, $2, $3, $4, $5)
               RETURNING id, (SELECT published_version_id FROM lessons WHERE lessons.id = $2) AS "version_id!""#,
            class_id,
            lesson_id,
            opens_at,
            due_at,
            max_attempts,
        )
        .fetch_one(&mut *transaction)
        .await
        .with_context(|| format!("cannot assign lesson {lesson_id}"))?;
        let version = state
            .lesson_versions
            .load_version(&mut *transaction, row.version_id)
            .await?;
        let assignment = DemoAssignment {
            id: row.id,
            version: &version,
            opens_at,
            due_at,
            max_attempts,
        };
        seed_attempts(&mut transaction, &assignment, &student_ids).await?;
    }
    Ok(transaction.commit().await?)
}

/// Returns the IDs of the demo student, who is first, and of the generated students.
async fn seed_students(connection: &mut PgConnection, class_id: Uuid) -> anyhow::Result<Vec<Uuid>> {
    let mut user_ids =
        sqlx::query_scalar!("SELECT id FROM users WHERE email = 'student@example.edu'")
            .fetch_all(&mut *connection)
            .await?;
    for family_name in FAMILY_NAMES {
        for given_name in GIVEN_NAMES {
            let email = format!("sample{}@example.edu", user_ids.len());
            user_ids.push(
                insert_user(
                    &mut *connection,
                    &email,
                    &format!("{given_name} {family_name}"),
                    None,
                )
                .await?,
            );
        }
    }
    sqlx::query!(
        "WITH student AS (SELECT * FROM unnest($2::uuid[]) WITH ORDINALITY AS student(id, number)),
         verification AS (UPDATE users SET email_verified_at = now() WHERE id = ANY($2)),
         seat AS (
             INSERT INTO seats (institution_id, user_id, source)
             SELECT institution_id, student.id, 'class' FROM classes, student WHERE classes.id = $1
             ON CONFLICT DO NOTHING)
         INSERT INTO memberships (class_id, user_id, status, student_id, group_name, joined_at)
         SELECT $1, id, 'active', 'N' || 24000 + number, ($3::text[])[1 + number % cardinality($3)],
                now() - interval '30 days'
         FROM student",
        class_id,
        &user_ids,
        &GROUP_NAMES.map(String::from),
    )
    .execute(connection)
    .await?;
    Ok(user_ids)
}

async fn seed_invitations(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO class_invitations (class_id, email, name, student_id, group_name, token_hash, expires_at)
         SELECT $1, 'invited' || number || '@example.edu', name, 'N' || 24100 + number, $3,
                uuid_send(gen_random_uuid()), now() + interval '30 days'
         FROM unnest($2::text[]) WITH ORDINALITY AS invitation(name, number)",
        class_id,
        &INVITED_NAMES.map(String::from),
        GROUP_NAMES[0],
    )
    .execute(connection)
    .await?;
    Ok(())
}
