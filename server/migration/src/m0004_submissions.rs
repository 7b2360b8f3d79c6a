//! Tip-offs, complaints and their threads. No table has an automatic rowid: insertion order would
//! link a named complaint to an anonymous tip-off sent from the same phone.

use sea_orm_migration::{prelude::*, schema::*};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = [
            define_submission_table(),
            define_status_event_table(),
            define_message_table(),
            define_photo_table(),
            define_photo_content_table(),
            define_recovery_attempt_table(),
        ];
        for table in tables {
            manager.create_table(table).await?;
        }
        // Serves both the deletion of a submission and the search for expired uploads.
        let photo_index = Index::create()
            .name("photo_by_submission")
            .table("photo")
            .col("submission_key")
            .take();
        manager.create_index(photo_index).await?;
        // Finds the replies of a thread without reading the citizen's updates between them.
        let reply_index = Index::create()
            .name("reply_by_submission")
            .table("submission_message")
            .col("submission_key")
            .col("position")
            .and_where(Expr::col("author").eq("staff"))
            .take();
        manager.create_index(reply_index).await
    }
}

fn define_submission_table() -> TableCreateStatement {
    Table::create()
        .table("submission")
        .col(integer("key").primary_key())
        .col(blob_uniq("id"))
        .col(text("kind"))
        .col(text_uniq("reference"))
        .col(text("pin_hash"))
        .col(blob("owner_uid"))
        .col(text("channel").default("app"))
        .col(text("status").default("Received"))
        .col(text_null("category"))
        .col(text_null("complaint_type"))
        .col(text("priority").default("normal"))
        .col(blob_null("assignee_id"))
        .col(boolean("has_unread_update").default(false))
        .col(integer("version").default(1))
        .col(text_null("close_reason"))
        .col(timestamp_with_time_zone_null("closed_at"))
        .col(boolean("legal_hold").default(false))
        .col(blob_null("duplicate_of_id"))
        .col(timestamp_with_time_zone_null("first_reply_at"))
        .col(timestamp_with_time_zone("created_at"))
        .col(timestamp_with_time_zone("updated_at"))
        .col(boolean("anonymous"))
        .col(text_null("reporter_name"))
        .col(text_null("reporter_phone"))
        .col(text_null("reporter_email"))
        .col(blob_null("station_id"))
        .col(date_null("incident_date"))
        .col(timestamp_with_time_zone_null("incident_at"))
        .col(double_null("lat"))
        .col(double_null("lng"))
        .col(blob_null("person_of_interest_id"))
        .col(text("photo_ids").default("[]"))
        // Long text comes last, so that a filter on the other columns reads no overflow page.
        .col(text("description"))
        .col(text_null("suspect_info"))
        .foreign_key(
            ForeignKey::create()
                .from_col("duplicate_of_id")
                .to("submission", "id")
                .on_delete(ForeignKeyAction::SetNull),
        )
        .take()
}

fn define_submission_foreign_key() -> ForeignKeyCreateStatement {
    ForeignKey::create()
        .from_col("submission_key")
        .to("submission", "key")
        .on_delete(ForeignKeyAction::Cascade)
        .take()
}

/// A table of rows that are ordered within their submission only.
fn define_thread_table(name: &'static str) -> TableCreateStatement {
    Table::create()
        .table(name)
        .col(integer("submission_key"))
        .col(integer("position"))
        .col(timestamp_with_time_zone("created_at"))
        .primary_key(Index::create().col("submission_key").col("position"))
        .foreign_key(&mut define_submission_foreign_key())
        .extra("WITHOUT ROWID")
        .take()
}

fn define_status_event_table() -> TableCreateStatement {
    define_thread_table("status_event")
        .col(text("status"))
        .take()
}

fn define_message_table() -> TableCreateStatement {
    define_thread_table("submission_message")
        .col(blob("id"))
        .col(text("author"))
        .col(blob_null("staff_id"))
        .col(blob_null("photo_id"))
        .col(text("body"))
        .index(Index::create().unique().col("submission_key").col("id"))
        .take()
}

fn define_photo_table() -> TableCreateStatement {
    Table::create()
        .table("photo")
        .col(blob("id").primary_key())
        .col(integer_null("submission_key"))
        .col(blob_null("owner_uid"))
        .col(timestamp_with_time_zone_null("expires_at"))
        .foreign_key(&mut define_submission_foreign_key())
        .extra("WITHOUT ROWID")
        .take()
}

fn define_photo_content_table() -> TableCreateStatement {
    Table::create()
        .table("photo_content")
        .col(integer("key").primary_key())
        .col(blob_uniq("photo_id"))
        .col(blob("jpeg"))
        .foreign_key(
            ForeignKey::create()
                .from_col("photo_id")
                .to("photo", "id")
                .on_delete(ForeignKeyAction::Cascade),
        )
        .take()
}

fn define_recovery_attempt_table() -> TableCreateStatement {
    Table::create()
        .table("recovery_attempt")
        .col(text("reference"))
        .col(blob("id"))
        .col(timestamp_with_time_zone("attempted_at"))
        .primary_key(Index::create().col("reference").col("id"))
        .extra("WITHOUT ROWID")
        .take()
}
