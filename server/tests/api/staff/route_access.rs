//! Walks every `/staff` operation of `openapi.json` as every kind of caller.

use std::collections::BTreeSet;

use axum::body::Body;
use futures_util::stream;
use regex::Regex;
use serde_json::{Value, json};
use tokio::sync::oneshot;
use uuid::Uuid;

use self::Access::*;
use crate::support::{
    TestApp, TestClient, TestResponse,
    staff::StaffRole::{self, Admin, Investigator, Operator, Publisher},
};

#[derive(Clone, Copy, PartialEq)]
enum Access {
    Anyone,
    /// Any session, also one whose account has a pending step.
    AnySession,
    Roles(&'static [StaffRole]),
}

const ALL_ROLES: &[StaffRole] = &[Operator, Investigator, Publisher, Admin];
const TRIAGE: Access = Roles(&[Operator, Investigator, Admin]);
const PUBLISHING: Access = Roles(&[Publisher, Admin]);
const ADMIN: Access = Roles(&[Admin]);

#[rustfmt::skip]
const EXPECTED_ACCESS: &[(&str, Access)] = &[
    ("POST /staff/sessions", Anyone),
    ("GET /staff/sessions/current", AnySession),
    ("POST /staff/sessions/current/activity", AnySession),
    ("PUT /staff/account/password", AnySession),
    ("POST /staff/account/totp-enrolment", AnySession),
    ("POST /staff/account/totp", AnySession),
    ("POST /staff/account/recovery-codes", AnySession),

    ("GET /staff/members", ADMIN),
    ("POST /staff/members", ADMIN),
    ("PUT /staff/members/{id}", ADMIN),
    ("POST /staff/members/{id}/reset", ADMIN),
    ("GET /staff/audit", ADMIN),
    ("GET /staff/retention", ADMIN),
    ("PUT /staff/retention", ADMIN),
    ("GET /staff/retention/preview", ADMIN),
    ("PUT /staff/submissions/{id}/legal-hold", ADMIN),

    ("GET /staff/inbox", TRIAGE),
    ("GET /staff/submissions", TRIAGE),
    ("GET /staff/submissions/{id}", TRIAGE),
    ("GET /staff/submissions/{id}/thread", TRIAGE),
    ("GET /staff/submissions/{id}/photos/{photoId}", TRIAGE),
    ("POST /staff/submissions/{id}/reveal", TRIAGE),
    ("PUT /staff/submissions/{id}/status", TRIAGE),
    ("PUT /staff/submissions/{id}/assignee", TRIAGE),
    ("PUT /staff/submissions/{id}/priority", TRIAGE),
    ("PUT /staff/submissions/{id}/duplicate-of", TRIAGE),
    ("POST /staff/submissions/{id}/replies", TRIAGE),
    ("POST /staff/submissions/{id}/notes", TRIAGE),
    ("POST /staff/submissions/{id}/read", TRIAGE),
    ("POST /staff/submissions/{id}/referrals", TRIAGE),
    ("GET /staff/submissions/{id}/referrals/{referralId}/sheet", TRIAGE),
    ("POST /staff/spam-closures", TRIAGE),
    ("POST /staff/phone-tipoffs", TRIAGE),
    ("GET /staff/reply-templates", TRIAGE),
    ("POST /staff/reply-templates", TRIAGE),
    ("PUT /staff/reply-templates/{id}", TRIAGE),
    ("DELETE /staff/reply-templates/{id}", TRIAGE),
    ("GET /staff/overview", TRIAGE),
    ("GET /staff/overview/export", TRIAGE),

    ("GET /staff/people", Roles(ALL_ROLES)),
    ("GET /staff/people/{id}", Roles(ALL_ROLES)),
    ("GET /staff/images/{id}", Roles(ALL_ROLES)),
    ("GET /staff/images/{id}/thumbnail", Roles(ALL_ROLES)),

    ("POST /staff/people", PUBLISHING),
    ("PUT /staff/people/{id}", PUBLISHING),
    ("PUT /staff/people/{id}/visibility", PUBLISHING),
    ("POST /staff/images", PUBLISHING),
    ("GET /staff/alerts", PUBLISHING),
    ("POST /staff/alerts", PUBLISHING),
    ("GET /staff/alerts/{id}", PUBLISHING),
    ("PUT /staff/alerts/{id}", PUBLISHING),
    ("PUT /staff/alerts/{id}/visibility", PUBLISHING),
    ("GET /staff/push/reach", PUBLISHING),
    ("POST /staff/social", PUBLISHING),
    ("PUT /staff/social/order", PUBLISHING),
    ("PUT /staff/social/{id}", PUBLISHING),
    ("DELETE /staff/social/{id}", PUBLISHING),
    ("GET /staff/stations", PUBLISHING),
    ("POST /staff/stations", PUBLISHING),
    ("GET /staff/stations/{id}", PUBLISHING),
    ("PUT /staff/stations/{id}", PUBLISHING),
    ("PUT /staff/stations/{id}/retirement", PUBLISHING),
    ("PUT /staff/stats", PUBLISHING),
    ("DELETE /staff/stats/{id}", PUBLISHING),
    ("POST /staff/imports", PUBLISHING),
    ("GET /staff/imports/{id}/columns", PUBLISHING),
    ("GET /staff/imports/{id}/job", PUBLISHING),
    ("POST /staff/imports/{id}/job", PUBLISHING),

    // Last, because it ends the session of the walk.
    ("DELETE /staff/sessions/current", AnySession),
];

/// Sends random ids: access must be decided before they or `body` are validated.
async fn call_operation(client: &TestClient, operation: &str, body: Body) -> TestResponse {
    let (method, template) = operation.split_once(' ').unwrap();
    let parameter = Regex::new(r"\{[a-zA-Z]+\}").unwrap();
    let path = parameter.replace_all(template, Uuid::new_v4().to_string());
    client
        .with_header("content-type", "application/json")
        .send_request(method, &path, body)
        .await
}

/// Expects `refusal_code` from exactly the operations for which `is_refused` holds.
async fn expect_refusals(
    client: &TestClient,
    refusal_code: &str,
    is_refused: impl Fn(&str, Access) -> bool,
) {
    for &(operation, access) in EXPECTED_ACCESS {
        let response = call_operation(client, operation, "{}".into()).await;
        let code = matches!(response.status, 401 | 403 | 405 | 500..)
            .then(|| response.expect_json(response.status)["code"].take());
        let expected_code = is_refused(operation, access).then(|| json!(refusal_code));
        assert_eq!(code, expected_code, "{operation}");
    }
}

#[test]
fn every_staff_operation_has_an_expected_access() {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        if path.starts_with("/staff") {
            let methods = item.as_object().unwrap().keys();
            operations.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
        }
    }

