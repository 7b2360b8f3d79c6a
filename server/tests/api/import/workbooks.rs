use rust_xlsxwriter::{ExcelDateTime, Format, Workbook};
use serde_json::json;

use super::support::{STATION_COUNTS, TestPublisher, assert_contains};

const QUARTERLY_TABLE: &str = "\
,,,Comparison of the fourth quarter,8
Comp level,Station,Province,Crime_Category,2025-03-01,January 2025 to March 2025,No
Station,Karee,Gauteng,Murder,2,7,1
District,East District,Republic of South Africa,Murder,9,30,2
Province,Gauteng,RSA,Murder,40,120,3
National,Republic Of South Africa,National,Murder,150,500,4

Worst performers
14,Karee,Compare";

/// Builds a workbook from comma-separated tables. Every sheet but the first is hidden.
fn build_workbook(sheets: &[(&str, &str)]) -> Vec<u8> {
    let mut workbook = Workbook::new();
    let date_format = Format::new().set_num_format("mmm yyyy");
    for (sheet_index, (name, table)) in sheets.iter().enumerate() {
        let sheet = workbook
            .add_worksheet()
            .set_name(*name)
            .unwrap()
            .set_hidden(sheet_index > 0);
        for (row, line) in (0..).zip(table.lines()) {
            for (column, cell) in (0..).zip(line.split(',')) {
                if let Ok(number) = cell.parse::<f64>() {
                    sheet.write(row, column, number).unwrap();
                } else if cell.parse::<chrono::NaiveDate>().is_ok() {
                    let date = ExcelDateTime::parse_from_str(cell).unwrap();
                    sheet
                        .write_with_format(row, column, &date, &date_format)
                        .unwrap();
                } else {
                    sheet.write(row, column, cell).unwrap();
                }
            }
        }
    }
    workbook.save_to_buffer().unwrap()
}

#[tokio::test]
async fn upload_lists_hidden_and_readable_sheets() {
    let workbook = build_workbook(&[("Cover", "Crime statistics"), ("Data", QUARTERLY_TABLE)]);
    let publisher = TestPublisher::start().await;
    let response = publisher
        .client
        .post_file("/staff/imports?kind=stats", "a.xlsx", &workbook)
        .await;

    let expected = json!([
        {"name": "Cover", "isHidden": false, "isReadable": false},
        {"name": "Data", "isHidden": true, "isReadable": true},
    ]);
    assert_eq!(response.expect_json(201)["sheets"], expected);
}

#[tokio::test]
async fn each_level_keeps_its_own_count() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_and_sum(build_workbook(&[
            ("Cover", "Crime statistics"),
            ("Data", QUARTERLY_TABLE),
        ]))
        .await;

    assert_eq!(
        publisher.get_murders("national", "").await,
        ["Jan–Mar 2025: 500"]
    );
    assert_eq!(
        publisher.get_murders("province", "Gauteng").await,
        ["Jan–Mar 2025: 120"]
    );
    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["Jan–Mar 2025: 7"]
    );
}

#[tokio::test]
async fn report_names_what_is_not_read() {
    let report = TestPublisher::start()
        .await
        .import_stats(build_workbook(&[("Data", QUARTERLY_TABLE)]))
        .await;

    assert_contains(&report["notes"], "Ignored columns: E (2025-03-01); G (No).");
    assert_contains(&report["notes"], "Ignored row 4: district level");
    assert_contains(
        &report["notes"],
        "Ignored 2 rows between rows 8 and 9: no counts",
    );
}

#[tokio::test]
async fn date_in_a_count_cell_is_invalid() {
    let workbook = build_workbook(&[("Data", "Station,Category,2023/24\nKaree,Murder,2024-01-02")]);
    let report = TestPublisher::start().await.import_stats(workbook).await;

    assert_contains(&report["invalidRows"], "“2024-01-02” is not a whole number");
}

#[tokio::test]
async fn two_readable_sheets_need_a_choice() {
    let workbook = build_workbook(&[("Years", STATION_COUNTS), ("Quarters", QUARTERLY_TABLE)]);
    let message = TestPublisher::start()
        .await
        .get_failure("stats", workbook)
        .await;

    assert_contains(
        message,
        "Several sheets have a readable table: “Years”; “Quarters”.",
    );
}

#[tokio::test]
async fn chosen_sheet_is_read() {
    let publisher = TestPublisher::start().await;
    let workbook = build_workbook(&[("Years", STATION_COUNTS), ("Quarters", QUARTERLY_TABLE)]);
    publisher
        .import_file("stats", workbook, json!({"sheet": "quarters"}))
        .await;

    assert_eq!(
        publisher.get_murders("station", "Karee").await,
        ["Jan–Mar 2025: 7"]
    );
}

#[tokio::test]
async fn phone_stored_as_a_number_regains_its_leading_zero() {
    let publisher = TestPublisher::start().await;
    let table = "Name,Province,Lat,Lng,Phone\nKaree,GP,-26.15,28.05,0115550100";
    publisher
        .import_stations(build_workbook(&[("Stations", table)]))
        .await;

    assert_eq!(
        publisher.list_items("/stations").await[0]["phones"],
        json!(["+27115550100"])
    );
}
