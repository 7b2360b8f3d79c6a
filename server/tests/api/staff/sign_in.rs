use futures_util::future::join_all;
use serde_json::json;

use crate::support::{
    TestApp, count_status,
    staff::{STAFF_PASSWORD, StaffRole},
};

#[tokio::test]
async fn the_cookie_is_secure_except_on_a_loopback_host() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;
    let credentials = json!({"email": email, "password": STAFF_PASSWORD});
    let cases = [
        (
            "qapha.test",
            "HttpOnly; SameSite=Strict; Secure; Path=/staff",
        ),
        (
            "localhost.qapha.test",
            "HttpOnly; SameSite=Strict; Secure; Path=/staff",
        ),
        ("127.0.0.1:8080", "HttpOnly; SameSite=Strict; Path=/staff"),
        ("[::1]:8080", "HttpOnly; SameSite=Strict; Path=/staff"),
    ];
    for (host, expected_attributes) in cases {
        let client = app.create_client().with_header("host", host);

        let response = client.post("/staff/sessions", &credentials).await;

        let (_, attributes) = response.get_header("set-cookie").split_once("; ").unwrap();
        assert_eq!(attributes, expected_attributes, "{host}");
    }
}

#[tokio::test]
async fn the_email_is_read_in_any_letter_case() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;

    let client = app
        .sign_in(&format!(" {} ", email.to_uppercase()), STAFF_PASSWORD)
        .await;

    assert_eq!(client.read_session().await["email"], email);
}

#[tokio::test]
async fn an_unknown_email_looks_like_a_wrong_password() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;

    let wrong_password = app.attempt_sign_in(&email, "wrong").await;
    let unknown_email = app.attempt_sign_in("nobody@qapha.test", "wrong").await;

    wrong_password.expect_problem(401, "invalidCredentials");
    assert_eq!(wrong_password.body, unknown_email.body);
}

#[tokio::test]
async fn five_failures_refuse_the_right_password_too() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;
    join_all((0..5).map(|_| app.attempt_sign_in(&email, "wrong"))).await;

    let response = app.attempt_sign_in(&email, STAFF_PASSWORD).await;

    response.expect_problem(429, "rateLimited");
    assert!((1..=900).contains(&response.get_header("retry-after").parse::<u32>().unwrap()));
}

#[tokio::test]
async fn fifty_concurrent_guesses_get_five_verifications() {
    let app = TestApp::start().await;

    let attempts = (0..50).map(|_| app.attempt_sign_in("nobody@qapha.test", "wrong"));
    let responses = join_all(attempts).await;

    assert_eq!(count_status(&responses, 401), 5);
    assert_eq!(count_status(&responses, 429), 45);
}

#[tokio::test]
async fn successful_sign_ins_are_not_throttled() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;

    for _ in 0..6 {
        app.attempt_sign_in(&email, STAFF_PASSWORD)
            .await
            .expect_status(201);
    }
}
