use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::content::{images, public},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(public::list_people))
        .routes(routes!(public::list_active_person_ids))
        .routes(routes!(public::get_person))
        .routes(routes!(public::list_alerts))
        .routes(routes!(public::get_alert))
        .routes(routes!(public::list_social_channels))
        .routes(routes!(images::get_image))
        .routes(routes!(images::get_thumbnail))
}
