//! The size of each view, from counters. Every open console polls this.

use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QuerySelect, sea_query::Expr,
};
use uuid::Uuid;

use super::access::{can_read_complaints, list_readable_categories, list_readable_subjects};
use crate::{
    dto::triage::{InboxSummary, ViewCounts},
    entities::{
        staff::staff_member,
        submissions::SubmissionKind,
        triage::inbox_count::{self, Column},
    },
};

pub async fn summarize_inbox(
    connection: &impl ConnectionTrait,
    staff: &staff_member::Model,
) -> Result<InboxSummary, DbErr> {
    let (tip_offs, tip_off_revision) = count_views(connection, staff, SubmissionKind::Tip).await?;
    let (complaints, complaint_revision) =
        count_views(connection, staff, SubmissionKind::Complaint).await?;
    Ok(InboxSummary {
        revision: tip_off_revision + complaint_revision,
        tip_offs,
        complaints: can_read_complaints(staff.role).then_some(complaints),
        categories: list_readable_categories(staff.role).collect(),
    })
}

/// Returns the counts of the readable submissions of `kind`, and their revision.
async fn count_views(
    connection: &impl ConnectionTrait,
    staff: &staff_member::Model,
    kind: SubmissionKind,
) -> Result<(ViewCounts, i64), DbErr> {
    let sum_assigned = |assignee_id: Uuid| {
        let sql = "sum(submission_count * (NOT is_closed AND assignee_id = ?))";
        Expr::cust_with_values(sql, [assignee_id])
    };
    let (open, mine, unassigned, updates, closed, revision) = inbox_count::Entity::find()
        .select_only()
        .exprs([
            Expr::cust("sum(submission_count * (NOT is_closed))"),
            sum_assigned(staff.id),
            sum_assigned(Uuid::nil()),
            Column::UnreadCount.sum(),
            Expr::cust("sum(submission_count * is_closed)"),
            Column::ChangeCount.sum(),
        ])
        .filter(Column::Kind.eq(kind))
        .filter(Column::Subject.is_in(list_readable_subjects(staff.role, kind)))
        .group_by(Column::Kind)
        .into_tuple()
        .one(connection)
        .await?
        .unwrap_or_default();
    Ok((
        ViewCounts {
            open,
            mine,
            unassigned,
            updates,
            closed,
        },
        revision,
    ))
}
