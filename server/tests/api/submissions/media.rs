//! Who may read and attach a photo, and how long an upload is kept.

use chrono::{TimeDelta, Utc};
use qapha_server::services::submissions::{delete_expired_rows, media::MAX_UNATTACHED_COUNT};
use serde_json::json;

use crate::support::{TestApp, TestClient, submissions::build_tip_off};

async fn get_photo_status(client: &TestClient, photo_id: &str) -> u16 {
    client.get(&format!("/media/{photo_id}")).await.status
}

async fn run_expiry_after(app: &TestApp, hour_count: i64) {
    delete_expired_rows(&app.state, Utc::now() + TimeDelta::hours(hour_count))
        .await
        .unwrap();
}

#[tokio::test]
async fn only_the_uploader_reads_an_unattached_photo() {
    let app = TestApp::start().await;
    let uploader = app.create_citizen().await;

    let photo_id = uploader.upload_photo().await;

    assert_eq!(get_photo_status(&uploader, &photo_id).await, 200);
    assert_eq!(
        get_photo_status(&app.create_citizen().await, &photo_id).await,
        404
    );
}

#[tokio::test]
async fn an_attached_photo_follows_the_owner_of_its_submission() {
    let app = TestApp::start().await;
    let (old_owner, new_owner) = (app.create_citizen().await, app.create_citizen().await);
    let photo_id = old_owner.upload_photo().await;
    let receipt = old_owner
        .send_tip_off(json!({"photoIds": [photo_id]}))
        .await;

    new_owner
        .recover_submission(&receipt)
        .await
        .expect_status(200);

    assert_eq!(get_photo_status(&new_owner, &photo_id).await, 200);
    assert_eq!(get_photo_status(&old_owner, &photo_id).await, 404);
}

#[tokio::test]
async fn the_upload_of_another_token_cannot_be_attached() {
    let app = TestApp::start().await;
    let photo_id = app.create_citizen().await.upload_photo().await;
    let tip_off = build_tip_off(json!({"photoIds": [photo_id]}));

    app.create_citizen()
        .await
        .post("/tipoffs", &tip_off)
        .await
        .expect_field_error("photoIds", "notFound");
}

#[tokio::test]
async fn one_photo_cannot_link_two_submissions() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let photos = json!({"photoIds": [citizen.upload_photo().await]});
    citizen.send_tip_off(photos.clone()).await;

    citizen
        .post("/tipoffs", &build_tip_off(photos))
        .await
        .expect_field_error("photoIds", "notFound");
}

#[tokio::test]
async fn an_unattached_upload_is_deleted_after_24_hours() {
    let app = TestApp::start().await;
    app.create_citizen().await.upload_photo().await;

    run_expiry_after(&app, 23).await;
    assert_eq!(app.count_rows("photo_content").await, 1);

    run_expiry_after(&app, 25).await;
    assert_eq!(app.count_rows("photo_content").await, 0);
}

#[tokio::test]
async fn an_attached_photo_does_not_expire() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let photo_id = citizen.upload_photo().await;
    citizen.send_tip_off(json!({"photoIds": [photo_id]})).await;

    run_expiry_after(&app, 25).await;

    assert_eq!(get_photo_status(&citizen, &photo_id).await, 200);
}

#[tokio::test]
async fn the_oldest_uploads_are_deleted_above_the_count_limit() {
    let app = TestApp::start().await;
    app.execute_sql(&format!(
        "WITH RECURSIVE counter(value) AS (
            SELECT 1 UNION ALL SELECT value + 1 FROM counter LIMIT {MAX_UNATTACHED_COUNT})
        INSERT INTO photo (id, expires_at)
        SELECT randomblob(16), strftime('%FT%T+00:00', 'now', '+1 hour') FROM counter"
    ))
    .await;
    let citizen = app.create_citizen().await;
    let newest_photo_id = citizen.upload_photo().await;

    run_expiry_after(&app, 0).await;

    assert_eq!(app.count_rows("photo").await, MAX_UNATTACHED_COUNT);
    assert_eq!(get_photo_status(&citizen, &newest_photo_id).await, 200);
}
