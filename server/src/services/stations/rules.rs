//! The limits of a station's fields, shared by the staff form and the importer.

use std::ops::RangeInclusive;

pub const MAX_NAME_LENGTH: usize = 100;
pub const MAX_ADDRESS_LENGTH: usize = 300;
pub const MAX_HOURS_LENGTH: usize = 200;
pub const MAX_SERVICE_LENGTH: usize = 100;
pub const MAX_SERVICE_COUNT: usize = 30;
pub const MAX_PHONE_COUNT: usize = 10;

/// The bounding box of mainland South Africa.
pub const LATITUDE_RANGE: RangeInclusive<f64> = -35.0..=-22.0;
pub const LONGITUDE_RANGE: RangeInclusive<f64> = 16.0..=33.0;

/// Keeps the first occurrence of each value.
pub fn remove_duplicates(values: impl IntoIterator<Item = String>) -> Vec<String> {
    let mut seen_values = std::collections::HashSet::new();
    values
        .into_iter()
        .filter(|value| seen_values.insert(value.clone()))
        .collect()
}
