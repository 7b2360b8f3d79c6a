use axum::extract::State;

use crate::{
    dto::push::{Audience, PushReach},
    error::ApiResult,
    http::{
        extract::{Json, Query},
        staff_auth::Publisher,
    },
    services::push::audience::get_reach,
    state::AppState,
};

/// Count the phones that an alert would notify
#[utoipa::path(
    get,
    path = "/staff/push/reach",
    tag = "push",
    security(("staffSession" = [])),
    params(Audience),
    responses((status = OK, description = "The count", body = PushReach))
)]
pub async fn get_push_reach(
    State(state): State<AppState>,
    _: Publisher,
    Query(audience): Query<Audience>,
) -> ApiResult<Json<PushReach>> {
    Ok(Json(get_reach(&state, audience).await?))
}
