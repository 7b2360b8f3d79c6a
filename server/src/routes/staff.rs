use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::staff::{account, administration, sessions},
    http::staff_auth::buffer_request_body,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sessions::create_staff_session))
        .routes(routes!(sessions::get_staff_session))
        .routes(routes!(sessions::delete_staff_session))
        .routes(routes!(sessions::report_staff_activity))
        .routes(routes!(account::change_password))
        .routes(routes!(account::begin_totp_enrolment))
        .routes(routes!(account::confirm_totp_enrolment))
        .routes(routes!(account::replace_recovery_codes))
        .routes(routes!(administration::list_staff_members))
        .routes(routes!(administration::create_staff_member))
        .routes(routes!(administration::change_staff_member))
        .routes(routes!(administration::reset_staff_member))
        .routes(routes!(administration::list_audit_entries))
        .route_layer(map_request(buffer_request_body))
}
