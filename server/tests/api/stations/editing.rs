use serde_json::{Value, json};

use crate::{
    import::support::{TestPublisher, assert_contains},
    support::submissions::merge_json,
};

fn build_station(overrides: Value) -> Value {
    let station = json!({
        "name": "Karee", "kind": "station", "province": "GP", "lat": -26.1, "lng": 28.1,
        "phones": ["011 555 0100"], "services": [], "hasVictimSupport": false,
    });
    merge_json(station, overrides)
}

/// Returns the station's staff path.
async fn create_station(publisher: &TestPublisher, overrides: Value) -> String {
    let station = publisher
        .client
        .post("/staff/stations", &build_station(overrides))
        .await
        .expect_json(201);
    format!("/staff/stations/{}", station["id"].as_str().unwrap())
}

/// Returns the body of a `PUT` that is based on the station's current state.
async fn build_edit(publisher: &TestPublisher, path: &str, overrides: Value) -> Value {
    merge_json(publisher.client.get(path).await.expect_json(200), overrides)
}

#[tokio::test]
async fn new_station_is_public_at_once() {
    let publisher = TestPublisher::start().await;
    assert!(publisher.list_items("/stations").await.is_empty());
    create_station(&publisher, json!({})).await;

    assert_eq!(
        publisher.list_items("/stations").await[0]["phones"],
        json!(["+27115550100"])
    );
}

#[tokio::test]
async fn update_replaces_and_clears_fields() {
    let publisher = TestPublisher::start().await;
    let path = create_station(&publisher, json!({"hours": "Weekdays"})).await;
    let edit = build_edit(&publisher, &path, json!({"name": "Marula", "hours": " "})).await;
    publisher.client.put(&path, &edit).await.expect_status(200);

    assert_eq!(
        publisher.list_items("/stations?q=marula").await[0].get("hours"),
        None
    );
}

#[tokio::test]
async fn stale_edit_does_not_overwrite_a_later_change() {
    let publisher = TestPublisher::start().await;
    let path = create_station(&publisher, json!({})).await;
    let stale_edit = build_edit(&publisher, &path, json!({"hours": "Weekdays"})).await;
    publisher
        .import_stations("Name,Province,Lat,Lng\nKaree,GP,-26.5,28.1")
        .await;

    let response = publisher.client.put(&path, &stale_edit).await;

    response.expect_problem(409, "versionConflict");
    assert_eq!(publisher.list_items("/stations").await[0]["lat"], -26.5);
}

#[tokio::test]
async fn invalid_fields_are_refused() {
    let publisher = TestPublisher::start().await;
    create_station(&publisher, json!({"name": "Marula"})).await;
    let cases = [
        (json!({"name": " "}), "name", "required"),
        (json!({"name": "MARULA (Gauteng)"}), "name", "duplicate"),
        (json!({"lat": 26.1}), "lat", "outOfRange"),
        (json!({"lng": -28.1}), "lng", "outOfRange"),
        (json!({"phones": ["011 555"]}), "phones", "invalid"),
        (json!({"address": "a".repeat(301)}), "address", "tooLong"),
    ];
    for (overrides, field, code) in cases {
        publisher
            .client
            .post("/staff/stations", &build_station(overrides))
            .await
            .expect_field_error(field, code);
    }
}

#[tokio::test]
async fn retired_station_leaves_the_public_lists_until_it_is_restored() {
    let publisher = TestPublisher::start().await;
    let path = format!("{}/retirement", create_station(&publisher, json!({})).await);
    for (is_retired, public_count) in [(true, 0), (false, 1)] {
        publisher
            .client
            .put(&path, &json!({"isRetired": is_retired}))
            .await
            .expect_status(200);

        assert_eq!(publisher.list_items("/stations").await.len(), public_count);
        assert_eq!(
            publisher.list_items("/complaint-stations").await.len(),
            public_count
        );
        let staff_list = publisher
            .client
            .get(&format!("/staff/stations?isRetired={is_retired}"))
            .await;
        assert_eq!(staff_list.expect_json(200)["items"][0]["name"], "Karee");
    }
}

#[tokio::test]
async fn staff_list_pages_across_namesakes() {
    let publisher = TestPublisher::start().await;
    let rows: String = (10..27)
        .flat_map(|index| {
            ["EC", "GP", "WC"].map(|province| format!("Post {index},{province},-26,28\n"))
        })
        .collect();
    publisher
        .import_stations(format!("Name,Province,Lat,Lng\n{rows}"))
        .await;

    let first_page = publisher
        .client
        .get("/staff/stations")
        .await
        .expect_json(200);
    let path = format!(
        "/staff/stations?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let last_items = publisher.client.get(&path).await.expect_json(200)["items"].take();

    assert_eq!(
        json!([
            last_items[0]["name"],
            last_items[0]["province"],
            last_items[1]
        ]),
        json!(["Post 26", "WC", null])
    );
}

#[tokio::test]
async fn change_is_audited() {
    let publisher = TestPublisher::start().await;
    create_station(&publisher, json!({})).await;

    assert_contains(publisher.read_audit_log().await, "Karee (Gauteng)");
}
