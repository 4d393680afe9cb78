//! Creates a signed-in agent or cashier without the operator commands.

use gaan_server::{
    auth::{Role, create_session},
    http::{ApiResult, errors::FIELD_INVALID},
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{DevState, borrowers::generate_phone};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StaffOptions {
    pub role: Role,
    /// For a cashier. The default is the oldest store with a 0% deal.
    pub store_id: Option<Uuid>,
    pub full_name: Option<String>,
    /// Random if absent.
    pub phone: Option<String>,
}

impl StaffOptions {
    pub fn new(role: Role) -> Self {
        Self {
            role,
            store_id: None,
            full_name: None,
            phone: None,
        }
    }
}

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TestStaff {
    pub user_id: Uuid,
    pub store_id: Option<Uuid>,
    pub phone: String,
    pub token: String,
}

pub async fn create_staff(state: &DevState, options: StaffOptions) -> ApiResult<TestStaff> {
    let app = &state.app;
    let (store_id, default_name) = match (options.role, options.store_id) {
        (Role::Borrower, _) => {
            return Err(FIELD_INVALID.for_field("role", "role is not agent or cashier"));
        }
        (Role::Agent, _) => (None, "Paolo Reyes"),
        (Role::Cashier, Some(store_id)) => (Some(store_id), "Liza Mendoza"),
        (Role::Cashier, None) => (Some(find_default_store(state).await?), "Liza Mendoza"),
    };
    let user_id = Uuid::now_v7();
    let phone = options.phone.unwrap_or_else(generate_phone);
    sqlx::query(
        "INSERT INTO users (id, phone, role, full_name, store_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)",
    )
    .bind(user_id)
    .bind(&phone)
    .bind(options.role)
    .bind(options.full_name.as_deref().unwrap_or(default_name))
    .bind(store_id)
    .bind(app.now())
    .execute(&app.pool)
    .await?;
    Ok(TestStaff {
        user_id,
        store_id,
        phone,
        token: create_session(app, user_id).await?,
    })
}

async fn find_default_store(state: &DevState) -> ApiResult<Uuid> {
    sqlx::query_scalar(
        "SELECT store_id FROM deals WHERE monthly_rate = 0 AND down_payment_rate = 0 ORDER BY id LIMIT 1",
    )
    .fetch_optional(&state.app.pool)
    .await?
    .ok_or_else(|| FIELD_INVALID.for_field("storeId", "storeId is missing and no store has a 0% deal"))
}
