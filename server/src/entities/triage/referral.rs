//! The handover of a submission to another unit.

use sea_orm::entity::prelude::*;

use crate::entities::submissions::submission::PhotoIds;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "referral")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub submission_key: i64,
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub staff_id: Uuid,
    pub created_at: DateTimeUtc,
    pub destination: String,
    pub case_number: Option<String>,
    pub photo_ids: PhotoIds,
    pub summary: String,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
