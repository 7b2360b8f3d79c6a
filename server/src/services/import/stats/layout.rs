//! The three layouts of a statistics table: one count a row, periods across, categories across.

use crate::{
    dto::import::{ColumnAssignment, ColumnRole},
    services::{
        import::{FileError, columns::Columns, table::is_text_value, wording::quote_text},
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
    if !is_text_value(text) || text.starts_with('#') || category.key.is_empty() {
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
