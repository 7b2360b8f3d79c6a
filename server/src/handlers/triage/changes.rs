use axum::extract::State;
use uuid::Uuid;

use crate::{
    dto::triage::{
        AssigneeChange, DuplicateChange, LegalHoldChange, PriorityChange, StaffSubmission,
        StatusChange,
    },
    error::ApiResult,
    http::{
        extract::{Json, Path},
        staff_auth::{Admin, Triager},
    },
    services::triage::{assignment, changes, detail::read_submission, duplicates},
    state::AppState,
};

/// Change the status, close or reopen
///
/// 409 `versionConflict`.
#[utoipa::path(
    put,
    path = "/staff/submissions/{id}/status",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = StatusChange,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn change_status(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<StatusChange>,
) -> ApiResult<Json<StaffSubmission>> {
    changes::change_status(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Claim, assign or unassign
///
/// 409 `versionConflict`.
#[utoipa::path(
    put,
    path = "/staff/submissions/{id}/assignee",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = AssigneeChange,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn change_assignee(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<AssigneeChange>,
) -> ApiResult<Json<StaffSubmission>> {
    assignment::change_assignee(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Change the priority
///
/// 409 `versionConflict`.
#[utoipa::path(
    put,
    path = "/staff/submissions/{id}/priority",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = PriorityChange,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn change_priority(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<PriorityChange>,
) -> ApiResult<Json<StaffSubmission>> {
    changes::change_priority(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Link a duplicate to its original, or remove the link
///
/// The original must have the same kind and the same readers. 409 `versionConflict`.
#[utoipa::path(
    put,
    path = "/staff/submissions/{id}/duplicate-of",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = DuplicateChange,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn change_original(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<DuplicateChange>,
) -> ApiResult<Json<StaffSubmission>> {
    duplicates::change_original(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Exempt a submission from retention, or end the exemption
///
/// 409 `versionConflict`.
#[utoipa::path(
    put,
    path = "/staff/submissions/{id}/legal-hold",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = LegalHoldChange,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn change_legal_hold(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
    Json(input): Json<LegalHoldChange>,
) -> ApiResult<Json<StaffSubmission>> {
    changes::change_legal_hold(&state.database, &admin, id, input).await?;
    read_submission(&state.database, &admin, id).await.map(Json)
}
