//! Finds borrowers by the start of a phone number, or by the starts of their name's words.

use serde::Serialize;
use sqlx::{PgConnection, PgPool};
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

/// Finds the words in their order with any spacing ("delacruz" for "Dela Cruz"), then in any order.
async fn search_by_name(pool: &PgPool, name: &str) -> sqlx::Result<Vec<BorrowerMatch>> {
    let mut connection = pool.acquire().await?;
    let mut words = sqlx::query_scalar!(r#"SELECT split_name($1) AS "words!""#, name)
        .fetch_one(&mut *connection)
        .await?;
    let joined_words = words.concat();
    // The longest word is likely to have the fewest index entries.
    words.sort_by_key(String::len);
    let Some((longest_word, other_words)) = words.split_last() else {
        return Ok(Vec::new());
    };

    let mut user_ids = find_users_by_term(&mut connection, &joined_words, &[]).await?;
    if user_ids.len() < MAX_RESULT_COUNT as usize && !other_words.is_empty() {
        user_ids.extend(find_users_by_term(&mut connection, longest_word, other_words).await?);
    }
    sqlx::query_as!(
        BorrowerMatch,
        r#"SELECT id, full_name, phone AS "phone!", kyc_status AS "kyc_status: _" FROM users
           WHERE id = ANY((SELECT $1::uuid[])::uuid[]) AND phone IS NOT NULL ORDER BY full_name, phone LIMIT $2"#,
        &user_ids,
        MAX_RESULT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await
}

/// `term_prefix` and `word_prefixes` hold only the letters a to z.
async fn find_users_by_term(
    connection: &mut PgConnection,
    term_prefix: &str,
    word_prefixes: &[String],
) -> sqlx::Result<Vec<Uuid>> {
    let patterns: Vec<_> = word_prefixes
        .iter()
        .map(|word| format!("% {word}%"))
        .collect();
    // `{` is the character after `z`.
    sqlx::query_scalar!(
        "SELECT user_id FROM name_terms WHERE term >= $1 AND term < $1 || '{' AND words LIKE ALL($2)
         ORDER BY term LIMIT $3",
        term_prefix,
        &patterns,
        MAX_RESULT_COUNT,
    )
    .fetch_all(connection)
    .await
}
