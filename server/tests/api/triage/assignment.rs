use futures_util::future::join_all;
use serde_json::json;

use super::fixture::{Fixture, get_ref};
use crate::support::staff::{StaffRole, pluck_field};

#[tokio::test]
async fn only_one_of_two_concurrent_claims_succeeds() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;

    let claims = [&fixture.admin, &operator].map(async |client| {
        let fields = json!({"version": 1, "assigneeId": client.read_session().await["id"]});
        client
            .send_change(&tip_off, "PUT /assignee", fields)
            .await
            .status
    });
    let mut statuses = join_all(claims).await;

    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn only_members_who_can_read_a_submission_are_assignable() {
    let fixture = Fixture::start().await;
    let complaint = fixture.send_complaint().await;
    let operator = fixture
        .app
        .sign_in_as(StaffRole::Operator)
        .await
        .read_session()
        .await;
    fixture.app.create_staff(StaffRole::Investigator).await;

    let detail = fixture.admin.read_detail(&complaint).await;
    let fields = json!({"assigneeId": operator["id"]});
    let response = fixture
        .admin
        .send_change(&complaint, "PUT /assignee", fields)
        .await;

    let names = pluck_field(detail["assignableStaff"].as_array().unwrap(), "name");
    assert_eq!(names, ["Test Admin", "Test Investigator"]);
    response.expect_field_error("assigneeId", "invalid");
}

#[tokio::test]
async fn a_new_role_unassigns_only_what_it_cannot_read() {
    let (fixture, readable) = Fixture::start_with_tip_off().await;
    let restricted = fixture.send_tip_off("corruption").await;
    let colleague = fixture.app.sign_in_as(StaffRole::Admin).await;
    colleague.claim_submission(&readable).await;
    colleague.claim_submission(&restricted).await;

    fixture
        .admin
        .change_member(&colleague.read_session().await, json!({"role": "operator"}))
        .await;

    assert_eq!(
        fixture.admin.list_refs("view=unassigned").await,
        [get_ref(&restricted)]
    );
}

#[tokio::test]
async fn a_disabled_member_keeps_no_open_or_reopened_submission() {
    let (fixture, open) = Fixture::start_with_tip_off().await;
    let reopened = fixture.send_tip_off("drugs").await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;
    operator.claim_submission(&open).await;
    operator.claim_submission(&reopened).await;
    operator.close_submission(&reopened).await;

    fixture
        .admin
        .change_member(&operator.read_session().await, json!({"isDisabled": true}))
        .await;
    fixture
        .admin
        .apply_change(&reopened, "PUT /status", json!({"status": "UnderReview"}))
        .await;

    let refs = fixture.admin.list_refs("view=unassigned").await;
    assert_eq!(refs, [get_ref(&reopened), get_ref(&open)]);
}
