//! An alert, or a page of the EHW or GBV module.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::{province::Province, push::push_job};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "alert")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub module: AlertModule,
    pub alert_type: AlertType,
    pub title: String,
    pub body: String,
    pub province: Option<Province>,
    pub image_id: Option<Uuid>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub has_tip_off_form: bool,
    pub published_at: DateTimeUtc,
    pub expires_at: Option<DateTimeUtc>,
    /// False while withdrawn.
    pub active: bool,
    /// Increments with each edit.
    pub version: i64,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum AlertModule {
    Alert,
    Ehw,
    Gbv,
}

/// The subject of an alert, which is also its notification topic.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum AlertType {
    Protest,
    Event,
    Mission,
    Wanted,
    General,
}

impl AlertType {
    /// Returns this topic's bit in a profile's stored `topic_mask`.
    pub fn to_topic_bit(self) -> i32 {
        match self {
            Self::Protest => 1,
            Self::Event => 2,
            Self::Mission => 4,
            Self::Wanted => 8,
            Self::General => 16,
        }
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(has_one = "push_job::Entity")]
    PushJob,
}

impl Related<push_job::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::PushJob.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
