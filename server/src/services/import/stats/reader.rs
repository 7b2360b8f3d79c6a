//! Reads the rows of a statistics table into a dataset.

use std::collections::HashMap;

use super::{
    count_cell::parse_count,
    layout::{CountHeader, Layout},
    region_cells::{TOTAL_ROW, is_total_label, read_region},
    series_cells::{PERIOD_ROLES, read_category, read_period},
};
use crate::{
    dto::import::ColumnRole,
    services::{
        import::{
            FileError,
            columns::{Columns, EMPTY_CELL},
            limits::{MAX_CATEGORY_COUNT, MAX_CRIME_COUNTS, MAX_STATION_COUNT},
            rows::RowError,
            table::Row,
        },
        stats::{
            dataset::{Count, CountKey, Dataset, FIRST_STATION_INDEX},
            period::Period,
        },
    },
};

const REGION_ROLES: [ColumnRole; 3] = [ColumnRole::Level, ColumnRole::Region, ColumnRole::Province];
const KEY_ROLES: [ColumnRole; 6] = [
    ColumnRole::Level,
    ColumnRole::Region,
    ColumnRole::Province,
    ColumnRole::Category,
    ColumnRole::Period,
    ColumnRole::Quarter,
];

/// The parts of a count's key that its column gives; its row gives the others.
struct CountColumn {
    index: usize,
    category_index: Option<u16>,
    period: Option<Period>,
}

/// Memoises a value by the cells that it is parsed from, which repeat in thousands of rows.
struct CellCache<T> {
    values: HashMap<String, T>,
    key: String,
}

impl<T: Copy> CellCache<T> {
    fn new() -> Self {
        Self {
            values: HashMap::new(),
            key: String::new(),
        }
    }

    fn get_or_parse(
        &mut self,
        cells: &[&str],
        parse: impl FnOnce() -> Result<T, RowError>,
    ) -> Result<T, RowError> {
        self.key.clear();
        self.key
            .extend(cells.iter().flat_map(|cell| [cell, "\u{1f}"]));
        if let Some(&value) = self.values.get(&self.key) {
            return Ok(value);
        }
        let value = parse()?;
        self.values.insert(self.key.clone(), value);
        Ok(value)
    }
}

pub struct CountReader {
    pub dataset: Dataset,
    pub missing_cell_count: usize,
    /// A row was invalid before its region, category and period were known.
    pub has_unidentified_rows: bool,
    count_columns: Vec<CountColumn>,
    key_indexes: Vec<usize>,
    regions: CellCache<u32>,
    categories: CellCache<u16>,
    periods: CellCache<Period>,
}

impl CountReader {
    pub fn new(layout: Layout, columns: &Columns) -> Self {
        let mut dataset = Dataset::default();
        let count_columns = layout.count_columns.into_iter().map(|(index, header)| {
            let (category_index, period) = match header {
                CountHeader::Plain => (None, None),
                CountHeader::Period(period) => (None, Some(period)),
                CountHeader::Category(category) => (Some(dataset.intern_category(category)), None),
            };
            CountColumn {
                index,
                category_index,
                period,
            }
        });
        Self {
            count_columns: count_columns.collect(),
            dataset,
            missing_cell_count: 0,
            has_unidentified_rows: false,
            key_indexes: KEY_ROLES
                .iter()
                .filter_map(|&role| columns.find_index(role))
                .collect(),
            regions: CellCache::new(),
            categories: CellCache::new(),
            periods: CellCache::new(),
        }
    }

