//! An import in another process, observed between two of its transactions.

use std::process::Stdio;

use qapha_server::entities::stats::{crime_count, stat_revision};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, EntityTrait, PaginatorTrait, QueryFilter,
};
use serde_json::json;
use tokio::process::Child;

use super::support::{STATION_COUNTS, TestPublisher};
use crate::support::wait_until;

/// 200,000 counts, which take ten transactions, starting with a changed count for Karee.
fn build_large_table() -> String {
    let periods: String = (1925..2025)
        .map(|year| format!(",{year}/{}", year + 1))
        .collect();
    let names = ["Karee".to_owned()]
        .into_iter()
        .chain((1..2_000).map(|index| format!("Station {index}")));
    let rows: String = names
        .map(|name| format!("{name},Murder{}\n", ",1".repeat(100)))
        .collect();
    format!("Station,Category{periods}\n{rows}")
}

async fn count_uncommitted_rows(connection: &impl ConnectionTrait) -> u64 {
    let rows = crime_count::Entity::find().inner_join(stat_revision::Entity);
    rows.filter(stat_revision::Column::IsCommitted.eq(false))
        .count(connection)
        .await
        .unwrap()
}

/// Returns the partly finished import, and the write transaction that keeps it from continuing.
/// Obtaining that transaction is possible only because the import releases the write lock.
async fn start_blocked_import(publisher: &TestPublisher) -> (Child, DatabaseTransaction) {
    let mut child = publisher
        .create_command("stats", build_large_table())
        .stdout(Stdio::null())
        .spawn()
        .unwrap();
    // SQLite's own wait polls too rarely to be sure of finding a pause.
    let database = &publisher.app.state.database;
    database
        .writer
        .execute_unprepared("PRAGMA busy_timeout = 0")
        .await
        .unwrap();
    let mut blocking_transaction = None;
    wait_until(async || {
        assert!(
            child.try_wait().unwrap().is_none(),
            "the import never released the write lock"
        );
        let Ok(transaction) = database.begin_write().await else {
            return false;
        };
        let has_started = count_uncommitted_rows(&transaction).await > 0;
        blocking_transaction = has_started.then_some(transaction);
        has_started
    })
    .await;
    let transaction = blocking_transaction.unwrap();
    transaction
        .execute_unprepared("PRAGMA busy_timeout = 5000")
        .await
        .unwrap();
    (child, transaction)
}

async fn kill_import(publisher: &TestPublisher) {
    let (mut child, transaction) = start_blocked_import(publisher).await;
    child.kill().await.unwrap();
    transaction.rollback().await.unwrap();
}

#[tokio::test]
async fn killed_import_changes_nothing() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats(STATION_COUNTS).await;
    kill_import(&publisher).await;

    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2023/24: 10", "2024/25: 8"]
    );
    assert_eq!(
        publisher
            .list_names("/stats/regions?regionLevel=station")
            .await,
        ["Karee", "Marula", "Protea"]
    );
}

#[tokio::test]
async fn next_import_deletes_the_rows_of_a_killed_one() {
    let publisher = TestPublisher::start().await;
    kill_import(&publisher).await;
    publisher.import_stats(STATION_COUNTS).await;

    assert_eq!(
        count_uncommitted_rows(&publisher.app.state.database.reader).await,
        0
    );
    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2023/24: 10", "2024/25: 8"]
    );
}

#[tokio::test]
async fn tip_off_is_accepted_during_an_import() {
    let publisher = TestPublisher::start().await;
    let (mut child, transaction) = start_blocked_import(&publisher).await;
    transaction.rollback().await.unwrap();

    let receipt = publisher
        .app
        .create_citizen()
        .await
        .send_tip_off(json!({}))
        .await;

    assert_eq!(receipt["status"], "Received");
    assert!(child.wait().await.unwrap().success());
}

#[tokio::test]
async fn second_import_waits_for_the_first() {
    let publisher = TestPublisher::start().await;
    let (mut child, transaction) = start_blocked_import(&publisher).await;
    transaction.rollback().await.unwrap();

    publisher.import_stats(STATION_COUNTS).await;

    assert!(child.wait().await.unwrap().success());
    let series = publisher.get_murders("station", "Karee").await;
    assert_eq!(series[97..], ["2022/23: 1", "2023/24: 10", "2024/25: 8"]);
}
