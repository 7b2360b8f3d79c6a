//! Recognises a statistics table's key columns by their values, where the headers are unknown.

use super::{
    count_cell::{CountError, parse_count},
    region_cells::is_level_name,
};
use crate::{
    dto::import::ColumnRole,
    services::{
        import::{
            columns::assign_missing_role,
            table::{Row, is_text_value, is_true_of_most_cells},
        },
        stations::names::{parse_province, to_name_key},
        stats::{category::Category, period::Period, region::is_country_name},
    },
};

/// `roles` holds the role that each header names, and `rows` the first rows below `header`.
pub fn propose_key_roles(roles: &mut [ColumnRole], header: &Row, rows: &[Row]) {
    let region_roles = [ColumnRole::Region, ColumnRole::Province, ColumnRole::Level];
    if !roles.iter().any(|role| region_roles.contains(role)) {
        return;
    }
    // "RSA" in every row is a country column.
    let is_level = |cell: &str| is_level_name(cell) && !is_country_name(cell);
    assign_missing_role(roles, ColumnRole::Level, |index| {
        is_true_of_most_cells(rows, index, is_level)
    });
    narrow_region_role(roles, header, rows);
    propose_category_role(roles, header, rows);
    propose_period_roles(roles, header, rows);
}

/// A few bad cells must not hide a column: they are reported once it is read.
pub fn holds_counts(rows: &[Row], index: usize) -> bool {
    is_true_of_most_cells(rows, index, |cell| {
        parse_count(cell, true) != Err(CountError::Invalid)
    })
}

/// Gives a "Geography" column of provinces the province role, under which a misspelt province is
/// an invalid row and not a new station.
fn narrow_region_role(roles: &mut [ColumnRole], header: &Row, rows: &[Row]) {
    let Some(index) = roles.iter().position(|&role| role == ColumnRole::Region) else {
        return;
    };
    let can_hold_stations = roles.contains(&ColumnRole::Level)
        || roles.contains(&ColumnRole::Province)
        || to_name_key(header.get_cell(index)).contains("station");
    let is_province_or_country =
        |cell: &str| parse_province(cell).is_some() || is_country_name(cell);
    if !can_hold_stations && is_true_of_most_cells(rows, index, is_province_or_country) {
        roles[index] = ColumnRole::Province;
    }
}

/// A column of subcategories is often headed by their parent category, such as "Contact Crime".
fn propose_category_role(roles: &mut [ColumnRole], header: &Row, rows: &[Row]) {
    let is_category = |text: &str| Category::parse(text).is_known;
    let has_category_header = |index| is_category(header.get_cell(index));
    if (0..roles.len()).any(|index| has_category_header(index) && holds_counts(rows, index)) {
        return;
    }
    let has_count_column = roles.contains(&ColumnRole::Count);
    assign_missing_role(roles, ColumnRole::Category, |index| {
        let holds_subcategories = has_count_column
            && has_category_header(index)
            && is_true_of_most_cells(rows, index, is_text_value);
        holds_subcategories || is_true_of_most_cells(rows, index, is_category)
    });
}

fn propose_period_roles(roles: &mut [ColumnRole], header: &Row, rows: &[Row]) {
    let is_period = |text: &str| text.parse::<Period>().is_ok();
    if header.cells.iter().any(is_period) {
        return;
    }
    let is_quarter = |text: &str| text.parse().is_ok_and(Period::is_quarter);
    // "Q1" and "Apr–Jun" are quarters once any financial year follows.
    let holds_yearless_quarters =
        |index| is_true_of_most_cells(rows, index, |cell| is_quarter(&format!("{cell} 2000/01")));
    if let Some(index) = roles.iter().position(|&role| role == ColumnRole::Period)
        && holds_yearless_quarters(index)
    {
        roles[index] = ColumnRole::Ignored;
    }
    assign_missing_role(roles, ColumnRole::Period, |index| {
        is_true_of_most_cells(rows, index, is_period)
    });
    assign_missing_role(roles, ColumnRole::Quarter, holds_yearless_quarters);
}
