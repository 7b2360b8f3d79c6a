use chrono::Utc;
use futures_util::future::join_all;
use serde_json::{Value, json};
use totp_rs::Totp;

use crate::support::{
    TestApp, TestClient, TestResponse,
    staff::{STAFF_PASSWORD, StaffRole},
};

struct Enrolment {
    app: TestApp,
    email: String,
    client: TestClient,
    authenticator: Totp,
}

impl Enrolment {
    /// An empty `STAFF_TOTP_REQUIRED` selects the default.
    async fn begin() -> Self {
        let app = TestApp::builder()
            .with_variable("STAFF_TOTP_REQUIRED", "")
            .start()
            .await;
        let email = app.create_staff(StaffRole::Admin).await;
        let client = app.sign_in(&email, STAFF_PASSWORD).await;
        let response = client
            .post("/staff/account/totp-enrolment", &json!({}))
            .await;
        let url = response.expect_json(200)["otpauthUrl"].take();
        let authenticator = Totp::from_url(url.as_str().unwrap()).unwrap();
        Self {
            app,
            email,
            client,
            authenticator,
        }
    }

    fn generate_code(&self, offset_seconds: i64) -> String {
        let time = Utc::now().timestamp() + offset_seconds;
        self.authenticator
            .generate(time.cast_unsigned())
            .to_string()
    }

    async fn send_confirmation(&self, code: &str) -> TestResponse {
        self.client
            .post("/staff/account/totp", &json!({"code": code}))
            .await
    }

    /// Returns the recovery codes.
    async fn confirm(&self) -> Vec<String> {
        let response = self.send_confirmation(&self.generate_code(0)).await;
        serde_json::from_value(response.expect_json(200)["codes"].take()).unwrap()
    }

    async fn sign_in_with(&self, code: impl Into<Value>) -> TestResponse {
        let body =
            json!({"email": self.email, "password": STAFF_PASSWORD, "totpCode": code.into()});
        self.app
            .create_client()
            .post("/staff/sessions", &body)
            .await
    }
}

#[tokio::test]
async fn enrolment_is_required_by_default() {
    let enrolment = Enrolment::begin().await;
    assert_eq!(
        enrolment.client.read_session().await["pendingStep"],
        "totpEnrolment"
    );

    enrolment.confirm().await;

    enrolment
        .client
        .get("/staff/inbox")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn an_outdated_code_does_not_confirm_the_enrolment() {
    let enrolment = Enrolment::begin().await;

    let response = enrolment
        .send_confirmation(&enrolment.generate_code(-90))
        .await;

    response.expect_field_error("code", "invalid");
}

#[tokio::test]
async fn enrolment_ends_the_sessions_that_had_only_the_password() {
    let enrolment = Enrolment::begin().await;
    let other_session = enrolment
        .app
        .sign_in(&enrolment.email, STAFF_PASSWORD)
        .await;

    enrolment.confirm().await;

    other_session.get("/staff/inbox").await.expect_status(401);
}

#[tokio::test]
async fn a_session_cannot_replace_a_confirmed_secret() {
    let enrolment = Enrolment::begin().await;
    enrolment.confirm().await;

    let response = enrolment
        .client
        .post("/staff/account/totp-enrolment", &json!({}))
        .await;

    response.expect_problem(409, "totpAlreadyEnrolled");
}

#[tokio::test]
async fn the_password_alone_does_not_sign_in() {
    let enrolment = Enrolment::begin().await;
    enrolment.confirm().await;

    enrolment
        .sign_in_with(Value::Null)
        .await
        .expect_problem(401, "totpRequired");
}

#[tokio::test]
async fn concurrent_uses_of_one_code_open_one_session() {
    let enrolment = Enrolment::begin().await;
    enrolment.confirm().await;
    let code = enrolment.generate_code(30);

    let responses = join_all((0..3).map(|_| enrolment.sign_in_with(code.as_str()))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 401, 401]);
}

#[tokio::test]
async fn the_confirmation_code_cannot_sign_in() {
    let enrolment = Enrolment::begin().await;
    let code = enrolment.generate_code(0);
    enrolment.send_confirmation(&code).await.expect_status(200);

    enrolment
        .sign_in_with(code)
        .await
        .expect_problem(401, "invalidTotpCode");
}

#[tokio::test]
async fn wrong_codes_are_throttled() {
    let enrolment = Enrolment::begin().await;
    enrolment.confirm().await;

    join_all((0..5).map(|_| enrolment.sign_in_with("wrong"))).await;

    enrolment
        .sign_in_with(enrolment.generate_code(30))
        .await
        .expect_status(429);
}

#[tokio::test]
async fn a_recovery_code_signs_in_once() {
    let enrolment = Enrolment::begin().await;
    let code = enrolment.confirm().await.remove(3);

    let first = enrolment
        .sign_in_with(code.to_uppercase().replace('-', " "))
        .await;
    let second = enrolment.sign_in_with(code).await;

    assert_eq!(first.expect_json(201)["recoveryCodeCount"], 9);
    second.expect_problem(401, "invalidTotpCode");
}

#[tokio::test]
async fn new_recovery_codes_replace_the_old_ones() {
    let enrolment = Enrolment::begin().await;
    let old_code = enrolment.confirm().await.remove(0);

    let body = json!({"currentPassword": STAFF_PASSWORD});
    let response = enrolment
        .client
        .post("/staff/account/recovery-codes", &body)
        .await;

    let new_code = response.expect_json(200)["codes"][0].take();
    enrolment.sign_in_with(old_code).await.expect_status(401);
    enrolment.sign_in_with(new_code).await.expect_status(201);
}

#[tokio::test]
async fn a_reset_removes_the_second_factor() {
    let enrolment = Enrolment::begin().await;
    enrolment.confirm().await;
    let admin = &enrolment.client;

    let password = admin.reset_member(&admin.read_session().await).await;

    let session = enrolment
        .app
        .sign_in(&enrolment.email, &password)
        .await
        .read_session()
        .await;
    assert_eq!(session["hasTotp"], false);
    assert_eq!(session["recoveryCodeCount"], 0);
}
