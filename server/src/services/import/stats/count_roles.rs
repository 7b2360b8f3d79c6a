//! Proposes the roles that a statistics table's headers do not settle by name.

use super::count_cell::{CountError, parse_count};
use crate::{
    dto::import::ColumnRole,
    services::{
        import::{
            headers::can_name_category,
            table::{Row, is_true_of_most_cells},
        },
        stations::names::{parse_province, to_name_key},
        stats::{category::Category, period::Period, region::is_country_name},
    },
};

/// `roles` holds the role that each header names, and `rows` the first rows below `header`.
pub fn propose_count_roles(roles: &mut [ColumnRole], header: &Row, rows: &[Row]) {
    narrow_region_role(roles, header, rows);
    let has_category = roles.contains(&ColumnRole::Category);
    let has_period = roles.contains(&ColumnRole::Period) || roles.contains(&ColumnRole::Quarter);
    let is_count_column =
        |index: usize| can_name_category(header.get_cell(index)) && holds_counts(rows, index);
    let free_indexes = (0..roles.len()).filter(|&index| roles[index] == ColumnRole::Ignored);

    let (role, indexes): (_, Vec<usize>) = match (has_period, has_category) {
        (false, _) => {
            let is_period = |&index: &usize| header.get_cell(index).parse::<Period>().is_ok();
            (
                ColumnRole::PeriodCounts,
                free_indexes.filter(is_period).collect(),
            )
        }
        (true, false) => {
            let is_category = |&index: &usize| {
                Category::parse(header.get_cell(index)).is_known || is_count_column(index)
            };
            (
                ColumnRole::CategoryCounts,
                free_indexes.filter(is_category).collect(),
            )
        }
        (true, true) => return,
    };
    if indexes.is_empty() {
        return;
    }
    for (index, column_role) in roles.iter_mut().enumerate() {
        if indexes.contains(&index) {
            *column_role = role;
        } else if *column_role == ColumnRole::Count {
            // Beside columns of counts, a "Total" column is their sum.
            *column_role = ColumnRole::Ignored;
        }
    }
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

/// A few bad cells must not hide a column: they are reported once it is read.
fn holds_counts(rows: &[Row], index: usize) -> bool {
    is_true_of_most_cells(rows, index, |cell| {
        parse_count(cell, true) != Err(CountError::Invalid)
    })
}
