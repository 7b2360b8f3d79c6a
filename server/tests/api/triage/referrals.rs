use serde_json::{Value, json};

use super::fixture::{Fixture, build_referral, format_staff_path};

/// Refers `record` and returns the sheet.
async fn refer_submission(fixture: &Fixture, record: &Value, overrides: Value) -> Value {
    let detail = fixture
        .admin
        .apply_change(record, "POST /referrals", build_referral(overrides))
        .await;
    let referral = detail["referrals"].as_array().unwrap().last().unwrap();
    let suffix = format!("/referrals/{}/sheet", referral["id"].as_str().unwrap());
    fixture
        .admin
        .get(&format_staff_path(record, &suffix))
        .await
        .expect_json(200)
}

#[tokio::test]
async fn the_citizen_sees_the_new_status_but_not_the_destination() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    for (record, expected_status) in [
        (tip_off, "Referred"),
        (fixture.send_complaint().await, "Investigating"),
    ] {
        refer_submission(&fixture, &record, json!({"destination": "Hawks"})).await;

        let submission = fixture.citizen.read_submission(&record).await;
        assert_eq!(submission["status"], expected_status);
        assert!(!submission.to_string().contains("Hawks"));
    }
}

#[tokio::test]
async fn the_sheet_holds_only_the_summary_and_the_chosen_photos() {
    let fixture = Fixture::start().await;
    let photo_ids = [
        fixture.citizen.upload_photo().await,
        fixture.citizen.upload_photo().await,
    ];
    let fields = json!({
        "photoIds": photo_ids, "anonymous": false, "reporterName": "Thandi", "lat": -26.1, "lng": 28.0,
    });
    let tip_off = fixture.citizen.send_tip_off(fields).await;

    let fields = json!({"caseNumber": "CAS 41/01/2026", "photoIds": [photo_ids[1]]});
    let sheet = refer_submission(&fixture, &tip_off, fields).await;

    let referral = &sheet["referral"];
    let expected_sheet = json!({
        "ref": tip_off["ref"], "kind": "tip", "category": "drugs", "priority": "normal",
        "referral": {
            "destination": "Hillbrow detectives", "caseNumber": "CAS 41/01/2026",
            "summary": "Drug sales.", "photoIds": [photo_ids[1]],
            "id": referral["id"], "author": referral["author"], "createdAt": referral["createdAt"],
        },
    });
    assert_eq!(sheet, expected_sheet);
}

#[tokio::test]
async fn reporter_details_are_removed_from_the_summary() {
    let fixture = Fixture::start().await;
    let mut fields = fixture.app.insert_complaint_station().await;
    fields["email"] = json!("t.example@mail.test");
    let complaint = fixture.citizen.send_complaint(fields).await;
    let cases = [
        ("I am THANDI  example.", "I am [removed]."),
        (
            "Call 082 123 4567 or (082) 123-4567.",
            "Call [removed] or [removed].",
        ),
        (
            "Call +27 (0)82 123-4567, +27821234567.",
            "Call [removed], [removed].",
        ),
        ("Write to T.Example@mail.test", "Write to [removed]"),
        ("Sipho Example, 083 123 4567", "Sipho Example, 083 123 4567"),
    ];
    for (summary, expected_summary) in cases {
        let sheet = refer_submission(&fixture, &complaint, json!({"summary": summary})).await;

        assert_eq!(sheet["referral"]["summary"], expected_summary);
    }
}

#[tokio::test]
async fn an_initial_or_a_pattern_as_the_name_removes_no_other_text() {
    let fixture = Fixture::start().await;
    for name in ["A", ".*", "("] {
        let fields = json!({"anonymous": false, "reporterName": name});
        let tip_off = fixture.citizen.send_tip_off(fields).await;

        let sheet =
            refer_submission(&fixture, &tip_off, json!({"summary": "A man has a gun."})).await;

        assert_eq!(sheet["referral"]["summary"], "A man has a gun.");
    }
}

#[tokio::test]
async fn a_photo_of_another_submission_is_refused() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let fields = json!({"photoIds": [fixture.citizen.upload_photo().await]});
    fixture.citizen.send_tip_off(fields.clone()).await;

    let response = fixture
        .admin
        .send_change(&tip_off, "POST /referrals", build_referral(fields))
        .await;

    response.expect_field_error("photoIds", "invalid");
}
