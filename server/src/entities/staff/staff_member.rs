//! A staff account. The audit log refers to it, so it is disabled and never deleted.

use clap::ValueEnum;
use sea_orm::{FromJsonQueryResult, entity::prelude::*};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "staff_member")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// In lower case.
    pub email: String,
    pub name: String,
    pub role: StaffRole,
    pub is_disabled: bool,
    pub password_hash: String,
    /// True while an admin knows the password.
    pub is_password_temporary: bool,
    /// Set when enrolment begins.
    pub totp_secret: Option<Vec<u8>>,
    /// The time step of the last accepted code; `None` until a code confirms the enrolment.
    pub totp_last_step: Option<i64>,
    pub recovery_code_hashes: RecoveryCodeHashes,
    pub last_sign_in_at: Option<DateTimeUtc>,
    pub created_at: DateTimeUtc,
}

impl Model {
    pub fn has_totp(&self) -> bool {
        self.totp_last_step.is_some()
    }
}

/// The hashes of the unused recovery codes.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct RecoveryCodeHashes(pub Vec<String>);

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[derive(Serialize, Deserialize, ToSchema, ValueEnum)]
#[serde(rename_all = "camelCase")]
pub enum StaffRole {
    Operator,
    Investigator,
    Publisher,
    Admin,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
