use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
}
