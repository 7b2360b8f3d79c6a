use axum::{
    extract::{DefaultBodyLimit, FromRequest, Multipart, Request, State},
    http::StatusCode,
};
use tokio::{fs::File, io::AsyncWriteExt};
use uuid::Uuid;

use crate::{
    dto::import::{
        ColumnProposal, ImportJob, ImportSettings, ImportUpload, ProposalQuery, UploadQuery,
    },
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    http::{
        MAX_BODY_BYTES,
        extract::{Json, Path, Query},
        staff_auth::Publisher,
        upload::FileForm,
    },
    services::import::{
        jobs::{self, Upload},
        limits::MAX_FILE_BYTES,
        wording::shorten_text,
    },
    state::AppState,
};

/// Upload a CSV or xlsx file of up to 100 MB
///
/// The server keeps the ten latest uploads, each for two hours.
#[utoipa::path(
    post,
    path = "/staff/imports",
    tag = "import",
    security(("staffSession" = [])),
    params(UploadQuery),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = CREATED, description = "The upload and its sheets", body = ImportUpload))
)]
pub async fn upload_import_file(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Query(query): Query<UploadQuery>,
    request: Request,
) -> ApiResult<(StatusCode, Json<ImportUpload>)> {
    let (file_name, file) = receive_file(request).await?;
    let upload = Upload::new(staff.id, query.kind, file_name, file);
    Ok((
        StatusCode::CREATED,
        Json(jobs::register_upload(&state, upload).await?),
    ))
}

/// Streams the part `file` into a temporary file.
async fn receive_file(mut request: Request) -> ApiResult<(String, File)> {
    DefaultBodyLimit::max(MAX_FILE_BYTES as usize + MAX_BODY_BYTES).apply(&mut request);
    let mut multipart = Multipart::from_request(request, &())
        .await
        .map_err(|rejection| {
            ApiError::new(ErrorCode::UnsupportedMediaType, rejection.body_text())
        })?;
    while let Some(mut part) = multipart.next_field().await? {
        if part.name() == Some("file") {
            let mut file = File::from_std(tempfile::tempfile().map_err(ApiError::unavailable)?);
            while let Some(chunk) = part.chunk().await? {
                file.write_all(&chunk)
                    .await
                    .map_err(ApiError::unavailable)?;
            }
            file.flush().await.map_err(ApiError::unavailable)?;
            return Ok((shorten_text(part.file_name().unwrap_or_default()), file));
        }
    }
    Err(ApiError::invalid_field("file", FieldErrorCode::Required))
}

/// Propose the header row and the role of each column
#[utoipa::path(
    get,
    path = "/staff/imports/{id}/columns",
    tag = "import",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path), ProposalQuery),
    responses((status = OK, description = "The proposal", body = ColumnProposal))
)]
pub async fn propose_import_columns(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Query(query): Query<ProposalQuery>,
) -> ApiResult<Json<ColumnProposal>> {
    let upload = jobs::find_upload(&state, staff.id, id)?;
    jobs::propose_columns(&state, &upload, query)
        .await
        .map(Json)
}

/// Start a preview or an import of an upload
#[utoipa::path(
    post,
    path = "/staff/imports/{id}/job",
    tag = "import",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = ACCEPTED, description = "The job is running"))
)]
pub async fn start_import_job(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(settings): Json<ImportSettings>,
) -> ApiResult<StatusCode> {
    jobs::start_job(&state, jobs::find_upload(&state, staff.id, id)?, settings)?;
    Ok(StatusCode::ACCEPTED)
}

/// Get the progress or result of an upload's latest job
#[utoipa::path(
    get,
    path = "/staff/imports/{id}/job",
    tag = "import",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The job", body = ImportJob))
)]
pub async fn get_import_job(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ImportJob>> {
    jobs::find_upload(&state, staff.id, id)?.get_job().map(Json)
}
