//! The size of one group of submissions. Triggers on `submission` maintain it.

use sea_orm::entity::prelude::*;

use crate::entities::submissions::SubmissionKind;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "inbox_count")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub kind: SubmissionKind,
    /// The category of a tip-off or the type of a complaint.
    #[sea_orm(primary_key, auto_increment = false)]
    pub subject: String,
    #[sea_orm(primary_key, auto_increment = false)]
    pub is_closed: bool,
    /// The nil UUID for unassigned submissions.
    #[sea_orm(primary_key, auto_increment = false)]
    pub assignee_id: Uuid,
    pub submission_count: i64,
    pub unread_count: i64,
    /// Increases with every change to a submission of the group.
    pub change_count: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
