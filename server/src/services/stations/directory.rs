//! Listing and search of stations.

use sea_orm::{
    ColumnTrait, Condition, DatabaseConnection, EntityTrait, QueryFilter, QueryOrder, Select,
};

use super::names::{split_words, to_name_key};
use crate::{
    dto::{
        page::Page,
        stations::{ComplaintStation, Station, StationFilter},
    },
    entities::stations::{StationKind, station},
    error::ApiResult,
    validation::Validator,
};

const MAX_QUERY_LENGTH: usize = 100;

/// Lists the stations that are not retired, alphabetically; a search puts matches by name first.
pub async fn list_stations(
    reader: &DatabaseConnection,
    filter: &StationFilter,
) -> ApiResult<Page<Station>> {
    let mut select =
        select_stations(filter.q.as_deref())?.filter(station::Column::IsRetired.eq(false));
    if let Some(kind) = filter.kind {
        let has_support = (kind == StationKind::VictimSupport)
            .then(|| station::Column::HasVictimSupport.eq(true));
        select = select.filter(
            Condition::any()
                .add(station::Column::Kind.eq(kind))
                .add_option(has_support),
        );
    }
    let mut stations = select.all(reader).await?;
    if let Some(query_key) = filter.q.as_deref().map(to_name_key) {
        stations.sort_by_key(|station| {
            (
                !station.name_key.starts_with(&query_key),
                !station.name_key.contains(&query_key),
            )
        });
    }
    Ok(Page::from_items(stations).map_items(Station::from))
}

pub async fn list_complaint_stations(
    reader: &DatabaseConnection,
) -> ApiResult<Page<ComplaintStation>> {
    let stations = list_stations(reader, &StationFilter::default()).await?;
    Ok(stations.map_items(ComplaintStation::from))
}

/// Selects, alphabetically, the stations that have every word of `query` in their name or address.
pub(super) fn select_stations(query: Option<&str>) -> ApiResult<Select<station::Entity>> {
    let mut validator = Validator::default();
    let query = validator.check_optional_text("q", query, MAX_QUERY_LENGTH);
    validator.finish()?;

    let mut select = station::Entity::find()
        .order_by_asc(station::Column::NameKey)
        .order_by_asc(station::Column::Province);
    let Some(words) = query.as_deref().map(split_words) else {
        return Ok(select);
    };
    if words.is_empty() {
        // A query of punctuation only, such as `%`, matches nothing.
        return Ok(select.filter(station::Column::Id.is_null()));
    }
    for word in words {
        select = select.filter(
            Condition::any()
                .add(station::Column::NameKey.contains(&word))
                .add(station::Column::AddressKey.contains(&word)),
        );
    }
    Ok(select)
}
