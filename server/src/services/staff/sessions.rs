//! Server-side sessions.

use base64::{Engine, engine::general_purpose::STANDARD};
use chrono::TimeDelta;
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait,
    ModelTrait, QueryFilter, QueryTrait, sea_query::Expr,
};
use uuid::Uuid;

use super::{
    audit::{AuditAction, AuditEvent, record_audit_entry},
    secrets::{generate_token, hash_secret},
};
use crate::{
    calendar::get_current_time,
    config::Config,
    database::Database,
    dto::staff::{PendingStep, StaffSession},
    entities::staff::{
        staff_member,
        staff_session::{self, Column},
    },
    error::{ApiError, ApiResult, ErrorCode},
    keys::compute_hmac,
};

const IDLE_TIMEOUT: TimeDelta = TimeDelta::minutes(30);
const MAX_LIFETIME: TimeDelta = TimeDelta::hours(12);
/// A smaller extension is skipped, which saves most writes a second commit.
const MIN_EXTENSION: TimeDelta = TimeDelta::seconds(30);

pub struct Session {
    pub member: staff_member::Model,
    row: staff_session::Model,
}

impl Session {
    pub fn get_pending_step(&self, config: &Config) -> Option<PendingStep> {
        if self.member.is_password_temporary {
            Some(PendingStep::PasswordChange)
        } else if config.staff_totp_required && !self.member.has_totp() {
            Some(PendingStep::TotpEnrolment)
        } else {
            None
        }
    }
}

pub fn describe_session(config: &Config, session: Session) -> StaffSession {
    let pending_step = session.get_pending_step(config);
    let Session { member, row } = session;
    let drafts_key = config.secret_key.derive_key("console-drafts");
    StaffSession {
        has_totp: member.has_totp(),
        id: member.id,
        email: member.email,
        name: member.name,
        role: member.role,
        recovery_code_count: member.recovery_code_hashes.0.len(),
        pending_step,
        draft_key: STANDARD.encode(compute_hmac(&drafts_key, &[member.id.as_bytes()])),
        expires_at: row.expires_at,
    }
}

/// Returns the session and its token, and deletes every expired session.
pub(super) async fn create_session(
    transaction: &impl ConnectionTrait,
    member: staff_member::Model,
) -> Result<(Session, String), DbErr> {
    let now = get_current_time();
    staff_session::Entity::delete_many()
        .filter(Column::ExpiresAt.lte(now))
        .exec(transaction)
        .await?;
    let token = generate_token();
    let row = staff_session::ActiveModel {
        token_hash: Set(hash_secret(&token)),
        staff_id: Set(member.id),
        created_at: Set(now),
        expires_at: Set(now + IDLE_TIMEOUT),
    };
    let row = row.insert(transaction).await?;
    Ok((Session { member, row }, token))
}

/// Reads the member with each request, so that a change to the account takes effect at once.
pub async fn authenticate_token(database: &Database, token: &str) -> ApiResult<Session> {
    load_session(&database.reader, &hash_secret(token)).await
}

/// Fails if the session has ended since the request began, as it does when an admin resets it.
pub(super) async fn reload_session(
    transaction: &impl ConnectionTrait,
    session: &Session,
) -> ApiResult<Session> {
    load_session(transaction, &session.row.token_hash).await
}

async fn load_session(connection: &impl ConnectionTrait, token_hash: &str) -> ApiResult<Session> {
    let rows = staff_session::Entity::find_by_id(token_hash)
        .filter(Column::ExpiresAt.gt(get_current_time()))
        .find_also_related(staff_member::Entity)
        .one(connection)
        .await?;
    match rows {
        Some((row, Some(member))) if !member.is_disabled => Ok(Session { member, row }),
        _ => Err(ApiError::new(
            ErrorCode::Unauthorized,
            "the session is unknown or has ended",
        )),
    }
}

/// Restarts the idle timeout.
pub async fn extend_session(database: &Database, session: &mut Session) -> Result<(), DbErr> {
    let row = &mut session.row;
    let expires_at = (get_current_time() + IDLE_TIMEOUT).min(row.created_at + MAX_LIFETIME);
    if expires_at - row.expires_at < MIN_EXTENSION {
        return Ok(());
    }
    staff_session::Entity::update_many()
        .col_expr(Column::ExpiresAt, Expr::value(expires_at))
        .filter(Column::TokenHash.eq(&row.token_hash))
        .exec(&database.writer)
        .await?;
    row.expires_at = expires_at;
    Ok(())
}

pub async fn sign_out(database: &Database, session: Session) -> Result<(), DbErr> {
    let transaction = database.begin_write().await?;
    session.row.delete(&transaction).await?;
    let event = AuditEvent::new(Some(session.member.id), AuditAction::SignedOut);
    record_audit_entry(&transaction, event).await?;
    transaction.commit().await
}

/// Ends every session of the member `staff_id` except `retained_session`.
pub(super) async fn end_sessions(
    transaction: &impl ConnectionTrait,
    staff_id: Uuid,
    retained_session: Option<&Session>,
) -> Result<(), DbErr> {
    staff_session::Entity::delete_many()
        .filter(Column::StaffId.eq(staff_id))
        .apply_if(retained_session, |query, session| {
            query.filter(Column::TokenHash.ne(&session.row.token_hash))
        })
        .exec(transaction)
        .await?;
    Ok(())
}
