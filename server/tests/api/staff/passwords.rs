use serde_json::json;

use crate::support::{
    TestApp, TestClient, TestResponse,
    staff::{STAFF_PASSWORD, StaffRole},
};

pub const NEW_PASSWORD: &str = "a different long password";

pub async fn change_password(client: &TestClient, current: &str, new: &str) -> TestResponse {
    let body = json!({"currentPassword": current, "newPassword": new});
    client.put("/staff/account/password", &body).await
}

#[tokio::test]
async fn a_change_replaces_the_password() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;
    let operator = app.sign_in(&email, STAFF_PASSWORD).await;

    change_password(&operator, STAFF_PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(200);

    app.attempt_sign_in(&email, STAFF_PASSWORD)
        .await
        .expect_status(401);
    app.attempt_sign_in(&email, NEW_PASSWORD)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_change_ends_only_the_other_sessions() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;
    let session = app.sign_in(&email, STAFF_PASSWORD).await;
    let other_session = app.sign_in(&email, STAFF_PASSWORD).await;

    change_password(&session, STAFF_PASSWORD, NEW_PASSWORD).await;

    session.get("/staff/inbox").await.expect_status(200);
    other_session.get("/staff/inbox").await.expect_status(401);
}

#[tokio::test]
async fn guesses_of_the_current_password_are_throttled() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;

    for _ in 0..5 {
        let response = change_password(&operator, "wrong", NEW_PASSWORD).await;
        response.expect_field_error("currentPassword", "invalid");
    }

    change_password(&operator, STAFF_PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(429);
}

#[tokio::test]
async fn a_new_password_has_12_to_128_characters_and_differs() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let cases = [
        ("ḓ".repeat(11), "tooShort"),
        ("a".repeat(129), "tooLong"),
        (STAFF_PASSWORD.to_owned(), "duplicate"),
    ];
    for (password, expected_code) in cases {
        let response = change_password(&operator, STAFF_PASSWORD, &password).await;

        response.expect_field_error("newPassword", expected_code);
    }
}
