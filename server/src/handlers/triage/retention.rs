use axum::extract::State;

use crate::{
    dto::triage::{RetentionPolicy, RetentionPreview, RetentionPreviewQuery},
    error::ApiResult,
    http::{
        extract::{Json, Query},
        staff_auth::Admin,
    },
    services::triage::retention,
    state::AppState,
};

/// Read the retention period
#[utoipa::path(
    get,
    path = "/staff/retention",
    tag = "triage",
    security(("staffSession" = [])),
    responses((status = OK, description = "The policy", body = RetentionPolicy))
)]
pub async fn get_retention_policy(
    State(state): State<AppState>,
    _: Admin,
) -> ApiResult<Json<RetentionPolicy>> {
    retention::read_policy(&state.database.reader)
        .await
        .map(Json)
}

/// Set the retention period
///
/// The hourly purge applies it.
#[utoipa::path(
    put,
    path = "/staff/retention",
    tag = "triage",
    security(("staffSession" = [])),
    request_body = RetentionPolicy,
    responses((status = OK, description = "The policy", body = RetentionPolicy))
)]
pub async fn change_retention_policy(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Json(input): Json<RetentionPolicy>,
) -> ApiResult<Json<RetentionPolicy>> {
    retention::change_policy(&state.database, admin.id, &input).await?;
    Ok(Json(input))
}

/// Count the submissions that a retention period would delete now
#[utoipa::path(
    get,
    path = "/staff/retention/preview",
    tag = "triage",
    security(("staffSession" = [])),
    params(RetentionPreviewQuery),
    responses((status = OK, description = "The counts", body = RetentionPreview))
)]
pub async fn preview_retention(
    State(state): State<AppState>,
    _: Admin,
    Query(query): Query<RetentionPreviewQuery>,
) -> ApiResult<Json<RetentionPreview>> {
    retention::preview_purge(&state.database.reader, query.retention_days)
        .await
        .map(Json)
}
