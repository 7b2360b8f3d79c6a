//! Temporary failures get 503 with `Retry-After`, and the same request succeeds afterwards.

use std::{convert::Infallible, sync::Arc};

use axum::body::{Body, Bytes};
use futures_util::{FutureExt, StreamExt, stream};
use qapha_server::{
    database::Database, http::limits::MAX_CONCURRENT_CITIZEN_WRITES,
    services::photos::MAX_PHOTO_BYTES,
};
use serde_json::json;
use tokio::{
    sync::{Mutex, OwnedMutexGuard, oneshot},
    task::JoinSet,
};

use crate::support::{
    TestApp, TestClient, TestResponse,
    submissions::{build_tip_off, start_with_tip_off},
};

#[track_caller]
fn assert_unavailable(response: &TestResponse) {
    response.expect_problem(503, "unavailable");
    assert_eq!(response.get_header("retry-after"), "5");
}

/// Occupies every hashing thread and queue slot until the guard is dropped.
async fn saturate_hashing_pool(app: &TestApp) -> OwnedMutexGuard<()> {
    let lock = Arc::new(Mutex::new(()));
    let guard = Arc::clone(&lock).lock_owned().await;
    let pool = &app.state.hashing_pool;
    for _ in 0..std::thread::available_parallelism().unwrap().get() {
        let lock = Arc::clone(&lock);
        let (start_sender, start_receiver) = oneshot::channel();
        let job = pool.run_job(move || {
            start_sender.send(()).unwrap();
            drop(lock.blocking_lock());
        });
        assert!(job.now_or_never().is_none());
        start_receiver.await.unwrap();
    }
    while pool.run_job(|| ()).now_or_never().is_none() {}
    guard
}

/// Sends requests whose bodies stall after `prefix`, and returns the first response.
async fn send_stalled_requests(
    client: &TestClient,
    path: &'static str,
    prefix: Bytes,
    request_count: usize,
) -> TestResponse {
    let mut requests = JoinSet::new();
    for _ in 0..request_count {
        let chunks = stream::iter([Ok::<_, Infallible>(prefix.clone())]).chain(stream::pending());
        let client = client.clone();
        requests.spawn(async move {
            client
                .send_request("POST", path, Body::from_stream(chunks))
                .await
        });
    }
    requests.join_next().await.unwrap().unwrap()
}

#[tokio::test]
async fn a_full_database_refuses_a_tip_off_and_accepts_its_retry() {
    let (app, citizen, _receipt) = start_with_tip_off().await;
    let tip_off = build_tip_off(json!({"description": "😀".repeat(2000)}));

    // SQLite raises a limit below the current size to that size, and then reports a full disk.
    app.execute_sql("PRAGMA max_page_count = 1").await;
    assert_unavailable(&citizen.post("/tipoffs", &tip_off).await);

    app.execute_sql("PRAGMA max_page_count = 100000").await;
    citizen.post("/tipoffs", &tip_off).await.expect_status(201);
    assert_eq!(app.count_rows("submission").await, 2);
}

#[tokio::test]
async fn a_locked_database_refuses_writes_and_still_serves_reads() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    let other_database = Database::open(&app.state.config).await.unwrap();

    let transaction = other_database.begin_write().await.unwrap();
    assert_unavailable(&citizen.send_update(&receipt, json!({})).await);
    assert_eq!(
        citizen.read_submission(&receipt).await["messages"],
        json!([])
    );

    transaction.rollback().await.unwrap();
    citizen
        .send_update(&receipt, json!({}))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_full_hashing_queue_refuses_tip_offs_and_still_serves_reads() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    let _guard = saturate_hashing_pool(&app).await;

    assert_unavailable(&citizen.post("/tipoffs", &build_tip_off(json!({}))).await);
    assert_eq!(citizen.read_submission(&receipt).await["id"], receipt["id"]);
}

#[tokio::test]
async fn a_recovery_refused_under_overload_is_not_counted() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    let _guard = saturate_hashing_pool(&app).await;

    assert_unavailable(&citizen.recover_submission(&receipt).await);
    assert_eq!(app.count_rows("recovery_attempt").await, 0);
}

#[tokio::test]
async fn an_unknown_ref_needs_a_hash_as_a_wrong_pin_does() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let _guard = saturate_hashing_pool(&app).await;

    assert_unavailable(
        &citizen
            .post("/recover", &json!({"ref": "TP000000", "pin": "123456"}))
            .await,
    );
}

#[tokio::test]
async fn a_write_over_the_concurrency_limit_is_refused() {
    let app = TestApp::start().await;
    let citizen = app
        .create_citizen()
        .await
        .with_header("content-type", "application/json");

    let request_count = MAX_CONCURRENT_CITIZEN_WRITES + 1;
    assert_unavailable(
        &send_stalled_requests(&citizen, "/tipoffs", "{".into(), request_count).await,
    );
}

#[tokio::test]
async fn an_upload_over_the_memory_budget_is_refused() {
    let app = TestApp::start().await;
    let citizen = app
        .create_citizen()
        .await
        .with_header("content-type", "multipart/form-data; boundary=b");
    let mut prefix = b"--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n".to_vec();
    prefix.resize(MAX_PHOTO_BYTES, 0);

    assert_unavailable(&send_stalled_requests(&citizen, "/media", prefix.into(), 13).await);
}
