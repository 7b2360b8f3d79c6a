//! Compares counts with the stored ones and selects those that a revision must write.

use std::collections::{BTreeMap, BTreeSet, HashMap, HashSet};

use sea_orm::{
    ColumnTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
};

use super::{
    catalog::Catalog,
    dataset::{Count, CountKey, is_station_index, list_parent_indexes},
    period::Period,
    publication::Publication,
    series::select_committed_counts,
};
use crate::entities::stats::{crime_count, stat_revision};

pub const MAX_EXAMPLE_COUNT: usize = 100;

/// The current counts of one region, by category id and period code.
type StoredCounts = HashMap<(i64, u16), crime_count::Model>;

pub struct Plan {
    pub catalog: Catalog,
    pub publication: Publication,
    pub published_counts: Vec<Count>,
    pub sums: Vec<Count>,
    /// The regions in which the plan replaces a stored count.
    pub replaced_region_ids: BTreeSet<i64>,
    pub comparison: Comparison,
}

#[derive(Debug, Default)]
pub struct Comparison {
    pub new_count: usize,
    pub changed_count: usize,
    pub unchanged_count: usize,
    pub new_examples: Vec<(CountKey, u32)>,
    /// Each with its stored and its new value.
    pub changed_examples: Vec<(CountKey, u32, u32)>,
    /// Sums that are dropped because a published total is stored.
    pub overridden_sum_count: usize,
    /// Stored sums that follow a changed station count.
    pub adjusted_sum_count: usize,
}

impl Comparison {
    fn record_count(&mut self, key: CountKey, stored_value: Option<u32>, value: u32) {
        match stored_value {
            Some(stored_value) if stored_value == value => self.unchanged_count += 1,
            Some(stored_value) => {
                self.changed_count += 1;
                if self.changed_count <= MAX_EXAMPLE_COUNT {
                    self.changed_examples.push((key, stored_value, value));
                }
            }
            None => {
                self.new_count += 1;
                if self.new_count <= MAX_EXAMPLE_COUNT {
                    self.new_examples.push((key, value));
                }
            }
        }
    }
}

/// Keeps stored sums in step with corrected station counts.
#[derive(Default)]
struct SumAdjustments {
    differences: BTreeMap<CountKey, i64>,
    /// A new station may be a renamed one or part of a split one, so the difference that it makes
    /// is unknown. The sums of its category and period stay those of their own source.
    excluded_series: HashSet<(u16, Period)>,
}

struct Planner<'a> {
    reader: &'a DatabaseConnection,
    plan: Plan,
    /// The revisions whose source and date equal the plan's.
    equal_revision_ids: Vec<i64>,
    adjustments: SumAdjustments,
}

/// `published_counts` and `sums` are each sorted by key, and share no key that has a value.
pub async fn plan_revision(
    reader: &DatabaseConnection,
    catalog: Catalog,
    publication: Publication,
    published_counts: Vec<Count>,
    sums: Vec<Count>,
    report_progress: impl Fn(f32),
) -> Result<Plan, DbErr> {
    let equal_revision_ids = stat_revision::Entity::find()
        .select_only()
        .column(stat_revision::Column::Id)
        .filter(stat_revision::Column::Source.eq(&publication.source))
        .filter(stat_revision::Column::PublishedAt.eq(publication.published_at))
        .into_tuple()
        .all(reader)
        .await?;
    let given_totals: HashSet<CountKey> = (published_counts.iter().chain(&sums))
        .filter(|count| count.value.is_some() && !is_station_index(count.key.region_index))
        .map(|count| count.key)
        .collect();
    let plan = Plan {
        catalog,
        publication,
        published_counts: Vec::new(),
        sums: Vec::new(),
        replaced_region_ids: BTreeSet::new(),
        comparison: Comparison::default(),
    };
    let mut planner = Planner {
        reader,
        plan,
        equal_revision_ids,
        adjustments: SumAdjustments::default(),
    };
    planner.plan.sums = planner.select_writes(sums, true, |_| {}).await?;
    planner.plan.published_counts = planner
        .select_writes(published_counts, false, report_progress)
        .await?;
    planner.adjust_stored_sums(&given_totals).await?;
    Ok(planner.plan)
}

