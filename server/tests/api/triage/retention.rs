use chrono::{TimeDelta, Utc};
use qapha_server::{
    calendar::get_current_date,
    entities::submissions::submission::Column,
    services::triage::{
        retention::purge_submissions, search_index::update_search_index, spawn_background_tasks,
    },
};
use serde_json::{Value, json};

use super::fixture::{Fixture, build_referral, get_ref};
use crate::support::{staff::pluck_field, submissions::get_submission_path, wait_until};

const MARKER_WORD: &str = "zqxjkvwmarkq";

async fn set_retention(fixture: &Fixture, retention_days: u32) {
    let policy = json!({"retentionDays": retention_days});
    fixture
        .admin
        .put("/staff/retention", &policy)
        .await
        .expect_status(200);
}

async fn close_days_ago(fixture: &Fixture, record: &Value, day_count: i64) {
    fixture.admin.close_submission(record).await;
    fixture
        .set_time(
            record,
            Column::ClosedAt,
            Utc::now() - TimeDelta::days(day_count),
        )
        .await;
}

async fn run_purge(fixture: &Fixture) {
    purge_submissions(&fixture.app.state.database, get_current_date())
        .await
        .unwrap();
}

/// Returns the columns that hold `MARKER_WORD`, as text or within a blob of the search index.
async fn find_marked_columns(fixture: &Fixture) -> Vec<String> {
    let encodings = [MARKER_WORD.to_owned(), hex::encode_upper(MARKER_WORD)];
    let cells = fixture.app.dump_rows().await.into_iter().flatten();
    cells
        .filter(|(_, value)| encodings.iter().any(|encoding| value.contains(encoding)))
        .map(|(column, _)| column)
        .collect()
}

/// Returns an expired tip-off with a photo, and with `MARKER_WORD` in each of its indexed parts.
async fn create_marked_tip_off(fixture: &Fixture) -> Value {
    let fields =
        json!({"suspectInfo": MARKER_WORD, "photoIds": [fixture.citizen.upload_photo().await]});
    let tip_off = fixture.citizen.send_tip_off(fields).await;
    fixture.send_update(&tip_off, MARKER_WORD).await;
    for operation in ["POST /replies", "POST /notes", "POST /referrals"] {
        let fields = build_referral(json!({"body": MARKER_WORD, "summary": MARKER_WORD}));
        fixture
            .admin
            .apply_change(&tip_off, operation, fields)
            .await;
        update_search_index(&fixture.app.state.database)
            .await
            .unwrap();
    }
    close_days_ago(fixture, &tip_off, 40).await;
    assert!(
        find_marked_columns(fixture)
            .await
            .contains(&"tip_search_data.block".to_owned())
    );
    tip_off
}

#[tokio::test]
async fn nothing_is_deleted_until_a_period_is_set() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    close_days_ago(&fixture, &tip_off, 10_000).await;

    run_purge(&fixture).await;

    assert_eq!(
        fixture.admin.get("/staff/retention").await.expect_json(200),
        json!({})
    );
    assert_eq!(
        fixture.admin.list_refs("view=all").await,
        [get_ref(&tip_off)]
    );
}

#[tokio::test]
async fn the_purge_deletes_what_the_preview_counted() {
    let (fixture, expired) = Fixture::start_with_tip_off().await;
    let held = fixture.send_tip_off("drugs").await;
    let reopened = fixture.send_tip_off("drugs").await;
    let recent = fixture.send_tip_off("drugs").await;
    for (record, day_count) in [(&expired, 40), (&held, 40), (&reopened, 40), (&recent, 20)] {
        close_days_ago(&fixture, record, day_count).await;
    }
    let admin = &fixture.admin;
    admin
        .apply_change(&held, "PUT /legal-hold", json!({"legalHold": true}))
        .await;
    admin
        .apply_change(&reopened, "PUT /status", json!({"status": "UnderReview"}))
        .await;

    let preview = admin.get("/staff/retention/preview?retentionDays=30").await;
    set_retention(&fixture, 30).await;
    run_purge(&fixture).await;

    assert_eq!(
        preview.expect_json(200),
        json!({"deleteCount": 1, "legalHoldCount": 1})
    );
    assert_eq!(
        admin.list_refs("view=all").await,
        [&recent, &reopened, &held].map(get_ref)
    );
    assert_eq!(admin.read_inbox_summary().await["tipOffs"]["closed"], 2);
}

