//! One thread per borrower, shared with every agent. The agents' routes are in `agent`.

pub mod errors;
mod messages;
mod participant;
mod photos;
mod queue;
mod request;
mod routes;
mod send;
mod status;
mod thread;

pub use messages::{ChatMessage, list_messages};
pub use participant::Participant;
pub use photos::{ChatPhoto, store_chat_photo};
pub use queue::{
    QueueFilter, QueueMeasurement, ThreadSummary, list_queue, load_thread_summaries, measure_queue,
};
pub use request::SendMessageRequest;
pub use send::send_message;
pub use status::{ChatStatus, ThreadPosition, load_status, mark_messages_read, publish_typing};
pub use thread::{
    close_thread, dequeue_thread, publish_queue_change, release_claim, take_over_thread,
};
use utoipa_axum::{router::UtoipaMethodRouterExt, routes};

use crate::{feature::Feature, photo::build_upload_limit};

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::get_chat_status))
        .with_routes(routes!(
            routes::list_chat_messages,
            routes::send_chat_message
        ))
        .with_routes(routes!(routes::mark_chat_read))
        .with_routes(routes!(routes::send_chat_typing))
        .with_routes(routes!(routes::upload_chat_photo).layer(build_upload_limit()))
        .with_routes(routes!(routes::get_chat_photo))
        .with_job::<photos::DeleteUnsentPhoto>()
}
