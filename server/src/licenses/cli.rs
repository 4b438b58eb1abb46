//! The operator's `license` commands. They queue mail, and a running server sends it.

use anyhow::{Context, bail, ensure};
use chrono::{DateTime, NaiveDate, Utc};
use clap::{Args, Subcommand, value_parser};
use garde::rules::email::parse_email;
use sqlx::PgPool;
use url::Url;
use uuid::Uuid;

use super::invitations::invite_staff;
use super::license::{License, LicenseState, generate_license_code, list_licenses};
use super::staff::{claim_admin_seats, remove_staff_member};
use crate::auth::Role;
use crate::codes::format_code;
use crate::http::validation::normalize_email;

const MAX_NAME_LENGTH: usize = 200;

#[derive(Subcommand)]
pub enum LicenseCommand {
    /// Create an institution with its license, and invite its admin
    Create(CreateArguments),
    /// Change a license's seats, state or end date
    Update(UpdateArguments),
    /// Invite another admin, or send an admin's invitation again
    InviteAdmin {
        /// ID from `license list`
        institution_id: Uuid,
        #[command(flatten)]
        admin: AdminArguments,
    },
    /// Make an admin a learner, and pass their classes and published lessons to the institution
    RemoveAdmin {
        /// ID from `license list`
        institution_id: Uuid,
        /// Address of the admin's account
        #[arg(long, value_parser = parse_admin_email)]
        admin_email: String,
    },
    /// List every license
    List,
}

#[derive(Args)]
pub struct CreateArguments {
    /// Name of the institution
    #[arg(long, value_parser = parse_name)]
    name: String,
    /// Number of people, educators included
    #[arg(long, value_parser = value_parser!(i32).range(1..))]
    seats: i32,
    #[arg(long, default_value = "trial")]
    state: LicenseState,
    /// Last day of the license, as YYYY-MM-DD in UTC
    #[arg(long, value_parser = parse_end_of_day)]
    ends_on: DateTime<Utc>,
    #[command(flatten)]
    admin: AdminArguments,
}

#[derive(Args)]
pub struct UpdateArguments {
    /// ID from `license list`
    institution_id: Uuid,
    /// A count below the seats in use removes nobody, and admits nobody
    #[arg(long, value_parser = value_parser!(i32).range(1..), required_unless_present_any = ["state", "ends_on"])]
    seats: Option<i32>,
    #[arg(long)]
    state: Option<LicenseState>,
    /// Last day of the license, as YYYY-MM-DD in UTC
    #[arg(long, value_parser = parse_end_of_day)]
    ends_on: Option<DateTime<Utc>>,
}

#[derive(Args)]
pub struct AdminArguments {
    /// Address that receives the admin's invitation
    #[arg(long, value_parser = parse_admin_email)]
    admin_email: String,
    /// Address of the web app, for the invitation's link
    #[arg(long, env)]
    public_url: Url,
}

impl LicenseCommand {
    /// Returns a table of the licenses that the command concerns.
    pub async fn run(self, pool: &PgPool) -> anyhow::Result<String> {
        let institution_id = match self {
            Self::Create(arguments) => Some(create_license(pool, arguments).await?),
            Self::Update(arguments) => Some(update_license(pool, arguments).await?),
            Self::InviteAdmin {
                institution_id,
                admin,
            } => {
                let mut transaction = pool.begin().await?;
                invite_staff(
                    &mut transaction,
                    &admin.public_url,
                    institution_id,
                    &admin.admin_email,
                    Role::Admin,
                )
                .await
                .with_context(|| format!("cannot invite to institution {institution_id}"))?;
                transaction.commit().await?;
                Some(institution_id)
            }
            Self::RemoveAdmin {
                institution_id,
                admin_email,
            } => {
                remove_admin(pool, institution_id, &admin_email).await?;
                Some(institution_id)
            }
            Self::List => None,
        };
        Ok(format_table(&list_licenses(pool, institution_id).await?))
    }
}

