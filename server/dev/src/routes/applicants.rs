use axum::extract::State;
use gaan_server::{
    domain::money::PositiveMoney,
    http::{ApiResult, Json},
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    DevState,
    applicants::{create_applicant, create_application_request},
    borrowers::generate_phone,
};

/// With only a name, the application is approved at once.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ApplicantOptions {
    full_name: String,
    id_number: Option<String>,
    monthly_income: Option<PositiveMoney>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct CreatedApplicant {
    user_id: Uuid,
    phone: String,
    token: String,
}

pub(super) async fn submit_application(
    State(state): State<DevState>,
    Json(options): Json<ApplicantOptions>,
) -> ApiResult<Json<CreatedApplicant>> {
    let mut request = create_application_request();
    request.full_name = options.full_name;
    request.id_number = options.id_number.unwrap_or(request.id_number);
    request.monthly_income = options.monthly_income.unwrap_or(request.monthly_income);
    let phone = generate_phone();
    let applicant = create_applicant(&state, &phone, request).await?;
    Ok(Json(CreatedApplicant {
        user_id: applicant.user_id,
        phone,
        token: applicant.token,
    }))
}
