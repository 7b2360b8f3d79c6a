use serde_json::json;

use crate::support::{TestApp, TestClient};

/// Allows one write a minute from each address.
pub async fn start_limited_app(trusted_proxies: &str) -> TestApp {
    TestApp::builder()
        .with_variable("RATE_LIMIT_PER_MINUTE", "1")
        .with_variable("TRUSTED_PROXIES", trusted_proxies)
        .start()
        .await
}

/// Returns the status of a write with this `X-Forwarded-For` header.
pub async fn write_as(client: &TestClient, forwarded_for: &str) -> u16 {
    client
        .with_header("x-forwarded-for", forwarded_for)
        .post("/auth/anonymous", &json!({}))
        .await
        .status
}

async fn write_twice(trusted_proxies: &str, first_header: &str, second_header: &str) -> [u16; 2] {
    let app = start_limited_app(trusted_proxies).await;
    let client = app.create_client();
    [
        write_as(&client, first_header).await,
        write_as(&client, second_header).await,
    ]
}

#[tokio::test]
async fn a_write_over_the_limit_gets_retry_after() {
    let app = start_limited_app("").await;
    let citizen = app.create_citizen().await;

    let response = citizen.post("/tipoffs", &json!({})).await;

    response.expect_problem(429, "rateLimited");
    assert!((1..=60).contains(&response.get_header("retry-after").parse::<u32>().unwrap()));
}

#[tokio::test]
async fn reads_and_staff_routes_are_not_limited() {
    let app = start_limited_app("").await;
    let citizen = app.create_citizen().await;

    citizen.get("/health").await.expect_status(200);
    assert_ne!(
        citizen.post("/staff/sessions", &json!({})).await.status,
        429
    );
}

#[tokio::test]
async fn the_forwarding_header_of_an_untrusted_peer_is_ignored() {
    assert_eq!(
        write_twice("", "203.0.113.1", "203.0.113.2").await,
        [201, 429]
    );
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    assert_eq!(
        write_twice("127.0.0.1/32", "203.0.113.1", "203.0.113.2").await,
        [201, 201]
    );
}

#[tokio::test]
async fn an_entry_that_the_client_prepends_is_ignored() {
    let statuses = write_twice(
        "127.0.0.1/32",
        "192.0.2.1, 203.0.113.1",
        "192.0.2.2, 203.0.113.1",
    )
    .await;

    assert_eq!(statuses, [201, 429]);
}

#[tokio::test]
async fn one_ipv6_network_shares_a_limit() {
    assert_eq!(
        write_twice("127.0.0.1/32", "2001:db8::1", "2001:db8::2").await,
        [201, 429]
    );
}
