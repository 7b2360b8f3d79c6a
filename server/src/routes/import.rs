use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{handlers::import::jobs, http::staff_auth::buffer_request_body, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(jobs::upload_import_file))
        .merge(build_job_router())
}

fn build_job_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(jobs::propose_import_columns))
        .routes(routes!(jobs::start_import_job, jobs::get_import_job))
        .route_layer(map_request(buffer_request_body))
}
