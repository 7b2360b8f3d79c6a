use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::stats::{correction, series},
    http::staff_auth::buffer_request_body,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(series::get_stat_series))
        .routes(routes!(series::list_stat_regions))
        .routes(routes!(series::list_stat_categories))
        .merge(build_correction_router())
}

fn build_correction_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(correction::correct_stat))
        .routes(routes!(correction::delete_stat))
        .route_layer(map_request(buffer_request_body))
}
