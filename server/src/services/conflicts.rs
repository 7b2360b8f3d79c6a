//! The checks by which a staff write avoids discarding anyone's text.

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Refuses a change that would overwrite a colleague's.
pub fn check_version(expected_version: i64, stored_version: i64) -> ApiResult<()> {
    if expected_version != stored_version {
        let detail =
            format!("version is {expected_version}, but the stored version is {stored_version}");
        return Err(ApiError::new(ErrorCode::VersionConflict, detail));
    }
    Ok(())
}

/// Accepts a request whose client-generated id is already stored only if its content is the same.
/// Acknowledging different content would discard it silently.
pub fn check_replay(has_same_content: bool) -> ApiResult<()> {
    if !has_same_content {
        let detail = "id is already stored with different content";
        return Err(ApiError::new(ErrorCode::IdConflict, detail));
    }
    Ok(())
}
