use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text")]
pub enum Province {
    #[sea_orm(string_value = "EC")]
    #[serde(rename = "EC")]
    EasternCape,
    #[sea_orm(string_value = "FS")]
    #[serde(rename = "FS")]
    FreeState,
    #[sea_orm(string_value = "GP")]
    #[serde(rename = "GP")]
    Gauteng,
    #[sea_orm(string_value = "KZN")]
    #[serde(rename = "KZN")]
    KwaZuluNatal,
    #[sea_orm(string_value = "LP")]
    #[serde(rename = "LP")]
    Limpopo,
    #[sea_orm(string_value = "MP")]
    #[serde(rename = "MP")]
    Mpumalanga,
    #[sea_orm(string_value = "NC")]
    #[serde(rename = "NC")]
    NorthernCape,
    #[sea_orm(string_value = "NW")]
    #[serde(rename = "NW")]
    NorthWest,
    #[sea_orm(string_value = "WC")]
    #[serde(rename = "WC")]
    WesternCape,
}

impl Province {
    pub fn to_name(self) -> &'static str {
        match self {
            Self::EasternCape => "Eastern Cape",
            Self::FreeState => "Free State",
            Self::Gauteng => "Gauteng",
            Self::KwaZuluNatal => "KwaZulu-Natal",
            Self::Limpopo => "Limpopo",
            Self::Mpumalanga => "Mpumalanga",
            Self::NorthernCape => "Northern Cape",
            Self::NorthWest => "North West",
            Self::WesternCape => "Western Cape",
        }
    }
}
