use serde_json::json;

use super::fixture::{Fixture, list_versioned_changes};
use crate::support::{staff::pluck_field, submissions::merge_json};

#[tokio::test]
async fn the_citizen_sees_each_status_including_a_reopening() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;

    fixture.admin.close_submission(&tip_off).await;
    fixture
        .admin
        .apply_change(&tip_off, "PUT /status", json!({"status": "UnderReview"}))
        .await;

    let submission = fixture.citizen.read_submission(&tip_off).await;
    let statuses = pluck_field(submission["statusEvents"].as_array().unwrap(), "status");
    assert_eq!(submission["status"], "UnderReview");
    assert_eq!(statuses, ["Received", "Closed", "UnderReview"]);
}

#[tokio::test]
async fn reopening_clears_the_closure() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let closed = fixture.admin.close_submission(&tip_off).await;

    let reopened = fixture
        .admin
        .apply_change(&tip_off, "PUT /status", json!({"status": "Received"}))
        .await;

    assert_eq!(closed["closeReason"], "actioned");
    assert_eq!(
        (reopened.get("closeReason"), reopened.get("closedAt")),
        (None, None)
    );
}

#[tokio::test]
async fn closing_needs_a_reason() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;

    let response = fixture
        .admin
        .send_change(&tip_off, "PUT /status", json!({"status": "Closed"}))
        .await;

    response.expect_field_error("closeReason", "required");
}

#[tokio::test]
async fn a_status_of_the_other_kind_is_refused() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;

    for (record, status) in [
        (tip_off, "Investigating"),
        (fixture.send_complaint().await, "Referred"),
    ] {
        let response = fixture
            .admin
            .send_change(&record, "PUT /status", json!({"status": status}))
            .await;

        response.expect_field_error("status", "invalid");
    }
}

#[tokio::test]
async fn every_change_to_an_outdated_version_is_refused_and_stores_nothing() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let current = fixture.admin.claim_submission(&tip_off).await;

    for (operation, fields) in list_versioned_changes() {
        let fields = merge_json(fields, json!({"version": 1}));
        let response = fixture.admin.send_change(&tip_off, operation, fields).await;
        response.expect_problem(409, "versionConflict");
    }

    assert_eq!(fixture.admin.read_detail(&tip_off).await, current);
}

#[tokio::test]
async fn closing_spam_skips_a_tip_off_with_an_unseen_update() {
    let (fixture, spam) = Fixture::start_with_tip_off().await;
    let updated = fixture.send_tip_off("drugs").await;
    fixture.send_update(&updated, "They have a gun.").await;
    let items = [&spam, &updated].map(|record| json!({"id": record["id"], "version": 1}));

    let response = fixture
        .admin
        .post("/staff/spam-closures", &json!({"items": items}))
        .await;

    let expected_result = json!({"closedIds": [spam["id"]], "skippedIds": [updated["id"]]});
    assert_eq!(response.expect_json(200), expected_result);
    assert_eq!(
        fixture.admin.read_detail(&spam).await["closeReason"],
        "spam"
    );
    assert_eq!(
        fixture.admin.read_detail(&updated).await["status"],
        "Received"
    );
}

#[tokio::test]
async fn closing_spam_takes_at_most_100_submissions() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let items = vec![json!({"id": tip_off["id"], "version": 1}); 101];

    let response = fixture
        .admin
        .post("/staff/spam-closures", &json!({"items": items}))
        .await;

    response.expect_field_error("items", "tooMany");
}
