//! Reads of the committed statistics.

use std::cmp::Reverse;

use chrono::NaiveDate;
use sea_orm::{
    ColumnTrait, DatabaseConnection, DbBackend, EntityTrait, FromQueryResult, QueryFilter,
    QueryOrder, QueryTrait, Select, Statement,
    sea_query::{Expr, ExprTrait},
};
use serde::Deserialize;

use super::{category::Category, period::Period, region::Region};
use crate::{
    dto::{
        page::Page,
        stats::{CategoryFilter, CrimeStat, SeriesFilter, StatCategory, StatRegion},
    },
    entities::stats::{RegionLevel, crime_count, stat_category, stat_region, stat_revision},
    error::{ApiError, ApiResult, FieldErrorCode},
    services::stations::names::{parse_province, split_province_suffix},
    validation::omit_blank,
};

/// The counts come as one JSON array, because the driver's cost per row exceeds that of the query.
const SERIES_QUERY: &str = "
    SELECT id AS category_id, name AS category_name,
        (SELECT json_group_array(
            json_array(period, revision_id, value, is_sum, source, published_at))
         FROM crime_count JOIN stat_revision ON stat_revision.id = revision_id
         WHERE region_id = ? AND category_id = stat_category.id AND is_committed) AS counts
    FROM stat_category WHERE key = ?";

#[derive(FromQueryResult)]
struct SeriesRow {
    category_id: i64,
    category_name: String,
    counts: String,
}

/// The fields are in the order of `json_array` in `SERIES_QUERY`.
#[derive(Deserialize)]
struct SeriesCount {
    period: u16,
    revision_id: i64,
    value: u32,
    is_sum: u8,
    source: String,
    published_at: NaiveDate,
}

pub(super) fn select_committed_counts() -> Select<crime_count::Entity> {
    crime_count::Entity::find()
        .inner_join(stat_revision::Entity)
        .filter(stat_revision::Column::IsCommitted.eq(true))
}

fn select_regions_with_counts(level: RegionLevel) -> Select<stat_region::Entity> {
    let region_id = stat_region::Column::Id.as_column_ref();
    let counts = select_committed_counts()
        .filter(crime_count::Column::RegionId.into_expr().equals(region_id));
    stat_region::Entity::find()
        .filter(stat_region::Column::Level.eq(level))
        .filter(Expr::exists(counts.into_query()))
        .order_by_asc(stat_region::Column::Key)
        .order_by_asc(stat_region::Column::Province)
}

/// Appends the province to the name of each of the `regions`, sorted by key, that has a namesake.
fn qualify_namesakes(regions: &mut [stat_region::Model]) {
    let namesakes = regions
        .chunk_by_mut(|a, b| a.key == b.key)
        .filter(|group| group.len() > 1);
    for region in namesakes.flatten() {
        if let Some(province) = region.province {
            region.name = format!("{} ({})", region.name, province.to_name());
        }
    }
}

pub async fn list_regions(
    reader: &DatabaseConnection,
    level: RegionLevel,
) -> ApiResult<Page<StatRegion>> {
    let mut regions = select_regions_with_counts(level).all(reader).await?;
    qualify_namesakes(&mut regions);
    Ok(Page::from_items(regions).map_items(|region| StatRegion {
        name: region.name,
        province: region.province,
    }))
}

fn parse_region(level: RegionLevel, name: Option<&str>) -> ApiResult<Option<Region>> {
    match (level, omit_blank(name)) {
        (RegionLevel::National, _) => Ok(Some(Region::for_country())),
        (_, None) => Err(ApiError::invalid_field("region", FieldErrorCode::Required)),
        (RegionLevel::Province, Some(name)) => Ok(parse_province(name).map(Region::for_province)),
        (RegionLevel::Station, Some(name)) => {
            let (name, province) = split_province_suffix(name);
            Ok(Some(Region::for_station(name, province)))
        }
    }
}

/// Finds a region that has counts. A bare name that several provinces share is a field error.
pub(super) async fn find_region(
    reader: &DatabaseConnection,
    level: RegionLevel,
    name: Option<&str>,
) -> ApiResult<Option<stat_region::Model>> {
    let Some(region) = parse_region(level, name)? else {
        return Ok(None);
    };
    let mut namesakes = select_regions_with_counts(level)
        .filter(stat_region::Column::Key.eq(region.key))
        .all(reader)
        .await?;
    qualify_namesakes(&mut namesakes);
    let exact_match = namesakes
        .iter()
        .find(|namesake| namesake.province == region.province);
    if exact_match.is_some() || region.province.is_some() {
        return Ok(exact_match.cloned());
    }
    if let [first, _, ..] = &namesakes[..] {
        let mut error = ApiError::invalid_field("region", FieldErrorCode::Invalid);
        error.detail = format!(
            "region is ambiguous: add the province, as in {:?}",
            first.name
        )
        .into();
        return Err(error);
    }
    Ok(namesakes.pop())
}

pub async fn list_categories(
    reader: &DatabaseConnection,
    filter: &CategoryFilter,
) -> ApiResult<Page<StatCategory>> {
    let Some(region) = find_region(reader, filter.region_level, filter.region.as_deref()).await?
    else {
        return Ok(Page::from_items(Vec::new()));
    };
    let category_id = stat_category::Column::Id.as_column_ref();
    let counts = select_committed_counts()
        .filter(crime_count::Column::RegionId.eq(region.id))
        .filter(
            crime_count::Column::CategoryId
                .into_expr()
                .equals(category_id),
        );
    let categories = stat_category::Entity::find()
        .filter(Expr::exists(counts.into_query()))
        .order_by_asc(stat_category::Column::Name)
        .all(reader)
        .await?;
    Ok(
        Page::from_items(categories).map_items(|category| StatCategory {
            name: category.name,
        }),
    )
}

/// Returns one count per period, in chronological order.
pub async fn load_series(
    reader: &DatabaseConnection,
    filter: &SeriesFilter,
) -> ApiResult<Page<CrimeStat>> {
    let Some(region) = find_region(reader, filter.region_level, filter.region.as_deref()).await?
    else {
        return Ok(Page::from_items(Vec::new()));
    };
    let values = [
        region.id.into(),
        Category::parse(&filter.category).key.into(),
    ];
    let statement = Statement::from_sql_and_values(DbBackend::Sqlite, SERIES_QUERY, values);
    let Some(series) = SeriesRow::find_by_statement(statement).one(reader).await? else {
        return Ok(Page::from_items(Vec::new()));
    };
    let mut counts: Vec<SeriesCount> =
        serde_json::from_str(&series.counts).map_err(ApiError::internal)?;
    counts.sort_by_key(|count| (count.period, Reverse(count.revision_id)));
    counts.dedup_by_key(|count| count.period);
    Ok(Page::from_items(counts).map_items(|count| {
        let period = Period(count.period);
        CrimeStat {
            id: format!("{}-{}-{}", region.id, series.category_id, count.period),
            region: region.name.clone(),
            region_level: region.level,
            category: series.category_name.clone(),
            period: period.to_string(),
            period_group: period.get_group(),
            count: count.value,
            is_sum: count.is_sum != 0,
            source: count.source,
            published_at: count.published_at,
        }
    }))
}

/// Parses a `CrimeStat` id into its region id, category id and period.
pub(super) fn parse_count_id(id: &str) -> Option<(i64, i64, Period)> {
    let (region_id, remainder) = id.split_once('-')?;
    let (category_id, period) = remainder.split_once('-')?;
    Some((
        region_id.parse().ok()?,
        category_id.parse().ok()?,
        Period(period.parse().ok()?),
    ))
}
