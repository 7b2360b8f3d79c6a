use qapha_server::entities::stats::crime_count;
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::json;

use super::support::{STATION_COUNTS, TestPublisher, get_totals};

const STATION_REGIONS: &str = "/stats/regions?regionLevel=station";

#[tokio::test]
async fn preview_tells_new_from_changed_and_stores_nothing() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats(STATION_COUNTS).await;
    let content = "Station,Category,2023/24,2024/25,2025/26\nKaree,Murder,10,9,7";
    let report = publisher
        .import_file("stats", content, json!({"dryRun": true}))
        .await;

    assert_eq!(get_totals(&report), [1, 1, 1]);
    assert_eq!(
        report["changedExamples"],
        json!([{"name": "Karee, Murder, 2024/25", "detail": "8 → 9"}])
    );
    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2023/24: 10", "2024/25: 8"]
    );
}

#[tokio::test]
async fn importing_again_updates_the_source_and_adds_no_rows() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats(STATION_COUNTS).await;
    publisher
        .import_file("stats", STATION_COUNTS, json!({"source": "SAPS, revised"}))
        .await;

    assert_eq!(
        publisher.list_counts("station", "Karee", "Murder").await[0]["source"],
        "SAPS, revised"
    );
    let row_count = crime_count::Entity::find()
        .count(&publisher.app.state.database.reader)
        .await;
    assert_eq!(row_count.unwrap(), 6);
}

#[tokio::test]
async fn other_spellings_continue_the_same_series() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("year,station,burglary_res\n2023/2024,miller's drift,5")
        .await;
    publisher.import_stats("Province,Station,Category,2024-2025\nKwazulu/Natal,'Miller''S Drift',Burglary at residential premises,6").await;

    let series = publisher
        .get_series("station", "Millers Drift", "residential burglary")
        .await;
    assert_eq!(series, ["2023/24: 5", "2024/25: 6"]);
    assert_eq!(
        publisher.list_items(STATION_REGIONS).await,
        [json!({"name": "Miller's Drift", "province": "KZN"})]
    );
}

#[tokio::test]
async fn station_without_a_province_is_not_merged_into_one_of_two_namesakes() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Station,Province,Category,2023/24\nKaree,EC,Murder,1\nKaree,MP,Murder,2")
        .await;
    publisher
        .import_stats("Station,Category,2023/24\nKaree,Murder,3")
        .await;

    assert_eq!(
        publisher.list_names(STATION_REGIONS).await,
        ["Karee", "Karee (Eastern Cape)", "Karee (Mpumalanga)"]
    );
    assert_eq!(
        publisher
            .get_murders("station", "Karee (Eastern Cape)")
            .await,
        ["2023/24: 1"]
    );
}

#[tokio::test]
async fn stations_that_differ_by_number_are_distinct() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Station,Category,2023/24\nKaree 1,Murder,1\nKaree 2,Murder,2")
        .await;

    assert_eq!(
        publisher.list_names(STATION_REGIONS).await,
        ["Karee 1", "Karee 2"]
    );
}
