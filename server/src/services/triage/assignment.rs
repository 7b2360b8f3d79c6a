//! Who works on a submission. The assignee of an open submission can always read it.

use sea_orm::{
    ActiveValue::Set, ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait,
    QueryFilter, sea_query::Expr,
};
use uuid::Uuid;

use super::{access::can_read, edit::Edit, filter::IS_OPEN_SQL};
use crate::{
    database::Database,
    dto::{staff::StaffSummary, triage::AssigneeChange},
    entities::{
        staff::{AuditAction, staff_member},
        submissions::submission,
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    services::staff::members::list_members,
};

pub async fn change_assignee(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: AssigneeChange,
) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let edit = Edit::load(&transaction, staff, id).await?;
    edit.check_version(input.version)?;
    let assignee = match input.assignee_id {
        Some(assignee_id) => Some(
            find_assignable(&transaction, &edit.current, assignee_id)
                .await?
                .ok_or_else(|| ApiError::invalid_field("assigneeId", FieldErrorCode::Invalid))?,
        ),
        None => None,
    };
    save_assignee(edit, assignee).await?;
    Ok(transaction.commit().await?)
}

/// Unassigns the open submissions that `member` cannot read after a change to the account.
pub async fn release_assignments(
    transaction: &DatabaseTransaction,
    admin_id: Uuid,
    member: &staff_member::Model,
) -> Result<(), DbErr> {
    let submissions = submission::Entity::find()
        .filter(submission::Column::AssigneeId.eq(member.id))
        .filter(Expr::cust(IS_OPEN_SQL))
        .all(transaction)
        .await?;
    for submission in submissions {
        if !is_assignable(member, &submission) {
            save_assignee(Edit::new(transaction, admin_id, submission), None).await?;
        }
    }
    Ok(())
}

pub(super) async fn list_assignable(
    connection: &impl ConnectionTrait,
    submission: &submission::Model,
) -> Result<Vec<StaffSummary>, DbErr> {
    let members = list_members(connection).await?.into_iter();
    Ok(members
        .filter(|member| is_assignable(member, submission))
        .map(|member| StaffSummary {
            id: member.id,
            name: member.name,
        })
        .collect())
}

pub(super) async fn find_assignable(
    connection: &impl ConnectionTrait,
    submission: &submission::Model,
    staff_id: Uuid,
) -> Result<Option<StaffSummary>, DbErr> {
    let members = list_assignable(connection, submission).await?;
    Ok(members.into_iter().find(|member| member.id == staff_id))
}

fn is_assignable(member: &staff_member::Model, submission: &submission::Model) -> bool {
    !member.is_disabled && can_read(member.role, submission.category)
}

async fn save_assignee(mut edit: Edit<'_>, assignee: Option<StaffSummary>) -> Result<(), DbErr> {
    edit.changes.assignee_id = Set(assignee.as_ref().map(|member| member.id));
    let detail = assignee.map_or_else(|| "unassigned".to_owned(), |member| member.name);
    edit.save(AuditAction::AssigneeChanged, Some(detail)).await
}
