//! Staff routes for social channels. Staff read the list from `GET /social`.

use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    dto::content::{SocialChannel, SocialChannelInput, SocialChannelOrder},
    error::ApiResult,
    http::{
        extract::{Json, Path},
        staff_auth::Publisher,
    },
    services::content::social,
    state::AppState,
};

/// Append a social channel
#[utoipa::path(
    post,
    path = "/staff/social",
    tag = "content",
    security(("staffSession" = [])),
    request_body = SocialChannelInput,
    responses((status = CREATED, description = "Published", body = SocialChannel))
)]
pub async fn create_social_channel(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Json(input): Json<SocialChannelInput>,
) -> ApiResult<(StatusCode, Json<SocialChannel>)> {
    let channel = social::create_channel(&state, staff.id, input).await?;
    Ok((StatusCode::CREATED, Json(channel)))
}

/// Edit a social channel
#[utoipa::path(
    put,
    path = "/staff/social/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = SocialChannelInput,
    responses((status = OK, description = "The stored channel", body = SocialChannel))
)]
pub async fn update_social_channel(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(input): Json<SocialChannelInput>,
) -> ApiResult<Json<SocialChannel>> {
    social::update_channel(&state, staff.id, id, input)
        .await
        .map(Json)
}

/// Delete a social channel
#[utoipa::path(
    delete,
    path = "/staff/social/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "Deleted"))
)]
pub async fn delete_social_channel(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    social::delete_channel(&state, staff.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Reorder the social channels
///
/// 409 `versionConflict` if `ids` differs from the set of stored channels.
#[utoipa::path(
    put,
    path = "/staff/social/order",
    tag = "content",
    security(("staffSession" = [])),
    request_body = SocialChannelOrder,
    responses((status = NO_CONTENT, description = "Stored"))
)]
pub async fn reorder_social_channels(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Json(order): Json<SocialChannelOrder>,
) -> ApiResult<StatusCode> {
    social::reorder_channels(&state, staff.id, &order.ids).await?;
    Ok(StatusCode::NO_CONTENT)
}
