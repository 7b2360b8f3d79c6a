//! Status, priority and legal hold.

use sea_orm::{ActiveEnum, ActiveValue::Set, DbErr};
use uuid::Uuid;

use super::{access::find_readable, assignment::find_assignable, edit::Edit};
use crate::{
    database::Database,
    dto::triage::{LegalHoldChange, PriorityChange, SpamClosure, SpamClosureResult, StatusChange},
    entities::{
        staff::{AuditAction, staff_member},
        submissions::{CloseReason, SubmissionStatus},
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    validation::Validator,
};

const MAX_SPAM_CLOSURE_COUNT: usize = 100;

pub async fn change_status(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: StatusChange,
) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, staff, id).await?;
    if !edit.current.kind.get_statuses().contains(&input.status) {
        return Err(ApiError::invalid_field("status", FieldErrorCode::Invalid));
    }
    edit.check_version(input.version)?;
    if input.status == SubmissionStatus::Closed {
        let reason = input
            .close_reason
            .ok_or_else(|| ApiError::invalid_field("closeReason", FieldErrorCode::Required))?;
        close_submission(edit, reason).await?;
    } else {
        // The assignee of a reopened submission may have lost access since the closure.
        if let Some(assignee_id) = edit.current.assignee_id {
            let assignee = find_assignable(&transaction, &edit.current, assignee_id).await?;
            edit.changes.assignee_id = Set(assignee.map(|member| member.id));
        }
        edit.set_status(input.status).await?;
        edit.save(AuditAction::StatusChanged, Some(input.status.to_value()))
            .await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn close_spam(
    database: &Database,
    staff: &staff_member::Model,
    SpamClosure { items }: SpamClosure,
) -> ApiResult<SpamClosureResult> {
    let mut validator = Validator::default();
    validator.check_condition("items", !items.is_empty(), FieldErrorCode::Required);
    let is_within_limit = items.len() <= MAX_SPAM_CLOSURE_COUNT;
    validator.check_condition("items", is_within_limit, FieldErrorCode::TooMany);
    validator.finish()?;

    let mut result = SpamClosureResult::default();
    let transaction = database.begin_write().await?;
    for item in items {
        match find_readable(&transaction, staff.role, item.id).await? {
            Some(row) if row.version == item.version && row.status != SubmissionStatus::Closed => {
                close_submission(Edit::new(&transaction, staff.id, row), CloseReason::Spam).await?;
                result.closed_ids.push(item.id);
            }
            _ => result.skipped_ids.push(item.id),
        }
    }
    transaction.commit().await?;
    Ok(result)
}

async fn close_submission(mut edit: Edit<'_>, reason: CloseReason) -> Result<(), DbErr> {
    edit.set_closed(reason).await?;
    let detail = format!("Closed ({})", reason.to_value());
    edit.save(AuditAction::StatusChanged, Some(detail)).await
}

pub async fn change_priority(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: PriorityChange,
) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, staff, id).await?;
    edit.check_version(input.version)?;
    edit.changes.priority = Set(input.priority);
    edit.save(
        AuditAction::PriorityChanged,
        Some(input.priority.to_value()),
    )
    .await?;
    Ok(transaction.commit().await?)
}

pub async fn change_legal_hold(
    database: &Database,
    admin: &staff_member::Model,
    id: Uuid,
    input: LegalHoldChange,
) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, admin, id).await?;
    edit.check_version(input.version)?;
    edit.changes.legal_hold = Set(input.legal_hold);
    let detail = if input.legal_hold { "on" } else { "off" };
    edit.save(AuditAction::LegalHoldChanged, Some(detail.to_owned()))
        .await?;
    Ok(transaction.commit().await?)
}
