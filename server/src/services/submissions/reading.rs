//! A submission with its thread, as its owner sees it.

use sea_orm::{ConnectionTrait, DbBackend, FromQueryResult, QueryResult, Statement};
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::{identity::Uid, thread::THREAD_PAGE_SIZE};
use crate::{
    dto::submissions::Submission,
    entities::submissions::submission,
    error::{ApiError, ApiResult},
};

/// The app's most frequent private read. One statement gives one snapshot for one round trip to the
/// connection's thread; the same read through entities needs a transaction and five round trips.
///
/// A sender can add any number of updates, so only the newest `?3` messages are read, and before
/// them only the replies, whose number staff control.
const SUBMISSION_QUERY: &str = "
    SELECT parent.*,
        (SELECT json_group_array(
            json_object('status', status, 'createdAt', created_at) ORDER BY position)
         FROM status_event WHERE submission_key = parent.key) AS status_events,
        (SELECT json_group_array(
            json_object(
                'id', hex(id), 'parentId', hex(parent.id), 'parentKind', parent.kind,
                'author', author, 'body', body, 'photoId', nullif(hex(photo_id), ''),
                'createdAt', created_at
            ) ORDER BY position)
         FROM (
            SELECT * FROM submission_message INDEXED BY reply_by_submission
            WHERE submission_key = parent.key AND position < message_count - ?3 AND author = 'staff'
            UNION ALL
            SELECT * FROM submission_message
            WHERE submission_key = parent.key AND position >= message_count - ?3
         )) AS messages
    FROM (
        SELECT *,
            (SELECT coalesce(max(position) + 1, 0) FROM submission_message
             WHERE submission_key = key) AS message_count
        FROM submission WHERE id = ?1 AND owner_uid = ?2
    ) AS parent";

pub async fn read_submission(
    connection: &impl ConnectionTrait,
    uid: &Uid,
    id: Uuid,
) -> ApiResult<Submission> {
    let values = [
        id.into(),
        uid.derive_owner_uid(id).into(),
        THREAD_PAGE_SIZE.into(),
    ];
    let statement = Statement::from_sql_and_values(DbBackend::Sqlite, SUBMISSION_QUERY, values);
    let row = connection
        .query_one_raw(statement)
        .await?
        .ok_or_else(|| ApiError::not_found("submission"))?;
    Submission::new(
        submission::Model::from_query_result(&row, "")?,
        parse_json_column(&row, "status_events")?,
        parse_json_column(&row, "messages")?,
        row.try_get::<u32>("", "message_count")? as usize,
    )
    .ok_or_else(|| ApiError::internal("a submission lacks a column that its kind requires"))
}

fn parse_json_column<T: DeserializeOwned>(row: &QueryResult, column: &str) -> ApiResult<T> {
    // serde's message can quote the citizen's text, so it is not logged.
    serde_json::from_str(&row.try_get::<String>("", column)?)
        .map_err(|_| ApiError::internal(format!("cannot parse the {column} of a submission")))
}
