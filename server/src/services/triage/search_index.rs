//! Maintains the FTS5 indexes. Triggers only queue a changed submission, which keeps citizens'
//! writes cheap; the queue is processed in the background and before each search.

use sea_orm::{
    ColumnTrait, ConnectionTrait, DbBackend, DbErr, EntityTrait, Iterable, QueryFilter, QueryOrder,
    QuerySelect, Statement,
};

use crate::{
    database::Database,
    entities::{
        submissions::SubmissionKind,
        triage::search_queue::{self, Column::SubmissionKey},
    },
};

// Both sizes bound how long one step holds the write lock.
const INDEXING_BATCH_SIZE: usize = 1000;
const MERGE_STEP_PAGE_COUNT: i32 = 500;

const QUEUED_KEYS_SQL: &str =
    "SELECT submission_key FROM search_queue WHERE submission_key BETWEEN ? AND ?";

/// The rowid, `words` and `facets` of a submission. Reporter details are omitted, because a search
/// for a name would reveal them without a reveal's audit entry. Only the first 1,000 messages
/// are included, so that one flooded thread cannot hold the write lock or exceed SQLite's limits.
const DOCUMENT_SQL: &str = "
    SELECT
        key,
        concat_ws(' ', description, suspect_info,
            (SELECT group_concat(body, ' ') FROM (
                SELECT body FROM submission_message
                WHERE submission_key = key ORDER BY position LIMIT 1000)),
            (SELECT group_concat(body, ' ') FROM internal_note WHERE submission_key = key),
            (SELECT group_concat(concat_ws(' ', destination, case_number, summary), ' ')
             FROM referral WHERE submission_key = key)),
        concat_ws(' ',
            'subject' || coalesce(category, complaint_type),
            'status' || status,
            'priority' || priority,
            coalesce(category, complaint_type) || status || priority,
            CASE WHEN status <> 'Closed' THEN 'viewOpen viewAssignee' || hex(assignee_id) END,
            CASE WHEN has_unread_update THEN 'viewUpdates' END)
    FROM submission";

pub(super) fn get_search_table(kind: SubmissionKind) -> &'static str {
    match kind {
        SubmissionKind::Tip => "tip_search",
        SubmissionKind::Complaint => "complaint_search",
    }
}

/// Indexes every change that was committed before the call. An empty queue costs no write.
pub async fn update_search_index(database: &Database) -> Result<(), DbErr> {
    for kind in SubmissionKind::iter() {
        while index_next_batch(database, kind).await? == INDEXING_BATCH_SIZE {}
    }
    Ok(())
}

/// Returns the number of submissions in the batch.
async fn index_next_batch(database: &Database, kind: SubmissionKind) -> Result<usize, DbErr> {
    let key_range = kind.get_key_range();
    let keys: Vec<i64> = search_queue::Entity::find()
        .filter(SubmissionKey.between(key_range.start, key_range.end - 1))
        .order_by_asc(SubmissionKey)
        .limit(INDEXING_BATCH_SIZE as u64)
        .into_tuple()
        .all(&database.reader)
        .await?;
    let (Some(&first_key), Some(&last_key)) = (keys.first(), keys.last()) else {
        return Ok(0);
    };
    let table = get_search_table(kind);
    let statements = [
        format!("DELETE FROM {table} WHERE rowid IN ({QUEUED_KEYS_SQL})"),
        format!(
            "INSERT INTO {table} (rowid, words, facets)
             {DOCUMENT_SQL} WHERE key IN ({QUEUED_KEYS_SQL})"
        ),
        "DELETE FROM search_queue WHERE submission_key BETWEEN ? AND ?".to_owned(),
    ];
    let transaction = database.begin_write().await?;
    for sql in statements {
        let values = [first_key.into(), last_key.into()];
        let statement = Statement::from_sql_and_values(DbBackend::Sqlite, sql, values);
        transaction.execute_raw(statement).await?;
    }
    transaction.commit().await?;
    Ok(keys.len())
}

/// FTS5 only marks a deleted row; its tokens stay until their segment is merged. This merges every
/// segment, as the `optimize` command would, but in steps between which other writes proceed.
pub(super) async fn compact_search_index(database: &Database) -> Result<(), DbErr> {
    update_search_index(database).await?;
    for table in SubmissionKind::iter().map(get_search_table) {
        // The first pass may only finish a merge that began before the deletion.
        for _ in 0..2 {
            // A negative page count starts a merge of all segments; a positive one continues it.
            let mut page_count = -MERGE_STEP_PAGE_COUNT;
            while merge_segments(database, table, page_count).await? {
                page_count = MERGE_STEP_PAGE_COUNT;
            }
        }
    }
    Ok(())
}

/// Returns whether there was anything to merge, which FTS5 reports as two or more changed rows.
async fn merge_segments(database: &Database, table: &str, page_count: i32) -> Result<bool, DbErr> {
    let transaction = database.begin_write().await?;
    let previous_total = count_total_changes(&transaction).await?;
    let command = format!("INSERT INTO {table} ({table}, rank) VALUES ('merge', {page_count})");
    transaction.execute_unprepared(&command).await?;
    let change_count = count_total_changes(&transaction).await? - previous_total;
    transaction.commit().await?;
    Ok(change_count >= 2)
}

async fn count_total_changes(transaction: &impl ConnectionTrait) -> Result<i64, DbErr> {
    let statement = Statement::from_string(DbBackend::Sqlite, "SELECT total_changes()");
    let row = transaction.query_one_raw(statement).await?;
    row.map_or(Ok(0), |row| row.try_get_by_index(0))
}
