use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    dto::{
        page::Page,
        stations::{StaffStation, StaffStationFilter, StationInput, StationRetirement},
    },
    error::ApiResult,
    http::{
        extract::{Json, Path, Query},
        staff_auth::Publisher,
    },
    services::stations::editing,
    state::AppState,
};

/// List or search the stations, retired ones included
#[utoipa::path(
    get,
    path = "/staff/stations",
    tag = "stations",
    security(("staffSession" = [])),
    params(StaffStationFilter),
    responses((status = OK, description = "A page, alphabetically", body = Page<StaffStation>))
)]
pub async fn list_staff_stations(
    State(state): State<AppState>,
    _publisher: Publisher,
    Query(filter): Query<StaffStationFilter>,
) -> ApiResult<Json<Page<StaffStation>>> {
    editing::list_staff_stations(&state.database.reader, &filter)
        .await
        .map(Json)
}

/// Add a station
#[utoipa::path(
    post,
    path = "/staff/stations",
    tag = "stations",
    security(("staffSession" = [])),
    responses((status = CREATED, description = "The station", body = StaffStation))
)]
pub async fn create_station(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Json(input): Json<StationInput>,
) -> ApiResult<(StatusCode, Json<StaffStation>)> {
    let station = editing::create_station(&state, staff.id, input).await?;
    Ok((StatusCode::CREATED, Json(station)))
}

/// Get a station
#[utoipa::path(
    get,
    path = "/staff/stations/{id}",
    tag = "stations",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The station", body = StaffStation))
)]
pub async fn get_staff_station(
    State(state): State<AppState>,
    _publisher: Publisher,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StaffStation>> {
    Ok(Json(
        editing::find_station(&state.database.reader, id)
            .await?
            .into(),
    ))
}

/// Replace a station's details
///
/// 409 `versionConflict` if it would overwrite an edit or import made after `updatedAt`.
#[utoipa::path(
    put,
    path = "/staff/stations/{id}",
    tag = "stations",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The station", body = StaffStation))
)]
pub async fn update_station(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(input): Json<StationInput>,
) -> ApiResult<Json<StaffStation>> {
    editing::update_station(&state, staff.id, id, input)
        .await
        .map(Json)
}

/// Retire a station, or restore it
#[utoipa::path(
    put,
    path = "/staff/stations/{id}/retirement",
    tag = "stations",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The station", body = StaffStation))
)]
pub async fn set_station_retirement(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(input): Json<StationRetirement>,
) -> ApiResult<Json<StaffStation>> {
    editing::set_retirement(&state, staff.id, id, input.is_retired)
        .await
        .map(Json)
}
