use axum::body::Body;
use futures_util::{future::join_all, stream};
use qapha_server::services::staff::members::list_members;
use serde_json::{Value, json};

use super::passwords::{NEW_PASSWORD, change_password};
use crate::support::{
    TestApp, TestClient,
    staff::{STAFF_PASSWORD, StaffRole},
};

/// Returns the app, an admin's client, an operator's client and the operator's session.
async fn start_with_operator() -> (TestApp, TestClient, TestClient, Value) {
    let app = TestApp::start().await;
    let admin = app.sign_in_as(StaffRole::Admin).await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let member = operator.read_session().await;
    (app, admin, operator, member)
}

#[tokio::test]
async fn an_added_member_must_change_the_temporary_password() {
    let app = TestApp::start().await;
    let admin = app.sign_in_as(StaffRole::Admin).await;
    let input = json!({"email": "lindiwe@qapha.test", "name": "Lindiwe", "role": "operator"});
    let login = admin.post("/staff/members", &input).await.expect_json(201);
    let password = login["temporaryPassword"].as_str().unwrap();
    let operator = app.sign_in("lindiwe@qapha.test", password).await;
    operator
        .get("/staff/inbox")
        .await
        .expect_problem(403, "accountSetupRequired");

    change_password(&operator, password, NEW_PASSWORD).await;

    operator.get("/staff/inbox").await.expect_status(200);
}

#[tokio::test]
async fn an_email_has_one_account_in_any_letter_case() {
    let (_app, admin, _, member) = start_with_operator().await;
    let email = member["email"].as_str().unwrap().to_uppercase();

    let input = json!({"email": email, "name": "Copy", "role": "admin"});

    admin
        .post("/staff/members", &input)
        .await
        .expect_problem(409, "emailTaken");
}

#[tokio::test]
async fn the_list_holds_no_credentials() {
    let (_app, admin, _, _) = start_with_operator().await;

    let list = admin.get("/staff/members").await.expect_json(200);

    let mut fields: Vec<_> = list["items"][1]
        .as_object()
        .unwrap()
        .keys()
        .cloned()
        .collect();
    fields.sort();
    assert_eq!(
        fields.join(" "),
        "createdAt email hasTotp id isDisabled lastSignInAt name role"
    );
}

#[tokio::test]
async fn a_disabled_member_loses_access_at_once() {
    let (app, admin, operator, member) = start_with_operator().await;

    admin
        .change_member(&member, json!({"isDisabled": true}))
        .await;

    operator.get("/staff/inbox").await.expect_status(401);
    let response = app
        .attempt_sign_in(member["email"].as_str().unwrap(), STAFF_PASSWORD)
        .await;
    response.expect_problem(401, "invalidCredentials");
}

#[tokio::test]
async fn renaming_a_member_keeps_their_role_and_access() {
    let (_app, admin, _, member) = start_with_operator().await;
    let earlier_change = json!({"role": "publisher", "isDisabled": true});
    admin.change_member(&member, earlier_change).await;

    let response = admin
        .change_member(&member, json!({"name": "Zanele"}))
        .await;

    let renamed_member = response.expect_json(200);
    assert_eq!(renamed_member["name"], "Zanele");
    assert_eq!(renamed_member["role"], "publisher");
    assert_eq!(renamed_member["isDisabled"], true);
}

#[tokio::test]
async fn enabling_a_member_restores_no_earlier_session() {
    let (app, admin, operator, member) = start_with_operator().await;
    admin
        .change_member(&member, json!({"isDisabled": true}))
        .await;

    admin
        .change_member(&member, json!({"isDisabled": false}))
        .await;

    operator.get("/staff/inbox").await.expect_status(401);
    let response = app
        .attempt_sign_in(member["email"].as_str().unwrap(), STAFF_PASSWORD)
        .await;
    response.expect_status(201);
}

#[tokio::test]
async fn a_new_role_applies_to_an_open_session() {
    let (_app, admin, operator, member) = start_with_operator().await;

    admin
        .change_member(&member, json!({"role": "publisher"}))
        .await;

    operator
        .get("/staff/inbox")
        .await
        .expect_problem(403, "forbidden");
}

#[tokio::test]
async fn a_reset_ends_the_sessions_and_the_old_password() {
    let (app, admin, operator, member) = start_with_operator().await;

    admin.reset_member(&member).await;

    operator.get("/staff/inbox").await.expect_status(401);
    let response = app
        .attempt_sign_in(member["email"].as_str().unwrap(), STAFF_PASSWORD)
        .await;
    response.expect_status(401);
}

#[tokio::test]
async fn a_reset_unlocks_a_throttled_account() {
    let (app, admin, _, member) = start_with_operator().await;
    let email = member["email"].as_str().unwrap();
    join_all((0..5).map(|_| app.attempt_sign_in(email, "wrong"))).await;

    let password = admin.reset_member(&member).await;

    let session = app.attempt_sign_in(email, &password).await.expect_json(201);
    assert_eq!(session["pendingStep"], "passwordChange");
}

#[tokio::test]
async fn the_last_admin_cannot_be_disabled_or_demoted() {
    let (_app, admin, _, _) = start_with_operator().await;
    let member = admin.read_session().await;

    for change in [json!({"isDisabled": true}), json!({"role": "operator"})] {
        admin
            .change_member(&member, change)
            .await
            .expect_problem(409, "lastAdmin");
    }

    admin.get("/staff/members").await.expect_status(200);
}

#[tokio::test]
async fn two_admins_cannot_disable_each_other_concurrently() {
    let app = TestApp::start().await;
    let first = app.sign_in_as(StaffRole::Admin).await;
    let second = app.sign_in_as(StaffRole::Admin).await;
    let (first_member, second_member) = (first.read_session().await, second.read_session().await);

    tokio::join!(
        first.change_member(&second_member, json!({"isDisabled": true})),
        second.change_member(&first_member, json!({"isDisabled": true})),
    );

    let members = list_members(&app.state.database.reader).await.unwrap();
    assert_eq!(
        members.iter().filter(|member| !member.is_disabled).count(),
        1
    );
}

#[tokio::test]
async fn a_disabled_admin_cannot_complete_a_request_begun_earlier() {
    let app = TestApp::start().await;
    let first = app.sign_in_as(StaffRole::Admin).await;
    let second = app.sign_in_as(StaffRole::Admin).await;
    let second_member = second.read_session().await;
    let delayed_body = Body::from_stream(stream::once(async move {
        first
            .change_member(&second_member, json!({"isDisabled": true}))
            .await
            .expect_status(200);
        serde_json::to_vec(&json!({"email": "spare@qapha.test", "name": "Spare", "role": "admin"}))
    }));

    let response = second
        .with_header("content-type", "application/json")
        .send_request("POST", "/staff/members", delayed_body)
        .await;

    response.expect_problem(401, "unauthorized");
}
