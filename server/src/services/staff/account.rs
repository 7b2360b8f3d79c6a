//! Changes that members make to their own accounts.

use sea_orm::{ActiveModelTrait, ActiveValue::Set, DatabaseTransaction, IntoActiveModel};

use super::{
    audit::{AuditAction, AuditEvent, record_audit_entry},
    passwords::check_new_password,
    sessions::{Session, end_sessions, reload_session},
    totp::{describe_enrolment, find_unused_step, generate_recovery_codes, generate_totp_secret},
};
use crate::{
    database::Database,
    dto::staff::{PasswordChange, RecoveryCodes, TotpEnrolment},
    entities::staff::staff_member,
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    http::client_address::ClientAddress,
    state::AppState,
    validation::Validator,
};

/// Ends the member's other sessions.
pub async fn change_password(
    state: &AppState,
    session: &Session,
    address: ClientAddress,
    input: PasswordChange,
) -> ApiResult<Session> {
    let mut validator = Validator::default();
    check_new_password(&mut validator, "newPassword", &input.new_password);
    let is_different = input.new_password != input.current_password;
    validator.check_condition("newPassword", is_different, FieldErrorCode::Duplicate);
    validator.finish()?;
    confirm_password(state, &session.member, address, &input.current_password).await?;
    let hasher = &state.staff.password_hasher;
    let password_hash = hasher.hash_password(&input.new_password).await?;

    let transaction = state.database.begin_write().await?;
    let mut session = reload_session(&transaction, session).await?;
    let mut changes = session.member.into_active_model();
    changes.password_hash = Set(password_hash);
    changes.is_password_temporary = Set(false);
    session.member = changes.update(&transaction).await?;
    end_sessions(&transaction, session.member.id, Some(&session)).await?;
    commit_account_change(transaction, &session, AuditAction::PasswordChanged).await?;
    Ok(session)
}

/// The secret takes effect once `confirm_totp_enrolment` receives a code made from it.
pub async fn begin_totp_enrolment(
    database: &Database,
    session: &Session,
) -> ApiResult<TotpEnrolment> {
    let transaction = database.begin_write().await?;
    let member = load_unenrolled_member(&transaction, session).await?;
    let secret = generate_totp_secret();
    let enrolment = describe_enrolment(&secret, &member.email)?;
    let mut changes = member.into_active_model();
    changes.totp_secret = Set(Some(secret));
    changes.update(&transaction).await?;
    transaction.commit().await?;
    Ok(enrolment)
}

/// Ends the member's other sessions, which were opened without the second factor.
pub async fn confirm_totp_enrolment(
    database: &Database,
    session: &Session,
    code: &str,
) -> ApiResult<RecoveryCodes> {
    let transaction = database.begin_write().await?;
    let member = load_unenrolled_member(&transaction, session).await?;
    let step = find_unused_step(&member, code)
        .ok_or_else(|| ApiError::invalid_field("code", FieldErrorCode::Invalid))?;
    let (codes, hashes) = generate_recovery_codes();
    let mut changes = member.into_active_model();
    changes.totp_last_step = Set(Some(step));
    changes.recovery_code_hashes = Set(hashes);
    changes.update(&transaction).await?;
    end_sessions(&transaction, session.member.id, Some(session)).await?;
    commit_account_change(transaction, session, AuditAction::TotpEnrolled).await?;
    Ok(codes)
}

pub async fn replace_recovery_codes(
    state: &AppState,
    session: &Session,
    address: ClientAddress,
    current_password: &str,
) -> ApiResult<RecoveryCodes> {
    if !session.member.has_totp() {
        return Err(ApiError::not_found("TOTP enrolment"));
    }
    confirm_password(state, &session.member, address, current_password).await?;
    let (codes, hashes) = generate_recovery_codes();
    let transaction = state.database.begin_write().await?;
    let member = reload_session(&transaction, session).await?.member;
    let mut changes = member.into_active_model();
    changes.recovery_code_hashes = Set(hashes);
    changes.update(&transaction).await?;
    commit_account_change(transaction, session, AuditAction::RecoveryCodesReplaced).await?;
    Ok(codes)
}

/// Shares the sign-in throttle, so that an unattended session cannot be used to guess the password.
async fn confirm_password(
    state: &AppState,
    member: &staff_member::Model,
    address: ClientAddress,
    password: &str,
) -> ApiResult<()> {
    let hasher = &state.staff.password_hasher;
    let attempt = async {
        if hasher
            .verify_password(password, &member.password_hash)
            .await?
        {
            Ok(())
        } else {
            Err(ApiError::new(
                ErrorCode::InvalidCredentials,
                "currentPassword is wrong",
            ))
        }
    };
    let throttle = &state.staff.throttle;
    match throttle.run_attempt(&member.email, address, attempt).await {
        // A 401 would tell the client that its session has ended.
        Err(error) if error.code == ErrorCode::InvalidCredentials => Err(ApiError::invalid_field(
            "currentPassword",
            FieldErrorCode::Invalid,
        )),
        result => result,
    }
}

async fn load_unenrolled_member(
    transaction: &DatabaseTransaction,
    session: &Session,
) -> ApiResult<staff_member::Model> {
    let member = reload_session(transaction, session).await?.member;
    if member.has_totp() {
        let detail = "TOTP is already enrolled; only an admin's reset removes it";
        return Err(ApiError::new(ErrorCode::TotpAlreadyEnrolled, detail));
    }
    Ok(member)
}

async fn commit_account_change(
    transaction: DatabaseTransaction,
    session: &Session,
    action: AuditAction,
) -> ApiResult<()> {
    let event = AuditEvent::new(Some(session.member.id), action);
    record_audit_entry(&transaction, event).await?;
    Ok(transaction.commit().await?)
}
