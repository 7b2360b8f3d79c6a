use axum::{
    extract::State,
    http::{StatusCode, header::CONTENT_TYPE},
    response::IntoResponse,
};
use uuid::Uuid;

use crate::{
    dto::submissions::UploadedPhoto,
    error::ApiResult,
    http::{
        extract::{Json, Path},
        upload::{FileForm, FileUpload},
    },
    services::submissions::{identity::Uid, media},
    state::AppState,
};

/// Upload a photo
///
/// 413 over 10 MiB, 415 if it is not a JPEG, 422 if it is damaged or over 25 megapixels. It is
/// stored upright, without metadata, and deleted unless it is attached within 24 hours.
#[utoipa::path(
    post,
    path = "/media",
    tag = "submissions",
    security(("citizenToken" = [])),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = CREATED, description = "Stored", body = UploadedPhoto))
)]
pub async fn upload_photo(
    State(state): State<AppState>,
    uid: Uid,
    upload: FileUpload,
) -> ApiResult<(StatusCode, Json<UploadedPhoto>)> {
    let photo_id = media::store_upload(&state, &uid, upload).await?;
    Ok((StatusCode::CREATED, Json(UploadedPhoto { photo_id })))
}

/// Read a photo
///
/// 404 unless this token owns the photo's submission or, before it is attached, uploaded it.
#[utoipa::path(
    get,
    path = "/media/{photoId}",
    tag = "submissions",
    security(("citizenToken" = [])),
    params(("photoId" = Uuid, Path)),
    responses((status = OK, description = "The JPEG", content_type = "image/jpeg"))
)]
pub async fn get_own_photo(
    State(state): State<AppState>,
    uid: Uid,
    Path(photo_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = media::read_own_photo(&state.database.reader, &uid, photo_id).await?;
    Ok(([(CONTENT_TYPE, "image/jpeg")], jpeg))
}
