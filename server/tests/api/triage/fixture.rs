//! A `record` is any JSON that holds a submission's `id` and `ref`, such as its receipt.

use chrono::{DateTime, Utc};
use qapha_server::entities::submissions::submission;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, sea_query::Expr};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestApp, TestClient, TestResponse,
    staff::StaffRole,
    submissions::{get_submission_path, merge_json},
};

pub struct Fixture {
    pub app: TestApp,
    pub citizen: TestClient,
    pub admin: TestClient,
}

impl Fixture {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        Self {
            citizen: app.create_citizen().await,
            admin: app.sign_in_as(StaffRole::Admin).await,
            app,
        }
    }

    pub async fn start_with_tip_off() -> (Self, Value) {
        let fixture = Self::start().await;
        let tip_off = fixture.send_tip_off("drugs").await;
        (fixture, tip_off)
    }

    pub async fn send_tip_off(&self, category: &str) -> Value {
        self.citizen
            .send_tip_off(json!({"category": category}))
            .await
    }

    pub async fn send_complaint(&self) -> Value {
        let station = self.app.insert_complaint_station().await;
        self.citizen.send_complaint(station).await
    }

    pub async fn send_update(&self, record: &Value, body: &str) {
        self.citizen
            .send_update(record, json!({"body": body}))
            .await
            .expect_status(201);
    }

    /// Appends `count` updates to the only submission, faster than `send_update` would.
    pub async fn insert_updates(&self, count: usize) {
        let insertion = format!(
            "WITH RECURSIVE series(n) AS (
                SELECT count(*) FROM submission_message
                UNION ALL SELECT n + 1 FROM series LIMIT {count})
            INSERT INTO submission_message (submission_key, position, created_at, id, author, body)
            SELECT key, n, created_at, randomblob(16), 'citizen', 'Update ' || n
            FROM series, submission"
        );
        self.app.execute_sql(&insertion).await;
    }

    pub async fn set_time(&self, record: &Value, column: submission::Column, time: DateTime<Utc>) {
        submission::Entity::update_many()
            .col_expr(column, Expr::value(time))
            .filter(submission::Column::Reference.eq(get_ref(record)))
            .exec(&self.app.state.database.writer)
            .await
            .unwrap();
    }
}

pub fn get_ref(record: &Value) -> &str {
    record["ref"].as_str().unwrap()
}

pub fn format_staff_path(record: &Value, suffix: &str) -> String {
    format!("/staff{}{suffix}", get_submission_path(record))
}

impl TestClient {
    pub async fn read_detail(&self, record: &Value) -> Value {
        self.get(&format_staff_path(record, ""))
            .await
            .expect_json(200)
    }

    pub async fn read_inbox_summary(&self) -> Value {
        self.get("/staff/inbox").await.expect_json(200)
    }

    /// Returns the refs on every page.
    pub async fn list_refs(&self, query: &str) -> Vec<Value> {
        self.collect_field(&format!("/staff/submissions?{query}"), "ref")
            .await
    }

    /// Sends `fields` to an operation such as `PUT /status`, by default with a new `id` and the
    /// submission's current `version`.
    pub async fn send_change(
        &self,
        record: &Value,
        operation: &str,
        fields: Value,
    ) -> TestResponse {
        let version = match fields.get("version") {
            Some(version) => version.clone(),
            None => self.read_detail(record).await["version"].take(),
        };
        let body = merge_json(json!({"id": Uuid::new_v4(), "version": version}), fields);
        let (method, suffix) = operation.split_once(' ').unwrap();
        self.send_json(method, &format_staff_path(record, suffix), &body)
            .await
    }

    /// Like `send_change`, but expects success and returns the submission.
    pub async fn apply_change(&self, record: &Value, operation: &str, fields: Value) -> Value {
        self.send_change(record, operation, fields)
            .await
            .expect_json(200)
    }

    pub async fn close_submission(&self, record: &Value) -> Value {
        let fields = json!({"status": "Closed", "closeReason": "actioned"});
        self.apply_change(record, "PUT /status", fields).await
    }

    pub async fn claim_submission(&self, record: &Value) -> Value {
        let fields = json!({"assigneeId": self.read_session().await["id"]});
        self.apply_change(record, "PUT /assignee", fields).await
    }
}

/// A valid request for each operation that checks the submission's version.
pub fn list_versioned_changes() -> [(&'static str, Value); 7] {
    [
        ("PUT /status", json!({"status": "Received"})),
        ("PUT /assignee", json!({})),
        ("PUT /priority", json!({"priority": "low"})),
        ("PUT /duplicate-of", json!({})),
        ("PUT /legal-hold", json!({"legalHold": true})),
        ("POST /replies", json!({"body": "Thank you."})),
        ("POST /referrals", build_referral(json!({}))),
    ]
}

pub fn build_referral(overrides: Value) -> Value {
    let referral =
        json!({"destination": "Hillbrow detectives", "summary": "Drug sales.", "photoIds": []});
    merge_json(referral, overrides)
}
