//! The encrypted SQLite database: a pool of readers and one writer.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use libsqlite3_sys::SQLITE_NOTADB;
use qapha_migration::{Migrator, MigratorTrait};
use sea_orm::{
    ConnectOptions, ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbBackend, DbErr,
    RuntimeErr, SqliteTransactionMode, Statement, TransactionOptions, TransactionTrait,
    sqlx::sqlite::{SqliteJournalMode, SqliteSynchronous},
};

use crate::{config::Config, sqlite_options};

const READER_COUNT: u32 = 8;
const READER_CACHE_KIB: u32 = 2000;
/// Holds the interior pages that a write passes through at a million submissions.
const WRITER_CACHE_KIB: u32 = 8000;
/// Maximum wait for a lock that another process holds.
const BUSY_TIMEOUT: Duration = Duration::from_secs(5);
/// Maximum wait for a connection. With `BUSY_TIMEOUT` it stays under the app's 15 s timeout.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Clone)]
pub struct Database {
    /// Read-only connections, which never wait for the writer.
    pub reader: DatabaseConnection,
    /// One connection. A task that holds a transaction must not use this field as well.
    pub writer: DatabaseConnection,
}

#[derive(Clone, Copy)]
enum Access {
    Read,
    Write,
}

impl Database {
    /// Creates the database if it is missing and runs pending migrations.
    pub async fn open(config: &Config) -> anyhow::Result<Self> {
        sqlite_options::disable_memory_statistics();
        let writer = connect_pool(config, Access::Write).await?;
        check_cipher_support(&writer).await?;
        let reader = connect_pool(config, Access::Read).await?;
        let database = Self { reader, writer };
        database
            .run_migrations()
            .await
            .context("cannot migrate the database")?;
        Ok(database)
    }

    /// Takes the write lock at once: a deferred transaction that reads and then writes fails
    /// without waiting when another process has written in between.
    pub async fn begin_write(&self) -> Result<DatabaseTransaction, DbErr> {
        let options = TransactionOptions {
            sqlite_transaction_mode: Some(SqliteTransactionMode::Immediate),
            ..Default::default()
        };
        self.writer.begin_with_options(options).await
    }

    /// Closes the writer last, which merges the write-ahead log into the database file.
    pub async fn close(&self) -> Result<(), DbErr> {
        self.reader.close_by_ref().await?;
        self.writer.close_by_ref().await
    }

    async fn run_migrations(&self) -> Result<(), DbErr> {
        // Checked without the write lock, which a busy server may hold.
        if Migrator::get_pending_migrations(&self.writer)
            .await?
            .is_empty()
        {
            return Ok(());
        }
        let transaction = self.begin_write().await?;
        Migrator::up(&transaction, None).await?;
        transaction.commit().await
    }
}

async fn connect_pool(config: &Config, access: Access) -> anyhow::Result<DatabaseConnection> {
    let url = &config.database_url;
    let key = hex::encode(config.secret_key.derive_key("database"));
    let (connection_count, query_only, cache_kib) = match access {
        Access::Read => (READER_COUNT, "ON", READER_CACHE_KIB),
        Access::Write => (1, "OFF", WRITER_CACHE_KIB),
    };
    let mut options = ConnectOptions::new(url);
    options
        .sqlcipher_key(format!("\"x'{key}'\""))
        .min_connections(1)
        .max_connections(connection_count)
        .max_lifetime(None)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .sqlx_logging(false)
        .record_stmt_in_spans(false)
        .map_sqlx_sqlite_pool_opts(|options| {
            options.after_connect(|connection, _| {
                Box::pin(sqlite_options::enable_stable_query_plans(connection))
            })
        })
        .map_sqlx_sqlite_opts(move |options| {
            options
                .create_if_missing(true)
                .journal_mode(SqliteJournalMode::Wal)
                .synchronous(SqliteSynchronous::Full)
                .foreign_keys(true)
                .busy_timeout(BUSY_TIMEOUT)
                .pragma("secure_delete", "ON")
                // SQLCipher does not encrypt temporary files.
                .pragma("temp_store", "MEMORY")
                .pragma("cache_size", format!("-{cache_kib}"))
                .pragma("query_only", query_only)
        });
    sea_orm::Database::connect(options)
        .await
        .map_err(|error| match get_sqlite_code(&error) {
            Some(SQLITE_NOTADB) => anyhow!(
                "cannot decrypt {url}: SECRET_KEY differs from the key that created it, \
                 or the file is not a Qapha database"
            ),
            _ => anyhow!("cannot open DATABASE_URL {url}: {error}"),
        })
}

/// Plain SQLite ignores `PRAGMA key` and would store everything unencrypted.
async fn check_cipher_support(connection: &DatabaseConnection) -> anyhow::Result<()> {
    let statement = Statement::from_string(DbBackend::Sqlite, "PRAGMA cipher_version");
    let version = connection.query_one_raw(statement).await?;
    ensure!(
        version.is_some(),
        "this build links SQLite without SQLCipher"
    );
    Ok(())
}

/// Returns SQLite's primary result code, such as `SQLITE_BUSY`.
pub fn get_sqlite_code(error: &DbErr) -> Option<i32> {
    let (DbErr::Conn(cause) | DbErr::Exec(cause) | DbErr::Query(cause)) = error else {
        return None;
    };
    let RuntimeErr::SqlxError(cause) = cause else {
        return None;
    };
    let extended_code: i32 = cause.as_database_error()?.code()?.parse().ok()?;
    Some(extended_code & 0xff)
}
