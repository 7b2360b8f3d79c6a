use chrono::{DateTime, TimeDelta, Utc};
use qapha_server::entities::submissions::submission::Column;
use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::staff::pluck_field;

const PERIOD: &str = "from=2026-03-01&to=2026-03-03";
/// 00:30 on 2 March in Johannesburg.
const TIME_IN_PERIOD: &str = "2026-03-01T22:30:00Z";

async fn move_into_period(fixture: &Fixture, record: &Value) -> DateTime<Utc> {
    let time = TIME_IN_PERIOD.parse().unwrap();
    fixture.set_time(record, Column::CreatedAt, time).await;
    time
}

async fn read_overview(fixture: &Fixture, query: &str) -> Value {
    fixture
        .admin
        .get(&format!("/staff/overview?{query}"))
        .await
        .expect_json(200)
}

fn get_series(overview: &Value, chart: &str, field: &str) -> Vec<Value> {
    pluck_field(overview[chart].as_array().unwrap(), field)
}

#[tokio::test]
async fn intake_counts_the_submissions_of_the_period() {
    let (fixture, _outside_period) = Fixture::start_with_tip_off().await;
    for category in ["drugs", "other", "other"] {
        move_into_period(&fixture, &fixture.send_tip_off(category).await).await;
    }
    move_into_period(&fixture, &fixture.send_complaint().await).await;

    let overview = read_overview(&fixture, PERIOD).await;

    assert_eq!(
        get_series(&overview, "intakeByDay", "tipOffCount"),
        [0, 3, 0]
    );
    assert_eq!(
        get_series(&overview, "intakeByDay", "complaintCount"),
        [0, 1, 0]
    );
    let expected_categories =
        json!([{"category": "other", "count": 2}, {"category": "drugs", "count": 1}]);
    assert_eq!(overview["intakeByCategory"], expected_categories);
    let expected_stations = json!([{"stationName": "Example Central (GP)", "count": 1}]);
    assert_eq!(overview["complaintsByStation"], expected_stations);
}

#[tokio::test]
async fn the_backlog_counts_open_submissions_of_any_period_by_age() {
    let (fixture, closed) = Fixture::start_with_tip_off().await;
    fixture.admin.close_submission(&closed).await;
    for age_hours in [0, 1, 3, 24, 1000] {
        let created_at = Utc::now() - TimeDelta::hours(age_hours);
        fixture
            .set_time(
                &fixture.send_tip_off("drugs").await,
                Column::CreatedAt,
                created_at,
            )
            .await;
    }

    let overview = read_overview(&fixture, PERIOD).await;

    assert_eq!(
        get_series(&overview, "backlogByAge", "tipOffCount"),
        [1, 2, 0, 1, 0, 0, 1]
    );
}

#[tokio::test]
async fn reply_times_have_buckets_and_a_median() {
    let (fixture, unanswered) = Fixture::start_with_tip_off().await;
    move_into_period(&fixture, &unanswered).await;
    for minutes in [10, 20, 60, 3000] {
        let tip_off = fixture.send_tip_off("drugs").await;
        let replied_at = move_into_period(&fixture, &tip_off).await + TimeDelta::minutes(minutes);
        fixture
            .set_time(&tip_off, Column::FirstReplyAt, replied_at)
            .await;
        fixture
            .admin
            .apply_change(&tip_off, "POST /replies", json!({"body": "A later reply"}))
            .await;
    }

    let overview = read_overview(&fixture, PERIOD).await;

    assert_eq!(
        get_series(&overview, "timeToFirstReply", "tipOffCount"),
        [2, 1, 0, 1, 0, 0, 0]
    );
    assert_eq!(overview["medianFirstReplyMinutes"], 40);
    assert_eq!(overview["unansweredCount"], 1);
}

#[tokio::test]
async fn a_reply_answers_a_tip_off_and_a_note_does_not() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;

    for (operation, expected_count) in [("POST /notes", 1), ("POST /replies", 0)] {
        fixture
            .admin
            .apply_change(&tip_off, operation, json!({"body": "Thanks"}))
            .await;

        assert_eq!(
            read_overview(&fixture, "").await["unansweredCount"],
            expected_count
        );
    }
}

#[tokio::test]
async fn a_reversed_or_overlong_period_is_refused() {
    let fixture = Fixture::start().await;
    for query in [
        "from=2026-03-02&to=2026-03-01",
        "from=2025-01-01&to=2026-01-02",
    ] {
        let response = fixture.admin.get(&format!("/staff/overview?{query}")).await;

        response.expect_field_error("from", "outOfRange");
    }
}

#[tokio::test]
async fn the_export_holds_the_counts_and_is_audited() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    move_into_period(&fixture, &tip_off).await;

    let text = fixture
        .admin
        .get(&format!("/staff/overview/export?{PERIOD}"))
        .await
        .get_text();

    assert!(
        text.contains("\n\"2026-03-02\",\"Intake by day\",1,0\n"),
        "{text}"
    );
    let entries = fixture
        .app
        .list_audit_entries("action=overviewExported")
        .await;
    assert_eq!(
        pluck_field(&entries, "detail"),
        ["2026-03-01 to 2026-03-03"]
    );
}

#[tokio::test]
async fn no_exported_cell_starts_a_formula() {
    let fixture = Fixture::start().await;
    move_into_period(&fixture, &fixture.send_complaint().await).await;
    for name in ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "＝1", "\",=1+1"] {
        fixture
            .app
            .execute_sql(&format!("UPDATE station SET name = '{name}'"))
            .await;

        let response = fixture
            .admin
            .get(&format!("/staff/overview/export?{PERIOD}"))
            .await;

        let records = csv::Reader::from_reader(response.body.as_ref()).into_records();
        assert_eq!(records.last().unwrap().unwrap()[0], format!("'{name} (GP)"));
    }
}
