use serde_json::json;

use super::fixture::Fixture;
use crate::support::{staff::StaffRole, submissions::build_tip_off};

const PATH: &str = "/staff/phone-tipoffs";

#[tokio::test]
async fn the_caller_recovers_the_tip_off_with_its_ref_and_pin() {
    let fixture = Fixture::start().await;
    let tip_off = build_tip_off(json!({}));

    let receipt = fixture.admin.post(PATH, &tip_off).await.expect_json(201);

    let submission = fixture
        .citizen
        .recover_submission(&receipt)
        .await
        .expect_json(200);
    assert_eq!(submission["description"], tip_off["description"]);
    assert_eq!(
        fixture.admin.read_detail(&receipt).await["channel"],
        "phone"
    );
}

#[tokio::test]
async fn a_retry_returns_the_same_receipt_and_is_audited_once() {
    let fixture = Fixture::start().await;
    let tip_off = build_tip_off(json!({}));

    let receipt = fixture.admin.post(PATH, &tip_off).await.expect_json(201);
    let replayed_receipt = fixture.admin.post(PATH, &tip_off).await.expect_json(200);

    assert_eq!(replayed_receipt, receipt);
    assert_eq!(
        fixture
            .app
            .list_audit_entries("action=phoneTipOffEntered")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn replaying_the_id_of_someone_elses_tip_off_yields_no_pin() {
    let (fixture, from_app) = Fixture::start_with_tip_off().await;
    let from_phone = fixture
        .admin
        .post(PATH, &build_tip_off(json!({})))
        .await
        .expect_json(201);
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;

    for receipt in [from_app, from_phone] {
        let response = operator
            .post(PATH, &build_tip_off(json!({"id": receipt["id"]})))
            .await;

        response.expect_problem(409, "idConflict");
    }
}
