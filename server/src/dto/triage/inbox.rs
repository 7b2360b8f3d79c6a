use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    dto::staff::StaffSummary,
    entities::submissions::{
        ComplaintType, Priority, SubmissionKind, SubmissionStatus, TipOffCategory,
    },
};

/// `mine` and `unassigned` hold open submissions only.
#[derive(Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum InboxView {
    Open,
    Mine,
    Unassigned,
    Updates,
    Closed,
    #[default]
    All,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct InboxQuery {
    /// Defaults to `tip`.
    pub kind: Option<SubmissionKind>,
    /// Defaults to `all`.
    pub view: Option<InboxView>,
    /// Applies to tip-offs.
    pub category: Option<TipOffCategory>,
    /// Applies to complaints.
    pub r#type: Option<ComplaintType>,
    pub status: Option<SubmissionStatus>,
    pub priority: Option<Priority>,
    pub from: Option<NaiveDate>,
    /// Inclusive.
    pub to: Option<NaiveDate>,
    /// The person of interest to whom the tip-offs are linked.
    pub person_id: Option<Uuid>,
    /// Words that must all occur in the text, thread, notes or referrals. A ref finds its
    /// submission regardless of the other parameters.
    #[param(max_length = 200)]
    pub q: Option<String>,
    pub cursor: Option<String>,
    /// Defaults to 50.
    #[param(minimum = 1, maximum = 100)]
    pub limit: Option<u64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxItem {
    pub id: Uuid,
    pub kind: SubmissionKind,
    #[serde(rename = "ref")]
    pub reference: String,
    pub version: i64,
    pub status: SubmissionStatus,
    pub priority: Priority,
    /// The start of the citizen's latest text.
    pub excerpt: String,
    pub has_unread_update: bool,
    pub legal_hold: bool,
    /// For a complaint, the start of the day.
    pub created_at: DateTime<Utc>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub assignee: Option<StaffSummary>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub category: Option<TipOffCategory>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub r#type: Option<ComplaintType>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub station_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct ViewCounts {
    pub open: i64,
    pub mine: i64,
    pub unassigned: i64,
    pub updates: i64,
    pub closed: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxSummary {
    /// Increases with every change to a submission that the caller may read.
    pub revision: i64,
    pub tip_offs: ViewCounts,
    /// Absent for a role that reads no complaints.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub complaints: Option<ViewCounts>,
    /// The categories that the caller may read.
    pub categories: Vec<TipOffCategory>,
}
