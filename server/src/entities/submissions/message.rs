//! A citizen's update or a staff reply. The citizen can read every row of a submission.

use sea_orm::entity::prelude::*;

use super::MessageAuthor;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "submission_message")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub submission_key: i64,
    #[sea_orm(primary_key, auto_increment = false)]
    pub position: i64,
    /// Chosen by the client; unique within the submission.
    pub id: Uuid,
    pub author: MessageAuthor,
    /// The author of a reply. Never sent to a citizen.
    pub staff_id: Option<Uuid>,
    pub body: String,
    pub photo_id: Option<Uuid>,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
