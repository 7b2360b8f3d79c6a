use axum::{
    extract::{FromRequestParts, State},
    http::{StatusCode, request::Parts},
};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};

use crate::{
    dto::submissions::AnonymousSession,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::Json,
    services::submissions::identity::Uid,
    state::AppState,
};

/// A handler that takes a `Uid` requires a citizen's bearer token.
impl FromRequestParts<AppState> for Uid {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        parts
            .headers
            .typed_get::<Authorization<Bearer>>()
            .and_then(|header| state.submissions.token_signer.verify_token(header.token()))
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::Unauthorized,
                    "the bearer token is missing or invalid",
                )
            })
    }
}

/// Create an anonymous identity
///
/// The server stores nothing, and the token does not expire.
#[utoipa::path(
    post,
    path = "/auth/anonymous",
    tag = "submissions",
    responses((status = CREATED, description = "A new identity", body = AnonymousSession))
)]
pub async fn create_anonymous_session(
    State(state): State<AppState>,
) -> ApiResult<(StatusCode, Json<AnonymousSession>)> {
    let uid = Uid::generate();
    let session = AnonymousSession {
        uid: uid.to_hex(),
        token: state.submissions.token_signer.sign_token(&uid)?,
    };
    Ok((StatusCode::CREATED, Json(session)))
}
