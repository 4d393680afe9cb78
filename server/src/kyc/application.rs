//! Reads a stored application.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    auth::KycStatus,
    domain::{
        identifier::normalize_identifier,
        kyc::{
            Citizenship, Coordinates, IdType, IncomeSource, KycReason, ScoreFactor,
            calculate_credit_limit, find_locality,
        },
        money::Money,
        pricing::Grade,
    },
    secrets::Secrets,
};

const MAX_DUPLICATE_COUNT: i64 = 10;

/// What the borrower entered. The province and locality are null for a residence outside the Philippines.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonalData {
    pub full_name: String,
    pub birth_date: NaiveDate,
    pub citizenship: Citizenship,
    #[schema(required)]
    pub province_code: Option<&'static str>,
    #[schema(required)]
    pub province_name: Option<&'static str>,
    #[schema(required)]
    pub locality_code: Option<String>,
    #[schema(required)]
    pub locality_name: Option<&'static str>,
    pub id_type: IdType,
    #[schema(example = "•••• 3456")]
    pub id_number_masked: String,
    pub monthly_income: Money,
    pub income_source: IncomeSource,
    pub employer: String,
    /// Null if the applicant declined, which flags the profile.
    #[schema(required)]
    pub location: Option<Coordinates>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    pub user_id: Uuid,
    pub status: KycStatus,
    pub personal_data: PersonalData,
    /// Why the application went to review or was refused.
    pub reasons: Vec<KycReason>,
    /// What the rejecting agent wrote to the applicant.
    #[schema(required)]
    pub rejection_note: Option<String>,
    pub grade: Grade,
    pub score_factors: Vec<ScoreFactor>,
    /// The scorecard's limit.
    pub suggested_limit: Money,
    /// The granted limit. Null unless approved.
    #[schema(required)]
    pub credit_limit: Option<Money>,
    pub submitted_at: DateTime<Utc>,
}

pub async fn find_application(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<Application>> {
    let row = sqlx::query!(
        r#"SELECT full_name AS "full_name!", kyc_status AS "status!: KycStatus", birth_date,
               citizenship AS "citizenship: Citizenship", locality_code, id_type AS "id_type: IdType",
               id_number_masked, monthly_income AS "monthly_income: Money",
               income_source AS "income_source: IncomeSource", employer, latitude, longitude,
               profiles.grade AS "grade: Grade", score_factors AS "score_factors: Vec<ScoreFactor>",
               reasons AS "reasons: Vec<KycReason>", rejection_note, submitted_at,
               credit_limit AS "credit_limit?: Money"
           FROM profiles JOIN users ON users.id = user_id LEFT JOIN credit_accounts USING (user_id)
           WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?;
    let Some(row) = row else { return Ok(None) };

    let (province, locality) = row.locality_code.as_deref().and_then(find_locality).unzip();
    let personal_data = PersonalData {
        full_name: row.full_name,
        birth_date: row.birth_date,
        citizenship: row.citizenship,
        province_code: province.map(|province| province.code.as_str()),
        province_name: province.map(|province| province.name.as_str()),
        locality_code: row.locality_code,
        locality_name: locality.map(|locality| locality.name.as_str()),
        id_type: row.id_type,
        id_number_masked: row.id_number_masked,
        monthly_income: row.monthly_income,
        income_source: row.income_source,
        employer: row.employer,
        location: row
            .latitude
            .zip(row.longitude)
            .map(|(latitude, longitude)| Coordinates {
                latitude,
                longitude,
            }),
    };
    Ok(Some(Application {
        user_id,
        status: row.status,
        personal_data,
        reasons: row.reasons,
        rejection_note: row.rejection_note,
        grade: row.grade,
        score_factors: row.score_factors,
        suggested_limit: calculate_credit_limit(row.monthly_income, row.grade),
        credit_limit: row.credit_limit,
        submitted_at: row.submitted_at,
    }))
}

/// Other users whose application has the same ID number, the approved one first.
pub async fn list_duplicate_user_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT other.user_id FROM profiles AS own JOIN profiles AS other USING (id_number_hash)
         WHERE own.user_id = $1 AND other.user_id <> $1
         ORDER BY other.is_approved DESC, other.submitted_at DESC LIMIT $2",
        user_id,
        MAX_DUPLICATE_COUNT,
    )
    .fetch_all(executor)
    .await
}

/// Leaves out the ID type, so that choosing another type does not hide a duplicate.
pub fn hash_id_number(secrets: &Secrets, id_number: &str) -> Vec<u8> {
    secrets.hash_for_lookup("id_number", &normalize_identifier(id_number))
}

pub async fn matches_id_on_file(
    state: &AppState,
    user_id: Uuid,
    id_number: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM profiles WHERE user_id = $1 AND id_number_hash = $2) AS "exists!""#,
        user_id,
        hash_id_number(&state.secrets, id_number),
    )
    .fetch_one(&state.pool)
    .await
}
