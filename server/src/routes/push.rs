use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::push::{profile, reach},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            profile::get_profile,
            profile::save_profile,
            profile::delete_profile
        ))
        .routes(routes!(reach::get_push_reach))
}
