//! National and provincial totals, summed from a dataset that covers every station.

use std::collections::{BTreeMap, HashMap, HashSet};

use super::{
    catalog::Catalog,
    coverage::{CoverageGap, list_coverage_gaps},
    dataset::{
        COUNTRY_INDEX, Count, CountKey, Dataset, FIRST_STATION_INDEX, is_station_index,
        list_parent_indexes,
    },
    period::Period,
};
use crate::entities::province::Province;

#[derive(Debug, Default)]
pub struct Sums {
    /// The complete totals, sorted by key.
    pub counts: Vec<Count>,
    /// The totals that are left out, each with the number of stations that lack the count.
    pub incomplete_totals: Vec<(CountKey, u32)>,
    /// Each rules out the totals of its region, and the national ones, in its period.
    pub coverage_gaps: Vec<CoverageGap>,
    /// The number of totals that `coverage_gaps` rule out.
    pub uncovered_total_count: usize,
    /// Names of stations whose province is unknown. One is enough to rule out provincial sums.
    pub stations_without_province: Vec<String>,
}

#[derive(Clone, Copy, Default)]
struct Total {
    value: u64,
    station_count: u32,
}

/// The totals of the stations that share one province.
#[derive(Default)]
struct Subtotals {
    totals: HashMap<(u16, Period), Total>,
    station_counts: HashMap<Period, u32>,
}

impl Subtotals {
    fn add_station(&mut self, counts: &[Count]) {
        let mut periods = Vec::new();
        for count in counts {
            if !periods.contains(&count.key.period) {
                periods.push(count.key.period);
            }
            let total = self
                .totals
                .entry((count.key.category_index, count.key.period))
                .or_default();
            if let Some(value) = count.value {
                total.value += u64::from(value);
                total.station_count += 1;
            }
        }
        for period in periods {
            *self.station_counts.entry(period).or_default() += 1;
        }
    }
}

/// Sums the stations of `dataset`.
///
/// A total is complete if every station that appears in its period has a count for its category.
/// A station with no row in a period did not exist then, unless so many lack one that the period
/// has a coverage gap. A published total is never summed.
pub fn sum_stations(dataset: &Dataset, catalog: &Catalog) -> Sums {
    let mut sums = Sums::default();
    let mut published_keys = HashSet::new();
    let mut subtotals: HashMap<Option<Province>, Subtotals> = HashMap::new();
    for counts in dataset.group_by_region() {
        let key = counts[0].key;
        if !is_station_index(key.region_index) {
            published_keys.extend(
                counts
                    .iter()
                    .filter_map(|count| count.value.map(|_| count.key)),
            );
            continue;
        }
        let province = catalog.provinces[key.region_index as usize];
        if province.is_none() {
            sums.stations_without_province
                .push(dataset.get_region(key).name.clone());
        }
        subtotals.entry(province).or_default().add_station(counts);
    }

    let mut totals: BTreeMap<CountKey, Total> = BTreeMap::new();
    let mut station_counts: HashMap<(u32, Period), u32> = HashMap::new();
    let is_summable = |&index: &u32| index == COUNTRY_INDEX || !subtotals.contains_key(&None);
    for (&province, subtotal) in &subtotals {
        for region_index in list_parent_indexes(province).filter(is_summable) {
            for (&(category_index, period), part) in &subtotal.totals {
                let total = totals
                    .entry(CountKey {
                        region_index,
                        category_index,
                        period,
                    })
                    .or_default();
                total.value += part.value;
                total.station_count += part.station_count;
            }
            for (&period, station_count) in &subtotal.station_counts {
                *station_counts.entry((region_index, period)).or_default() += station_count;
            }
        }
    }

    sums.coverage_gaps = list_coverage_gaps(
        (COUNTRY_INDEX..FIRST_STATION_INDEX).filter(is_summable),
        &station_counts,
        &catalog.stored_station_counts,
    );
    let uncovered_regions: HashSet<(u32, Period)> = (sums.coverage_gaps.iter())
        .flat_map(|gap| [(gap.region_index, gap.period), (COUNTRY_INDEX, gap.period)])
        .collect();
    for (key, total) in totals
        .into_iter()
        .filter(|(key, _)| !published_keys.contains(key))
    {
        if uncovered_regions.contains(&(key.region_index, key.period)) {
            sums.uncovered_total_count += 1;
            continue;
        }
        let missing_count = station_counts[&(key.region_index, key.period)] - total.station_count;
        match u32::try_from(total.value) {
            Ok(value) if missing_count == 0 => sums.counts.push(Count {
                key,
                value: Some(value),
                row_number: 0,
            }),
            _ => sums.incomplete_totals.push((key, missing_count)),
        }
    }
    sums
}
