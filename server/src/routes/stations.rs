use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::stations::{directory, editing},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(directory::list_stations))
        .routes(routes!(directory::list_complaint_stations))
        .routes(routes!(
            editing::list_staff_stations,
            editing::create_station
        ))
        .routes(routes!(editing::get_staff_station, editing::update_station))
        .routes(routes!(editing::set_station_retirement))
}
