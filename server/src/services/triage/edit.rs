//! One member's change to one submission: the access check, the version check and the audit entry.

use sea_orm::{ActiveModelTrait, ActiveValue::Set, DatabaseTransaction, DbErr, IntoActiveModel};
use uuid::Uuid;

use super::access::load_readable;
use crate::{
    calendar::get_current_time,
    entities::{
        staff::staff_member,
        submissions::{CloseReason, SubmissionStatus, submission},
    },
    error::{ApiError, ApiResult, ErrorCode},
    services::{
        conflicts::check_version,
        staff::audit::{AuditAction, AuditEvent, record_audit_entry},
        submissions::thread::append_status_event,
    },
};

pub struct Edit<'a> {
    /// The submission before the change.
    pub current: submission::Model,
    pub changes: submission::ActiveModel,
    transaction: &'a DatabaseTransaction,
    staff_id: Uuid,
}

impl<'a> Edit<'a> {
    /// The caller has checked that the member `staff_id` may read `current`.
    pub fn new(
        transaction: &'a DatabaseTransaction,
        staff_id: Uuid,
        current: submission::Model,
    ) -> Self {
        let mut changes = current.clone().into_active_model();
        changes.version = Set(current.version + 1);
        Self {
            current,
            changes,
            transaction,
            staff_id,
        }
    }

    pub async fn load(
        transaction: &'a DatabaseTransaction,
        staff: &staff_member::Model,
        id: Uuid,
    ) -> ApiResult<Self> {
        let current = load_readable(transaction, staff.role, id).await?;
        Ok(Self::new(transaction, staff.id, current))
    }

    pub fn check_version(&self, expected_version: i64) -> ApiResult<()> {
        check_version(expected_version, self.current.version)
    }

    pub fn check_open(&self) -> ApiResult<()> {
        if self.current.status == SubmissionStatus::Closed {
            let detail = "the submission is Closed; reopen it first";
            return Err(ApiError::new(ErrorCode::SubmissionClosed, detail));
        }
        Ok(())
    }

    pub async fn set_status(&mut self, status: SubmissionStatus) -> Result<(), DbErr> {
        if status == self.current.status {
            return Ok(());
        }
        let now = get_current_time();
        self.changes.status = Set(status);
        self.changes.updated_at = Set(now);
        self.changes.closed_at = Set((status == SubmissionStatus::Closed).then_some(now));
        self.changes.close_reason = Set(None);
        append_status_event(self.transaction, self.current.key, status, now).await
    }

    pub async fn set_closed(&mut self, reason: CloseReason) -> Result<(), DbErr> {
        self.set_status(SubmissionStatus::Closed).await?;
        self.changes.close_reason = Set(Some(reason));
        self.changes.has_unread_update = Set(false);
        Ok(())
    }

    /// `detail` goes into the audit log.
    pub async fn save(self, action: AuditAction, detail: Option<String>) -> Result<(), DbErr> {
        self.changes.update(self.transaction).await?;
        let event = AuditEvent::new(Some(self.staff_id), action)
            .with_target(self.current.reference)
            .with_optional_detail(detail);
        record_audit_entry(self.transaction, event).await
    }
}
