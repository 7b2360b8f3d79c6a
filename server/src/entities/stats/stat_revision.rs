//! One import or correction of statistics.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "stat_revision")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    pub source: String,
    pub published_at: Date,
    /// The revision's counts are invisible until this is set.
    pub is_committed: bool,
    /// Set once the counts that it replaced, or its own if it was interrupted, are deleted.
    pub is_pruned: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