impl Planner<'_> {
    /// Filters `counts` in place, since they can number millions.
    async fn select_writes(
        &mut self,
        mut counts: Vec<Count>,
        is_sum: bool,
        report_progress: impl Fn(f32),
    ) -> Result<Vec<Count>, DbErr> {
        for region_counts in counts.chunk_by_mut(|a, b| a.key.region_index == b.key.region_index) {
            let region_index = region_counts[0].key.region_index;
            let stored_counts = self.load_stored_counts(region_index).await?;
            for count in region_counts {
                let stored = self.find_stored_count(&stored_counts, count.key);
                count.value = count
                    .value
                    .filter(|&value| self.compare_count(count.key, value, is_sum, stored));
            }
            report_progress(region_index as f32 / self.plan.catalog.region_ids.len() as f32);
            // New regions need no query, so the loop would otherwise never yield to requests.
            tokio::task::yield_now().await;
        }
        counts.retain(|count| count.value.is_some());
        Ok(counts)
    }

    /// Records the comparison and returns whether the count must be written.
    fn compare_count(
        &mut self,
        key: CountKey,
        value: u32,
        is_sum: bool,
        stored: Option<&crime_count::Model>,
    ) -> bool {
        if is_sum && stored.is_some_and(|stored| !stored.is_sum) {
            self.plan.comparison.overridden_sum_count += 1;
            return false;
        }
        let stored_value = stored.map(|stored| stored.value);
        self.plan.comparison.record_count(key, stored_value, value);
        if is_station_index(key.region_index) && stored_value != Some(value) {
            self.record_station_change(key, stored_value, value);
        }
        let Some(stored) = stored else {
            return true;
        };
        let is_identical = stored.value == value
            && stored.is_sum == is_sum
            && self.equal_revision_ids.contains(&stored.revision_id);
        if !is_identical {
            self.plan.replaced_region_ids.insert(stored.region_id);
        }
        !is_identical
    }

    fn record_station_change(&mut self, key: CountKey, stored_value: Option<u32>, value: u32) {
        let Some(stored_value) = stored_value else {
            self.adjustments
                .excluded_series
                .insert((key.category_index, key.period));
            return;
        };
        for region_index in
            list_parent_indexes(self.plan.catalog.provinces[key.region_index as usize])
        {
            let difference = self.adjustments.differences.entry(CountKey {
                region_index,
                ..key
            });
            *difference.or_default() += i64::from(value) - i64::from(stored_value);
        }
    }

    async fn adjust_stored_sums(&mut self, given_totals: &HashSet<CountKey>) -> Result<(), DbErr> {
        let SumAdjustments {
            differences,
            excluded_series,
        } = std::mem::take(&mut self.adjustments);
        let differences: Vec<_> = differences
            .into_iter()
            .filter(|(key, difference)| *difference != 0 && !given_totals.contains(key))
            .filter(|(key, _)| !excluded_series.contains(&(key.category_index, key.period)))
            .collect();
        for region_differences in differences.chunk_by(|a, b| a.0.region_index == b.0.region_index)
        {
            let stored_counts = self
                .load_stored_counts(region_differences[0].0.region_index)
                .await?;
            for &(key, difference) in region_differences {
                let stored = self
                    .find_stored_count(&stored_counts, key)
                    .filter(|stored| stored.is_sum);
                let value =
                    stored.and_then(|sum| u32::try_from(i64::from(sum.value) + difference).ok());
                if value.is_some_and(|value| self.compare_count(key, value, true, stored)) {
                    self.plan.comparison.adjusted_sum_count += 1;
                    self.plan.sums.push(Count {
                        key,
                        value,
                        row_number: 0,
                    });
                }
            }
        }
        Ok(())
    }

    fn find_stored_count<'a>(
        &self,
        stored_counts: &'a StoredCounts,
        key: CountKey,
    ) -> Option<&'a crime_count::Model> {
        let category_id = self.plan.catalog.category_ids[usize::from(key.category_index)];
        stored_counts.get(&(category_id, key.period.0))
    }

    async fn load_stored_counts(&self, region_index: u32) -> Result<StoredCounts, DbErr> {
        let region_id = self.plan.catalog.region_ids[region_index as usize];
        if self.plan.catalog.is_new_region(region_id) {
            return Ok(StoredCounts::new());
        }
        // Later entries replace earlier ones, which leaves the highest revision.
        let rows = select_committed_counts()
            .filter(crime_count::Column::RegionId.eq(region_id))
            .order_by_asc(crime_count::Column::CategoryId)
            .order_by_asc(crime_count::Column::Period)
            .order_by_asc(crime_count::Column::RevisionId)
            .all(self.reader)
            .await?;
        Ok(rows
            .into_iter()
            .map(|row| ((row.category_id, row.period), row))
            .collect())
    }
}
