//! Reads a photo from the multipart part `file`.

use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request, multipart::MultipartError};
use utoipa::ToSchema;

use super::extract::to_body_error;
pub use crate::services::photos::FileUpload;
use crate::{
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    services::photos::MAX_PHOTO_BYTES,
    state::AppState,
};

const MAX_MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

#[derive(ToSchema)]
pub struct FileForm {
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

impl FromRequest<AppState> for FileUpload {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &AppState) -> ApiResult<Self> {
        DefaultBodyLimit::max(MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES).apply(&mut request);
        let mut multipart = Multipart::from_request(request, state).await.map_err(|_| {
            ApiError::new(
                ErrorCode::UnsupportedMediaType,
                "Content-Type must be multipart/form-data",
            )
        })?;
        while let Some(mut part) = multipart.next_field().await? {
            if part.name() == Some("file") {
                let mut upload = Self::default();
                while let Some(chunk) = part.chunk().await? {
                    upload.append_chunk(&chunk, &state.photo_pipeline.upload_budget)?;
                    // A fast upload would otherwise keep its thread from other requests.
                    tokio::task::yield_now().await;
                }
                return Ok(upload);
            }
        }
        Err(ApiError::invalid_field("file", FieldErrorCode::Required))
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        to_body_error(error.status())
    }
}
