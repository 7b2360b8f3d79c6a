//! The loop over a table's data rows, which accounts for every row in the report.

use std::collections::BTreeMap;

use super::{
    FileError, ImportRequest,
    columns::Columns,
    limits::MAX_LISTED_ISSUES,
    source::Source,
    table::Row,
    wording::{format_count, format_number, quote_text},
};
use crate::{
    dto::import::{ColumnRole, ImportIssue, ImportIssues, ImportPhase, ImportReport},
    entities::province::Province,
    services::stations::{
        names::{
            collapse_whitespace, format_station_name, parse_province, split_province_suffix,
            to_name_key,
        },
        rules::MAX_NAME_LENGTH,
    },
};

pub const NOT_A_PROVINCE: &str = "is not the name or code of a province";

/// Why a row yields no record.
pub enum RowError {
    /// The row is not data. The reason completes "Ignored 3 rows: ...".
    Ignored(&'static str),
    Invalid(ImportIssue),
    Fatal(FileError),
}

impl From<ImportIssue> for RowError {
    fn from(issue: ImportIssue) -> Self {
        Self::Invalid(issue)
    }
}

impl RowError {
    pub fn from_exceeded_limit(limit: usize, plural_noun: &str) -> Self {
        let limit = format_number(limit);
        Self::Fatal(FileError(format!(
            "The file holds more than {limit} {plural_noun}."
        )))
    }
}

pub fn add_issue(issues: &mut ImportIssues, issue: ImportIssue) {
    issues.total_count += 1;
    if issues.items.len() < MAX_LISTED_ISSUES {
        issues.items.push(issue);
    }
}

struct IgnoredRows {
    count: usize,
    first_number: u32,
    last_number: u32,
}

/// Passes each row below the header to `read_row`, and reports those that it does not accept.
pub fn read_data_rows(
    source: &mut Source<'_>,
    request: &ImportRequest,
    mut read_row: impl FnMut(&Columns, &Row) -> Result<(), RowError>,
) -> Result<ImportReport, FileError> {
    let Source {
        file,
        sheet_name,
        columns,
    } = source;
    let mut report = ImportReport::default();
    let mut ignored_rows: BTreeMap<&str, IgnoredRows> = BTreeMap::new();
    let mut row_count = 0;
    for row in file.read_rows(sheet_name.as_deref())? {
        let row = row?;
        if row.number <= columns.header.number {
            continue;
        }
        row_count += 1;
        request.set_progress(ImportPhase::Reading, row.progress);
        let outcome = if row.cells == columns.header.cells {
            Err(RowError::Ignored("the header again"))
        } else {
            read_row(columns, &row)
        };
        match outcome {
            Ok(()) => {}
            Err(RowError::Fatal(error)) => return Err(error),
            Err(RowError::Invalid(issue)) => add_issue(&mut report.invalid_rows, issue),
            Err(RowError::Ignored(reason)) => {
                let rows = ignored_rows.entry(reason).or_insert(IgnoredRows {
                    count: 0,
                    first_number: row.number,
                    last_number: 0,
                });
                rows.count += 1;
                rows.last_number = row.number;
            }
        }
    }

    let header_number = columns.header.number;
    if row_count == 0 {
        return Err(FileError(format!(
            "There are no rows below the header in row {header_number}."
        )));
    }
    let sheet = sheet_name
        .as_deref()
        .map(|name| format!(" of sheet {}", quote_text(name)));
    report.notes.push(format!(
        "Read {} below the header in row {header_number}{}.",
        format_count(row_count, "row"),
        sheet.unwrap_or_default()
    ));
    report.notes.extend(columns.describe_ignored_columns());
    report
        .notes
        .extend(ignored_rows.iter().map(|(reason, rows)| match rows.count {
            1 => format!("Ignored row {}: {reason}.", rows.first_number),
            count => format!(
                "Ignored {} between rows {} and {}: {reason}.",
                format_count(count, "row"),
                rows.first_number,
                rows.last_number
            ),
        }));
    Ok(report)
}

/// Reads a station's name from the column with `name_role`, and its province from the province
/// column or from brackets after the name.
pub fn read_station_identity(
    columns: &Columns,
    row: &Row,
    name_role: ColumnRole,
) -> Result<(String, Option<Province>), ImportIssue> {
    let cell = collapse_whitespace(columns.get_cell(row, name_role));
    let (name, suffix_province) = split_province_suffix(&cell);
    let name = format_station_name(name);
    if !name.contains(char::is_alphabetic) || to_name_key(&name).is_empty() || name.starts_with('#')
    {
        return Err(columns.reject_role(row, name_role, "is not the name of a station"));
    }
    check_length(columns, row, name_role, &name, MAX_NAME_LENGTH)?;

    let province_text = columns.get_cell(row, ColumnRole::Province);
    if province_text.is_empty()
        && (suffix_province.is_some() || !columns.has_role(ColumnRole::Province))
    {
        return Ok((name, suffix_province));
    }
    match parse_province(province_text) {
        None => Err(columns.reject_role(row, ColumnRole::Province, NOT_A_PROVINCE)),
        Some(province) if suffix_province.is_some_and(|suffix| suffix != province) => Err(columns
            .reject_role(
                row,
                ColumnRole::Province,
                "differs from the province in brackets after the name",
            )),
        province => Ok((name, province)),
    }
}

/// Checks `text`, which was read from the column with `role`.
pub fn check_length(
    columns: &Columns,
    row: &Row,
    role: ColumnRole,
    text: &str,
    max_length: usize,
) -> Result<(), ImportIssue> {
    if text.chars().count() > max_length {
        return Err(columns.reject_role(
            row,
            role,
            format!("is longer than {max_length} characters"),
        ));
    }
    Ok(())
}
