//! Decodes an upload within fixed limits and re-encodes it, which drops its metadata.

use std::io::Cursor;

use bytes::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageReader, Limits, codecs::jpeg::JpegEncoder,
};
use tokio::sync::Semaphore;

use super::{
    errors::{PHOTO_TOO_LARGE, PHOTO_UNREADABLE},
    upload::{PHOTO_FIELD, UploadedPhoto},
};
use crate::http::{ApiError, ApiResult};

const MAX_SOURCE_EDGE: u32 = 8192;
/// 20 megapixels in 8-bit RGB.
const MAX_DECODED_BYTES: u64 = 60_000_000;
const MAX_STORED_EDGE: u32 = 1600;
const JPEG_QUALITY: u8 = 85;

/// Bounds memory and CPU: each decode takes up to `MAX_DECODED_BYTES`.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

/// An upright JPEG with no metadata.
pub struct SanitizedPhoto {
    pub(super) jpeg: Bytes,
    pub width: u32,
    pub height: u32,
}

pub async fn sanitize_photo(upload: UploadedPhoto) -> ApiResult<SanitizedPhoto> {
    let (photo, ()) = sanitize_and_inspect_photo(upload, |_| ()).await?;
    Ok(photo)
}

/// Also runs `inspect` on the upright image, off the async threads.
pub async fn sanitize_and_inspect_photo<T: Send + 'static>(
    upload: UploadedPhoto,
    inspect: impl FnOnce(&DynamicImage) -> T + Send + 'static,
) -> ApiResult<(SanitizedPhoto, T)> {
    let permit = DECODE_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let image = decode_upright_image(&upload.content).map_err(convert_decode_error)?;
        drop(upload);
        Ok((encode_photo(&image)?, inspect(&image)))
    });
    task.await.map_err(ApiError::internal)?
}

fn decode_upright_image(content: &[u8]) -> Result<DynamicImage, ImageError> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_EDGE);
    limits.max_image_height = Some(MAX_SOURCE_EDGE);
    limits.max_alloc = Some(MAX_DECODED_BYTES);

    let mut reader = ImageReader::new(Cursor::new(content)).with_guessed_format()?;
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // `from_decoder` allocates the pixel buffer without checking `max_alloc`.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > MAX_STORED_EDGE {
        image = image.thumbnail(MAX_STORED_EDGE, MAX_STORED_EDGE);
    }
    image.apply_orientation(orientation);
    Ok(image.into_rgb8().into())
}

fn encode_photo(image: &DynamicImage) -> ApiResult<SanitizedPhoto> {
    let mut jpeg = Vec::new();
    image
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))
        .map_err(ApiError::internal)?;
    Ok(SanitizedPhoto {
        jpeg: jpeg.into(),
        width: image.width(),
        height: image.height(),
    })
}

fn convert_decode_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Limits(_) => PHOTO_TOO_LARGE.for_field(
            PHOTO_FIELD,
            format!(
                "photo exceeds {MAX_SOURCE_EDGE} pixels on an edge or {MAX_DECODED_BYTES} decoded bytes"
            ),
        ),
        _ => PHOTO_UNREADABLE.for_field(PHOTO_FIELD, error.to_string()),
    }
}