    let expected = EXPECTED_ACCESS
        .iter()
        .map(|&(operation, _)| operation.to_owned())
        .collect();

    let differences: Vec<_> = operations.symmetric_difference(&expected).collect();
    assert!(
        differences.is_empty(),
        "EXPECTED_ACCESS and openapi.json differ in {differences:?}"
    );
}

#[tokio::test]
async fn a_caller_without_a_session_can_only_sign_in() {
    let app = TestApp::start().await;

    expect_refusals(&app.create_client(), "unauthorized", |_, access| {
        access != Anyone
    })
    .await;
}

#[tokio::test]
async fn a_citizen_token_is_no_session() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;

    expect_refusals(&citizen, "unauthorized", |_, access| access != Anyone).await;
}

#[tokio::test]
async fn each_role_reaches_only_its_own_routes() {
    let app = TestApp::start().await;
    for role in ALL_ROLES {
        let client = app.sign_in_as(*role).await;

        expect_refusals(
            &client,
            "forbidden",
            |_, access| matches!(access, Roles(roles) if !roles.contains(role)),
        )
        .await;
    }
}

#[tokio::test]
async fn an_admin_without_required_totp_reaches_only_the_own_account() {
    let app = TestApp::builder()
        .with_variable("STAFF_TOTP_REQUIRED", "true")
        .start()
        .await;
    let admin = app.sign_in_as(Admin).await;

    expect_refusals(&admin, "accountSetupRequired", |_, access| {
        matches!(access, Roles(_))
    })
    .await;
}

#[tokio::test]
async fn every_write_from_another_origin_is_refused() {
    let app = TestApp::start().await;
    let admin = app
        .sign_in_as(Admin)
        .await
        .with_header("origin", "https://other.test");

    expect_refusals(&admin, "forbidden", |operation, _| {
        !operation.starts_with("GET")
    })
    .await;
}

#[tokio::test]
async fn the_session_is_checked_only_after_the_body_has_arrived() {
    // An upload takes effect only through a later request.
    const UPLOADS: [&str; 2] = ["POST /staff/images", "POST /staff/imports"];
    let app = TestApp::start().await;
    let operations = EXPECTED_ACCESS
        .iter()
        .map(|&(operation, _)| operation)
        .filter(|operation| !operation.starts_with("GET") && !UPLOADS.contains(operation));

    for operation in operations {
        let (sender, mut receiver) = oneshot::channel();
        let body = Body::from_stream(stream::once(async move {
            sender.send(()).unwrap();
            serde_json::to_vec(&json!({}))
        }));

        call_operation(&app.create_client(), operation, body).await;

        assert!(receiver.try_recv().is_ok(), "{operation}");
    }
}
