//! One `routes!` registration yields both the route and its OpenAPI entry.

mod content;
mod import;
mod push;
mod staff;
mod stations;
mod stats;
mod submissions;
mod triage;

use utoipa::openapi::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{handlers::health, http::openapi::complete_document, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(health::get_health))
        .merge(submissions::build_router())
        .merge(staff::build_router())
        .merge(triage::build_router())
        .merge(stations::build_router())
        .merge(stats::build_router())
        .merge(import::build_router())
        .merge(content::build_router())
        .merge(push::build_router())
}

pub fn build_openapi() -> OpenApi {
    complete_document(build_router().into_openapi())
}
