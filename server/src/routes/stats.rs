use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::stats::{correction, series},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(series::get_stat_series))
        .routes(routes!(series::list_stat_regions))
        .routes(routes!(series::list_stat_categories))
        .routes(routes!(correction::correct_stat))
        .routes(routes!(correction::delete_stat))
}
