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
    let has_total_word = words
        .iter()
        .any(|word| TOTAL_WORDS.contains(&word.as_str()));
    let covers_all = matches!(
        words.concat().as_str(),
        "all" | "allstations" | "allprovinces"
    );
    covers_all || (has_total_word && !is_country_name(cell))
}

pub fn read_region(columns: &Columns, row: &Row) -> Result<Region, RowError> {
    let stated_level = read_level(columns, row)?;
    let name = columns.get_cell(row, ColumnRole::Region);
    // A provincial row can leave the station column empty or write "Total" in it.
    let is_unnamed = name.is_empty() || is_total_label(name);
    let is_named_by_province = !columns.has_role(ColumnRole::Region)
        || (is_unnamed && stated_level == Some(RegionLevel::Province));
    let name_role = if is_named_by_province && columns.has_role(ColumnRole::Province) {
        ColumnRole::Province
    } else {
        ColumnRole::Region
    };

    let level = stated_level.map_or_else(|| infer_level(columns, row, name_role), Ok)?;
    match level {
        RegionLevel::National => Ok(Region::for_country()),
        RegionLevel::Province if columns.has_role(name_role) => {
            match parse_province(columns.get_cell(row, name_role)) {
                Some(province) => Ok(Region::for_province(province)),
                None => Err(columns.reject_role(row, name_role, NOT_A_PROVINCE).into()),
            }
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

fn read_level(columns: &Columns, row: &Row) -> Result<Option<RegionLevel>, RowError> {
    if !columns.has_role(ColumnRole::Level) {
        return Ok(None);
    }
    let cell = columns.get_cell(row, ColumnRole::Level);
    match to_name_key(cell).as_str() {
        "national" | "country" | "rsa" => Ok(Some(RegionLevel::National)),
        "province" | "provincial" => Ok(Some(RegionLevel::Province)),
        "station" | "policestation" | "precinct" => Ok(Some(RegionLevel::Station)),
        key if DISTRICT_WORDS.contains(&key) => Err(DISTRICT_ROW),
        _ if is_total_label(cell) => Err(TOTAL_ROW),
        _ => Err(columns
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
    if is_country_name(name) {
        return Ok(RegionLevel::National);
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
    // KwaZulu-Natal has a station named Mpumalanga, which its province cell tells apart.
    let row_province = parse_province(columns.get_cell(row, ColumnRole::Province));
    let is_province = parse_province(name)
        .is_some_and(|province| row_province.is_none_or(|other| other == province));
    Ok(if is_province || name_role == ColumnRole::Province {
        RegionLevel::Province
    } else {
        RegionLevel::Station
    })
}
