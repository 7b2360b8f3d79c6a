use axum::{extract::State, http::StatusCode};

use crate::{
    dto::push::{Profile, ProfileInput},
    error::ApiResult,
    http::extract::Json,
    services::{push::profile, submissions::identity::Uid},
    state::AppState,
};

/// Read the device's profile
///
/// 404 until one is saved.
#[utoipa::path(
    get,
    path = "/profile",
    tag = "push",
    security(("citizenToken" = [])),
    responses((status = OK, description = "The profile", body = Profile))
)]
pub async fn get_profile(State(state): State<AppState>, uid: Uid) -> ApiResult<Json<Profile>> {
    profile::get_profile(&state.database.reader, &uid)
        .await
        .map(Json)
}

/// Create or replace the device's profile
#[utoipa::path(
    put,
    path = "/profile",
    tag = "push",
    security(("citizenToken" = [])),
    request_body = ProfileInput,
    responses((status = OK, description = "The stored profile", body = Profile))
)]
pub async fn save_profile(
    State(state): State<AppState>,
    uid: Uid,
    Json(input): Json<ProfileInput>,
) -> ApiResult<Json<Profile>> {
    profile::save_profile(&state.database, &uid, input)
        .await
        .map(Json)
}

/// Delete the device's profile
#[utoipa::path(
    delete,
    path = "/profile",
    tag = "push",
    security(("citizenToken" = [])),
    responses((status = NO_CONTENT, description = "Deleted, or there was none"))
)]
pub async fn delete_profile(State(state): State<AppState>, uid: Uid) -> ApiResult<StatusCode> {
    profile::delete_profile(&state.database, &uid).await?;
    Ok(StatusCode::NO_CONTENT)
}
