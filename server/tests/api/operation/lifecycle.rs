//! Starting and stopping the server.

use std::fs;

use serde_json::json;
use tokio::io::AsyncWriteExt;

use super::slow_clients::{begin_request, read_until_closed};
use crate::support::{
    TestApp,
    process::ServerProcess,
    submissions::{build_tip_off, start_with_tip_off},
    wait_until,
};

/// Returns the error message of a start with this variable.
async fn fail_to_start(app: &TestApp, name: &str, value: &str) -> String {
    let output = app
        .create_command(&["serve"])
        .env(name, value)
        .output()
        .await
        .unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn a_wrong_secret_key_stops_the_server_and_changes_nothing() {
    let (app, _citizen, _receipt) = start_with_tip_off().await;
    app.state.shut_down().await.unwrap();
    let database_path = app.directory.path().join("qapha.db");
    let content_before = fs::read(&database_path).unwrap();

    let message = fail_to_start(&app, "SECRET_KEY", &"ab".repeat(32)).await;

    assert!(
        message.contains("SECRET_KEY differs from the key that created it"),
        "{message}"
    );
    assert!(fs::read(&database_path).unwrap() == content_before);
}

#[tokio::test]
async fn a_wrong_secret_key_after_a_crash_loses_nothing() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::start(&app).await;
    let receipt = server
        .create_client()
        .sign_in_anonymously()
        .await
        .send_tip_off(json!({}))
        .await;
    server.child.kill().await.unwrap();

    fail_to_start(&app, "SECRET_KEY", &"ab".repeat(32)).await;

    let server = ServerProcess::start(&app).await;
    let citizen = server.create_client().sign_in_anonymously().await;
    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_bad_setting_is_named_without_its_value() {
    let app = TestApp::start().await;

    for name in [
        "SECRET_KEY",
        "BIND_ADDRESS",
        "RATE_LIMIT_PER_MINUTE",
        "TRUSTED_PROXIES",
        "STAFF_TOTP_REQUIRED",
    ] {
        let message = fail_to_start(&app, name, "not-a-value").await;

        assert!(message.contains(&format!("{name} is invalid")), "{message}");
        assert!(!message.contains("not-a-value"), "{message}");
    }
}

#[tokio::test]
async fn there_is_no_default_secret_key() {
    let app = TestApp::start().await;

    assert!(
        fail_to_start(&app, "SECRET_KEY", "")
            .await
            .contains("SECRET_KEY is not set")
    );
}

#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::start(&app).await;
    let body = build_tip_off(json!({})).to_string();
    let mut stream = begin_request(&server, "/tipoffs", "application/json", body.len()).await;

    server.send_sigterm();
    wait_until(async || server.read_log().contains("shutting down")).await;
    stream.write_all(body.as_bytes()).await.unwrap();

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 201"));
    assert!(server.child.wait().await.unwrap().success());
    assert!(!app.directory.path().join("qapha.db-wal").exists());
}

#[tokio::test]
async fn commits_are_durable_and_deletions_overwrite() {
    let app = TestApp::start().await;

    for (pragma, expected) in [
        ("journal_mode", "wal"),
        ("synchronous", "2"),
        ("secure_delete", "1"),
        ("foreign_keys", "1"),
    ] {
        let sql = format!("SELECT CAST({pragma} AS text) FROM pragma_{pragma}");

        assert_eq!(app.query_texts(&sql).await, [expected], "{pragma}");
    }
}
