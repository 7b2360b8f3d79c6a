use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::staff::StaffRole;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Credentials {
    pub email: String,
    pub password: String,
    /// The authenticator's six digits, or a recovery code.
    pub totp_code: Option<String>,
}

/// The step that a member must complete before routes other than the account's own answer.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PendingStep {
    PasswordChange,
    TotpEnrolment,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffSession {
    /// The id of the staff member.
    pub id: Uuid,
    pub email: String,
    pub name: String,
    pub role: StaffRole,
    pub has_totp: bool,
    pub recovery_code_count: usize,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub pending_step: Option<PendingStep>,
    /// 32 bytes in base64, stable per member. The console encrypts unsent replies with it.
    pub draft_key: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChange {
    pub current_password: String,
    #[schema(min_length = 12, max_length = 128)]
    pub new_password: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordConfirmation {
    pub current_password: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TotpEnrolment {
    /// In base32, for typing into an authenticator.
    pub secret: String,
    /// The content of the QR code.
    pub otpauth_url: String,
}

#[derive(Deserialize, ToSchema)]
pub struct TotpConfirmation {
    pub code: String,
}

/// Each code replaces a TOTP code once. They cannot be read again.
#[derive(Serialize, ToSchema)]
pub struct RecoveryCodes {
    pub codes: Vec<String>,
}
