use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::content::{alerts, images, people, public, social},
    http::staff_auth::buffer_request_body,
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
        .routes(routes!(images::upload_image))
        .routes(routes!(images::get_staff_image))
        .routes(routes!(images::get_staff_thumbnail))
        .merge(build_publishing_router())
}

fn build_publishing_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(people::list_staff_people, people::create_person))
        .routes(routes!(people::get_staff_person, people::update_person))
        .routes(routes!(people::set_person_visibility))
        .routes(routes!(alerts::list_staff_alerts, alerts::create_alert))
        .routes(routes!(alerts::get_staff_alert, alerts::update_alert))
        .routes(routes!(alerts::set_alert_visibility))
        .routes(routes!(social::create_social_channel))
        .routes(routes!(social::reorder_social_channels))
        .routes(routes!(
            social::update_social_channel,
            social::delete_social_channel
        ))
        .route_layer(map_request(buffer_request_body))
}
