//! One row of the audit log. Triggers refuse every update and deletion.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "audit_entry")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    pub created_at: DateTimeUtc,
    /// `None` for the command line, a background task or a failed sign-in.
    pub actor_id: Option<Uuid>,
    pub action: AuditAction,
    pub target: Option<String>,
    pub detail: Option<String>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum AuditAction {
    SignedIn,
    SignInFailed,
    SignedOut,
    PasswordChanged,
    TotpEnrolled,
    RecoveryCodeUsed,
    RecoveryCodesReplaced,
    StaffCreated,
    StaffChanged,
    StaffReset,
    SubmissionsListed,
    SubmissionsSearched,
    SubmissionViewed,
    PhotoViewed,
    ReporterRevealed,
    StatusChanged,
    AssigneeChanged,
    PriorityChanged,
    DuplicateChanged,
    LegalHoldChanged,
    ReplySent,
    NoteAdded,
    Referred,
    ReferralSheetExported,
    PhoneTipOffEntered,
    OverviewExported,
    TemplateChanged,
    RetentionChanged,
    SubmissionsPurged,
    ContentCreated,
    ContentChanged,
    ContentWithdrawn,
    ContentRestored,
    NotificationSent,
    DataImported,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
