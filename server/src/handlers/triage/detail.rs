//! Reads of one submission. Each is audited, and is a 404 for a role that may not read it.

use axum::{extract::State, http::header::CONTENT_TYPE, response::IntoResponse};
use uuid::Uuid;

use crate::{
    dto::triage::{ReferralSheet, ReporterDetails, StaffSubmission, ThreadPage, ThreadQuery},
    error::ApiResult,
    http::{
        extract::{Json, Path, Query},
        staff_auth::Triager,
    },
    services::triage::detail,
    state::AppState,
};

/// Read a submission
#[utoipa::path(
    get,
    path = "/staff/submissions/{id}",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The submission", body = StaffSubmission))
)]
pub async fn get_staff_submission(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StaffSubmission>> {
    detail::read_submission(&state.database, &staff, id)
        .await
        .map(Json)
}

/// Read earlier entries of a long thread
#[utoipa::path(
    get,
    path = "/staff/submissions/{id}/thread",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path), ThreadQuery),
    responses((status = OK, description = "One page of the thread", body = ThreadPage))
)]
pub async fn get_thread_page(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Query(query): Query<ThreadQuery>,
) -> ApiResult<Json<ThreadPage>> {
    detail::read_thread_page(&state.database, &staff, id, query)
        .await
        .map(Json)
}

/// Reveal the reporter's name and contact
#[utoipa::path(
    post,
    path = "/staff/submissions/{id}/reveal",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "Empty if anonymous", body = ReporterDetails))
)]
pub async fn reveal_reporter(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ReporterDetails>> {
    detail::reveal_reporter(&state.database, &staff, id)
        .await
        .map(Json)
}

/// Read a photo of a submission or of one of its updates
#[utoipa::path(
    get,
    path = "/staff/submissions/{id}/photos/{photoId}",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path), ("photoId" = Uuid, Path)),
    responses((status = OK, description = "The JPEG", content_type = "image/jpeg"))
)]
pub async fn get_submission_photo(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path((id, photo_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = detail::read_photo(&state.database, &staff, id, photo_id).await?;
    Ok(([(CONTENT_TYPE, "image/jpeg")], jpeg))
}

/// Read the printable content of a referral
#[utoipa::path(
    get,
    path = "/staff/submissions/{id}/referrals/{referralId}/sheet",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path), ("referralId" = Uuid, Path)),
    responses((status = OK, description = "The sheet", body = ReferralSheet))
)]
pub async fn get_referral_sheet(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path((id, referral_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<ReferralSheet>> {
    detail::read_referral_sheet(&state.database, &staff, id, referral_id)
        .await
        .map(Json)
}
