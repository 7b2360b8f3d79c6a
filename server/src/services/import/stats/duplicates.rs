//! Counts that a file gives more than once.

use std::collections::HashSet;

use crate::{
    dto::import::{ImportIssue, ImportIssues},
    services::{import::rows::add_issue, stats::dataset::Dataset},
};

/// Sorts the counts and leaves one per key, which is missing if the rows disagree. Each repeating
/// row is invalid even if it agrees: it may be a namesake, or one incident of several.
///
/// Returns whether there was such a row.
pub fn remove_duplicate_counts(dataset: &mut Dataset, invalid_rows: &mut ImportIssues) -> bool {
    let mut counts = std::mem::take(&mut dataset.counts);
    counts.sort_unstable_by_key(|count| (count.key, count.row_number));
    let mut reported_rows = HashSet::new();
    for group in counts
        .chunk_by_mut(|a, b| a.key == b.key)
        .filter(|group| group.len() > 1)
    {
        let mut given_counts = group.iter().filter(|count| count.value.is_some());
        let Some(&first) = given_counts.next() else {
            continue;
        };
        let is_unanimous = given_counts.clone().all(|count| count.value == first.value);
        for count in given_counts.filter(|count| reported_rows.insert(count.row_number)) {
            let consequence = if is_unanimous {
                ""
            } else {
                ", and the counts differ, so none of them is imported"
            };
            let cause = format!(
                "{} is already in row {}{consequence}.",
                dataset.describe_count(count.key),
                first.row_number
            );
            add_issue(
                invalid_rows,
                ImportIssue {
                    row: count.row_number,
                    column: None,
                    cause,
                },
            );
        }
        group[0].value = first.value.filter(|_| is_unanimous);
    }
    counts.dedup_by_key(|count| count.key);
    dataset.counts = counts;
    invalid_rows.items.sort_by_key(|issue| issue.row);
    !reported_rows.is_empty()
}
