//! A station's coordinates. A wrong position is reported and never repaired: flipping a sign can
//! give a plausible position in the wrong town.

use crate::{
    dto::import::{ColumnRole, ImportIssue},
    services::{
        import::{columns::Columns, table::Row},
        stations::rules::{LATITUDE_RANGE, LONGITUDE_RANGE},
    },
};

pub fn read_position(columns: &Columns, row: &Row) -> Result<(f64, f64), ImportIssue> {
    let read_degrees = |role| {
        parse_degrees(columns.get_cell(row, role)).ok_or_else(|| {
            columns.reject_role(row, role, "is not in decimal degrees, such as -26.2041")
        })
    };
    let (lat, lng) = (
        read_degrees(ColumnRole::Latitude)?,
        read_degrees(ColumnRole::Longitude)?,
    );
    let is_swapped = LATITUDE_RANGE.contains(&lng) && LONGITUDE_RANGE.contains(&lat);
    for (role, degrees, range) in [
        (ColumnRole::Latitude, lat, LATITUDE_RANGE),
        (ColumnRole::Longitude, lng, LONGITUDE_RANGE),
    ] {
        if range.contains(&degrees) {
            continue;
        }
        let hint = if is_swapped {
            ": latitude and longitude look swapped"
        } else if range.contains(&-degrees) {
            ": the sign looks wrong"
        } else {
            ""
        };
        return Err(columns.reject_role(row, role, format!("is outside South Africa{hint}")));
    }
    Ok((lat, lng))
}

/// Parses `-26.2041`, `−26,2041`, `26.2041° S` or `S26.2041`.
fn parse_degrees(text: &str) -> Option<f64> {
    let text = text.replace('−', "-").replace(',', ".").replace('°', " ");
    let text = match text
        .strip_suffix(['S', 's'])
        .or(text.strip_prefix(['S', 's']))
    {
        Some(magnitude) => format!("-{}", magnitude.trim()),
        None => text.trim_matches(['E', 'e']).to_owned(),
    };
    text.trim()
        .parse()
        .ok()
        .filter(|degrees: &f64| degrees.is_finite())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn notations_give_the_same_degrees() {
        for text in [
            "-26.2041",
            "−26,2041",
            "26.2041° S",
            "S 26.2041",
            "-2.62041E+01",
        ] {
            assert_eq!(parse_degrees(text), Some(-26.2041), "{text}");
        }
    }

    #[test]
    fn other_values_are_rejected() {
        for text in [
            "",
            "NaN",
            "26°12'15\"S",
            "26°12 S",
            "-26.2 S",
            "-26.2, 28.0",
        ] {
            assert_eq!(parse_degrees(text), None, "{text}");
        }
    }
}
