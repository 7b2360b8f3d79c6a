use serde_json::json;

use super::support::{STATION_COUNTS, TestPublisher, assert_contains};

#[tokio::test]
async fn periods_across_are_read() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats(STATION_COUNTS).await;

    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2023/24: 10", "2024/25: 8"]
    );
}

#[tokio::test]
async fn one_count_a_row_is_read_with_coded_regions() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats(
            "\
Geography,Crime Category,Financial Year,Count
ZA,Murder,2023/2024,900
GT,Murder,2023/2024,300
LIM,Murder,2023/2024,40
",
        )
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 900"]
    );
    assert_eq!(
        publisher.get_murders("province", "Gauteng").await,
        ["2023/24: 300"]
    );
    assert_eq!(
        publisher.get_murders("province", "Limpopo").await,
        ["2023/24: 40"]
    );
}

#[tokio::test]
async fn categories_across_exclude_numeric_columns_that_are_not_counts() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats("\
year,station,station_code,longitude,latitude,population,murder,aggr_robbery,cable_theft,murder_rate,total
2023/2024,karee west,417,28,\"-26,1\",52000,10,70,3,19,83
").await;

    let categories = publisher
        .list_names("/stats/categories?regionLevel=station&region=karee+west")
        .await;
    assert_eq!(
        categories,
        [
            "Cable theft",
            "Murder",
            "Robbery with aggravating circumstances"
        ]
    );
    assert_eq!(
        publisher
            .list_names("/stats/regions?regionLevel=station")
            .await,
        ["Karee West"]
    );
}

#[tokio::test]
async fn quarter_column_narrows_the_financial_year() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Province,Year,Quarter,Murder\nGP,2024/25,4,7\nGP,2024/25,Q1,9")
        .await;

    assert_eq!(
        publisher.get_murders("province", "GP").await,
        ["Apr–Jun 2024: 9", "Jan–Mar 2025: 7"]
    );
}

#[tokio::test]
async fn missing_count_is_not_zero() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Station,Category,2021/22,2022/23,2023/24\nKaree,Murder,NA,0,")
        .await;

    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2022/23: 0"]
    );
}

#[tokio::test]
async fn station_named_like_another_province_is_a_station() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Station,Province,Category,2023/24\nMpumalanga,KZN,Murder,9")
        .await;

    assert_eq!(
        publisher.get_murders("station", "Mpumalanga").await,
        ["2023/24: 9"]
    );
    assert!(
        publisher
            .get_murders("province", "Mpumalanga")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn column_of_provinces_is_recognised_by_its_values() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Station,Region,Category,2023/24\nAll Saints,Eastern Cape,Murder,9")
        .await;

    let regions = publisher
        .list_items("/stats/regions?regionLevel=station")
        .await;
    assert_eq!(regions, [json!({"name": "All Saints", "province": "EC"})]);
}

#[tokio::test]
async fn unreadable_layouts_name_their_cause() {
    let publisher = TestPublisher::start().await;
    let cases = [
        (
            "Product,Price\nTea,12",
            "No column holds the region. A statistics table needs a header row",
        ),
        ("Station,2023/24\nKaree,1", "No column holds the category."),
        (
            "Station,Category,Count\nKaree,Murder,1",
            "No column holds the period.",
        ),
        (
            "Station,Category,2023\nKaree,Murder,1",
            "“2023” could be a calendar year",
        ),
        (
            "Station,Category,2011-11,2011-12\nKaree,Murder,1,2",
            "2011-12 could be a month",
        ),
        (
            "Station,Year,Month,Murder\nKaree,2023/24,May,1",
            "Column C (Month) holds months.",
        ),
        (
            "Station,Category,2023/24,2023-2024\nKaree,Murder,1,2",
            "hold the same thing",
        ),
        (
            "Station,Category,2023/24\nKaree,Murder,1\nMpumalanga,Murder,2",
            "could be the province or the station",
        ),
        (
            "Station,Category,2023/24\nKaree,Murder,1\n\nStation,Category,2024/25\nMarula,Murder,2",
            "Row 4 starts a second table",
        ),
        (
            "Station,Category,2023/24\n",
            "There are no rows below the header",
        ),
        (
            "Station,Category,2023/24\nKaree,Murder,NA",
            "The table holds no counts.",
        ),
    ];
    for (content, expected) in cases {
        assert_contains(publisher.get_failure("stats", content).await, expected);
    }
}

#[tokio::test]
async fn staff_mapping_replaces_the_proposal() {
    let publisher = TestPublisher::start().await;
    let mapping = json!({"headerRow": 1, "columns": [
        {"index": 0, "role": "region"},
        {"index": 1, "role": "category"},
        {"index": 2, "role": "periodCounts", "label": "2023/24"},
    ]});
    publisher
        .import_file(
            "stats",
            "Stasie,Misdaad,2024\nKaree,Murder,10",
            json!({"mapping": mapping}),
        )
        .await;

    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2023/24: 10"]
    );
}