#[tokio::test]
async fn the_server_purges_without_a_request() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    close_days_ago(&fixture, &tip_off, 40).await;
    set_retention(&fixture, 30).await;

    spawn_background_tasks(&fixture.app.state);

    wait_until(async || fixture.app.count_rows("submission").await == 0).await;
}

#[tokio::test]
async fn a_submission_is_kept_for_every_whole_day_of_the_period() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.admin.close_submission(&tip_off).await;
    let closed_at = "2026-03-01T00:00:00+02:00".parse().unwrap();
    fixture
        .set_time(&tip_off, Column::ClosedAt, closed_at)
        .await;
    set_retention(&fixture, 30).await;

    for (today, expected_status) in [("2026-03-31", 200), ("2026-04-01", 404)] {
        purge_submissions(&fixture.app.state.database, today.parse().unwrap())
            .await
            .unwrap();

        fixture
            .citizen
            .get(&get_submission_path(&tip_off))
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn a_purge_leaves_no_text_photo_or_search_token() {
    let (fixture, retained) = Fixture::start_with_tip_off().await;
    create_marked_tip_off(&fixture).await;
    set_retention(&fixture, 30).await;

    run_purge(&fixture).await;

    assert_eq!(find_marked_columns(&fixture).await, [""; 0]);
    assert_eq!(fixture.app.count_rows("photo_content").await, 0);
    assert_eq!(
        fixture.admin.list_refs("q=corner").await,
        [get_ref(&retained)]
    );
}

#[tokio::test]
async fn a_second_purge_also_clears_the_compacted_index() {
    let (fixture, older) = Fixture::start_with_tip_off().await;
    close_days_ago(&fixture, &older, 100).await;
    create_marked_tip_off(&fixture).await;
    // With this many retained tip-offs, one deletion does not make FTS5 merge by itself.
    for _ in 0..12 {
        fixture.send_tip_off("drugs").await;
    }

    for retention_days in [90, 30] {
        set_retention(&fixture, retention_days).await;
        run_purge(&fixture).await;
    }

    assert_eq!(find_marked_columns(&fixture).await, [""; 0]);
}

#[tokio::test]
async fn a_purge_that_stopped_before_clearing_the_index_is_completed() {
    let fixture = Fixture::start().await;
    create_marked_tip_off(&fixture).await;
    let interrupted_purge =
        "DELETE FROM submission; UPDATE retention_policy SET is_compaction_pending = 1";
    fixture.app.execute_sql(interrupted_purge).await;

    run_purge(&fixture).await;

    assert_eq!(find_marked_columns(&fixture).await, [""; 0]);
}

#[tokio::test]
async fn a_duplicate_outlives_its_purged_original() {
    let (fixture, original) = Fixture::start_with_tip_off().await;
    let duplicate = fixture.send_tip_off("drugs").await;
    fixture
        .admin
        .apply_change(
            &duplicate,
            "PUT /duplicate-of",
            json!({"ref": original["ref"]}),
        )
        .await;
    close_days_ago(&fixture, &original, 40).await;
    set_retention(&fixture, 30).await;

    run_purge(&fixture).await;

    assert_eq!(
        fixture
            .admin
            .read_detail(&duplicate)
            .await
            .get("duplicateOf"),
        None
    );
}

#[tokio::test]
async fn the_audit_log_records_the_period_and_each_purged_ref() {
    let fixture = Fixture::start().await;
    let complaint = fixture.send_complaint().await;
    close_days_ago(&fixture, &complaint, 40).await;

    set_retention(&fixture, 30).await;
    run_purge(&fixture).await;

    let changes = fixture
        .app
        .list_audit_entries("action=retentionChanged")
        .await;
    let purges = fixture
        .app
        .list_audit_entries("action=submissionsPurged")
        .await;
    assert_eq!(pluck_field(&changes, "detail"), ["30 days"]);
    assert_eq!(pluck_field(&purges, "target"), [get_ref(&complaint)]);
}

#[tokio::test]
async fn a_period_outside_1_to_36500_days_is_refused() {
    let fixture = Fixture::start().await;
    for retention_days in [0, 36_501] {
        let response = fixture
            .admin
            .put(
                "/staff/retention",
                &json!({"retentionDays": retention_days}),
            )
            .await;

        response.expect_field_error("retentionDays", "outOfRange");
    }
}

#[tokio::test]
async fn each_run_empties_the_write_ahead_log_even_without_a_period() {
    let (fixture, _) = Fixture::start_with_tip_off().await;

    run_purge(&fixture).await;

    let log_path = fixture.app.directory.path().join("qapha.db-wal");
    assert_eq!(log_path.metadata().unwrap().len(), 0);
}
