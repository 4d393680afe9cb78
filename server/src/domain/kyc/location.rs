use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Latitude and longitude ranges. One rectangle around the country would also cover Sabah.
const PHILIPPINE_AREAS: [(RangeInclusive<f64>, RangeInclusive<f64>); 4] = [
    // Batanes to Balabac
    (7.4..=21.3, 116.7..=127.0),
    // Southern Mindanao to Tawi-Tawi
    (4.4..=7.4, 119.3..=127.0),
    // Mapun and the Turtle Islands
    (6.0..=7.4, 118.1..=119.3),
    // Kalayaan
    (10.0..=11.5, 114.0..=116.7),
];

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct Coordinates {
    pub latitude: f64,
    pub longitude: f64,
}

impl Coordinates {
    pub fn is_valid(self) -> bool {
        (-90.0..=90.0).contains(&self.latitude) && (-180.0..=180.0).contains(&self.longitude)
    }

    pub fn is_in_philippines(self) -> bool {
        PHILIPPINE_AREAS.iter().any(|(latitudes, longitudes)| {
            latitudes.contains(&self.latitude) && longitudes.contains(&self.longitude)
        })
    }
}
