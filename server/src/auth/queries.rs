use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Role;
use crate::domain::phone::MobileNumber;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum KycStatus {
    Pending,
    Approved,
    Review,
    Rejected,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrentUser {
    id: Uuid,
    role: Role,
    /// A borrower's first name, or a staff member's name.
    #[schema(required)]
    display_name: Option<String>,
    #[schema(required)]
    initials: Option<String>,
    /// Null until a borrower applies, and for staff.
    #[schema(required)]
    kyc_status: Option<KycStatus>,
    /// Present for a cashier.
    #[schema(required)]
    store_name: Option<String>,
}

/// A new user is a borrower. Staff are added by the operator commands.
pub async fn find_or_create_user(
    executor: impl PgExecutor<'_>,
    phone: &MobileNumber,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, phone, role, created_at) VALUES ($1, $2, 'borrower', $3)
         ON CONFLICT (phone) DO UPDATE SET role = users.role RETURNING id",
        Uuid::now_v7(),
        phone.as_str(),
        now,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn load_current_user(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<CurrentUser> {
    let row = sqlx::query!(
        r#"SELECT role AS "role: Role", full_name, kyc_status AS "kyc_status: KycStatus", stores.name AS "store_name?"
           FROM users LEFT JOIN stores ON stores.id = store_id WHERE users.id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await?;
    let full_name = row.full_name.as_deref();
    Ok(CurrentUser {
        id: user_id,
        role: row.role,
        display_name: full_name.map(crate::domain::display_name::extract_first_name),
        initials: full_name.map(crate::domain::display_name::extract_initials),
        kyc_status: row.kyc_status,
        store_name: row.store_name,
    })
}
