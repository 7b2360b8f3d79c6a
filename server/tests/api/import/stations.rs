use serde_json::json;

use super::support::{TestPublisher, assert_contains, get_totals};

const HEADER: &str = "Name,Province,Latitude,Longitude";
const WRONG_POSITIONS: &str = "\
Name,Province,Latitude,Longitude
Karee,Gauteng,-26.1,28.1
Marula,Gauteng,28.1,-26.1
Protea,Gauteng,26.1,28.1
Tamboti,Gauteng,-26.1,-28.1
Yellowwood,Gauteng,,
";

#[tokio::test]
async fn every_field_is_imported() {
    let publisher = TestPublisher::start().await;
    publisher.import_stations("\
Station name,Province,Type,Address,Town,Lat,Long,Phone 1,Phone 2,Fax,Hours,Services,Victim support
Karee (Kwazulu-Natal),Kwazulu/Natal,Satellite office,1  Main Road,Eshowe, -28.9 , 31.5,\"035-5550100, 035 555 0101\",082 555 0102,035-5550109,08:00–16:00,Affidavits; Firearm licences,Yes
").await;

    let mut station = publisher.list_items("/stations").await.remove(0);
    station
        .as_object_mut()
        .unwrap()
        .retain(|field, _| field != "id" && field != "updatedAt");
    let expected = json!({
        "name": "Karee", "kind": "satellite", "province": "KZN", "address": "1 Main Road, Eshowe",
        "lat": -28.9, "lng": 31.5, "phones": ["+27355550100", "+27355550101", "+27825550102"],
        "hours": "08:00–16:00", "services": ["Affidavits", "Firearm licences"],
        "hasVictimSupport": true,
    });
    assert_eq!(station, expected);
}

#[tokio::test]
async fn unknown_hours_and_address_stay_absent() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations(format!("{HEADER},Hours\nKaree,GP,-26.1,28.1,N/A"))
        .await;

    let station = publisher.list_items("/stations").await.remove(0);
    assert_eq!((station.get("hours"), station.get("address")), (None, None));
}

#[tokio::test]
async fn wrong_positions_are_reported_with_row_column_and_cause() {
    let report = TestPublisher::start()
        .await
        .import_stations(WRONG_POSITIONS)
        .await;

    let expected = json!([
        {"row": 3, "column": "C (Latitude)", "cause": "“28.1” is outside South Africa: latitude and longitude look swapped."},
        {"row": 4, "column": "C (Latitude)", "cause": "“26.1” is outside South Africa: the sign looks wrong."},
        {"row": 5, "column": "D (Longitude)", "cause": "“-28.1” is outside South Africa: the sign looks wrong."},
        {"row": 6, "column": "C (Latitude)", "cause": "The cell is empty."},
    ]);
    assert_eq!(report["invalidRows"]["items"], expected);
}

#[tokio::test]
async fn one_invalid_row_stops_the_whole_import() {
    let publisher = TestPublisher::start().await;
    let report = publisher.import_stations(WRONG_POSITIONS).await;

    assert_eq!(report["isImported"], false);
    assert!(publisher.list_items("/stations").await.is_empty());
}

#[tokio::test]
async fn skip_invalid_imports_the_valid_rows() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_file("stations", WRONG_POSITIONS, json!({"skipInvalid": true}))
        .await;

    assert_eq!(publisher.list_names("/stations").await, ["Karee"]);
}

#[tokio::test]
async fn malformed_phone_is_reported_and_does_not_cost_the_station() {
    let publisher = TestPublisher::start().await;
    let report = publisher
        .import_stations(format!(
            "{HEADER},Phone\nKaree,GP,-26.1,28.1,011-5550100; 011-55501011"
        ))
        .await;

    assert_contains(
        &report["warnings"]["items"][0]["cause"],
        "“011-55501011” is not a valid",
    );
    assert_eq!(
        publisher.list_items("/stations").await[0]["phones"],
        json!(["+27115550100"])
    );
}

#[tokio::test]
async fn phone_saved_as_a_number_neither_loses_nor_gains_digits() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations(format!(
            "{HEADER},Phone 1,Phone 2\nKaree,GP,-26.1,28.1,275550101.0,11555010.0"
        ))
        .await;

    assert_eq!(
        publisher.list_items("/stations").await[0]["phones"],
        json!(["+27275550101"])
    );
}

#[tokio::test]
async fn namesakes_in_different_provinces_are_different_stations() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations(format!(
            "{HEADER}\nKaree,GP,-26.1,28.1\nKaree,WC,-33.9,18.5"
        ))
        .await;

    assert_eq!(publisher.list_names("/stations").await, ["Karee", "Karee"]);
}

#[tokio::test]
async fn repeated_station_is_an_invalid_row() {
    let content = format!("{HEADER}\nKaree,GP,-26.1,28.1\nKAREE,Gauteng,-26.2,28.2");
    let report = TestPublisher::start().await.import_stations(content).await;

    assert_contains(
        &report["invalidRows"],
        "has the same name and province as row 2",
    );
}

#[tokio::test]
async fn importing_the_same_file_again_changes_nothing() {
    let publisher = TestPublisher::start().await;
    let content = format!("{HEADER}\nKaree,GP,-26.1,28.1");
    publisher.import_stations(&content).await;
    let expected = publisher.list_items("/stations").await;

    assert_eq!(
        get_totals(&publisher.import_stations(&content).await),
        [0, 0, 1]
    );
    assert_eq!(publisher.list_items("/stations").await, expected);
}

#[tokio::test]
async fn update_keeps_the_id_and_the_fields_that_the_file_lacks() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations(format!("{HEADER},Hours\nKaree,GP,-26.1,28.1,Weekdays"))
        .await;
    let id = publisher.list_items("/stations").await[0]["id"].clone();

    let report = publisher
        .import_stations(format!("{HEADER}\nKAREE,Gauteng,-26.2,28.1"))
        .await;

    assert_eq!(
        report["changedExamples"][0]["detail"],
        "Position: -26.1, 28.1 → -26.2, 28.1"
    );
    let station = publisher.list_items("/stations").await.remove(0);
    assert_eq!(
        json!([station["id"], station["lat"], station["hours"]]),
        json!([id, -26.2, "Weekdays"])
    );
}

#[tokio::test]
async fn retired_station_stays_retired() {
    let publisher = TestPublisher::start().await;
    publisher
        .import_stations(format!("{HEADER}\nKaree,GP,-26.1,28.1"))
        .await;
    let station = publisher.list_items("/stations").await.remove(0);
    let path = format!(
        "/staff/stations/{}/retirement",
        station["id"].as_str().unwrap()
    );
    publisher
        .client
        .put(&path, &json!({"isRetired": true}))
        .await
        .expect_status(200);

    let report = publisher
        .import_stations(format!("{HEADER}\nKaree,GP,-26.2,28.1"))
        .await;

    assert_contains(
        &report["notes"],
        "Retired stations stay retired: Karee (Gauteng).",
    );
    assert!(publisher.list_items("/stations").await.is_empty());
}

#[tokio::test]
async fn table_without_coordinates_says_what_is_needed() {
    let message = TestPublisher::start()
        .await
        .get_failure("stations", "Name,Province,GPS\nKaree,GP,x")
        .await;

    assert_contains(&message, "No column holds the station’s latitude.");
    assert_contains(&message, "row 1: “Name”; “Province”; “GPS”");
}
