use futures_util::future::join_all;
use qapha_server::services::submissions::delete_expired_rows;
use serde_json::{Value, json};

use crate::support::{
    TestApp, count_status,
    staff::StaffRole,
    submissions::{get_submission_path, start_with_tip_off},
};

fn build_wrong_credentials(receipt: &Value) -> Value {
    let pin: u32 = receipt["pin"].as_str().unwrap().parse().unwrap();
    json!({"ref": receipt["ref"], "pin": format!("{:06}", (pin + 1) % 1_000_000)})
}

async fn send_wrong_pins(app: &TestApp, receipt: &Value, attempt_count: usize) {
    let client = app.create_citizen().await;
    for _ in 0..attempt_count {
        client
            .recover_submission(&build_wrong_credentials(receipt))
            .await
            .expect_problem(403, "wrongRefOrPin");
    }
}

async fn backdate_attempts(app: &TestApp, minute_count: u32) {
    let earlier_time =
        format!("strftime('%FT%R:%f+00:00', attempted_at, '-{minute_count} minutes')");
    app.execute_sql(&format!(
        "UPDATE recovery_attempt SET attempted_at = {earlier_time}"
    ))
    .await;
}

#[tokio::test]
async fn recovery_moves_ownership_to_the_caller() {
    let (app, old_owner, receipt) = start_with_tip_off().await;
    let new_owner = app.create_citizen().await;

    let submission = new_owner
        .recover_submission(&receipt)
        .await
        .expect_json(200);

    assert_eq!(new_owner.read_submission(&receipt).await, submission);
    old_owner
        .get(&get_submission_path(&receipt))
        .await
        .expect_problem(404, "notFound");
}

#[tokio::test]
async fn ref_and_pin_are_read_as_people_type_them() {
    let (app, citizen, _receipt) = start_with_tip_off().await;
    let hasher = &app.state.submissions.pin_hasher;
    let pin_hash = hasher
        .hash_pin(&app.state.hashing_pool, "012345")
        .await
        .unwrap();
    app.execute_sql(&format!(
        "UPDATE submission SET reference = 'TP7K2M9Q', pin_hash = '{pin_hash}'"
    ))
    .await;

    let response = citizen
        .post("/recover", &json!({"ref": " tp7k-2m9q ", "pin": "012 345"}))
        .await;

    assert_eq!(response.expect_json(200)["ref"], "TP7K2M9Q");
}

#[tokio::test]
async fn a_malformed_ref_or_pin_is_named() {
    let app = TestApp::start().await;

    let response = app
        .create_citizen()
        .await
        .post("/recover", &json!({"ref": "TP7", "pin": "12ab56"}))
        .await;

    assert_eq!(
        response.expect_json(422)["fieldErrors"],
        json!({"ref": "invalid", "pin": "invalid"})
    );
}

#[tokio::test]
async fn the_fifth_failure_locks_the_ref_against_the_right_pin() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    send_wrong_pins(&app, &receipt, 5).await;

    let response = citizen.recover_submission(&receipt).await;

    response.expect_problem(429, "recoveryLocked");
    let retry_after: u32 = response.get_header("retry-after").parse().unwrap();
    assert!((3300..=3600).contains(&retry_after), "{retry_after}");
}

#[tokio::test]
async fn the_lock_lasts_an_hour_from_the_fifth_failure() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    send_wrong_pins(&app, &receipt, 4).await;
    backdate_attempts(&app, 50).await;
    send_wrong_pins(&app, &receipt, 1).await;

    backdate_attempts(&app, 55).await;
    delete_expired_rows(&app.state, chrono::Utc::now())
        .await
        .unwrap();

    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(429);
}

#[tokio::test]
async fn a_refused_attempt_does_not_extend_the_lock() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    send_wrong_pins(&app, &receipt, 5).await;
    backdate_attempts(&app, 55).await;
    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(429);

    backdate_attempts(&app, 6).await;

    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn failures_spread_over_more_than_an_hour_do_not_lock() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    send_wrong_pins(&app, &receipt, 1).await;
    backdate_attempts(&app, 61).await;
    send_wrong_pins(&app, &receipt, 4).await;

    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_success_neither_counts_as_a_failure_nor_resets_the_count() {
    let (app, citizen, receipt) = start_with_tip_off().await;
    send_wrong_pins(&app, &receipt, 4).await;

    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(200);

    send_wrong_pins(&app, &receipt, 1).await;
    citizen
        .recover_submission(&receipt)
        .await
        .expect_status(429);
}

#[tokio::test]
async fn the_lock_does_not_affect_the_owner() {
    let (app, owner, receipt) = start_with_tip_off().await;
    send_wrong_pins(&app, &receipt, 5).await;

    owner
        .send_update(&receipt, json!({}))
        .await
        .expect_status(201);
    owner
        .get(&get_submission_path(&receipt))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn an_unknown_ref_gets_the_responses_and_lock_of_a_wrong_pin() {
    let (_app, citizen, receipt) = start_with_tip_off().await;
    let unknown_credentials = json!({"ref": "TP000000", "pin": "123456"});

    for expected_status in [403, 403, 403, 403, 403, 429] {
        let wrong_pin = citizen
            .recover_submission(&build_wrong_credentials(&receipt))
            .await;
        let unknown_ref = citizen.recover_submission(&unknown_credentials).await;

        assert_eq!(
            unknown_ref.expect_json(expected_status),
            wrong_pin.expect_json(expected_status)
        );
    }
}

#[tokio::test]
async fn fifty_concurrent_wrong_pins_get_five_verifications() {
    let (_app, citizen, receipt) = start_with_tip_off().await;
    let credentials = build_wrong_credentials(&receipt);

    let responses = join_all((0..50).map(|_| citizen.recover_submission(&credentials))).await;

    assert_eq!(
        (count_status(&responses, 403), count_status(&responses, 429)),
        (5, 45)
    );
}

#[tokio::test]
async fn staff_see_a_photo_sent_after_recovery() {
    let (app, _old_owner, receipt) = start_with_tip_off().await;
    let new_owner = app.create_citizen().await;
    new_owner
        .recover_submission(&receipt)
        .await
        .expect_status(200);
    let photo_id = new_owner.upload_photo().await;

    new_owner
        .send_update(&receipt, json!({"photoId": photo_id}))
        .await
        .expect_status(201);

    let operator = app.sign_in_as(StaffRole::Operator).await;
    let path = format!("/staff{}", get_submission_path(&receipt));
    let detail = operator.get(&path).await.expect_json(200);
    assert_eq!(detail["thread"][0]["photoId"], photo_id);
    operator
        .get(&format!("{path}/photos/{photo_id}"))
        .await
        .expect_status(200);
}
