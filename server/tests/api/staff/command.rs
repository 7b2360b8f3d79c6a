use std::process::{Output, Stdio};

use qapha_server::services::staff::members::list_members;
use tokio::io::AsyncWriteExt;

use crate::support::{TestApp, staff::STAFF_PASSWORD};

const EMAIL: &str = "first@qapha.test";

async fn run_staff_create(app: &TestApp, input: &str) -> Output {
    let mut child = app
        .create_command(&["staff", "create", "--email", EMAIL, "--role", "admin"])
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .spawn()
        .unwrap();
    child
        .stdin
        .take()
        .unwrap()
        .write_all(input.as_bytes())
        .await
        .unwrap();
    child.wait_with_output().await.unwrap()
}

#[tokio::test]
async fn the_created_account_signs_in_without_the_line_ending() {
    let app = TestApp::start().await;

    let output = run_staff_create(&app, &format!("{STAFF_PASSWORD}\r\n")).await;

    assert!(output.status.success());
    let admin = app.sign_in(EMAIL, STAFF_PASSWORD).await;
    admin.get("/staff/members").await.expect_status(200);
}

#[tokio::test]
async fn the_password_is_stored_as_an_argon2id_hash() {
    let app = TestApp::start().await;

    run_staff_create(&app, STAFF_PASSWORD).await;

    let members = list_members(&app.state.database.reader).await.unwrap();
    assert!(
        members[0]
            .password_hash
            .starts_with("$argon2id$v=19$m=33792,t=2,p=1$")
    );
}

#[tokio::test]
async fn a_short_password_leaves_the_database_without_any_account() {
    let app = TestApp::start().await;

    let output = run_staff_create(&app, "short\n").await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("password (TooShort)"));
    assert_eq!(list_members(&app.state.database.reader).await.unwrap(), []);
}

#[tokio::test]
async fn an_existing_account_is_not_overwritten() {
    let app = TestApp::start().await;
    run_staff_create(&app, STAFF_PASSWORD).await;

    let output = run_staff_create(&app, "another long password").await;

    assert!(String::from_utf8_lossy(&output.stderr).contains("already exists"));
    app.attempt_sign_in(EMAIL, STAFF_PASSWORD)
        .await
        .expect_status(201);
}
