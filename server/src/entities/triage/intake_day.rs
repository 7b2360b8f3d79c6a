//! The keys that bound one day's submissions. A trigger on `submission` maintains it.

use sea_orm::entity::prelude::*;

use crate::entities::submissions::SubmissionKind;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "intake_day")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub kind: SubmissionKind,
    /// In Africa/Johannesburg.
    #[sea_orm(primary_key, auto_increment = false)]
    pub day: Date,
    pub first_key: i64,
    pub last_key: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
