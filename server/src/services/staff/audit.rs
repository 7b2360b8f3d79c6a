//! Appends to the audit log. Entries are never deleted, so none may hold a citizen's text.

use sea_orm::{ActiveValue::Set, ConnectionTrait, DbErr, EntityTrait};
use uuid::Uuid;

pub use crate::entities::staff::AuditAction;
use crate::{calendar::get_current_time, entities::staff::audit_entry};

pub struct AuditEvent(audit_entry::ActiveModel);

impl AuditEvent {
    /// `actor_id` is `None` for the command line and for background tasks.
    pub fn new(actor_id: Option<Uuid>, action: AuditAction) -> Self {
        Self(audit_entry::ActiveModel {
            actor_id: Set(actor_id),
            action: Set(action),
            ..Default::default()
        })
    }

    pub fn with_target(mut self, target: impl Into<String>) -> Self {
        self.0.target = Set(Some(target.into()));
        self
    }

    pub fn with_detail(self, detail: impl Into<String>) -> Self {
        self.with_optional_detail(Some(detail.into()))
    }

    pub fn with_optional_detail(mut self, detail: Option<String>) -> Self {
        self.0.detail = Set(detail);
        self
    }
}

/// Pass the transaction of the change, so that neither is stored without the other.
pub async fn record_audit_entry(
    transaction: &impl ConnectionTrait,
    AuditEvent(mut entry): AuditEvent,
) -> Result<(), DbErr> {
    entry.created_at = Set(get_current_time());
    audit_entry::Entity::insert(entry)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}
