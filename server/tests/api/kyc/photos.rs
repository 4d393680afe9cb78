use axum::{body::to_bytes, response::IntoResponse};
use gaan_dev::{
    applicants::{ID_CARD_PHOTO, NO_FACE_PHOTO, PORTRAIT},
    borrowers::generate_phone,
};
use gaan_server::kyc::{KycPhotoKind, load_kyc_photo};
use image::{DynamicImage, ImageEncoder, RgbImage, codecs::jpeg::JpegEncoder, imageops::replace};
use serde_json::json;

use super::{assert_decision, get_user_id, sign_in_with_photos, submit_form, upload_photo};
use crate::support::{Client, TestApp};

/// A big-endian TIFF header with one tag: orientation 6, which means rotate 90° clockwise.
const ROTATION_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

fn encode_jpeg(image: &DynamicImage, exif: &[u8]) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    image.write_with_encoder(encoder).unwrap();
    jpeg
}

fn create_sideways_portrait() -> Vec<u8> {
    encode_jpeg(
        &image::load_from_memory(PORTRAIT).unwrap().rotate270(),
        ROTATION_EXIF,
    )
}

/// Overwrites the height and width in a JPEG's frame header.
fn declare_dimensions(jpeg: &[u8], edge: u16) -> Vec<u8> {
    let mut jpeg = jpeg.to_vec();
    let index = jpeg
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap()
        + 5;
    jpeg[index..index + 4].copy_from_slice(&edge.to_be_bytes().repeat(2));
    jpeg
}

async fn start_with_new_user() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let client = app.sign_in(&generate_phone()).await;
    (app, client)
}

#[tokio::test]
async fn application_needs_selfie() {
    let (_app, client) = start_with_new_user().await;
    upload_photo(&client, "id_document", ID_CARD_PHOTO)
        .await
        .expect_success();
    submit_form(&client, json!({}))
        .await
        .assert_error(422, "kyc_photo_missing");
}

#[tokio::test]
async fn first_failed_face_check_requires_retake() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    assert_eq!(
        upload_photo(&client, "selfie", NO_FACE_PHOTO).await.body["result"],
        "retake"
    );
    submit_form(&client, json!({}))
        .await
        .assert_error(422, "selfie_retake_required");
}

#[tokio::test]
async fn failed_retake_goes_to_review() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    upload_photo(&client, "selfie", NO_FACE_PHOTO)
        .await
        .expect_success();
    assert_eq!(
        upload_photo(&client, "selfie", NO_FACE_PHOTO).await.body["result"],
        "review"
    );
    assert_decision(
        submit_form(&client, json!({})).await,
        "review",
        &["face_check_failed"],
    );
}

#[tokio::test]
async fn successful_retake_is_accepted() {
    let (_app, client) = start_with_new_user().await;
    upload_photo(&client, "selfie", NO_FACE_PHOTO)
        .await
        .expect_success();
    assert_eq!(
        upload_photo(&client, "selfie", PORTRAIT).await.body["result"],
        "accepted"
    );
}

#[tokio::test]
async fn two_faces_fail_face_check() {
    let (_app, client) = start_with_new_user().await;
    let portrait = image::load_from_memory(PORTRAIT).unwrap().into_rgb8();
    let mut pair = RgbImage::new(portrait.width() * 2, portrait.height());
    replace(&mut pair, &portrait, 0, 0);
    replace(&mut pair, &portrait, portrait.width().into(), 0);
    let response = upload_photo(&client, "selfie", &encode_jpeg(&pair.into(), &[])).await;
    assert_eq!(response.body["result"], "retake");
}

#[tokio::test]
async fn single_pixel_fails_face_check() {
    let (_app, client) = start_with_new_user().await;
    let response = upload_photo(
        &client,
        "selfie",
        &encode_jpeg(&RgbImage::new(1, 1).into(), &[]),
    )
    .await;
    assert_eq!(response.body["result"], "retake");
}

#[tokio::test]
async fn exif_rotation_applies_before_face_check() {
    let (_app, client) = start_with_new_user().await;
    let response = upload_photo(&client, "selfie", &create_sideways_portrait()).await;
    assert_eq!(response.body["result"], "accepted");
}

#[tokio::test]
async fn stored_photo_has_no_exif() {
    let (app, client) = start_with_new_user().await;
    upload_photo(&client, "selfie", &create_sideways_portrait())
        .await
        .expect_success();
    let photo = load_kyc_photo(&app.state, get_user_id(&client).await, KycPhotoKind::Selfie)
        .await
        .unwrap();
    let stored = to_bytes(photo.into_response().into_body(), usize::MAX)
        .await
        .unwrap();
    assert!(!stored.windows(4).any(|bytes| bytes == b"Exif"));
}

#[tokio::test]
async fn retake_deletes_previous_object() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    upload_photo(&client, "selfie", PORTRAIT)
        .await
        .expect_success();
    app.run_jobs().await;
    assert_eq!(app.dev.fakes.storage.list_keys().await.unwrap().len(), 2);
}

#[tokio::test]
async fn approved_borrower_cannot_replace_selfie() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    upload_photo(&client, "selfie", PORTRAIT)
        .await
        .assert_error(409, "application_exists");
}

#[tokio::test]
async fn rejects_file_that_is_not_an_image() {
    let (_app, client) = start_with_new_user().await;
    upload_photo(&client, "id_document", b"%PDF-1.7")
        .await
        .assert_error(422, "photo_unreadable");
}

#[tokio::test]
async fn rejects_huge_dimensions_from_header() {
    let (_app, client) = start_with_new_user().await;
    for edge in [8_000, 60_000] {
        let response = upload_photo(&client, "selfie", &declare_dimensions(PORTRAIT, edge)).await;
        response.assert_error(413, "photo_too_large");
    }
}

#[tokio::test]
async fn rejects_upload_over_ten_megabytes() {
    let (_app, client) = start_with_new_user().await;
    let response = upload_photo(&client, "selfie", &vec![0; 10 * 1024 * 1024 + 1]).await;
    response.assert_error(413, "photo_too_large");
}

#[tokio::test]
async fn limits_uploads_per_hour() {
    let (_app, client) = start_with_new_user().await;
    for _ in 0..60 {
        upload_photo(&client, "selfie", b"").await;
    }
    upload_photo(&client, "selfie", b"")
        .await
        .assert_error(429, "photo_limited");
}
