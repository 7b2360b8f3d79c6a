//! Changes to a submission. `version` is that of the `StaffSubmission` which the member last saw.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::submissions::{CloseReason, Priority, SubmissionStatus};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusChange {
    pub version: i64,
    pub status: SubmissionStatus,
    /// Required for `Closed`, and ignored otherwise.
    pub close_reason: Option<CloseReason>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssigneeChange {
    pub version: i64,
    /// Absent to unassign.
    pub assignee_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct PriorityChange {
    pub version: i64,
    pub priority: Priority,
}

#[derive(Deserialize, ToSchema)]
pub struct DuplicateChange {
    pub version: i64,
    /// The ref of the original; absent to remove the link.
    #[serde(rename = "ref")]
    pub reference: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LegalHoldChange {
    pub version: i64,
    pub legal_hold: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct NewReply {
    /// A random UUID chosen by the client. Sending it again adds nothing.
    pub id: Uuid,
    pub version: i64,
    #[schema(min_length = 1, max_length = 1000)]
    pub body: String,
}

#[derive(Deserialize, ToSchema)]
pub struct NewNote {
    /// A random UUID chosen by the client. Sending it again adds nothing.
    pub id: Uuid,
    #[schema(min_length = 1, max_length = 2000)]
    pub body: String,
}

#[derive(Deserialize, ToSchema)]
pub struct ReadMarker {
    pub version: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct SubmissionVersion {
    pub id: Uuid,
    pub version: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct SpamClosure {
    #[schema(min_items = 1, max_items = 100)]
    pub items: Vec<SubmissionVersion>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpamClosureResult {
    pub closed_ids: Vec<Uuid>,
    /// Changed since `version`, already closed, or not readable by the caller.
    pub skipped_ids: Vec<Uuid>,
}
