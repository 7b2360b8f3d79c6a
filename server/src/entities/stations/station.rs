//! A police facility. Complaints and people refer to it, so it is retired and never deleted.

use sea_orm::{FromJsonQueryResult, entity::prelude::*};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::province::Province;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "station")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub name: String,
    /// `name` without case, accents or punctuation. With `province` it identifies the station.
    pub name_key: String,
    pub kind: StationKind,
    pub province: Province,
    pub address: Option<String>,
    /// `address` in the form of `name_key`, for the search by town.
    pub address_key: String,
    pub lat: f64,
    pub lng: f64,
    /// In E.164.
    pub phones: TextList,
    pub hours: Option<String>,
    pub services: TextList,
    pub has_victim_support: bool,
    pub is_retired: bool,
    pub updated_at: DateTimeUtc,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum StationKind {
    Station,
    VictimSupport,
    Satellite,
}

#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct TextList(pub Vec<String>);

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
