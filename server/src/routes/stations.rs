use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{handlers::stations::directory, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(directory::list_stations))
        .routes(routes!(directory::list_complaint_stations))
}
