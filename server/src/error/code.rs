use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The stable reason for a refusal, which clients translate.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    // Any route
    MalformedRequest,
    Unauthorized,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    IdConflict,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    RateLimited,
    Internal,
    Unavailable,

    // Submissions
    WrongRefOrPin,
    RecoveryLocked,
    SubmissionClosed,

    // Staff and triage
    InvalidCredentials,
    TotpRequired,
    InvalidTotpCode,
    AccountSetupRequired,
    TotpAlreadyEnrolled,
    EmailTaken,
    LastAdmin,
    VersionConflict,

    // Import
    UnreadableFile,
    ImportInProgress,
}

impl ErrorCode {
    pub fn to_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            Self::IdConflict => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,

            Self::WrongRefOrPin => StatusCode::FORBIDDEN,
            Self::RecoveryLocked => StatusCode::TOO_MANY_REQUESTS,
            Self::SubmissionClosed => StatusCode::CONFLICT,

            Self::InvalidCredentials | Self::TotpRequired | Self::InvalidTotpCode => {
                StatusCode::UNAUTHORIZED
            }
            Self::AccountSetupRequired => StatusCode::FORBIDDEN,
            Self::TotpAlreadyEnrolled
            | Self::EmailTaken
            | Self::LastAdmin
            | Self::VersionConflict => StatusCode::CONFLICT,

            Self::UnreadableFile => StatusCode::UNPROCESSABLE_ENTITY,
            Self::ImportInProgress => StatusCode::CONFLICT,
        }
    }
}

/// The stable reason why one field was refused.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    TooShort,
    TooLong,
    TooMany,
    TooLarge,
    OutOfRange,
    InFuture,
    InPast,
    NotFound,
    Duplicate,
}
