use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::{
    queries::{self, NotificationResponse},
    reminders::{Reminder, list_upcoming_reminders},
};
use crate::{
    AppState,
    domain::language::Language,
    http::{ApiResult, Borrower, Json, Page, PageQuery, Query, ValidJson},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NotificationLanguageQuery {
    /// The default is the language in the user's profile.
    #[param(inline)]
    pub language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
pub struct UndeliveredNotifications {
    items: Vec<NotificationResponse>,
}

#[derive(Serialize, ToSchema)]
pub struct UpcomingReminders {
    items: Vec<Reminder>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct NotificationAcknowledgement {
    #[validate(length(max = 100))]
    ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationReadMark {
    id: Uuid,
    /// Also marks every older notification.
    #[serde(default)]
    includes_older: bool,
}

/// Returns the inbox, newest first.
#[utoipa::path(get, path = "/notifications", tag = "notifications", security(("borrower" = [])),
    params(PageQuery, NotificationLanguageQuery),
    responses((status = OK, body = Page<NotificationResponse>)))]
pub async fn list_notifications(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
    Query(query): Query<NotificationLanguageQuery>,
) -> ApiResult<Json<Page<NotificationResponse>>> {
    let (cursor, row_limit) = (page.parse_cursor()?, page.get_row_limit());
    let ids = queries::list_notification_ids(&state.pool, user_id, cursor, row_limit).await?;
    let items = queries::load_notifications(&state.pool, user_id, &ids, query.language).await?;
    Ok(Json(page.build_page(items, |item| item.id)))
}

/// Returns what the device should show now, newest first, until it is acknowledged.
#[utoipa::path(get, path = "/notifications/undelivered", tag = "notifications", security(("borrower" = [])),
    params(NotificationLanguageQuery),
    responses((status = OK, body = UndeliveredNotifications)))]
pub async fn list_undelivered_notifications(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Query(query): Query<NotificationLanguageQuery>,
) -> ApiResult<Json<UndeliveredNotifications>> {
    let ids = queries::list_undelivered_ids(&state.pool, user_id, state.now()).await?;
    let items = queries::load_notifications(&state.pool, user_id, &ids, query.language).await?;
    Ok(Json(UndeliveredNotifications { items }))
}

/// Records that the device received the notifications, which ends their retries.
#[utoipa::path(post, path = "/notifications/acknowledge", tag = "notifications", security(("borrower" = [])),
    request_body = NotificationAcknowledgement, responses((status = NO_CONTENT)))]
pub async fn acknowledge_notifications(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    ValidJson(body): ValidJson<NotificationAcknowledgement>,
) -> ApiResult<StatusCode> {
    queries::store_acknowledgements(&state.pool, user_id, &body.ids, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks notifications as read.
#[utoipa::path(post, path = "/notifications/read", tag = "notifications", security(("borrower" = [])),
    request_body = NotificationReadMark, responses((status = NO_CONTENT)))]
pub async fn mark_notifications_read(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Json(body): Json<NotificationReadMark>,
) -> ApiResult<StatusCode> {
    let first_id = if body.includes_older {
        Uuid::nil()
    } else {
        body.id
    };
    queries::store_read_marks(&state.pool, user_id, first_id..=body.id, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the coming reminders, earliest first, for the phone to schedule. Empty if push is off.
#[utoipa::path(get, path = "/reminders", tag = "notifications", security(("borrower" = [])),
    params(NotificationLanguageQuery),
    responses((status = OK, body = UpcomingReminders)))]
pub async fn list_reminders(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Query(query): Query<NotificationLanguageQuery>,
) -> ApiResult<Json<UpcomingReminders>> {
    let items = list_upcoming_reminders(&state, user_id, query.language).await?;
    Ok(Json(UpcomingReminders { items }))
}
