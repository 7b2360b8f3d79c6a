//! Staff accounts, their sessions and the audit log.

use sea_orm_migration::{prelude::*, schema::*};

const APPEND_ONLY_TRIGGERS: &str = "
    CREATE TRIGGER audit_entry_refuse_update BEFORE UPDATE ON audit_entry
    BEGIN SELECT RAISE(ABORT, 'audit_entry is append-only'); END;

    CREATE TRIGGER audit_entry_refuse_delete BEFORE DELETE ON audit_entry
    BEGIN SELECT RAISE(ABORT, 'audit_entry is append-only'); END;";

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager.create_table(define_member_table()).await?;
        manager.create_table(define_session_table()).await?;
        manager.create_table(define_audit_table()).await?;
        let indexes = [
            define_audit_index("actor_id"),
            define_audit_index("action"),
            define_audit_index("target")
                .col("actor_id")
                .col("action")
                .take(),
        ];
        for index in indexes {
            manager.create_index(index).await?;
        }
        let connection = manager.get_connection();
        connection.execute_unprepared(APPEND_ONLY_TRIGGERS).await?;
        Ok(())
    }
}

fn define_member_table() -> TableCreateStatement {
    Table::create()
        .table("staff_member")
        .col(blob("id").primary_key())
        .col(text_uniq("email"))
        .col(text("name"))
        .col(text("role"))
        .col(boolean("is_disabled").default(false))
        .col(text("password_hash"))
        .col(boolean("is_password_temporary").default(false))
        .col(blob_null("totp_secret"))
        .col(integer_null("totp_last_step"))
        .col(text("recovery_code_hashes").default("[]"))
        .col(timestamp_with_time_zone_null("last_sign_in_at"))
        .col(timestamp_with_time_zone("created_at"))
        .take()
}

fn define_session_table() -> TableCreateStatement {
    Table::create()
        .table("staff_session")
        .col(text("token_hash").primary_key())
        .col(blob("staff_id"))
        .col(timestamp_with_time_zone("created_at"))
        .col(timestamp_with_time_zone("expires_at"))
        .foreign_key(
            ForeignKey::create()
                .from_col("staff_id")
                .to("staff_member", "id"),
        )
        .take()
}

fn define_audit_table() -> TableCreateStatement {
    Table::create()
        .table("audit_entry")
        .col(integer("id").primary_key())
        .col(timestamp_with_time_zone("created_at"))
        .col(blob_null("actor_id"))
        .col(text("action"))
        .col(text_null("target"))
        .col(text_null("detail"))
        .foreign_key(
            ForeignKey::create()
                .from_col("actor_id")
                .to("staff_member", "id"),
        )
        .take()
}

fn define_audit_index(first_column: &'static str) -> IndexCreateStatement {
    Index::create()
        .name(format!("audit_entry_by_{first_column}"))
        .table("audit_entry")
        .col(first_column)
        .take()
}
