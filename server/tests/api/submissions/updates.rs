use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{count_status, submissions::start_with_tip_off};

const CLOSE_SUBMISSION: &str = "UPDATE submission SET status = 'Closed'";

#[tokio::test]
async fn updates_appear_in_the_thread_in_order() {
    let (_app, citizen, receipt) = start_with_tip_off().await;
    let photo_id = citizen.upload_photo().await;

    let first = citizen
        .send_update(&receipt, json!({"body": "[\"ḓ\"]\\\n😀"}))
        .await
        .expect_json(201);
    let second = citizen
        .send_update(&receipt, json!({"photoId": photo_id}))
        .await
        .expect_json(201);

    assert_eq!(first["author"], "citizen");
    assert_eq!(second["photoId"], photo_id);
    assert_eq!(
        citizen.read_submission(&receipt).await["messages"],
        json!([first, second])
    );
}

#[tokio::test]
async fn an_update_may_have_1000_characters() {
    let (_app, citizen, receipt) = start_with_tip_off().await;

    let longest = citizen
        .send_update(&receipt, json!({"body": "😀".repeat(1000)}))
        .await;
    let too_long = citizen
        .send_update(&receipt, json!({"body": "a".repeat(1001)}))
        .await;

    longest.expect_status(201);
    too_long.expect_field_error("body", "tooLong");
}

#[tokio::test]
async fn concurrent_replays_store_one_update() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    let update = json!({"id": Uuid::new_v4(), "photoId": citizen.upload_photo().await});

    let responses = join_all((0..20).map(|_| citizen.send_update(&receipt, update.clone()))).await;

    assert_eq!(
        (count_status(&responses, 201), count_status(&responses, 200)),
        (1, 19)
    );
    assert_eq!(app.count_rows("submission_message").await, 1);
}

#[tokio::test]
async fn a_refused_update_does_not_affect_concurrent_ones() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    let photo_ids = [None, Some(Uuid::new_v4())].repeat(10);

    let responses = join_all(
        photo_ids
            .iter()
            .map(|id| citizen.send_update(&receipt, json!({"photoId": id}))),
    )
    .await;

    assert_eq!(
        (count_status(&responses, 201), count_status(&responses, 422)),
        (10, 10)
    );
    assert_eq!(app.count_rows("submission_message").await, 10);
}

#[tokio::test]
async fn concurrent_updates_reach_their_own_threads() {
    let (_app, citizen, first_receipt) = start_with_tip_off().await;
    let receipts = [first_receipt, citizen.send_tip_off(json!({})).await];
    let targets = receipts.iter().cycle().take(80);

    join_all(targets.map(|receipt| citizen.send_update(receipt, json!({"body": receipt["ref"]}))))
        .await;

    for receipt in &receipts {
        let submission = citizen.read_submission(receipt).await;
        let messages = submission["messages"].as_array().unwrap();
        let bodies: Vec<_> = messages.iter().map(|message| &message["body"]).collect();
        assert_eq!(bodies, [&receipt["ref"]; 40]);
    }
}

#[tokio::test]
async fn concurrent_updates_of_the_owner_do_not_admit_another_token() {
    let (app, owner, receipt) = start_with_tip_off().await;
    let other_citizen = app.create_citizen().await;
    let senders = [&owner, &other_citizen].repeat(10);

    let responses = join_all(
        senders
            .iter()
            .map(|sender| sender.send_update(&receipt, json!({}))),
    )
    .await;

    assert_eq!(
        (count_status(&responses, 201), count_status(&responses, 404)),
        (10, 10)
    );
    assert_eq!(app.count_rows("submission_message").await, 10);
}

#[tokio::test]
async fn an_update_advances_updated_at() {
    let (_app, citizen, receipt) = start_with_tip_off().await;

    let update = citizen
        .send_update(&receipt, json!({}))
        .await
        .expect_json(201);

    assert_eq!(
        citizen.read_submission(&receipt).await["updatedAt"],
        update["createdAt"]
    );
}

#[tokio::test]
async fn an_update_never_moves_updated_at_back() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    app.execute_sql("UPDATE submission SET updated_at = '2999-01-01T00:00:00+00:00'")
        .await;

    citizen
        .send_update(&receipt, json!({}))
        .await
        .expect_status(201);

    assert_eq!(
        citizen.read_submission(&receipt).await["updatedAt"],
        "2999-01-01T00:00:00Z"
    );
}

#[tokio::test]
async fn a_closed_submission_takes_no_update() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    app.execute_sql(CLOSE_SUBMISSION).await;

    citizen
        .send_update(&receipt, json!({}))
        .await
        .expect_problem(409, "submissionClosed");
}

#[tokio::test]
async fn a_replay_succeeds_after_the_submission_is_closed() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    let update = citizen
        .send_update(&receipt, json!({}))
        .await
        .expect_json(201);
    app.execute_sql(CLOSE_SUBMISSION).await;

    let replay = citizen
        .send_update(&receipt, json!({"id": update["id"]}))
        .await;

    assert_eq!(replay.expect_json(200), update);
}

#[tokio::test]
async fn another_token_cannot_add_an_update() {
    let (app, _citizen, receipt) = start_with_tip_off().await;

    app.create_citizen()
        .await
        .send_update(&receipt, json!({}))
        .await
        .expect_problem(404, "notFound");
}
