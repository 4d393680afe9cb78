//! Provinces, cities and municipalities, from the Philippine Statistics Authority's PSGC.
//! `npm run generate:localities` writes the data file.

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

static PROVINCES: LazyLock<Vec<Province>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../../data/localities.json"))
        .expect("localities.json is a list of provinces")
});

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Province {
    pub code: String,
    pub name: String,
    pub localities: Vec<Locality>,
}

/// A city or municipality. Names repeat between provinces; codes do not.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct Locality {
    pub code: String,
    pub name: String,
}

pub fn list_provinces() -> &'static [Province] {
    &PROVINCES
}

pub fn find_locality(code: &str) -> Option<(&'static Province, &'static Locality)> {
    PROVINCES.iter().find_map(|province| {
        let locality = province
            .localities
            .iter()
            .find(|locality| locality.code == code)?;
        Some((province, locality))
    })
}
