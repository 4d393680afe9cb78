//! Joins the features' routes and adds the middleware.

use std::time::Duration;

use axum::{
    Router,
    extract::DefaultBodyLimit,
    http::{HeaderName, Method, StatusCode, header},
};
use tower_http::{cors::CorsLayer, timeout::TimeoutLayer};
use utoipa::openapi::OpenApi;

use super::{
    ApiError, Session,
    errors::{METHOD_NOT_ALLOWED, NOT_FOUND},
    openapi::complete_document,
};
use crate::{AppState, feature::describe_application};

/// Upload routes raise this with their own `DefaultBodyLimit` layer.
const MAX_BODY_BYTES: usize = 32 * 1024;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// Serve it with `ConnectInfo<SocketAddr>`, which the per-address rate limit reads.
pub fn build_router(state: &AppState) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(state.settings.cors_origins.clone())
        .allow_methods([
            Method::GET,
            Method::POST,
            Method::PUT,
            Method::PATCH,
            Method::DELETE,
        ])
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            HeaderName::from_static("idempotency-key"),
        ])
        .max_age(Duration::from_secs(3600));
    Router::from(describe_application().routes)
        .fallback(reject_unknown_path)
        .method_not_allowed_fallback(reject_unknown_method)
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::SERVICE_UNAVAILABLE,
            REQUEST_TIMEOUT,
        ))
        .layer(cors)
        .with_state(state.clone())
}

pub fn build_openapi_document() -> OpenApi {
    let application = describe_application();
    complete_document(application.routes.into_openapi(), &application.error_codes)
}

async fn reject_unknown_path(_: Session) -> ApiError {
    NOT_FOUND.with_detail("no route has this path")
}

async fn reject_unknown_method(_: Session, method: Method) -> ApiError {
    METHOD_NOT_ALLOWED.with_detail(format!("this path has no {method} route"))
}
