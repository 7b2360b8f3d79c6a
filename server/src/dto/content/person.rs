use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::ImageSize;
use crate::entities::{
    content::{PersonKind, person},
    province::Province,
    stations::station,
};

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PeopleQuery {
    pub kind: Option<PersonKind>,
    /// Words of the name or case number, in any order, letter case and accents.
    #[param(max_length = 100)]
    pub q: Option<String>,
    pub province: Option<Province>,
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonOfInterest {
    id: Uuid,
    kind: PersonKind,
    /// Absent for an unidentified person.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    name: Option<String>,
    age_or_description: String,
    photo_url: String,
    thumbnail_url: String,
    date_reported: NaiveDate,
    station_id: Uuid,
    station_name: String,
    station_phones: Vec<String>,
    case_number: String,
    province: Province,
    active: bool,
}

impl From<(person::Model, station::Model)> for PersonOfInterest {
    fn from((person, station): (person::Model, station::Model)) -> Self {
        Self {
            id: person.id,
            kind: person.kind,
            name: person.name,
            age_or_description: person.age_or_description,
            photo_url: ImageSize::Full.format_url(person.image_id),
            thumbnail_url: ImageSize::Thumbnail.format_url(person.image_id),
            date_reported: person.date_reported,
            station_id: station.id,
            station_name: station.name,
            station_phones: station.phones.0,
            case_number: person.case_number,
            province: person.province,
            active: person.active,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ActivePersonIds {
    pub items: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPerson {
    #[serde(flatten)]
    person: PersonOfInterest,
    version: i64,
    image_id: Uuid,
}

impl From<(person::Model, station::Model)> for StaffPerson {
    fn from((person, station): (person::Model, station::Model)) -> Self {
        Self {
            version: person.version,
            image_id: person.image_id,
            person: (person, station).into(),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonInput {
    /// For `POST`: a client-generated id, with which a repeated request publishes once.
    pub id: Option<Uuid>,
    /// Required by `PUT`: the version that was edited.
    pub version: Option<i64>,
    pub kind: PersonKind,
    #[schema(max_length = 100)]
    pub name: Option<String>,
    #[schema(min_length = 1, max_length = 1000)]
    pub age_or_description: String,
    pub image_id: Uuid,
    pub date_reported: NaiveDate,
    pub station_id: Uuid,
    #[schema(min_length = 1, max_length = 50)]
    pub case_number: String,
    pub province: Province,
}
