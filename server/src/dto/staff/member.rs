use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::staff::{StaffRole, staff_member};

#[derive(Serialize, ToSchema)]
pub struct StaffSummary {
    pub id: Uuid,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    id: Uuid,
    email: String,
    name: String,
    role: StaffRole,
    is_disabled: bool,
    has_totp: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    last_sign_in_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
}

impl From<staff_member::Model> for StaffMember {
    fn from(member: staff_member::Model) -> Self {
        Self {
            has_totp: member.has_totp(),
            id: member.id,
            email: member.email,
            name: member.name,
            role: member.role,
            is_disabled: member.is_disabled,
            last_sign_in_at: member.last_sign_in_at,
            created_at: member.created_at,
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct NewStaffMember {
    #[schema(max_length = 254)]
    pub email: String,
    #[schema(min_length = 1, max_length = 100)]
    pub name: String,
    pub role: StaffRole,
}

/// An absent field keeps its value, so that one admin does not undo another's change to it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMemberChange {
    #[schema(min_length = 1, max_length = 100)]
    pub name: Option<String>,
    pub role: Option<StaffRole>,
    pub is_disabled: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TemporaryLogin {
    pub member: StaffMember,
    /// Cannot be read again, and must be changed at the first sign-in.
    pub temporary_password: String,
}
