//! A submission as staff see it. Only `ReporterDetails` holds the reporter's name or contact.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Referral;
use crate::{
    dto::{staff::StaffSummary, submissions::StatusEvent},
    entities::{
        content::{PersonKind, person},
        submissions::{
            CloseReason, ComplaintType, Priority, SubmissionChannel, SubmissionKind,
            SubmissionStatus, TipOffCategory, submission,
        },
    },
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffSubmission {
    pub id: Uuid,
    pub kind: SubmissionKind,
    #[serde(rename = "ref")]
    pub reference: String,
    /// Increments with each change, reply and citizen update, but not with a note.
    pub version: i64,
    pub status: SubmissionStatus,
    pub priority: Priority,
    pub channel: SubmissionChannel,
    pub has_unread_update: bool,
    pub legal_hold: bool,
    /// For a complaint, the start of the day.
    pub created_at: DateTime<Utc>,
    pub description: String,
    pub anonymous: bool,
    pub has_reporter_details: bool,
    pub photo_ids: Vec<Uuid>,
    /// Oldest first, which `createdAt` does not give for a complaint.
    /// Holds the newest 1,000 messages and the notes among them.
    pub thread: Vec<ThreadEntry>,
    /// The number of messages before `thread`, which `GET /staff/submissions/{id}/thread` returns.
    pub earlier_message_count: i64,
    pub status_events: Vec<StatusEvent>,
    pub referrals: Vec<Referral>,
    pub duplicates: Vec<SubmissionLink>,
    /// The enabled members who may read this submission.
    pub assignable_staff: Vec<StaffSummary>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub assignee: Option<StaffSummary>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub close_reason: Option<CloseReason>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub closed_at: Option<DateTime<Utc>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub duplicate_of: Option<SubmissionLink>,

    // Tip-off
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub category: Option<TipOffCategory>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub incident_at: Option<DateTime<Utc>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub lat: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub lng: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub suspect_info: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub person: Option<LinkedPerson>,

    // Complaint
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub r#type: Option<ComplaintType>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub station_name: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub incident_date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ThreadEntryKind {
    Update,
    Reply,
    Note,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadEntry {
    pub id: Uuid,
    pub kind: ThreadEntryKind,
    pub body: String,
    pub created_at: DateTime<Utc>,
    /// Absent for a citizen's update.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub author: Option<StaffSummary>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub photo_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ThreadQuery {
    /// The `earlierMessageCount` of the submission or of a later page.
    pub before: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadPage {
    /// Up to 1,000 messages and the notes among them, oldest first.
    pub items: Vec<ThreadEntry>,
    pub earlier_message_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct SubmissionLink {
    pub id: Uuid,
    #[serde(rename = "ref")]
    pub reference: String,
    pub status: SubmissionStatus,
}

impl From<submission::Model> for SubmissionLink {
    fn from(submission: submission::Model) -> Self {
        Self {
            id: submission.id,
            reference: submission.reference,
            status: submission.status,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkedPerson {
    pub id: Uuid,
    pub kind: PersonKind,
    pub case_number: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub name: Option<String>,
}

impl From<person::Model> for LinkedPerson {
    fn from(person: person::Model) -> Self {
        Self {
            id: person.id,
            kind: person.kind,
            case_number: person.case_number,
            name: person.name,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ReporterDetails {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub phone: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub email: Option<String>,
}
