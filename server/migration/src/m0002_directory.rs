//! The station directory and the crime statistics.

use sea_orm_migration::{prelude::*, schema::*};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = [
            define_station_table(),
            define_region_table(),
            define_category_table(),
            define_revision_table(),
            define_count_table(),
        ];
        for table in tables {
            manager.create_table(table).await?;
        }
        Ok(())
    }
}

fn define_station_table() -> TableCreateStatement {
    Table::create()
        .table("station")
        .col(blob("id").primary_key())
        .col(text("name"))
        .col(text("name_key"))
        .col(text("kind"))
        .col(text("province"))
        .col(text_null("address"))
        .col(text("address_key"))
        .col(double("lat"))
        .col(double("lng"))
        .col(text("phones"))
        .col(text_null("hours"))
        .col(text("services"))
        .col(boolean("has_victim_support"))
        .col(boolean("is_retired"))
        .col(timestamp_with_time_zone("updated_at"))
        .index(Index::create().unique().col("name_key").col("province"))
        .take()
}

fn define_region_table() -> TableCreateStatement {
    Table::create()
        .table("stat_region")
        .col(integer("id").primary_key())
        .col(text("level"))
        .col(text("key"))
        .col(text("name"))
        .col(text_null("province"))
        .index(
            Index::create()
                .unique()
                .col("level")
                .col("key")
                .col("province"),
        )
        .take()
}

fn define_category_table() -> TableCreateStatement {
    Table::create()
        .table("stat_category")
        .col(integer("id").primary_key())
        .col(text_uniq("key"))
        .col(text("name"))
        .take()
}

fn define_revision_table() -> TableCreateStatement {
    Table::create()
        .table("stat_revision")
        .col(pk_auto("id"))
        .col(text("source"))
        .col(date("published_at"))
        .col(boolean("is_committed"))
        .col(boolean("is_pruned"))
        .take()
}

fn define_count_table() -> TableCreateStatement {
    let mut table = Table::create()
        .table("crime_count")
        .col(integer("region_id"))
        .col(integer("category_id"))
        .col(integer("period"))
        .col(integer("revision_id"))
        .col(integer("value"))
        .col(boolean("is_sum"))
        .primary_key(
            Index::create()
                .col("region_id")
                .col("category_id")
                .col("period")
                .col("revision_id"),
        )
        .extra("WITHOUT ROWID")
        .take();
    for (column, parent) in [
        ("region_id", "stat_region"),
        ("category_id", "stat_category"),
        ("revision_id", "stat_revision"),
    ] {
        table.foreign_key(
            ForeignKey::create()
                .from("crime_count", column)
                .to(parent, "id"),
        );
    }
    table
}
