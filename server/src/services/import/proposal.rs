//! Finds a table's header row and proposes a role for each column.

use super::{
    FileError,
    columns::{Columns, assign_missing_role},
    headers::find_header_role,
    stations, stats,
    table::{Row, TableFile, format_column_letter, is_true_of_most_cells},
    wording::{join_examples, quote_text, shorten_text},
};
use crate::{
    dto::import::{
        ColumnAssignment, ColumnMapping, ColumnProposal, ColumnRole, ImportKind, ProposedColumn,
    },
    services::stations::{names::parse_province, rules::remove_duplicates},
};

const HEADER_SEARCH_ROW_COUNT: usize = 50;
const SAMPLE_ROW_COUNT: usize = 250;
const SAMPLE_VALUE_COUNT: usize = 3;
const MAX_QUOTED_HEADERS: usize = 12;

/// The first rows of a table.
pub struct Sample {
    kind: ImportKind,
    rows: Vec<Row>,
    delimiter: Option<u8>,
}

impl Sample {
    pub fn read(
        file: &mut TableFile<'_>,
        kind: ImportKind,
        sheet_name: Option<&str>,
    ) -> Result<Self, FileError> {
        let delimiter = file.get_delimiter();
        let rows: Vec<Row> = file
            .read_rows(sheet_name)?
            .take(SAMPLE_ROW_COUNT)
            .collect::<Result<_, _>>()?;
        if rows.is_empty() {
            return Err(FileError("The table is empty.".to_owned()));
        }
        Ok(Self {
            kind,
            rows,
            delimiter,
        })
    }

    /// Returns the columns under `mapping`, or under the proposed mapping if there is none.
    pub fn resolve_columns(&self, mapping: Option<&ColumnMapping>) -> Result<Columns, FileError> {
        match mapping {
            Some(mapping) => self.check_columns(
                self.find_row_index(mapping.header_row)?,
                mapping.columns.clone(),
            ),
            None => self.check_proposal(self.detect_header_index()),
        }
    }

    pub fn propose_columns(&self, header_row: Option<u32>) -> Result<ColumnProposal, FileError> {
        let header_index = match header_row {
            Some(row_number) => self.find_row_index(row_number)?,
            None => self.detect_header_index(),
        };
        let header = &self.rows[header_index];
        let columns = (self.propose_roles(header_index).into_iter().enumerate())
            .map(|(index, role)| ProposedColumn {
                index,
                letter: format_column_letter(index),
                header: shorten_text(header.get_cell(index)),
                samples: list_sample_values(&self.rows[header_index + 1..], index),
                role,
            })
            .filter(|column| !column.header.is_empty() || !column.samples.is_empty());
        Ok(ColumnProposal {
            header_row: header.number,
            columns: columns.collect(),
            problem: self.check_proposal(header_index).err().map(|error| error.0),
        })
    }

    fn find_row_index(&self, row_number: u32) -> Result<usize, FileError> {
        self.rows
            .iter()
            .position(|row| row.number == row_number)
            .ok_or_else(|| {
                FileError(format!(
                    "Row {row_number} is empty or too far down to be the header row."
                ))
            })
    }

    /// Returns the first row that heads a readable table, or else the one most like a header.
    fn detect_header_index(&self) -> usize {
        let candidates = 0..self.rows.len().min(HEADER_SEARCH_ROW_COUNT);
        let score_row = |&index: &usize| {
            let cells = || self.rows[index].cells.iter();
            let known_count = cells()
                .filter_map(|cell| find_header_role(self.kind, cell))
                .count();
            (
                known_count,
                cells().filter(|cell| !cell.trim().is_empty()).count(),
            )
        };
        (candidates
            .clone()
            .find(|&index| self.check_proposal(index).is_ok()))
        .or_else(|| candidates.rev().max_by_key(score_row))
        .unwrap_or_default()
    }

    fn propose_roles(&self, header_index: usize) -> Vec<ColumnRole> {
        let header = &self.rows[header_index];
        let matches: Vec<_> = header
            .cells
            .iter()
            .map(|cell| find_header_role(self.kind, cell))
            .collect();
        // Of "Station" and "Region", only the more specific header takes the role.
        let is_best_match = |&(role, rank): &(ColumnRole, usize)| {
            role.is_repeatable()
                || !matches
                    .iter()
                    .flatten()
                    .any(|other| other.0 == role && other.1 < rank)
        };
        let mut roles: Vec<_> = (matches.iter())
            .map(|candidate| {
                candidate
                    .filter(is_best_match)
                    .map_or(ColumnRole::Ignored, |(role, _)| role)
            })
            .collect();
        let column_count = self.rows[header_index..]
            .iter()
            .map(|row| row.cells.len())
            .max();
        roles.resize(column_count.unwrap_or_default(), ColumnRole::Ignored);
        let rows = &self.rows[header_index + 1..];
        if self.kind == ImportKind::Stats {
            stats::propose_key_roles(&mut roles, header, rows);
            stats::propose_count_roles(&mut roles, header, rows);
        }
        propose_province_role(&mut roles, rows);
        roles
    }

    fn check_proposal(&self, header_index: usize) -> Result<Columns, FileError> {
        let assignments =
            (self.propose_roles(header_index).into_iter().enumerate()).map(|(index, role)| {
                ColumnAssignment {
                    index,
                    role,
                    label: None,
                }
            });
        self.check_columns(header_index, assignments.collect())
            .map_err(|FileError(message)| {
                let header = &self.rows[header_index];
                let names = header
                    .cells
                    .iter()
                    .filter(|cell| !cell.trim().is_empty())
                    .map(quote_text);
                FileError(format!(
                    "{message} The likeliest header is row {}: {}.",
                    header.number,
                    join_examples(names, MAX_QUOTED_HEADERS)
                ))
            })
    }

    fn check_columns(
        &self,
        header_index: usize,
        assignments: Vec<ColumnAssignment>,
    ) -> Result<Columns, FileError> {
        let columns = Columns::new(self.rows[header_index].clone(), assignments, self.delimiter)?;
        match self.kind {
            ImportKind::Stations => stations::check_layout(&columns)?,
            ImportKind::Stats => stats::check_layout(
                &columns,
                &self.rows[..header_index],
                &self.rows[header_index + 1..],
            )?,
        }
        Ok(columns)
    }
}

/// Recognises a column of provinces under any header by its values.
fn propose_province_role(roles: &mut [ColumnRole], rows: &[Row]) {
    if roles.contains(&ColumnRole::Name) || roles.contains(&ColumnRole::Region) {
        assign_missing_role(roles, ColumnRole::Province, |index| {
            is_true_of_most_cells(rows, index, |cell| parse_province(cell).is_some())
        });
    }
}

fn list_sample_values(rows: &[Row], index: usize) -> Vec<String> {
    let values = rows
        .iter()
        .map(|row| shorten_text(row.get_cell(index)))
        .filter(|value| !value.is_empty());
    let mut values = remove_duplicates(values);
    values.truncate(SAMPLE_VALUE_COUNT);
    values
}
