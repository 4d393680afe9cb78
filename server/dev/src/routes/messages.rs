use axum::extract::State;
use gaan_server::{
    auth::parse_phone_field,
    http::{ApiResult, Json, Query},
    providers::Email,
};
use serde::Deserialize;

use super::Items;
use crate::{DevState, fakes::Sms};

#[derive(Deserialize)]
pub struct SmsQuery {
    phone: Option<String>,
}

pub(super) async fn list_sms(
    State(state): State<DevState>,
    Query(query): Query<SmsQuery>,
) -> ApiResult<Json<Items<Sms>>> {
    let mut items = state.fakes.sms.list_messages();
    if let Some(phone) = query.phone {
        let phone = parse_phone_field("phone", &phone)?;
        items.retain(|sms| sms.phone == phone.as_str());
    }
    Ok(Json(Items { items }))
}

pub(super) async fn list_emails(State(state): State<DevState>) -> Json<Items<Email>> {
    Json(Items {
        items: state.fakes.email.list_messages(),
    })
}
