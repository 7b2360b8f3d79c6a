//! The stored state of each send.

use chrono::{TimeDelta, Utc};
use sea_orm::{
    ActiveValue::Set,
    ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QueryOrder,
    QueryTrait, SelectExt,
    sea_query::{Expr, ExprTrait, OnConflict},
};
use uuid::Uuid;

use super::{
    audience::RecipientBatch,
    profile::remove_push_tokens,
    relay::{DeliveryReport, RelayError},
};
use crate::{
    database::Database,
    dto::content::AlertStatus,
    entities::{
        content::{AlertModule, alert},
        push::{
            PushStatus,
            push_job::{ActiveModel, Column, Entity, Model},
        },
    },
};

const MAX_RETRY_DELAY_SECONDS: i64 = 60;
/// About an hour of retries.
const MAX_ATTEMPT_COUNT: u32 = 65;
/// The limit when each attempt may have notified the same phones.
const MAX_UNCONFIRMED_ATTEMPT_COUNT: u32 = 5;

/// EHW and GBV pages are never pushed: a notification would show them on the lock screen.
pub fn is_notifiable(alert: &alert::Model) -> bool {
    alert.module == AlertModule::Alert && AlertStatus::from(alert) == AlertStatus::Published
}

/// Creates the alert's job, or resumes a stopped one at its cursor. Returns false if the job is
/// already sending or completed.
pub async fn enqueue_job(
    transaction: &impl ConnectionTrait,
    alert_id: Uuid,
    recipient_count: i64,
) -> Result<bool, DbErr> {
    let job = ActiveModel {
        alert_id: Set(alert_id),
        status: Set(PushStatus::Sending),
        last_profile_id: Set(Vec::new()),
        recipient_count: Set(recipient_count),
        failed_attempt_count: Set(0),
        next_attempt_at: Set(Utc::now()),
        relay_error: Set(None),
        ..Default::default()
    };
    let resumption = OnConflict::column(Column::AlertId)
        .update_columns([
            Column::Status,
            Column::FailedAttemptCount,
            Column::NextAttemptAt,
            Column::RelayError,
        ])
        .action_and_where(Column::Status.is_in([PushStatus::Failed, PushStatus::Cancelled]))
        .to_owned();
    let row_count = Entity::insert(job)
        .on_conflict(resumption)
        .exec_without_returning(transaction)
        .await?;
    Ok(row_count > 0)
}

/// Does nothing unless the job is sending.
pub async fn finish_job(
    connection: &impl ConnectionTrait,
    alert_id: Uuid,
    status: PushStatus,
) -> Result<(), DbErr> {
    Entity::update_many()
        .col_expr(Column::Status, Expr::value(status))
        .filter(match_sending_job(alert_id))
        .exec(connection)
        .await?;
    Ok(())
}

/// Returns the sending job whose next attempt is the earliest.
pub(super) async fn find_next_job(
    reader: &DatabaseConnection,
) -> Result<Option<(Model, alert::Model)>, DbErr> {
    Entity::find()
        .filter(Column::Status.eq(PushStatus::Sending))
        .order_by_asc(Column::NextAttemptAt)
        .find_both_related(alert::Entity)
        .one(reader)
        .await
}

/// Whether the job is still sending and `alert` is still the stored version.
pub(super) async fn is_job_current(
    reader: &DatabaseConnection,
    alert: &alert::Model,
) -> Result<bool, DbErr> {
    Entity::find()
        .inner_join(alert::Entity)
        .filter(match_sending_job(alert.id))
        .filter(alert::Column::Version.eq(alert.version))
        .exists(reader)
        .await
}

/// Advances the cursor past `batch`, also if the job was cancelled during the request.
pub(super) async fn record_delivery(
    database: &Database,
    alert_id: Uuid,
    batch: &RecipientBatch,
    report: &DeliveryReport,
) -> Result<(), DbErr> {
    let unregistered_count = report.unregistered_tokens.len() as i64;
    let sent_count = Ord::max(
        batch.recipient_count - unregistered_count - report.failed_count,
        0,
    );
    let transaction = database.begin_write().await?;
    remove_push_tokens(&transaction, &report.unregistered_tokens).await?;
    Entity::update_many()
        .set(ActiveModel {
            last_profile_id: Set(batch.last_profile_id.clone()),
            failed_attempt_count: Set(0),
            relay_error: Set(None),
            ..Default::default()
        })
        .col_expr(
            Column::SentCount,
            Expr::col(Column::SentCount).add(sent_count),
        )
        .col_expr(
            Column::FailedCount,
            Expr::col(Column::FailedCount).add(report.failed_count),
        )
        .col_expr(
            Column::UnregisteredCount,
            Expr::col(Column::UnregisteredCount).add(unregistered_count),
        )
        .apply_if(report.last_error.as_deref(), |update, error| {
            update.col_expr(Column::DeliveryError, Expr::value(error))
        })
        .filter(Column::AlertId.eq(alert_id))
        .exec(&transaction)
        .await?;
    transaction.commit().await
}

/// Schedules the next attempt with exponential backoff, or fails the job after the last one.
pub(super) async fn record_failed_attempt(
    database: &Database,
    alert_id: Uuid,
    error: &RelayError,
) -> Result<(), DbErr> {
    let transaction = database.begin_write().await?;
    let job = Entity::find().filter(match_sending_job(alert_id));
    let Some(job) = job.one(&transaction).await? else {
        return Ok(());
    };
    let attempt_count = job.failed_attempt_count + 1;
    let max_attempt_count = if error.is_delivery_possible() {
        MAX_UNCONFIRMED_ATTEMPT_COUNT
    } else {
        MAX_ATTEMPT_COUNT
    };
    let changes = ActiveModel {
        alert_id: Set(alert_id),
        failed_attempt_count: Set(attempt_count),
        next_attempt_at: Set(Utc::now() + compute_retry_delay(attempt_count)),
        relay_error: Set(Some(error.to_string())),
        ..Default::default()
    };
    Entity::update(changes).exec(&transaction).await?;
    if attempt_count >= max_attempt_count {
        finish_job(&transaction, alert_id, PushStatus::Failed).await?;
    }
    transaction.commit().await
}

fn match_sending_job(alert_id: Uuid) -> Expr {
    Column::AlertId
        .eq(alert_id)
        .and(Column::Status.eq(PushStatus::Sending))
}

fn compute_retry_delay(failed_attempt_count: u32) -> TimeDelta {
    let seconds = 2_i64.saturating_pow(failed_attempt_count - 1);
    TimeDelta::seconds(Ord::min(seconds, MAX_RETRY_DELAY_SECONDS))
}

#[cfg(test)]
mod tests {
    use super::{MAX_ATTEMPT_COUNT, compute_retry_delay};

    #[test]
    fn retry_delay_doubles_up_to_one_minute() {
        let delays = [1, 2, 3, 6, 7, MAX_ATTEMPT_COUNT]
            .map(|count| compute_retry_delay(count).num_seconds());

        assert_eq!(delays, [1, 2, 4, 32, 60, 60]);
    }
}
