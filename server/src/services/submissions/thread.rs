//! The messages and status history of a submission, shared by citizen and staff routes.

use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter, QueryOrder, QuerySelect,
};
use uuid::Uuid;

use crate::entities::submissions::{MessageAuthor, SubmissionStatus, message, status_event};

pub const MAX_MESSAGE_LENGTH: usize = 1000;

/// The number of messages that one read returns, since a thread has no maximum length.
pub const THREAD_PAGE_SIZE: u32 = 1000;

pub struct MessageContent {
    pub id: Uuid,
    /// The author of a reply; `None` for a citizen's update.
    pub staff_id: Option<Uuid>,
    pub body: String,
    pub photo_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

impl MessageContent {
    pub(super) fn into_model(self, submission_key: i64, position: i64) -> message::Model {
        message::Model {
            submission_key,
            position,
            id: self.id,
            author: match self.staff_id {
                Some(_) => MessageAuthor::Staff,
                None => MessageAuthor::Citizen,
            },
            staff_id: self.staff_id,
            body: self.body,
            photo_id: self.photo_id,
            created_at: self.created_at,
        }
    }
}

pub async fn list_status_events(
    connection: &impl ConnectionTrait,
    submission_key: i64,
) -> Result<Vec<status_event::Model>, DbErr> {
    status_event::Entity::find()
        .filter(status_event::Column::SubmissionKey.eq(submission_key))
        .order_by_asc(status_event::Column::Position)
        .all(connection)
        .await
}

/// Positions are consecutive from 0, so this is one index lookup for a thread of any length.
pub async fn count_messages(
    connection: &impl ConnectionTrait,
    submission_key: i64,
) -> Result<i64, DbErr> {
    let columns = (message::Column::SubmissionKey, message::Column::Position);
    find_next_position::<message::Entity>(connection, columns, submission_key).await
}

/// Does not change the submission's own row.
pub async fn append_message(
    transaction: &impl ConnectionTrait,
    submission_key: i64,
    content: MessageContent,
) -> Result<message::Model, DbErr> {
    let position = count_messages(transaction, submission_key).await?;
    let message = content.into_model(submission_key, position);
    message::Entity::insert(message.clone().into_active_model())
        .exec_without_returning(transaction)
        .await?;
    Ok(message)
}

/// Does not change the submission's own row.
pub async fn append_status_event(
    transaction: &impl ConnectionTrait,
    submission_key: i64,
    status: SubmissionStatus,
    created_at: DateTime<Utc>,
) -> Result<(), DbErr> {
    let columns = (
        status_event::Column::SubmissionKey,
        status_event::Column::Position,
    );
    let position =
        find_next_position::<status_event::Entity>(transaction, columns, submission_key).await?;
    let event = status_event::ActiveModel {
        submission_key: Set(submission_key),
        position: Set(position),
        status: Set(status),
        created_at: Set(created_at),
    };
    status_event::Entity::insert(event)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}

async fn find_next_position<E: EntityTrait>(
    transaction: &impl ConnectionTrait,
    (key_column, position_column): (E::Column, E::Column),
    submission_key: i64,
) -> Result<i64, DbErr> {
    let last_position: Option<i64> = E::find()
        .select_only()
        .column(position_column)
        .filter(key_column.eq(submission_key))
        .order_by_desc(position_column)
        .into_tuple()
        .one(transaction)
        .await?;
    Ok(last_position.map_or(0, |position| position + 1))
}
