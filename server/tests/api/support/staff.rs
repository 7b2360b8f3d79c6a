//! Staff accounts and their clients.

pub use qapha_server::entities::staff::StaffRole;
use qapha_server::{dto::staff::NewStaffMember, services::staff::members::create_member};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestResponse};

pub const STAFF_PASSWORD: &str = "correct horse battery staple";

impl TestApp {
    /// Creates an account with `STAFF_PASSWORD`, named like "Test Operator", and returns its e-mail.
    pub async fn create_staff(&self, role: StaffRole) -> String {
        let input = NewStaffMember {
            email: format!("{}@qapha.test", Uuid::new_v4()),
            name: format!("Test {role:?}"),
            role,
        };
        let member = create_member(&self.state, None, input, STAFF_PASSWORD).await;
        member.unwrap().email
    }

    /// A client with the session of a new account.
    pub async fn sign_in_as(&self, role: StaffRole) -> TestClient {
        let email = self.create_staff(role).await;
        self.sign_in(&email, STAFF_PASSWORD).await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> TestClient {
        let response = self.attempt_sign_in(email, password).await;
        response.expect_status(201);
        let cookie = response.get_header("set-cookie").split(';').next().unwrap();
        self.create_client().with_header("cookie", cookie)
    }

    pub async fn attempt_sign_in(&self, email: &str, password: &str) -> TestResponse {
        let credentials = json!({"email": email, "password": password});
        self.create_client()
            .post("/staff/sessions", &credentials)
            .await
    }

    /// Returns the audit entries that match `query`, such as `action=replySent`, newest first.
    pub async fn list_audit_entries(&self, query: &str) -> Vec<Value> {
        let admin = self.sign_in_as(StaffRole::Admin).await;
        let page = admin.get(&format!("/staff/audit?{query}")).await;
        page.expect_json(200)["items"].as_array().unwrap().clone()
    }
}

impl TestClient {
    pub async fn read_session(&self) -> Value {
        self.get("/staff/sessions/current").await.expect_json(200)
    }

    /// `member` is a session or a staff member.
    pub async fn change_member(&self, member: &Value, fields: Value) -> TestResponse {
        let path = format!("/staff/members/{}", member["id"].as_str().unwrap());
        self.put(&path, &fields).await
    }

    /// Returns the temporary password.
    pub async fn reset_member(&self, member: &Value) -> String {
        let path = format!("/staff/members/{}/reset", member["id"].as_str().unwrap());
        let login = self.post(&path, &json!({})).await.expect_json(200);
        login["temporaryPassword"].as_str().unwrap().to_owned()
    }
}

pub fn pluck_field(items: &[Value], field: &str) -> Vec<Value> {
    items.iter().map(|item| item[field].clone()).collect()
}
