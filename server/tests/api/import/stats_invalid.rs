use serde_json::json;

use super::support::{STATION_COUNTS, TestPublisher, assert_contains};

#[tokio::test]
async fn invalid_cells_are_reported_with_row_column_and_cause() {
    let publisher = TestPublisher::start().await;
    let cases = [
        (
            "Tamboti,GP,Murder,-1,2",
            "D (2023/24)",
            "“-1” is not a whole number",
        ),
        (
            "Tamboti,GP,Murder,1,1.234",
            "E (2024/25)",
            "“1.234” could be a fraction or thousands",
        ),
        (
            "Tamboti,Gautng,Murder,1,2",
            "B (Province)",
            "“Gautng” is not the name or code of a province",
        ),
        ("Tamboti,,Murder,1,2", "B (Province)", "The cell is empty."),
        (
            "Tamboti (Limpopo),GP,Murder,1,2",
            "B (Province)",
            "differs from the province in brackets",
        ),
        (
            ",GP,Murder,1,2",
            "A (Station)",
            "The cell is empty. If it is merged",
        ),
        (
            "Tamboti,GP,#REF!,1,2",
            "C (Category)",
            "is not the name of a crime category",
        ),
    ];
    for (row, expected_column, expected_cause) in cases {
        let report = publisher
            .import_stats(format!("{STATION_COUNTS}{row}"))
            .await;
        let issue = &report["invalidRows"]["items"][0];
        assert_eq!(
            json!([issue["row"], issue["column"]]),
            json!([5, expected_column]),
            "{row}"
        );
        assert_contains(&issue["cause"], expected_cause);
    }
}

#[tokio::test]
async fn one_invalid_row_stops_the_whole_import() {
    let publisher = TestPublisher::start().await;
    let report = publisher
        .import_stats(format!("{STATION_COUNTS}Tamboti,GP,Murder,x,2"))
        .await;

    assert_eq!(report["isImported"], false);
    assert!(
        publisher
            .list_items("/stats/regions?regionLevel=station")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn skip_invalid_leaves_out_the_whole_row() {
    let publisher = TestPublisher::start().await;
    let content = format!("{STATION_COUNTS}Tamboti,GP,Murder,x,2");
    publisher
        .import_file("stats", content, json!({"skipInvalid": true}))
        .await;

    assert_eq!(
        publisher
            .list_names("/stats/regions?regionLevel=station")
            .await,
        ["Karee", "Marula", "Protea"]
    );
}

#[tokio::test]
async fn row_with_a_stray_or_missing_separator_is_invalid() {
    let publisher = TestPublisher::start().await;
    for (row, cell_count) in [
        ("Tamboti,GP,Murder,1,234,5", 6),
        ("Tamboti,GP,Murder,15", 4),
    ] {
        let report = publisher
            .import_stats(format!("{STATION_COUNTS}{row}"))
            .await;
        assert_contains(
            &report["invalidRows"],
            &format!("has {cell_count} cells and the header has 5"),
        );
    }
}

#[tokio::test]
async fn misspelt_province_among_provinces_is_not_a_station() {
    let content = "Region,Category,2023/24\nZA,Murder,9\nLimpopo,Murder,2\nGautng,Murder,3";
    let report = TestPublisher::start().await.import_stats(content).await;

    assert_contains(
        &report["invalidRows"],
        "“Gautng” is not the name or code of a province.",
    );
}

#[tokio::test]
async fn neither_of_two_conflicting_counts_is_imported() {
    let publisher = TestPublisher::start().await;
    let content = format!("{STATION_COUNTS}KAREE,GP,murder,10,9");
    let report = publisher
        .import_file("stats", content, json!({"skipInvalid": true}))
        .await;

    assert_contains(
        &report["invalidRows"]["items"][0]["cause"],
        "is already in row 2",
    );
    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["2023/24: 10"]
    );
}
