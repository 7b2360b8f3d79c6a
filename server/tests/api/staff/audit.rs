use qapha_server::services::staff::audit::{AuditAction, AuditEvent, record_audit_entry};
use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::support::{
    TestApp,
    staff::{STAFF_PASSWORD, StaffRole, pluck_field},
};

async fn record_import(app: &TestApp, target: &str) {
    let event = AuditEvent::new(None, AuditAction::DataImported).with_target(target);
    record_audit_entry(&app.state.database.writer, event)
        .await
        .unwrap();
}

#[tokio::test]
async fn entries_cannot_be_updated_or_deleted() {
    let app = TestApp::start().await;
    record_import(&app, "stations.csv").await;

    for sql in [
        "UPDATE audit_entry SET target = NULL",
        "DELETE FROM audit_entry",
    ] {
        let error = app
            .state
            .database
            .writer
            .execute_unprepared(sql)
            .await
            .unwrap_err();

        assert!(error.to_string().contains("append-only"), "{error}");
    }
}

#[tokio::test]
async fn a_search_by_email_finds_the_history_of_the_account() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;
    app.attempt_sign_in(&email, "wrong").await;
    app.sign_in(&email, STAFF_PASSWORD)
        .await
        .delete("/staff/sessions/current")
        .await;

    let entries = app.list_audit_entries(&format!("q={email}")).await;

    let expected_actions = ["signedOut", "signedIn", "signInFailed", "staffCreated"];
    assert_eq!(pluck_field(&entries, "action"), expected_actions);
}

#[tokio::test]
async fn a_failed_sign_in_records_no_unknown_email() {
    let app = TestApp::start().await;

    app.attempt_sign_in("citizen@qapha.test", "wrong").await;

    let entries = app.list_audit_entries("action=signInFailed").await;
    assert_eq!(pluck_field(&entries, "target"), [json!(null)]);
}

#[tokio::test]
async fn a_change_to_a_member_records_the_admin_and_both_values() {
    let app = TestApp::start().await;
    let admin = app.sign_in_as(StaffRole::Admin).await;
    let member = app
        .sign_in_as(StaffRole::Operator)
        .await
        .read_session()
        .await;

    admin
        .change_member(&member, json!({"role": "investigator"}))
        .await;

    let query = format!(
        "staffId={}",
        admin.read_session().await["id"].as_str().unwrap()
    );
    let entry = &app.list_audit_entries(&query).await[0];
    assert_eq!(entry["actor"]["name"], "Test Admin");
    assert_eq!(entry["target"], member["email"]);
    assert_eq!(entry["detail"], "operator → investigator");
}

#[tokio::test]
async fn search_text_is_no_pattern() {
    let app = TestApp::start().await;
    record_import(&app, "Up 5% Final.csv").await;
    record_import(&app, "Up 50 Final.csv").await;

    let entries = app.list_audit_entries("q=5%25+final").await;

    assert_eq!(pluck_field(&entries, "target"), ["Up 5% Final.csv"]);
}

#[tokio::test]
async fn pages_hold_every_entry_once_newest_first() {
    let app = TestApp::start().await;
    for index in 0..60 {
        record_import(&app, &index.to_string()).await;
    }
    let admin = app.sign_in_as(StaffRole::Admin).await;

    let targets = admin
        .collect_field("/staff/audit?action=dataImported", "target")
        .await;

    let expected_targets: Vec<_> = (0..60).rev().map(|index| index.to_string()).collect();
    assert_eq!(targets, expected_targets);
}

#[tokio::test]
async fn dates_limit_the_entries() {
    let app = TestApp::start().await;
    record_import(&app, "stations.csv").await;

    assert_eq!(
        app.list_audit_entries("q=stations&from=2020-01-01")
            .await
            .len(),
        1
    );
    assert_eq!(
        app.list_audit_entries("q=stations&to=2020-01-01")
            .await
            .len(),
        0
    );
}
