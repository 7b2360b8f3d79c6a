use serde_json::json;

use crate::{
    import::support::{STATION_COUNTS, TestPublisher},
    support::TestApp,
};

#[tokio::test]
async fn count_has_readable_names_and_its_publication() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Geography,Year,drug_crime\nWC,2023-2024,200")
        .await;

    let mut count = publisher
        .list_counts("province", "WESTERN cape", "DRUG-RELATED CRIME")
        .await
        .remove(0);
    count.as_object_mut().unwrap().remove("id");
    let expected = json!({
        "region": "Western Cape", "regionLevel": "province", "category": "Drug-related crime",
        "period": "2023/24", "periodGroup": "financialYear", "count": 200, "isSum": false,
        "source": "SAPS", "publishedAt": "2025-08-29",
    });
    assert_eq!(count, expected);
}

#[tokio::test]
async fn periods_are_chronological_and_grouped_with_like_periods() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats(
            "Region,Category,Jan-Mar 2025,2024/25,Jan-Mar 2024,Apr-Jun 2023\nZA,Murder,1,2,3,4",
        )
        .await;

    let counts = publisher.list_counts("national", "", "Murder").await;
    let periods: Vec<_> = counts
        .iter()
        .map(|count| [&count["period"], &count["periodGroup"]])
        .collect();
    let expected = json!([
        ["Apr–Jun 2023", "aprToJun"],
        ["Jan–Mar 2024", "janToMar"],
        ["2024/25", "financialYear"],
        ["Jan–Mar 2025", "janToMar"],
    ]);
    assert_eq!(json!(periods), expected);
}

#[tokio::test]
async fn only_choices_with_counts_are_offered() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats(format!(
            "{STATION_COUNTS}Karee,GP,Arson,NA,NA\nMarula,GP,Arson,1,2\nTamboti,GP,Arson,NA,NA"
        ))
        .await;

    assert_eq!(
        publisher
            .list_names("/stats/regions?regionLevel=station")
            .await,
        ["Karee", "Marula", "Protea"]
    );
    assert_eq!(
        publisher
            .list_names("/stats/categories?regionLevel=station&region=Karee")
            .await,
        ["Murder"]
    );
    assert!(
        publisher
            .list_names("/stats/regions?regionLevel=province")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn namesakes_need_their_province() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats(format!("{STATION_COUNTS}Karee,WC,Murder,1,2"))
        .await;

    assert_eq!(
        publisher
            .get_murders("station", "Karee (Western Cape)")
            .await,
        ["2023/24: 1", "2024/25: 2"]
    );
    let response = publisher
        .client
        .get("/stats?regionLevel=station&region=Karee&category=Murder")
        .await;
    response.expect_field_error("region", "invalid");
}

#[tokio::test]
async fn region_is_required_below_the_national_level() {
    let app = TestApp::start().await;
    let response = app
        .create_client()
        .get("/stats?regionLevel=province&category=Murder")
        .await;

    response.expect_field_error("region", "required");
}
