//! The `/dev` routes, which need no token.

mod applicants;
mod clock;
mod gateway;
mod messages;
mod notifications;
mod people;
mod purchases;
mod qr;
mod settings;

use axum::{
    Router,
    routing::{get, post},
};
use serde::Serialize;
use tower_http::cors::CorsLayer;

use crate::DevState;

#[derive(Serialize)]
struct Items<T> {
    items: Vec<T>,
}

/// The production routes and the `/dev` routes, open to every browser origin.
pub fn build_dev_router(state: &DevState) -> Router {
    Router::new()
        .route("/dev/applicants", post(applicants::submit_application))
        .route("/dev/borrowers", post(people::create_borrower))
        .route("/dev/clock", get(clock::get_clock).post(clock::set_clock))
        .route("/dev/emails", get(messages::list_emails))
        .route("/dev/gateway/events", post(gateway::send_event))
        .route("/dev/gateway/transactions", get(gateway::list_transactions))
        .route("/dev/logins", get(people::list_logins))
        .route(
            "/dev/settings",
            get(settings::get_settings).post(settings::update_settings),
        )
        .route("/dev/sms", get(messages::list_sms))
        .route("/dev/staff", post(people::create_staff_member))
        .merge(purchases::build_routes())
        .merge(notifications::build_routes())
        .merge(qr::build_routes())
        .with_state(state.clone())
        .merge(state.api_router.clone())
        .layer(CorsLayer::very_permissive())
}
