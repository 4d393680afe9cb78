//! The face check. It finds faces; it tests neither liveness nor a match with the ID.

use std::sync::LazyLock;

use image::DynamicImage;
use rustface::{ImageData, Model};

const DETECTION_EDGE: u32 = 400;
const MIN_FACE_SIZE: u32 = 40;
const SCORE_THRESHOLD: f64 = 2.0;
const PYRAMID_SCALE_FACTOR: f32 = 0.8;
const WINDOW_STEP: u32 = 4;
/// A large face spans at least this share of the picture's shorter edge.
const LARGE_FACE_PERCENT: u32 = 15;

static MODEL: LazyLock<Model> = LazyLock::new(|| {
    rustface::read_model(include_bytes!(env!("FACE_MODEL_PATH")).as_slice())
        .expect("FACE_MODEL_PATH is a rustface model")
});

/// Ignores small faces, such as people in the background.
pub(super) fn has_one_large_face(image: &DynamicImage) -> bool {
    let grayscale = image.thumbnail(DETECTION_EDGE, DETECTION_EDGE).into_luma8();
    let (width, height) = grayscale.dimensions();
    let shorter_edge = width.min(height);
    if shorter_edge < MIN_FACE_SIZE {
        return false;
    }

    let mut detector = rustface::create_detector_with_model(MODEL.clone());
    detector.set_min_face_size(MIN_FACE_SIZE);
    detector.set_score_thresh(SCORE_THRESHOLD);
    detector.set_pyramid_scale_factor(PYRAMID_SCALE_FACTOR);
    detector.set_slide_window_step(WINDOW_STEP, WINDOW_STEP);
    let large_face_count = detector
        .detect(&ImageData::new(&grayscale, width, height))
        .iter()
        .filter(|face| face.bbox().width() * 100 >= shorter_edge * LARGE_FACE_PERCENT)
        .count();
    large_face_count == 1
}
