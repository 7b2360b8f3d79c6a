use std::time::Duration;

use futures_util::future::join_all;
use qapha_server::state::AppState;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};
use tokio::sync::Notify;

use crate::support::{
    TestApp, TestClient, TestResponse,
    process::{NO_RESPONSE, ServerProcess},
    submissions::{build_tip_off, create_jpeg},
};

const KILL_COUNT: usize = 100;
const PHONE_COUNT: usize = 4;

/// Follows the app's queue: an unanswered tip-off is sent again unchanged, with the same token.
#[derive(Default)]
struct Phone {
    pending: Option<PendingTipOff>,
    receipts: Vec<Value>,
}

struct PendingTipOff {
    session: Value,
    body: Value,
}

/// Returns `None` if the server died before it responded.
fn parse_response(response: TestResponse) -> Option<Value> {
    assert!(
        matches!(response.status, 200 | 201 | NO_RESPONSE),
        "{response:?}"
    );
    (response.status != NO_RESPONSE).then(|| response.expect_json(response.status))
}

impl Phone {
    async fn send_until_disconnected(&mut self, client: &TestClient, acknowledgement: &Notify) {
        while self.send_next_tip_off(client).await.is_some() {
            acknowledgement.notify_one();
        }
    }

    async fn send_next_tip_off(&mut self, client: &TestClient) -> Option<()> {
        if self.pending.is_none() {
            let session = parse_response(client.post("/auth/anonymous", &json!({})).await)?;
            let citizen = client.with_session(&session);
            let upload = parse_response(
                citizen
                    .post_file("/media", "photo.jpg", &create_jpeg(64, 48))
                    .await,
            )?;
            let body = build_tip_off(json!({"photoIds": [upload["photoId"]]}));
            self.pending = Some(PendingTipOff { session, body });
        }
        let pending = self.pending.as_ref()?;
        let response = client
            .with_session(&pending.session)
            .post("/tipoffs", &pending.body)
            .await;
        self.receipts.push(parse_response(response)?);
        self.pending = None;
        Some(())
    }

    async fn verify_receipts(&self, client: &TestClient) {
        let citizen = client.sign_in_anonymously().await;
        for receipt in &self.receipts {
            let tip_off = citizen.recover_submission(receipt).await.expect_json(200);
            assert_eq!(tip_off["id"], receipt["id"]);
            let photo_id = tip_off["photoIds"][0].as_str().unwrap();
            citizen
                .get(&format!("/media/{photo_id}"))
                .await
                .expect_status(200);
        }
    }
}

#[tokio::test]
#[ignore = "takes about a minute"]
async fn every_acknowledged_tip_off_survives_100_kills_exactly_once() {
    let mut app = TestApp::start().await;
    let mut phones: [Phone; PHONE_COUNT] = Default::default();
    let mut generator = StdRng::seed_from_u64(1);

    for _ in 0..KILL_COUNT {
        let mut server = ServerProcess::start(&app).await;
        let client = server.create_client();
        let acknowledgement = Notify::new();
        let traffic = join_all(
            phones
                .iter_mut()
                .map(|phone| phone.send_until_disconnected(&client, &acknowledgement)),
        );
        tokio::join!(traffic, async {
            // The other phones commit at about the time of the first acknowledgement.
            acknowledgement.notified().await;
            tokio::time::sleep(Duration::from_millis(generator.random_range(0..40))).await;
            server.child.kill().await.unwrap();
        });
    }

    let server = ServerProcess::start(&app).await;
    let client = server.create_client();
    for phone in &mut phones {
        phone.send_next_tip_off(&client).await.unwrap();
    }
    join_all(phones.iter().map(|phone| phone.verify_receipts(&client))).await;
    let receipt_count: usize = phones.iter().map(|phone| phone.receipts.len()).sum();
    println!("{receipt_count} tip-offs were acknowledged");
    assert!(receipt_count > KILL_COUNT);
    app.state = AppState::new(app.state.config.clone()).await.unwrap();
    assert_eq!(app.count_rows("submission").await, receipt_count);
    assert_eq!(app.query_texts("PRAGMA integrity_check").await, ["ok"]);
}
