//! Applications for a credit limit: the form, its photos, and the automatic or manual decision.

mod application;
pub mod errors;
mod face;
mod photos;
mod request;
mod review;
mod routes;
mod submission;

pub use application::{
    Application, PersonalData, find_application, hash_id_number, list_duplicate_user_ids,
    matches_id_on_file,
};
pub use photos::{KycPhotoKind, KycPhotoResult, load_kyc_photo, save_kyc_photo};
pub use request::ApplicationRequest;
pub use review::{approve_application, reject_application};
pub use submission::submit_application;
use utoipa_axum::{router::UtoipaMethodRouterExt, routes};

use crate::{feature::Feature, photo::build_upload_limit};

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::get_localities))
        .with_routes(routes!(routes::check_kyc_fields))
        .with_routes(routes!(routes::get_kyc_result, routes::submit_kyc))
        .with_routes(routes!(routes::upload_kyc_photo).layer(build_upload_limit()))
}
