use chrono::{DateTime, TimeDelta, Utc};
use qapha_server::{calendar::get_current_time, entities::staff::staff_session};
use sea_orm::{EntityTrait, sea_query::Expr};
use serde_json::json;

use crate::support::{
    TestApp, TestClient, TestResponse,
    staff::{STAFF_PASSWORD, StaffRole},
};

/// Sets `column` of every session to `offset_minutes` from now, and returns that time.
async fn set_session_time(
    app: &TestApp,
    column: staff_session::Column,
    offset_minutes: i64,
) -> DateTime<Utc> {
    let time = get_current_time() + TimeDelta::minutes(offset_minutes);
    let update = staff_session::Entity::update_many().col_expr(column, Expr::value(time));
    update.exec(&app.state.database.writer).await.unwrap();
    time
}

async fn read_expiry(client: &TestClient) -> DateTime<Utc> {
    serde_json::from_value(client.read_session().await["expiresAt"].take()).unwrap()
}

async fn report_activity(client: &TestClient) -> TestResponse {
    client
        .post("/staff/sessions/current/activity", &json!({}))
        .await
}

#[tokio::test]
async fn a_copy_of_the_cookie_is_useless_after_sign_out() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;

    let response = operator.delete("/staff/sessions/current").await;

    assert!(response.get_header("set-cookie").contains("Max-Age=0"));
    operator
        .get("/staff/inbox")
        .await
        .expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn an_expired_session_cannot_be_extended() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;

    set_session_time(&app, staff_session::Column::ExpiresAt, 0).await;

    report_activity(&operator)
        .await
        .expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn polling_does_not_extend_a_session() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let expires_at = set_session_time(&app, staff_session::Column::ExpiresAt, 10).await;

    operator.get("/staff/inbox").await.expect_status(200);
    operator.get("/staff/submissions").await.expect_status(200);

    assert_eq!(read_expiry(&operator).await, expires_at);
}

#[tokio::test]
async fn activity_extends_a_session_to_thirty_minutes() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let expires_at = set_session_time(&app, staff_session::Column::ExpiresAt, 10).await;

    report_activity(&operator).await.expect_status(200);

    assert_eq!(
        (read_expiry(&operator).await - expires_at).num_minutes(),
        20
    );
}

#[tokio::test]
async fn activity_cannot_extend_a_session_past_twelve_hours() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let created_at = set_session_time(&app, staff_session::Column::CreatedAt, -700).await;
    set_session_time(&app, staff_session::Column::ExpiresAt, 10).await;

    report_activity(&operator).await.expect_status(200);

    assert_eq!(
        read_expiry(&operator).await,
        created_at + TimeDelta::hours(12)
    );
}

#[tokio::test]
async fn the_stored_session_is_no_cookie() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let row = staff_session::Entity::find()
        .one(&app.state.database.reader)
        .await;
    let cookie = format!("qapha_session={}", row.unwrap().unwrap().token_hash);

    let response = operator
        .with_header("cookie", &cookie)
        .get("/staff/inbox")
        .await;

    response.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn the_origin_must_equal_the_host_and_port() {
    let app = TestApp::start().await;
    let operator = app
        .sign_in_as(StaffRole::Operator)
        .await
        .with_header("host", "qapha.test");
    let cases = [
        ("https://qapha.test", 200),
        ("https://qapha.test:8443", 403),
        ("https://qapha.test.other.test", 403),
        ("https://www.qapha.test", 403),
        ("null", 403),
    ];
    for (origin, expected_status) in cases {
        let response = report_activity(&operator.with_header("origin", origin)).await;

        assert_eq!(response.status, expected_status, "{origin}");
    }
}

#[tokio::test]
async fn the_draft_key_belongs_to_the_member_and_outlives_the_session() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;

    let first = app
        .sign_in(&email, STAFF_PASSWORD)
        .await
        .read_session()
        .await;
    let second = app
        .sign_in(&email, STAFF_PASSWORD)
        .await
        .read_session()
        .await;
    let colleague = app
        .sign_in_as(StaffRole::Operator)
        .await
        .read_session()
        .await;

    assert_eq!(first["draftKey"], second["draftKey"]);
    assert_ne!(first["draftKey"], colleague["draftKey"]);
}
