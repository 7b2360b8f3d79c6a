use std::{fs, process::Output};

use serde_json::json;

use crate::support::{
    TestApp, database::contains_bytes, process::ServerProcess, submissions::start_with_tip_off,
};

async fn run_backup(app: &TestApp) -> Output {
    let mut command = app.create_command(&["backup", "backup.db"]);
    command.current_dir(&app.directory).output().await.unwrap()
}

fn read_backup(app: &TestApp) -> Vec<u8> {
    fs::read(app.directory.path().join("backup.db")).unwrap()
}

#[tokio::test]
async fn a_backup_of_a_running_server_restores_a_tip_off_with_its_photo_and_pin() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app).await;
    let citizen = server.create_client().sign_in_anonymously().await;
    let photo_id = citizen.upload_photo().await;
    let receipt = citizen.send_tip_off(json!({"photoIds": [photo_id]})).await;

    let output = run_backup(&app).await;

    assert!(output.status.success(), "{output:?}");
    let mut command = app.create_command(&["serve"]);
    command
        .current_dir(&app.directory)
        .env("DATABASE_URL", "sqlite://backup.db");
    let restored_server = ServerProcess::start_command(&app, &mut command).await;
    let new_owner = restored_server.create_client().sign_in_anonymously().await;
    new_owner
        .recover_submission(&receipt)
        .await
        .expect_status(200);
    let photo_path = format!("/media/{photo_id}");
    assert_eq!(
        new_owner.get(&photo_path).await.body,
        citizen.get(&photo_path).await.body
    );
}

#[tokio::test]
async fn a_backup_is_encrypted() {
    let (app, _citizen, receipt) = start_with_tip_off().await;

    run_backup(&app).await;

    for plaintext in ["SQLite format", receipt["ref"].as_str().unwrap()] {
        assert!(
            !contains_bytes(&read_backup(&app), plaintext.as_bytes()),
            "{plaintext}"
        );
    }
}

#[tokio::test]
async fn a_backup_does_not_need_the_write_lock() {
    let app = TestApp::start().await;
    let _transaction = app.state.database.begin_write().await.unwrap();

    let output = run_backup(&app).await;

    assert!(output.status.success(), "{output:?}");
}

#[tokio::test]
async fn an_existing_file_is_not_overwritten() {
    let app = TestApp::start().await;
    fs::write(app.directory.path().join("backup.db"), "earlier backup").unwrap();

    let output = run_backup(&app).await;

    assert!(
        contains_bytes(&output.stderr, b"backup.db already exists"),
        "{output:?}"
    );
    assert_eq!(read_backup(&app), b"earlier backup");
}
