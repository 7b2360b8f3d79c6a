use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::entities::{
    province::Province,
    stations::{StationKind, station},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Station {
    pub id: Uuid,
    pub name: String,
    pub kind: StationKind,
    pub province: Province,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub address: Option<String>,
    pub lat: f64,
    pub lng: f64,
    /// In E.164.
    pub phones: Vec<String>,
    /// Absent when the hours are unknown.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub hours: Option<String>,
    pub services: Vec<String>,
    pub has_victim_support: bool,
    pub updated_at: DateTime<Utc>,
}

impl From<station::Model> for Station {
    fn from(station: station::Model) -> Self {
        Self {
            id: station.id,
            name: station.name,
            kind: station.kind,
            province: station.province,
            address: station.address,
            lat: station.lat,
            lng: station.lng,
            phones: station.phones.0,
            hours: station.hours,
            services: station.services.0,
            has_victim_support: station.has_victim_support,
            updated_at: station.updated_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ComplaintStation {
    pub id: Uuid,
    pub name: String,
    pub province: Province,
}

impl From<Station> for ComplaintStation {
    fn from(station: Station) -> Self {
        Self {
            id: station.id,
            name: station.name,
            province: station.province,
        }
    }
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StationFilter {
    /// Words of the name or address, in any letter case, with or without accents.
    #[param(max_length = 100)]
    pub q: Option<String>,
    /// `victimSupport` also matches any facility with `hasVictimSupport`.
    pub kind: Option<StationKind>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffStation {
    #[serde(flatten)]
    pub station: Station,
    pub is_retired: bool,
}

impl From<station::Model> for StaffStation {
    fn from(station: station::Model) -> Self {
        Self {
            is_retired: station.is_retired,
            station: station.into(),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct StaffStationFilter {
    /// Words of the name or address.
    #[param(max_length = 100)]
    pub q: Option<String>,
    pub province: Option<Province>,
    /// Lists the retired stations in place of the others.
    pub is_retired: Option<bool>,
    pub cursor: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationInput {
    /// Required by `PUT`: the `updatedAt` of the station that was edited.
    pub updated_at: Option<DateTime<Utc>>,
    pub name: String,
    pub kind: StationKind,
    pub province: Province,
    pub address: Option<String>,
    pub lat: f64,
    pub lng: f64,
    /// As people type them; stored in E.164.
    pub phones: Vec<String>,
    pub hours: Option<String>,
    pub services: Vec<String>,
    pub has_victim_support: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationRetirement {
    pub is_retired: bool,
}
