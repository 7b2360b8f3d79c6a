//! Refuses tables that fit a layout although their numbers are not the counts that it describes.

use std::sync::LazyLock;

use chrono::Month;
use regex::Regex;

use super::layout::{CountHeader, Layout, resolve_layout};
use crate::{
    dto::import::ColumnRole,
    services::{
        import::{
            FileError,
            columns::Columns,
            headers::has_any_word,
            table::{Row, is_text_value, is_true_of_most_cells},
            wording::quote_text,
        },
        stations::names::{split_words, to_name_key},
        stats::period::Period,
    },
};

/// Header words of the areas inside a province.
const SUBREGION_WORDS: &str = "station stations stn stasie precinct precincts district districts \
    cluster municipality metro town city suburb ward office";

struct SampledTable<'a> {
    columns: &'a Columns,
    layout: Layout,
    title_rows: &'a [Row],
    rows: &'a [Row],
}

/// `title_rows` are the rows above the header, and `rows` the first ones below it.
pub fn check_layout(columns: &Columns, title_rows: &[Row], rows: &[Row]) -> Result<(), FileError> {
    let table = SampledTable {
        columns,
        layout: resolve_layout(columns)?,
        title_rows,
        rows,
    };
    let checks = [
        describe_second_header_row,
        describe_subregion_column,
        describe_month_column,
        describe_iso_months,
        describe_partial_years,
        describe_year_difference,
        describe_rates,
    ];
    match checks.iter().find_map(|check| check(&table)) {
        Some(message) => Err(FileError(message)),
        None => Ok(()),
    }
}

impl SampledTable<'_> {
    fn list_period_cells(&self) -> impl Iterator<Item = &str> {
        (self.rows.iter()).map(|row| self.columns.get_cell(row, ColumnRole::Period))
    }

    /// Lists the periods across, each with its column index.
    fn list_header_periods(&self) -> impl Iterator<Item = (usize, Period)> {
        let count_columns = self.layout.count_columns.iter();
        count_columns.filter_map(|(index, header)| match header {
            CountHeader::Period(period) => Some((*index, *period)),
            _ => None,
        })
    }

    /// Names a title cell, or else an ignored column, whose text satisfies `predicate`.
    fn find_annotation(&self, predicate: impl Fn(&str) -> bool) -> Option<String> {
        let title = self.title_rows.iter().find_map(|row| {
            let cell = row.cells.iter().find(|cell| predicate(cell))?;
            Some(format!("Row {} ({})", row.number, quote_text(cell)))
        });
        title.or_else(|| {
            let mut indexes = self.columns.list_ignored_indexes();
            let index =
                indexes.find(|&index| is_true_of_most_cells(self.rows, index, &predicate))?;
            Some(format!("Column {}", self.columns.describe_column(index)))
        })
    }
}

/// Under a merged "2024/25", the first of the columns Q1 to Q4 would be read as the whole year.
fn describe_second_header_row(table: &SampledTable<'_>) -> Option<String> {
    let row = table.rows.first()?;
    let has_region = [ColumnRole::Region, ColumnRole::Province, ColumnRole::Level]
        .into_iter()
        .any(|role| !table.columns.get_cell(row, role).is_empty());
    let mut count_columns = table.layout.count_columns.iter();
    let has_labels = count_columns.any(|(index, _)| is_text_value(row.get_cell(*index)));
    (has_labels && !has_region).then(|| {
        format!(
            "Row {} continues the header. Give each column one header cell, such as Q1 2024/25.",
            row.number
        )
    })
}

/// Without a region column, the count of a station or district would be read as its province's.
fn describe_subregion_column(table: &SampledTable<'_>) -> Option<String> {
    let columns = table.columns;
    if columns.has_role(ColumnRole::Region) || columns.has_role(ColumnRole::Level) {
        return None;
    }
    let index = columns.list_ignored_indexes().find(|&index| {
        has_any_word(columns.header.get_cell(index), SUBREGION_WORDS)
            && is_true_of_most_cells(table.rows, index, is_text_value)
    })?;
    Some(format!(
        "Column {} names places inside a province, so the counts are not provincial totals. If \
         they are stations, head the column Station. Other areas cannot be imported.",
        columns.describe_column(index)
    ))
}

