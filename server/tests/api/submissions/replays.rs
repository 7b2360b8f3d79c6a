use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, count_status, submissions::build_tip_off};

#[tokio::test]
async fn a_replay_returns_the_same_ref_and_pin() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let tip_off = build_tip_off(json!({"photoIds": [citizen.upload_photo().await]}));

    let receipt = citizen.post("/tipoffs", &tip_off).await.expect_json(201);
    let replayed_receipt = citizen.post("/tipoffs", &tip_off).await.expect_json(200);

    assert_eq!(replayed_receipt, receipt);
    assert_eq!(app.count_rows("photo").await, 1);
}

#[tokio::test]
async fn fifty_concurrent_replays_create_one_record() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let tip_off = build_tip_off(json!({}));

    let responses = join_all((0..50).map(|_| citizen.post("/tipoffs", &tip_off))).await;

    assert_eq!(count_status(&responses, 201), 1);
    assert_eq!(count_status(&responses, 200), 49);
    assert!(
        responses
            .iter()
            .all(|response| response.body == responses[0].body)
    );
    assert_eq!(app.count_rows("submission").await, 1);
}

#[tokio::test]
async fn a_replay_with_another_token_is_a_conflict() {
    let app = TestApp::start().await;
    let receipt = app.create_citizen().await.send_tip_off(json!({})).await;
    let replay = build_tip_off(json!({"id": receipt["id"]}));

    let response = app.create_citizen().await.post("/tipoffs", &replay).await;

    response.expect_problem(409, "idConflict");
}

#[tokio::test]
async fn a_replay_with_the_recovering_token_gets_no_wrong_pin() {
    let app = TestApp::start().await;
    let receipt = app.create_citizen().await.send_tip_off(json!({})).await;
    let new_owner = app.create_citizen().await;
    new_owner
        .recover_submission(&receipt)
        .await
        .expect_status(200);

    let response = new_owner
        .post("/tipoffs", &build_tip_off(json!({"id": receipt["id"]})))
        .await;

    response.expect_problem(409, "idConflict");
}
