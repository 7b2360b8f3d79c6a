//! Histograms of durations.

use std::collections::BTreeMap;

use crate::dto::triage::{DurationBucket, DurationCount};

/// The number of submissions for each duration in minutes.
pub type MinuteCounts = BTreeMap<i64, i64>;

const HOUR: i64 = 60;
const DAY: i64 = 24 * HOUR;
/// Each bucket with its exclusive upper bound.
const BUCKET_LIMITS: [(DurationBucket, i64); 7] = [
    (DurationBucket::Under1Hour, HOUR),
    (DurationBucket::Under4Hours, 4 * HOUR),
    (DurationBucket::Under1Day, DAY),
    (DurationBucket::Under3Days, 3 * DAY),
    (DurationBucket::Under7Days, 7 * DAY),
    (DurationBucket::Under30Days, 30 * DAY),
    (DurationBucket::Over30Days, i64::MAX),
];

pub fn count_by_bucket(tip_offs: &MinuteCounts, complaints: &MinuteCounts) -> Vec<DurationCount> {
    let mut counts = BUCKET_LIMITS.map(|(bucket, _)| DurationCount {
        bucket,
        tip_off_count: 0,
        complaint_count: 0,
    });
    let find_index = |minutes: i64| BUCKET_LIMITS.partition_point(|&(_, limit)| limit <= minutes);
    for (&minutes, count) in tip_offs {
        counts[find_index(minutes)].tip_off_count += count;
    }
    // A complaint's duration starts at midnight, so it is accurate only to the day.
    for (&minutes, count) in complaints {
        counts[find_index(minutes.max(DAY - 1))].complaint_count += count;
    }
    counts.into()
}

/// Of an even number of durations, returns the mean of the middle two.
pub fn compute_median(counts: &MinuteCounts) -> Option<i64> {
    let total_count: i64 = counts.values().sum();
    let find_minutes = |index: i64| {
        let mut cumulative_count = 0;
        counts.iter().find_map(|(&minutes, count)| {
            cumulative_count += count;
            (cumulative_count > index).then_some(minutes)
        })
    };
    Some((find_minutes((total_count - 1) / 2)? + find_minutes(total_count / 2)?) / 2)
}
