use axum::extract::State;

use crate::{
    dto::submissions::{NewComplaint, NewTipOff, Outcome, SubmissionReceipt},
    entities::submissions::SubmissionChannel,
    error::ApiResult,
    http::extract::Json,
    services::submissions::{complaint, identity::Uid, tip_off},
    state::AppState,
};

/// Send a tip-off
///
/// 409 `idConflict` if the id exists and this token cannot derive its PIN.
#[utoipa::path(
    post,
    path = "/tipoffs",
    tag = "submissions",
    security(("citizenToken" = [])),
    request_body = NewTipOff,
    responses(
        (status = CREATED, description = "Stored", body = SubmissionReceipt),
        (status = OK, description = "A replay", body = SubmissionReceipt),
    )
)]
pub async fn create_tip_off(
    State(state): State<AppState>,
    uid: Uid,
    Json(input): Json<NewTipOff>,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    tip_off::create_tip_off(&state, &uid, input, SubmissionChannel::App).await
}

/// Send a complaint
///
/// 409 `idConflict` if the id exists and this token cannot derive its PIN.
#[utoipa::path(
    post,
    path = "/complaints",
    tag = "submissions",
    security(("citizenToken" = [])),
    request_body = NewComplaint,
    responses(
        (status = CREATED, description = "Stored", body = SubmissionReceipt),
        (status = OK, description = "A replay", body = SubmissionReceipt),
    )
)]
pub async fn create_complaint(
    State(state): State<AppState>,
    uid: Uid,
    Json(input): Json<NewComplaint>,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    complaint::create_complaint(&state, &uid, input).await
}
