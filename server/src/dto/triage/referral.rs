use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    dto::staff::StaffSummary,
    entities::submissions::{ComplaintType, Priority, SubmissionKind, TipOffCategory},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReferral {
    /// A random UUID chosen by the client. Sending it again adds nothing.
    pub id: Uuid,
    pub version: i64,
    #[schema(min_length = 1, max_length = 120)]
    pub destination: String,
    #[schema(max_length = 60)]
    pub case_number: Option<String>,
    /// The reporter's name, phone number and e-mail address are removed from it.
    #[schema(min_length = 1, max_length = 4000)]
    pub summary: String,
    /// Photos of the submission or its updates.
    pub photo_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Referral {
    pub id: Uuid,
    pub destination: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub case_number: Option<String>,
    pub summary: String,
    pub photo_ids: Vec<Uuid>,
    pub author: StaffSummary,
    pub created_at: DateTime<Utc>,
}

/// Everything that may be printed for the receiving unit.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReferralSheet {
    #[serde(rename = "ref")]
    pub reference: String,
    pub kind: SubmissionKind,
    pub priority: Priority,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub category: Option<TipOffCategory>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub r#type: Option<ComplaintType>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub station_name: Option<String>,
    pub referral: Referral,
}
