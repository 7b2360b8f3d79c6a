//! A submission with its thread, as its owner sees it.

use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DbBackend, FromQueryResult, QueryResult, Statement};
use serde::{Deserialize, de::DeserializeOwned};
use uuid::Uuid;

use super::{identity::Uid, thread::THREAD_PAGE_SIZE};
use crate::{
    dto::submissions::{Submission, SubmissionMessage},
    entities::submissions::{MessageAuthor, submission},
    error::{ApiError, ApiResult},
};

/// The app's most frequent private read. One statement gives one snapshot for one round trip to the
/// connection's thread; the same read through entities needs a transaction and five round trips.
///
/// An aggregate keeps the order of its subquery; its own `ORDER BY` would open a temporary table.
const SUBMISSION_QUERY: &str = "
    SELECT *,
        (SELECT json_group_array(json_object('status', status, 'createdAt', created_at))
         FROM (SELECT * FROM status_event WHERE submission_key = key ORDER BY position)
        ) AS status_events,
        (SELECT json_group_array(
            json_array(position, hex(id), author, body, nullif(hex(photo_id), ''), created_at))
         FROM (SELECT * FROM submission_message WHERE submission_key = key
               ORDER BY position DESC LIMIT ?)
        ) AS newest_messages
    FROM submission WHERE id = ? AND owner_uid = ?";

const OLDER_REPLIES_QUERY: &str = "
    SELECT * FROM submission_message INDEXED BY reply_by_submission
    WHERE submission_key = ? AND position < ? AND author = 'staff' ORDER BY position DESC";

/// The fields are in the order of `json_array` in `SUBMISSION_QUERY`.
#[derive(Deserialize, FromQueryResult)]
struct MessageRow {
    position: i64,
    id: Uuid,
    author: MessageAuthor,
    body: String,
    photo_id: Option<Uuid>,
    created_at: DateTime<Utc>,
}

/// A sender can add any number of updates, so only the newest `THREAD_PAGE_SIZE` messages are read,
/// and before them only the replies, whose number staff control.
pub async fn read_submission(
    connection: &impl ConnectionTrait,
    uid: &Uid,
    id: Uuid,
) -> ApiResult<Submission> {
    let values = [
        THREAD_PAGE_SIZE.into(),
        id.into(),
        uid.derive_owner_uid(id).into(),
    ];
    let statement = Statement::from_sql_and_values(DbBackend::Sqlite, SUBMISSION_QUERY, values);
    let row = connection
        .query_one_raw(statement)
        .await?
        .ok_or_else(|| ApiError::not_found("submission"))?;
    let parent = submission::Model::from_query_result(&row, "")?;

    let mut message_rows: Vec<MessageRow> = parse_json_column(&row, "newest_messages")?;
    let message_count = message_rows.first().map_or(0, |newest| newest.position + 1);
    if let Some(oldest) = message_rows.last().filter(|oldest| oldest.position > 0) {
        // A stored message never changes, so this read needs no common snapshot.
        let values = [parent.key.into(), oldest.position.into()];
        let statement =
            Statement::from_sql_and_values(DbBackend::Sqlite, OLDER_REPLIES_QUERY, values);
        message_rows.extend(
            MessageRow::find_by_statement(statement)
                .all(connection)
                .await?,
        );
    }
    let messages = message_rows
        .into_iter()
        .rev()
        .map(|message| SubmissionMessage {
            id: message.id,
            parent_id: parent.id,
            parent_kind: parent.kind,
            author: message.author,
            body: message.body,
            photo_id: message.photo_id,
            created_at: message.created_at,
        })
        .collect();

    let status_events = parse_json_column(&row, "status_events")?;
    Submission::new(parent, status_events, messages, message_count as usize)
        .ok_or_else(|| ApiError::internal("a submission lacks a column that its kind requires"))
}

fn parse_json_column<T: DeserializeOwned>(row: &QueryResult, column: &str) -> ApiResult<T> {
    // serde's message can quote the citizen's text, so it is not logged.
    serde_json::from_str(&row.try_get::<String>("", column)?)
        .map_err(|_| ApiError::internal(format!("cannot parse the {column} of a submission")))
}
