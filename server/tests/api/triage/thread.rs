use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::fixture::{Fixture, build_referral};
use crate::support::{staff::pluck_field, submissions::merge_json};

#[tokio::test]
async fn the_citizen_reads_a_reply_without_its_author() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let member = fixture.admin.read_session().await;
    fixture.admin.claim_submission(&tip_off).await;

    fixture
        .admin
        .apply_change(
            &tip_off,
            "POST /replies",
            json!({"body": " Which corner? "}),
        )
        .await;

    let submission = fixture.citizen.read_submission(&tip_off).await;
    assert_eq!(submission["messages"][0]["body"], "Which corner?");
    for field in ["id", "name", "email"] {
        assert!(
            !submission
                .to_string()
                .contains(member[field].as_str().unwrap()),
            "{field}"
        );
    }
}

#[tokio::test]
async fn a_note_changes_nothing_that_a_citizen_route_returns() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let submission = fixture.citizen.read_submission(&tip_off).await;

    fixture
        .admin
        .apply_change(&tip_off, "POST /notes", json!({"body": "Known address."}))
        .await;

    assert_eq!(fixture.citizen.read_submission(&tip_off).await, submission);
    assert_eq!(
        fixture
            .citizen
            .recover_submission(&tip_off)
            .await
            .expect_json(200),
        submission
    );
}

#[tokio::test]
async fn the_thread_of_a_complaint_keeps_the_order_of_sending() {
    let fixture = Fixture::start().await;
    let complaint = fixture.send_complaint().await;
    let admin = &fixture.admin;

    admin
        .apply_change(&complaint, "POST /notes", json!({"body": "1"}))
        .await;
    admin
        .apply_change(&complaint, "POST /replies", json!({"body": "2"}))
        .await;
    admin
        .apply_change(&complaint, "POST /notes", json!({"body": "3"}))
        .await;
    fixture.send_update(&complaint, "4").await;
    let detail = admin
        .apply_change(&complaint, "POST /notes", json!({"body": "5"}))
        .await;

    let thread = detail["thread"].as_array().unwrap();
    assert_eq!(pluck_field(thread, "body"), ["1", "2", "3", "4", "5"]);
    assert_eq!(
        pluck_field(thread, "kind"),
        ["note", "reply", "note", "update", "note"]
    );
}

#[tokio::test]
async fn concurrent_replays_store_one_reply_note_and_referral() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let admin = &fixture.admin;

    for operation in ["POST /replies", "POST /notes", "POST /referrals"] {
        let version = admin.read_detail(&tip_off).await["version"].take();
        let fields =
            build_referral(json!({"id": Uuid::new_v4(), "version": version, "body": "Once"}));
        join_all((0..5).map(|_| admin.apply_change(&tip_off, operation, fields.clone()))).await;
    }

    let detail = admin.read_detail(&tip_off).await;
    assert_eq!(
        pluck_field(detail["thread"].as_array().unwrap(), "kind"),
        ["reply", "note"]
    );
    assert_eq!(detail["referrals"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn edited_text_under_a_used_id_is_refused_rather_than_dropped() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    for operation in ["POST /replies", "POST /notes", "POST /referrals"] {
        let fields = build_referral(json!({"id": Uuid::new_v4(), "body": "First"}));
        fixture
            .admin
            .apply_change(&tip_off, operation, fields.clone())
            .await;

        let edited_fields = merge_json(fields, json!({"body": "Edited", "summary": "Edited"}));
        let response = fixture
            .admin
            .send_change(&tip_off, operation, edited_fields)
            .await;

        response.expect_problem(409, "idConflict");
    }
}

#[tokio::test]
async fn a_reply_has_at_most_1000_code_points() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let send_reply = |length| {
        fixture.admin.send_change(
            &tip_off,
            "POST /replies",
            json!({"body": "ḓ".repeat(length)}),
        )
    };

    send_reply(1000).await.expect_status(200);
    send_reply(1001).await.expect_field_error("body", "tooLong");
}

#[tokio::test]
async fn a_closed_submission_takes_a_note_but_no_reply_or_referral() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.admin.close_submission(&tip_off).await;
    let send_entry = |operation| {
        fixture
            .admin
            .send_change(&tip_off, operation, build_referral(json!({"body": "Late"})))
    };

    send_entry("POST /notes").await.expect_status(200);
    send_entry("POST /replies")
        .await
        .expect_problem(409, "submissionClosed");
    send_entry("POST /referrals")
        .await
        .expect_problem(409, "submissionClosed");
}

#[tokio::test]
async fn an_update_stays_unread_until_its_own_version_is_marked() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.send_update(&tip_off, "They are back.").await;
    let mark_read = |version: i64| {
        fixture
            .admin
            .apply_change(&tip_off, "POST /read", json!({"version": version}))
    };

    assert_eq!(mark_read(1).await["hasUnreadUpdate"], true);
    assert_eq!(mark_read(2).await["hasUnreadUpdate"], false);
}
