use qapha_server::{calendar::get_current_date, entities::push::profile};
use sea_orm::{ConnectionTrait, EntityTrait};
use serde_json::json;

use super::fixtures::{build_profile, create_profile};
use crate::support::TestApp;

async fn load_profiles(app: &TestApp) -> Vec<profile::Model> {
    profile::Entity::find()
        .all(&app.state.database.reader)
        .await
        .unwrap()
}

#[tokio::test]
async fn no_profile_exists_until_one_is_saved() {
    let app = TestApp::start().await;

    app.create_citizen()
        .await
        .get("/profile")
        .await
        .expect_problem(404, "notFound");

    assert_eq!(load_profiles(&app).await, []);
}

#[tokio::test]
async fn every_method_requires_a_token() {
    let app = TestApp::start().await;

    for method in ["GET", "PUT", "DELETE"] {
        let response = app
            .create_client()
            .send_json(method, "/profile", &build_profile(json!({})))
            .await;
        response.expect_status(401);
    }
}

#[tokio::test]
async fn a_profile_is_stored_normalised_with_the_day_of_creation_only() {
    let app = TestApp::start().await;
    let fields = json!({
        "topics": ["wanted", "protest", "wanted"],
        "displayName": " Thandi ",
        "phone": "+27 (0)82 123-4567",
        "province": "KZN",
    });

    let citizen = create_profile(&app, fields).await;

    let expected = json!({
        "notificationsOn": true,
        "topics": ["protest", "wanted"],
        "displayName": "Thandi",
        "phone": "+27821234567",
        "province": "KZN",
        "pushToken": "token-1",
        "pushPlatform": "android",
        "createdAt": get_current_date(),
    });
    assert_eq!(citizen.get("/profile").await.expect_json(200), expected);
}

#[tokio::test]
async fn saving_erases_the_fields_that_are_absent() {
    let app = TestApp::start().await;
    let citizen = create_profile(&app, json!({"displayName": "Thandi", "province": "GP"})).await;

    let response = citizen
        .put("/profile", &json!({"notificationsOn": false, "topics": []}))
        .await;

    let profile = response.expect_json(200);
    assert_eq!(
        profile,
        json!({"notificationsOn": false, "topics": [], "createdAt": profile["createdAt"]})
    );
}

#[tokio::test]
async fn deletion_removes_only_the_callers_profile_and_can_be_repeated() {
    let app = TestApp::start().await;
    let citizen = create_profile(&app, json!({})).await;
    let other_citizen = create_profile(&app, json!({"pushToken": "token-2"})).await;

    citizen.delete("/profile").await.expect_status(204);
    citizen.delete("/profile").await.expect_status(204);

    assert_eq!(load_profiles(&app).await.len(), 1);
    other_citizen.get("/profile").await.expect_status(200);
}

#[tokio::test]
async fn the_table_keeps_no_insertion_order() {
    let app = TestApp::start().await;

    let result = app
        .state
        .database
        .reader
        .execute_unprepared("SELECT rowid FROM profile")
        .await;

    assert!(
        result
            .unwrap_err()
            .to_string()
            .contains("no such column: rowid")
    );
}

#[tokio::test]
async fn each_invalid_field_is_named() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let cases = [
        ("displayName", json!("a".repeat(101)), "tooLong"),
        ("phone", json!("12"), "invalid"),
        ("topics", json!(["weather"]), "invalid"),
        ("pushToken", json!("two tokens"), "invalid"),
        ("pushToken", json!("../path"), "invalid"),
        ("pushToken", json!("a".repeat(513)), "tooLong"),
        ("pushPlatform", json!(null), "required"),
    ];

    for (field, value, expected_code) in cases {
        let response = citizen
            .put("/profile", &build_profile(json!({field: value})))
            .await;
        response.expect_field_error(field, expected_code);
    }
}
