//! Staff accounts as admins and the command line manage them.

use sea_orm::{
    ActiveEnum, ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr,
    EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter,
};
use uuid::Uuid;

use super::{
    audit::{AuditAction, AuditEvent, record_audit_entry},
    passwords::check_new_password,
    secrets::generate_readable_secret,
    sessions::end_sessions,
};
use crate::{
    calendar::get_current_time,
    database::Database,
    dto::staff::{NewStaffMember, StaffMemberChange, TemporaryLogin},
    entities::staff::{
        StaffRole,
        staff_member::{self, Column, RecoveryCodeHashes},
    },
    error::{ApiError, ApiResult, ErrorCode},
    services::triage::assignment::release_assignments,
    state::AppState,
    validation::Validator,
};

const MAX_NAME_LENGTH: usize = 100;

/// Sorted by name.
pub async fn list_members(
    connection: &impl ConnectionTrait,
) -> Result<Vec<staff_member::Model>, DbErr> {
    let mut members = staff_member::Entity::find().all(connection).await?;
    members.sort_by_cached_key(|member| member.name.to_lowercase());
    Ok(members)
}

pub(super) async fn find_by_email(
    connection: &impl ConnectionTrait,
    email: &str,
) -> Result<Option<staff_member::Model>, DbErr> {
    let query = staff_member::Entity::find().filter(Column::Email.eq(email));
    query.one(connection).await
}

pub(super) async fn load_member(
    connection: &impl ConnectionTrait,
    id: Uuid,
) -> ApiResult<staff_member::Model> {
    let member = staff_member::Entity::find_by_id(id).one(connection).await?;
    member.ok_or_else(|| ApiError::not_found("staff member"))
}

/// `admin_id` is `None` for the command line. A password that an admin knows is temporary.
pub async fn create_member(
    state: &AppState,
    admin_id: Option<Uuid>,
    input: NewStaffMember,
    password: &str,
) -> ApiResult<staff_member::Model> {
    let mut validator = Validator::default();
    let email = validator.check_email("email", &input.email).to_lowercase();
    let name = validator.check_text("name", &input.name, 1..=MAX_NAME_LENGTH);
    check_new_password(&mut validator, "password", password);
    validator.finish()?;
    let password_hash = state.staff.password_hasher.hash_password(password).await?;

    let transaction = state.database.begin_write().await?;
    if find_by_email(&transaction, &email).await?.is_some() {
        let detail = format!("a staff account with email {email} already exists");
        return Err(ApiError::new(ErrorCode::EmailTaken, detail));
    }
    let row = staff_member::ActiveModel {
        id: Set(Uuid::new_v4()),
        email: Set(email),
        name: Set(name),
        role: Set(input.role),
        password_hash: Set(password_hash),
        is_password_temporary: Set(admin_id.is_some()),
        created_at: Set(get_current_time()),
        ..Default::default()
    };
    let member = row.insert(&transaction).await?;
    let event = AuditEvent::new(admin_id, AuditAction::StaffCreated)
        .with_target(&member.email)
        .with_detail(member.role.to_value());
    record_audit_entry(&transaction, event).await?;
    transaction.commit().await?;
    Ok(member)
}

pub async fn invite_member(
    state: &AppState,
    admin_id: Uuid,
    input: NewStaffMember,
) -> ApiResult<TemporaryLogin> {
    let temporary_password = generate_readable_secret();
    let member = create_member(state, Some(admin_id), input, &temporary_password).await?;
    Ok(TemporaryLogin {
        member: member.into(),
        temporary_password,
    })
}

pub async fn change_member(
    database: &Database,
    admin_id: Uuid,
    id: Uuid,
    input: StaffMemberChange,
) -> ApiResult<staff_member::Model> {
    let mut validator = Validator::default();
    let name = input
        .name
        .map(|name| validator.check_text("name", &name, 1..=MAX_NAME_LENGTH));
    validator.finish()?;

    let transaction = database.begin_write().await?;
    let previous = load_member(&transaction, id).await?;
    let mut changes = previous.clone().into_active_model();
    changes.name = Set(name.unwrap_or_else(|| previous.name.clone()));
    changes.role = Set(input.role.unwrap_or(previous.role));
    changes.is_disabled = Set(input.is_disabled.unwrap_or(previous.is_disabled));
    let member = changes.update(&transaction).await?;
    ensure_admin_remains(&transaction).await?;
    if member.is_disabled {
        end_sessions(&transaction, id, None).await?;
    }
    release_assignments(&transaction, admin_id, &member).await?;
    let event = AuditEvent::new(Some(admin_id), AuditAction::StaffChanged)
        .with_target(&member.email)
        .with_detail(describe_changes(&previous, &member));
    record_audit_entry(&transaction, event).await?;
    transaction.commit().await?;
    Ok(member)
}

/// Replaces the password, removes the second factor and ends every session.
pub async fn reset_member(state: &AppState, admin_id: Uuid, id: Uuid) -> ApiResult<TemporaryLogin> {
    let temporary_password = generate_readable_secret();
    let hasher = &state.staff.password_hasher;
    let password_hash = hasher.hash_password(&temporary_password).await?;

    let transaction = state.database.begin_write().await?;
    let mut changes = load_member(&transaction, id).await?.into_active_model();
    changes.password_hash = Set(password_hash);
    changes.is_password_temporary = Set(true);
    changes.totp_secret = Set(None);
    changes.totp_last_step = Set(None);
    changes.recovery_code_hashes = Set(RecoveryCodeHashes::default());
    let member = changes.update(&transaction).await?;
    end_sessions(&transaction, id, None).await?;
    let event = AuditEvent::new(Some(admin_id), AuditAction::StaffReset).with_target(&member.email);
    record_audit_entry(&transaction, event).await?;
    transaction.commit().await?;
    state.staff.throttle.clear_failures(&member.email);
    Ok(TemporaryLogin {
        member: member.into(),
        temporary_password,
    })
}

async fn ensure_admin_remains(transaction: &impl ConnectionTrait) -> ApiResult<()> {
    let admin_count = staff_member::Entity::find()
        .filter(Column::Role.eq(StaffRole::Admin))
        .filter(Column::IsDisabled.eq(false))
        .count(transaction)
        .await?;
    if admin_count == 0 {
        let detail = "the last enabled admin cannot be disabled or given another role";
        return Err(ApiError::new(ErrorCode::LastAdmin, detail));
    }
    Ok(())
}

fn describe_changes(previous: &staff_member::Model, current: &staff_member::Model) -> String {
    let list_values = |member: &staff_member::Model| {
        let access = if member.is_disabled {
            "disabled"
        } else {
            "enabled"
        };
        [
            member.name.clone(),
            member.role.to_value(),
            access.to_owned(),
        ]
    };
    let changes: Vec<_> = std::iter::zip(list_values(previous), list_values(current))
        .filter(|(old_value, new_value)| old_value != new_value)
        .map(|(old_value, new_value)| format!("{old_value} → {new_value}"))
        .collect();
    changes.join(", ")
}