async fn create_license(pool: &PgPool, arguments: CreateArguments) -> anyhow::Result<Uuid> {
    ensure!(arguments.ends_on > Utc::now(), "--ends-on is in the past");
    let mut transaction = pool.begin().await?;
    let institution_id = sqlx::query_scalar!(
        "WITH institution AS (INSERT INTO institutions (name) VALUES ($1) RETURNING id)
         INSERT INTO licenses (institution_id, seats, state, ends_at, code)
         SELECT id, $2, $3, $4, $5 FROM institution RETURNING institution_id",
        arguments.name,
        arguments.seats,
        arguments.state as LicenseState,
        arguments.ends_on,
        generate_license_code(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    let admin = arguments.admin;
    invite_staff(
        &mut transaction,
        &admin.public_url,
        institution_id,
        &admin.admin_email,
        Role::Admin,
    )
    .await?;
    transaction.commit().await?;
    Ok(institution_id)
}

async fn update_license(pool: &PgPool, arguments: UpdateArguments) -> anyhow::Result<Uuid> {
    let institution_id = sqlx::query_scalar!(
        "UPDATE licenses
         SET seats = coalesce($2, seats), state = coalesce($3, state), ends_at = coalesce($4, ends_at)
         WHERE institution_id = $1 RETURNING institution_id",
        arguments.institution_id,
        arguments.seats,
        arguments.state as Option<LicenseState>,
        arguments.ends_on,
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("no institution has the ID {}", arguments.institution_id))?;
    claim_admin_seats(pool, institution_id).await?;
    Ok(institution_id)
}

async fn remove_admin(pool: &PgPool, institution_id: Uuid, email: &str) -> anyhow::Result<()> {
    let admins = sqlx::query!(
        "SELECT id, email FROM users WHERE institution_id = $1 AND role = 'admin' ORDER BY email",
        institution_id,
    )
    .fetch_all(pool)
    .await?;
    let Some(admin) = admins.iter().find(|admin| admin.email == email) else {
        let admin_emails: Vec<_> = admins.into_iter().map(|admin| admin.email).collect();
        bail!(
            "{email} is not among the admins of institution {institution_id}: [{}]",
            admin_emails.join(", ")
        );
    };
    remove_staff_member(pool, institution_id, admin.id, Role::Admin).await?;
    Ok(())
}

fn format_table(licenses: &[License]) -> String {
    let format_row = |[id, state, seats, ends_on, code, name]: [&str; 6]| {
        format!("{id:36}  {state:7}  {seats:>11}  {ends_on:10}  {code:14}  {name}\n")
    };
    let mut table = format_row([
        "INSTITUTION ID",
        "STATE",
        "SEATS",
        "ENDS ON",
        "CODE",
        "NAME",
    ]);
    for license in licenses {
        table += &format_row([
            &license.institution_id.to_string(),
            &format!("{:?}", license.state).to_lowercase(),
            &format!("{}/{}", license.used_seats, license.seats),
            &license.ends_at.date_naive().to_string(),
            &format_code(&license.code),
            &license.institution_name,
        ]);
    }
    table
}

fn parse_name(value: &str) -> anyhow::Result<String> {
    let name = value.trim();
    let is_valid = (1..=MAX_NAME_LENGTH).contains(&name.chars().count());
    ensure!(is_valid, "expected 1 to {MAX_NAME_LENGTH} characters");
    Ok(name.to_owned())
}

fn parse_end_of_day(value: &str) -> anyhow::Result<DateTime<Utc>> {
    let date: NaiveDate = value.parse().context("expected YYYY-MM-DD")?;
    let end_of_day = date
        .and_hms_opt(23, 59, 59)
        .context("date is out of range")?;
    Ok(end_of_day.and_utc())
}

fn parse_admin_email(value: &str) -> anyhow::Result<String> {
    let email = normalize_email(value);
    ensure!(parse_email(&email).is_ok(), "expected an email address");
    Ok(email)
}
