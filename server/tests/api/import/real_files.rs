//! The published files in `TEST_DATA_DIRECTORY`, imported by the command line and read by the API.

use serde_json::Value;

use super::support::TestPublisher;
use crate::support::get_test_data_path;

const STATIONS_FILE: &str = "stations/saps-contacts-2023.csv";

/// Region level, region, and two consecutive counts.
type ExpectedCounts = (&'static str, &'static str, [&'static str; 2]);

struct StatsFile {
    path: &'static str,
    category: &'static str,
    expected: &'static [ExpectedCounts],
}

const PERIODS_ACROSS: StatsFile = StatsFile {
    path: "stats/SouthAfricaCrimeStats_v2.csv",
    category: "Murder",
    expected: &[
        (
            "national",
            "",
            ["2014/15: 17805 (sum)", "2015/16: 18673 (sum)"],
        ),
        (
            "province",
            "Western Cape",
            ["2014/15: 3186 (sum)", "2015/16: 3224 (sum)"],
        ),
        ("station", "Nyanga", ["2014/15: 300", "2015/16: 279"]),
    ],
};
const CATEGORIES_ACROSS: StatsFile = StatsFile {
    path: "stats/sapacr-2005-2026-v1.5.csv",
    category: "Murder",
    expected: &[
        (
            "national",
            "",
            ["2024/25: 24692 (sum)", "2025/26: 23096 (sum)"],
        ),
        ("station", "Nyanga", ["2024/25: 252", "2025/26: 220"]),
    ],
};
const ONE_COUNT_A_ROW: StatsFile = StatsFile {
    path: "stats/crime_incidents_by_category.csv",
    category: "Contact Crimes",
    expected: &[
        ("national", "", ["2021/22: 607163", "2022/23: 653659"]),
        (
            "province",
            "Western Cape",
            ["2021/22: 102057", "2022/23: 112707"],
        ),
    ],
};
const QUARTERLY_WORKBOOK: StatsFile = StatsFile {
    path: "stats/2025-2026_-_4th_Quarter_WEB.xlsx",
    category: "Murder",
    expected: &[
        ("national", "", ["Jan–Mar 2025: 5727", "Jan–Mar 2026: 5181"]),
        (
            "province",
            "Gauteng",
            ["Jan–Mar 2025: 1439", "Jan–Mar 2026: 1223"],
        ),
        (
            "station",
            "Nyanga",
            ["Jan–Mar 2025: 63", "Jan–Mar 2026: 44"],
        ),
    ],
};

/// Returns the command's output.
async fn import_real_file(publisher: &TestPublisher, kind: &str, path: &str, flag: &str) -> String {
    let content = std::fs::read(get_test_data_path(path)).unwrap();
    let output = publisher
        .create_command(kind, content)
        .arg(flag)
        .output()
        .await
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

async fn check_stats_files(files: &[StatsFile]) {
    let publisher = TestPublisher::start().await;
    import_real_file(&publisher, "stations", STATIONS_FILE, "--skip-invalid").await;
    for file in files {
        import_real_file(&publisher, "stats", file.path, "--sum-stations").await;
    }
    for file in files {
        for (level, region, counts) in file.expected {
            let series = publisher.get_series(level, region, file.category).await;
            let is_complete = counts
                .iter()
                .all(|count| series.iter().any(|item| item == count));
            assert!(
                is_complete,
                "{}: {counts:?} is not in {series:?}",
                file.path
            );
        }
    }
}

/// The workbook shares no period with another file, so the next test covers it.
#[tokio::test]
#[ignore = "reads TEST_DATA_DIRECTORY"]
async fn each_annual_file_gives_its_counts() {
    for file in [PERIODS_ACROSS, CATEGORIES_ACROSS, ONE_COUNT_A_ROW] {
        check_stats_files(&[file]).await;
    }
}

#[tokio::test]
#[ignore = "reads TEST_DATA_DIRECTORY"]
async fn all_statistics_files_give_their_counts_from_one_database() {
    check_stats_files(&[
        ONE_COUNT_A_ROW,
        PERIODS_ACROSS,
        QUARTERLY_WORKBOOK,
        CATEGORIES_ACROSS,
    ])
    .await;
}

#[tokio::test]
#[ignore = "reads TEST_DATA_DIRECTORY"]
async fn directory_has_1143_usable_stations_and_10_reported_positions() {
    let publisher = TestPublisher::start().await;
    let output = import_real_file(&publisher, "stations", STATIONS_FILE, "--skip-invalid").await;

    let causes = ["look swapped", "sign looks wrong", "is empty"];
    assert_eq!(causes.map(|cause| output.matches(cause).count()), [4, 5, 1]);
    assert_eq!(publisher.list_items("/stations").await.len(), 1_143);
}

#[tokio::test]
#[ignore = "reads TEST_DATA_DIRECTORY"]
async fn directory_is_at_most_100_kb_on_the_wire() {
    let publisher = TestPublisher::start().await;
    import_real_file(&publisher, "stations", STATIONS_FILE, "--skip-invalid").await;
    let response = publisher
        .app
        .create_client()
        .with_header("accept-encoding", "gzip")
        .get("/stations")
        .await;

    assert!(
        response.body.len() <= 100_000,
        "{} bytes",
        response.body.len()
    );
}

fn get_distance_km(station: &Value, lat: f64, lng: f64) -> f64 {
    let [station_lat, station_lng] = ["lat", "lng"].map(|field| station[field].as_f64().unwrap());
    let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let cosines = lat.to_radians().cos() * station_lat.to_radians().cos();
    2.0 * 6371.0
        * (haversine(station_lat - lat) + cosines * haversine(station_lng - lng))
            .sqrt()
            .asin()
}

#[tokio::test]
#[ignore = "reads TEST_DATA_DIRECTORY"]
async fn directory_gives_the_nearest_stations() {
    let publisher = TestPublisher::start().await;
    import_real_file(&publisher, "stations", STATIONS_FILE, "--skip-invalid").await;
    let mut stations = publisher.list_items("/stations").await;

    let cases = [
        (
            -26.2041,
            28.0473,
            [
                "Jeppe 1.329",
                "Johannesburg Central 1.643",
                "Hillbrow 1.785",
            ],
        ),
        (
            -33.9249,
            18.4241,
            [
                "Cape Town Central 0.329",
                "Table Bay Harbour 1.656",
                "Woodstock 2.264",
            ],
        ),
    ];
    for (lat, lng, expected) in cases {
        stations
            .sort_by(|a, b| get_distance_km(a, lat, lng).total_cmp(&get_distance_km(b, lat, lng)));
        let nearest = stations[..3].iter().map(|station| {
            format!(
                "{} {:.3}",
                station["name"].as_str().unwrap(),
                get_distance_km(station, lat, lng)
            )
        });
        assert_eq!(nearest.collect::<Vec<_>>(), expected);
    }
}
