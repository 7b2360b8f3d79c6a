use axum::extract::State;

use crate::{
    dto::{
        page::Page,
        submissions::{NewTipOff, Outcome, SubmissionReceipt},
        triage::{InboxItem, InboxQuery, InboxSummary, SpamClosure, SpamClosureResult},
    },
    error::ApiResult,
    http::{
        extract::{Json, Query},
        staff_auth::Triager,
    },
    services::triage::{changes, counts, inbox, phone},
    state::AppState,
};

/// Count the submissions in each view
///
/// Reads counters only. Poll it, and reload what is on screen when `revision` changes.
#[utoipa::path(
    get,
    path = "/staff/inbox",
    tag = "triage",
    security(("staffSession" = [])),
    responses((status = OK, description = "The counts", body = InboxSummary))
)]
pub async fn get_inbox_summary(
    State(state): State<AppState>,
    Triager(staff): Triager,
) -> ApiResult<Json<InboxSummary>> {
    let summary = counts::summarize_inbox(&state.database.reader, &staff).await?;
    Ok(Json(summary))
}

/// List and search submissions
#[utoipa::path(
    get,
    path = "/staff/submissions",
    tag = "triage",
    security(("staffSession" = [])),
    params(InboxQuery),
    responses((status = OK, description = "Newest first", body = Page<InboxItem>))
)]
pub async fn list_submissions(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Query(query): Query<InboxQuery>,
) -> ApiResult<Json<Page<InboxItem>>> {
    inbox::list_submissions(&state.database, &staff, query)
        .await
        .map(Json)
}

/// Close several submissions as spam
#[utoipa::path(
    post,
    path = "/staff/spam-closures",
    tag = "triage",
    security(("staffSession" = [])),
    request_body = SpamClosure,
    responses((status = OK, description = "What was closed", body = SpamClosureResult))
)]
pub async fn close_spam(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Json(input): Json<SpamClosure>,
) -> ApiResult<Json<SpamClosureResult>> {
    changes::close_spam(&state.database, &staff, input)
        .await
        .map(Json)
}

/// Enter a tip-off taken by phone
///
/// Any category is accepted, also one that the caller may not read afterwards.
#[utoipa::path(
    post,
    path = "/staff/phone-tipoffs",
    tag = "triage",
    security(("staffSession" = [])),
    request_body = NewTipOff,
    responses(
        (status = CREATED, description = "Stored", body = SubmissionReceipt),
        (status = OK, description = "A replay", body = SubmissionReceipt),
    )
)]
pub async fn enter_phone_tip_off(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Json(input): Json<NewTipOff>,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    phone::enter_phone_tip_off(&state, &staff, input).await
}
