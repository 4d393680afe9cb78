use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::EMAIL_INVALID;
use crate::{
    domain::language::Language,
    http::ApiResult,
    kyc::{PersonalData, find_application},
};

const MAX_EMAIL_LENGTH: usize = 254;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    phone: String,
    #[schema(required)]
    email: Option<String>,
    /// The language of notifications and email.
    language: Language,
    is_push_enabled: bool,
    is_email_enabled: bool,
    /// Null until the borrower applies.
    #[schema(required)]
    personal_data: Option<PersonalData>,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileUpdate {
    /// An empty string removes the address.
    email: Option<String>,
    language: Option<Language>,
    is_push_enabled: Option<bool>,
    is_email_enabled: Option<bool>,
}

pub async fn load_profile(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Profile> {
    let user = sqlx::query!(
        r#"SELECT phone AS "phone!", email, language AS "language: Language", is_push_enabled, is_email_enabled
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let application = find_application(connection, user_id).await?;
    Ok(Profile {
        phone: user.phone,
        email: user.email,
        language: user.language,
        is_push_enabled: user.is_push_enabled,
        is_email_enabled: user.is_email_enabled,
        personal_data: application.map(|application| application.personal_data),
    })
}

pub(super) async fn save_profile_update(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    update: &ProfileUpdate,
) -> ApiResult<()> {
    let email = update.email.as_deref().map(str::trim);
    if email.is_some_and(|email| !email.is_empty() && !is_deliverable_email(email)) {
        return Err(EMAIL_INVALID.for_field("email", "email is not an address with a domain"));
    }
    sqlx::query!(
        "UPDATE users SET email = nullif(coalesce($2, email), ''), language = coalesce($3, language),
             is_push_enabled = coalesce($4, is_push_enabled), is_email_enabled = coalesce($5, is_email_enabled)
         WHERE id = $1",
        user_id,
        email,
        update.language as Option<Language>,
        update.is_push_enabled,
        update.is_email_enabled,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Uses the mailer's parser, so that a stored address can always be sent to.
fn is_deliverable_email(text: &str) -> bool {
    text.len() <= MAX_EMAIL_LENGTH
        && text
            .parse::<lettre::Address>()
            .is_ok_and(|address| address.domain().contains('.'))
}
