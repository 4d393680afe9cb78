//! Joins the features' routes.

use axum::{Router, http::Method};
use utoipa::openapi::OpenApi;

use super::{
    ApiError, Session,
    errors::{METHOD_NOT_ALLOWED, NOT_FOUND},
    middleware::add_middleware,
    openapi::complete_document,
};
use crate::{AppState, feature::describe_application};

/// Serve it with `ConnectInfo<SocketAddr>`, which the per-address rate limit reads.
pub fn build_router(state: &AppState) -> Router {
    let router = Router::from(describe_application().routes)
        .fallback(reject_unknown_path)
        .method_not_allowed_fallback(reject_unknown_method);
    add_middleware(router, state).with_state(state.clone())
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
