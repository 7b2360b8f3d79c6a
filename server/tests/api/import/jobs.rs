use qapha_server::{entities::staff::StaffRole, services::stats::revision::RevisionWriter};
use serde_json::json;

use super::support::{STATION_COUNTS, TestPublisher, assert_contains, build_settings};

#[tokio::test]
async fn proposal_gives_the_header_row_roles_and_samples() {
    let publisher = TestPublisher::start().await;
    let content = "Murders\n\nStation,Code,Category,2023/24\nKaree,7,Murder,10\nMarula,9,Murder,10";
    let path = publisher.upload_file("stats", content).await;

    let expected = json!({"headerRow": 3, "columns": [
        {"index": 0, "letter": "A", "header": "Station", "samples": ["Karee", "Marula"], "role": "region"},
        {"index": 1, "letter": "B", "header": "Code", "samples": ["7", "9"], "role": "ignored"},
        {"index": 2, "letter": "C", "header": "Category", "samples": ["Murder"], "role": "category"},
        {"index": 3, "letter": "D", "header": "2023/24", "samples": ["10"], "role": "periodCounts"},
    ]});
    assert_eq!(
        publisher
            .client
            .get(&format!("{path}/columns"))
            .await
            .expect_json(200),
        expected
    );
}

#[tokio::test]
async fn proposal_for_unknown_headers_lists_the_columns_and_the_problem() {
    let publisher = TestPublisher::start().await;
    let path = publisher
        .upload_file(
            "stations",
            "Polisiestasies\nNaam;Breedte;Lengte\nKaree;-26;28",
        )
        .await;
    let proposal = publisher
        .client
        .get(&format!("{path}/columns"))
        .await
        .expect_json(200);

    assert_eq!(proposal["columns"][1]["header"], "Breedte");
    assert_contains(&proposal["problem"], "No column holds the station’s name.");
}

#[tokio::test]
async fn invalid_settings_are_field_errors() {
    let publisher = TestPublisher::start().await;
    let path = format!(
        "{}/job",
        publisher.upload_file("stats", STATION_COUNTS).await
    );
    let mapping = json!({"headerRow": 1, "columns": [{"index": 5000, "role": "count"}]});
    let cases = [
        (json!({"source": " "}), "source", "required"),
        (json!({"publishedAt": null}), "publishedAt", "required"),
        (
            json!({"publishedAt": "2999-01-01"}),
            "publishedAt",
            "inFuture",
        ),
        (
            json!({"mapping": mapping}),
            "mapping.columns.index",
            "outOfRange",
        ),
    ];
    for (overrides, field, code) in cases {
        publisher
            .client
            .post(&path, &build_settings(overrides))
            .await
            .expect_field_error(field, code);
    }
}

#[tokio::test]
async fn second_job_is_refused_while_one_runs() {
    let publisher = TestPublisher::start().await;
    let path = format!(
        "{}/job",
        publisher.upload_file("stats", STATION_COUNTS).await
    );
    let _blocking_writer = RevisionWriter::acquire(&publisher.app.state).await.unwrap();
    let settings = build_settings(json!({}));

    publisher
        .client
        .post(&path, &settings)
        .await
        .expect_status(202);
    publisher
        .client
        .post(&path, &settings)
        .await
        .expect_problem(409, "importInProgress");
}

#[tokio::test]
async fn upload_is_private_to_its_staff_member() {
    let publisher = TestPublisher::start().await;
    let path = publisher.upload_file("stats", STATION_COUNTS).await;
    let admin = publisher.app.sign_in_as(StaffRole::Admin).await;

    admin
        .get(&format!("{path}/columns"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn import_is_audited() {
    let publisher = TestPublisher::start().await;
    publisher.import_stats(STATION_COUNTS).await;

    assert_contains(
        publisher.read_audit_log().await,
        "statistics: 6 new, 0 changed",
    );
}
