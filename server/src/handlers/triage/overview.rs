use axum::{
    extract::State,
    http::header::{CONTENT_DISPOSITION, CONTENT_TYPE},
    response::IntoResponse,
};

use crate::{
    dto::triage::{Overview, OverviewQuery},
    error::ApiResult,
    http::{
        extract::{Json, Query},
        staff_auth::Triager,
    },
    services::triage::{overview, overview_export},
    state::AppState,
};

/// Read intake, backlog and reply times
#[utoipa::path(
    get,
    path = "/staff/overview",
    tag = "triage",
    security(("staffSession" = [])),
    params(OverviewQuery),
    responses((status = OK, description = "The counts", body = Overview))
)]
pub async fn get_overview(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Query(query): Query<OverviewQuery>,
) -> ApiResult<Json<Overview>> {
    overview::compute_overview(&state.database.reader, staff.role, query)
        .await
        .map(Json)
}

/// Export the overview as CSV
#[utoipa::path(
    get,
    path = "/staff/overview/export",
    tag = "triage",
    security(("staffSession" = [])),
    params(OverviewQuery),
    responses((status = OK, description = "The counts", body = String, content_type = "text/csv"))
)]
pub async fn export_overview(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Query(query): Query<OverviewQuery>,
) -> ApiResult<impl IntoResponse> {
    let file = overview_export::export_overview(&state.database, &staff, query).await?;
    let disposition = format!("attachment; filename=\"{}\"", file.name);
    let headers = [
        (CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
        (CONTENT_DISPOSITION, disposition),
    ];
    Ok((headers, file.content))
}
