use crate::import::support::TestPublisher;

const STATIONS: &str = "\
Name,Province,Lat,Lng,Kind,Victim support,Address
Marula,GP,-26,28,station,yes,\"1 Main Road, Karêe\"
Karêe,GP,-26,28,station,no,2 Church Street
Acacia,LP,-24,29,satellite,no,\"3 Miller's Road, Karee\"
Protea,WC,-34,19,victim support,no,
";

async fn start_with_stations() -> TestPublisher {
    let publisher = TestPublisher::start().await;
    publisher.import_stations(STATIONS).await;
    publisher
}

#[tokio::test]
async fn lists_are_alphabetical() {
    let publisher = start_with_stations().await;
    for path in ["/stations", "/complaint-stations", "/stations?q="] {
        assert_eq!(
            publisher.list_names(path).await,
            ["Acacia", "Karêe", "Marula", "Protea"]
        );
    }
}

#[tokio::test]
async fn search_ignores_case_and_accents_and_ranks_names_above_towns() {
    let publisher = start_with_stations().await;
    for query in ["karee", "KAR%C3%8AE"] {
        assert_eq!(
            publisher.list_names(&format!("/stations?q={query}")).await,
            ["Karêe", "Acacia", "Marula"]
        );
    }
}

#[tokio::test]
async fn search_requires_every_word() {
    assert_eq!(
        start_with_stations()
            .await
            .list_names("/stations?q=karee+millers")
            .await,
        ["Acacia"]
    );
}

#[tokio::test]
async fn sql_wildcards_match_nothing() {
    assert!(
        start_with_stations()
            .await
            .list_names("/stations?q=%25_")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn kind_filters_the_list() {
    assert_eq!(
        start_with_stations()
            .await
            .list_names("/stations?kind=satellite")
            .await,
        ["Acacia"]
    );
}

#[tokio::test]
async fn victim_support_matches_the_kind_or_the_flag() {
    assert_eq!(
        start_with_stations()
            .await
            .list_names("/stations?kind=victimSupport")
            .await,
        ["Marula", "Protea"]
    );
}

#[tokio::test]
async fn repeat_fetch_is_304_even_after_an_identical_import() {
    let publisher = start_with_stations().await;
    let client = publisher.app.create_client();
    let client = client.with_header(
        "if-none-match",
        client.get("/stations").await.get_header("etag"),
    );
    publisher.import_stations(STATIONS).await;

    client.get("/stations").await.expect_status(304);
}
