//! Phone cells, which often hold several numbers.

use std::sync::LazyLock;

use regex::Regex;

use crate::{
    dto::import::{ColumnRole, ImportIssue},
    services::{
        import::{
            columns::Columns,
            table::{Row, is_missing_value},
            wording::quote_text,
        },
        stations::rules::MAX_PHONE_COUNT,
    },
    validation::normalize_phone,
};

/// Returns the row's numbers in E.164, and a warning for each one that is left out.
pub fn read_phones(columns: &Columns, row: &Row) -> (Vec<String>, Vec<ImportIssue>) {
    let mut phones = Vec::new();
    let mut warnings = Vec::new();
    let entries = columns.list_columns(ColumnRole::Phones).flat_map(|column| {
        split_numbers(row.get_cell(column.index))
            .into_iter()
            .map(|text| (column.index, text))
    });
    for (position, (index, text)) in entries.enumerate() {
        let mut add_warning = |cause| {
            warnings.push(ImportIssue {
                row: row.number,
                column: Some(columns.describe_column(index)),
                cause,
            })
        };
        if position == MAX_PHONE_COUNT {
            add_warning(format!(
                "Only the first {MAX_PHONE_COUNT} phone numbers are read."
            ));
            break;
        }
        match normalize_phone(&text) {
            None => add_warning(format!(
                "{} is not a valid phone number and is left out.",
                quote_text(&text)
            )),
            Some(phone) if phones.contains(&phone) => {}
            Some(phone) => phones.push(phone),
        }
    }
    (phones, warnings)
}

fn split_numbers(cell: &str) -> Vec<String> {
    static SEPARATOR: LazyLock<Regex> =
        LazyLock::new(|| Regex::new(r"(?i)[,;/|&\n]|\b(or|and)\b").expect("the pattern is valid"));
    // Two national numbers with only a space between them.
    static PAIR: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new(r"^(0(?:[ -]?[0-9]){9})\s+(0(?:[ -]?[0-9]){9})$").expect("the pattern is valid")
    });
    if is_missing_value(cell) {
        return Vec::new();
    }
    if let Some(number) = restore_numeric_phone(cell) {
        return vec![number];
    }
    let parts = SEPARATOR
        .split(cell)
        .map(str::trim)
        .filter(|part| !part.is_empty());
    parts
        .flat_map(|part| match PAIR.captures(part) {
            Some(pair) => vec![pair[1].to_owned(), pair[2].to_owned()],
            None => vec![part.to_owned()],
        })
        .collect()
}

/// Restores a phone that a program saved as a number, without its leading zero or with `.0`. The
/// phone parser would read area code 027 as the country code, and the fraction as a last digit.
fn restore_numeric_phone(cell: &str) -> Option<String> {
    const DIGIT_COUNT_AFTER_ZERO: usize = 9;
    static NUMBER: LazyLock<Regex> =
        LazyLock::new(|| Regex::new("^([1-9][0-9]*)(?:[.,]0+)?$").expect("the pattern is valid"));
    let digits = &NUMBER.captures(cell)?[1];
    Some(match digits.len() {
        DIGIT_COUNT_AFTER_ZERO => format!("0{digits}"),
        _ => digits.to_owned(),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn numbers_are_split_at_each_separator() {
        for separator in [", ", ";", " / ", " or ", "\n", " "] {
            let cell = format!("011 555 0100{separator}011-5550101");
            assert_eq!(
                split_numbers(&cell),
                ["011 555 0100", "011-5550101"],
                "{cell}"
            );
        }
    }
}
