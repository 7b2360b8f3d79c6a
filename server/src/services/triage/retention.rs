//! Deletes closed submissions after the period that an admin has set.

use chrono::{Days, NaiveDate};
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel,
    ModelTrait, PaginatorTrait, QueryFilter, QuerySelect, Select, sea_query::Expr,
};
use uuid::Uuid;

use super::search_index::compact_search_index;
use crate::{
    calendar::{get_current_date, to_start_of_day},
    database::Database,
    dto::triage::{RetentionPolicy, RetentionPreview},
    entities::{submissions::submission, triage::retention_policy},
    error::{ApiError, ApiResult, FieldErrorCode},
    services::staff::audit::{AuditAction, AuditEvent, record_audit_entry},
};

const MAX_RETENTION_DAYS: u32 = 36_500;
/// Deletion overwrites each photo, so small batches keep the write lock short.
const PURGE_BATCH_SIZE: u64 = 25;

pub async fn read_policy(connection: &impl ConnectionTrait) -> ApiResult<RetentionPolicy> {
    let retention_days = load_policy(connection).await?.retention_days;
    Ok(RetentionPolicy { retention_days })
}

pub async fn change_policy(
    database: &Database,
    admin_id: Uuid,
    input: &RetentionPolicy,
) -> ApiResult<()> {
    input.retention_days.map(check_period).transpose()?;
    let transaction = database.begin_write().await?;
    let mut changes = load_policy(&transaction).await?.into_active_model();
    changes.retention_days = Set(input.retention_days);
    changes.update(&transaction).await?;
    let detail = match input.retention_days {
        Some(1) => "1 day".to_owned(),
        Some(day_count) => format!("{day_count} days"),
        None => "off".to_owned(),
    };
    let event = AuditEvent::new(Some(admin_id), AuditAction::RetentionChanged).with_detail(detail);
    record_audit_entry(&transaction, event).await?;
    Ok(transaction.commit().await?)
}

pub async fn preview_purge(
    connection: &impl ConnectionTrait,
    retention_days: u32,
) -> ApiResult<RetentionPreview> {
    check_period(retention_days)?;
    let select = |legal_hold| select_expired(retention_days, get_current_date(), legal_hold);
    Ok(RetentionPreview {
        delete_count: select(false).count(connection).await?,
        legal_hold_count: select(true).count(connection).await?,
    })
}

/// Also completes a purge that a restart interrupted.
pub async fn purge_submissions(database: &Database, today: NaiveDate) -> ApiResult<()> {
    while purge_next_batch(database, today).await? {}
    if load_policy(&database.reader).await?.is_compaction_pending {
        compact_search_index(database).await?;
        set_compaction_pending(&database.writer, false).await?;
    }
    // The write-ahead log holds earlier versions of pages: purged submissions, deleted profiles
    // and the order of commits. A backup in progress prevents this; the next run tries again.
    let checkpoint = "PRAGMA wal_checkpoint(TRUNCATE)";
    database.writer.execute_unprepared(checkpoint).await?;
    Ok(())
}

/// Returns whether it deleted anything. Foreign keys delete the thread, notes, referrals and
/// photos. Each batch rereads the policy, so a corrected period or a new hold applies at once.
async fn purge_next_batch(database: &Database, today: NaiveDate) -> ApiResult<bool> {
    let transaction = database.begin_write().await?;
    let Some(retention_days) = load_policy(&transaction).await?.retention_days else {
        return Ok(false);
    };
    let submissions = select_expired(retention_days, today, false)
        .limit(PURGE_BATCH_SIZE)
        .all(&transaction)
        .await?;
    if submissions.is_empty() {
        return Ok(false);
    }
    for submission in submissions {
        let event = AuditEvent::new(None, AuditAction::SubmissionsPurged);
        record_audit_entry(&transaction, event.with_target(&submission.reference)).await?;
        submission.delete(&transaction).await?;
    }
    set_compaction_pending(&transaction, true).await?;
    transaction.commit().await?;
    Ok(true)
}

fn select_expired(
    retention_days: u32,
    today: NaiveDate,
    legal_hold: bool,
) -> Select<submission::Entity> {
    let cutoff = to_start_of_day(today - Days::new(retention_days.into()));
    submission::Entity::find()
        .filter(submission::Column::LegalHold.eq(legal_hold))
        .filter(submission::Column::ClosedAt.lt(cutoff))
}

fn check_period(retention_days: u32) -> ApiResult<()> {
    if !(1..=MAX_RETENTION_DAYS).contains(&retention_days) {
        return Err(ApiError::invalid_field(
            "retentionDays",
            FieldErrorCode::OutOfRange,
        ));
    }
    Ok(())
}

async fn load_policy(connection: &impl ConnectionTrait) -> ApiResult<retention_policy::Model> {
    let policy = retention_policy::Entity::find().one(connection).await?;
    policy.ok_or_else(|| ApiError::internal("the retention_policy table has no row"))
}

async fn set_compaction_pending(
    connection: &impl ConnectionTrait,
    is_pending: bool,
) -> ApiResult<()> {
    retention_policy::Entity::update_many()
        .col_expr(
            retention_policy::Column::IsCompactionPending,
            Expr::value(is_pending),
        )
        .exec(connection)
        .await?;
    Ok(())
}
