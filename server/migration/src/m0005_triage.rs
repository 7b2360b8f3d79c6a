//! Notes, referrals and the derived data that keeps the inbox's cost independent of its size.

use sea_orm_migration::{prelude::*, schema::*};

/// `services::triage::filter` repeats the expressions and conditions of the first three. They end
/// with `created_at`, so that a date filter reads no table row.
const INDEXES: &str = "
    CREATE INDEX submission_by_subject
    ON submission (kind, coalesce(category, complaint_type), status, priority, key, created_at);

    CREATE INDEX open_submission_by_assignee
    ON submission (
        assignee_id, kind, coalesce(category, complaint_type), status, priority, key, created_at
    )
    WHERE status <> 'Closed';

    CREATE INDEX updated_submission_by_subject
    ON submission (kind, coalesce(category, complaint_type), status, priority, key, created_at)
    WHERE has_unread_update = 1;

    CREATE INDEX submission_by_person ON submission (person_of_interest_id)
    WHERE person_of_interest_id IS NOT NULL;

    CREATE INDEX submission_by_original ON submission (duplicate_of_id)
    WHERE duplicate_of_id IS NOT NULL;

    CREATE INDEX submission_by_closure ON submission (legal_hold, closed_at)
    WHERE closed_at IS NOT NULL;";

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = [
            define_note_table(),
            define_referral_table(),
            define_template_table(),
            define_retention_table(),
            define_count_table(),
            define_day_table(),
            define_search_queue_table(),
        ];
        for table in tables {
            manager.create_table(table).await?;
        }
        let statements = [
            INDEXES,
            // In a shared index the segments would show which tip-offs arrived with a complaint.
            &define_search_table("tip_search"),
            &define_search_table("complaint_search"),
            &define_triggers(),
            "INSERT INTO retention_policy (id) VALUES (1)",
        ];
        for statement in statements {
            manager
                .get_connection()
                .execute_unprepared(statement)
                .await?;
        }
        Ok(())
    }
}

/// A table of rows that staff add to a submission and that are deleted with it.
fn define_staff_entry_table(name: &'static str) -> TableCreateStatement {
    Table::create()
        .table(name)
        .col(integer("submission_key"))
        .col(blob("id"))
        .col(blob("staff_id"))
        .col(timestamp_with_time_zone("created_at"))
        .primary_key(Index::create().col("submission_key").col("id"))
        .foreign_key(
            ForeignKey::create()
                .from_col("submission_key")
                .to("submission", "key")
                .on_delete(ForeignKeyAction::Cascade),
        )
        .extra("WITHOUT ROWID")
        .take()
}

fn define_note_table() -> TableCreateStatement {
    define_staff_entry_table("internal_note")
        .col(integer("preceding_message_count"))
        .col(text("body"))
        .take()
}

fn define_referral_table() -> TableCreateStatement {
    define_staff_entry_table("referral")
        .col(text("destination"))
        .col(text_null("case_number"))
        .col(text("photo_ids"))
        .col(text("summary"))
        .take()
}

fn define_template_table() -> TableCreateStatement {
    Table::create()
        .table("reply_template")
        .col(blob("id").primary_key())
        .col(text("title"))
        .col(text("body"))
        .take()
}

fn define_retention_table() -> TableCreateStatement {
    Table::create()
        .table("retention_policy")
        .col(integer("id").primary_key())
        .col(integer_null("retention_days"))
        .col(boolean("is_compaction_pending").default(false))
        .take()
}

fn define_count_table() -> TableCreateStatement {
    Table::create()
        .table("inbox_count")
        .col(text("kind"))
        .col(text("subject"))
        .col(boolean("is_closed"))
        .col(blob("assignee_id"))
        .col(integer("submission_count"))
        .col(integer("unread_count"))
        .col(integer("change_count"))
        .primary_key(
            Index::create()
                .col("kind")
                .col("subject")
                .col("is_closed")
                .col("assignee_id"),
        )
        .extra("WITHOUT ROWID")
        .take()
}

fn define_day_table() -> TableCreateStatement {
    Table::create()
        .table("intake_day")
        .col(text("kind"))
        .col(date("day"))
        .col(integer("first_key"))
        .col(integer("last_key"))
        .primary_key(Index::create().col("kind").col("day"))
        .extra("WITHOUT ROWID")
        .take()
}

fn define_search_queue_table() -> TableCreateStatement {
    Table::create()
        .table("search_queue")
        .col(integer("submission_key").primary_key())
        .take()
}

/// A contentless index: it stores tokens but no copy of the text. Its pages are small because a
/// newest-first search decodes a whole page for each seek.
fn define_search_table(name: &str) -> String {
    format!(
        "CREATE VIRTUAL TABLE {name} USING fts5(
            words, facets,
            content = '', contentless_delete = 1,
            tokenize = 'porter unicode61 remove_diacritics 2'
        );
        INSERT INTO {name} ({name}, rank) VALUES ('pgsz', 1000);"
    )
}

fn define_triggers() -> String {
    let add_new_row = build_bookkeeping_sql("NEW", 1);
    let remove_old_row = build_bookkeeping_sql("OLD", -1);
    let extend_day = "
        INSERT INTO intake_day VALUES (NEW.kind, date(NEW.created_at, '+2 hours'), NEW.key, NEW.key)
        ON CONFLICT DO UPDATE
        SET first_key = min(first_key, NEW.key), last_key = max(last_key, NEW.key)
        WHERE NEW.key NOT BETWEEN first_key AND last_key;";
    format!(
        "CREATE TRIGGER submission_after_insert AFTER INSERT ON submission BEGIN
            {add_new_row}
            {extend_day}
        END;

        CREATE TRIGGER submission_after_update AFTER UPDATE ON submission BEGIN
            {remove_old_row}
            {add_new_row}
            {extend_day}
        END;

        CREATE TRIGGER submission_after_delete AFTER DELETE ON submission BEGIN
            {remove_old_row}
        END;"
    )
}

/// Adds `delta` to the counts of the trigger's `row` and queues the row for indexing.
fn build_bookkeeping_sql(row: &str, delta: i32) -> String {
    format!(
        "INSERT INTO inbox_count
        VALUES (
            {row}.kind, coalesce({row}.category, {row}.complaint_type), {row}.status = 'Closed',
            coalesce({row}.assignee_id, zeroblob(16)), {delta}, {delta} * {row}.has_unread_update, 1
        )
        ON CONFLICT DO UPDATE SET
            submission_count = submission_count + excluded.submission_count,
            unread_count = unread_count + excluded.unread_count,
            change_count = change_count + 1;
        INSERT INTO search_queue VALUES ({row}.key) ON CONFLICT DO NOTHING;"
    )
}
