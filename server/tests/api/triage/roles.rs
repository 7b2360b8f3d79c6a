//! Operators read ordinary tip-offs. Investigators read complaints and tip-offs about the police.

use qapha_server::calendar::get_current_date;
use serde_json::{Value, json};

use super::fixture::{Fixture, build_referral, format_staff_path, get_ref, list_versioned_changes};
use crate::support::{TestClient, staff::StaffRole, submissions::merge_json};

/// Returns an operator, and a corruption tip-off with a photo, a person, an update and a referral.
async fn start_with_restricted_tip_off() -> (Fixture, TestClient, Value) {
    let fixture = Fixture::start().await;
    let fields = json!({
        "category": "corruption",
        "photoIds": [fixture.citizen.upload_photo().await],
        "personOfInterestId": fixture.admin.publish_person(json!({})).await["id"],
    });
    let receipt = fixture.citizen.send_tip_off(fields).await;
    fixture.send_update(&receipt, "He asked for a bribe.").await;
    let tip_off = fixture
        .admin
        .apply_change(&receipt, "POST /referrals", build_referral(json!({})))
        .await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;
    (fixture, operator, tip_off)
}

fn format_photo_suffix(tip_off: &Value) -> String {
    format!("/photos/{}", tip_off["photoIds"][0].as_str().unwrap())
}

#[tokio::test]
async fn each_role_lists_and_opens_the_same_submissions() {
    let fixture = Fixture::start().await;
    let records = [
        fixture.send_tip_off("drugs").await,
        fixture.send_tip_off("corruption").await,
        fixture.send_tip_off("policeMisconduct").await,
        fixture.send_complaint().await,
    ];
    let cases = [
        (StaffRole::Operator, [true, false, false, false]),
        (StaffRole::Investigator, [false, true, true, true]),
        (StaffRole::Admin, [true, true, true, true]),
    ];
    for (role, expected_access) in cases {
        let client = fixture.app.sign_in_as(role).await;
        let refs = [
            client.list_refs("kind=tip").await,
            client.list_refs("kind=complaint").await,
        ]
        .concat();

        for (record, is_readable) in records.iter().zip(expected_access) {
            let response = client.get(&format_staff_path(record, "")).await;
            response.expect_status(if is_readable { 200 } else { 404 });
            assert_eq!(refs.contains(&record["ref"]), is_readable, "{role:?}");
        }
    }
}

#[tokio::test]
async fn no_view_filter_or_search_shows_a_restricted_tip_off() {
    let (fixture, operator, tip_off) = start_with_restricted_tip_off().await;
    let queries = [
        "view=unassigned",
        "view=updates",
        "category=corruption",
        "q=bribe",
        "q=bribe&category=corruption",
        &format!("q={}", get_ref(&tip_off)),
        &format!("personId={}", tip_off["person"]["id"].as_str().unwrap()),
    ];
    for query in queries {
        assert_eq!(fixture.admin.list_refs(query).await.len(), 1, "{query}");
        assert_eq!(operator.list_refs(query).await.len(), 0, "{query}");
    }
}

#[tokio::test]
async fn no_count_reveals_a_restricted_submission() {
    let fixture = Fixture::start().await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;
    let to = get_current_date();
    let read_counts = async || {
        let overview = operator.get(&format!("/staff/overview?to={to}")).await;
        [
            operator.read_inbox_summary().await,
            overview.expect_json(200),
        ]
    };
    let initial_counts = read_counts().await;

    fixture.send_tip_off("policeMisconduct").await;
    fixture.send_complaint().await;

    assert_eq!(read_counts().await, initial_counts);
}

#[tokio::test]
async fn no_part_of_a_restricted_tip_off_can_be_read() {
    let (fixture, operator, tip_off) = start_with_restricted_tip_off().await;
    let operations = [
        &format!("GET {}", format_photo_suffix(&tip_off)),
        &format!(
            "GET /referrals/{}/sheet",
            tip_off["referrals"][0]["id"].as_str().unwrap()
        ),
        "POST /reveal",
        "POST /read",
    ];
    for operation in operations {
        let fields = json!({"version": tip_off["version"]});
        fixture
            .admin
            .send_change(&tip_off, operation, fields.clone())
            .await
            .expect_status(200);
        operator
            .send_change(&tip_off, operation, fields)
            .await
            .expect_status(404);
    }
}

#[tokio::test]
async fn a_restricted_photo_is_not_served_under_a_readable_tip_off() {
    let (fixture, operator, restricted) = start_with_restricted_tip_off().await;
    let readable = fixture.send_tip_off("drugs").await;

    let path = format_staff_path(&readable, &format_photo_suffix(&restricted));

    operator.get(&path).await.expect_status(404);
}

#[tokio::test]
async fn a_restricted_tip_off_cannot_be_changed() {
    let (fixture, operator, tip_off) = start_with_restricted_tip_off().await;
    let target = json!({"id": tip_off["id"], "version": tip_off["version"]});
    let note = ("POST /notes", json!({"body": "Checked."}));

    for (operation, fields) in list_versioned_changes().into_iter().chain([note]) {
        let response = operator
            .send_change(&tip_off, operation, merge_json(fields, target.clone()))
            .await;
        assert!(matches!(response.status, 403 | 404), "{operation}");
    }
    operator
        .post("/staff/spam-closures", &json!({"items": [target]}))
        .await
        .expect_status(200);

    assert_eq!(fixture.admin.read_detail(&tip_off).await, tip_off);
}

#[tokio::test]
async fn a_restricted_ref_looks_unknown_as_an_original() {
    let (fixture, operator, restricted) = start_with_restricted_tip_off().await;
    let readable = fixture.send_tip_off("drugs").await;

    for reference in [get_ref(&restricted), "TP000000"] {
        let response = operator
            .send_change(&readable, "PUT /duplicate-of", json!({"ref": reference}))
            .await;

        response.expect_field_error("ref", "notFound");
    }
}
