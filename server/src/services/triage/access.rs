//! Which submissions each role may read. Every list, count and lookup derives from this rule.

use sea_orm::{
    ActiveEnum, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, Iterable, QueryFilter,
};
use uuid::Uuid;

use crate::{
    entities::{
        staff::StaffRole,
        submissions::{ComplaintType, SubmissionKind, TipOffCategory, submission},
    },
    error::{ApiError, ApiResult},
    services::submissions::reference::{find_by_reference, normalize_reference},
};

/// Investigators handle everything about the police's own conduct. A complaint has no `category`.
pub fn get_responsible_role(category: Option<TipOffCategory>) -> StaffRole {
    match category {
        None | Some(TipOffCategory::Corruption | TipOffCategory::PoliceMisconduct) => {
            StaffRole::Investigator
        }
        Some(_) => StaffRole::Operator,
    }
}

pub fn can_read(role: StaffRole, category: Option<TipOffCategory>) -> bool {
    role == StaffRole::Admin || role == get_responsible_role(category)
}

pub fn can_read_complaints(role: StaffRole) -> bool {
    can_read(role, None)
}

pub fn list_readable_categories(role: StaffRole) -> impl Iterator<Item = TipOffCategory> {
    TipOffCategory::iter().filter(move |&category| can_read(role, Some(category)))
}

/// A subject is the stored value of a tip-off's category or a complaint's type.
pub fn list_readable_subjects(role: StaffRole, kind: SubmissionKind) -> Vec<String> {
    match kind {
        SubmissionKind::Tip => list_readable_categories(role)
            .map(ActiveEnum::into_value)
            .collect(),
        SubmissionKind::Complaint if can_read_complaints(role) => ComplaintType::values(),
        SubmissionKind::Complaint => Vec::new(),
    }
}

/// A submission that `role` may not read is indistinguishable from one that does not exist.
pub async fn load_readable(
    connection: &impl ConnectionTrait,
    role: StaffRole,
    id: Uuid,
) -> ApiResult<submission::Model> {
    let submission = find_readable(connection, role, id).await?;
    submission.ok_or_else(|| ApiError::not_found("submission"))
}

pub async fn find_readable(
    connection: &impl ConnectionTrait,
    role: StaffRole,
    id: Uuid,
) -> Result<Option<submission::Model>, DbErr> {
    let query = submission::Entity::find().filter(submission::Column::Id.eq(id));
    let submission = query.one(connection).await?;
    Ok(submission.filter(|submission| can_read(role, submission.category)))
}

/// `text` is a ref as a person typed it.
pub async fn find_readable_by_reference(
    connection: &impl ConnectionTrait,
    role: StaffRole,
    text: &str,
) -> Result<Option<submission::Model>, DbErr> {
    let submission = find_by_reference(connection, &normalize_reference(text)).await?;
    Ok(submission.filter(|submission| can_read(role, submission.category)))
}
