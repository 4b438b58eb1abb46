//! Generated attempts for the demo class, with each state that the dashboard can show.

use bellside_server::attempts::scoring::{completes_item, compute_score};
use bellside_server::attempts::{Answer, AttemptStatus};
use bellside_server::lessons::{LessonVersion, Question};
use chrono::{DateTime, TimeDelta, Utc};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

const ATTEMPT_DURATION: TimeDelta = TimeDelta::minutes(12);
const LATE_ARRIVAL_DELAY: TimeDelta = TimeDelta::hours(5);

pub struct DemoAssignment<'a> {
    pub id: Uuid,
    pub version: &'a LessonVersion,
    pub opens_at: DateTime<Utc>,
    pub due_at: DateTime<Utc>,
    pub max_attempts: i32,
}

#[derive(Clone, Copy, PartialEq)]
enum Outcome {
    Submitted,
    SubmittedOffline,
    Abandoned,
    InProgress,
}

/// The first student is the demo login, whose open assignments are left to do.
fn choose_outcome(
    rng: &mut StdRng,
    assignment: &DemoAssignment,
    student_index: usize,
) -> Option<Outcome> {
    let (now, is_assessment) = (Utc::now(), assignment.version.is_assessment());
    let percentile = rng.random_range(0..100);
    if now > assignment.due_at {
        return match percentile {
            _ if student_index == 0 => Some(Outcome::Submitted),
            0..4 => None,
            4..9 => Some(Outcome::Abandoned),
            9..15 if !is_assessment => Some(Outcome::SubmittedOffline),
            _ => Some(Outcome::Submitted),
        };
    }
    let elapsed_percent = 100 * (now - assignment.opens_at).num_hours()
        / (assignment.due_at - assignment.opens_at).num_hours();
    match percentile {
        _ if student_index == 0 || now < assignment.opens_at => None,
        0..8 if !is_assessment => Some(Outcome::InProgress),
        _ => (percentile < elapsed_percent + 15).then_some(Outcome::Submitted),
    }
}

/// Most wrong answers choose the same distractor, as in a real class.
fn choose_selection(rng: &mut StdRng, question: &Question, accuracy: f64) -> Vec<i32> {
    let distractors: Vec<i32> = (0..question.choices.len() as i32)
        .filter(|index| !question.correct_indexes.contains(index))
        .collect();
    if distractors.is_empty() || rng.random_bool(accuracy.clamp(0.0, 1.0)) {
        return question.correct_indexes.clone();
    }
    let index = if rng.random_bool(0.6) {
        0
    } else {
        rng.random_range(0..distractors.len())
    };
    vec![distractors[index]]
}

fn generate_answers(rng: &mut StdRng, version: &LessonVersion, ability: f64) -> Vec<Answer> {
    let questions = version.content.iter_questions().zip(1..);
    let answers = questions.map(|((block_id, question), sequence)| {
        let difficulty = if sequence % 4 == 3 { 0.3 } else { 0.0 };
        Answer {
            block_id: block_id.to_owned(),
            sequence,
            selected_indexes: choose_selection(rng, question, ability - difficulty),
        }
    });
    answers.collect()
}

pub async fn seed_attempts(
    connection: &mut PgConnection,
    assignment: &DemoAssignment<'_>,
    student_ids: &[Uuid],
) -> sqlx::Result<()> {
    let mut rng =
        StdRng::seed_from_u64((assignment.due_at - Utc::now()).num_days().cast_unsigned());
    let window = assignment.due_at.min(Utc::now()) - assignment.opens_at;
    for (student_index, &user_id) in student_ids.iter().enumerate() {
        let Some(outcome) = choose_outcome(&mut rng, assignment, student_index) else {
            continue;
        };
        let ability = 0.98 - 0.03 * (student_index * 7 % 11) as f64;
        let started_at = assignment.opens_at + window * rng.random_range(5..70) / 100;
        let answers = generate_answers(&mut rng, assignment.version, ability);
        let is_completed = insert_attempt(
            connection, assignment, user_id, outcome, started_at, answers,
        )
        .await?;

        if !is_completed
            && outcome == Outcome::Submitted
            && assignment.max_attempts > 1
            && rng.random_bool(0.5)
        {
            let answers = generate_answers(&mut rng, assignment.version, ability + 0.15);
            insert_attempt(
                connection,
                assignment,
                user_id,
                outcome,
                started_at + window / 5,
                answers,
            )
            .await?;
        }
    }
    Ok(())
}

/// Returns whether the attempt completes its item.
async fn insert_attempt(
    connection: &mut PgConnection,
    assignment: &DemoAssignment<'_>,
    user_id: Uuid,
    outcome: Outcome,
    started_at: DateTime<Utc>,
    mut answers: Vec<Answer>,
) -> sqlx::Result<bool> {
    let content = &assignment.version.content;
    let ended_at = started_at + ATTEMPT_DURATION;
    let (status, received_at) = match outcome {
        Outcome::Submitted => (AttemptStatus::Submitted, Some(ended_at)),
        Outcome::SubmittedOffline => (
            AttemptStatus::Submitted,
            Some(assignment.due_at + LATE_ARRIVAL_DELAY),
        ),
        Outcome::Abandoned => (AttemptStatus::Expired, None),
        Outcome::InProgress => (AttemptStatus::InProgress, None),
    };
    let is_submitted = status == AttemptStatus::Submitted;
    if !is_submitted {
        answers.truncate(answers.len() * 3 / 4);
    }
    let score = compute_score(content, &answers).filter(|_| is_submitted);
    let is_completed = is_submitted && completes_item(content, score);
    sqlx::query!(
        r#"WITH attempt AS (
               INSERT INTO attempts (
                   id, user_id, lesson_id, lesson_version_id, assignment_id, status,
                   started_at, submitted_at, received_at, score)
               VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id),
           completion AS (
               INSERT INTO progress (user_id, item_type, item_id) SELECT $1, 'lesson', $2 WHERE $11
               ON CONFLICT DO NOTHING)
           INSERT INTO answers (attempt_id, block_id, late, sequence, selected_indexes)
           SELECT id, "blockId", false, sequence, "selectedIndexes"
           FROM attempt, jsonb_to_recordset($10) AS answer("blockId" text, sequence integer, "selectedIndexes" integer[])"#,
        user_id,
        assignment.version.lesson_id,
        assignment.version.id,
        assignment.id,
        status as AttemptStatus,
        started_at,
        is_submitted.then_some(ended_at),
        received_at,
        score,
        Json(answers) as _,
        is_completed,
    )
    .execute(connection)
    .await?;
    Ok(is_completed)
}
