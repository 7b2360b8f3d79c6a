use chrono::{TimeDelta, Utc};
use regex::Regex;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, submissions::build_tip_off};

async fn post_tip_off(overrides: Value) -> TestResponse {
    let app = TestApp::start().await;
    app.create_citizen()
        .await
        .post("/tipoffs", &build_tip_off(overrides))
        .await
}

async fn send_and_read_tip_off(overrides: Value) -> Value {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let receipt = citizen.send_tip_off(overrides).await;
    citizen.read_submission(&receipt).await
}

#[tokio::test]
async fn the_receipt_has_a_ref_without_look_alikes_and_a_six_digit_pin() {
    let receipt = post_tip_off(json!({})).await.expect_json(201);

    let is_match = |field: &str, pattern| {
        Regex::new(pattern)
            .unwrap()
            .is_match(receipt[field].as_str().unwrap())
    };
    assert!(is_match("ref", "^TP[2-9A-HJKMNP-Z]{6}$"), "{receipt}");
    assert!(is_match("pin", "^[0-9]{6}$"), "{receipt}");
    assert_eq!(receipt["status"], "Received");
}

#[tokio::test]
async fn every_field_is_read_back_as_sent() {
    let fields = json!({
        "anonymous": false,
        "category": "vehicleCrime",
        "description": "<b>Bakkie</b> at Ṱhohoyanḓou'; DROP TABLE submission; --\n\"two men\"",
        "incidentAt": "2025-06-01T20:15:00Z",
        "lat": -26.2041,
        "lng": 28.0473,
        "suspectInfo": "Tall, with a red cap",
        "reporterName": "Sipho Example",
        "reporterPhone": "+27821234567",
    });

    let tip_off = send_and_read_tip_off(fields.clone()).await;

    for (field, expected) in fields.as_object().unwrap() {
        assert_eq!(&tip_off[field], expected, "{field}");
    }
}

#[tokio::test]
async fn the_response_holds_no_owner_pin_hash_or_triage_field() {
    let tip_off = send_and_read_tip_off(json!({})).await;

    let expected = build_tip_off(json!({
        "id": tip_off["id"],
        "ref": tip_off["ref"],
        "kind": "tip",
        "status": "Received",
        "createdAt": tip_off["createdAt"],
        "updatedAt": tip_off["createdAt"],
        "photoIds": [],
        "statusEvents": [{"status": "Received", "createdAt": tip_off["createdAt"]}],
        "messages": [],
    }));
    assert_eq!(tip_off, expected);
}

#[tokio::test]
async fn an_anonymous_tip_off_stores_no_name_or_phone() {
    let app = TestApp::start().await;
    let details =
        json!({"anonymous": true, "reporterName": "Sipho", "reporterPhone": "0821234567"});

    app.create_citizen().await.send_tip_off(details).await;

    let stored_text = format!("{:?}", app.dump_rows().await);
    assert!(!stored_text.contains("Sipho") && !stored_text.contains("821234567"));
}

#[tokio::test]
async fn ten_emoji_are_too_short() {
    post_tip_off(json!({"description": "😀".repeat(10)}))
        .await
        .expect_field_error("description", "tooShort");
}

#[tokio::test]
async fn two_thousand_multibyte_characters_are_accepted() {
    post_tip_off(json!({"description": "ḓ".repeat(2000)}))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn length_is_counted_after_trimming() {
    let description = format!("\u{feff} \n{}\u{a0} ", "a".repeat(19));

    post_tip_off(json!({"description": description}))
        .await
        .expect_field_error("description", "tooShort");
}

#[tokio::test]
async fn an_incident_time_from_a_slightly_fast_clock_is_accepted() {
    post_tip_off(json!({"incidentAt": Utc::now() + TimeDelta::minutes(2)}))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_bad_field_is_named_and_nothing_is_stored() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let ids = [(); 4].map(|()| Uuid::new_v4());

    for (overrides, field, expected_code) in [
        (json!({"id": "17"}), "id", "invalid"),
        (json!({"category": "jaywalking"}), "category", "invalid"),
        (json!({"anonymous": "yes"}), "anonymous", "invalid"),
        (json!({"description": "  "}), "description", "required"),
        (
            json!({"description": "a".repeat(2001)}),
            "description",
            "tooLong",
        ),
        (
            json!({"description": "a\0".repeat(20)}),
            "description",
            "invalid",
        ),
        (
            json!({"suspectInfo": "a".repeat(1001)}),
            "suspectInfo",
            "tooLong",
        ),
        (json!({"incidentAt": "yesterday"}), "incidentAt", "invalid"),
        (
            json!({"incidentAt": "2999-01-01T00:00:00Z"}),
            "incidentAt",
            "inFuture",
        ),
        (
            json!({"incidentAt": "0000-01-01T00:00:00+02:00"}),
            "incidentAt",
            "outOfRange",
        ),
        (json!({"lat": -26.2}), "lng", "required"),
        (json!({"lat": 91, "lng": 28}), "lat", "outOfRange"),
        (json!({"photoIds": ids}), "photoIds", "tooMany"),
        (
            json!({"photoIds": [ids[0], ids[0]]}),
            "photoIds",
            "duplicate",
        ),
        (json!({"photoIds": [ids[0]]}), "photoIds", "notFound"),
        (json!({"photoIds": [7]}), "photoIds", "invalid"),
        (
            json!({"personOfInterestId": ids[0]}),
            "personOfInterestId",
            "notFound",
        ),
        (
            json!({"anonymous": false, "reporterPhone": "12"}),
            "reporterPhone",
            "invalid",
        ),
    ] {
        citizen
            .post("/tipoffs", &build_tip_off(overrides))
            .await
            .expect_field_error(field, expected_code);
    }
    assert_eq!(app.count_rows("submission").await, 0);
}

#[tokio::test]
async fn another_token_cannot_tell_that_a_submission_exists() {
    let app = TestApp::start().await;
    let id = Uuid::new_v4();
    app.create_citizen()
        .await
        .send_tip_off(json!({"id": id}))
        .await;
    let other_citizen = app.create_citizen().await;

    let existing = other_citizen.get(&format!("/submissions/{id}")).await;
    let unknown = other_citizen
        .get(&format!("/submissions/{}", Uuid::new_v4()))
        .await;

    assert_eq!(existing.expect_json(404), unknown.expect_json(404));
}
