//! Rules that every staff write to published content shares.

use chrono::Datelike;
use sea_orm::DatabaseTransaction;
use uuid::Uuid;

use crate::{
    entities::staff::AuditAction,
    error::{ApiError, ApiResult, FieldErrorCode},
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

/// `POST` and `PUT` share an input type, and only `PUT` needs its `version`.
pub fn require_version(version: Option<i64>) -> ApiResult<i64> {
    version.ok_or_else(|| ApiError::invalid_field("version", FieldErrorCode::Required))
}

/// Dates are stored as text, which sorts chronologically only for four-digit years.
pub fn check_year(validator: &mut Validator, field: &str, date: impl Datelike) {
    let is_valid = (1900..=9999).contains(&date.year());
    validator.check_condition(field, is_valid, FieldErrorCode::OutOfRange);
}
