//! Checks the claim that a file covers every station.
//!
//! It compares numbers of stations, because files spell and rename them too freely to compare names.

use std::collections::{BTreeSet, HashMap};

use super::{
    dataset::{COUNTRY_INDEX, FIRST_STATION_INDEX, list_parent_indexes},
    period::Period,
};
use crate::entities::province::Province;

/// Allows for stations that opened after the period, and for those stored under two names.
const MIN_COVERAGE_PERCENT: u32 = 75;
/// The length of the police's "top 30" lists, their shortest tables. With fewer stations than this
/// in both the file and the database, there is no national data set to compare with.
const MIN_CHECKED_STATION_COUNT: u32 = 30;

/// Numbers of stations, by the region index of the country and each province.
pub type StationCounts = [u32; FIRST_STATION_INDEX as usize];

/// A region of which the file lists too few stations in one period.
#[derive(Debug)]
pub struct CoverageGap {
    pub region_index: u32,
    pub period: Period,
    pub station_count: u32,
    pub expected_count: u32,
}

pub fn count_stations(provinces: impl Iterator<Item = Option<Province>>) -> StationCounts {
    let mut counts = StationCounts::default();
    for region_index in provinces.flat_map(list_parent_indexes) {
        counts[region_index as usize] += 1;
    }
    counts
}

/// Returns the gaps in the order of `region_indexes`. `file_counts` holds the file's number of
/// stations by region index and period.
pub fn list_coverage_gaps(
    region_indexes: impl Iterator<Item = u32>,
    file_counts: &HashMap<(u32, Period), u32>,
    stored_counts: &StationCounts,
) -> Vec<CoverageGap> {
    let periods: BTreeSet<Period> = file_counts.keys().map(|&(_, period)| period).collect();
    let get_file_count = |index, period| file_counts.get(&(index, period)).copied().unwrap_or(0);
    let get_expected_count = |index: u32| {
        let counts = periods.iter().map(|&period| get_file_count(index, period));
        counts.fold(stored_counts[index as usize], u32::max)
    };
    let mut gaps = Vec::new();
    if get_expected_count(COUNTRY_INDEX) < MIN_CHECKED_STATION_COUNT {
        return gaps;
    }
    for region_index in region_indexes {
        let expected_count = get_expected_count(region_index);
        for &period in &periods {
            let station_count = get_file_count(region_index, period);
            if station_count == 0 || station_count * 100 < expected_count * MIN_COVERAGE_PERCENT {
                gaps.push(CoverageGap {
                    region_index,
                    period,
                    station_count,
                    expected_count,
                });
            }
        }
    }
    gaps
}
