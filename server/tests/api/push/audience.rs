use serde_json::{Value, json};

use super::fixtures::{PushFixture, TOPICS, create_profile};
use crate::content::fixtures::start_with_publisher;

/// Creates a profile with the token `SWITCH-TOPIC-PROVINCE` for each combination.
async fn create_profile_matrix(fixture: &PushFixture) {
    for (switch, notifications_on) in [("on", true), ("off", false)] {
        for topic in TOPICS {
            for province in [Some("GP"), Some("WC"), None] {
                let profile = json!({
                    "notificationsOn": notifications_on,
                    "topics": [topic],
                    "province": province,
                    "pushToken": format!("{switch}-{topic}-{}", province.unwrap_or("unset")),
                });
                create_profile(&fixture.app, profile).await;
            }
        }
    }
}

#[tokio::test]
async fn switch_topic_and_province_decide_the_recipients() {
    let mut fixture = PushFixture::start().await;
    create_profile_matrix(&fixture).await;
    let cases = [
        (None, vec!["GP", "WC", "unset"]),
        (Some("GP"), vec!["GP", "unset"]),
        (Some("LP"), vec!["unset"]),
    ];

    for topic in TOPICS {
        for (province, expected_provinces) in &cases {
            let alert = fixture
                .send_alert(json!({"type": topic, "province": province}))
                .await;

            let expected_tokens: Vec<_> = expected_provinces
                .iter()
                .map(|name| format!("on-{topic}-{name}"))
                .collect();
            assert_eq!(
                fixture.accept_remaining_requests(&alert).await,
                expected_tokens
            );
        }
    }
}

#[tokio::test]
async fn the_reach_counts_only_matching_profiles_with_a_token() {
    let fixture = PushFixture::start().await;
    create_profile_matrix(&fixture).await;
    create_profile(&fixture.app, json!({"pushToken": null})).await;

    let response = fixture
        .publisher
        .get("/staff/push/reach?topic=wanted&province=GP")
        .await;

    assert_eq!(
        response.expect_json(200),
        json!({"isConfigured": true, "recipientCount": 2})
    );
}

#[tokio::test]
async fn pages_expired_alerts_and_unrequested_notifications_create_no_job() {
    let fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({})).await;

    for overrides in [
        json!({"module": "ehw"}),
        json!({"module": "gbv"}),
        json!({"expiresAt": "2020-01-01T00:00:00Z"}),
        json!({"notify": false}),
    ] {
        let alert = fixture.send_alert(overrides).await;
        assert_eq!(fixture.get_progress(&alert).await, Value::Null, "{alert}");
    }
}

#[tokio::test]
async fn without_a_relay_an_alert_is_published_and_nothing_is_queued() {
    let (_app, publisher) = start_with_publisher().await;

    let alert = publisher.publish_alert(json!({"notify": true})).await;

    assert_eq!(alert.get("push"), None);
    let reach = publisher
        .get("/staff/push/reach?topic=general")
        .await
        .expect_json(200);
    assert_eq!(reach["isConfigured"], false);
}

#[tokio::test]
async fn a_token_follows_the_settings_of_its_latest_profile() {
    let mut fixture = PushFixture::start().await;
    create_profile(&fixture.app, json!({"topics": ["wanted"]})).await;
    create_profile(&fixture.app, json!({"topics": ["event"]})).await;

    let wanted_alert = fixture.send_alert(json!({"type": "wanted"})).await;
    assert!(
        fixture
            .accept_remaining_requests(&wanted_alert)
            .await
            .is_empty()
    );
    let event_alert = fixture.send_alert(json!({"type": "event"})).await;
    assert_eq!(
        fixture.accept_remaining_requests(&event_alert).await,
        ["token-1"]
    );
}
