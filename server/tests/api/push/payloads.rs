use serde_json::json;

use super::fixtures::{BATCH_SIZE, PushFixture, create_profile};

#[tokio::test]
async fn an_ios_notification_has_the_bundle_id_and_an_object_body() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({"pushPlatform": "ios"})).await;

    let alert = fixture.send_alert(json!({})).await;

    let expected = json!({"notifications": [{
        "platform": 1,
        "tokens": ["token-1"],
        "topic": "org.qapha.app",
        "title": "Road closed",
        "message": "The N1 is closed at Midrand.",
        "data": {"body": {"alertId": alert["id"]}},
    }]});
    assert_eq!(fixture.receive_request().await.body, expected);
}

#[tokio::test]
async fn an_android_notification_has_only_data_with_a_string_body() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({"pushPlatform": "android"})).await;

    let alert = fixture.send_alert(json!({"type": "protest"})).await;

    let expected = json!({"notifications": [{
        "platform": 2,
        "tokens": ["token-1"],
        "data": {
            "title": "Road closed",
            "message": "The N1 is closed at Midrand.",
            "channelId": "protest",
            "body": format!(r#"{{"alertId":{}}}"#, alert["id"]),
        },
    }]});
    assert_eq!(fixture.receive_request().await.body, expected);
}

#[tokio::test]
async fn the_longest_alert_fits_the_4_kb_payload_limit() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({})).await;

    fixture
        .send_alert(json!({"title": "🚓".repeat(120), "body": "🚓".repeat(5000)}))
        .await;

    let notification = &fixture.receive_request().await.body["notifications"][0];
    assert_eq!(notification["data"]["message"], "🚓".repeat(239) + "…");
    assert!(notification.to_string().len() < 4096);
}

#[tokio::test]
async fn a_request_stays_within_the_batch_limits_of_the_relay() {
    let mut fixture = PushFixture::start().await;
    fixture.insert_profiles(BATCH_SIZE + 1).await;

    fixture.send_alert(json!({})).await;

    let request = fixture.receive_request().await;
    assert_eq!(request.get_tokens().len(), BATCH_SIZE);
    let notifications = request.body["notifications"].as_array().unwrap();
    assert!(notifications.len() <= 100);
    for notification in notifications {
        assert!((1..=500).contains(&notification["tokens"].as_array().unwrap().len()));
    }
}
