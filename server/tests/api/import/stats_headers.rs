//! Tables whose headers do not say, or misstate, what their columns hold.

use super::support::{TestPublisher, assert_contains};

const GAUTENG_CATEGORIES: &str = "/stats/categories?regionLevel=province&region=GP";

#[tokio::test]
async fn subcategories_are_read_under_the_header_of_their_parent() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats(
            "\
Geography,Property Related Crime,Financial Year,Count
GT,Theft of Motor Vehicle or Motorcycle,2023/2024,7
GT,Other,2023/2024,3
",
        )
        .await;

    assert_eq!(
        publisher.list_names(GAUTENG_CATEGORIES).await,
        [
            "Property-related crimes (other)",
            "Theft of motor vehicle and motorcycle"
        ]
    );
}

#[tokio::test]
async fn level_category_and_period_are_recognised_by_their_values() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_and_sum(
            "\
Country,Type,Name,Description,Term,No. of cases
RSA,Station,Karee,Murder,2023/24,5
RSA,District,Highveld,Murder,2023/24,5
",
        )
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["2023/24: 5 (sum)"]
    );
}

#[tokio::test]
async fn quarter_under_another_header_is_not_read_as_a_year() {
    let publisher = TestPublisher::start().await;
    let cases = [
        ("Months", "Jan-Mar"),
        ("Period", "Q4"),
        ("Quarter", "January to March 2025"),
        ("Quarter no.", "4"),
    ];
    for (count, (header, cell)) in cases.into_iter().enumerate() {
        let table = format!("Province,Year,{header},Murder\nGP,2024/25,{cell},{count}");
        publisher.import_stats(table).await;

        assert_eq!(
            publisher.get_murders("province", "GP").await,
            [format!("Jan–Mar 2025: {count}")],
            "{header}"
        );
    }
}

#[tokio::test]
async fn identifiers_without_word_separators_are_not_categories() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("Year,Province,RegionID,Pop2022,Murder\n2023/24,GP,3,15000000,50")
        .await;

    assert_eq!(publisher.list_names(GAUTENG_CATEGORIES).await, ["Murder"]);
}

#[tokio::test]
async fn title_that_names_the_whole_financial_year_is_accepted() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stats("1 April 2023 to 31 March 2024\nProvince,Category,2023/24\nGP,Murder,5")
        .await;

    assert_eq!(
        publisher.get_murders("province", "GP").await,
        ["2023/24: 5"]
    );
}

#[tokio::test]
async fn tables_that_would_be_misread_are_refused_with_the_cause() {
    let publisher = TestPublisher::start().await;
    let cases = [
        (
            "Province,District,Category,2023/24\nGP,Highveld,Murder,9",
            "Column B (District) names places inside a province",
        ),
        (
            "Province,Reporting stn,Category,2023/24\nGP,Karee,Murder,9",
            "Column B (Reporting stn) names places inside a province",
        ),
        (
            "Station,Category,2023/24,\n,,Q1,Q2\nKaree,Murder,5,6",
            "Row 2 continues the header.",
        ),
        (
            "April to June\nStation,Category,2023/24\nKaree,Murder,5",
            "Row 1 (“April to June”) names a part of a year",
        ),
        (
            "Station,Category,Term,2023/24\nKaree,Murder,Q2,5",
            "Column C (Term) names a part of a year",
        ),
        (
            "Station,Year,Reported in,Murder\nKaree,2023/24,May,5",
            "Column C (Reported in) holds months.",
        ),
        (
            "Station,Category,2023,2024,2023-2024\nKaree,Murder,5,8,3",
            "Column E (2023-2024) could be a financial year, or the change",
        ),
        (
            "Station,Category,Year,Measure,Value\nKaree,Murder,2023/24,Per 100 000,45",
            "Column D (Measure) says that the figures are rates.",
        ),
    ];
    for (content, expected) in cases {
        assert_contains(publisher.get_failure("stats", content).await, expected);
    }
}
