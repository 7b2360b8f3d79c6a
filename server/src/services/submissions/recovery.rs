//! Moves a submission to a new token, given its ref and PIN.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, EntityTrait, ModelTrait, QueryFilter,
    QueryOrder, QuerySelect, sea_query::Expr,
};
use uuid::Uuid;

use super::{
    identity::Uid,
    reading::read_submission,
    reference::{REFERENCE_LENGTH, find_by_reference, normalize_reference, remove_separators},
};
use crate::{
    calendar::get_current_time,
    database::Database,
    dto::submissions::{RecoveryRequest, Submission},
    entities::submissions::{recovery_attempt, submission},
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    state::AppState,
    validation::Validator,
};

const PIN_LENGTH: usize = 6;
const MAX_FAILURE_COUNT: usize = 5;
const FAILURE_WINDOW: TimeDelta = TimeDelta::hours(1);
const LOCK_DURATION: TimeDelta = TimeDelta::hours(1);

pub async fn recover_submission(
    state: &AppState,
    uid: &Uid,
    input: RecoveryRequest,
) -> ApiResult<Submission> {
    let input = normalize_request(&input)?;
    let attempt = count_attempt(&state.database, &input.reference).await?;
    let id = match verify_credentials(state, &input).await {
        Ok(Some(id)) => id,
        Ok(None) => {
            return Err(ApiError::new(
                ErrorCode::WrongRefOrPin,
                "ref or pin is wrong",
            ));
        }
        Err(error) => {
            // The PIN was not verified, so retries under overload must not lock the ref.
            attempt.delete(&state.database.writer).await?;
            return Err(error);
        }
    };

    let transaction = state.database.begin_write().await?;
    attempt.delete(&transaction).await?;
    submission::Entity::update_many()
        .col_expr(
            submission::Column::OwnerUid,
            Expr::value(uid.derive_owner_uid(id)),
        )
        .filter(submission::Column::Id.eq(id))
        .exec(&transaction)
        .await?;
    let submission = read_submission(&transaction, uid, id).await?;
    transaction.commit().await?;
    Ok(submission)
}

pub(super) async fn delete_expired_attempts(
    database: &Database,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    recovery_attempt::Entity::delete_many()
        .filter(recovery_attempt::Column::AttemptedAt.lt(now - FAILURE_WINDOW - LOCK_DURATION))
        .exec(&database.writer)
        .await?;
    Ok(())
}

fn normalize_request(input: &RecoveryRequest) -> ApiResult<RecoveryRequest> {
    let reference = normalize_reference(&input.reference);
    let pin = remove_separators(&input.pin);
    let is_reference = reference.len() == REFERENCE_LENGTH && reference.is_ascii();
    let is_pin = pin.len() == PIN_LENGTH && pin.bytes().all(|byte| byte.is_ascii_digit());
    let mut validator = Validator::default();
    validator.check_condition("ref", is_reference, FieldErrorCode::Invalid);
    validator.check_condition("pin", is_pin, FieldErrorCode::Invalid);
    validator.finish()?;
    Ok(RecoveryRequest { reference, pin })
}

/// Stores the attempt as a failure before it is verified, so concurrent guesses share one limit.
async fn count_attempt(database: &Database, reference: &str) -> ApiResult<recovery_attempt::Model> {
    let transaction = database.begin_write().await?;
    let now = get_current_time();
    let failure_times: Vec<DateTime<Utc>> = recovery_attempt::Entity::find()
        .select_only()
        .column(recovery_attempt::Column::AttemptedAt)
        .filter(recovery_attempt::Column::Reference.eq(reference))
        .order_by_desc(recovery_attempt::Column::AttemptedAt)
        .into_tuple()
        .all(&transaction)
        .await?;
    if let Some(remaining) = compute_remaining_lock(&failure_times, now) {
        let detail = format!("ref is locked after {MAX_FAILURE_COUNT} wrong attempts");
        return Err(ApiError::new(ErrorCode::RecoveryLocked, detail).with_retry_after(remaining));
    }
    let attempt = recovery_attempt::ActiveModel {
        reference: Set(reference.to_owned()),
        id: Set(Uuid::new_v4()),
        attempted_at: Set(now),
    };
    let attempt = attempt.insert(&transaction).await?;
    transaction.commit().await?;
    Ok(attempt)
}

/// `failure_times` is sorted newest first.
fn compute_remaining_lock(
    failure_times: &[DateTime<Utc>],
    now: DateTime<Utc>,
) -> Option<std::time::Duration> {
    let &[newest, .., oldest] = failure_times.first_chunk::<MAX_FAILURE_COUNT>()?;
    if newest - oldest >= FAILURE_WINDOW {
        return None;
    }
    (newest + LOCK_DURATION - now).to_std().ok()
}

/// Returns the submission's id if the PIN is right.
async fn verify_credentials(state: &AppState, input: &RecoveryRequest) -> ApiResult<Option<Uuid>> {
    let (hasher, pool) = (&state.submissions.pin_hasher, &state.hashing_pool);
    let Some(submission) = find_by_reference(&state.database.reader, &input.reference).await?
    else {
        // An unknown ref must take as long as a wrong PIN.
        hasher.hash_pin(pool, &input.pin).await?;
        return Ok(None);
    };
    let is_match = hasher
        .verify_pin(pool, &input.pin, &submission.pin_hash)
        .await?;
    Ok(is_match.then_some(submission.id))
}
