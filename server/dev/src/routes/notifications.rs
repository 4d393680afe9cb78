use axum::Router;

use crate::DevState;

pub(super) fn build_routes() -> Router<DevState> {
    Router::new()
}
