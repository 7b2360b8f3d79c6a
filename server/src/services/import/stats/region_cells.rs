//! Reads a row's region from its level, region and province cells.

use crate::{
    dto::import::ColumnRole,
    entities::stats::RegionLevel,
    services::{
        import::{
            columns::Columns,
            rows::{NOT_A_PROVINCE, RowError, read_station_identity},
            table::Row,
        },
        stations::names::{parse_province, split_words, to_name_key},
        stats::region::{Region, is_country_name},
    },
};

pub const TOTAL_ROW: RowError = RowError::Ignored("a total that does not say what it covers");
const DISTRICT_ROW: RowError = RowError::Ignored("district level, which the app does not show");
const DISTRICT_WORDS: [&str; 3] = ["district", "cluster", "municipality"];
const TOTAL_WORDS: [&str; 4] = ["total", "totals", "subtotal", "totaal"];

/// Whether `cell` is a label such as "Total", "Grand total", "Gauteng total" or "All stations".
pub fn is_total_label(cell: &str) -> bool {
    let words = split_words(cell);
    let covers_all = matches!(
        words.concat().as_str(),
        "all" | "allstations" | "allprovinces"
    );
    covers_all
        || words
            .iter()
            .any(|word| TOTAL_WORDS.contains(&word.as_str()))
}

/// Returns the country or province that `cell` names, also as in "Gauteng total".
fn parse_parent_region(cell: &str) -> Option<Region> {
    let mut words = split_words(cell);
    words.retain(|word| !TOTAL_WORDS.contains(&word.as_str()));
    let name = words.concat();
    if is_country_name(&name) {
        return Some(Region::for_country());
    }
    parse_province(&name).map(Region::for_province)
}

pub fn read_region(columns: &Columns, row: &Row) -> Result<Region, RowError> {
    let stated_level = read_level(columns, row)?;
    let name = columns.get_cell(row, ColumnRole::Region);
    let province_cell = columns.get_cell(row, ColumnRole::Province);
    // A total can name its region in the province column only.
    let is_unnamed_total = match stated_level {
        Some(level) => level == RegionLevel::Province && (name.is_empty() || is_total_label(name)),
        None => {
            name.is_empty() && (is_country_name(province_cell) || is_total_label(province_cell))
        }
    };
    let is_named_by_province = !columns.has_role(ColumnRole::Region) || is_unnamed_total;
    let name_role = if is_named_by_province && columns.has_role(ColumnRole::Province) {
        ColumnRole::Province
    } else {
        ColumnRole::Region
    };

    let level = stated_level.map_or_else(|| infer_level(columns, row, name_role), Ok)?;
    match level {
        RegionLevel::National => Ok(Region::for_country()),
        RegionLevel::Province if columns.has_role(name_role) => {
            parse_parent_region(columns.get_cell(row, name_role))
                .filter(|region| region.level == level)
                .ok_or_else(|| columns.reject_role(row, name_role, NOT_A_PROVINCE).into())
        }
        RegionLevel::Station if is_total_label(name) => Err(TOTAL_ROW),
        RegionLevel::Station if columns.has_role(ColumnRole::Region) => {
            let (name, province) = read_station_identity(columns, row, ColumnRole::Region)?;
            Ok(Region::for_station(&name, province))
        }
        _ => Err(columns
            .reject_role(
                row,
                ColumnRole::Level,
                "needs a column that names the region",
            )
            .into()),
    }
}

fn parse_level(cell: &str) -> Option<RegionLevel> {
    match to_name_key(cell).as_str() {
        "national" | "country" | "rsa" => Some(RegionLevel::National),
        "province" | "provincial" => Some(RegionLevel::Province),
        "station" | "policestation" | "precinct" => Some(RegionLevel::Station),
        _ => None,
    }
}

pub fn is_level_name(cell: &str) -> bool {
    parse_level(cell).is_some() || DISTRICT_WORDS.contains(&to_name_key(cell).as_str())
}

fn read_level(columns: &Columns, row: &Row) -> Result<Option<RegionLevel>, RowError> {
    if !columns.has_role(ColumnRole::Level) {
        return Ok(None);
    }
    let cell = columns.get_cell(row, ColumnRole::Level);
    match parse_level(cell) {
        Some(level) => Ok(Some(level)),
        None if is_level_name(cell) => Err(DISTRICT_ROW),
        None if is_total_label(cell) => Err(TOTAL_ROW),
        None => Err(columns
            .reject_role(
                row,
                ColumnRole::Level,
                "is not national, province, district or station",
            )
            .into()),
    }
}

/// Without a level column, the name tells a published total from a station.
fn infer_level(
    columns: &Columns,
    row: &Row,
    name_role: ColumnRole,
) -> Result<RegionLevel, RowError> {
    let name = columns.get_cell(row, name_role);
    // KwaZulu-Natal has a station named Mpumalanga, which its province cell tells apart.
    let row_province = parse_province(columns.get_cell(row, ColumnRole::Province));
    if let Some(region) = parse_parent_region(name)
        && region
            .province
            .zip(row_province)
            .is_none_or(|(a, b)| a == b)
    {
        return Ok(region.level);
    }
    if is_total_label(name) {
        return Err(TOTAL_ROW);
    }
    if split_words(name)
        .last()
        .is_some_and(|word| DISTRICT_WORDS.contains(&word.as_str()))
    {
        return Err(DISTRICT_ROW);
    }
    Ok(if name_role == ColumnRole::Province {
        RegionLevel::Province
    } else {
        RegionLevel::Station
    })
}
