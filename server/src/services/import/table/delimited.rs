//! Rows of a CSV file.

use csv::{ReaderBuilder, StringRecord};

use super::{Row, describe_oversized_row};
use crate::services::import::{FileError, headers::is_known_header, limits::MAX_ROW_BYTES};

/// In ascending order of preference.
const DELIMITERS: [u8; 4] = *b"|\t;,";
const SNIFFED_ROW_COUNT: usize = 50;
const LINE_BREAKS: [char; 2] = ['\r', '\n'];

/// Chooses the delimiter that yields the row with the most known headers, then the most cells.
/// Cell counts alone would take the decimal commas of a semicolon-separated file for delimiters.
pub fn choose_delimiter(text: &str) -> u8 {
    let score_delimiter = |&delimiter: &u8| {
        let rows: Vec<Row> = read_rows(text, delimiter)
            .take(SNIFFED_ROW_COUNT)
            .map_while(Result::ok)
            .collect();
        let header_counts = rows.iter().map(|row| {
            row.cells
                .iter()
                .filter(|cell| is_known_header(cell))
                .count()
        });
        let cell_count: usize = rows.iter().map(|row| row.cells.len()).sum();
        (header_counts.max(), cell_count)
    };
    DELIMITERS
        .into_iter()
        .max_by_key(score_delimiter)
        .unwrap_or(b',')
}

pub fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = Result<Row, FileError>> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut cells = StringRecord::new();
    let mut number = 1;
    let mut previous_end = 0;
    let mut read_row = move || {
        // The reader skips empty lines, which a spreadsheet program numbers as rows.
        let remainder = text[previous_end..].trim_start_matches(LINE_BREAKS);
        let start = text.len() - remainder.len();
        number += count_line_breaks(&text[previous_end..start]);
        // The reader allocates 8 bytes a cell, so an endless line is refused before it is parsed.
        if remainder.find(LINE_BREAKS).unwrap_or(remainder.len()) > MAX_ROW_BYTES {
            return Err(describe_oversized_row(number));
        }
        let has_row = reader
            .read_record(&mut cells)
            .map_err(|error| FileError(format!("Row {number} cannot be read: {error}")))?;
        if !has_row {
            return Ok(None);
        }
        let line = text[start..reader.position().byte() as usize].trim_end_matches(LINE_BREAKS);
        previous_end = start + line.len();
        check_quotes(line, &cells, number)?;
        let row = Row {
            number,
            cells: cells.clone(),
            progress: previous_end as f32 / text.len() as f32,
        };
        row.check_size()?;
        Ok(Some(row))
    };
    std::iter::from_fn(move || read_row().transpose())
}

fn count_line_breaks(line_breaks: &str) -> u32 {
    (line_breaks.len() - line_breaks.matches("\r\n").count()) as u32
}

/// The reader accepts an unclosed quote and merges the rows that follow into one cell. Such a cell
/// differs from a real multi-line cell in that `line` does not hold it between a pair of quotes.
fn check_quotes(line: &str, cells: &StringRecord, row_number: u32) -> Result<(), FileError> {
    let is_unclosed = |cell: &str| {
        cell.contains(LINE_BREAKS) && !line.contains(&format!("\"{}\"", cell.replace('"', "\"\"")))
    };
    if line.contains(LINE_BREAKS) && cells.iter().any(is_unclosed) {
        return Err(FileError(format!(
            "Row {row_number} opens a quotation mark that is not closed."
        )));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_row_numbers(text: &str) -> Result<Vec<u32>, FileError> {
        read_rows(text, b',').map(|row| Ok(row?.number)).collect()
    }

    #[test]
    fn empty_lines_are_numbered_with_every_line_ending() {
        for line_ending in ["\n", "\r\n", "\r"] {
            let text = ["", "a", "", "", "b", "c"].join(line_ending);
            assert_eq!(list_row_numbers(&text).unwrap(), [2, 5, 6]);
        }
    }

    #[test]
    fn multi_line_cell_is_one_row() {
        assert_eq!(list_row_numbers("\"a\n\"\"b\"\"\",c\nd\n").unwrap(), [1, 2]);
    }

    #[test]
    fn unclosed_quote_is_an_error() {
        for text in ["a,b\nc,\"d\ne,f\n", "a,b\nc,\"d\ne,\"f\"\n"] {
            let error = list_row_numbers(text).unwrap_err();
            assert_eq!(error.0, "Row 2 opens a quotation mark that is not closed.");
        }
    }

    #[test]
    fn commas_inside_semicolon_separated_cells_are_not_delimiters() {
        let text = "name;address;lat;lng\nA;1, B, C, D, E, F, G;-26,1;28,2\n";
        assert_eq!(choose_delimiter(text), b';');
    }
}
