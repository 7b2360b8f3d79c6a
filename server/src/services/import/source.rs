//! Chooses the sheet and columns of a file.

use super::{
    FileError,
    columns::Columns,
    proposal::Sample,
    table::TableFile,
    wording::{join_examples, quote_text},
};
use crate::dto::import::{ColumnProposal, ImportKind, ImportSettings, ImportSheet, ProposalQuery};

const MAX_LISTED_SHEETS: usize = 20;

/// A table whose layout is known.
pub struct Source<'a> {
    pub file: TableFile<'a>,
    /// `None` for a CSV file.
    pub sheet_name: Option<String>,
    pub columns: Columns,
}

impl<'a> Source<'a> {
    pub fn open(
        content: &'a [u8],
        kind: ImportKind,
        settings: &ImportSettings,
    ) -> Result<Self, FileError> {
        let mut file = TableFile::open(content)?;
        let sheet_name = choose_sheet(&mut file, kind, settings.sheet.as_deref())?;
        let sample = Sample::read(&mut file, kind, sheet_name.as_deref())?;
        let columns = sample.resolve_columns(settings.mapping.as_ref())?;
        Ok(Self {
            file,
            sheet_name,
            columns,
        })
    }
}

pub fn inspect_file(content: &[u8], kind: ImportKind) -> Result<Vec<ImportSheet>, FileError> {
    let mut file = TableFile::open(content)?;
    if file.get_delimiter().is_some() {
        Sample::read(&mut file, kind, None)?;
    }
    Ok(inspect_sheets(&mut file, kind))
}

pub fn propose_columns(
    content: &[u8],
    kind: ImportKind,
    query: &ProposalQuery,
) -> Result<ColumnProposal, FileError> {
    let mut file = TableFile::open(content)?;
    let sheet_name = choose_sheet(&mut file, kind, query.sheet.as_deref())?;
    Sample::read(&mut file, kind, sheet_name.as_deref())?.propose_columns(query.header_row)
}

fn inspect_sheets(file: &mut TableFile<'_>, kind: ImportKind) -> Vec<ImportSheet> {
    let sheets = file.list_sheets().into_iter().map(|sheet| {
        let sample = Sample::read(file, kind, Some(&sheet.name));
        let is_readable = sample
            .and_then(|sample| sample.resolve_columns(None))
            .is_ok();
        ImportSheet {
            name: sheet.name,
            is_hidden: sheet.is_hidden,
            is_readable,
        }
    });
    sheets.collect()
}

fn choose_sheet(
    file: &mut TableFile<'_>,
    kind: ImportKind,
    requested_name: Option<&str>,
) -> Result<Option<String>, FileError> {
    let names: Vec<String> = file
        .list_sheets()
        .into_iter()
        .map(|sheet| sheet.name)
        .collect();
    match (requested_name, &names[..]) {
        (None, [] | [_]) => Ok(names.into_iter().next()),
        (None, _) => find_readable_sheet(file, kind, &names).map(Some),
        (Some(name), []) => Err(FileError(format!(
            "A CSV file has no sheets, so it has no sheet {}.",
            quote_text(name)
        ))),
        (Some(name), _) => match names
            .iter()
            .find(|other| other.trim().eq_ignore_ascii_case(name.trim()))
        {
            Some(name) => Ok(Some(name.clone())),
            None => Err(FileError(format!(
                "The workbook has no sheet {}. Its sheets: {}.",
                quote_text(name),
                join_names(&names)
            ))),
        },
    }
}

fn find_readable_sheet(
    file: &mut TableFile<'_>,
    kind: ImportKind,
    names: &[String],
) -> Result<String, FileError> {
    let sheets = inspect_sheets(file, kind)
        .into_iter()
        .filter(|sheet| sheet.is_readable);
    let readable_names: Vec<String> = sheets.map(|sheet| sheet.name).collect();
    let expected_layout = match kind {
        ImportKind::Stations => super::stations::EXPECTED_LAYOUT,
        ImportKind::Stats => super::stats::EXPECTED_LAYOUT,
    };
    match &readable_names[..] {
        [name] => Ok(name.clone()),
        [] => Err(FileError(format!(
            "No sheet has a readable table ({}). {expected_layout} Name a sheet with --sheet to \
             see what it lacks.",
            join_names(names)
        ))),
        _ => Err(FileError(format!(
            "Several sheets have a readable table: {}. Choose one with --sheet.",
            join_names(&readable_names)
        ))),
    }
}

fn join_names(names: &[String]) -> String {
    join_examples(names.iter().map(|name| quote_text(name)), MAX_LISTED_SHEETS)
}
