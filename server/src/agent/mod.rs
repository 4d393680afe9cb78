//! The Agent Console's API. Each view of personal data and each decision is in the audit log.

mod account_move;
mod audit;
mod case;
mod decision;
pub mod errors;
mod freeze;
mod overview;
mod review;
mod routes;
mod search;

use utoipa_axum::{router::UtoipaMethodRouterExt, routes};

use crate::{feature::Feature, photo::build_upload_limit};

pub fn describe_feature() -> Feature {
    use routes::{borrower, queue, review, thread};

    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(queue::get_workload))
        .with_routes(routes!(queue::list_chat_queue))
        .with_routes(routes!(queue::get_thread))
        .with_routes(routes!(queue::take_over_thread))
        .with_routes(routes!(queue::release_thread))
        .with_routes(routes!(queue::close_thread))
        .with_routes(routes!(thread::get_thread_status))
        .with_routes(routes!(
            thread::list_thread_messages,
            thread::send_thread_message
        ))
        .with_routes(routes!(thread::mark_thread_read))
        .with_routes(routes!(thread::send_thread_typing))
        .with_routes(routes!(thread::upload_thread_photo).layer(build_upload_limit()))
        .with_routes(routes!(borrower::find_borrowers))
        .with_routes(routes!(borrower::get_borrower_overview))
        .with_routes(routes!(borrower::get_borrower_photo))
        .with_routes(routes!(borrower::list_audit_entries))
        .with_routes(routes!(borrower::freeze_borrower))
        .with_routes(routes!(borrower::unfreeze_borrower))
        .with_routes(routes!(review::list_review_queue))
        .with_routes(routes!(review::get_review))
        .with_routes(routes!(review::approve_review))
        .with_routes(routes!(review::reject_review))
        .with_routes(routes!(review::move_existing_account))
}
