//! A citizen's follow-up message.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveValue::Set, ColumnTrait, DatabaseTransaction, DerivePartialModel, EntityTrait,
    QueryFilter,
};
use uuid::Uuid;

use super::{
    get_recorded_time,
    identity::Uid,
    media::attach_photo,
    thread::{MAX_MESSAGE_LENGTH, MessageContent, append_message},
};
use crate::{
    dto::submissions::{NewMessage, Outcome, SubmissionMessage},
    entities::submissions::{MessageAuthor, SubmissionKind, SubmissionStatus, message, submission},
    error::{ApiError, ApiResult, ErrorCode},
    validation::Validator,
};

#[derive(DerivePartialModel)]
#[sea_orm(entity = "submission::Entity")]
struct Parent {
    key: i64,
    kind: SubmissionKind,
    status: SubmissionStatus,
    version: i64,
    updated_at: DateTime<Utc>,
}

pub type UpdateResult = ApiResult<Outcome<SubmissionMessage>>;

/// A validated update.
pub struct Update {
    uid: Uid,
    submission_id: Uuid,
    input: NewMessage,
}

impl Update {
    pub fn new(uid: Uid, submission_id: Uuid, mut input: NewMessage) -> ApiResult<Self> {
        let mut validator = Validator::default();
        input.body = validator.check_text("body", &input.body, 1..=MAX_MESSAGE_LENGTH);
        validator.finish()?;
        Ok(Self {
            uid,
            submission_id,
            input,
        })
    }

    /// Other updates share `transaction`, so every refusal must come before the first write.
    pub(super) async fn store_message(self, transaction: &DatabaseTransaction) -> UpdateResult {
        let Self {
            uid,
            submission_id,
            input,
        } = self;
        let parent = find_parent(transaction, &uid, submission_id).await?;
        let to_response = |message| SubmissionMessage::new(message, submission_id, parent.kind);
        // The replay check comes first: an update stored before the closure was delivered.
        if let Some(message) = find_replayed_message(transaction, parent.key, input.id).await? {
            return Ok(Outcome::Replayed(to_response(message)));
        }
        if parent.status == SubmissionStatus::Closed {
            return Err(ApiError::new(
                ErrorCode::SubmissionClosed,
                "the submission is Closed",
            ));
        }
        if let Some(photo_id) = input.photo_id {
            attach_photo(transaction, &uid, photo_id, parent.key, "photoId").await?;
        }
        let content = MessageContent {
            id: input.id,
            staff_id: None,
            body: input.body,
            photo_id: input.photo_id,
            created_at: get_recorded_time(parent.kind),
        };
        let message = append_message(transaction, parent.key, content).await?;
        mark_updated(transaction, &parent, message.created_at).await?;
        Ok(Outcome::Created(to_response(message)))
    }
}

async fn find_parent(transaction: &DatabaseTransaction, uid: &Uid, id: Uuid) -> ApiResult<Parent> {
    submission::Entity::find()
        .filter(submission::Column::Id.eq(id))
        .filter(submission::Column::OwnerUid.eq(uid.derive_owner_uid(id)))
        .into_partial_model()
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("submission"))
}

async fn find_replayed_message(
    transaction: &DatabaseTransaction,
    submission_key: i64,
    id: Uuid,
) -> ApiResult<Option<message::Model>> {
    let existing = message::Entity::find()
        .filter(message::Column::SubmissionKey.eq(submission_key))
        .filter(message::Column::Id.eq(id))
        .one(transaction)
        .await?;
    match existing {
        Some(message) if message.author == MessageAuthor::Staff => Err(ApiError::new(
            ErrorCode::IdConflict,
            "id belongs to a staff reply",
        )),
        existing => Ok(existing),
    }
}

async fn mark_updated(
    transaction: &DatabaseTransaction,
    parent: &Parent,
    updated_at: DateTime<Utc>,
) -> ApiResult<()> {
    let changes = submission::ActiveModel {
        has_unread_update: Set(true),
        version: Set(parent.version + 1),
        // A complaint's day-only time can precede a staff change made earlier that day.
        updated_at: Set(updated_at.max(parent.updated_at)),
        ..Default::default()
    };
    submission::Entity::update_many()
        .set(changes)
        .filter(submission::Column::Key.eq(parent.key))
        .exec(transaction)
        .await?;
    Ok(())
}
