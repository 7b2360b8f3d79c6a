use axum::{
    extract::State,
    http::{StatusCode, header::CONTENT_TYPE},
    response::{IntoResponse, Response},
};
use uuid::Uuid;

use crate::{
    dto::content::{ImageSize, UploadedImage},
    error::ApiResult,
    http::{
        extract::{Json, Path},
        staff_auth::{AnyStaff, Publisher},
        upload::{FileForm, FileUpload},
    },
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

/// Upload an image for a person, an alert or a page
///
/// The limits are those of `POST /media`. The image is deleted unless it is used within 24 hours.
#[utoipa::path(
    post,
    path = "/staff/images",
    tag = "content",
    security(("staffSession" = [])),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = CREATED, description = "Stored", body = UploadedImage))
)]
pub async fn upload_image(
    State(state): State<AppState>,
    _: Publisher,
    upload: FileUpload,
) -> ApiResult<(StatusCode, Json<UploadedImage>)> {
    let image = images::store_image(&state, upload).await?;
    Ok((StatusCode::CREATED, Json(image)))
}

/// Read an uploaded image, published or not
#[utoipa::path(
    get,
    path = "/staff/images/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The JPEG", content_type = "image/jpeg"))
)]
pub async fn get_staff_image(
    State(state): State<AppState>,
    _: AnyStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    respond_with_image(&state, Scope::Staff, id, ImageSize::Full).await
}

/// Read the thumbnail of an uploaded image, published or not
#[utoipa::path(
    get,
    path = "/staff/images/{id}/thumbnail",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The JPEG", content_type = "image/jpeg"))
)]
pub async fn get_staff_thumbnail(
    State(state): State<AppState>,
    _: AnyStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    respond_with_image(&state, Scope::Staff, id, ImageSize::Thumbnail).await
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
