use axum::http::StatusCode;

/// Check that the server is running
#[utoipa::path(get, path = "/health", tag = "health", responses((status = OK, description = "Running")))]
pub async fn get_health() -> StatusCode {
    StatusCode::OK
}
