//! A server whose push relay is answered by the test, one request at a time.

use axum::{Json, Router, http::StatusCode, routing::post};
use qapha_server::{entities::staff::StaffRole, services::push};
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};
use tokio::{
    net::TcpListener,
    sync::{mpsc, oneshot},
};

use crate::{
    content::fixtures::format_record_path,
    support::{TestApp, TestClient, submissions::merge_json, wait_until},
};

pub const TOPICS: [&str; 5] = ["protest", "event", "mission", "wanted", "general"];
pub const BATCH_SIZE: usize = 5_000;

pub fn build_profile(overrides: Value) -> Value {
    let profile = json!({
        "notificationsOn": true,
        "topics": TOPICS,
        "pushToken": "token-1",
        "pushPlatform": "android",
    });
    merge_json(profile, overrides)
}

/// Returns the client of the new profile's owner.
pub async fn create_profile(app: &TestApp, overrides: Value) -> TestClient {
    let citizen = app.create_citizen().await;
    citizen
        .put("/profile", &build_profile(overrides))
        .await
        .expect_status(200);
    citizen
}

pub struct RelayRequest {
    pub body: Value,
    responder: oneshot::Sender<(StatusCode, Json<Value>)>,
}

impl RelayRequest {
    pub fn get_tokens(&self) -> Vec<String> {
        let notifications = self.body["notifications"].as_array().unwrap();
        notifications
            .iter()
            .flat_map(|notification| notification["tokens"].as_array().unwrap())
            .map(|token| token.as_str().unwrap().to_owned())
            .collect()
    }

    /// Responds with 200. `logs` lists the failed deliveries.
    pub fn respond_with_logs(self, logs: Value) {
        let body = json!({"success": "ok", "counts": self.get_tokens().len(), "logs": logs});
        self.responder.send((StatusCode::OK, Json(body))).unwrap();
    }

    pub fn respond_with_status(self, status: StatusCode) {
        self.responder.send((status, Json(Value::Null))).unwrap();
    }
}

pub struct PushFixture {
    pub app: TestApp,
    pub publisher: TestClient,
    requests: mpsc::UnboundedReceiver<RelayRequest>,
}

impl PushFixture {
    pub async fn start() -> Self {
        let fixture = Self::start_without_worker().await;
        push::spawn_background_tasks(&fixture.app.state);
        fixture
    }

    pub async fn start_without_worker() -> Self {
        let (request_sender, requests) = mpsc::unbounded_channel();
        let handle_request = async move |Json(body)| {
            let (responder, response) = oneshot::channel();
            request_sender
                .send(RelayRequest { body, responder })
                .unwrap();
            response.await.map_err(|_| StatusCode::SERVICE_UNAVAILABLE)
        };
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let relay_url = format!("http://{}/relay", listener.local_addr().unwrap());
        let relay = Router::new().route("/relay/api/push", post(handle_request));
        tokio::spawn(axum::serve(listener, relay).into_future());

        let app = TestApp::builder()
            .with_variable("PUSH_RELAY_URL", &relay_url)
            .start()
            .await;
        let publisher = app.sign_in_as(StaffRole::Publisher).await;
        Self {
            app,
            publisher,
            requests,
        }
    }

    /// Inserts subscribers of every topic, with distinct tokens, on alternating platforms.
    pub async fn insert_profiles(&self, profile_count: usize) {
        let statement = format!(
            "WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series LIMIT {profile_count})
             INSERT INTO profile (id, notifications_on, topic_mask, push_platform, push_token, created_on)
             SELECT randomblob(32), 1, 31, iif(n % 2, 'ios', 'android'), 'token-' || n, date() FROM series"
        );
        self.app
            .state
            .database
            .writer
            .execute_unprepared(&statement)
            .await
            .unwrap();
    }

    /// Publishes an alert with a notification.
    pub async fn send_alert(&self, overrides: Value) -> Value {
        self.publisher
            .publish_alert(merge_json(json!({"notify": true}), overrides))
            .await
    }

    pub async fn edit_alert(&self, alert: &Value, changes: Value) {
        let path = format_record_path("/staff/alerts", alert);
        self.publisher
            .put(&path, &merge_json(alert.clone(), changes))
            .await
            .expect_status(200);
    }

    pub async fn get_progress(&self, alert: &Value) -> Value {
        let response = self
            .publisher
            .get(&format_record_path("/staff/alerts", alert))
            .await;
        response.expect_json(200)["push"].clone()
    }

    pub async fn receive_request(&mut self) -> RelayRequest {
        wait_until(async || !self.requests.is_empty()).await;
        self.requests.recv().await.unwrap()
    }

    /// Accepts every request until the send of `alert` has ended, and returns their tokens, sorted.
    pub async fn accept_remaining_requests(&mut self, alert: &Value) -> Vec<String> {
        let mut tokens = Vec::new();
        wait_until(async || {
            while let Ok(request) = self.requests.try_recv() {
                tokens.extend(request.get_tokens());
                request.respond_with_logs(json!([]));
            }
            self.get_progress(alert).await["status"] != "sending"
        })
        .await;
        tokens.sort();
        tokens
    }
}
