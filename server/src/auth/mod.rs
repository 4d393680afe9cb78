//! Sign-in by one-time code, sessions, and the PIN.

mod address_limit;
mod cleanup;
mod code;
pub mod errors;
mod pin;
mod queries;
mod routes;
mod session;

pub use code::{CodePurpose, CodeSent, parse_phone_field, send_code, verify_code};
pub use pin::{Pin, hash_new_pin, store_pin_hash, verify_pin};
pub use queries::{KycStatus, find_or_create_user};
pub use session::{Role, Session, authenticate_token, create_session, revoke_sessions};
pub(crate) use session::{authenticate_with_loader, start_session_loader};
use utoipa_axum::{router::UtoipaMethodRouterExt, routes};

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::request_code).layer(address_limit::build_address_limit()))
        .with_routes(routes!(routes::sign_in).layer(address_limit::build_address_limit()))
        .with_routes(routes!(routes::sign_out))
        .with_routes(routes!(routes::get_current_user))
        .with_recurring_job(&cleanup::DeleteExpiredCredentials)
}
