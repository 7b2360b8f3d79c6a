use qapha_server::entities::staff::StaffRole;
use serde_json::{Value, json};
use tokio::process::Command;

use crate::support::{TestApp, TestClient, submissions::merge_json, wait_until};

/// Three stations in two provinces.
pub const STATION_COUNTS: &str = "\
Station,Province,Category,2023/24,2024/25
Karee,Gauteng,Murder,10,8
Marula,Gauteng,Murder,20,25
Protea,Limpopo,Murder,5,4
";

/// An app with a signed-in publisher, who imports as the console does.
pub struct TestPublisher {
    pub app: TestApp,
    pub client: TestClient,
}

impl TestPublisher {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let client = app.sign_in_as(StaffRole::Publisher).await;
        Self { app, client }
    }

    /// Returns the upload's path.
    pub async fn upload_file(&self, kind: &str, content: impl AsRef<[u8]>) -> String {
        let path = format!("/staff/imports?kind={kind}");
        let upload = self
            .client
            .post_file(&path, "table.csv", content.as_ref())
            .await
            .expect_json(201);
        format!("/staff/imports/{}", upload["id"].as_str().unwrap())
    }

    /// Returns the job once it has ended.
    pub async fn run_job(&self, upload_path: &str, overrides: Value) -> Value {
        let path = format!("{upload_path}/job");
        self.client
            .post(&path, &build_settings(overrides))
            .await
            .expect_status(202);
        let mut job = Value::Null;
        wait_until(async || {
            job = self.client.get(&path).await.expect_json(200);
            job["status"] != "running"
        })
        .await;
        job
    }

    /// Returns the report.
    pub async fn import_file(
        &self,
        kind: &str,
        content: impl AsRef<[u8]>,
        overrides: Value,
    ) -> Value {
        let job = self
            .run_job(&self.upload_file(kind, content).await, overrides)
            .await;
        assert_eq!(job["status"], "finished", "{job}");
        job["report"].clone()
    }

    pub async fn import_stations(&self, content: impl AsRef<[u8]>) -> Value {
        self.import_file("stations", content, json!({})).await
    }

    pub async fn import_stats(&self, content: impl AsRef<[u8]>) -> Value {
        self.import_file("stats", content, json!({})).await
    }

    pub async fn import_and_sum(&self, content: impl AsRef<[u8]>) -> Value {
        self.import_file("stats", content, json!({"sumStations": true}))
            .await
    }

    /// Returns the message of an import that must fail.
    pub async fn get_failure(&self, kind: &str, content: impl AsRef<[u8]>) -> String {
        let job = self
            .run_job(&self.upload_file(kind, content).await, json!({}))
            .await;
        assert_eq!(job["status"], "failed", "{job}");
        job["message"].as_str().unwrap().to_owned()
    }

    /// Returns `qapha-server import KIND FILE` for a file that holds `content`.
    pub fn create_command(&self, kind: &str, content: impl AsRef<[u8]>) -> Command {
        let path = self.app.directory.path().join("table");
        std::fs::write(&path, content).unwrap();
        let mut command = self
            .app
            .create_command(&["import", kind, path.to_str().unwrap()]);
        if kind == "stats" {
            command.args(["--source", "SAPS", "--published-at", "2025-08-29"]);
        }
        command
    }

    pub async fn read_audit_log(&self) -> Value {
        json!(self.app.list_audit_entries("").await)
    }

    /// Reads a public list as a citizen.
    pub async fn list_items(&self, path: &str) -> Vec<Value> {
        let page = self.app.create_client().get(path).await.expect_json(200);
        page["items"].as_array().unwrap().clone()
    }

    pub async fn list_names(&self, path: &str) -> Vec<Value> {
        self.list_items(path)
            .await
            .iter()
            .map(|item| item["name"].clone())
            .collect()
    }

    pub async fn list_counts(&self, level: &str, region: &str, category: &str) -> Vec<Value> {
        let query = [
            ("regionLevel", level),
            ("region", region),
            ("category", category),
        ];
        self.list_items(&format!(
            "/stats?{}",
            serde_urlencoded::to_string(query).unwrap()
        ))
        .await
    }

    /// Formats each count as `2024/25: 8` or `2024/25: 8 (sum)`.
    pub async fn get_series(&self, level: &str, region: &str, category: &str) -> Vec<String> {
        let format_count = |item: &Value| {
            let suffix = if item["isSum"] == true { " (sum)" } else { "" };
            format!(
                "{}: {}{suffix}",
                item["period"].as_str().unwrap(),
                item["count"]
            )
        };
        self.list_counts(level, region, category)
            .await
            .iter()
            .map(format_count)
            .collect()
    }

    pub async fn get_murders(&self, level: &str, region: &str) -> Vec<String> {
        self.get_series(level, region, "murder").await
    }
}

pub fn build_settings(overrides: Value) -> Value {
    let settings = json!({"dryRun": false, "skipInvalid": false, "source": "SAPS", "publishedAt": "2025-08-29"});
    merge_json(settings, overrides)
}

/// Returns the new, changed and unchanged counts of a report.
pub fn get_totals(report: &Value) -> [u64; 3] {
    ["newCount", "changedCount", "unchangedCount"].map(|field| report[field].as_u64().unwrap())
}

#[track_caller]
pub fn assert_contains(text: impl ToString, expected: &str) {
    let text = text.to_string();
    assert!(text.contains(expected), "{expected:?} is not in {text:?}");
}
