//! Building blocks of the importer's messages.

use crate::{dto::import::ImportReport, services::stations::names::collapse_whitespace};

const MAX_QUOTED_LENGTH: usize = 60;

/// Formats `12345` as `12,345`.
pub fn format_number(number: impl ToString) -> String {
    let mut digits = number.to_string();
    for index in (1..digits.len().saturating_sub(2)).rev().step_by(3) {
        digits.insert(index, ',');
    }
    digits
}

/// Formats `1 row` or `2 rows`.
pub fn format_count(count: usize, noun: &str) -> String {
    let suffix = if count == 1 { "" } else { "s" };
    format!("{} {noun}{suffix}", format_number(count))
}

/// Shortens a cell and removes its control characters, which a terminal would act on.
pub fn shorten_text(text: &str) -> String {
    let text = collapse_whitespace(text);
    match text.char_indices().nth(MAX_QUOTED_LENGTH) {
        Some((end, _)) => format!("{}…", &text[..end]),
        None => text,
    }
}

pub fn quote_text(text: &str) -> String {
    format!("“{}”", shorten_text(text))
}

/// Joins the first `max_count` items: `a; b and 3 more`.
pub fn join_examples(items: impl IntoIterator<Item = String>, max_count: usize) -> String {
    let mut items = items.into_iter();
    let examples = items
        .by_ref()
        .take(max_count)
        .collect::<Vec<_>>()
        .join("; ");
    match items.count() {
        0 => examples,
        other_count => format!("{examples} and {} more", format_number(other_count)),
    }
}

pub fn summarize_report(report: &ImportReport) -> String {
    format!(
        "{} new, {} changed, {} unchanged, {}",
        format_number(report.new_count),
        format_number(report.changed_count),
        format_number(report.unchanged_count),
        format_count(report.invalid_rows.total_count, "invalid row"),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn thousands_are_grouped() {
        assert_eq!(
            [0, 999, 1_000, 123_456, 1_234_567].map(format_number),
            ["0", "999", "1,000", "123,456", "1,234,567"]
        );
    }

    #[test]
    fn quoted_text_has_no_control_characters() {
        assert_eq!(quote_text("a\u{1b}[31m\r\nb"), "“a [31m b”");
    }
}
