//! The importer's size limits, which docs/importing.md states.

pub const MEGABYTE: u64 = 1024 * 1024;

pub const MAX_FILE_BYTES: u64 = 100 * MEGABYTE;
/// Of all parts of an xlsx file together.
pub const MAX_UNPACKED_BYTES: u64 = 256 * MEGABYTE;
pub const MAX_SHEET_COUNT: usize = 100;
pub const MAX_COLUMN_COUNT: usize = 1_000;
pub const MAX_ROW_BYTES: usize = 64 * 1024;
pub const MAX_STATION_COUNT: usize = 20_000;
pub const MAX_CATEGORY_COUNT: usize = 1_000;
pub const MAX_CRIME_COUNTS: usize = 10_000_000;
/// Invalid rows and warnings beyond this number are counted and not listed.
pub const MAX_LISTED_ISSUES: usize = 10_000;
