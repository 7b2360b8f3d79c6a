//! Valid citizen requests. Each builder takes the fields that a test overrides.

use jpeg_encoder::{ColorType, Encoder};
use qapha_server::entities::{province::Province, stations::station};
use sea_orm::{EntityTrait, IntoActiveModel};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestResponse};

pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    let Value::Object(overrides) = overrides else {
        panic!("overrides must be a JSON object");
    };
    base.as_object_mut().unwrap().extend(overrides);
    base
}

pub fn build_tip_off(overrides: Value) -> Value {
    let tip_off = json!({
        "id": Uuid::new_v4(),
        "anonymous": true,
        "category": "drugs",
        "description": "Drugs are sold from the blue house on the corner.",
    });
    merge_json(tip_off, overrides)
}

/// `overrides` must hold the `stationId` of an existing station.
pub fn build_complaint(overrides: Value) -> Value {
    let complaint = json!({
        "id": Uuid::new_v4(),
        "incidentDate": "2025-06-01",
        "type": "delay",
        "description": "I waited four hours to open a case.",
        "name": "Thandi Example",
        "phone": "082 123 4567",
    });
    merge_json(complaint, overrides)
}

pub fn build_update(overrides: Value) -> Value {
    merge_json(
        json!({"id": Uuid::new_v4(), "body": "They are back tonight."}),
        overrides,
    )
}

pub fn create_jpeg(width: u16, height: u16) -> Vec<u8> {
    let pixels = vec![128; usize::from(width) * usize::from(height)];
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, 80)
        .encode(&pixels, width, height, ColorType::Luma)
        .unwrap();
    jpeg
}

pub fn get_submission_path(receipt: &Value) -> String {
    format!("/submissions/{}", receipt["id"].as_str().unwrap())
}

/// Returns a new app, a citizen, and the receipt of that citizen's tip-off.
pub async fn start_with_tip_off() -> (TestApp, TestClient, Value) {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let receipt = citizen.send_tip_off(json!({})).await;
    (app, citizen, receipt)
}

impl TestApp {
    /// Inserts one fixed station unless it exists, and returns `{stationId}` for a complaint.
    pub async fn insert_complaint_station(&self) -> Value {
        let station = station::Model {
            id: Uuid::from_u128(1),
            name: "Example Central".to_owned(),
            name_key: "example central".to_owned(),
            kind: station::StationKind::Station,
            province: Province::Gauteng,
            address: None,
            address_key: String::new(),
            lat: -26.2,
            lng: 28.0,
            phones: Default::default(),
            hours: None,
            services: Default::default(),
            has_victim_support: false,
            is_retired: false,
            updated_at: Default::default(),
        };
        let fields = json!({"stationId": station.id});
        station::Entity::insert(station.into_active_model())
            .on_conflict_do_nothing()
            .exec_without_returning(&self.state.database.writer)
            .await
            .unwrap();
        fields
    }
}

impl TestClient {
    pub async fn create_anonymous_session(&self) -> Value {
        self.post("/auth/anonymous", &json!({}))
            .await
            .expect_json(201)
    }

    pub fn with_session(&self, session: &Value) -> Self {
        let token = session["token"].as_str().unwrap();
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    /// Returns a copy with a fresh citizen token.
    pub async fn sign_in_anonymously(&self) -> Self {
        self.with_session(&self.create_anonymous_session().await)
    }

    /// Returns the receipt.
    pub async fn send_tip_off(&self, overrides: Value) -> Value {
        self.post("/tipoffs", &build_tip_off(overrides))
            .await
            .expect_json(201)
    }

    /// Returns the receipt.
    pub async fn send_complaint(&self, overrides: Value) -> Value {
        self.post("/complaints", &build_complaint(overrides))
            .await
            .expect_json(201)
    }

    pub async fn send_update(&self, receipt: &Value, overrides: Value) -> TestResponse {
        let path = format!("{}/messages", get_submission_path(receipt));
        self.post(&path, &build_update(overrides)).await
    }

    pub async fn read_submission(&self, receipt: &Value) -> Value {
        self.get(&get_submission_path(receipt))
            .await
            .expect_json(200)
    }

    pub async fn recover_submission(&self, receipt: &Value) -> TestResponse {
        self.post(
            "/recover",
            &json!({"ref": receipt["ref"], "pin": receipt["pin"]}),
        )
        .await
    }

    /// Uploads a small photo and returns its id.
    pub async fn upload_photo(&self) -> String {
        let response = self
            .post_file("/media", "photo.jpg", &create_jpeg(32, 24))
            .await;
        response.expect_json(201)["photoId"]
            .as_str()
            .unwrap()
            .to_owned()
    }
}
