use qapha_server::calendar::get_current_date;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestApp,
    submissions::{build_complaint, merge_json},
};

async fn send_and_read_complaint(overrides: Value) -> Value {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let station = app.insert_complaint_station().await;
    let receipt = citizen.send_complaint(merge_json(station, overrides)).await;
    citizen.read_submission(&receipt).await
}

#[tokio::test]
async fn every_field_is_read_back_as_sent() {
    let fields = json!({
        "incidentDate": get_current_date(),
        "type": "refusedService",
        "description": "The officer refused to open a case.",
        "name": "Thandi Example",
        "phone": "+27821234567",
        "email": "thandi@example.org",
    });

    let complaint = send_and_read_complaint(fields.clone()).await;

    for (field, expected) in fields.as_object().unwrap() {
        assert_eq!(&complaint[field], expected, "{field}");
    }
    assert_eq!(complaint["kind"], "complaint");
    assert!(complaint["ref"].as_str().unwrap().starts_with("CP"));
}

#[tokio::test]
async fn a_phone_number_is_accepted_as_typed_and_stored_in_e164() {
    for phone in [
        "082 123 4567",
        "+27 (0)82 123-4567",
        "0027821234567",
        "27821234567",
        "(082) 123.4567",
    ] {
        let complaint = send_and_read_complaint(json!({"phone": phone})).await;

        assert_eq!(complaint["phone"], "+27821234567", "{phone}");
    }
}

#[tokio::test]
async fn a_bad_field_is_named_and_nothing_is_stored() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let complaint = build_complaint(app.insert_complaint_station().await);

    for (field, value, expected_code) in [
        ("phone", json!(""), "required"),
        ("phone", json!("082 123"), "invalid"),
        ("phone", json!("082 CALL NOW"), "invalid"),
        ("name", json!(" "), "required"),
        ("email", json!("thandi@"), "invalid"),
        ("type", json!("noise"), "invalid"),
        ("incidentDate", json!("2999-01-01"), "inFuture"),
        ("incidentDate", json!("2025-02-30"), "invalid"),
        ("stationId", json!(Uuid::new_v4()), "notFound"),
    ] {
        let body = merge_json(complaint.clone(), json!({field: value}));
        citizen
            .post("/complaints", &body)
            .await
            .expect_field_error(field, expected_code);
    }
    assert_eq!(app.count_rows("submission").await, 0);
}

#[tokio::test]
async fn a_complaint_about_a_retired_station_is_accepted() {
    let app = TestApp::start().await;
    let complaint = build_complaint(app.insert_complaint_station().await);
    app.execute_sql("UPDATE station SET is_retired = true")
        .await;

    app.create_citizen()
        .await
        .post("/complaints", &complaint)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_complaint_is_recovered_with_its_ref_and_pin() {
    let app = TestApp::start().await;
    let station = app.insert_complaint_station().await;
    let receipt = app.create_citizen().await.send_complaint(station).await;

    let complaint = app
        .create_citizen()
        .await
        .recover_submission(&receipt)
        .await
        .expect_json(200);

    assert_eq!(complaint["id"], receipt["id"]);
}
