use chrono::TimeDelta;
use qapha_server::{
    calendar::get_current_time,
    entities::staff::{AuditAction, audit_entry},
};
use sea_orm::{ActiveModelTrait, ActiveValue::Set};
use serde_json::{Value, json};

use super::fixture::{Fixture, format_staff_path, get_ref, list_versioned_changes};
use crate::support::staff::{StaffRole, pluck_field};

/// Returns the action and detail of each entry about `record`, oldest first.
async fn list_history(fixture: &Fixture, record: &Value) -> Value {
    let entries = fixture
        .app
        .list_audit_entries(&format!("q={}", get_ref(record)))
        .await;
    entries
        .iter()
        .rev()
        .map(|entry| json!([entry["action"], entry["detail"]]))
        .collect()
}

#[tokio::test]
async fn each_access_and_change_is_recorded_without_citizen_text() {
    let fixture = Fixture::start().await;
    let (admin, photo_id) = (&fixture.admin, fixture.citizen.upload_photo().await);
    let tip_off = fixture
        .citizen
        .send_tip_off(json!({"photoIds": [photo_id]}))
        .await;

    for (operation, fields) in list_versioned_changes() {
        admin.apply_change(&tip_off, operation, fields).await;
    }
    let detail = admin
        .apply_change(&tip_off, "POST /notes", json!({"body": "Blue house"}))
        .await;
    let referral_id = detail["referrals"][0]["id"].as_str().unwrap();
    for suffix in [
        format!("/referrals/{referral_id}/sheet"),
        format!("/photos/{photo_id}"),
    ] {
        admin.get(&format_staff_path(&tip_off, &suffix)).await;
    }
    admin.close_submission(&tip_off).await;

    let expected_history = json!([
        ["submissionViewed", null],
        ["statusChanged", "Received"],
        ["assigneeChanged", "unassigned"],
        ["priorityChanged", "low"],
        ["duplicateChanged", "unlinked"],
        ["legalHoldChanged", "on"],
        ["replySent", null],
        ["referred", "Hillbrow detectives"],
        ["noteAdded", null],
        ["referralSheetExported", "Hillbrow detectives"],
        ["photoViewed", photo_id],
        ["statusChanged", "Closed (actioned)"],
    ]);
    assert_eq!(list_history(&fixture, &tip_off).await, expected_history);
}

#[tokio::test]
async fn reporter_details_are_absent_from_the_list_and_the_detail() {
    let fixture = Fixture::start().await;
    let complaint = fixture.send_complaint().await;

    let list = fixture
        .admin
        .get("/staff/submissions?kind=complaint")
        .await
        .expect_json(200);
    let detail = fixture.admin.read_detail(&complaint).await;

    assert_eq!(detail["hasReporterDetails"], true);
    let text = format!("{list}{detail}");
    assert!(
        !text.contains("Thandi") && !text.contains("821234567"),
        "{text}"
    );
}

#[tokio::test]
async fn every_reveal_is_recorded() {
    let fixture = Fixture::start().await;
    let complaint = fixture.send_complaint().await;

    for _ in 0..2 {
        let response = fixture
            .admin
            .post(&format_staff_path(&complaint, "/reveal"), &json!({}))
            .await;
        assert_eq!(
            response.expect_json(200),
            json!({"name": "Thandi Example", "phone": "+27821234567"})
        );
    }

    let expected_history = json!([["reporterRevealed", null], ["reporterRevealed", null]]);
    assert_eq!(list_history(&fixture, &complaint).await, expected_history);
}

#[tokio::test]
async fn a_write_that_returns_the_submission_counts_as_a_view() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;
    fixture.admin.read_detail(&tip_off).await;

    operator
        .apply_change(&tip_off, "POST /read", json!({"version": 0}))
        .await;

    let actors = pluck_field(
        &fixture
            .app
            .list_audit_entries("action=submissionViewed")
            .await,
        "actor",
    );
    assert_eq!(
        pluck_field(&actors, "name"),
        ["Test Operator", "Test Admin"]
    );
}

#[tokio::test]
async fn repeated_views_are_recorded_once_in_ten_minutes() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let earlier_view = audit_entry::ActiveModel {
        created_at: Set(get_current_time() - TimeDelta::minutes(10)),
        actor_id: Set(
            serde_json::from_value(fixture.admin.read_session().await["id"].take()).unwrap(),
        ),
        action: Set(AuditAction::SubmissionViewed),
        target: Set(Some(get_ref(&tip_off).to_owned())),
        ..Default::default()
    };
    earlier_view
        .insert(&fixture.app.state.database.writer)
        .await
        .unwrap();

    for _ in 0..3 {
        fixture.admin.read_detail(&tip_off).await;
    }

    assert_eq!(
        fixture
            .app
            .list_audit_entries("action=submissionViewed")
            .await
            .len(),
        2
    );
}
