//! The layers around every route.

use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{HeaderName, HeaderValue, Method, StatusCode, header},
    middleware::from_fn_with_state,
    response::IntoResponse,
};
use tower::ServiceBuilder;
use tower_http::{
    catch_panic::CatchPanicLayer,
    cors::CorsLayer,
    request_id::PropagateRequestIdLayer,
    set_header::SetResponseHeaderLayer,
    timeout::TimeoutLayer,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use uuid::Uuid;

use super::{ApiError, client_address::attach_client_address};
use crate::{AppState, health::record_request_metrics};

/// Upload routes raise this with their own `DefaultBodyLimit` layer.
const MAX_BODY_BYTES: usize = 32 * 1024;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

pub(super) fn add_middleware(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let trusted_proxy_count = state.settings.trusted_proxy_count;
    let trace = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    let layers = ServiceBuilder::new()
        .map_request(assign_request_id)
        .map_request(move |request| attach_client_address(request, trusted_proxy_count))
        .layer(PropagateRequestIdLayer::new(REQUEST_ID_HEADER))
        .layer(trace)
        .layer(build_cors(state))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(from_fn_with_state(state.clone(), record_request_metrics))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::internal("handler panicked").into_response()
        }))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::SERVICE_UNAVAILABLE,
            REQUEST_TIMEOUT,
        ))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));
    router.layer(layers)
}

/// Replaces any id from the client, whose text would otherwise reach the logs.
fn assign_request_id(mut request: Request) -> Request {
    let request_id = HeaderValue::try_from(Uuid::now_v7().to_string()).expect("a UUID is ASCII");
    request.headers_mut().insert(REQUEST_ID_HEADER, request_id);
    request
}

/// Records the route's pattern, because a path or a query can hold personal data.
fn create_request_span(request: &Request) -> Span {
    let id = request
        .headers()
        .get(REQUEST_ID_HEADER)
        .and_then(|value| value.to_str().ok());
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", id, method = request.method().as_str(), route)
}

fn build_cors(state: &AppState) -> CorsLayer {
    CorsLayer::new()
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
        .max_age(Duration::from_secs(3600))
}
