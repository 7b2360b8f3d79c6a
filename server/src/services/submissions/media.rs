//! Citizens' photos. An upload belongs to its token until it is attached, then to its submission.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::identity::Uid;
use crate::{
    calendar::get_current_time,
    database::Database,
    entities::submissions::{photo, photo_content, submission},
    error::{ApiError, ApiResult, FieldErrorCode},
    services::photos::FileUpload,
    state::AppState,
};

const MAX_EDGE: u32 = 1600;
const UPLOAD_LIFETIME: TimeDelta = TimeDelta::hours(24);
/// Bounds the disk space that a flood of uploads can take. The app uploads a deleted photo again.
pub const MAX_UNATTACHED_COUNT: usize = 20_000;
/// Deletion overwrites the bytes, so small batches keep the write lock short.
const DELETION_BATCH_SIZE: usize = 20;

pub async fn store_upload(state: &AppState, uid: &Uid, upload: FileUpload) -> ApiResult<Uuid> {
    let [jpeg] = state
        .photo_pipeline
        .process_upload(upload, [MAX_EDGE])
        .await?;
    // Results would otherwise pile up in memory while the writer is busy.
    let budget = &state.photo_pipeline.upload_budget;
    let _permits = budget.reserve_bytes(jpeg.len())?;
    let id = Uuid::new_v4();
    let photo = photo::ActiveModel {
        id: Set(id),
        submission_key: Set(None),
        owner_uid: Set(Some(uid.derive_owner_uid(id))),
        expires_at: Set(Some(get_current_time() + UPLOAD_LIFETIME)),
    };
    let content = photo_content::ActiveModel {
        key: Set(rand::random()),
        photo_id: Set(id),
        jpeg: Set(jpeg),
    };
    let transaction = state.database.begin_write().await?;
    photo::Entity::insert(photo)
        .exec_without_returning(&transaction)
        .await?;
    photo_content::Entity::insert(content)
        .exec_without_returning(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(id)
}

/// Reports `field` as `notFound` unless the photo is an unattached upload of `uid`.
pub(super) async fn attach_photo(
    transaction: &impl ConnectionTrait,
    uid: &Uid,
    photo_id: Uuid,
    submission_key: i64,
    field: &str,
) -> ApiResult<()> {
    let changes = photo::ActiveModel {
        submission_key: Set(Some(submission_key)),
        owner_uid: Set(None),
        expires_at: Set(None),
        ..Default::default()
    };
    let result = photo::Entity::update_many()
        .set(changes)
        .filter(photo::Column::Id.eq(photo_id))
        .filter(photo::Column::OwnerUid.eq(uid.derive_owner_uid(photo_id)))
        .exec(transaction)
        .await?;
    if result.rows_affected == 0 {
        return Err(ApiError::invalid_field(field, FieldErrorCode::NotFound));
    }
    Ok(())
}

pub async fn read_own_photo(
    connection: &impl ConnectionTrait,
    uid: &Uid,
    photo_id: Uuid,
) -> ApiResult<Vec<u8>> {
    if !is_photo_owner(connection, uid, photo_id).await? {
        return Err(ApiError::not_found("photo"));
    }
    read_photo_content(connection, photo_id).await
}

/// The caller checks access.
pub async fn read_photo_content(
    connection: &impl ConnectionTrait,
    photo_id: Uuid,
) -> ApiResult<Vec<u8>> {
    photo_content::Entity::find()
        .filter(photo_content::Column::PhotoId.eq(photo_id))
        .one(connection)
        .await?
        .map(|content| content.jpeg)
        .ok_or_else(|| ApiError::not_found("photo"))
}

async fn is_photo_owner(
    connection: &impl ConnectionTrait,
    uid: &Uid,
    photo_id: Uuid,
) -> Result<bool, DbErr> {
    let Some(photo) = photo::Entity::find_by_id(photo_id).one(connection).await? else {
        return Ok(false);
    };
    let Some(submission_key) = photo.submission_key else {
        return Ok(photo.owner_uid == Some(uid.derive_owner_uid(photo_id)));
    };
    let parent = submission::Entity::find_by_id(submission_key)
        .one(connection)
        .await?;
    Ok(parent.is_some_and(|parent| parent.owner_uid == uid.derive_owner_uid(parent.id)))
}

pub(super) async fn delete_expired_uploads(
    database: &Database,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let is_unattached = || photo::Column::SubmissionKey.is_null();
    let uploads = photo::Entity::find()
        .filter(is_unattached())
        .order_by_desc(photo::Column::ExpiresAt)
        .all(&database.reader)
        .await?;
    let unexpired_count = uploads.partition_point(|upload| upload.expires_at > Some(now));
    let retained_count = unexpired_count.min(MAX_UNATTACHED_COUNT);
    for batch in uploads[retained_count..].chunks(DELETION_BATCH_SIZE) {
        photo::Entity::delete_many()
            .filter(photo::Column::Id.is_in(batch.iter().map(|upload| upload.id)))
            .filter(is_unattached())
            .exec(&database.writer)
            .await?;
    }
    Ok(())
}
