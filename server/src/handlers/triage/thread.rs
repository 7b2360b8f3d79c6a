use axum::extract::State;
use uuid::Uuid;

use crate::{
    dto::triage::{NewNote, NewReferral, NewReply, ReadMarker, StaffSubmission},
    error::ApiResult,
    http::{
        extract::{Json, Path},
        staff_auth::Triager,
    },
    services::triage::{detail::read_submission, referrals, thread},
    state::AppState,
};

/// Reply to the citizen
///
/// 409 `versionConflict`, `submissionClosed`, or `idConflict` if `id` has other content.
#[utoipa::path(
    post,
    path = "/staff/submissions/{id}/replies",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = NewReply,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn send_reply(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<NewReply>,
) -> ApiResult<Json<StaffSubmission>> {
    thread::send_reply(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Add an internal note
///
/// 409 `idConflict` if `id` has other content.
#[utoipa::path(
    post,
    path = "/staff/submissions/{id}/notes",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = NewNote,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn add_note(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<NewNote>,
) -> ApiResult<Json<StaffSubmission>> {
    thread::add_note(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Refer a submission to another unit
///
/// A tip-off becomes `Referred` and a complaint `Investigating`.
/// 409 `versionConflict`, `submissionClosed`, or `idConflict` if `id` has other content.
#[utoipa::path(
    post,
    path = "/staff/submissions/{id}/referrals",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = NewReferral,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn refer_submission(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<NewReferral>,
) -> ApiResult<Json<StaffSubmission>> {
    referrals::refer_submission(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}

/// Mark the citizen's updates as read
///
/// Has no effect if the submission has changed since `version`.
#[utoipa::path(
    post,
    path = "/staff/submissions/{id}/read",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = ReadMarker,
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn mark_read(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<ReadMarker>,
) -> ApiResult<Json<StaffSubmission>> {
    thread::mark_read(&state.database, &staff, id, input).await?;
    read_submission(&state.database, &staff, id).await.map(Json)
}
