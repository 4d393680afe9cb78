//! Reads a multipart request whose `photo` part is an image.

use axum::{
    extract::{
        DefaultBodyLimit, FromRequest, Multipart, Request,
        multipart::{Field, MultipartError},
    },
    http::StatusCode,
};
use chrono::TimeDelta;
use tokio::sync::{Semaphore, SemaphorePermit};
use utoipa::ToSchema;

use super::errors::{PHOTO_LIMITED, PHOTO_TOO_LARGE};
use crate::{
    AppState,
    http::{
        ApiError, ApiResult, Session,
        errors::{FIELD_REQUIRED, REQUEST_MALFORMED, SERVICE_UNAVAILABLE},
    },
    rate_limit::RateLimit,
};

pub(super) const PHOTO_FIELD: &str = "photo";
const MAX_UPLOAD_BYTES: usize = 10 * 1024 * 1024;
const MAX_BUFFERED_BYTES: usize = 64 * 1024 * 1024;
const UPLOAD_LIMIT: RateLimit = RateLimit {
    action: "upload_photo",
    max_attempts: 60,
    window: TimeDelta::hours(1),
    error: PHOTO_LIMITED,
};

/// One permit per byte, which bounds the memory of all uploads in progress.
static BUFFER_PERMITS: Semaphore = Semaphore::const_new(MAX_BUFFERED_BYTES);

/// The OpenAPI schema of an upload.
#[derive(ToSchema)]
pub struct PhotoForm {
    /// A JPEG or PNG of at most 10 MB and 20 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub photo: Vec<u8>,
}

/// The bytes as the client sent them. Only `sanitize_photo` reads them.
pub struct UploadedPhoto {
    pub(super) content: Vec<u8>,
    buffer_permit: Option<SemaphorePermit<'static>>,
}

impl From<Vec<u8>> for UploadedPhoto {
    fn from(content: Vec<u8>) -> Self {
        Self {
            content,
            buffer_permit: None,
        }
    }
}

/// Extracts the `photo` part, and counts it against the user's upload limit. Put it after a role
/// extractor, on a route that has the layer from `build_upload_limit`.
pub struct PhotoUpload(pub UploadedPhoto);

pub fn build_upload_limit() -> DefaultBodyLimit {
    DefaultBodyLimit::max(MAX_UPLOAD_BYTES)
}

impl FromRequest<AppState> for PhotoUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let user_id = request
            .extensions()
            .get::<Session>()
            .ok_or_else(|| ApiError::internal("PhotoUpload has no role extractor before it"))?
            .user_id;
        UPLOAD_LIMIT
            .consume_attempt(state, &user_id.to_string())
            .await?;

        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| REQUEST_MALFORMED.with_detail(rejection.body_text()))?;
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            if field.name() == Some(PHOTO_FIELD) {
                return Ok(Self(read_photo_field(field).await?));
            }
        }
        Err(FIELD_REQUIRED.for_field(PHOTO_FIELD, "request has no part named photo"))
    }
}

async fn read_photo_field(mut field: Field<'_>) -> ApiResult<UploadedPhoto> {
    let mut photo = UploadedPhoto::from(Vec::new());
    while let Some(chunk) = field.chunk().await.map_err(convert_error)? {
        let byte_count = u32::try_from(chunk.len()).map_err(ApiError::internal)?;
        let permit = BUFFER_PERMITS.try_acquire_many(byte_count).map_err(|_| {
            SERVICE_UNAVAILABLE.with_detail(format!(
                "uploads in progress exceed {MAX_BUFFERED_BYTES} bytes"
            ))
        })?;
        match &mut photo.buffer_permit {
            Some(held_permit) => held_permit.merge(permit),
            None => photo.buffer_permit = Some(permit),
        }
        photo.content.extend_from_slice(&chunk);
    }
    Ok(photo)
}

fn convert_error(error: MultipartError) -> ApiError {
    if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
        let detail = format!("request body exceeds {MAX_UPLOAD_BYTES} bytes");
        return PHOTO_TOO_LARGE.for_field(PHOTO_FIELD, detail);
    }
    REQUEST_MALFORMED.with_detail(error.body_text())
}
