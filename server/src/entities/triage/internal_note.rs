//! A note between staff. It has its own table, which no citizen route reads.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "internal_note")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub submission_key: i64,
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub staff_id: Uuid,
    pub created_at: DateTimeUtc,
    /// Orders the note in the thread, which the day-only times of a complaint cannot.
    pub preceding_message_count: i64,
    pub body: String,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
