use axum::middleware::map_request;
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    dto::triage::InboxView,
    handlers::triage::{changes, detail, inbox, overview, retention, templates, thread},
    http::staff_auth::buffer_request_body,
    state::AppState,
};

/// `routes!` collects the schemas of bodies, but not those of query parameters.
#[derive(OpenApi)]
#[openapi(components(schemas(InboxView)))]
struct ParameterSchemas;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ParameterSchemas::openapi())
        .routes(routes!(inbox::get_inbox_summary))
        .routes(routes!(inbox::list_submissions))
        .routes(routes!(inbox::close_spam))
        .routes(routes!(inbox::enter_phone_tip_off))
        .routes(routes!(detail::get_staff_submission))
        .routes(routes!(detail::get_thread_page))
        .routes(routes!(detail::reveal_reporter))
        .routes(routes!(detail::get_submission_photo))
        .routes(routes!(detail::get_referral_sheet))
        .routes(routes!(changes::change_status))
        .routes(routes!(changes::change_assignee))
        .routes(routes!(changes::change_priority))
        .routes(routes!(changes::change_original))
        .routes(routes!(changes::change_legal_hold))
        .routes(routes!(thread::send_reply))
        .routes(routes!(thread::add_note))
        .routes(routes!(thread::refer_submission))
        .routes(routes!(thread::mark_read))
        .routes(routes!(templates::list_reply_templates))
        .routes(routes!(templates::create_reply_template))
        .routes(routes!(templates::change_reply_template))
        .routes(routes!(templates::delete_reply_template))
        .routes(routes!(overview::get_overview))
        .routes(routes!(overview::export_overview))
        .routes(routes!(retention::get_retention_policy))
        .routes(routes!(retention::change_retention_policy))
        .routes(routes!(retention::preview_retention))
        .route_layer(map_request(buffer_request_body))
}
