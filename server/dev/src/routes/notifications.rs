use axum::{Router, extract::State, routing::post};
use chrono::DateTime;
use gaan_server::{
    borrower::BorrowerTransaction,
    domain::calendar::{add_months, to_business_date},
    http::{ApiResult, Json, errors::NOT_FOUND},
    notification::{create_notification, list_unpaid_due_dates},
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::DevState;

#[derive(Deserialize)]
struct ReminderRequest {
    /// The default is the borrower who signed in last.
    phone: Option<String>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct EmittedReminder {
    loan_id: Uuid,
}

pub(super) fn build_routes() -> Router<DevState> {
    Router::new().route("/dev/reminders", post(emit_reminder))
}

/// Reminds a borrower of their earliest unpaid installment, whatever the day and hour.
async fn emit_reminder(
    State(state): State<DevState>,
    Json(request): Json<ReminderRequest>,
) -> ApiResult<Json<EmittedReminder>> {
    let user_id: Uuid = sqlx::query_scalar(
        "SELECT users.id FROM users LEFT JOIN sessions ON user_id = users.id
         WHERE role = 'borrower' AND ($1::text IS NULL OR phone = $1)
         ORDER BY sessions.created_at DESC NULLS LAST LIMIT 1",
    )
    .bind(request.phone)
    .fetch_optional(&state.app.pool)
    .await?
    .ok_or_else(|| NOT_FOUND.with_detail("no borrower matches phone"))?;

    let mut transaction = BorrowerTransaction::begin(&state.app, user_id).await?;
    let today = transaction.today();
    let due_dates = to_business_date(DateTime::UNIX_EPOCH)..=add_months(today, 25);
    let unpaid_dates = list_unpaid_due_dates(transaction.connection(), user_id, due_dates).await?;
    let earliest = unpaid_dates
        .first()
        .ok_or_else(|| NOT_FOUND.with_detail("the borrower has no unpaid installment"))?;
    create_notification(&mut transaction, earliest.build_notification(today)).await?;
    transaction.commit().await?;
    Ok(Json(EmittedReminder {
        loan_id: earliest.loan_id,
    }))
}
