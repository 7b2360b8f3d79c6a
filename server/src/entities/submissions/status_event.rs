//! One step of a submission's status history.

use sea_orm::entity::prelude::*;

use super::SubmissionStatus;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "status_event")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub submission_key: i64,
    #[sea_orm(primary_key, auto_increment = false)]
    pub position: i64,
    pub status: SubmissionStatus,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
