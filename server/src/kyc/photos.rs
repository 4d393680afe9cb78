//! The ID photo and the selfie, which are uploaded before the form.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    errors::{KYC_PHOTO_MISSING, SELFIE_RETAKE_REQUIRED},
    face::has_one_large_face,
    submission::lock_open_applicant,
};
use crate::{
    AppState,
    http::{ApiResult, errors::NOT_FOUND},
    jobs::enqueue_job,
    photo::{
        DeletePhoto, JpegResponse, UploadedPhoto, load_photo, sanitize_and_inspect_photo,
        store_photo,
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum KycPhotoKind {
    IdDocument,
    Selfie,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum KycPhotoResult {
    Accepted,
    /// The selfie failed the face check once.
    Retake,
    /// The retake failed too. The applicant may continue, and an agent will look at it.
    Review,
}

impl KycPhotoResult {
    fn from_failure_count(face_failure_count: i32) -> Self {
        match face_failure_count {
            0 => Self::Accepted,
            1 => Self::Retake,
            _ => Self::Review,
        }
    }
}

/// Replaces the applicant's earlier photo of the same kind.
pub async fn save_kyc_photo(
    state: &AppState,
    user_id: Uuid,
    kind: KycPhotoKind,
    upload: UploadedPhoto,
) -> ApiResult<KycPhotoResult> {
    let (photo, has_passed) = sanitize_and_inspect_photo(upload, move |image| {
        kind == KycPhotoKind::IdDocument || has_one_large_face(image)
    })
    .await?;
    let photo_id = store_photo(state, user_id, &photo).await?;

    let result = attach_photo(state, user_id, kind, photo_id, has_passed).await;
    if result.is_err() {
        enqueue_job(&state.pool, DeletePhoto { photo_id }, state.now()).await?;
    }
    result
}

async fn attach_photo(
    state: &AppState,
    user_id: Uuid,
    kind: KycPhotoKind,
    photo_id: Uuid,
    has_passed: bool,
) -> ApiResult<KycPhotoResult> {
    let mut transaction = state.pool.begin().await?;
    lock_open_applicant(&mut transaction, user_id).await?;
    let previous = find_kyc_photo(&mut transaction, user_id, kind).await?;
    let previous_failure_count = previous
        .as_ref()
        .map_or(0, |photo| photo.face_failure_count);
    let failure_count = if has_passed {
        0
    } else {
        previous_failure_count + 1
    };
    sqlx::query!(
        "INSERT INTO kyc_photos (user_id, kind, photo_id, face_failure_count) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, kind) DO UPDATE SET photo_id = $3, face_failure_count = $4",
        user_id,
        kind as KycPhotoKind,
        photo_id,
        failure_count,
    )
    .execute(&mut *transaction)
    .await?;
    if let Some(KycPhoto { photo_id, .. }) = previous {
        enqueue_job(&mut *transaction, DeletePhoto { photo_id }, state.now()).await?;
    }
    transaction.commit().await?;
    Ok(KycPhotoResult::from_failure_count(failure_count))
}

/// Returns whether the selfie passed the face check. Fails if a photo is missing or a retake is due.
pub(super) async fn check_photos(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<bool> {
    find_kyc_photo(connection, user_id, KycPhotoKind::IdDocument)
        .await?
        .ok_or_else(|| {
            KYC_PHOTO_MISSING.for_field("idPhoto", "no id_document photo was uploaded")
        })?;
    let selfie = find_kyc_photo(connection, user_id, KycPhotoKind::Selfie)
        .await?
        .ok_or_else(|| KYC_PHOTO_MISSING.for_field("selfie", "no selfie photo was uploaded"))?;
    match KycPhotoResult::from_failure_count(selfie.face_failure_count) {
        KycPhotoResult::Accepted => Ok(true),
        KycPhotoResult::Review => Ok(false),
        KycPhotoResult::Retake => {
            Err(SELFIE_RETAKE_REQUIRED.for_field("selfie", "selfie failed the face check once"))
        }
    }
}

/// The caller must first check that the user may see the photos of `user_id`.
pub async fn load_kyc_photo(
    state: &AppState,
    user_id: Uuid,
    kind: KycPhotoKind,
) -> ApiResult<JpegResponse> {
    let photo = find_kyc_photo(&mut *state.pool.acquire().await?, user_id, kind)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("user {user_id} has no {kind:?} photo")))?;
    load_photo(state, photo.photo_id).await
}

struct KycPhoto {
    photo_id: Uuid,
    face_failure_count: i32,
}

async fn find_kyc_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: KycPhotoKind,
) -> sqlx::Result<Option<KycPhoto>> {
    sqlx::query_as!(
        KycPhoto,
        "SELECT photo_id, face_failure_count FROM kyc_photos WHERE user_id = $1 AND kind = $2",
        user_id,
        kind as KycPhotoKind,
    )
    .fetch_optional(connection)
    .await
}
