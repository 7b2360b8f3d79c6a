//! Staff routes for alerts, which include the EHW and GBV pages.

use axum::extract::State;
use uuid::Uuid;

use crate::{
    dto::{
        content::{AlertInput, AlertQuery, ContentVisibility, StaffAlert},
        page::Page,
        submissions::Outcome,
    },
    error::ApiResult,
    http::{
        extract::{Json, Path, Query},
        staff_auth::Publisher,
    },
    services::content::{alert_publishing, alerts},
    state::AppState,
};

/// List the alerts, withdrawn and expired ones included
#[utoipa::path(
    get,
    path = "/staff/alerts",
    tag = "content",
    security(("staffSession" = [])),
    params(AlertQuery),
    responses((status = OK, description = "One page", body = Page<StaffAlert>))
)]
pub async fn list_staff_alerts(
    State(state): State<AppState>,
    _: Publisher,
    Query(query): Query<AlertQuery>,
) -> ApiResult<Json<Page<StaffAlert>>> {
    alerts::list_staff_alerts(&state.database.reader, &query)
        .await
        .map(Json)
}

/// Read an alert for editing
#[utoipa::path(
    get,
    path = "/staff/alerts/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The alert", body = StaffAlert))
)]
pub async fn get_staff_alert(
    State(state): State<AppState>,
    _: Publisher,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StaffAlert>> {
    alerts::get_staff_alert(&state.database.reader, id)
        .await
        .map(Json)
}

/// Publish an alert
///
/// 409 `idConflict` if `id` is already published with different content.
#[utoipa::path(
    post,
    path = "/staff/alerts",
    tag = "content",
    security(("staffSession" = [])),
    request_body = AlertInput,
    responses(
        (status = CREATED, description = "Published", body = StaffAlert),
        (status = OK, description = "A replay", body = StaffAlert),
    )
)]
pub async fn create_alert(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Json(input): Json<AlertInput>,
) -> ApiResult<Outcome<StaffAlert>> {
    alert_publishing::create_alert(&state, staff.id, input).await
}

/// Edit an alert
///
/// 409 `versionConflict` if it would overwrite an edit made after `version`.
#[utoipa::path(
    put,
    path = "/staff/alerts/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = AlertInput,
    responses((status = OK, description = "The stored alert", body = StaffAlert))
)]
pub async fn update_alert(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(input): Json<AlertInput>,
) -> ApiResult<Json<StaffAlert>> {
    alert_publishing::update_alert(&state, staff.id, id, input)
        .await
        .map(Json)
}

/// Withdraw an alert, or publish a withdrawn one again
#[utoipa::path(
    put,
    path = "/staff/alerts/{id}/visibility",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = ContentVisibility,
    responses((status = OK, description = "The stored alert", body = StaffAlert))
)]
pub async fn set_alert_visibility(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(visibility): Json<ContentVisibility>,
) -> ApiResult<Json<StaffAlert>> {
    alert_publishing::set_alert_visibility(&state, staff.id, id, visibility.active)
        .await
        .map(Json)
}
