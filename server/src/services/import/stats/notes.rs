//! The sentences of a statistics import's report.

use std::collections::BTreeSet;

use crate::{
    dto::import::{ImportExample, ImportReport},
    entities::stats::RegionLevel,
    services::{
        import::wording::{format_count, format_number, join_examples, quote_text},
        stats::{
            dataset::{COUNTRY_INDEX, Dataset, FIRST_STATION_INDEX},
            plan::Comparison,
            sums::Sums,
        },
    },
};

const MAX_LISTED_NAMES: usize = 5;
const MAX_LISTED_CATEGORIES: usize = 20;

pub fn describe_dataset(
    dataset: &Dataset,
    layout_name: &str,
    missing_cell_count: usize,
) -> Vec<String> {
    let levels: Vec<RegionLevel> = dataset
        .list_counted_regions()
        .map(|region| region.level)
        .collect();
    let count_regions = |level| levels.iter().filter(|&&other| other == level).count();
    let periods = || dataset.counts.iter().map(|count| count.key.period);
    let mut notes = Vec::new();
    if let Some((first_period, last_period)) = periods().min().zip(periods().max()) {
        notes.push(format!(
            "Layout: {layout_name}. Periods: {first_period} to {last_period}. Categories: {}. \
             Regions: {}, {}, {} national rows.",
            dataset.categories.len(),
            format_count(count_regions(RegionLevel::Station), "station"),
            format_count(count_regions(RegionLevel::Province), "province"),
            if levels.contains(&RegionLevel::National) {
                "and"
            } else {
                "no"
            },
        ));
    }
    if missing_cell_count > 0 {
        notes.push(format!(
            "Missing, and not stored as zero: {}.",
            format_count(missing_cell_count, "count")
        ));
    }
    let unknown_categories = dataset
        .categories
        .iter()
        .filter(|category| !category.is_known);
    let unknown_names = join_examples(
        unknown_categories.map(|category| quote_text(&category.name)),
        MAX_LISTED_CATEGORIES,
    );
    if !unknown_names.is_empty() {
        notes.push(format!("Not among the standard police categories, and imported under their own names: {unknown_names}."));
    }
    notes
}

pub fn describe_skipped_sums(is_requested: bool) -> String {
    let reason = if is_requested {
        "invalid rows could belong to any of them"
    } else {
        "the file is not marked as covering every station"
    };
    format!("No national or provincial totals are summed, because {reason}.")
}

pub fn describe_sums(sums: &Sums, dataset: &Dataset) -> Vec<String> {
    let (national, provincial): (Vec<u32>, Vec<u32>) = sums
        .counts
        .iter()
        .map(|sum| sum.key.region_index)
        .partition(|&index| index == COUNTRY_INDEX);
    let mut notes = vec![format!(
        "Summed from the stations: {} and {}.",
        format_count(national.len(), "national total"),
        format_count(provincial.len(), "provincial total"),
    )];
    let province_count = BTreeSet::from_iter(provincial).len();
    if !national.is_empty() && (1..FIRST_STATION_INDEX as usize - 1).contains(&province_count) {
        notes.push(format!(
            "The national totals cover only {}. Check that the file covers every station.",
            format_count(province_count, "province")
        ));
    }
    if sums.uncovered_total_count > 0 {
        notes.push(describe_coverage_gaps(sums, dataset));
    }
    if !sums.stations_without_province.is_empty() {
        notes.push(format!(
            "Provincial totals are left out, because the province of {} is unknown: {}.",
            format_count(sums.stations_without_province.len(), "station"),
            join_examples(
                sums.stations_without_province.iter().cloned(),
                MAX_LISTED_NAMES
            ),
        ));
    }
    if !sums.incomplete_totals.is_empty() {
        let examples = sums.incomplete_totals.iter().map(|&(key, station_count)| {
            format!(
                "{} ({})",
                dataset.describe_count(key),
                format_count(station_count as usize, "station")
            )
        });
        notes.push(format!(
            "Left out {}, because some stations have no count: {}.",
            format_count(sums.incomplete_totals.len(), "total"),
            join_examples(examples, MAX_LISTED_NAMES),
        ));
    }
    notes
}

fn describe_coverage_gaps(sums: &Sums, dataset: &Dataset) -> String {
    let gaps_by_region = (sums.coverage_gaps).chunk_by(|a, b| a.region_index == b.region_index);
    let examples = gaps_by_region.map(|gaps| {
        let gap = &gaps[0];
        let name = &dataset.regions[gap.region_index as usize].name;
        match gap.station_count {
            0 => format!("{name} has none in {}", gap.period),
            count => format!(
                "{name} has {} of about {} in {}",
                format_number(count),
                format_number(gap.expected_count),
                gap.period
            ),
        }
    });
    format!(
        "Left out {}, because the file lacks stations: {}.",
        format_count(sums.uncovered_total_count, "total"),
        join_examples(examples, MAX_LISTED_NAMES),
    )
}

pub fn add_comparison(report: &mut ImportReport, comparison: &Comparison, dataset: &Dataset) {
    let create_example = |key, detail| ImportExample {
        name: dataset.describe_count(key),
        detail,
    };
    report.new_count = comparison.new_count;
    report.changed_count = comparison.changed_count;
    report.unchanged_count = comparison.unchanged_count;
    for &(key, value) in &comparison.new_examples {
        report
            .new_examples
            .push(create_example(key, format_number(value)));
    }
    for &(key, stored_value, value) in &comparison.changed_examples {
        let detail = format!("{} → {}", format_number(stored_value), format_number(value));
        report.changed_examples.push(create_example(key, detail));
    }
    if comparison.overridden_sum_count > 0 {
        let totals = format_count(comparison.overridden_sum_count, "published total");
        report
            .notes
            .push(format!("Kept {totals} in place of the sums."));
    }
    if comparison.adjusted_sum_count > 0 {
        let sums = format_count(comparison.adjusted_sum_count, "earlier sum");
        report
            .notes
            .push(format!("Adjusted {sums} by the changes to station counts."));
    }
}
