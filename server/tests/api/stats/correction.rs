use serde_json::{Value, json};

use crate::{
    import::support::{STATION_COUNTS, TestPublisher, assert_contains},
    support::{TestResponse, submissions::merge_json},
};

async fn start_with_sums() -> TestPublisher {
    let publisher = TestPublisher::start().await;
    publisher.import_and_sum(STATION_COUNTS).await;
    publisher
}

async fn send_correction(publisher: &TestPublisher, overrides: Value) -> TestResponse {
    let correction = json!({
        "regionLevel": "station", "region": "Karee", "category": "Murder", "period": "2023/24",
        "count": 7, "source": "Erratum", "publishedAt": "2025-09-01",
    });
    publisher
        .client
        .put("/staff/stats", &merge_json(correction, overrides))
        .await
}

#[tokio::test]
async fn correction_replaces_one_count_and_its_source() {
    let publisher = start_with_sums().await;
    send_correction(&publisher, json!({}))
        .await
        .expect_status(204);

    let counts = publisher.list_counts("station", "Karee", "Murder").await;
    let counts: Vec<_> = counts
        .iter()
        .map(|count| [&count["count"], &count["source"]])
        .collect();
    assert_eq!(json!(counts), json!([[7, "Erratum"], [8, "SAPS"]]));
}

#[tokio::test]
async fn station_correction_changes_sums_but_not_published_totals() {
    let publisher = start_with_sums().await;
    send_correction(&publisher, json!({"regionLevel": "national", "count": 40}))
        .await
        .expect_status(204);
    send_correction(&publisher, json!({}))
        .await
        .expect_status(204);

    assert_eq!(
        publisher.get_murders("province", "Gauteng").await[0],
        "2023/24: 27 (sum)"
    );
    assert_eq!(
        publisher.get_murders("national", "").await[0],
        "2023/24: 40"
    );
}

#[tokio::test]
async fn invalid_corrections_are_refused() {
    let publisher = start_with_sums().await;
    let cases = [
        (json!({"count": -1}), "count", "invalid"),
        (json!({"period": "2024"}), "period", "invalid"),
        (json!({"region": "Nowhere"}), "region", "notFound"),
        (json!({"source": ""}), "source", "required"),
    ];
    for (overrides, field, code) in cases {
        send_correction(&publisher, overrides)
            .await
            .expect_field_error(field, code);
    }
}

#[tokio::test]
async fn deleting_a_station_count_deletes_the_sums_over_it() {
    let publisher = start_with_sums().await;
    let count = publisher
        .list_counts("station", "Karee", "Murder")
        .await
        .remove(0);
    publisher
        .client
        .delete(&format!("/staff/stats/{}", count["id"].as_str().unwrap()))
        .await
        .expect_status(204);

    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2024/25: 8"]
    );
    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2024/25: 37 (sum)"]
    );
    assert_eq!(publisher.get_murders("province", "Limpopo").await.len(), 2);
}

#[tokio::test]
async fn correction_is_audited() {
    let publisher = start_with_sums().await;
    send_correction(&publisher, json!({}))
        .await
        .expect_status(204);

    assert_contains(publisher.read_audit_log().await, "Karee, Murder, 2023/24");
}
