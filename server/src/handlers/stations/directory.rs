use axum::{extract::State, http::HeaderMap, response::Response};

use crate::{
    dto::{
        page::Page,
        stations::{ComplaintStation, Station, StationFilter},
    },
    error::ApiResult,
    http::extract::Query,
    services::stations::directory,
    state::AppState,
};

/// List or search the stations
#[utoipa::path(
    get,
    path = "/stations",
    tag = "stations",
    params(StationFilter),
    responses(
        (status = OK, description = "Every matching station", body = Page<Station>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_stations(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(filter): Query<StationFilter>,
) -> ApiResult<Response> {
    let stations = directory::list_stations(&state.database.reader, &filter);
    let key = format!("stations {filter:?}");
    state.public_cache.serve_json(&headers, key, stations).await
}

/// List the stations that a complaint can name
#[utoipa::path(
    get,
    path = "/complaint-stations",
    tag = "stations",
    responses(
        (status = OK, description = "Every station", body = Page<ComplaintStation>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_complaint_stations(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let stations = directory::list_complaint_stations(&state.database.reader);
    state
        .public_cache
        .serve_json(&headers, "complaint stations", stations)
        .await
}
