use axum::extract::State;
use gaan_server::http::{ApiResult, Json};
use serde::Serialize;

use super::Items;
use crate::{
    DevState,
    borrowers::{BorrowerOptions, TestBorrower, create_approved_borrower},
    staff::{StaffOptions, TestStaff, create_staff},
};

#[derive(Serialize, sqlx::FromRow)]
pub struct Login {
    label: String,
    phone: String,
    role: String,
    pin: Option<String>,
}

pub(super) async fn list_logins(State(state): State<DevState>) -> ApiResult<Json<Items<Login>>> {
    let query = sqlx::query_as(
        "SELECT label, phone, role, pin FROM dev.logins ORDER BY role <> 'borrower', id",
    );
    Ok(Json(Items {
        items: query.fetch_all(&state.app.pool).await?,
    }))
}

pub(super) async fn create_borrower(
    State(state): State<DevState>,
    Json(options): Json<BorrowerOptions>,
) -> ApiResult<Json<TestBorrower>> {
    Ok(Json(create_approved_borrower(&state, options).await?))
}

pub(super) async fn create_staff_member(
    State(state): State<DevState>,
    Json(options): Json<StaffOptions>,
) -> ApiResult<Json<TestStaff>> {
    Ok(Json(create_staff(&state, options).await?))
}
