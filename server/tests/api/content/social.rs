use serde_json::{Value, json};

use super::fixtures::{format_record_path, start_with_publisher};
use crate::support::TestClient;

fn build_channel(platform: &str) -> Value {
    json!({"platform": platform, "handleUrl": format!("https://example.org/{platform}")})
}

async fn create_channel(publisher: &TestClient, platform: &str) -> Value {
    publisher
        .post("/staff/social", &build_channel(platform))
        .await
        .expect_json(201)
}

#[tokio::test]
async fn channels_are_listed_in_the_stored_order() {
    let (app, publisher) = start_with_publisher().await;
    let citizen = app.create_client();
    let first = create_channel(&publisher, "YouTube").await;
    let second = create_channel(&publisher, "Facebook").await;
    assert_eq!(
        citizen.collect_field("/social", "platform").await,
        ["YouTube", "Facebook"]
    );

    let order = json!({"ids": [second["id"], first["id"]]});
    publisher
        .put("/staff/social/order", &order)
        .await
        .expect_status(204);

    assert_eq!(
        citizen.collect_field("/social", "platform").await,
        ["Facebook", "YouTube"]
    );
}

#[tokio::test]
async fn an_order_must_list_each_channel_once() {
    let (_app, publisher) = start_with_publisher().await;
    let id = &create_channel(&publisher, "YouTube").await["id"];
    create_channel(&publisher, "Facebook").await;

    for ids in [json!([id]), json!([id, id])] {
        let response = publisher
            .put("/staff/social/order", &json!({"ids": ids}))
            .await;
        response.expect_problem(409, "versionConflict");
    }
}

#[tokio::test]
async fn an_edit_keeps_the_position() {
    let (_app, publisher) = start_with_publisher().await;
    let path = format_record_path(
        "/staff/social",
        &create_channel(&publisher, "Twitter").await,
    );
    create_channel(&publisher, "Facebook").await;

    publisher
        .put(&path, &build_channel("X"))
        .await
        .expect_status(200);

    assert_eq!(
        publisher.collect_field("/social", "platform").await,
        ["X", "Facebook"]
    );
}

#[tokio::test]
async fn a_deleted_channel_leaves_the_list() {
    let (_app, publisher) = start_with_publisher().await;
    let path = format_record_path(
        "/staff/social",
        &create_channel(&publisher, "Twitter").await,
    );

    publisher.delete(&path).await.expect_status(204);

    assert!(publisher.collect_field("/social", "id").await.is_empty());
}

#[tokio::test]
async fn only_https_addresses_without_credentials_are_accepted() {
    let (_app, publisher) = start_with_publisher().await;

    for url in [
        "http://example.org",
        "javascript:alert(1)",
        "tel:10111",
        "example.org",
        "https://",
        "https://facebook.com@example.org",
    ] {
        let response = publisher
            .post("/staff/social", &json!({"platform": "X", "handleUrl": url}))
            .await;
        response.expect_field_error("handleUrl", "invalid");
    }
}

#[tokio::test]
async fn an_address_is_listed_once() {
    let (_app, publisher) = start_with_publisher().await;
    create_channel(&publisher, "X").await;

    let response = publisher.post("/staff/social", &build_channel("X")).await;

    response.expect_field_error("handleUrl", "duplicate");
}
