use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::submissions::{ComplaintType, TipOffCategory};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTipOff {
    /// A random UUID chosen by the client. Sending it again replays the first response.
    pub id: Uuid,
    /// When true, `reporterName` and `reporterPhone` are discarded.
    pub anonymous: bool,
    pub category: TipOffCategory,
    #[schema(min_length = 20, max_length = 2000)]
    pub description: String,
    pub incident_at: Option<DateTime<Utc>>,
    #[schema(minimum = -90, maximum = 90)]
    pub lat: Option<f64>,
    #[schema(minimum = -180, maximum = 180)]
    pub lng: Option<f64>,
    #[schema(max_length = 1000)]
    pub suspect_info: Option<String>,
    #[schema(max_length = 100)]
    pub reporter_name: Option<String>,
    pub reporter_phone: Option<String>,
    /// Uploads of the same token. The field error `notFound` means that one has expired.
    #[schema(max_items = 3)]
    pub photo_ids: Option<Vec<Uuid>>,
    pub person_of_interest_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewComplaint {
    /// A random UUID chosen by the client. Sending it again replays the first response.
    pub id: Uuid,
    pub station_id: Uuid,
    pub incident_date: NaiveDate,
    pub r#type: ComplaintType,
    #[schema(min_length = 20, max_length = 2000)]
    pub description: String,
    #[schema(min_length = 1, max_length = 100)]
    pub name: String,
    /// As people type it; stored in E.164.
    #[schema(example = "082 123 4567")]
    pub phone: String,
    #[schema(max_length = 254)]
    pub email: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    /// A random UUID chosen by the client. Sending it again replays the first response.
    pub id: Uuid,
    #[schema(min_length = 1, max_length = 1000)]
    pub body: String,
    /// An upload of the same token. The field error `notFound` means that it has expired.
    pub photo_id: Option<Uuid>,
}

/// Letter case, spaces and dashes are ignored in both fields.
#[derive(Deserialize, ToSchema)]
pub struct RecoveryRequest {
    #[serde(rename = "ref")]
    #[schema(example = "TP7K2M9Q")]
    pub reference: String,
    #[schema(example = "012345")]
    pub pin: String,
}
