//! What every route shares: errors, extractors, paging and the router.

mod client_address;
mod error;
pub mod errors;
mod extract;
mod middleware;
mod openapi;
mod page;
mod refusal;
mod roles;
mod router;
mod serve;
mod time_cursor;

pub use client_address::ClientAddress;
pub use error::{ApiError, ApiResult, ErrorCode, FieldError};
pub use extract::{Json, Path, Query, ValidJson, convert_body_rejection, convert_json_error};
pub use page::{Page, PageQuery};
pub use refusal::Refusal;
pub use roles::{Agent, Borrower, Cashier};
pub use router::{build_openapi_document, build_router};
pub use serve::serve_router;
pub use time_cursor::TimeCursor;

pub use crate::auth::Session;
