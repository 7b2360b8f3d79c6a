//! The three layouts of a statistics table: one count a row, periods across, categories across.

use std::sync::LazyLock;

use regex::Regex;

use crate::{
    dto::import::{ColumnAssignment, ColumnRole},
    services::{
        import::{
            FileError,
            columns::Columns,
            table::{Row, is_missing_value},
            wording::quote_text,
        },
        stats::{
            category::{Category, MAX_CATEGORY_LENGTH},
            period::{Period, PeriodError},
        },
    },
};

pub const EXPECTED_LAYOUT: &str = "A statistics table needs a header row with a Station, Province or \
    Region column and one of three layouts: Category, Period and Count columns; a Category column \
    and a column for each period, headed like 2024/25 or Jan–Mar 2025; or a Period column and a \
    column for each category.";

/// What a column's header says about its counts; the row supplies the rest.
pub enum CountHeader {
    Plain,
    Period(Period),
    Category(Category),
}

pub struct Layout {
    pub name: &'static str,
    /// Each with its column index.
    pub count_columns: Vec<(usize, CountHeader)>,
}

pub fn check_layout(columns: &Columns, sample_rows: &[Row]) -> Result<(), FileError> {
    resolve_layout(columns)?;
    check_no_months(columns, sample_rows)
}

/// A month's count must not pass for that of its year or quarter.
fn check_no_months(columns: &Columns, sample_rows: &[Row]) -> Result<(), FileError> {
    if let Some(index) = columns
        .header
        .cells
        .iter()
        .position(|header| header.trim().eq_ignore_ascii_case("month"))
    {
        let column = columns.describe_column(index);
        return Err(FileError(format!(
            "Column {column} holds months. Only financial years and quarters can be imported."
        )));
    }
    // In a table of months, 2011-12 is December 2011 and not a financial year.
    static ISO_MONTH: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new("^[0-9]{4}[-/](0[1-9]|1[0-2])$").expect("the pattern is valid")
    });
    let period_cells = sample_rows
        .iter()
        .map(|row| columns.get_cell(row, ColumnRole::Period));
    let (years, months): (Vec<&str>, Vec<&str>) = (columns
        .header
        .cells
        .iter()
        .map(str::trim)
        .chain(period_cells))
    .filter(|text| ISO_MONTH.is_match(text))
    .partition(|text| text.parse::<Period>().is_ok());
    match years.first().zip(months.first()) {
        Some((year, month)) => Err(FileError(format!(
            "The table has months such as {month}, so {year} could be a month too. Write \
             financial years in full, as in 2011/2012."
        ))),
        None => Ok(()),
    }
}

pub fn resolve_layout(columns: &Columns) -> Result<Layout, FileError> {
    let has_role = |role| columns.has_role(role);
    let create_error = |problem: &str| FileError(format!("{problem} {EXPECTED_LAYOUT}"));
    if ![ColumnRole::Region, ColumnRole::Province, ColumnRole::Level]
        .into_iter()
        .any(has_role)
    {
        return Err(create_error("No column holds the region."));
    }
    let count_roles = [
        ColumnRole::Count,
        ColumnRole::PeriodCounts,
        ColumnRole::CategoryCounts,
    ];
    let (name, count_role) = match count_roles.map(has_role) {
        [true, false, false] => ("one count a row", ColumnRole::Count),
        [false, true, false] => ("periods across", ColumnRole::PeriodCounts),
        [false, false, true] => ("categories across", ColumnRole::CategoryCounts),
        [false, false, false] => return Err(create_error(&describe_missing_counts(columns))),
        _ => return Err(create_error("The columns of counts mix several layouts.")),
    };
    let dimensions = [
        (
            "category",
            has_role(ColumnRole::Category),
            count_role == ColumnRole::CategoryCounts,
        ),
        (
            "period",
            has_role(ColumnRole::Period) || has_role(ColumnRole::Quarter),
            count_role == ColumnRole::PeriodCounts,
        ),
    ];
    for (dimension, is_in_rows, is_in_headers) in dimensions {
        match (is_in_rows, is_in_headers) {
            (false, false) => {
                return Err(create_error(&format!("No column holds the {dimension}.")));
            }
            (true, true) => {
                return Err(create_error(&format!(
                    "The {dimension} is both in a column and in the headers."
                )));
            }
            _ => {}
        }
    }

    let mut count_columns: Vec<(usize, CountHeader)> = Vec::new();
    for column in columns.list_columns(count_role) {
        let header = parse_count_header(columns, column)?;
        let is_repeated = |(_, earlier): &&(usize, CountHeader)| match (earlier, &header) {
            (CountHeader::Period(a), CountHeader::Period(b)) => a == b,
            (CountHeader::Category(a), CountHeader::Category(b)) => a.key == b.key,
            _ => false,
        };
        if let Some((earlier_index, _)) = count_columns.iter().find(is_repeated) {
            return Err(columns.describe_repeated_column(*earlier_index, column.index));
        }
        count_columns.push((column.index, header));
    }
    Ok(Layout {
        name,
        count_columns,
    })
}

fn parse_count_header(
    columns: &Columns,
    column: &ColumnAssignment,
) -> Result<CountHeader, FileError> {
    let label = columns.get_label(column);
    let header = match column.role {
        ColumnRole::PeriodCounts => label
            .parse()
            .map(CountHeader::Period)
            .map_err(|error: PeriodError| error.to_string()),
        ColumnRole::CategoryCounts => parse_category(label).map(CountHeader::Category),
        _ => Ok(CountHeader::Plain),
    };
    header.map_err(|predicate| {
        FileError(format!(
            "Column {}: {} {predicate}.",
            columns.describe_column(column.index),
            quote_text(label)
        ))
    })
}

/// The error completes a sentence whose subject is `text`.
pub fn parse_category(text: &str) -> Result<Category, String> {
    let category = Category::parse(text);
    // A cell that starts with # is a spreadsheet error, such as #REF!.
    let is_name =
        text.contains(char::is_alphabetic) && !text.starts_with('#') && !is_missing_value(text);
    if !is_name || category.key.is_empty() {
        return Err("is not the name of a crime category".to_owned());
    }
    if category.name.chars().count() > MAX_CATEGORY_LENGTH {
        return Err(format!("is longer than {MAX_CATEGORY_LENGTH} characters"));
    }
    Ok(category)
}

/// Names a header that is nearly a period, since that is the likely cause.
fn describe_missing_counts(columns: &Columns) -> String {
    let hint = columns
        .header
        .cells
        .iter()
        .find_map(|header| match header.parse::<Period>() {
            Ok(_) | Err(PeriodError::Unknown) => None,
            Err(error) => Some(format!(" The header {} {error}.", quote_text(header))),
        });
    format!("No column holds counts.{}", hint.unwrap_or_default())
}
