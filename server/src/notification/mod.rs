//! Notifications: stored once, then shown in the inbox, pushed until acknowledged, and emailed.

mod create;
mod email;
mod kind;
mod push;
mod queries;
mod reminders;
mod routes;
mod templates;
mod text;

pub use create::{Notification, create_notification, publish_notification, store_notification};
pub use kind::NotificationKind;
pub use reminders::{UnpaidDueDate, list_unpaid_due_dates};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::list_notifications))
        .with_routes(routes!(routes::list_undelivered_notifications))
        .with_routes(routes!(routes::acknowledge_notifications))
        .with_routes(routes!(routes::mark_notifications_read))
        .with_routes(routes!(routes::list_reminders))
        .with_job::<email::EmailNotification>()
        .with_recurring_job(&push::RetryPushes)
}
