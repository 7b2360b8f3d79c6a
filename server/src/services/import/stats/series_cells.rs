//! Reads a row's category and period.

use super::{layout::parse_category, region_cells::TOTAL_ROW};
use crate::{
    dto::import::ColumnRole,
    services::{
        import::{columns::Columns, rows::RowError, table::Row, wording::quote_text},
        stations::names::to_name_key,
        stats::{category::Category, period::Period},
    },
};

pub const PERIOD_ROLES: [ColumnRole; 2] = [ColumnRole::Quarter, ColumnRole::Period];

pub fn read_category(columns: &Columns, row: &Row) -> Result<Category, RowError> {
    let cell = columns.get_cell(row, ColumnRole::Category);
    let parent = Category::parse(columns.get_cell(&columns.header, ColumnRole::Category));
    match to_name_key(cell).as_str() {
        // Categories overlap, so their sum is no count of crimes.
        "total" | "totals" | "subtotal" | "grandtotal" => return Err(TOTAL_ROW),
        // The remainders of different parent categories are different series.
        "other" | "others" if parent.is_known => {
            return Ok(Category::parse(&format!("{} (other)", parent.name)));
        }
        _ => {}
    }
    parse_category(cell).map_err(|predicate| {
        columns
            .reject_role(row, ColumnRole::Category, predicate)
            .into()
    })
}

pub fn read_period(columns: &Columns, row: &Row) -> Result<Period, RowError> {
    let [quarter, period] = PERIOD_ROLES.map(|role| columns.get_cell(row, role));
    let prefix = if quarter.parse::<u8>().is_ok() {
        "Q"
    } else {
        ""
    };
    // Either cell can name the quarter with its year.
    let parsed = [quarter, period]
        .into_iter()
        .find_map(|cell| {
            cell.parse()
                .ok()
                .filter(|&period| Period::is_quarter(period))
        })
        .map_or_else(
            || format!("{prefix}{quarter} {period}").parse::<Period>(),
            Ok,
        );
    let issue = match parsed {
        // Without its quarter, a quarter's count would pass for that of the whole year.
        _ if quarter.is_empty() && columns.has_role(ColumnRole::Quarter) => {
            columns.reject_role(row, ColumnRole::Quarter, "")
        }
        Ok(period) => return Ok(period),
        Err(error) if quarter.is_empty() => columns.reject_role(row, ColumnRole::Period, error),
        Err(error) if period.is_empty() => columns.reject_role(row, ColumnRole::Quarter, error),
        Err(error) => columns.reject_role(
            row,
            ColumnRole::Quarter,
            format!("with {} {error}", quote_text(period)),
        ),
    };
    Err(issue.into())
}
