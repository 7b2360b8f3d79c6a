use std::process::Output;

use super::support::{STATION_COUNTS, TestPublisher, assert_contains};

const STATIONS: &str = "Name,Province,Lat,Lng\nKaree,GP,-26,28\nMarula,GP,26,28";

async fn run_command(
    publisher: &TestPublisher,
    kind: &str,
    content: &str,
    flags: &[&str],
) -> (bool, String) {
    let Output {
        status,
        stdout,
        stderr,
    } = publisher
        .create_command(kind, content)
        .args(flags)
        .output()
        .await
        .unwrap();
    (
        status.success(),
        String::from_utf8([stdout, stderr].concat()).unwrap(),
    )
}

#[tokio::test]
async fn stats_are_imported_and_summed() {
    let publisher = TestPublisher::start().await;
    let (is_success, output) =
        run_command(&publisher, "stats", STATION_COUNTS, &["--sum-stations"]).await;

    assert!(is_success, "{output}");
    assert_eq!(
        publisher.get_murders("national", "").await[0],
        "2023/24: 35 (sum)"
    );
}

#[tokio::test]
async fn invalid_row_is_listed_and_fails_the_command() {
    let publisher = TestPublisher::start().await;
    let (is_success, output) = run_command(&publisher, "stations", STATIONS, &[]).await;

    assert!(!is_success);
    assert_contains(
        output,
        "invalid: row 3, column C (Lat): “26” is outside South Africa",
    );
    assert!(publisher.list_items("/stations").await.is_empty());
}

#[tokio::test]
async fn skip_invalid_imports_the_rest_and_succeeds() {
    let publisher = TestPublisher::start().await;
    let (is_success, output) =
        run_command(&publisher, "stations", STATIONS, &["--skip-invalid"]).await;

    assert!(is_success, "{output}");
    assert_contains(output, "invalid: row 3");
    assert_eq!(publisher.list_names("/stations").await, ["Karee"]);
}

#[tokio::test]
async fn dry_run_reports_and_stores_nothing() {
    let publisher = TestPublisher::start().await;
    let (is_success, output) =
        run_command(&publisher, "stats", STATION_COUNTS, &["--dry-run"]).await;

    assert!(is_success, "{output}");
    assert_contains(output, "6 new, 0 changed, 0 unchanged, 0 invalid rows.");
    assert!(publisher.get_murders("station", "Karee").await.is_empty());
}
