use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{handlers::import::jobs, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(jobs::upload_import_file))
        .routes(routes!(jobs::propose_import_columns))
        .routes(routes!(jobs::start_import_job, jobs::get_import_job))
}
