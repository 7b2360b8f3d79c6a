use chrono::{TimeDelta, Utc};
use image::GenericImageView;
use qapha_server::services::content::images::delete_unused_images;
use serde_json::{Value, json};

use super::fixtures::{format_record_path, start_with_publisher};
use crate::support::{TestClient, submissions::merge_json};

/// Returns the statuses of the image and of its thumbnail.
async fn get_statuses(client: &TestClient, collection: &str, image_id: &Value) -> [u16; 2] {
    let path = format!("{collection}/{}", image_id.as_str().unwrap());
    [
        client.get(&path).await.status,
        client.get(&format!("{path}/thumbnail")).await.status,
    ]
}

#[tokio::test]
async fn a_photo_is_served_scaled_down_with_a_thumbnail() {
    let (app, publisher) = start_with_publisher().await;
    let image_id = publisher.upload_image(900, 1200).await;
    let person = publisher.publish_person(json!({"imageId": image_id})).await;

    for (field, expected_size) in [("photoUrl", (750, 1000)), ("thumbnailUrl", (210, 280))] {
        let response = app
            .create_client()
            .get(person[field].as_str().unwrap())
            .await;
        assert_eq!(response.get_header("content-type"), "image/jpeg");
        assert_eq!(
            image::load_from_memory(&response.body)
                .unwrap()
                .dimensions(),
            expected_size
        );
    }
}

#[tokio::test]
async fn an_unpublished_upload_is_readable_by_staff_only() {
    let (_app, publisher) = start_with_publisher().await;

    let image_id = publisher.upload_image(30, 40).await;

    assert_eq!(
        get_statuses(&publisher, "/images", &image_id).await,
        [404; 2]
    );
    assert_eq!(
        get_statuses(&publisher, "/staff/images", &image_id).await,
        [200; 2]
    );
}

#[tokio::test]
async fn an_image_stops_answering_when_its_entry_is_withdrawn() {
    let (_app, publisher) = start_with_publisher().await;
    let person = publisher.publish_person(json!({})).await;
    let alert = publisher
        .publish_alert(json!({"imageId": publisher.upload_image(40, 30).await}))
        .await;

    for (collection, record) in [("/staff/people", person), ("/staff/alerts", alert)] {
        assert_eq!(
            get_statuses(&publisher, "/images", &record["imageId"]).await,
            [200; 2]
        );
        publisher.set_visibility(collection, &record, false).await;
        assert_eq!(
            get_statuses(&publisher, "/images", &record["imageId"]).await,
            [404; 2]
        );
    }
}

#[tokio::test]
async fn the_image_of_an_expired_alert_does_not_answer() {
    let (_app, publisher) = start_with_publisher().await;
    let image_id = publisher.upload_image(40, 30).await;

    publisher
        .publish_alert(json!({"imageId": image_id, "expiresAt": "2020-01-01T00:00:00Z"}))
        .await;

    assert_eq!(
        get_statuses(&publisher, "/images", &image_id).await,
        [404; 2]
    );
}

#[tokio::test]
async fn a_replaced_photo_stops_answering() {
    let (_app, publisher) = start_with_publisher().await;
    let person = publisher.publish_person(json!({})).await;

    let edit = merge_json(
        person.clone(),
        json!({"imageId": publisher.upload_image(30, 40).await}),
    );
    publisher
        .put(&format_record_path("/staff/people", &person), &edit)
        .await
        .expect_status(200);

    assert_eq!(
        get_statuses(&publisher, "/images", &person["imageId"]).await,
        [404; 2]
    );
}

#[tokio::test]
async fn cleanup_deletes_only_images_that_are_unused_after_a_day() {
    let (app, publisher) = start_with_publisher().await;
    let person = publisher.publish_person(json!({})).await;
    publisher.publish_alert(json!({"imageId": null})).await;
    let unused_id = publisher.upload_image(30, 40).await;

    for (hour_count, expected_status) in [(23, 200), (25, 404)] {
        let now = Utc::now() + TimeDelta::hours(hour_count);
        delete_unused_images(&app.state.database, now)
            .await
            .unwrap();
        assert_eq!(
            get_statuses(&publisher, "/staff/images", &unused_id).await,
            [expected_status; 2]
        );
    }
    assert_eq!(
        get_statuses(&publisher, "/images", &person["imageId"]).await,
        [200; 2]
    );
}
