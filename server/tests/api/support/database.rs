//! Direct access to a test's database, as someone who holds the file and its key has.

use std::collections::BTreeMap;

use sea_orm::{ConnectionTrait, DbBackend, Statement};

use super::TestApp;

/// Each value as an SQL literal, by `table.column`.
pub type StoredRow = BTreeMap<String, String>;

impl TestApp {
    pub async fn execute_sql(&self, sql: &str) {
        self.state
            .database
            .writer
            .execute_unprepared(sql)
            .await
            .unwrap();
    }

    /// Returns the first column of each row, which must be text.
    pub async fn query_texts(&self, sql: &str) -> Vec<String> {
        let statement = Statement::from_string(DbBackend::Sqlite, sql);
        let rows = self
            .state
            .database
            .reader
            .query_all_raw(statement)
            .await
            .unwrap();
        rows.iter()
            .map(|row| row.try_get_by_index(0).unwrap())
            .collect()
    }

    pub async fn count_rows(&self, table: &str) -> usize {
        self.query_texts(&format!("SELECT '' FROM {table}"))
            .await
            .len()
    }

    pub async fn list_columns(&self, table: &str) -> Vec<String> {
        self.query_texts(&format!("SELECT name FROM pragma_table_xinfo('{table}')"))
            .await
    }

    /// Every row of every table, with hidden rowids and the internal tables of search indexes.
    pub async fn dump_rows(&self) -> Vec<StoredRow> {
        let tables = "SELECT name FROM pragma_table_list WHERE type IN ('table', 'shadow') AND name NOT LIKE '%schema'";
        let rowid_tables = self.query_texts(&format!("{tables} AND NOT wr")).await;
        let mut rows = Vec::new();
        for table in self.query_texts(tables).await {
            let mut columns = self.list_columns(&table).await;
            if rowid_tables.contains(&table) {
                columns.push("rowid".to_owned());
            }
            let pairs: Vec<_> = columns
                .iter()
                .map(|column| format!("'{table}.{column}', quote([{column}])"))
                .collect();
            let sql = format!("SELECT json_object({}) FROM [{table}]", pairs.join(", "));
            for json in self.query_texts(&sql).await {
                rows.push(serde_json::from_str(&json).unwrap());
            }
        }
        rows
    }
}

pub fn contains_bytes(content: &[u8], pattern: &[u8]) -> bool {
    content
        .windows(pattern.len())
        .any(|window| window == pattern)
}
