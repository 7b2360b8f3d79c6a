//! A tip-off or a complaint. The columns of the other kind are null.

use sea_orm::{FromJsonQueryResult, entity::prelude::*};
use serde::{Deserialize, Serialize};

use super::{
    CloseReason, ComplaintType, Priority, SubmissionChannel, SubmissionKind, SubmissionStatus,
    TipOffCategory,
};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "submission")]
pub struct Model {
    /// Ascends within `SubmissionKind::get_key_range`.
    #[sea_orm(primary_key, auto_increment = false)]
    pub key: i64,
    pub id: Uuid,
    pub kind: SubmissionKind,
    pub reference: String,
    pub pin_hash: String,
    pub owner_uid: Vec<u8>,
    pub channel: SubmissionChannel,
    pub status: SubmissionStatus,
    pub description: String,
    pub anonymous: bool,
    pub reporter_name: Option<String>,
    pub reporter_phone: Option<String>,
    pub created_at: DateTimeUtc,
    pub updated_at: DateTimeUtc,

    // Tip-off
    pub category: Option<TipOffCategory>,
    pub incident_at: Option<DateTimeUtc>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub suspect_info: Option<String>,
    pub person_of_interest_id: Option<Uuid>,
    pub photo_ids: PhotoIds,

    // Complaint
    pub complaint_type: Option<ComplaintType>,
    pub station_id: Option<Uuid>,
    pub incident_date: Option<Date>,
    pub reporter_email: Option<String>,

    // Triage
    pub priority: Priority,
    pub assignee_id: Option<Uuid>,
    pub has_unread_update: bool,
    pub version: i64,
    pub close_reason: Option<CloseReason>,
    pub closed_at: Option<DateTimeUtc>,
    pub legal_hold: bool,
    pub duplicate_of_id: Option<Uuid>,
    pub first_reply_at: Option<DateTimeUtc>,
}

/// The photos sent with the submission itself, in the citizen's order.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct PhotoIds(pub Vec<Uuid>);

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
