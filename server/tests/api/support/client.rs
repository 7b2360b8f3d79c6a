use std::net::SocketAddr;

use axum::{
    Router,
    body::{Body, Bytes, to_bytes},
    extract::ConnectInfo,
    http::{HeaderMap, Request},
};
use serde_json::Value;
use tower::ServiceExt;

/// Sends requests to the router in this process, as if from 127.0.0.1 to `localhost`.
#[derive(Clone)]
pub struct TestClient {
    router: Router,
    headers: HeaderMap,
}

impl TestClient {
    pub fn new(router: Router) -> Self {
        Self {
            router,
            headers: HeaderMap::new(),
        }
        .with_header("host", "localhost")
    }

    /// Returns a copy that sends this header with every request.
    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send_request("GET", path, Body::empty()).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send_request("DELETE", path, Body::empty()).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        self.send_json("POST", path, body).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        self.send_json("PUT", path, body).await
    }

    pub async fn send_json(&self, method: &str, path: &str, body: &Value) -> TestResponse {
        self.with_header("content-type", "application/json")
            .send_request(method, path, body.to_string())
            .await
    }

    /// Posts `content` as the multipart part `file`.
    pub async fn post_file(&self, path: &str, file_name: &str, content: &[u8]) -> TestResponse {
        const BOUNDARY: &str = "f3a1c07e5b9d4e62";
        let head = format!(
            "--{BOUNDARY}\r\n\
             Content-Disposition: form-data; name=\"file\"; filename=\"{file_name}\"\r\n\r\n"
        );
        let tail = format!("\r\n--{BOUNDARY}--\r\n");
        self.with_header(
            "content-type",
            &format!("multipart/form-data; boundary={BOUNDARY}"),
        )
        .send_request(
            "POST",
            path,
            [head.as_bytes(), content, tail.as_bytes()].concat(),
        )
        .await
    }

    pub async fn send_request(
        &self,
        method: &str,
        path: &str,
        body: impl Into<Body>,
    ) -> TestResponse {
        let mut request = Request::builder()
            .method(method)
            .uri(path)
            .extension(ConnectInfo(SocketAddr::from(([127, 0, 0, 1], 50_000))))
            .body(body.into())
            .unwrap();
        *request.headers_mut() = self.headers.clone();
        let (parts, body) = self
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        TestResponse {
            status: parts.status.as_u16(),
            headers: parts.headers,
            body: to_bytes(body, usize::MAX).await.unwrap(),
        }
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) {
        assert_eq!(self.status, expected_status, "body: {}", self.get_text());
    }

    #[track_caller]
    pub fn expect_json(&self, expected_status: u16) -> Value {
        self.expect_status(expected_status);
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn expect_problem(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.expect_json(expected_status)["code"], expected_code);
        assert_eq!(self.get_header("content-type"), "application/problem+json");
    }

    #[track_caller]
    pub fn expect_field_error(&self, field: &str, expected_code: &str) {
        let problem = self.expect_json(422);
        assert_eq!(problem["fieldErrors"][field], expected_code, "{problem}");
    }
}

pub fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status == status)
        .count()
}
