//! Proposes the columns of counts of a table with periods or categories across.

use super::key_roles::holds_counts;
use crate::{
    dto::import::ColumnRole,
    services::{
        import::{headers::can_name_category, table::Row},
        stats::{category::Category, period::Period},
    },
};

/// `roles` holds the roles of the key columns, and `rows` the first rows below `header`.
pub fn propose_count_roles(roles: &mut [ColumnRole], header: &Row, rows: &[Row]) {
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
