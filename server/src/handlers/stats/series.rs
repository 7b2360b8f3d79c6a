use axum::{extract::State, http::HeaderMap, response::Response};

use crate::{
    dto::{
        page::Page,
        stats::{CategoryFilter, CrimeStat, RegionFilter, SeriesFilter, StatCategory, StatRegion},
    },
    error::ApiResult,
    http::extract::Query,
    services::stats::series,
    state::AppState,
};

/// Get the counts of one category in one region
///
/// Names match in any letter case. A period without a count has no item.
#[utoipa::path(
    get,
    path = "/stats",
    tag = "stats",
    params(SeriesFilter),
    responses(
        (status = OK, description = "One item per period, oldest first", body = Page<CrimeStat>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn get_stat_series(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(filter): Query<SeriesFilter>,
) -> ApiResult<Response> {
    let counts = series::load_series(&state.database.reader, &filter);
    state
        .public_cache
        .serve_json(&headers, format!("stats {filter:?}"), counts)
        .await
}

/// List the regions of one level that have counts
#[utoipa::path(
    get,
    path = "/stats/regions",
    tag = "stats",
    params(RegionFilter),
    responses(
        (status = OK, description = "The regions, alphabetically", body = Page<StatRegion>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_stat_regions(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(filter): Query<RegionFilter>,
) -> ApiResult<Response> {
    let regions = series::list_regions(&state.database.reader, filter.region_level);
    state
        .public_cache
        .serve_json(&headers, format!("stats {filter:?}"), regions)
        .await
}

/// List the categories that have counts in one region
#[utoipa::path(
    get,
    path = "/stats/categories",
    tag = "stats",
    params(CategoryFilter),
    responses(
        (status = OK, description = "The categories, alphabetically", body = Page<StatCategory>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_stat_categories(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(filter): Query<CategoryFilter>,
) -> ApiResult<Response> {
    let categories = series::list_categories(&state.database.reader, &filter);
    state
        .public_cache
        .serve_json(&headers, format!("stats {filter:?}"), categories)
        .await
}
