use chrono::{TimeDelta, Utc};
use qapha_server::entities::staff::StaffRole;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::{build_alert, format_record_path, start_with_publisher};
use crate::support::wait_until;

#[tokio::test]
async fn a_published_alert_is_public_at_once_without_staff_fields() {
    let (app, publisher) = start_with_publisher().await;
    let citizen = app.create_client();
    assert!(citizen.collect_field("/alerts", "id").await.is_empty());

    let alert = publisher
        .publish_alert(json!({"province": "GP", "lat": -26.0, "lng": 28.1}))
        .await;

    let expected = json!({"items": [{
        "id": alert["id"],
        "module": "alert",
        "type": "general",
        "title": "Road closed",
        "body": "The N1 is closed at Midrand.",
        "province": "GP",
        "lat": -26.0,
        "lng": 28.1,
        "hasTipOffForm": false,
        "publishedAt": alert["publishedAt"],
    }]});
    assert_eq!(citizen.get("/alerts").await.expect_json(200), expected);
}

#[tokio::test]
async fn each_module_lists_only_its_own_entries() {
    let (app, publisher) = start_with_publisher().await;
    let modules = ["alert", "ehw", "gbv"];
    for module in modules {
        publisher.publish_alert(json!({"module": module})).await;
    }

    for module in modules {
        let path = format!("/alerts?module={module}");
        assert_eq!(
            app.create_client().collect_field(&path, "module").await,
            [module]
        );
    }
}

#[tokio::test]
async fn pages_list_every_alert_once_newest_first() {
    let (_app, publisher) = start_with_publisher().await;
    let mut expected_times = Vec::new();
    for _ in 0..23 {
        expected_times.insert(
            0,
            publisher.publish_alert(json!({})).await["publishedAt"].take(),
        );
    }

    for path in ["/alerts?module=alert", "/staff/alerts"] {
        assert!(publisher.get(path).await.expect_json(200)["nextCursor"].is_string());
        assert_eq!(
            publisher.collect_field(path, "publishedAt").await,
            expected_times
        );
    }
}

#[tokio::test]
async fn cached_responses_drop_an_alert_when_it_expires() {
    let (app, publisher) = start_with_publisher().await;
    let citizen = app.create_client();
    let expires_at = Utc::now() + TimeDelta::seconds(1);
    let alert = publisher
        .publish_alert(json!({"expiresAt": expires_at}))
        .await;
    let path = format_record_path("/alerts", &alert);
    citizen.get("/alerts").await;
    citizen.get(&path).await;

    wait_until(async || Utc::now() > expires_at).await;

    assert!(citizen.collect_field("/alerts", "id").await.is_empty());
    citizen.get(&path).await.expect_status(404);
    assert_eq!(
        publisher.collect_field("/staff/alerts", "status").await,
        ["expired"]
    );
}

#[tokio::test]
async fn a_withdrawn_alert_is_visible_to_staff_only() {
    let (app, publisher) = start_with_publisher().await;
    let citizen = app.create_client();
    let alert = publisher.publish_alert(json!({})).await;
    let path = format_record_path("/alerts", &alert);
    citizen.get(&path).await.expect_status(200);

    publisher
        .set_visibility("/staff/alerts", &alert, false)
        .await;

    assert!(citizen.collect_field("/alerts", "id").await.is_empty());
    citizen.get(&path).await.expect_status(404);
    assert_eq!(
        publisher.collect_field("/staff/alerts", "status").await,
        ["withdrawn"]
    );
}

#[tokio::test]
async fn an_edit_does_not_publish_a_withdrawn_alert() {
    let (_app, publisher) = start_with_publisher().await;
    let alert = publisher.publish_alert(json!({})).await;
    publisher
        .set_visibility("/staff/alerts", &alert, false)
        .await;

    let edit = build_alert(json!({"version": 1, "title": "Road open"}));
    let response = publisher
        .put(&format_record_path("/staff/alerts", &alert), &edit)
        .await;

    assert_eq!(response.expect_json(200)["status"], "withdrawn");
}

#[tokio::test]
async fn an_edit_of_an_outdated_version_is_refused() {
    let (_app, publisher) = start_with_publisher().await;
    let path = format_record_path("/staff/alerts", &publisher.publish_alert(json!({})).await);
    let first_edit = build_alert(json!({"version": 1, "title": "First edit"}));
    publisher.put(&path, &first_edit).await.expect_status(200);

    let second_edit = build_alert(json!({"version": 1, "title": "Second edit"}));
    let response = publisher.put(&path, &second_edit).await;

    response.expect_problem(409, "versionConflict");
    assert_eq!(
        publisher.collect_field("/alerts", "title").await,
        ["First edit"]
    );
}

#[tokio::test]
async fn a_repeated_id_with_different_content_is_refused() {
    let (_app, publisher) = start_with_publisher().await;
    let alert = publisher.publish_alert(json!({})).await;

    let request = build_alert(json!({"id": alert["id"], "title": "Road open"}));

    publisher
        .post("/staff/alerts", &request)
        .await
        .expect_problem(409, "idConflict");
}

#[tokio::test]
async fn each_invalid_field_is_named() {
    let (_app, publisher) = start_with_publisher().await;
    let cases = [
        (json!({"title": " "}), "title", "required"),
        (json!({"title": "ḓ".repeat(121)}), "title", "tooLong"),
        (json!({"body": "a".repeat(5001)}), "body", "tooLong"),
        (json!({"type": "weather"}), "type", "invalid"),
        (json!({"lat": -26.0}), "lng", "required"),
        (
            json!({"expiresAt": "+12025-01-01T00:00:00Z"}),
            "expiresAt",
            "outOfRange",
        ),
        (json!({"imageId": Uuid::new_v4()}), "imageId", "notFound"),
    ];

    for (overrides, field, expected_code) in cases {
        let response = publisher
            .post("/staff/alerts", &build_alert(overrides))
            .await;
        response.expect_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn creation_edit_and_withdrawal_are_audited() {
    let (app, publisher) = start_with_publisher().await;
    let alert = publisher.publish_alert(json!({})).await;
    let edit = build_alert(json!({"version": 1, "body": "One lane is open."}));
    publisher
        .put(&format_record_path("/staff/alerts", &alert), &edit)
        .await;
    publisher
        .set_visibility("/staff/alerts", &alert, false)
        .await;

    let admin = app.sign_in_as(StaffRole::Admin).await;
    let actions = admin.collect_field("/staff/audit?q=Road", "action").await;

    assert_eq!(
        actions,
        ["contentWithdrawn", "contentChanged", "contentCreated"]
    );
}
