//! Audits requests that a console repeats by itself, through polling or retries.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter, QueryOrder, QuerySelect};
use uuid::Uuid;

use crate::{
    calendar::{get_current_date, get_current_time, to_start_of_day},
    database::Database,
    dto::triage::InboxItem,
    entities::{
        staff::audit_entry::{self, Column},
        submissions::SubmissionKind,
    },
    services::staff::audit::{AuditAction, AuditEvent, record_audit_entry},
};

const REPEAT_WINDOW: TimeDelta = TimeDelta::minutes(10);
/// Bounds the search for an earlier entry. Beyond it an access is recorded again.
const MAX_COMPARED_ENTRY_COUNT: u64 = 100;

/// Adds an audit entry unless an equal one was added within `REPEAT_WINDOW`.
pub async fn record_access(
    database: &Database,
    staff_id: Uuid,
    action: AuditAction,
    target: &str,
    detail: Option<String>,
) -> Result<(), DbErr> {
    let start_time = get_current_time() - REPEAT_WINDOW;
    let recent_details = list_details(database, staff_id, action, target, start_time).await?;
    if recent_details.contains(&detail) {
        return Ok(());
    }
    let event = AuditEvent::new(Some(staff_id), action)
        .with_target(target)
        .with_optional_detail(detail);
    record_audit_entry(&database.writer, event).await
}

/// Records the refs that a search found. The search text could hold a citizen's words.
pub async fn record_search(
    database: &Database,
    staff_id: Uuid,
    kind: SubmissionKind,
    items: &[InboxItem],
) -> Result<(), DbErr> {
    let (action, target) = (AuditAction::SubmissionsSearched, get_inbox_name(kind));
    let detail = join_references(items.iter());
    record_access(database, staff_id, action, target, detail).await
}

/// Records once a day that the member listed this inbox, and each ref whose excerpt was shown.
///
/// The day's first entry stands for the submissions of that day. A console reloads its list when
/// one arrives, so an entry of its own would store the time of a complaint.
pub async fn record_listing(
    database: &Database,
    staff_id: Uuid,
    kind: SubmissionKind,
    items: &[InboxItem],
) -> Result<(), DbErr> {
    let (action, target) = (AuditAction::SubmissionsListed, get_inbox_name(kind));
    let start_of_day = to_start_of_day(get_current_date());
    let earlier_details = list_details(database, staff_id, action, target, start_of_day).await?;
    let is_recorded = |item: &InboxItem| {
        let mut reference_lists = earlier_details.iter().flatten();
        reference_lists.any(|references| references.contains(&item.reference))
    };
    let detail = join_references(
        items
            .iter()
            .filter(|item| item.created_at < start_of_day && !is_recorded(item)),
    );
    if detail.is_none() && !earlier_details.is_empty() {
        return Ok(());
    }
    let event = AuditEvent::new(Some(staff_id), action)
        .with_target(target)
        .with_optional_detail(detail);
    record_audit_entry(&database.writer, event).await
}

/// Returns the `detail` of each matching entry since `start_time`.
async fn list_details(
    database: &Database,
    staff_id: Uuid,
    action: AuditAction,
    target: &str,
    start_time: DateTime<Utc>,
) -> Result<Vec<Option<String>>, DbErr> {
    // No index holds the time, so as an SQL condition it would read the member's whole history.
    let entries = audit_entry::Entity::find()
        .filter(Column::Target.eq(target))
        .filter(Column::ActorId.eq(staff_id))
        .filter(Column::Action.eq(action))
        .order_by_desc(Column::Id)
        .limit(MAX_COMPARED_ENTRY_COUNT)
        .all(&database.reader)
        .await?;
    Ok(entries
        .into_iter()
        .filter(|entry| entry.created_at > start_time)
        .map(|entry| entry.detail)
        .collect())
}

fn get_inbox_name(kind: SubmissionKind) -> &'static str {
    match kind {
        SubmissionKind::Tip => "Tip-offs",
        SubmissionKind::Complaint => "Complaints",
    }
}

fn join_references<'a>(items: impl Iterator<Item = &'a InboxItem>) -> Option<String> {
    let references: Vec<_> = items.map(|item| item.reference.as_str()).collect();
    (!references.is_empty()).then(|| references.join(" "))
}
