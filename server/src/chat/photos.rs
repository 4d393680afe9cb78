//! A photo is uploaded first, and a message then refers to it.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    http::{ApiResult, errors::NOT_FOUND},
    jobs::{Job, JobOutcome, enqueue_job},
    photo::{DeletePhoto, JpegResponse, UploadedPhoto, load_photo, sanitize_photo, store_photo},
};

const UNSENT_PHOTO_LIFETIME: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatPhoto {
    /// Send it in a message within an hour.
    photo_id: Uuid,
}

pub async fn store_chat_photo(
    state: &AppState,
    borrower_id: Uuid,
    upload: UploadedPhoto,
) -> ApiResult<ChatPhoto> {
    let photo_id = store_photo(state, borrower_id, &sanitize_photo(upload).await?).await?;
    let job = DeleteUnsentPhoto {
        borrower_id,
        photo_id,
    };
    enqueue_job(&state.pool, job, state.now() + UNSENT_PHOTO_LIFETIME).await?;
    Ok(ChatPhoto { photo_id })
}

/// A photo that is not in the thread of `borrower_id` is not found.
pub(super) async fn load_chat_photo(
    state: &AppState,
    borrower_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<JpegResponse> {
    if !is_photo_sent(&state.pool, borrower_id, photo_id).await? {
        return Err(NOT_FOUND.with_detail(format!("photo {photo_id} does not exist")));
    }
    load_photo(state, photo_id).await
}

async fn is_photo_sent(pool: &PgPool, borrower_id: Uuid, photo_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM chat_messages WHERE photo_id = $2 AND borrower_id = $1) AS "is_sent!""#,
        borrower_id,
        photo_id,
    )
    .fetch_one(pool)
    .await
}

/// A client that retries a message uploads its photo again, which leaves one copy unused.
#[derive(Serialize, Deserialize)]
pub(super) struct DeleteUnsentPhoto {
    borrower_id: Uuid,
    photo_id: Uuid,
}

impl Job for DeleteUnsentPhoto {
    const KIND: &'static str = "delete_unsent_chat_photo";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let photo_id = self.photo_id;
        if is_photo_sent(&state.pool, self.borrower_id, photo_id).await? {
            return Ok(JobOutcome::Done);
        }
        DeletePhoto { photo_id }.run(state).await
    }
}
