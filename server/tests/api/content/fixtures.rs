//! Valid publisher requests. Each builder takes the fields that a test overrides.

use serde_json::{Value, json};
use uuid::Uuid;

use qapha_server::entities::staff::StaffRole;

use crate::support::{
    TestApp, TestClient,
    submissions::{create_jpeg, merge_json},
};

pub async fn start_with_publisher() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let publisher = app.sign_in_as(StaffRole::Publisher).await;
    (app, publisher)
}

pub fn build_alert(overrides: Value) -> Value {
    let alert = json!({
        "module": "alert",
        "type": "general",
        "title": "Road closed",
        "body": "The N1 is closed at Midrand.",
        "notify": false,
    });
    merge_json(alert, overrides)
}

/// Returns the path of `record` in `collection`, such as `/staff/alerts`.
pub fn format_record_path(collection: &str, record: &Value) -> String {
    format!("{collection}/{}", record["id"].as_str().unwrap())
}

impl TestClient {
    pub async fn publish_alert(&self, overrides: Value) -> Value {
        self.post("/staff/alerts", &build_alert(overrides))
            .await
            .expect_json(201)
    }

    /// Returns the image's id.
    pub async fn upload_image(&self, width: u16, height: u16) -> Value {
        let response = self
            .post_file("/staff/images", "image.jpg", &create_jpeg(width, height))
            .await;
        response.expect_json(201)["imageId"].take()
    }

    /// Creates the station and the photo to which the returned request refers.
    pub async fn build_person(&self, overrides: Value) -> Value {
        let station = json!({
            "name": format!("Station {}", Uuid::new_v4()),
            "kind": "station",
            "province": "GP",
            "lat": -26.19,
            "lng": 28.05,
            "phones": ["011 488 6511"],
            "services": [],
            "hasVictimSupport": false,
        });
        let station = self
            .post("/staff/stations", &station)
            .await
            .expect_json(201);
        let person = json!({
            "kind": "missing",
            "name": "Sample Name",
            "ageOrDescription": "16, blue school blazer",
            "imageId": self.upload_image(30, 40).await,
            "dateReported": "2025-01-05",
            "stationId": station["id"],
            "caseNumber": "CAS 41/01/2025",
            "province": "GP",
        });
        merge_json(person, overrides)
    }

    pub async fn publish_person(&self, overrides: Value) -> Value {
        self.post("/staff/people", &self.build_person(overrides).await)
            .await
            .expect_json(201)
    }

    pub async fn set_visibility(&self, collection: &str, record: &Value, active: bool) {
        let path = format!("{}/visibility", format_record_path(collection, record));
        self.put(&path, &json!({"active": active}))
            .await
            .expect_status(200);
    }

    /// Returns `field` of each item on every page of the list at `path`.
    pub async fn collect_field(&self, path: &str, field: &str) -> Vec<Value> {
        let separator = if path.contains('?') { '&' } else { '?' };
        let mut values = Vec::new();
        let mut page_path = path.to_owned();
        loop {
            let page = self.get(&page_path).await.expect_json(200);
            values.extend(
                page["items"]
                    .as_array()
                    .unwrap()
                    .iter()
                    .map(|item| item[field].clone()),
            );
            match page["nextCursor"].as_str() {
                Some(cursor) => page_path = format!("{path}{separator}cursor={cursor}"),
                None => return values,
            }
        }
    }
}
