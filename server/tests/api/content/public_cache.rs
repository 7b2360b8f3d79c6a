use std::{
    io::read_to_string,
    sync::atomic::{AtomicUsize, Ordering},
};

use axum::{body::to_bytes, http::HeaderMap};
use flate2::read::GzDecoder;
use futures_util::future::join_all;
use qapha_server::{entities::content::alert, services::content::increment_public_revision};
use sea_orm::EntityTrait;
use serde_json::json;

use super::fixtures::start_with_publisher;
use crate::support::{TestApp, wait_until};

/// Returns the body that the cache serves for one fixed resource.
async fn read_cached_number(app: &TestApp, load: impl Future<Output = usize>) -> usize {
    let load = async { Ok(load.await) };
    let response = app
        .state
        .public_cache
        .serve_json(&HeaderMap::new(), "number", load)
        .await
        .unwrap();
    serde_json::from_slice(&to_bytes(response.into_body(), usize::MAX).await.unwrap()).unwrap()
}

#[tokio::test]
async fn each_encoding_decodes_to_the_same_json() {
    let (_app, client) = start_with_publisher().await;
    client.publish_alert(json!({})).await;

    let expected = client.get("/alerts").await.get_text();
    let gzip = client
        .with_header("accept-encoding", "gzip")
        .get("/alerts")
        .await;
    let brotli = client
        .with_header("accept-encoding", "br")
        .get("/alerts")
        .await;

    assert_eq!(
        read_to_string(GzDecoder::new(&*gzip.body)).unwrap(),
        expected
    );
    assert_eq!(
        read_to_string(brotli::Decompressor::new(&*brotli.body, 4096)).unwrap(),
        expected
    );
}

#[tokio::test]
async fn the_most_compact_accepted_encoding_is_chosen() {
    let app = TestApp::start().await;
    let cases = [
        ("gzip, deflate, br", Some("br")),
        ("br;q=0, GZIP;q=0.5", Some("gzip")),
        ("gzip; q=0.0", None),
        ("identity", None),
    ];

    for (accept_encoding, expected) in cases {
        let response = app
            .create_client()
            .with_header("accept-encoding", accept_encoding)
            .get("/social")
            .await;
        let encoding = response.headers.get("content-encoding");
        assert_eq!(encoding.map(|value| value.to_str().unwrap()), expected);
    }
}

#[tokio::test]
async fn an_etag_is_valid_until_its_own_list_changes() {
    let (app, publisher) = start_with_publisher().await;
    let path = "/alerts?module=alert";
    let citizen = app.create_client().with_header(
        "if-none-match",
        publisher.get(path).await.get_header("etag"),
    );

    publisher.publish_alert(json!({"module": "ehw"})).await;
    let unchanged = citizen.get(path).await;
    publisher.publish_alert(json!({"module": "alert"})).await;
    let changed = citizen.get(path).await;

    assert_eq!((unchanged.status, unchanged.body.len()), (304, 0));
    changed.expect_status(200);
}

#[tokio::test]
async fn a_search_is_kept_out_of_http_caches() {
    let app = TestApp::start().await;

    let response = app.create_client().get("/people?q=dlamini").await;

    assert_eq!(response.get_header("cache-control"), "no-store");
}

#[tokio::test]
async fn a_revision_incremented_by_another_process_invalidates_the_cache() {
    let (app, publisher) = start_with_publisher().await;
    publisher.publish_alert(json!({})).await;
    publisher.get("/alerts").await;
    let writer = &app.state.database.writer;
    alert::Entity::delete_many().exec(writer).await.unwrap();
    assert_eq!(
        publisher.collect_field("/alerts", "title").await,
        ["Road closed"]
    );

    increment_public_revision(writer).await.unwrap();

    wait_until(async || publisher.collect_field("/alerts", "title").await.is_empty()).await;
}

#[tokio::test]
async fn concurrent_misses_load_once() {
    let app = TestApp::start().await;
    let load_count = AtomicUsize::new(0);
    let load = async || load_count.fetch_add(1, Ordering::Relaxed);

    join_all((0..10).map(|_| read_cached_number(&app, load()))).await;

    assert_eq!(load_count.into_inner(), 1);
}

#[tokio::test]
async fn a_value_loaded_during_a_write_is_not_served_after_it() {
    let app = TestApp::start().await;
    let load_during_write = async {
        let transaction = app.state.database.begin_write().await.unwrap();
        app.state
            .public_cache
            .commit_write(transaction)
            .await
            .unwrap();
        1
    };
    read_cached_number(&app, load_during_write).await;

    assert_eq!(read_cached_number(&app, async { 2 }).await, 2);
}
