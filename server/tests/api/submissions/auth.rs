use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn each_sign_in_returns_a_new_256_bit_uid() {
    let app = TestApp::start().await;
    let client = app.create_client();

    let first = client
        .post("/auth/anonymous", &json!({}))
        .await
        .expect_json(201);
    let second = client
        .post("/auth/anonymous", &json!({}))
        .await
        .expect_json(201);

    assert_eq!(first["uid"].as_str().unwrap().len(), 64);
    assert_ne!(first["uid"], second["uid"]);
}

#[tokio::test]
async fn signing_in_stores_nothing() {
    let app = TestApp::start().await;
    let rows_before = app.dump_rows().await;

    app.create_citizen().await;

    assert_eq!(app.dump_rows().await, rows_before);
}

#[tokio::test]
async fn every_private_route_requires_a_token() {
    let app = TestApp::start().await;
    let id = uuid::Uuid::new_v4();

    for (method, path) in [
        ("POST", "/tipoffs"),
        ("POST", "/complaints"),
        ("POST", "/recover"),
        ("POST", "/media"),
        ("GET", &format!("/media/{id}")),
        ("GET", &format!("/submissions/{id}")),
        ("POST", &format!("/submissions/{id}/messages")),
    ] {
        let response = app
            .create_client()
            .send_json(method, path, &json!({}))
            .await;
        response.expect_problem(401, "unauthorized");
    }
}

#[tokio::test]
async fn a_token_signed_with_another_key_is_refused() {
    let (app, other_app) = (TestApp::start().await, TestApp::start().await);
    let foreign_session = other_app.create_client().create_anonymous_session().await;

    let response = app
        .create_client()
        .with_session(&foreign_session)
        .post("/tipoffs", &json!({}))
        .await;

    response.expect_problem(401, "unauthorized");
}