fn describe_month_column(table: &SampledTable<'_>) -> Option<String> {
    let index = table.columns.list_ignored_indexes().find(|&index| {
        let words = split_words(table.columns.header.get_cell(index));
        words.first().is_some_and(|word| word == "month")
            || is_true_of_most_cells(table.rows, index, |cell| cell.parse::<Month>().is_ok())
    })?;
    Some(format!(
        "Column {} holds months. Only financial years and quarters can be imported.",
        table.columns.describe_column(index)
    ))
}

/// In a table of months, 2011-12 is December 2011 and not a financial year.
fn describe_iso_months(table: &SampledTable<'_>) -> Option<String> {
    static ISO_MONTH: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new("^[0-9]{4}[-/](0[1-9]|1[0-2])$").expect("the pattern is valid")
    });
    let headers = table.columns.header.cells.iter().map(str::trim);
    let (years, months): (Vec<&str>, Vec<&str>) = headers
        .chain(table.list_period_cells())
        .filter(|text| ISO_MONTH.is_match(text))
        .partition(|text| text.parse::<Period>().is_ok());
    let (year, month) = years.first().zip(months.first())?;
    Some(format!(
        "The table has months such as {month}, so {year} could be a month too. Write financial \
         years in full, as in 2011/2012."
    ))
}

/// A quarterly table can name its quarter once, in the title, and its periods by financial year.
fn describe_partial_years(table: &SampledTable<'_>) -> Option<String> {
    let cell_periods = table
        .list_period_cells()
        .filter_map(|cell| cell.parse().ok());
    let header_periods = table.list_header_periods().map(|(_, period)| period);
    if table.columns.has_role(ColumnRole::Quarter)
        || header_periods.chain(cell_periods).any(Period::is_quarter)
    {
        return None;
    }
    Some(format!(
        "{} names a part of a year, but the periods are whole financial years. Write them as \
         quarters, such as Q1 2024/25, or remove that text if the counts are for whole years.",
        table.find_annotation(mentions_partial_year)?
    ))
}

fn mentions_partial_year(text: &str) -> bool {
    static PATTERN: LazyLock<Regex> = LazyLock::new(|| {
        let month = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
        let pattern = format!(r"\b(?:q[1-4]|qtr|quarter|{month}(?: to| [0-9]+)* {month})\b");
        Regex::new(&pattern).expect("the pattern is valid")
    });
    let text = split_words(text).join(" ");
    PATTERN.captures_iter(&text).any(|captures| {
        let months = [1, 2].map(|group| captures.get(group).map(|month| month.as_str()));
        months != [Some("apr"), Some("mar")]
    })
}

/// Beside the columns 2023 and 2024, the column 2023-2024 is their difference.
fn describe_year_difference(table: &SampledTable<'_>) -> Option<String> {
    let columns = table.columns;
    let ignored_years: Vec<u16> = columns
        .list_ignored_indexes()
        .filter_map(|index| columns.header.get_cell(index).parse().ok())
        .collect();
    let (index, _) = table.list_header_periods().find(|(_, period)| {
        let year = period.get_start_year();
        ignored_years.contains(&year) && ignored_years.contains(&(year + 1))
    })?;
    Some(format!(
        "Column {} could be a financial year, or the change between the columns of those two \
         years. Remove the columns that are not financial years.",
        columns.describe_column(index)
    ))
}

fn describe_rates(table: &SampledTable<'_>) -> Option<String> {
    let annotation = table.find_annotation(|text| to_name_key(text).contains("per100"))?;
    Some(format!(
        "{annotation} says that the figures are rates. Only counts can be imported; remove that \
         text if they are counts."
    ))
}
