use axum::extract::State;
use uuid::Uuid;

use crate::{
    dto::submissions::{NewMessage, Outcome, RecoveryRequest, Submission, SubmissionMessage},
    error::ApiResult,
    http::extract::{Json, Path},
    services::submissions::{identity::Uid, reading, recovery, update::Update},
    state::AppState,
};

/// Read a submission with its status history and thread
///
/// 404 unless this token owns it.
#[utoipa::path(
    get,
    path = "/submissions/{id}",
    tag = "submissions",
    security(("citizenToken" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The submission", body = Submission))
)]
pub async fn get_own_submission(
    State(state): State<AppState>,
    uid: Uid,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Submission>> {
    reading::read_submission(&state.database.reader, &uid, id)
        .await
        .map(Json)
}

/// Add an update to a submission
///
/// 409 `submissionClosed` if the submission is Closed and the update is not a replay.
#[utoipa::path(
    post,
    path = "/submissions/{id}/messages",
    tag = "submissions",
    security(("citizenToken" = [])),
    params(("id" = Uuid, Path)),
    request_body = NewMessage,
    responses(
        (status = CREATED, description = "Stored", body = SubmissionMessage),
        (status = OK, description = "A replay", body = SubmissionMessage),
    )
)]
pub async fn create_update(
    State(state): State<AppState>,
    uid: Uid,
    Path(id): Path<Uuid>,
    Json(input): Json<NewMessage>,
) -> ApiResult<Outcome<SubmissionMessage>> {
    let update = Update::new(uid, id, input)?;
    let queue = &state.submissions.update_queue;
    queue.commit_update(&state.database, update).await
}

/// Move a submission to this token
///
/// 403 `wrongRefOrPin` for a wrong PIN or an unknown ref. The fifth failure within an hour locks
/// the ref for an hour: 429 `recoveryLocked`.
#[utoipa::path(
    post,
    path = "/recover",
    tag = "submissions",
    security(("citizenToken" = [])),
    request_body = RecoveryRequest,
    responses((status = OK, description = "The submission", body = Submission))
)]
pub async fn recover_submission(
    State(state): State<AppState>,
    uid: Uid,
    Json(input): Json<RecoveryRequest>,
) -> ApiResult<Json<Submission>> {
    recovery::recover_submission(&state, &uid, input)
        .await
        .map(Json)
}