    pub fn read_row(&mut self, columns: &Columns, row: &Row) -> Result<(), RowError> {
        let key_cells = || self.key_indexes.iter().map(|&index| row.get_cell(index));
        let has_counts = self
            .count_columns
            .iter()
            .any(|column| !row.get_cell(column.index).is_empty());
        if !has_counts && key_cells().any(str::is_empty) {
            return Err(RowError::Ignored(
                "no counts, as in a note or an unrelated table",
            ));
        }
        let is_header = |&index: &usize| {
            row.get_cell(index)
                .eq_ignore_ascii_case(columns.header.get_cell(index))
        };
        if self.key_indexes.iter().all(is_header) {
            let message = format!(
                "Row {} starts a second table with other columns. Save each table on its own \
                 sheet.",
                row.number
            );
            return Err(RowError::Fatal(FileError(message)));
        }
        match self.read_row_key(columns, row) {
            Ok(row_key) => self.read_counts(columns, row, row_key),
            Err(RowError::Invalid(_)) if self.is_total_row(columns, row) => Err(TOTAL_ROW),
            Err(RowError::Invalid(mut issue)) => {
                self.has_unidentified_rows = true;
                if issue.cause == EMPTY_CELL {
                    issue.cause += " If it is merged or means “as above”, fill it in on every row.";
                }
                Err(issue.into())
            }
            Err(error) => Err(error),
        }
    }

    /// Whether the region, the period, or the only key cell that is not empty says "Total".
    fn is_total_row(&self, columns: &Columns, row: &Row) -> bool {
        let mut roles = [ColumnRole::Region].into_iter().chain(PERIOD_ROLES);
        if roles.any(|role| is_total_label(columns.get_cell(row, role))) {
            return true;
        }
        let mut cells = self
            .key_indexes
            .iter()
            .map(|&index| row.get_cell(index))
            .filter(|cell| !cell.is_empty());
        cells.next().is_some_and(is_total_label) && cells.next().is_none()
    }

    /// Returns the key of the row's first count.
    fn read_row_key(&mut self, columns: &Columns, row: &Row) -> Result<CountKey, RowError> {
        columns.check_width(row)?;
        let get_cell = |role| columns.get_cell(row, role);
        let region_index = self.regions.get_or_parse(&REGION_ROLES.map(get_cell), || {
            let index = self.dataset.intern_region(read_region(columns, row)?);
            check_limit(
                index.saturating_sub(FIRST_STATION_INDEX) as usize,
                MAX_STATION_COUNT,
                "stations",
            )?;
            Ok(index)
        })?;
        let first_column = &self.count_columns[0];
        let category_index = match first_column.category_index {
            Some(index) => index,
            None => self
                .categories
                .get_or_parse(&[get_cell(ColumnRole::Category)], || {
                    let index = self.dataset.intern_category(read_category(columns, row)?);
                    check_limit(index.into(), MAX_CATEGORY_COUNT, "categories")?;
                    Ok(index)
                })?,
        };
        let period = match first_column.period {
            Some(period) => period,
            None => self
                .periods
                .get_or_parse(&PERIOD_ROLES.map(get_cell), || read_period(columns, row))?,
        };
        Ok(CountKey {
            region_index,
            category_index,
            period,
        })
    }

    fn read_counts(
        &mut self,
        columns: &Columns,
        row: &Row,
        row_key: CountKey,
    ) -> Result<(), RowError> {
        let counts = &mut self.dataset.counts;
        let first_index = counts.len();
        let mut issue = None;
        for column in &self.count_columns {
            check_limit(counts.len(), MAX_CRIME_COUNTS, "counts")?;
            let value = parse_count(row.get_cell(column.index), columns.delimiter == Some(b','))
                .unwrap_or_else(|error| {
                    issue.get_or_insert_with(|| columns.reject_cell(row, column.index, error));
                    None
                });
            let key = CountKey {
                category_index: column.category_index.unwrap_or(row_key.category_index),
                period: column.period.unwrap_or(row_key.period),
                ..row_key
            };
            counts.push(Count {
                key,
                value,
                row_number: row.number,
            });
        }
        let row_counts = &mut counts[first_index..];
        let Some(issue) = issue else {
            self.missing_cell_count += row_counts
                .iter()
                .filter(|count| count.value.is_none())
                .count();
            return Ok(());
        };
        // The counts of a skipped row stay as missing ones, which rules out the sums over them.
        row_counts.iter_mut().for_each(|count| count.value = None);
        Err(issue.into())
    }
}

fn check_limit(index: usize, limit: usize, plural_noun: &str) -> Result<(), RowError> {
    if index < limit {
        Ok(())
    } else {
        Err(RowError::from_exceeded_limit(limit, plural_noun))
    }
}
