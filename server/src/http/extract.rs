//! Replacements for axum's `Json`, `Query` and `Path` whose rejections are problem documents that
//! name the field. They keep axum's names, by which utoipa recognises them.

use std::fmt::Display;

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request},
    http::{HeaderMap, StatusCode, header::CONTENT_TYPE, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};
use serde_path_to_error::Segment;

use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        if !has_json_content_type(request.headers()) {
            let detail = "Content-Type must be application/json";
            return Err(ApiError::new(ErrorCode::UnsupportedMediaType, detail));
        }
        let body = Bytes::from_request(request, state)
            .await
            .map_err(|rejection| to_body_error(rejection.status()))?;
        // Parsing the syntax first separates a malformed document (400) from a bad field (422).
        let document: serde_json::Value = serde_json::from_slice(&body).map_err(|error| {
            ApiError::new(
                ErrorCode::MalformedRequest,
                format!("the body is not JSON: {error}"),
            )
        })?;
        serde_path_to_error::deserialize(document)
            .map(Self)
            .map_err(to_field_error)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(to_field_error)
    }
}

/// A malformed path parameter identifies no resource, so it is a 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        axum::extract::Path::from_request_parts(parts, state)
            .await
            .map(|path| Self(path.0))
            .map_err(|rejection| ApiError::new(ErrorCode::NotFound, rejection.body_text()))
    }
}

/// Converts the status of a failed read of a request body, multipart included.
pub fn to_body_error(status: StatusCode) -> ApiError {
    if status == StatusCode::PAYLOAD_TOO_LARGE {
        ApiError::new(
            ErrorCode::PayloadTooLarge,
            "the body exceeds the route's size limit",
        )
    } else {
        ApiError::new(
            ErrorCode::MalformedRequest,
            "the body is incomplete or malformed",
        )
    }
}

fn has_json_content_type(headers: &HeaderMap) -> bool {
    headers
        .get(CONTENT_TYPE)
        .and_then(|value| value.to_str().ok()?.split(';').next())
        .is_some_and(|media_type| media_type.trim().eq_ignore_ascii_case("application/json"))
}

/// Names the field by its dotted path, without array indices.
fn to_field_error<E: Display>(error: serde_path_to_error::Error<E>) -> ApiError {
    let message = error.inner().to_string();
    // serde reports the name of a missing field only in its message.
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let path_keys = error.path().iter().filter_map(|segment| match segment {
        Segment::Map { key } => Some(key.as_str()),
        _ => None,
    });
    let field = path_keys.chain(missing_field).collect::<Vec<_>>().join(".");
    if field.is_empty() {
        ApiError::new(ErrorCode::MalformedRequest, message)
    } else if missing_field.is_some() {
        ApiError::invalid_field(field, FieldErrorCode::Required)
    } else {
        ApiError::invalid_field(field, FieldErrorCode::Invalid)
    }
}
