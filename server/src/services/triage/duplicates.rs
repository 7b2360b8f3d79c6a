//! Links from a duplicate to its original.

use sea_orm::{
    ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::{
    access::{find_readable_by_reference, get_responsible_role},
    edit::Edit,
};
use crate::{
    database::Database,
    dto::triage::{DuplicateChange, SubmissionLink},
    entities::{
        staff::{AuditAction, staff_member},
        submissions::submission::{self, Column},
    },
    error::{ApiError, ApiResult, FieldErrorCode},
};

pub async fn change_original(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: DuplicateChange,
) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, staff, id).await?;
    edit.check_version(input.version)?;
    let (original_id, detail) = match input.reference {
        Some(reference) => {
            let original = find_readable_by_reference(&transaction, staff.role, &reference)
                .await?
                .ok_or_else(|| ApiError::invalid_field("ref", FieldErrorCode::NotFound))?;
            if !can_link(&transaction, &edit.current, &original).await? {
                return Err(ApiError::invalid_field("ref", FieldErrorCode::Invalid));
            }
            (Some(original.id), original.reference)
        }
        None => (None, "unlinked".to_owned()),
    };
    edit.changes.duplicate_of_id = Set(original_id);
    edit.save(AuditAction::DuplicateChanged, Some(detail))
        .await?;
    Ok(transaction.commit().await?)
}

/// Both ends have the same kind and the same readers. A link therefore never joins an anonymous
/// tip-off to a named complaint, nor shows a ref to a role that may not read it.
async fn can_link(
    connection: &impl ConnectionTrait,
    duplicate: &submission::Model,
    original: &submission::Model,
) -> Result<bool, DbErr> {
    if duplicate.kind != original.kind
        || get_responsible_role(duplicate.category) != get_responsible_role(original.category)
    {
        return Ok(false);
    }
    // Links form no cycle.
    let mut next_ancestor = Some(original.clone());
    while let Some(ancestor) = next_ancestor {
        if ancestor.id == duplicate.id {
            return Ok(false);
        }
        next_ancestor = find_original(connection, &ancestor).await?;
    }
    Ok(true)
}

pub(super) async fn find_original(
    connection: &impl ConnectionTrait,
    duplicate: &submission::Model,
) -> Result<Option<submission::Model>, DbErr> {
    let Some(id) = duplicate.duplicate_of_id else {
        return Ok(None);
    };
    let query = submission::Entity::find().filter(Column::Id.eq(id));
    query.one(connection).await
}

pub(super) async fn list_duplicates(
    connection: &impl ConnectionTrait,
    original_id: Uuid,
) -> Result<Vec<SubmissionLink>, DbErr> {
    let duplicates = submission::Entity::find()
        .filter(Column::DuplicateOfId.eq(original_id))
        .order_by_asc(Column::Key)
        .all(connection)
        .await?;
    Ok(duplicates.into_iter().map(SubmissionLink::from).collect())
}
