//! Audits requests that a console repeats by itself, through polling or retries.

use chrono::TimeDelta;
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter, QueryTrait};
use uuid::Uuid;

use crate::{
    calendar::get_current_time,
    database::Database,
    entities::staff::audit_entry::{self, Column},
    services::staff::audit::{AuditAction, AuditEvent, record_audit_entry},
};

const REPEAT_WINDOW: TimeDelta = TimeDelta::minutes(10);

/// Adds an audit entry unless an equal one was added within `REPEAT_WINDOW`.
pub async fn record_access(
    database: &Database,
    staff_id: Uuid,
    action: AuditAction,
    reference: &str,
    detail: Option<String>,
) -> Result<(), DbErr> {
    let recent_entry = audit_entry::Entity::find()
        .filter(Column::Target.eq(reference))
        .filter(Column::ActorId.eq(staff_id))
        .filter(Column::Action.eq(action))
        .filter(Column::CreatedAt.gt(get_current_time() - REPEAT_WINDOW))
        .apply_if(detail.as_deref(), |query, detail| {
            query.filter(Column::Detail.eq(detail))
        })
        .one(&database.reader)
        .await?;
    if recent_entry.is_some() {
        return Ok(());
    }
    let event = AuditEvent::new(Some(staff_id), action)
        .with_target(reference)
        .with_optional_detail(detail);
    record_audit_entry(&database.writer, event).await
}
