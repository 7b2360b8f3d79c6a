//! The same table, as different programs and locales save it.

use serde_json::json;

use super::support::{TestPublisher, assert_contains, get_totals};

const STATS: &str = "Station,Province,Category,2023/24\nKaree,Gauteng,Shoplifting,1234\nMarula,Limpopo,Shoplifting,56\n";
const STATIONS: &str =
    "Name,Province,Latitude,Longitude\nKaree,Gauteng,-26.15,28.05\nMarula,Limpopo,-23.9,29.45\n";

fn list_variants(table: &str) -> Vec<String> {
    let semicolons = table.replace(',', ";").replace('.', ",");
    vec![
        format!("\u{feff}{table}"),
        table.replace('\n', "\r\n"),
        table.replace('\n', "\r"),
        format!("Police data, by station\n\n{table}"),
        table.replace('\n', "\n\n,,,\n"),
        table.replace('\n', ",\n"),
        table.replace(',', " , "),
        table.replace(',', "\t"),
        table.replace("Karee", "Karee (Gauteng)\0"),
        format!("{table}\nSource: SAPS\n* Provisional"),
        table.replace("Latitude", "Latitude (decimal degrees)"),
        table.to_uppercase(),
        table.to_lowercase(),
        table.replace("1234", "1 234"),
        table.replace("1234", "\"1,234\""),
        format!("sep=;\n{semicolons}"),
        semicolons.replace("1234", "1\u{a0}234,0"),
        semicolons,
    ]
}

#[tokio::test]
async fn every_variant_matches_the_records_of_the_plain_file() {
    let publisher = TestPublisher::start().await;
    for (kind, table) in [("stats", STATS), ("stations", STATIONS)] {
        publisher.import_file(kind, table, json!({})).await;
        for variant in list_variants(table) {
            let report = publisher
                .import_file(kind, &variant, json!({"dryRun": true}))
                .await;
            assert_eq!(get_totals(&report), [0, 0, 2], "{variant:?}: {report}");
            assert_eq!(report["invalidRows"]["totalCount"], 0, "{variant:?}");
        }
    }
}

#[tokio::test]
async fn unreadable_files_are_refused_at_upload_with_the_cause() {
    let publisher = TestPublisher::start().await;
    let cases: [(&[u8], &str); 4] = [
        (b"", "The table is empty."),
        (b"Name\nNo\xebl", "neither .xlsx nor UTF-8 text"),
        (b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "an old .xls workbook"),
        (b"PK\x03\x04 truncated", "not a readable .xlsx workbook"),
    ];
    for (content, expected) in cases {
        let response = publisher
            .client
            .post_file("/staff/imports?kind=stations", "a", content)
            .await;
        response.expect_problem(422, "unreadableFile");
        assert_contains(response.get_text(), expected);
    }
}
