//! What the database files, the log and the metrics show without the key.

use std::fs;

use serde_json::json;

use crate::support::{
    TestApp, TestClient,
    database::contains_bytes,
    process::{ServerProcess, create_network_client},
    submissions::start_with_tip_off,
};

const PRIVATE_TEXT: &str = "zebra-crossing-informant";
const USER_AGENT: &str = "PhoneModel/7";
const FORWARDED_ADDRESS: &str = "203.0.113.77";

/// Uses every tip-off route, with good and bad input, and returns the values to keep secret.
async fn send_private_traffic(client: &TestClient) -> Vec<String> {
    let client = client
        .with_header("user-agent", USER_AGENT)
        .with_header("x-forwarded-for", FORWARDED_ADDRESS);
    let session = client.create_anonymous_session().await;
    let citizen = client.with_session(&session);
    let photo_id = citizen.upload_photo().await;
    let receipt = citizen
        .send_tip_off(json!({"description": PRIVATE_TEXT, "photoIds": [photo_id]}))
        .await;
    citizen
        .send_update(&receipt, json!({"body": PRIVATE_TEXT}))
        .await
        .expect_status(201);
    citizen.read_submission(&receipt).await;
    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(200);
    citizen
        .get(&format!("/media/{photo_id}"))
        .await
        .expect_status(200);
    citizen
        .post("/tipoffs", &json!({"category": PRIVATE_TEXT}))
        .await
        .expect_status(422);
    citizen
        .get(&format!("/{PRIVATE_TEXT}?q={PRIVATE_TEXT}"))
        .await
        .expect_status(404);
    citizen
        .send_request(PRIVATE_TEXT, "/health", "")
        .await
        .expect_status(405);

    let identifiers = [
        &session["uid"],
        &session["token"],
        &receipt["id"],
        &receipt["ref"],
    ];
    let identifiers = identifiers.map(|value| value.as_str().unwrap());
    [
        identifiers,
        [PRIVATE_TEXT, USER_AGENT, FORWARDED_ADDRESS, &photo_id],
    ]
    .concat()
    .into_iter()
    .map(str::to_owned)
    .collect()
}

#[track_caller]
fn assert_no_secret(content: &[u8], secrets: &[String]) {
    assert!(!content.is_empty());
    for secret in secrets {
        assert!(
            !contains_bytes(content, secret.as_bytes()),
            "found {secret}"
        );
    }
}

#[tokio::test]
async fn the_database_files_hold_nothing_in_clear() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app).await;

    let mut secrets = send_private_traffic(&server.create_client()).await;

    secrets.extend(["SQLite format".to_owned(), "CREATE TABLE".to_owned()]);
    for name in ["qapha.db", "qapha.db-wal"] {
        assert_no_secret(
            &fs::read(app.directory.path().join(name)).unwrap(),
            &secrets,
        );
    }
}

#[tokio::test]
async fn the_decrypted_database_does_not_hold_the_uid() {
    let app = TestApp::start().await;
    let session = app.create_client().create_anonymous_session().await;
    let citizen = app.create_client().with_session(&session);

    citizen.upload_photo().await;
    citizen.send_tip_off(json!({})).await;

    let stored_text = format!("{:?}", app.dump_rows().await).to_lowercase();
    assert!(!stored_text.contains(session["uid"].as_str().unwrap()));
}

#[tokio::test]
async fn a_pin_hash_is_bcrypt_at_cost_10_and_useless_without_the_pepper() {
    let (app, _citizen, receipt) = start_with_tip_off().await;

    let pin_hash = &app.query_texts("SELECT pin_hash FROM submission").await[0];

    assert!(pin_hash.starts_with("$2b$10$"));
    assert!(!bcrypt::verify(receipt["pin"].as_str().unwrap(), pin_hash).unwrap());
}

#[tokio::test]
async fn the_most_verbose_log_holds_route_templates_and_no_citizen_data() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::start(&app).await;

    let mut secrets = send_private_traffic(&server.create_client()).await;
    server.stop().await;

    let log = server.read_log().replacen(&server.get_address(), "", 1);
    secrets.push("127.0.0.1".to_owned());
    assert!(log.contains("GET /submissions/{id} 200"), "{log}");
    assert_no_secret(log.as_bytes(), &secrets);
}

#[tokio::test]
async fn the_log_does_not_give_the_time_of_a_complaint_or_profile() {
    let app = TestApp::start().await;
    let station = app.insert_complaint_station().await;
    let mut server = ServerProcess::start(&app).await;
    let citizen = server.create_client().sign_in_anonymously().await;

    citizen.send_complaint(station).await;
    citizen
        .put("/profile", &json!({"notificationsOn": false, "topics": []}))
        .await
        .expect_status(200);
    server.stop().await;

    assert_no_secret(
        server.read_log().as_bytes(),
        &["/auth/anonymous", "/complaints", "/profile"].map(str::to_owned),
    );
}

#[tokio::test]
async fn the_log_does_not_give_the_time_of_an_update() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::start(&app).await;

    send_private_traffic(&server.create_client()).await;
    server.stop().await;

    assert_no_secret(server.read_log().as_bytes(), &["/messages".to_owned()]);
}

#[tokio::test]
async fn metrics_are_on_their_own_address_and_hold_no_citizen_data() {
    let app = TestApp::builder()
        .with_variable("METRICS_ADDRESS", "127.0.0.1:0")
        .start()
        .await;
    let server = ServerProcess::start(&app).await;
    let metrics_url = format!("http://{}", server.get_logged_address("metrics"));

    let secrets = send_private_traffic(&server.create_client()).await;

    let metrics = create_network_client(reqwest::Client::builder(), metrics_url)
        .get("/metrics")
        .await;
    let expected_line = r#"_count{method="POST",route="/tipoffs",status="201"} 1"#;
    assert!(metrics.get_text().contains(expected_line), "{metrics:?}");
    assert_no_secret(&metrics.body, &secrets);
    server
        .create_client()
        .get("/metrics")
        .await
        .expect_status(404);
}
