//! A table's header and the role of each of its columns.

use super::{
    FileError,
    table::{Row, format_column_letter},
    wording::{format_count, join_examples, quote_text, shorten_text},
};
use crate::{
    dto::import::{ColumnAssignment, ColumnRole, ImportIssue},
    validation::omit_blank,
};

pub const EMPTY_CELL: &str = "The cell is empty.";
const MAX_LISTED_COLUMNS: usize = 40;

pub struct Columns {
    pub header: Row,
    /// `None` for a workbook.
    pub delimiter: Option<u8>,
    /// The columns that are not ignored.
    assignments: Vec<ColumnAssignment>,
}

impl Columns {
    pub fn new(
        header: Row,
        mut assignments: Vec<ColumnAssignment>,
        delimiter: Option<u8>,
    ) -> Result<Self, FileError> {
        assignments.retain(|assignment| assignment.role != ColumnRole::Ignored);
        let columns = Self {
            header,
            delimiter,
            assignments,
        };
        for (position, column) in columns.assignments.iter().enumerate() {
            for earlier in &columns.assignments[..position] {
                let name = || columns.describe_column(earlier.index);
                if earlier.index == column.index {
                    return Err(FileError(format!("Column {} is mapped twice.", name())));
                }
                if earlier.role == column.role && !column.role.is_repeatable() {
                    return Err(columns.describe_repeated_column(earlier.index, column.index));
                }
            }
        }
        Ok(columns)
    }

    pub fn list_columns(&self, role: ColumnRole) -> impl Iterator<Item = &ColumnAssignment> {
        self.assignments
            .iter()
            .filter(move |assignment| assignment.role == role)
    }

    pub fn find_index(&self, role: ColumnRole) -> Option<usize> {
        self.list_columns(role).next().map(|column| column.index)
    }

    pub fn has_role(&self, role: ColumnRole) -> bool {
        self.find_index(role).is_some()
    }

    /// Returns the cell of `row` in the column with `role`; empty if there is no such column.
    pub fn get_cell<'a>(&self, row: &'a Row, role: ColumnRole) -> &'a str {
        self.find_index(role)
            .map_or("", |index| row.get_cell(index))
    }

    /// Returns the text that names the period or category of `column`.
    pub fn get_label<'a>(&'a self, column: &'a ColumnAssignment) -> &'a str {
        omit_blank(column.label.as_deref()).unwrap_or(self.header.get_cell(column.index))
    }

    /// Formats a column as `G (latitude)`.
    pub fn describe_column(&self, index: usize) -> String {
        match self.header.get_cell(index) {
            "" => format_column_letter(index),
            header => format!("{} ({})", format_column_letter(index), shorten_text(header)),
        }
    }

    pub fn describe_repeated_column(&self, first_index: usize, second_index: usize) -> FileError {
        FileError(format!(
            "Columns {} and {} hold the same thing. Ignore or remove one of them.",
            self.describe_column(first_index),
            self.describe_column(second_index),
        ))
    }

    pub fn list_ignored_indexes(&self) -> impl Iterator<Item = usize> {
        let is_mapped = |index| self.assignments.iter().any(|column| column.index == index);
        (0..self.header.cells.len()).filter(move |&index| !is_mapped(index))
    }

    pub fn describe_ignored_columns(&self) -> Option<String> {
        let names = self
            .list_ignored_indexes()
            .filter(|&index| !self.header.get_cell(index).is_empty())
            .map(|index| self.describe_column(index));
        let names = join_examples(names, MAX_LISTED_COLUMNS);
        (!names.is_empty()).then(|| format!("Ignored columns: {names}."))
    }

    /// Creates the issue `“VALUE” PREDICATE.` for the cell at `index`, or says that it is empty.
    pub fn reject_cell(
        &self,
        row: &Row,
        index: usize,
        predicate: impl std::fmt::Display,
    ) -> ImportIssue {
        let cause = match row.get_cell(index) {
            "" => EMPTY_CELL.to_owned(),
            value => format!("{} {predicate}.", quote_text(value)),
        };
        ImportIssue {
            row: row.number,
            column: Some(self.describe_column(index)),
            cause,
        }
    }

    /// Like `reject_cell`, for the column with `role`, which must be mapped.
    pub fn reject_role(
        &self,
        row: &Row,
        role: ColumnRole,
        predicate: impl std::fmt::Display,
    ) -> ImportIssue {
        self.reject_cell(row, self.find_index(role).unwrap_or_default(), predicate)
    }

    /// Rejects a CSV row with a stray or missing separator, which shifts values to other columns.
    pub fn check_width(&self, row: &Row) -> Result<(), ImportIssue> {
        let (cell_count, header_count) = (row.cells.len(), self.header.cells.len());
        let has_only_trailing_separators = || {
            let last_named_index =
                (0..header_count).rfind(|&index| !self.header.get_cell(index).is_empty());
            let first_unnamed_index = last_named_index.map_or(0, |index| index + 1);
            cell_count > header_count
                && (first_unnamed_index..cell_count).all(|index| row.get_cell(index).is_empty())
        };
        if self.delimiter.is_none() || cell_count == header_count || has_only_trailing_separators()
        {
            return Ok(());
        }
        let cause = format!(
            "The row has {} and the header has {header_count}: a separator is missing, or a \
             value holds one without quotation marks.",
            format_count(cell_count, "cell")
        );
        Err(ImportIssue {
            row: row.number,
            column: None,
            cause,
        })
    }
}

/// Gives `role`, if no column has it, to the first ignored column whose index satisfies `predicate`.
pub fn assign_missing_role(
    roles: &mut [ColumnRole],
    role: ColumnRole,
    predicate: impl Fn(usize) -> bool,
) {
    if roles.contains(&role) {
        return;
    }
    let is_candidate = |&index: &usize| roles[index] == ColumnRole::Ignored && predicate(index);
    if let Some(index) = (0..roles.len()).find(is_candidate) {
        roles[index] = role;
    }
}
