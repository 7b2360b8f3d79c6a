use std::{fs::File, path::Path};

use anyhow::{Context, ensure};
use sea_orm::{ConnectionTrait, DbBackend, Statement};
use tempfile::NamedTempFile;

use crate::{config::Config, database::Database};

pub async fn run_command(output_file: &Path) -> anyhow::Result<()> {
    let name = output_file.display();
    ensure!(!output_file.exists(), "OUTPUT_FILE {name} already exists");
    let config = Config::from_environment()?;
    let database = Database::open(&config).await?;
    let result = write_backup(&database, &std::path::absolute(output_file)?).await;
    database.close().await?;
    result.with_context(|| format!("cannot write OUTPUT_FILE {name}"))?;
    println!("Wrote {name}, a copy of {}", config.database_url);
    Ok(())
}

/// The copy gets its name only when it is complete and on disk.
async fn write_backup(database: &Database, output_file: &Path) -> anyhow::Result<()> {
    let output_directory = output_file.parent().context("it has no parent directory")?;
    let temporary_file = NamedTempFile::new_in(output_directory)?;
    let temporary_path = temporary_file
        .path()
        .to_str()
        .context("its path is not UTF-8")?;
    // Reads one snapshot without blocking the server. SQLCipher encrypts the copy with the same key.
    let statement =
        Statement::from_sql_and_values(DbBackend::Sqlite, "VACUUM INTO ?", [temporary_path.into()]);
    database.writer.execute_raw(statement).await?;
    temporary_file.as_file().sync_all()?;
    temporary_file.persist_noclobber(output_file)?;
    Ok(File::open(output_directory)?.sync_all()?)
}
