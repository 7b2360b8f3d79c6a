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
