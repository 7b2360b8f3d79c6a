//! Reads CSV and xlsx files as rows of text.

mod delimited;
mod xlsx;

use csv::StringRecord;

use super::{
    FileError,
    limits::{MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_BYTES, MEGABYTE},
};

const MISSING_MARKERS: [&str; 11] = [
    "", "na", "n/a", "n.a.", "#n/a", "nan", "null", "-", "–", "—", "..",
];
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";

#[derive(Clone, Debug, Default)]
pub struct Row {
    /// The number that a spreadsheet program shows, starting at 1.
    pub number: u32,
    pub cells: StringRecord,
    /// The share of the table that has been read with this row, from 0 to 1.
    pub progress: f32,
}

impl Row {
    /// Returns the trimmed cell at `index`; a cell beyond the row's end is empty.
    pub fn get_cell(&self, index: usize) -> &str {
        self.cells.get(index).unwrap_or_default().trim()
    }

    fn is_blank(&self) -> bool {
        self.cells.as_slice().trim().is_empty()
    }

    fn check_size(&self) -> Result<(), FileError> {
        if self.cells.len() <= MAX_COLUMN_COUNT && self.cells.as_slice().len() <= MAX_ROW_BYTES {
            return Ok(());
        }
        Err(describe_oversized_row(self.number))
    }
}

fn describe_oversized_row(row_number: u32) -> FileError {
    FileError(format!(
        "Row {row_number} has more than {MAX_COLUMN_COUNT} columns or {} KB of text.",
        MAX_ROW_BYTES / 1024
    ))
}

#[derive(Clone, Debug)]
pub struct Sheet {
    pub name: String,
    pub is_hidden: bool,
}

pub type Rows<'a> = Box<dyn Iterator<Item = Result<Row, FileError>> + 'a>;

pub enum TableFile<'a> {
    Delimited { text: &'a str, delimiter: u8 },
    Workbook(Box<xlsx::Workbook<'a>>),
}

impl<'a> TableFile<'a> {
    /// Opens `bytes` by their content, since a file's extension is often wrong.
    pub fn open(bytes: &'a [u8]) -> Result<Self, FileError> {
        if bytes.len() as u64 > MAX_FILE_BYTES {
            return Err(FileError(format!(
                "The file is larger than {} MB. Split it by period and import each part.",
                MAX_FILE_BYTES / MEGABYTE
            )));
        }
        if bytes.starts_with(ZIP_SIGNATURE) {
            return Ok(Self::Workbook(Box::new(xlsx::open_workbook(bytes)?)));
        }
        if bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
            return Err(FileError(
                "The file is an old .xls workbook or has a password. Save it as .xlsx without one."
                    .into(),
            ));
        }
        let text = str::from_utf8(bytes).map_err(|error| {
            FileError(format!(
                "The file is neither .xlsx nor UTF-8 text (see byte {}). Save it as .xlsx or “CSV \
                 UTF-8”.",
                error.valid_up_to() + 1
            ))
        })?;
        let text = text.trim_start_matches('\u{feff}');
        Ok(Self::Delimited {
            text,
            delimiter: delimited::choose_delimiter(text),
        })
    }

    /// Returns the field separator, or `None` for a workbook.
    pub fn get_delimiter(&self) -> Option<u8> {
        match self {
            Self::Delimited { delimiter, .. } => Some(*delimiter),
            Self::Workbook(_) => None,
        }
    }

    /// Lists the worksheets; a CSV file has none.
    pub fn list_sheets(&self) -> Vec<Sheet> {
        match self {
            Self::Delimited { .. } => Vec::new(),
            Self::Workbook(workbook) => xlsx::list_sheets(workbook),
        }
    }

    /// Streams the rows that are not blank. `sheet_name` is ignored for a CSV file.
    pub fn read_rows(&mut self, sheet_name: Option<&str>) -> Result<Rows<'_>, FileError> {
        let rows: Rows<'_> = match self {
            Self::Delimited { text, delimiter } => Box::new(delimited::read_rows(text, *delimiter)),
            Self::Workbook(workbook) => xlsx::read_rows(workbook, sheet_name.unwrap_or_default())?,
        };
        Ok(Box::new(
            rows.filter(|row| !row.as_ref().is_ok_and(Row::is_blank)),
        ))
    }
}

/// Whether the trimmed `cell` is empty or says that it has no value.
pub fn is_missing_value(cell: &str) -> bool {
    MISSING_MARKERS
        .iter()
        .any(|marker| marker.eq_ignore_ascii_case(cell))
}

/// Whether the trimmed `cell` holds words, as opposed to a number or no value.
pub fn is_text_value(cell: &str) -> bool {
    cell.contains(char::is_alphabetic) && !is_missing_value(cell)
}

/// Whether more than half of the values in column `index` satisfy `predicate`.
pub fn is_true_of_most_cells(rows: &[Row], index: usize, predicate: impl Fn(&str) -> bool) -> bool {
    let cells = || {
        rows.iter()
            .map(|row| row.get_cell(index))
            .filter(|cell| !is_missing_value(cell))
    };
    cells().filter(|cell| predicate(cell)).count() * 2 > cells().count()
}

/// Formats a zero-based column index as a spreadsheet does: `A`, `Z`, `AA`.
pub fn format_column_letter(index: usize) -> String {
    let letter = char::from(b'A' + (index % 26) as u8);
    match index / 26 {
        0 => letter.to_string(),
        prefix => format!("{}{letter}", format_column_letter(prefix - 1)),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn column_letters_continue_past_z() {
        assert_eq!(
            [0, 25, 26, 701, 702].map(format_column_letter),
            ["A", "Z", "AA", "ZZ", "AAA"]
        );
    }
}
