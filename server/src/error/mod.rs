//! The one error type of the API, and its RFC 9457 problem document.

mod code;

use std::{borrow::Cow, collections::BTreeMap, fmt::Display, time::Duration};

use axum::{
    Json,
    http::header::{CONTENT_TYPE, RETRY_AFTER},
    response::{IntoResponse, Response},
};
use libsqlite3_sys::{
    SQLITE_BUSY, SQLITE_CANTOPEN, SQLITE_FULL, SQLITE_IOERR, SQLITE_LOCKED, SQLITE_NOMEM,
};
use sea_orm::DbErr;
use serde::Serialize;
use utoipa::ToSchema;

pub use self::code::{ErrorCode, FieldErrorCode};
use crate::database::get_sqlite_code;

const UNAVAILABLE_RETRY_AFTER: Duration = Duration::from_secs(5);

pub type ApiResult<T> = Result<T, ApiError>;
pub type FieldErrors = BTreeMap<String, FieldErrorCode>;

#[derive(Clone, Debug, thiserror::Error)]
#[error("{detail}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Sent to the client for a 4xx status, and only logged for a 5xx status.
    pub detail: Cow<'static, str>,
    pub field_errors: FieldErrors,
    retry_after: Option<Duration>,
}

impl ApiError {
    pub fn new(code: ErrorCode, detail: impl Into<Cow<'static, str>>) -> Self {
        Self {
            code,
            detail: detail.into(),
            field_errors: FieldErrors::new(),
            retry_after: None,
        }
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn invalid_field(field: impl Into<String>, code: FieldErrorCode) -> Self {
        Self::invalid_fields(FieldErrors::from([(field.into(), code)]))
    }

    pub fn invalid_fields(field_errors: FieldErrors) -> Self {
        let descriptions: Vec<_> = field_errors
            .iter()
            .map(|(field, code)| format!("{field} ({code:?})"))
            .collect();
        let detail = format!("invalid fields: {}", descriptions.join(", "));
        Self {
            field_errors,
            ..Self::new(ErrorCode::ValidationFailed, detail)
        }
    }

    /// `cause` is logged, so it must hold no citizen data.
    pub fn internal(cause: impl Display) -> Self {
        Self::new(ErrorCode::Internal, format!("{cause:#}"))
    }

    /// A temporary failure that the client should retry. `cause` is logged.
    pub fn unavailable(cause: impl Display) -> Self {
        Self::new(ErrorCode::Unavailable, cause.to_string())
            .with_retry_after(UNAVAILABLE_RETRY_AFTER)
    }

    pub fn with_retry_after(self, delay: Duration) -> Self {
        Self {
            retry_after: Some(delay),
            ..self
        }
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        let is_temporary = matches!(error, DbErr::ConnectionAcquire(_))
            || matches!(
                get_sqlite_code(&error),
                Some(
                    SQLITE_BUSY
                        | SQLITE_LOCKED
                        | SQLITE_FULL
                        | SQLITE_IOERR
                        | SQLITE_NOMEM
                        | SQLITE_CANTOPEN
                )
            );
        if is_temporary {
            Self::unavailable(error)
        } else {
            Self::internal(error)
        }
    }
}

/// An RFC 9457 problem document.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    code: ErrorCode,
    detail: String,
    /// The reason for each refused field, by field name.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    field_errors: BTreeMap<String, FieldErrorCode>,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let status = self.code.to_status();
        let detail = if status.is_server_error() {
            tracing::error!(status = status.as_u16(), "{}", self.detail);
            "the server could not complete the request".to_owned()
        } else {
            self.detail.into_owned()
        };
        let problem = Problem {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code: self.code,
            detail,
            field_errors: self.field_errors,
        };
        let retry_after = self.retry_after.map(|delay| {
            [(
                RETRY_AFTER,
                delay.as_millis().div_ceil(1000).max(1).to_string(),
            )]
        });
        let content_type = [(CONTENT_TYPE, "application/problem+json")];
        (status, content_type, retry_after, Json(problem)).into_response()
    }
}
