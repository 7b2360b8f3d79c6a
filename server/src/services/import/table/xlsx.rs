//! Rows of an xlsx workbook, streamed so that a sheet is never held in memory.

use std::{fmt::Display, io::Cursor};

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx};
use zip::ZipArchive;

use super::{Row, Rows, Sheet};
use crate::services::import::{
    FileError,
    limits::{MAX_SHEET_COUNT, MAX_UNPACKED_BYTES, MEGABYTE},
};

pub type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Limits, by name suffix, of the parts that calamine expands in memory when it opens a workbook.
const PART_BYTE_LIMITS: [(&str, u64); 5] = [
    ("sharedstrings.xml", 64 * MEGABYTE),
    ("styles.xml", 4 * MEGABYTE),
    ("workbook.xml", 4 * MEGABYTE),
    ("theme1.xml", 4 * MEGABYTE),
    (".rels", 4 * MEGABYTE),
];

pub fn open_workbook(bytes: &[u8]) -> Result<Workbook<'_>, FileError> {
    check_unpacked_size(bytes)?;
    let workbook = Xlsx::new(Cursor::new(bytes)).map_err(describe_damage)?;
    if workbook.sheets_metadata().len() > MAX_SHEET_COUNT {
        return Err(FileError(format!(
            "The workbook has more than {MAX_SHEET_COUNT} sheets."
        )));
    }
    Ok(workbook)
}

/// Declared sizes suffice, because the zip reader fails on a part that exceeds its own.
fn check_unpacked_size(bytes: &[u8]) -> Result<(), FileError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(describe_damage)?;
    let mut total_size = 0_u64;
    for index in 0..archive.len() {
        let part = archive.by_index_raw(index).map_err(describe_damage)?;
        let name = String::from_utf8_lossy(part.name_raw()).to_ascii_lowercase();
        total_size = total_size.saturating_add(part.size());
        let exceeded_limit = PART_BYTE_LIMITS
            .into_iter()
            .find(|&(suffix, limit)| name.ends_with(suffix) && part.size() > limit)
            .or((total_size > MAX_UNPACKED_BYTES).then_some(("content", MAX_UNPACKED_BYTES)));
        if let Some((subject, limit)) = exceeded_limit {
            return Err(FileError(format!(
                "The workbook’s {subject} unpacks to more than {} MB. Save the sheet as CSV.",
                limit / MEGABYTE
            )));
        }
    }
    Ok(())
}

fn describe_damage(error: impl Display) -> FileError {
    FileError(format!(
        "The file is not a readable .xlsx workbook: {error}"
    ))
}

pub fn list_sheets(workbook: &Workbook<'_>) -> Vec<Sheet> {
    workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.typ == SheetType::WorkSheet)
        .map(|sheet| Sheet {
            name: sheet.name.clone(),
            is_hidden: sheet.visible != SheetVisible::Visible,
        })
        .collect()
}

pub fn read_rows<'a>(
    workbook: &'a mut Workbook<'_>,
    sheet_name: &str,
) -> Result<Rows<'a>, FileError> {
    let mut reader = workbook
        .worksheet_cells_reader(sheet_name)
        .map_err(describe_damage)?;
    let row_count = reader.dimensions().end.0 as f32 + 1.0;
    // The reader fails if it is called again after its last cell.
    let mut cells = std::iter::from_fn(move || reader.next_cell().transpose()).fuse();
    let mut open_row: Option<Row> = None;
    let mut read_row = move || {
        while let Some(cell) = cells.next().transpose().map_err(describe_damage)? {
            if matches!(cell.get_value(), DataRef::Empty) {
                continue;
            }
            let (row_index, column_index) = cell.get_position();
            let number = row_index + 1;
            let finished_row = open_row.take_if(|row| row.number != number);
            let row = open_row.get_or_insert_with(|| Row {
                number,
                progress: (number as f32 / row_count).min(1.0),
                ..Row::default()
            });
            append_cell(row, column_index as usize, cell.get_value())?;
            if finished_row.is_some() {
                return Ok(finished_row);
            }
        }
        Ok(open_row.take())
    };
    Ok(Box::new(std::iter::from_fn(move || read_row().transpose())))
}

fn append_cell(row: &mut Row, column_index: usize, value: &DataRef<'_>) -> Result<(), FileError> {
    if column_index < row.cells.len() {
        return Err(describe_damage(format!(
            "the cells of row {} are out of order",
            row.number
        )));
    }
    for _ in row.cells.len()..column_index {
        row.cells.push_field("");
    }
    row.cells.push_field(&format_value(value));
    row.check_size()
}

fn format_value(value: &DataRef<'_>) -> String {
    match value {
        DataRef::Int(number) => number.to_string(),
        DataRef::Float(number) => number.to_string(),
        DataRef::Bool(flag) => flag.to_string(),
        DataRef::SharedString(text) => (*text).to_owned(),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            text.clone()
        }
        // Formatted as a date, so that its serial number cannot be read as a count.
        DataRef::DateTime(serial) => serial
            .as_datetime()
            .map_or_else(|| "#DATE!".to_owned(), |time| time.date().to_string()),
        DataRef::Error(error) => error.to_string(),
        DataRef::Empty => String::new(),
    }
}
