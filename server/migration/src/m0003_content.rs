//! What staff publish, device profiles and the push outbox.

use sea_orm_migration::{prelude::*, schema::*};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = [
            define_public_revision_table(),
            define_content_image_table(),
            define_person_table(),
            define_alert_table(),
            define_social_channel_table(),
            define_profile_table(),
            define_push_job_table(),
        ];
        for table in tables {
            manager.create_table(table).await?;
        }
        for index in define_content_indexes() {
            manager.create_index(index).await?;
        }
        for index in define_profile_indexes() {
            manager.create_index(index).await?;
        }
        Ok(())
    }
}

fn define_public_revision_table() -> TableCreateStatement {
    Table::create()
        .table("public_revision")
        .col(integer("id").primary_key())
        .col(integer("revision"))
        .take()
}

fn define_content_image_table() -> TableCreateStatement {
    Table::create()
        .table("content_image")
        .col(blob("id").primary_key())
        .col(timestamp_with_time_zone("uploaded_at"))
        // The smaller blob comes first, so that reading it skips the pages of the larger one.
        .col(blob("thumbnail_jpeg"))
        .col(blob("full_jpeg"))
        .take()
}

fn define_image_foreign_key() -> ForeignKeyCreateStatement {
    ForeignKey::create()
        .from_col("image_id")
        .to("content_image", "id")
        .take()
}

fn define_person_table() -> TableCreateStatement {
    Table::create()
        .table("person_of_interest")
        .col(blob("id").primary_key())
        .col(text("kind"))
        .col(boolean("active"))
        .col(text("province"))
        .col(date("date_reported"))
        .col(text_null("name"))
        .col(text("search_text"))
        .col(blob("image_id"))
        .col(blob("station_id"))
        .col(text("case_number"))
        .col(integer("version"))
        .col(text("age_or_description"))
        .foreign_key(&mut define_image_foreign_key())
        .foreign_key(
            ForeignKey::create()
                .from_col("station_id")
                .to("station", "id"),
        )
        .take()
}

fn define_alert_table() -> TableCreateStatement {
    Table::create()
        .table("alert")
        .col(blob("id").primary_key())
        .col(text("module"))
        .col(text("alert_type"))
        .col(boolean("active"))
        .col(timestamp_with_time_zone("published_at"))
        .col(timestamp_with_time_zone_null("expires_at"))
        .col(text_null("province"))
        .col(blob_null("image_id"))
        .col(double_null("lat"))
        .col(double_null("lng"))
        .col(boolean("has_tip_off_form"))
        .col(integer("version"))
        .col(text("title"))
        .col(text("body"))
        .foreign_key(&mut define_image_foreign_key())
        .take()
}

fn define_social_channel_table() -> TableCreateStatement {
    Table::create()
        .table("social_channel")
        .col(blob("id").primary_key())
        .col(text("platform"))
        .col(text_uniq("handle_url"))
        .col(integer("position"))
        .take()
}

/// Has no rowid: insertion order would show which profile was saved beside a tip-off.
fn define_profile_table() -> TableCreateStatement {
    Table::create()
        .table("profile")
        .col(blob("id").primary_key())
        .col(boolean("notifications_on"))
        .col(integer("topic_mask"))
        .col(text_null("province"))
        .col(text_null("push_platform"))
        .col(text_null("push_token"))
        .col(text_null("display_name"))
        .col(text_null("phone"))
        .col(date("created_on"))
        .extra("WITHOUT ROWID")
        .take()
}

fn define_push_job_table() -> TableCreateStatement {
    Table::create()
        .table("push_job")
        .col(blob("alert_id").primary_key())
        .col(text("status"))
        .col(blob("last_profile_id"))
        .col(integer("recipient_count"))
        .col(integer("sent_count").default(0))
        .col(integer("failed_count").default(0))
        .col(integer("unregistered_count").default(0))
        .col(integer("failed_attempt_count").default(0))
        .col(timestamp_with_time_zone("next_attempt_at"))
        .col(text_null("relay_error"))
        .col(text_null("delivery_error"))
        .foreign_key(ForeignKey::create().from_col("alert_id").to("alert", "id"))
        .take()
}

fn define_index(table: &'static str, columns: &[&'static str]) -> IndexCreateStatement {
    let mut index = Index::create();
    index
        .name(format!("{table}_by_{}", columns[0]))
        .table(table);
    for column in columns {
        index.col(*column);
    }
    index
}

fn define_content_indexes() -> [IndexCreateStatement; 5] {
    [
        define_index("person_of_interest", &["active", "date_reported", "id"]),
        define_index("person_of_interest", &["image_id"]),
        define_index("alert", &["module", "published_at", "id"]),
        define_index("alert", &["image_id"]),
        define_index("push_job", &["status", "next_attempt_at"]),
    ]
}

fn define_profile_indexes() -> [IndexCreateStatement; 2] {
    let audience_columns = [
        "topic_mask",
        "notifications_on",
        "push_platform",
        "province",
    ];
    [
        define_index("profile", &["push_token"]).unique().take(),
        // Covers the count of an alert's recipients. No query can seek on its first column, so
        // SQLite keeps using the primary key for the cursor of a send.
        define_index("profile", &audience_columns),
    ]
}
