//! Stores a batch of updates with two reads and two writes. A statement per update would cost more
//! in round trips to the connection's thread than in SQLite.

use std::collections::HashMap;

use sea_orm::{
    ColumnTrait, Condition, DatabaseTransaction, DbErr, DerivePartialModel, EntityTrait,
    IntoActiveModel, QueryFilter,
    sea_query::{Expr, ExprTrait},
};
use uuid::Uuid;

use super::{
    get_recorded_time,
    media::attach_photo,
    thread::MessageContent,
    update::{Update, UpdateResult},
};
use crate::{
    dto::submissions::{Outcome, SubmissionMessage},
    entities::submissions::{MessageAuthor, SubmissionKind, SubmissionStatus, message, submission},
    error::{ApiError, ApiResult, ErrorCode},
};

/// Bounds the size of the statements, which the connection caches.
pub(super) const MAX_BATCH_SIZE: usize = 32;

const NEXT_POSITION_SQL: &str = "(
    SELECT coalesce(max(position) + 1, 0) FROM submission_message WHERE submission_key = key)";
/// A complaint's day-only time can precede a staff change made earlier that day.
const UPDATED_AT_SQL: &str = "max(updated_at, (
    SELECT created_at FROM submission_message WHERE submission_key = key
    ORDER BY position DESC LIMIT 1))";

#[derive(DerivePartialModel)]
#[sea_orm(entity = "submission::Entity")]
struct Parent {
    key: i64,
    id: Uuid,
    owner_uid: Vec<u8>,
    kind: SubmissionKind,
    status: SubmissionStatus,
    #[sea_orm(from_expr = "Expr::cust(NEXT_POSITION_SQL)")]
    next_position: i64,
}

struct Batch<'a> {
    transaction: &'a DatabaseTransaction,
    parents: HashMap<Uuid, Parent>,
    /// The stored messages that have the id of an update.
    stored_messages: Vec<message::Model>,
    new_messages: Vec<message::Model>,
}

/// Returns a result per update, in order. A server error fails the whole batch.
pub(super) async fn store_batch(
    transaction: &DatabaseTransaction,
    updates: &[Update],
) -> ApiResult<Vec<UpdateResult>> {
    let parents = load_parents(transaction, updates).await?;
    let mut batch = Batch {
        stored_messages: load_stored_messages(transaction, updates, &parents).await?,
        new_messages: Vec::new(),
        transaction,
        parents,
    };
    let mut results = Vec::new();
    for update in updates {
        match batch.add_update(update).await {
            Err(error) if error.code.to_status().is_server_error() => return Err(error),
            result => results.push(result),
        }
    }
    batch.write_messages().await?;
    Ok(results)
}

impl Batch<'_> {
    /// Other updates share the transaction, so every refusal must come before the first change.
    async fn add_update(&mut self, update: &Update) -> UpdateResult {
        let Update { uid, input, .. } = update;
        let parent = self
            .parents
            .get_mut(&update.submission_id)
            .filter(|parent| parent.owner_uid == uid.derive_owner_uid(parent.id))
            .ok_or_else(|| ApiError::not_found("submission"))?;
        let to_response = |message| SubmissionMessage::new(message, parent.id, parent.kind);

        // The replay check comes first: an update stored before the closure was delivered.
        let mut messages = self.stored_messages.iter().chain(&self.new_messages);
        if let Some(message) =
            messages.find(|message| message.submission_key == parent.key && message.id == input.id)
        {
            return match message.author {
                MessageAuthor::Citizen => Ok(Outcome::Replayed(to_response(message.clone()))),
                MessageAuthor::Staff => Err(ApiError::new(
                    ErrorCode::IdConflict,
                    "id belongs to a staff reply",
                )),
            };
        }
        if parent.status == SubmissionStatus::Closed {
            return Err(ApiError::new(
                ErrorCode::SubmissionClosed,
                "the submission is Closed",
            ));
        }
        if let Some(photo_id) = input.photo_id {
            attach_photo(self.transaction, uid, photo_id, parent.key, "photoId").await?;
        }

        let content = MessageContent {
            id: input.id,
            staff_id: None,
            body: input.body.clone(),
            photo_id: input.photo_id,
            created_at: get_recorded_time(parent.kind),
        };
        let message = content.into_model(parent.key, parent.next_position);
        parent.next_position += 1;
        self.new_messages.push(message.clone());
        Ok(Outcome::Created(to_response(message)))
    }

    async fn write_messages(self) -> Result<(), DbErr> {
        use submission::Column::{HasUnreadUpdate, Key, UpdatedAt, Version};

        let parent_keys = self
            .new_messages
            .iter()
            .map(|message| message.submission_key);
        let parent_update = submission::Entity::update_many()
            .col_expr(HasUnreadUpdate, Expr::value(true))
            .col_expr(Version, Expr::col(Version).add(1))
            .col_expr(UpdatedAt, Expr::cust(UPDATED_AT_SQL))
            .filter(Key.is_in(parent_keys));
        let rows = self
            .new_messages
            .into_iter()
            .map(IntoActiveModel::into_active_model);
        message::Entity::insert_many(rows)
            .exec_without_returning(self.transaction)
            .await?;
        parent_update.exec(self.transaction).await?;
        Ok(())
    }
}

async fn load_parents(
    transaction: &DatabaseTransaction,
    updates: &[Update],
) -> Result<HashMap<Uuid, Parent>, DbErr> {
    let ids = updates.iter().map(|update| update.submission_id);
    let parents: Vec<Parent> = submission::Entity::find()
        .filter(submission::Column::Id.is_in(ids))
        .into_partial_model()
        .all(transaction)
        .await?;
    Ok(parents
        .into_iter()
        .map(|parent| (parent.id, parent))
        .collect())
}

async fn load_stored_messages(
    transaction: &DatabaseTransaction,
    updates: &[Update],
    parents: &HashMap<Uuid, Parent>,
) -> Result<Vec<message::Model>, DbErr> {
    use message::Column::{Id, SubmissionKey};

    if parents.is_empty() {
        return Ok(Vec::new());
    }
    let condition = updates
        .iter()
        .filter_map(|update| {
            let parent = parents.get(&update.submission_id)?;
            Some(SubmissionKey.eq(parent.key).and(Id.eq(update.input.id)))
        })
        .fold(Condition::any(), Condition::add);
    message::Entity::find()
        .filter(condition)
        .all(transaction)
        .await
}
