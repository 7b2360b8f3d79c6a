//! Matches the regions and categories of a dataset to the stored ones.

use std::collections::HashMap;

use sea_orm::{DatabaseConnection, DbErr, EntityTrait};

use super::{
    coverage::{StationCounts, count_stations},
    dataset::Dataset,
    region::Region,
};
use crate::entities::{
    province::Province,
    stations::{StationKind, station},
    stats::{RegionLevel, stat_category, stat_region},
};

/// The first three vectors are indexed like the dataset's regions and categories.
#[derive(Debug, Default)]
pub struct Catalog {
    pub region_ids: Vec<i64>,
    /// From the dataset, else from the stored region, else from the station directory.
    pub provinces: Vec<Option<Province>>,
    pub category_ids: Vec<i64>,
    pub new_regions: Vec<stat_region::Model>,
    /// Stored regions whose province the dataset is the first to give.
    pub updated_regions: Vec<stat_region::Model>,
    pub new_categories: Vec<stat_category::Model>,
    /// From the station directory or the stored statistics, whichever has more.
    pub stored_station_counts: StationCounts,
}

impl Catalog {
    /// The ids of new rows are free only while the caller holds the `RevisionWriter`.
    pub async fn load(reader: &DatabaseConnection, dataset: &Dataset) -> Result<Self, DbErr> {
        let directory = station::Entity::find().all(reader).await?;
        let regions = stat_region::Entity::find().all(reader).await?;
        let mut catalog = Self {
            stored_station_counts: count_stored_stations(&regions, &directory),
            ..Self::default()
        };
        catalog.match_regions(dataset, &regions, &directory);
        catalog.match_categories(dataset, &stat_category::Entity::find().all(reader).await?);
        Ok(catalog)
    }

    pub fn is_new_region(&self, region_id: i64) -> bool {
        self.new_regions
            .first()
            .is_some_and(|first| region_id >= first.id)
    }

    fn match_regions(
        &mut self,
        dataset: &Dataset,
        stored: &[stat_region::Model],
        directory: &[station::Model],
    ) {
        let stored_namesakes = group_by_key(stored, |region| (region.level, &region.key));
        let dataset_namesakes =
            group_by_key(&dataset.regions, |region| (region.level, &region.key));
        let directory_namesakes = group_by_key(directory, |station| {
            (RegionLevel::Station, &station.name_key)
        });
        let first_id = stored.iter().map(|region| region.id).max().unwrap_or(0) + 1;

        for region in &dataset.regions {
            let key = (region.level, &region.key);
            let candidates = stored_namesakes.get(&key).map_or(&[][..], Vec::as_slice);
            let stations = directory_namesakes.get(&key).map_or(&[][..], Vec::as_slice);
            let is_name_unique = [
                dataset_namesakes[&key].len(),
                candidates.len(),
                stations.len(),
            ]
            .iter()
            .all(|&count| count <= 1);
            let matched = find_stored_region(region, candidates, is_name_unique);
            let directory_province = stations
                .first()
                .filter(|_| is_name_unique)
                .map(|station| station.province);
            let stored_province = matched.and_then(|stored| stored.province);
            self.provinces
                .push(region.province.or(stored_province).or(directory_province));

            let model = stat_region::Model {
                id: matched.map_or(first_id + self.new_regions.len() as i64, |stored| stored.id),
                level: region.level,
                key: region.key.clone(),
                name: region.name.clone(),
                province: region.province,
            };
            self.region_ids.push(model.id);
            if matched.is_none() {
                self.new_regions.push(model);
            } else if stored_province.is_none() && region.province.is_some() {
                self.updated_regions.push(model);
            }
        }
    }

    fn match_categories(&mut self, dataset: &Dataset, stored: &[stat_category::Model]) {
        let first_id = stored.iter().map(|category| category.id).max().unwrap_or(0) + 1;
        for category in &dataset.categories {
            let matched = stored.iter().find(|stored| stored.key == category.key);
            let id = matched.map_or(first_id + self.new_categories.len() as i64, |stored| {
                stored.id
            });
            self.category_ids.push(id);
            if matched.is_none() {
                self.new_categories.push(stat_category::Model {
                    id,
                    key: category.key.clone(),
                    name: category.name.clone(),
                });
            }
        }
    }
}

fn count_stored_stations(
    regions: &[stat_region::Model],
    directory: &[station::Model],
) -> StationCounts {
    // Satellite offices and support rooms have no statistics of their own.
    let open_stations = directory
        .iter()
        .filter(|station| station.kind == StationKind::Station && !station.is_retired);
    let directory_counts = count_stations(open_stations.map(|station| Some(station.province)));
    let precincts = regions
        .iter()
        .filter(|region| region.level == RegionLevel::Station);
    let precinct_counts = count_stations(precincts.map(|region| region.province));
    std::array::from_fn(|index| directory_counts[index].max(precinct_counts[index]))
}

/// A station is identified by name and province. Where one side lacks the province, the name
/// suffices only if no namesake is known.
fn find_stored_region<'a>(
    region: &Region,
    candidates: &[&'a stat_region::Model],
    is_name_unique: bool,
) -> Option<&'a stat_region::Model> {
    candidates.iter().copied().find(|stored| {
        let lacks_province = stored.province.is_none() || region.province.is_none();
        stored.province == region.province || (is_name_unique && lacks_province)
    })
}

fn group_by_key<'a, T>(
    items: &'a [T],
    get_key: impl Fn(&'a T) -> (RegionLevel, &'a String),
) -> HashMap<(RegionLevel, &'a String), Vec<&'a T>> {
    let mut groups: HashMap<_, Vec<_>> = HashMap::new();
    for item in items {
        groups.entry(get_key(item)).or_default().push(item);
    }
    groups
}
