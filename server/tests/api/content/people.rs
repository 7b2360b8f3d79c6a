use std::collections::HashSet;

use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{format_record_path, start_with_publisher};
use crate::support::submissions::merge_json;

#[tokio::test]
async fn a_person_is_public_with_the_station_to_call() {
    let (app, publisher) = start_with_publisher().await;
    let path = format_record_path("/people", &publisher.publish_person(json!({})).await);

    let person = app.create_client().get(&path).await.expect_json(200);

    assert_eq!(person["name"], "Sample Name");
    assert_eq!(person["stationPhones"], json!(["+27114886511"]));
}

#[tokio::test]
async fn a_blank_name_is_omitted() {
    let (_app, publisher) = start_with_publisher().await;

    let person = publisher
        .publish_person(json!({"kind": "unknown", "name": " "}))
        .await;

    assert_eq!(person.get("name"), None);
}

#[tokio::test]
async fn filters_and_search_words_all_apply() {
    let (app, publisher) = start_with_publisher().await;
    for person in [
        json!({"name": "Zoë O’Brien", "dateReported": "2025-01-03"}),
        json!({"name": "Zoe Dlamini", "dateReported": "2025-01-02", "province": "KZN"}),
        json!({"name": "Vusi Dlamini", "dateReported": "2025-01-01", "kind": "wanted", "caseNumber": "CAS 907/12/2024"}),
    ] {
        publisher.publish_person(person).await;
    }
    let cases = [
        ("q=ZOE", vec!["Zoë O’Brien", "Zoe Dlamini"]),
        ("q=obrien", vec!["Zoë O’Brien"]),
        ("q=dlam+vusi", vec!["Vusi Dlamini"]),
        ("q=907/12", vec!["Vusi Dlamini"]),
        ("q=dlamini&kind=missing", vec!["Zoe Dlamini"]),
        ("province=KZN", vec!["Zoe Dlamini"]),
        ("q=%25", vec![]),
    ];

    for (query, expected_names) in cases {
        let names = app
            .create_client()
            .collect_field(&format!("/people?{query}"), "name")
            .await;
        assert_eq!(names, expected_names, "{query}");
    }
}

#[tokio::test]
async fn pages_list_each_person_of_one_date_once() {
    let (_app, publisher) = start_with_publisher().await;
    let request = publisher.build_person(json!({})).await;
    for _ in 0..23 {
        publisher
            .post("/staff/people", &request)
            .await
            .expect_status(201);
    }

    let ids = publisher.collect_field("/people", "id").await;

    assert_eq!(ids.len(), 23);
    assert_eq!(HashSet::<Value>::from_iter(ids).len(), 23);
}

#[tokio::test]
async fn a_withdrawn_person_leaves_every_public_route() {
    let (app, publisher) = start_with_publisher().await;
    let citizen = app.create_client();
    let person = publisher.publish_person(json!({})).await;
    let id = person["id"].as_str().unwrap();
    let paths = [
        "/people",
        "/people?q=sample",
        "/people/active-ids",
        &format!("/people/{id}"),
    ];
    for path in paths {
        assert!(citizen.get(path).await.get_text().contains(id), "{path}");
    }

    publisher
        .set_visibility("/staff/people", &person, false)
        .await;

    for path in paths {
        assert!(!citizen.get(path).await.get_text().contains(id), "{path}");
    }
    assert_eq!(
        publisher.collect_field("/staff/people", "active").await,
        [false]
    );
}

#[tokio::test]
async fn a_withdrawn_person_can_be_published_again() {
    let (_app, publisher) = start_with_publisher().await;
    let person = publisher.publish_person(json!({})).await;
    publisher
        .set_visibility("/staff/people", &person, false)
        .await;

    publisher
        .set_visibility("/staff/people", &person, true)
        .await;

    assert_eq!(
        publisher.collect_field("/people", "name").await,
        ["Sample Name"]
    );
}

#[tokio::test]
async fn an_edit_of_an_outdated_version_is_refused() {
    let (_app, publisher) = start_with_publisher().await;
    let person = publisher.publish_person(json!({})).await;
    let path = format_record_path("/staff/people", &person);
    let first_edit = merge_json(person.clone(), json!({"name": "First Edit"}));
    publisher.put(&path, &first_edit).await.expect_status(200);

    let response = publisher
        .put(&path, &merge_json(person, json!({"name": "Second Edit"})))
        .await;

    response.expect_problem(409, "versionConflict");
    assert_eq!(
        publisher.collect_field("/people?q=edit", "name").await,
        ["First Edit"]
    );
}

#[tokio::test]
async fn a_repeated_request_publishes_once() {
    let (_app, publisher) = start_with_publisher().await;
    let request = publisher.build_person(json!({"id": Uuid::new_v4()})).await;

    publisher
        .post("/staff/people", &request)
        .await
        .expect_status(201);
    publisher
        .post("/staff/people", &request)
        .await
        .expect_status(200);

    assert_eq!(publisher.collect_field("/people", "id").await.len(), 1);
}

#[tokio::test]
async fn each_invalid_field_is_named() {
    let (_app, publisher) = start_with_publisher().await;
    let cases = [
        ("ageOrDescription", json!(""), "required"),
        ("caseNumber", json!("1".repeat(51)), "tooLong"),
        ("dateReported", json!("2999-01-01"), "inFuture"),
        ("dateReported", json!("0025-01-01"), "outOfRange"),
        ("stationId", json!(Uuid::new_v4()), "notFound"),
        ("imageId", json!(Uuid::new_v4()), "notFound"),
    ];

    for (field, value, expected_code) in cases {
        let request = publisher.build_person(json!({field: value})).await;
        publisher
            .post("/staff/people", &request)
            .await
            .expect_field_error(field, expected_code);
    }
}
