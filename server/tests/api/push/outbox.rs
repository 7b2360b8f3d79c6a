use std::{collections::HashSet, process::Stdio};

use axum::http::StatusCode;
use chrono::Utc;
use qapha_server::{
    entities::{push::push_job, staff::StaffRole},
    services::push,
};
use sea_orm::{EntityTrait, sea_query::Expr};
use serde_json::json;
use uuid::Uuid;

use super::fixtures::{BATCH_SIZE, PushFixture, create_profile};
use crate::{content::fixtures::build_alert, support::wait_until};

#[tokio::test]
async fn two_concurrent_requests_with_one_id_send_once() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({})).await;
    let alert = build_alert(json!({"id": Uuid::new_v4(), "notify": true}));

    let post_alert = || fixture.publisher.post("/staff/alerts", &alert);
    let (first, second) = tokio::join!(post_alert(), post_alert());

    assert_eq!(
        HashSet::from([first.status, second.status]),
        HashSet::from([200, 201])
    );
    assert_eq!(fixture.accept_remaining_requests(&alert).await, ["token-1"]);
    let admin = fixture.app.sign_in_as(StaffRole::Admin).await;
    let audited_titles = admin
        .collect_field("/staff/audit?action=notificationSent", "target")
        .await;
    assert_eq!(audited_titles, ["Road closed"]);
}

#[tokio::test]
async fn an_edit_does_not_repeat_a_completed_send() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({})).await;
    let alert = fixture.send_alert(json!({})).await;
    fixture.accept_remaining_requests(&alert).await;

    fixture
        .edit_alert(&alert, json!({"title": "Road open", "notify": true}))
        .await;

    assert!(fixture.accept_remaining_requests(&alert).await.is_empty());
}

#[tokio::test]
async fn an_edit_applies_to_the_batches_that_are_not_sent_yet() {
    let mut fixture = PushFixture::start().await;
    fixture.insert_profiles(BATCH_SIZE + 1).await;
    let alert = fixture.send_alert(json!({})).await;
    let first_request = fixture.receive_request().await;

    fixture
        .edit_alert(&alert, json!({"title": "Road open", "notify": false}))
        .await;
    first_request.respond_with_logs(json!([]));

    assert!(
        fixture
            .receive_request()
            .await
            .body
            .to_string()
            .contains("Road open")
    );
}

#[tokio::test]
async fn a_refused_request_is_reported_and_retried() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({})).await;
    let alert = fixture.send_alert(json!({})).await;

    fixture
        .receive_request()
        .await
        .respond_with_status(StatusCode::SERVICE_UNAVAILABLE);

    wait_until(async || fixture.get_progress(&alert).await["relayError"].is_string()).await;
    assert_eq!(fixture.accept_remaining_requests(&alert).await, ["token-1"]);
    assert_eq!(fixture.get_progress(&alert).await.get("relayError"), None);
}

#[tokio::test]
async fn a_batch_that_may_have_been_delivered_fails_on_its_fifth_attempt() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({})).await;
    let alert = fixture.send_alert(json!({})).await;
    push_job::Entity::update_many()
        .col_expr(push_job::Column::FailedAttemptCount, Expr::value(4))
        .exec(&fixture.app.state.database.writer)
        .await
        .unwrap();

    fixture
        .receive_request()
        .await
        .respond_with_status(StatusCode::GATEWAY_TIMEOUT);

    assert!(fixture.accept_remaining_requests(&alert).await.is_empty());
    assert_eq!(fixture.get_progress(&alert).await["status"], "failed");
}

#[tokio::test]
async fn only_unregistered_tokens_are_removed() {
    let mut fixture = PushFixture::start().await;
    let cases = [
        ("BadDeviceToken", false),
        ("Unregistered", false),
        ("NotRegistered", false),
        ("InvalidRegistration", false),
        ("Requested entity was not found.", false),
        ("TooManyRequests", true),
    ];

    for (error, is_token_expected) in cases {
        let citizen = create_profile(&fixture.app, json!({})).await;
        let alert = fixture.send_alert(json!({})).await;
        fixture
            .receive_request()
            .await
            .respond_with_logs(json!([{"token": "token-1", "error": error}]));
        fixture.accept_remaining_requests(&alert).await;

        let profile = citizen.get("/profile").await.expect_json(200);
        assert_eq!(
            profile.get("pushToken").is_some(),
            is_token_expected,
            "{error}"
        );
    }
}

