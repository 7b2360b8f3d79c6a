//! The bytes of a photo, in their own table so that attaching the photo does not rewrite them.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "photo_content")]
pub struct Model {
    /// Random, because an automatic rowid would record the order of uploads.
    #[sea_orm(primary_key, auto_increment = false)]
    pub key: i64,
    pub photo_id: Uuid,
    pub jpeg: Vec<u8>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
