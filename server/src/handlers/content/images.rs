use axum::{
    extract::State,
    http::header::CONTENT_TYPE,
    response::{IntoResponse, Response},
};
use uuid::Uuid;

use crate::{
    dto::content::ImageSize,
    error::ApiResult,
    http::extract::Path,
    services::content::{Scope, images},
    state::AppState,
};

/// Read a published image
///
/// 404 unless an active person or a visible alert shows it.
#[utoipa::path(
    get,
    path = "/images/{id}",
    tag = "content",
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The JPEG", content_type = "image/jpeg"))
)]
pub async fn get_image(State(state): State<AppState>, Path(id): Path<Uuid>) -> ApiResult<Response> {
    respond_with_image(&state, Scope::Public, id, ImageSize::Full).await
}

/// Read the thumbnail of a published image
///
/// 404 unless an active person or a visible alert shows it.
#[utoipa::path(
    get,
    path = "/images/{id}/thumbnail",
    tag = "content",
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The JPEG", content_type = "image/jpeg"))
)]
pub async fn get_thumbnail(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    respond_with_image(&state, Scope::Public, id, ImageSize::Thumbnail).await
}

async fn respond_with_image(
    state: &AppState,
    scope: Scope,
    id: Uuid,
    size: ImageSize,
) -> ApiResult<Response> {
    let jpeg = images::read_image(&state.database.reader, scope, id, size).await?;
    Ok(([(CONTENT_TYPE, "image/jpeg")], jpeg).into_response())
}
