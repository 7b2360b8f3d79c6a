//! The client of the operator's push relay, which speaks gorush's HTTP format.

use std::time::Duration;

use reqwest::{Client, StatusCode, redirect};
use serde::Deserialize;
use url::Url;

use super::payload::{PushRequest, truncate_text};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// The relay answers only after APNs and FCM have answered for every token of the request.
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(120);
const MAX_ERROR_LENGTH: usize = 200;
const UNREGISTERED_TOKEN_ERRORS: [&str; 5] = [
    "BadDeviceToken",
    "Unregistered",
    "NotRegistered",
    "InvalidRegistration",
    "Requested entity was not found",
];

pub struct RelayClient {
    client: Client,
    push_url: String,
}

/// No variant holds the relay's URL, which may contain credentials.
#[derive(Debug, thiserror::Error)]
pub enum RelayError {
    #[error("cannot connect to the relay")]
    Connection,
    #[error("the relay responded with status {0}")]
    Status(StatusCode),
    #[error("the relay timed out or closed the connection")]
    NoResponse,
    #[error("the relay's response is not in gorush's format")]
    InvalidResponse,
}

impl RelayError {
    /// Whether the relay may have delivered the notifications despite the error.
    pub fn is_delivery_possible(&self) -> bool {
        match self {
            Self::Connection => false,
            Self::Status(status) => *status == StatusCode::GATEWAY_TIMEOUT,
            Self::NoResponse | Self::InvalidResponse => true,
        }
    }
}

impl From<reqwest::Error> for RelayError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_connect() || error.is_builder() {
            Self::Connection
        } else if error.is_decode() {
            Self::InvalidResponse
        } else {
            Self::NoResponse
        }
    }
}

/// The failed deliveries of a request that the relay accepted.
#[derive(Default)]
pub struct DeliveryReport {
    pub unregistered_tokens: Vec<String>,
    /// Failures for any other reason.
    pub failed_count: i64,
    /// The reason for the last failure in `failed_count`, without its token.
    pub last_error: Option<String>,
}

#[derive(Deserialize)]
struct PushResponse {
    logs: Option<Vec<LogEntry>>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct LogEntry {
    token: String,
    error: String,
}

impl RelayClient {
    pub fn new(base_url: &Url) -> Self {
        // Tokens go to the configured address only, not to a proxy or a redirect's target.
        let client = Client::builder()
            .no_proxy()
            .redirect(redirect::Policy::none())
            .connect_timeout(CONNECT_TIMEOUT)
            .timeout(RESPONSE_TIMEOUT)
            .build()
            .expect("the system's TLS library initialises");
        let push_url = format!("{}/api/push", base_url.as_str().trim_end_matches('/'));
        Self { client, push_url }
    }

    pub async fn send_request(
        &self,
        request: &PushRequest<'_>,
    ) -> Result<DeliveryReport, RelayError> {
        let response = self
            .client
            .post(&self.push_url)
            .json(request)
            .send()
            .await?;
        if !response.status().is_success() {
            return Err(RelayError::Status(response.status()));
        }
        Ok(response.json::<PushResponse>().await?.into())
    }
}

impl From<PushResponse> for DeliveryReport {
    fn from(response: PushResponse) -> Self {
        let mut report = Self::default();
        for LogEntry { token, error } in response.logs.unwrap_or_default() {
            if UNREGISTERED_TOKEN_ERRORS
                .iter()
                .any(|text| error.contains(text))
            {
                report.unregistered_tokens.push(token);
            } else if !error.is_empty() {
                report.failed_count += 1;
                report.last_error =
                    Some(truncate_text(&error.replace(&token, ""), MAX_ERROR_LENGTH));
            }
        }
        report
    }
}
