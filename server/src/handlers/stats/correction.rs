use axum::{extract::State, http::StatusCode};

use crate::{
    dto::stats::StatCorrection,
    error::ApiResult,
    http::{
        extract::{Json, Path},
        staff_auth::Publisher,
    },
    services::stats::correction,
    state::AppState,
};

/// Add or correct one count
///
/// The count becomes a published figure. Sums over a corrected station change with it.
#[utoipa::path(
    put,
    path = "/staff/stats",
    tag = "stats",
    security(("staffSession" = [])),
    responses((status = NO_CONTENT, description = "The count is stored"))
)]
pub async fn correct_stat(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Json(input): Json<StatCorrection>,
) -> ApiResult<StatusCode> {
    correction::correct_count(&state, staff.id, input).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete one count and the sums that include it
#[utoipa::path(
    delete,
    path = "/staff/stats/{id}",
    tag = "stats",
    security(("staffSession" = [])),
    params(("id" = String, Path)),
    responses((status = NO_CONTENT, description = "The count is deleted"))
)]
pub async fn delete_stat(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<String>,
) -> ApiResult<StatusCode> {
    correction::delete_count(&state, staff.id, &id).await?;
    Ok(StatusCode::NO_CONTENT)
}
