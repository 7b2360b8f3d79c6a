//! Stores a tip-off or complaint exactly once, however often its request is replayed.

use chrono::{NaiveDate, TimeDelta};
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr,
    EntityTrait, QueryFilter, QueryOrder, QuerySelect,
};
use uuid::Uuid;

use super::{
    get_recorded_time, identity::Uid, media::attach_photo, reference::allocate_reference,
    thread::append_status_event,
};
use crate::{
    dto::submissions::{Outcome, SubmissionReceipt},
    entities::submissions::{SubmissionKind, SubmissionStatus, submission},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub const DESCRIPTION_LENGTH: std::ops::RangeInclusive<usize> = 20..=2000;
pub const MAX_NAME_LENGTH: usize = 100;
pub const EARLIEST_INCIDENT_DATE: NaiveDate = NaiveDate::from_ymd_opt(1900, 1, 1).unwrap();
/// How far a phone's clock may run ahead before its "now" counts as the future.
pub const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

/// `content` holds the validated columns that the citizen supplied.
pub async fn create_submission(
    state: &AppState,
    uid: &Uid,
    id: Uuid,
    kind: SubmissionKind,
    content: submission::ActiveModel,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    if let Some(existing) = find_submission(&state.database.reader, id).await? {
        return replay_receipt(state, uid, existing).await;
    }
    let pin = uid.derive_pin(id);
    let pin_hash = state
        .submissions
        .pin_hasher
        .hash_pin(&state.hashing_pool, &pin)
        .await?;

    let transaction = state.database.begin_write().await?;
    // A concurrent replay may have committed during the hashing.
    if let Some(existing) = find_submission(&transaction, id).await? {
        transaction.rollback().await?;
        return replay_receipt(state, uid, existing).await;
    }
    let created_at = get_recorded_time(kind);
    let row = submission::ActiveModel {
        key: Set(allocate_key(&transaction, kind).await?),
        id: Set(id),
        kind: Set(kind),
        reference: Set(allocate_reference(&transaction, kind).await?),
        pin_hash: Set(pin_hash),
        owner_uid: Set(uid.derive_owner_uid(id)),
        status: Set(SubmissionStatus::Received),
        created_at: Set(created_at),
        updated_at: Set(created_at),
        ..content
    };
    let submission = row.insert(&transaction).await?;
    append_status_event(&transaction, submission.key, submission.status, created_at).await?;
    for &photo_id in &submission.photo_ids.0 {
        attach_photo(&transaction, uid, photo_id, submission.key, "photoIds").await?;
    }
    transaction.commit().await?;
    Ok(Outcome::Created(SubmissionReceipt::new(submission, pin)))
}

/// After a recovery the owner's token derives a different PIN, so ownership alone is not enough.
async fn replay_receipt(
    state: &AppState,
    uid: &Uid,
    submission: submission::Model,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    let pin = uid.derive_pin(submission.id);
    let hasher = &state.submissions.pin_hasher;
    if submission.owner_uid == uid.derive_owner_uid(submission.id)
        && hasher
            .verify_pin(&state.hashing_pool, &pin, &submission.pin_hash)
            .await?
    {
        Ok(Outcome::Replayed(SubmissionReceipt::new(submission, pin)))
    } else {
        Err(ApiError::new(
            ErrorCode::IdConflict,
            "id belongs to another submission",
        ))
    }
}

async fn find_submission(
    connection: &impl ConnectionTrait,
    id: Uuid,
) -> Result<Option<submission::Model>, DbErr> {
    submission::Entity::find()
        .filter(submission::Column::Id.eq(id))
        .one(connection)
        .await
}

async fn allocate_key(
    transaction: &DatabaseTransaction,
    kind: SubmissionKind,
) -> Result<i64, DbErr> {
    let range = kind.get_key_range();
    let last_key: Option<i64> = submission::Entity::find()
        .select_only()
        .column(submission::Column::Key)
        .filter(submission::Column::Key.between(range.start, range.end - 1))
        .order_by_desc(submission::Column::Key)
        .into_tuple()
        .one(transaction)
        .await?;
    Ok(last_key.map_or(range.start, |key| key + 1))
}
