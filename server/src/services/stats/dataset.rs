//! Counts held in memory on their way into the database.

use std::collections::HashMap;

use sea_orm::Iterable;

use super::{category::Category, period::Period, region::Region};
use crate::entities::{province::Province, stats::RegionLevel};

pub const COUNTRY_INDEX: u32 = 0;
pub const FIRST_STATION_INDEX: u32 = 10;

/// Identifies a count by indexes into its [`Dataset`], which keeps millions of counts small.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct CountKey {
    pub region_index: u32,
    pub category_index: u16,
    pub period: Period,
}

#[derive(Clone, Copy, Debug)]
pub struct Count {
    pub key: CountKey,
    /// `None` is a missing count, which is never stored and makes the sums over it incomplete.
    pub value: Option<u32>,
    /// The spreadsheet row that holds the count, or 0 if it comes from no file.
    pub row_number: u32,
}

#[derive(Debug)]
pub struct Dataset {
    /// The country, the provinces, then the stations.
    pub regions: Vec<Region>,
    pub categories: Vec<Category>,
    /// Sorted by key and free of duplicates by the time that the dataset is planned.
    pub counts: Vec<Count>,
    region_indexes: HashMap<(RegionLevel, String, Option<Province>), u32>,
    category_indexes: HashMap<String, u16>,
}

impl Default for Dataset {
    fn default() -> Self {
        let mut dataset = Self {
            regions: Vec::new(),
            categories: Vec::new(),
            counts: Vec::new(),
            region_indexes: HashMap::new(),
            category_indexes: HashMap::new(),
        };
        dataset.intern_region(Region::for_country());
        for province in Province::iter() {
            dataset.intern_region(Region::for_province(province));
        }
        dataset
    }
}

impl Dataset {
    pub fn intern_region(&mut self, region: Region) -> u32 {
        let identity = (region.level, region.key.clone(), region.province);
        *self.region_indexes.entry(identity).or_insert_with(|| {
            self.regions.push(region);
            self.regions.len() as u32 - 1
        })
    }

    pub fn intern_category(&mut self, category: Category) -> u16 {
        *self
            .category_indexes
            .entry(category.key.clone())
            .or_insert_with(|| {
                self.categories.push(category);
                self.categories.len() as u16 - 1
            })
    }

    pub fn get_region(&self, key: CountKey) -> &Region {
        &self.regions[key.region_index as usize]
    }

    /// Splits the sorted counts into one slice per region.
    pub fn group_by_region(&self) -> impl Iterator<Item = &[Count]> {
        self.counts
            .chunk_by(|a, b| a.key.region_index == b.key.region_index)
    }

    /// Lists the regions that the sorted counts refer to.
    pub fn list_counted_regions(&self) -> impl Iterator<Item = &Region> {
        self.group_by_region()
            .map(|counts| self.get_region(counts[0].key))
    }

    /// Formats `key` as `Nyanga, Murder, 2024/25`.
    pub fn describe_count(&self, key: CountKey) -> String {
        let category = &self.categories[usize::from(key.category_index)];
        format!(
            "{}, {}, {}",
            self.get_region(key).name,
            category.name,
            key.period
        )
    }
}

pub fn is_station_index(region_index: u32) -> bool {
    region_index >= FIRST_STATION_INDEX
}

/// Returns the region indexes of the totals that include a station of `province`.
pub fn list_parent_indexes(province: Option<Province>) -> impl Iterator<Item = u32> {
    let province_index = province.map(|province| COUNTRY_INDEX + 1 + province as u32);
    [COUNTRY_INDEX].into_iter().chain(province_index)
}
