use serde_json::json;

use super::support::{STATION_COUNTS, TestPublisher, assert_contains};

const PUBLISHED_TOTAL: &str = "Region,Category,2023/24\nSouth Africa,Murder,36";
const WITHOUT_PROVINCES: &str = "Station,Category,2023/24\nKaree,Murder,10\nMarula,Murder,20";

#[tokio::test]
async fn nothing_is_summed_by_default() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats(STATION_COUNTS).await;

    assert!(publisher.get_murders("national", "").await.is_empty());
    assert!(
        publisher
            .get_murders("province", "Gauteng")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn sums_are_labelled() {
    let publisher = TestPublisher::start().await;
    publisher.import_and_sum(STATION_COUNTS).await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 35 (sum)", "2024/25: 37 (sum)"]
    );
    assert_eq!(
        publisher.get_murders("province", "Gauteng").await,
        ["2023/24: 30 (sum)", "2024/25: 33 (sum)"]
    );
}

#[tokio::test]
async fn published_row_in_the_same_file_wins() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_and_sum(format!("{STATION_COUNTS}RSA,,Murder,36,"))
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 36", "2024/25: 37 (sum)"]
    );
}

#[tokio::test]
async fn total_row_that_names_its_region_is_published() {
    for rows in [
        "Gauteng total,RSA,Murder,31,\nTotal: South Africa,,Murder,36,",
        ",Gauteng Total,Murder,31,\n,South Africa,Murder,36,",
    ] {
        let publisher = TestPublisher::start().await;
        publisher
            .import_stats(format!("{STATION_COUNTS}{rows}"))
            .await;

        assert_eq!(
            publisher.get_murders("province", "GP").await,
            ["2023/24: 31"]
        );
        assert_eq!(publisher.get_murders("national", "").await, ["2023/24: 36"]);
    }
}

#[tokio::test]
async fn total_over_periods_is_ignored() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_and_sum("Station,Year,Murder\nKaree,2023/24,5\nKaree,Total,5")
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 5 (sum)"]
    );
}

#[tokio::test]
async fn published_row_wins_whichever_file_comes_first() {
    for files in [
        [PUBLISHED_TOTAL, STATION_COUNTS],
        [STATION_COUNTS, PUBLISHED_TOTAL],
    ] {
        let publisher = TestPublisher::start().await;
        for content in files {
            publisher.import_and_sum(content).await;
        }
        assert_eq!(
            publisher.get_murders("national", "").await,
            ["2023/24: 36", "2024/25: 37 (sum)"]
        );
    }
}

#[tokio::test]
async fn subtotal_rows_are_not_summed_as_stations() {
    let publisher = TestPublisher::start().await;
    let subtotals =
        "Gauteng,Gauteng,Murder,30,33\nEast District,Gauteng,Murder,30,33\nTotal,,,35,37";
    publisher
        .import_and_sum(format!("{STATION_COUNTS}{subtotals}"))
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await[0],
        "2023/24: 35 (sum)"
    );
}

#[tokio::test]
async fn missing_count_leaves_out_only_the_totals_over_it() {
    let publisher = TestPublisher::start().await;
    let report = publisher
        .import_and_sum(format!("{STATION_COUNTS}Tamboti,Limpopo,Murder,NA,1"))
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2024/25: 38 (sum)"]
    );
    assert_eq!(
        publisher.get_murders("province", "Limpopo").await,
        ["2024/25: 5 (sum)"]
    );
    assert_eq!(publisher.get_murders("province", "Gauteng").await.len(), 2);
    assert_contains(
        &report["notes"],
        "have no count: South Africa, Murder, 2023/24 (1 station)",
    );
}

#[tokio::test]
async fn category_that_some_stations_lack_is_not_summed() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_and_sum(format!("{STATION_COUNTS}Karee,Gauteng,Arson,1,2"))
        .await;

    assert!(
        publisher
            .get_series("national", "", "Arson")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn station_that_opened_later_does_not_block_earlier_sums() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_and_sum("Year,Station,Murder\n2023/24,Karee,10\n2024/25,Karee,8\n2024/25,Marula,3")
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 10 (sum)", "2024/25: 11 (sum)"]
    );
}

#[tokio::test]
async fn skipped_row_leaves_out_the_national_sum() {
    for row in [
        "Tamboti,Limpopo,Murder,x,1",
        "Tamboti,Nowhere,Murder,1,1",
        "Karee,Gauteng,Murder,10,8",
    ] {
        let publisher = TestPublisher::start().await;
        let settings = json!({"sumStations": true, "skipInvalid": true});
        let report = publisher
            .import_file("stats", format!("{STATION_COUNTS}{row}"), settings)
            .await;

        assert_eq!(report["isImported"], true);
        assert!(
            publisher.get_murders("national", "").await.is_empty(),
            "{row}"
        );
    }
}

#[tokio::test]
async fn provinces_are_left_out_if_one_station_has_no_province() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations("Name,Province,Lat,Lng\nKaree,GP,-26,28")
        .await;
    let report = publisher.import_and_sum(WITHOUT_PROVINCES).await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 30 (sum)"]
    );
    assert!(
        publisher
            .get_murders("province", "Gauteng")
            .await
            .is_empty()
    );
    assert_contains(
        &report["notes"],
        "the province of 1 station is unknown: Marula.",
    );
}

#[tokio::test]
async fn directory_supplies_the_provinces_that_the_file_lacks() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations("Name,Province,Lat,Lng\nKaree,GP,-26,28\nMarula,LP,-24,29")
        .await;
    publisher.import_and_sum(WITHOUT_PROVINCES).await;

    assert_eq!(
        publisher.get_murders("province", "Limpopo").await,
        ["2023/24: 20 (sum)"]
    );
}

#[tokio::test]
async fn sums_follow_a_corrected_station() {
    let publisher = TestPublisher::start().await;
    publisher.import_and_sum(STATION_COUNTS).await;
    publisher
        .import_stats("Station,Category,2023/24\nKaree,Murder,12")
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await[0],
        "2023/24: 37 (sum)"
    );
    assert_eq!(
        publisher.get_murders("province", "Gauteng").await[0],
        "2023/24: 32 (sum)"
    );
}

#[tokio::test]
async fn sums_do_not_shrink_when_a_station_is_split() {
    let publisher = TestPublisher::start().await;
    publisher.import_and_sum(STATION_COUNTS).await;
    publisher
        .import_stats("Station,Category,2023/24\nKaree,Murder,6\nKaree East,Murder,4")
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await[0],
        "2023/24: 35 (sum)"
    );
}
