//! The audit entries of lists and searches, which show an excerpt of each submission.

use chrono::{TimeDelta, Utc};
use qapha_server::entities::submissions::submission::Column;
use serde_json::{Value, json};

use super::fixture::{Fixture, get_ref};
use crate::support::staff::{StaffRole, pluck_field};

/// Returns the actor, target and detail of each entry, oldest first.
async fn list_entries(fixture: &Fixture, action: &str) -> Value {
    let query = format!("action={action}");
    let entries = fixture.app.list_audit_entries(&query).await;
    entries
        .iter()
        .rev()
        .map(|entry| json!([entry["actor"]["name"], entry["target"], entry["detail"]]))
        .collect()
}

async fn send_old_tip_off(fixture: &Fixture) -> Value {
    let tip_off = fixture.send_tip_off("drugs").await;
    let time = Utc::now() - TimeDelta::days(2);
    fixture.set_time(&tip_off, Column::CreatedAt, time).await;
    tip_off
}

#[tokio::test]
async fn a_search_records_its_results_and_not_its_text() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;

    for query in ["q=blue+house", "q=blue+house", "q=Mokoena"] {
        fixture.admin.list_refs(query).await;
    }

    let expected_entries = json!([
        ["Test Admin", "Tip-offs", tip_off["ref"]],
        ["Test Admin", "Tip-offs", null],
    ]);
    assert_eq!(
        list_entries(&fixture, "submissionsSearched").await,
        expected_entries
    );
}

#[tokio::test]
async fn a_listed_ref_is_recorded_once_a_day_for_each_member() {
    let fixture = Fixture::start().await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;
    let (older, newer) = (
        send_old_tip_off(&fixture).await,
        send_old_tip_off(&fixture).await,
    );

    fixture.admin.list_refs("limit=1").await;
    fixture.admin.list_refs("view=open").await;
    operator.list_refs("view=open").await;

    let both_references = format!("{} {}", get_ref(&newer), get_ref(&older));
    let expected_entries = json!([
        ["Test Admin", "Tip-offs", newer["ref"]],
        ["Test Admin", "Tip-offs", older["ref"]],
        ["Test Operator", "Tip-offs", both_references],
    ]);
    assert_eq!(
        list_entries(&fixture, "submissionsListed").await,
        expected_entries
    );
}

#[tokio::test]
async fn a_reloaded_list_does_not_record_when_a_complaint_arrived() {
    let fixture = Fixture::start().await;
    fixture.admin.list_refs("kind=complaint").await;

    fixture.send_complaint().await;
    fixture.admin.list_refs("kind=complaint").await;

    let expected_entries = json!([["Test Admin", "Complaints", null]]);
    assert_eq!(
        list_entries(&fixture, "submissionsListed").await,
        expected_entries
    );
}

#[tokio::test]
async fn the_history_of_a_ref_includes_the_lists_and_searches_that_showed_it() {
    let fixture = Fixture::start().await;
    let tip_off = send_old_tip_off(&fixture).await;
    for query in ["view=open", "q=blue", "q=absent"] {
        fixture.admin.list_refs(query).await;
    }
    fixture.admin.read_detail(&tip_off).await;

    let query = format!("q={}", get_ref(&tip_off));
    let entries = fixture.app.list_audit_entries(&query).await;

    assert_eq!(
        pluck_field(&entries, "action"),
        [
            "submissionViewed",
            "submissionsSearched",
            "submissionsListed"
        ]
    );
}
