use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::{province::Province, stations::station};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "person_of_interest")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub kind: PersonKind,
    pub name: Option<String>,
    pub age_or_description: String,
    pub image_id: Uuid,
    pub date_reported: Date,
    pub station_id: Uuid,
    pub case_number: String,
    pub province: Province,
    /// The name and case number, normalised for search.
    pub search_text: String,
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
pub enum PersonKind {
    Missing,
    Unknown,
    Wanted,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "station::Entity",
        from = "Column::StationId",
        to = "station::Column::Id"
    )]
    Station,
}

impl Related<station::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Station.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
