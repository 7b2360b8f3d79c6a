//! Rules that every staff write to published content shares.

use chrono::Datelike;
use sea_orm::DatabaseTransaction;
use uuid::Uuid;

use crate::{
    entities::staff::AuditAction,
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    services::staff::audit::{AuditEvent, record_audit_entry},
    validation::Validator,
};

/// How the audit log identifies an entry.
pub trait AuditedContent {
    fn get_audit_target(&self) -> &str;
    fn get_audit_detail(&self) -> &str;
}

pub async fn record_change(
    transaction: &DatabaseTransaction,
    staff_id: Uuid,
    action: AuditAction,
    content: &impl AuditedContent,
) -> ApiResult<()> {
    let event = AuditEvent::new(Some(staff_id), action)
        .with_target(content.get_audit_target())
        .with_detail(content.get_audit_detail());
    Ok(record_audit_entry(transaction, event).await?)
}

pub fn get_visibility_action(active: bool) -> AuditAction {
    if active {
        AuditAction::ContentRestored
    } else {
        AuditAction::ContentWithdrawn
    }
}

/// Refuses an edit that would overwrite a colleague's.
pub fn check_version(edited_version: Option<i64>, stored_version: i64) -> ApiResult<()> {
    match edited_version {
        None => Err(ApiError::invalid_field("version", FieldErrorCode::Required)),
        Some(version) if version == stored_version => Ok(()),
        Some(version) => Err(ApiError::new(
            ErrorCode::VersionConflict,
            format!("version is {version}, but the stored version is {stored_version}"),
        )),
    }
}

/// Refuses a repeated id with other content, which a replay would discard silently.
pub fn check_replay<T: PartialEq>(requested: &T, stored: &T) -> ApiResult<()> {
    if requested == stored {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::IdConflict,
        "id is already published with different content",
    ))
}

/// Dates are stored as text, which sorts chronologically only for four-digit years.
pub fn check_year(validator: &mut Validator, field: &str, date: impl Datelike) {
    let is_valid = (1900..=9999).contains(&date.year());
    validator.check_condition(field, is_valid, FieldErrorCode::OutOfRange);
}
