use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::province::Province;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "profile")]
pub struct Model {
    /// `Uid::derive_profile_id`, which no submission shares.
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Vec<u8>,
    pub notifications_on: bool,
    /// The union of `AlertType::to_topic_bit` over the enabled topics.
    pub topic_mask: i32,
    pub province: Option<Province>,
    /// Set exactly when `push_token` is set.
    pub push_platform: Option<PushPlatform>,
    pub push_token: Option<String>,
    pub display_name: Option<String>,
    pub phone: Option<String>,
    /// The day only: a time could be matched to a tip-off.
    pub created_on: Date,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum PushPlatform {
    Ios,
    Android,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
