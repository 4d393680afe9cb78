//! Private photos: reading an upload, sanitising it, and storing, serving and deleting it.

pub mod errors;
mod sanitize;
mod storage;
mod upload;

pub use sanitize::{SanitizedPhoto, sanitize_and_inspect_photo, sanitize_photo};
pub use storage::{DeletePhoto, JpegResponse, delete_user_photos, load_photo, store_photo};
pub use upload::{PhotoForm, PhotoUpload, UploadedPhoto, build_upload_limit};

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_job::<DeletePhoto>()
}
