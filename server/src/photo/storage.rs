use axum::{
    http::header,
    response::{IntoResponse, Response},
};
use bytes::Bytes;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::SanitizedPhoto;
use crate::{
    AppState,
    http::{
        ApiResult,
        errors::{NOT_FOUND, SERVICE_UNAVAILABLE},
    },
    jobs::{Job, JobOutcome},
};

const DELETE_BATCH_SIZE: i64 = 100;

pub struct JpegResponse(Bytes);

impl IntoResponse for JpegResponse {
    fn into_response(self) -> Response {
        let headers = [
            (header::CONTENT_TYPE, "image/jpeg"),
            (header::CACHE_CONTROL, "private, no-store"),
            (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        ];
        (headers, self.0).into_response()
    }
}

/// Returns the photo's id. The erasure of `borrower_id` deletes it. Call it outside a transaction.
pub async fn store_photo(
    state: &AppState,
    borrower_id: Uuid,
    photo: &SanitizedPhoto,
) -> ApiResult<Uuid> {
    let photo_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO photos (id, user_id, created_at) VALUES ($1, $2, $3)",
        photo_id,
        borrower_id,
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    let storage = &state.providers.storage;
    storage
        .put_object(&build_object_key(photo_id), photo.jpeg.clone())
        .await
        .map_err(|error| SERVICE_UNAVAILABLE.with_detail(format!("{error:#}")))?;
    Ok(photo_id)
}

/// The caller must first check that the user may see `photo_id`.
pub async fn load_photo(state: &AppState, photo_id: Uuid) -> ApiResult<JpegResponse> {
    let storage = &state.providers.storage;
    storage
        .get_object(&build_object_key(photo_id))
        .await
        .map_err(|error| SERVICE_UNAVAILABLE.with_detail(format!("{error:#}")))?
        .map(JpegResponse)
        .ok_or_else(|| NOT_FOUND.with_detail(format!("photo {photo_id} does not exist")))
}

/// Deletes every photo stored for `borrower_id`. Safe to repeat. Call it outside a transaction.
pub async fn delete_user_photos(state: &AppState, borrower_id: Uuid) -> anyhow::Result<()> {
    loop {
        let photo_ids = sqlx::query_scalar!(
            "SELECT id FROM photos WHERE user_id = $1 LIMIT $2",
            borrower_id,
            DELETE_BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        if photo_ids.is_empty() {
            return Ok(());
        }
        for photo_id in photo_ids {
            delete_photo(state, photo_id).await?;
        }
    }
}

/// Deletes a photo that was replaced or is not needed.
#[derive(Serialize, Deserialize)]
pub struct DeletePhoto {
    pub photo_id: Uuid,
}

impl Job for DeletePhoto {
    const KIND: &'static str = "delete_photo";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        delete_photo(state, self.photo_id).await?;
        Ok(JobOutcome::Done)
    }
}

/// Deletes the row last, so that a failure leaves no object without one.
async fn delete_photo(state: &AppState, photo_id: Uuid) -> anyhow::Result<()> {
    let storage = &state.providers.storage;
    storage.delete_object(&build_object_key(photo_id)).await?;
    sqlx::query!("DELETE FROM photos WHERE id = $1", photo_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}

fn build_object_key(photo_id: Uuid) -> String {
    format!("photos/{photo_id}.jpg")
}
