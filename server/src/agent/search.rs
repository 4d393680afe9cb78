//! Finds borrowers by the start of a phone number, or by the starts of their name's words.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::KycStatus,
    http::{ApiResult, errors::FIELD_LENGTH_INVALID},
};

const MAX_RESULT_COUNT: i64 = 20;
const MAX_QUERY_LENGTH: usize = 100;
const MIN_NAME_LETTER_COUNT: usize = 2;
const MIN_PHONE_DIGIT_COUNT: usize = 3;
const PHONE_LENGTH: usize = 13;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BorrowerMatch {
    pub id: Uuid,
    full_name: Option<String>,
    phone: String,
    kyc_status: Option<KycStatus>,
}

/// A `query` that is too short to narrow the search matches nobody.
pub(super) async fn search_borrowers(pool: &PgPool, query: &str) -> ApiResult<Vec<BorrowerMatch>> {
    if query.chars().count() > MAX_QUERY_LENGTH {
        let detail = format!("query exceeds {MAX_QUERY_LENGTH} characters");
        return Err(FIELD_LENGTH_INVALID.for_field("query", detail));
    }
    let letters = query.chars().filter(|character| character.is_alphabetic());
    if letters.count() >= MIN_NAME_LETTER_COUNT {
        return Ok(search_by_name(pool, query).await?);
    }
    match extract_phone_prefix(query) {
        Some(prefix) => Ok(search_by_phone(pool, &prefix).await?),
        None => Ok(Vec::new()),
    }
}

/// Accepts an incomplete number, which `MobileNumber::parse` refuses.
fn extract_phone_prefix(query: &str) -> Option<String> {
    let digits: String = query.chars().filter(char::is_ascii_digit).collect();
    let digits = digits.trim_start_matches('0');
    let digits = digits.strip_prefix("63").unwrap_or(digits);
    let digits = digits.trim_start_matches('0');
    (digits.len() >= MIN_PHONE_DIGIT_COUNT).then(|| format!("+63{digits}"))
}

/// A range uses the unique index under every collation, and `LIKE` does not.
async fn search_by_phone(pool: &PgPool, prefix: &str) -> sqlx::Result<Vec<BorrowerMatch>> {
    sqlx::query_as!(
        BorrowerMatch,
        r#"SELECT id, full_name, phone AS "phone!", kyc_status AS "kyc_status: _" FROM users
           WHERE phone BETWEEN $1 AND $2 AND role = 'borrower' ORDER BY phone LIMIT $3"#,
        format!("{prefix:0<PHONE_LENGTH$}"),
        format!("{prefix:9<PHONE_LENGTH$}"),
        MAX_RESULT_COUNT,
    )
    .fetch_all(pool)
    .await
}

/// Limits before it sorts, so that a common name does not sort all of its matches.
async fn search_by_name(pool: &PgPool, name: &str) -> sqlx::Result<Vec<BorrowerMatch>> {
    sqlx::query_as!(
        BorrowerMatch,
        r#"SELECT id AS "id!", full_name, phone AS "phone!", kyc_status AS "kyc_status: _" FROM (
               SELECT id, full_name, phone, kyc_status FROM users
               WHERE role = 'borrower' AND phone IS NOT NULL AND split_name(full_name) @@ (
                   SELECT to_tsquery('simple', string_agg(word || ':*', ' & '))
                   FROM unnest(tsvector_to_array(split_name($1))) AS word
               )
               LIMIT $2
           ) AS matches ORDER BY full_name, phone"#,
        name,
        MAX_RESULT_COUNT,
    )
    .fetch_all(pool)
    .await
}
