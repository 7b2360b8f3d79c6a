//! The outbox: one row per notified alert, with a cursor over the profile table.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::content::alert;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "push_job")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub alert_id: Uuid,
    pub status: PushStatus,
    /// The relay has acknowledged every recipient up to this profile id. Empty at the start.
    pub last_profile_id: Vec<u8>,
    /// The number of recipients when the job was created.
    pub recipient_count: i64,
    pub sent_count: i64,
    /// Failed deliveries, other than those in `unregistered_count`.
    pub failed_count: i64,
    /// Tokens that the relay reported as no longer registered.
    pub unregistered_count: i64,
    /// Consecutive failed requests to the relay.
    pub failed_attempt_count: u32,
    pub next_attempt_at: DateTimeUtc,
    /// Why the latest request to the relay failed. A successful request clears it.
    pub relay_error: Option<String>,
    /// The relay's reason for the latest delivery in `failed_count`.
    pub delivery_error: Option<String>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum PushStatus {
    Sending,
    Completed,
    /// The alert was withdrawn or expired before the last recipient.
    Cancelled,
    /// The relay failed on every retry.
    Failed,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "alert::Entity",
        from = "Column::AlertId",
        to = "alert::Column::Id"
    )]
    Alert,
}

impl Related<alert::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Alert.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
