use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::stations::{directory, editing},
    http::staff_auth::buffer_request_body,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(directory::list_stations))
        .routes(routes!(directory::list_complaint_stations))
        .merge(build_editing_router())
}

fn build_editing_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            editing::list_staff_stations,
            editing::create_station
        ))
        .routes(routes!(editing::get_staff_station, editing::update_station))
        .routes(routes!(editing::set_station_retirement))
        .route_layer(map_request(buffer_request_body))
}
