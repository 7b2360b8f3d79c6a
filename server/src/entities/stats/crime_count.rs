//! One count. Of the rows that share a region, category and period, the one with the highest
//! committed revision is current.

use sea_orm::entity::prelude::*;

use super::stat_revision;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "crime_count")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub region_id: i64,
    #[sea_orm(primary_key, auto_increment = false)]
    pub category_id: i64,
    /// The code of a `services::stats::period::Period`.
    #[sea_orm(primary_key, auto_increment = false)]
    pub period: u16,
    #[sea_orm(primary_key, auto_increment = false)]
    pub revision_id: i64,
    pub value: u32,
    /// Summed from station counts, not published.
    pub is_sum: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "stat_revision::Entity",
        from = "Column::RevisionId",
        to = "stat_revision::Column::Id"
    )]
    Revision,
}

impl Related<stat_revision::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Revision.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
