//! Files that are marked as covering every station and do not.

use super::support::{TestPublisher, assert_contains};

const HEADER: &str = "Station,Province,Year,Murder\n";
const PROVINCES: [&str; 9] = ["EC", "FS", "GP", "KZN", "LP", "MP", "NC", "NW", "WC"];

/// Returns `station_count` rows for each province, each ending in `cells`.
fn build_rows(provinces: &[&str], station_count: usize, cells: &str) -> String {
    let mut rows = String::new();
    for province in provinces {
        for index in 0..station_count {
            rows += &format!("Post {index},{province},{cells}\n");
        }
    }
    rows
}

fn build_table(provinces: &[&str], station_count: usize) -> String {
    format!(
        "{HEADER}{}",
        build_rows(provinces, station_count, "2023/24,1")
    )
}

#[tokio::test]
async fn file_that_lacks_a_province_gives_only_provincial_sums() {
    let publisher = TestPublisher::start().await;
    let report = publisher
        .import_and_sum(build_table(&PROVINCES[..8], 4))
        .await;

    assert!(publisher.get_murders("national", "").await.is_empty());
    assert_eq!(
        publisher.get_murders("province", "GP").await,
        ["2023/24: 4 (sum)"]
    );
    assert_contains(
        &report["notes"],
        "lacks stations: Western Cape has none in 2023/24.",
    );
}

#[tokio::test]
async fn file_with_few_of_the_directory_stations_gives_no_sums() {
    let publisher = TestPublisher::start().await;
    let directory = build_rows(&PROVINCES, 4, "-26,28");
    publisher
        .import_stations(format!("Name,Province,Lat,Lng\n{directory}"))
        .await;
    let report = publisher.import_and_sum(build_table(&PROVINCES, 2)).await;

    assert!(publisher.get_murders("national", "").await.is_empty());
    assert!(publisher.get_murders("province", "GP").await.is_empty());
    assert_contains(&report["notes"], "South Africa has 18 of about 36");
}

#[tokio::test]
async fn extract_does_not_replace_the_sums_of_a_complete_file() {
    let publisher = TestPublisher::start().await;
    publisher.import_and_sum(build_table(&PROVINCES, 4)).await;
    publisher.import_and_sum(build_table(&["GP"], 1)).await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 36 (sum)"]
    );
    assert_eq!(
        publisher.get_murders("province", "GP").await,
        ["2023/24: 4 (sum)"]
    );
}

#[tokio::test]
async fn period_that_few_stations_have_reported_is_not_summed() {
    let publisher = TestPublisher::start().await;
    let table = build_table(&PROVINCES, 4) + &build_rows(&PROVINCES, 1, "2024/25,1");
    publisher.import_and_sum(table).await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 36 (sum)"]
    );
}
