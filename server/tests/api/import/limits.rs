use std::io::{Cursor, Write};

use qapha_server::services::import::limits::{
    MAX_CATEGORY_COUNT, MAX_FILE_BYTES, MAX_ROW_BYTES, MEGABYTE,
};
use zip::{ZipWriter, write::SimpleFileOptions};

use super::support::{STATION_COUNTS, TestPublisher, assert_contains};

const UPLOAD_PATH: &str = "/staff/imports?kind=stats";

fn build_zip_bomb() -> Vec<u8> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file("_rels/.rels", SimpleFileOptions::default())
        .unwrap();
    archive
        .write_all(&vec![b' '; 5 * MEGABYTE as usize])
        .unwrap();
    archive.finish().unwrap().into_inner()
}

#[tokio::test]
async fn zip_bomb_is_refused() {
    let publisher = TestPublisher::start().await;
    let response = publisher
        .client
        .post_file(UPLOAD_PATH, "a.xlsx", &build_zip_bomb())
        .await;

    assert_contains(
        &response.expect_json(422)["detail"],
        ".rels unpacks to more than 4 MB",
    );
}

#[tokio::test]
async fn zip_bomb_that_declares_a_small_size_is_refused() {
    let mut archive = build_zip_bomb();
    // The uncompressed size is at offset 22 of the local header and 24 of the central one.
    let central_offset = archive
        .windows(4)
        .rposition(|bytes| bytes == b"PK\x01\x02")
        .unwrap();
    for offset in [22, central_offset + 24] {
        archive[offset..offset + 4].copy_from_slice(&100_u32.to_le_bytes());
    }
    let publisher = TestPublisher::start().await;
    let response = publisher
        .client
        .post_file(UPLOAD_PATH, "a.xlsx", &archive)
        .await;

    assert_contains(
        &response.expect_json(422)["detail"],
        "larger than its declared",
    );
}

#[tokio::test]
async fn oversized_upload_is_refused() {
    let content = vec![b'\n'; (MAX_FILE_BYTES + MEGABYTE) as usize];
    let publisher = TestPublisher::start().await;

    publisher
        .client
        .post_file(UPLOAD_PATH, "a.csv", &content)
        .await
        .expect_problem(413, "payloadTooLarge");
}

#[tokio::test]
async fn oversized_row_is_refused() {
    let content = format!("{STATION_COUNTS}{}", ",".repeat(MAX_ROW_BYTES + 1));
    let publisher = TestPublisher::start().await;
    let response = publisher
        .client
        .post_file(UPLOAD_PATH, "a.csv", content.as_bytes())
        .await;

    assert_contains(&response.expect_json(422)["detail"], "Row 5 has more than");
}

#[tokio::test]
async fn too_many_categories_are_refused() {
    let rows: String = (0..=MAX_CATEGORY_COUNT)
        .map(|index| format!("Karee,Crime {index},1\n"))
        .collect();
    let content = format!("Station,Category,2023/24\n{rows}");

    assert_contains(
        TestPublisher::start()
            .await
            .get_failure("stats", content)
            .await,
        "more than 1,000 categories",
    );
}
