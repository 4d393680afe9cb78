//! Bodies that are too large, too deep, or too large once decoded.

use crc::{CRC_32_ISO_HDLC, Crc};
use image::ImageFormat;
use reqwest::RequestBuilder;
use serde_json::json;

use super::{
    document::{BodyKind, list_operations},
    owner::Owner,
    request::{attach_json, attach_photo, encode_image, generate_full_request, start_request},
};
use crate::support::TestApp;

/// Decoded, this would take 10 GB.
const HUGE_EDGE: u16 = 60_000;
/// Under the limit for one edge, but 192 MB decoded.
const LARGE_EDGE: u16 = 8_000;

/// Sends the same body to every operation that takes `body_kind`.
async fn assert_all_refused(
    body_kind: BodyKind,
    expected_codes: &[&str],
    attach_body: impl Fn(&TestApp, RequestBuilder) -> RequestBuilder,
) {
    let app = TestApp::start().await;
    let [owner] = Owner::create_many(&app).await;
    let operations: Vec<_> = list_operations()
        .into_iter()
        .filter(|operation| operation.body_kind == body_kind)
        .collect();
    assert!(!operations.is_empty());
    for operation in &operations {
        let client = operation.roles.first().map_or_else(
            || app.anonymous.clone(),
            |role| owner.create_client(&app, role),
        );
        let request = start_request(
            &client,
            operation,
            &generate_full_request(operation, &owner),
        );
        let response = client.send(attach_body(&app, request)).await;
        assert!(
            expected_codes
                .iter()
                .any(|code| response.body["code"] == *code),
            "{operation} returned {response:?}"
        );
    }
}

/// A small PNG whose header declares a square of `edge` pixels.
fn encode_png_with_edge(edge: u16) -> Vec<u8> {
    let mut png = encode_image(ImageFormat::Png);
    // The IHDR chunk has its type at 12, its width and height at 16, and its CRC at 29.
    png[16..24].copy_from_slice(&u32::from(edge).to_be_bytes().repeat(2));
    let checksum = Crc::<u32>::new(&CRC_32_ISO_HDLC).checksum(&png[12..29]);
    png[29..33].copy_from_slice(&checksum.to_be_bytes());
    png
}

/// A small JPEG whose header declares a square of `edge` pixels.
fn encode_jpeg_with_edge(edge: u16) -> Vec<u8> {
    const START_OF_FRAME: [u8; 2] = [0xFF, 0xC0];
    let mut jpeg = encode_image(ImageFormat::Jpeg);
    let index = jpeg
        .windows(2)
        .position(|marker| marker == START_OF_FRAME)
        .unwrap();
    jpeg[index + 5..index + 9].copy_from_slice(&edge.to_be_bytes().repeat(2));
    jpeg
}

async fn assert_photo_too_large(content: Vec<u8>) {
    assert_all_refused(BodyKind::Multipart, &["photo_too_large"], |_, request| {
        attach_photo(request, content.clone())
    })
    .await;
}

#[tokio::test]
async fn refuses_oversized_json() {
    let body = json!({ "padding": "a".repeat(40_000) }).to_string();
    assert_all_refused(BodyKind::Json, &["request_too_large"], |app, request| {
        attach_json(app, request, body.clone())
    })
    .await;
}

#[tokio::test]
async fn refuses_deeply_nested_json() {
    let body = "[".repeat(15_000) + &"]".repeat(15_000);
    let expected_codes = ["request_malformed", "field_invalid"];
    assert_all_refused(BodyKind::Json, &expected_codes, |app, request| {
        attach_json(app, request, body.clone())
    })
    .await;
}

#[tokio::test]
async fn refuses_oversized_upload() {
    assert_photo_too_large(vec![0; 10 * 1024 * 1024 + 1]).await;
}

#[tokio::test]
async fn refuses_png_with_huge_dimensions() {
    assert_photo_too_large(encode_png_with_edge(HUGE_EDGE)).await;
}

#[tokio::test]
async fn refuses_jpeg_with_huge_dimensions() {
    assert_photo_too_large(encode_jpeg_with_edge(HUGE_EDGE)).await;
}

#[tokio::test]
async fn refuses_image_with_too_many_pixels() {
    assert_photo_too_large(encode_jpeg_with_edge(LARGE_EDGE)).await;
}
