//! A submission as its owner sees it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::submissions::{
    ComplaintType, MessageAuthor, SubmissionKind, SubmissionStatus, TipOffCategory, message,
    submission,
};

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum Submission {
    Tip(TipOff),
    Complaint(Complaint),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmissionBase {
    id: Uuid,
    #[serde(rename = "ref")]
    reference: String,
    status: SubmissionStatus,
    description: String,
    /// For a complaint, the start of the day.
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    /// Oldest first.
    status_events: Vec<StatusEvent>,
    /// In the order in which they were sent, which `createdAt` does not give for a complaint.
    /// Holds the newest 1,000 messages and every earlier reply.
    messages: Vec<SubmissionMessage>,
    /// The number of the citizen's own oldest updates that `messages` omits; absent if none.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    omitted_update_count: Option<usize>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TipOff {
    #[serde(flatten)]
    base: SubmissionBase,
    anonymous: bool,
    category: TipOffCategory,
    photo_ids: Vec<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    incident_at: Option<DateTime<Utc>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    lat: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    lng: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    suspect_info: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    reporter_name: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    reporter_phone: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    person_of_interest_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Complaint {
    #[serde(flatten)]
    base: SubmissionBase,
    station_id: Uuid,
    incident_date: NaiveDate,
    r#type: ComplaintType,
    name: String,
    phone: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    email: Option<String>,
}

impl Submission {
    /// Returns `None` if `row` lacks a column that its kind requires. `message_count` is the length
    /// of the whole thread.
    pub fn new(
        row: submission::Model,
        status_events: Vec<StatusEvent>,
        messages: Vec<SubmissionMessage>,
        message_count: usize,
    ) -> Option<Self> {
        let base = SubmissionBase {
            id: row.id,
            reference: row.reference,
            status: row.status,
            description: row.description,
            created_at: row.created_at,
            updated_at: row.updated_at,
            status_events,
            omitted_update_count: Some(message_count - messages.len()).filter(|&count| count > 0),
            messages,
        };
        Some(match row.kind {
            SubmissionKind::Tip => Self::Tip(TipOff {
                base,
                anonymous: row.anonymous,
                category: row.category?,
                photo_ids: row.photo_ids.0,
                incident_at: row.incident_at,
                lat: row.lat,
                lng: row.lng,
                suspect_info: row.suspect_info,
                reporter_name: row.reporter_name,
                reporter_phone: row.reporter_phone,
                person_of_interest_id: row.person_of_interest_id,
            }),
            SubmissionKind::Complaint => Self::Complaint(Complaint {
                base,
                station_id: row.station_id?,
                incident_date: row.incident_date?,
                r#type: row.complaint_type?,
                name: row.reporter_name?,
                phone: row.reporter_phone?,
                email: row.reporter_email,
            }),
        })
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusEvent {
    pub status: SubmissionStatus,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmissionMessage {
    pub id: Uuid,
    pub parent_id: Uuid,
    pub parent_kind: SubmissionKind,
    pub author: MessageAuthor,
    pub body: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub photo_id: Option<Uuid>,
    /// For a citizen's update to a complaint, the start of the day.
    pub created_at: DateTime<Utc>,
}

impl SubmissionMessage {
    pub fn new(message: message::Model, parent_id: Uuid, parent_kind: SubmissionKind) -> Self {
        Self {
            id: message.id,
            parent_id,
            parent_kind,
            author: message.author,
            body: message.body,
            photo_id: message.photo_id,
            created_at: message.created_at,
        }
    }
}
