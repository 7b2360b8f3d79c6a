//! What someone who holds the database and its key can join.

use std::collections::BTreeSet;

use regex::Regex;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestClient, database::StoredRow};

#[derive(Clone, Copy)]
enum Record {
    TipOff,
    Complaint,
    Profile,
}

/// Sends `record` with everything that can belong to it, and returns the rows that it added.
async fn store_record(app: &TestApp, phone: &TestClient, record: Record) -> Vec<StoredRow> {
    let station = app.insert_complaint_station().await;
    let rows_before = app.dump_rows().await;
    let receipt = match record {
        Record::TipOff => Some(
            phone
                .send_tip_off(json!({"photoIds": [phone.upload_photo().await]}))
                .await,
        ),
        Record::Complaint => Some(phone.send_complaint(station).await),
        Record::Profile => {
            let profile = json!({"notificationsOn": false, "topics": [], "displayName": "Thandi"});
            phone.put("/profile", &profile).await.expect_status(200);
            None
        }
    };
    if let Some(receipt) = receipt {
        let update = json!({"photoId": phone.upload_photo().await});
        phone.send_update(&receipt, update).await.expect_status(201);
    }
    let mut rows = app.dump_rows().await;
    rows.retain(|row| !rows_before.contains(row));
    rows
}

fn collect_values(rows: &[StoredRow], pattern: &str) -> BTreeSet<String> {
    let pattern = Regex::new(pattern).unwrap();
    rows.iter()
        .flat_map(|row| row.values())
        .filter(|value| pattern.is_match(value))
        .cloned()
        .collect()
}

/// UUIDs, HMACs, refs and PIN hashes.
fn collect_identifiers(rows: &[StoredRow]) -> BTreeSet<String> {
    let mut identifiers = collect_values(rows, r"^(X'([0-9A-F]{32}){1,2}'|'[TC]P\w{6}'|'\$2b.*')$");
    // The inbox counters store "unassigned" as the nil UUID.
    identifiers.remove(&format!("X'{}'", Uuid::nil().simple()));
    assert!(!identifiers.is_empty());
    identifiers
}

#[tokio::test]
async fn two_tip_offs_sent_with_one_token_share_no_identifier() {
    let app = TestApp::start().await;
    let phone = app.create_citizen().await;

    let first = store_record(&app, &phone, Record::TipOff).await;
    let second = store_record(&app, &phone, Record::TipOff).await;

    assert!(collect_identifiers(&first).is_disjoint(&collect_identifiers(&second)));
}

#[tokio::test]
async fn a_tip_off_shares_no_identifier_with_the_phones_profile_or_complaint() {
    let app = TestApp::start().await;
    let phone = app.create_citizen().await;
    let tip_off = store_record(&app, &phone, Record::TipOff).await;

    for record in [Record::Profile, Record::Complaint] {
        let named_rows = store_record(&app, &phone, record).await;

        assert!(collect_identifiers(&tip_off).is_disjoint(&collect_identifiers(&named_rows)));
    }
}

#[tokio::test]
async fn a_profile_and_a_complaint_store_no_time_of_day() {
    let app = TestApp::start().await;
    let phone = app.create_citizen().await;

    let mut rows = store_record(&app, &phone, Record::Profile).await;
    rows.extend(store_record(&app, &phone, Record::Complaint).await);

    let midnights = collect_values(&rows, r"T22:00:00\+00:00");
    assert!(!midnights.is_empty());
    assert_eq!(collect_values(&rows, r"\d\d:\d\d:\d\d"), midnights);
}

async fn store_in_order(records: [Record; 4]) -> Vec<StoredRow> {
    let app = TestApp::start().await;
    let phone = app.create_citizen().await;
    for record in records {
        store_record(&app, &phone, record).await;
    }
    let mut rows = app.dump_rows().await;
    rows.retain(|row| !row.contains_key("seaql_migrations.version"));
    rows
}

/// Returns the columns whose values differ between two databases.
fn find_differing_columns(first: &[StoredRow], second: &[StoredRow]) -> BTreeSet<String> {
    let [first, second] =
        [first, second].map(|rows| rows.iter().flatten().collect::<BTreeSet<_>>());
    first
        .symmetric_difference(&second)
        .map(|&(column, _)| column.clone())
        .collect()
}

fn remove_columns(mut rows: Vec<StoredRow>, columns: &BTreeSet<String>) -> BTreeSet<StoredRow> {
    for row in &mut rows {
        row.retain(|column, _| !columns.contains(column));
    }
    rows.into_iter().collect()
}

#[tokio::test]
async fn no_table_records_where_a_named_record_falls_between_tip_offs() {
    use Record::*;
    let before = store_in_order([Profile, Complaint, TipOff, TipOff]).await;
    let between = store_in_order([TipOff, Complaint, Profile, TipOff]).await;
    let before_again = store_in_order([Profile, Complaint, TipOff, TipOff]).await;

    let random_columns = find_differing_columns(&before, &before_again);
    let [before, between] = [before, between].map(|rows| remove_columns(rows, &random_columns));
    let order_dependent_rows: Vec<_> = before.symmetric_difference(&between).collect();
    assert!(order_dependent_rows.is_empty(), "{order_dependent_rows:#?}");
}