#[tokio::test]
async fn progress_counts_each_outcome_and_shows_no_token() {
    let mut fixture = PushFixture::start().await;
    fixture.insert_profiles(5).await;
    let alert = fixture.send_alert(json!({})).await;

    fixture.receive_request().await.respond_with_logs(json!([
        {"token": "token-1", "error": "Unregistered"},
        {"token": "token-2", "error": "Post /3/device/token-2: timeout"},
    ]));
    fixture.accept_remaining_requests(&alert).await;

    let expected = json!({
        "status": "completed",
        "recipientCount": 5,
        "sentCount": 3,
        "failedCount": 1,
        "unregisteredCount": 1,
        "deliveryError": "Post /3/device/: timeout",
    });
    assert_eq!(fixture.get_progress(&alert).await, expected);
}

#[tokio::test]
async fn a_withdrawal_stops_the_send_after_the_request_in_flight() {
    let mut fixture = PushFixture::start().await;
    fixture.insert_profiles(BATCH_SIZE + 1).await;
    let alert = fixture.send_alert(json!({})).await;
    let first_request = fixture.receive_request().await;

    fixture
        .publisher
        .set_visibility("/staff/alerts", &alert, false)
        .await;
    first_request.respond_with_logs(json!([]));

    // Jobs run in order, so a second batch of the first alert would arrive before this one.
    fixture.send_alert(json!({"title": "Later alert"})).await;
    assert!(
        fixture
            .receive_request()
            .await
            .body
            .to_string()
            .contains("Later alert")
    );
    assert_eq!(fixture.get_progress(&alert).await["status"], "cancelled");
}

#[tokio::test]
async fn a_stopped_send_resumes_with_the_remaining_recipients() {
    let mut fixture = PushFixture::start().await;
    fixture.insert_profiles(BATCH_SIZE + 3).await;
    let alert = fixture.send_alert(json!({})).await;
    let first_request = fixture.receive_request().await;
    fixture
        .publisher
        .set_visibility("/staff/alerts", &alert, false)
        .await;
    first_request.respond_with_logs(json!([]));
    fixture
        .publisher
        .set_visibility("/staff/alerts", &alert, true)
        .await;

    fixture.edit_alert(&alert, json!({"notify": true})).await;

    assert_eq!(fixture.accept_remaining_requests(&alert).await.len(), 3);
}

#[tokio::test]
async fn an_alert_that_expires_in_the_outbox_is_not_sent() {
    let mut fixture = PushFixture::start_without_worker().await;
    create_profile(&fixture.app, json!({})).await;
    let alert = fixture.send_alert(json!({})).await;
    fixture
        .edit_alert(&alert, json!({"expiresAt": Utc::now(), "notify": false}))
        .await;

    push::spawn_background_tasks(&fixture.app.state);

    assert!(fixture.accept_remaining_requests(&alert).await.is_empty());
    assert_eq!(fixture.get_progress(&alert).await["status"], "cancelled");
}

#[tokio::test]
async fn a_killed_server_resumes_and_repeats_only_the_request_in_flight() {
    let mut fixture = PushFixture::start_without_worker().await;
    let profile_count = 2 * BATCH_SIZE + 100;
    fixture.insert_profiles(profile_count).await;
    let alert = fixture.send_alert(json!({})).await;
    let mut command = fixture.app.create_command(&["serve"]);
    let mut first_server = command.stderr(Stdio::null()).spawn().unwrap();
    let acknowledged_request = fixture.receive_request().await;
    let mut tokens = acknowledged_request.get_tokens();
    acknowledged_request.respond_with_logs(json!([]));
    let _request_in_flight = fixture.receive_request().await;

    first_server.kill().await.unwrap();
    let _second_server = command.spawn().unwrap();

    tokens.extend(fixture.accept_remaining_requests(&alert).await);
    assert_eq!(tokens.len(), profile_count);
    assert_eq!(HashSet::<String>::from_iter(tokens).len(), profile_count);
    assert_eq!(
        fixture.get_progress(&alert).await["sentCount"],
        profile_count
    );
}
