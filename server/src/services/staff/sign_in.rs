//! Exchanges a password and a second factor for a session.

use sea_orm::{ActiveModelTrait, ActiveValue::Set, DatabaseTransaction, IntoActiveModel};

use super::{
    audit::{AuditAction, AuditEvent, record_audit_entry},
    members::{find_by_email, load_member},
    sessions::{Session, create_session},
    totp::{find_unused_step, remove_recovery_code},
};
use crate::{
    calendar::get_current_time,
    dto::staff::Credentials,
    entities::staff::staff_member,
    error::{ApiError, ApiResult, ErrorCode},
    http::client_address::ClientAddress,
    state::AppState,
    validation::{Validator, omit_blank},
};

/// Returns the session and its token.
pub async fn sign_in(
    state: &AppState,
    address: ClientAddress,
    credentials: Credentials,
) -> ApiResult<(Session, String)> {
    let mut validator = Validator::default();
    let email = validator
        .check_email("email", &credentials.email)
        .to_lowercase();
    validator.finish()?;
    let attempt = attempt_sign_in(state, &email, &credentials);
    state
        .staff
        .throttle
        .run_attempt(&email, address, attempt)
        .await
}

async fn attempt_sign_in(
    state: &AppState,
    email: &str,
    credentials: &Credentials,
) -> ApiResult<(Session, String)> {
    let hasher = &state.staff.password_hasher;
    let Some(candidate) = find_by_email(&state.database.reader, email).await? else {
        // An unknown account must take as long as a wrong password.
        hasher.hash_password(&credentials.password).await?;
        let transaction = state.database.begin_write().await?;
        return refuse_sign_in(transaction, None, ErrorCode::InvalidCredentials).await;
    };
    let is_match = hasher
        .verify_password(&credentials.password, &candidate.password_hash)
        .await?;

    // The account may have been reset, or the code used, during the hashing.
    let transaction = state.database.begin_write().await?;
    let member = load_member(&transaction, candidate.id).await?;
    if !is_match || member.is_disabled || member.password_hash != candidate.password_hash {
        return refuse_sign_in(transaction, Some(member), ErrorCode::InvalidCredentials).await;
    }
    let mut changes = member.clone().into_active_model();
    if member.has_totp() {
        let code = omit_blank(credentials.totp_code.as_deref())
            .ok_or_else(|| ApiError::new(ErrorCode::TotpRequired, "totpCode is required"))?;
        if let Some(step) = find_unused_step(&member, code) {
            changes.totp_last_step = Set(Some(step));
        } else if let Some(remaining_hashes) = remove_recovery_code(&member, code) {
            changes.recovery_code_hashes = Set(remaining_hashes);
            let event = AuditEvent::new(Some(member.id), AuditAction::RecoveryCodeUsed);
            record_audit_entry(&transaction, event).await?;
        } else {
            return refuse_sign_in(transaction, Some(member), ErrorCode::InvalidTotpCode).await;
        }
    }
    changes.last_sign_in_at = Set(Some(get_current_time()));
    let member = changes.update(&transaction).await?;
    let event = AuditEvent::new(Some(member.id), AuditAction::SignedIn);
    record_audit_entry(&transaction, event).await?;
    let session_and_token = create_session(&transaction, member).await?;
    transaction.commit().await?;
    Ok(session_and_token)
}

/// Audits the failure and returns `code`. An e-mail address without an account is not recorded,
/// because it is text from an unknown sender.
async fn refuse_sign_in<T>(
    transaction: DatabaseTransaction,
    member: Option<staff_member::Model>,
    code: ErrorCode,
) -> ApiResult<T> {
    let mut event = AuditEvent::new(None, AuditAction::SignInFailed);
    if let Some(member) = member {
        event = event.with_target(member.email);
    }
    record_audit_entry(&transaction, event).await?;
    transaction.commit().await?;
    let detail = match code {
        ErrorCode::InvalidTotpCode => "totpCode is wrong or was already used",
        _ => "email or password is wrong",
    };
    Err(ApiError::new(code, detail))
}
