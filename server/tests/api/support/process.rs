//! The real binary on a loopback port, for tests of sockets, signals and logs.

use std::{fs, path::PathBuf, process::ExitStatus};

use axum::{
    Router,
    body::to_bytes,
    extract::Request,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use rustix::process::{Pid, Signal, kill_process};
use tokio::process::{Child, Command};
use uuid::Uuid;

use super::{TestApp, TestClient, wait_until};

/// The status that a client reports when the connection failed.
pub const NO_RESPONSE: u16 = 599;

pub struct ServerProcess {
    pub child: Child,
    log_path: PathBuf,
}

impl ServerProcess {
    pub async fn start(app: &TestApp) -> Self {
        Self::start_command(app, &mut app.create_command(&["serve"])).await
    }

    /// Closes `app`'s own connections first, so that the process alone has the database open.
    pub async fn start_command(app: &TestApp, command: &mut Command) -> Self {
        app.state.shut_down().await.unwrap();
        let log_path = app.directory.path().join(format!("{}.log", Uuid::new_v4()));
        let child = command
            .env("RUST_LOG", "trace")
            .stderr(fs::File::create(&log_path).unwrap())
            .spawn()
            .unwrap();
        let mut server = Self { child, log_path };
        wait_until(async || {
            let log = server.read_log();
            assert!(
                server.child.try_wait().unwrap().is_none(),
                "the server exited: {log}"
            );
            log.contains("listening on")
        })
        .await;
        server
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_path).unwrap()
    }

    /// Returns the `host:port` that the log announces after `label`.
    pub fn get_logged_address(&self, label: &str) -> String {
        let log = self.read_log();
        let (_, rest) = log.split_once(&format!("{label} on http://")).unwrap();
        rest.split(['/', '\n']).next().unwrap().to_owned()
    }

    pub fn get_address(&self) -> String {
        self.get_logged_address("listening")
    }

    pub fn create_client(&self) -> TestClient {
        create_network_client(
            reqwest::Client::builder(),
            format!("http://{}", self.get_address()),
        )
    }

    pub fn get_pid(&self) -> Pid {
        Pid::from_raw(self.child.id().unwrap() as i32).unwrap()
    }

    pub fn send_sigterm(&self) {
        kill_process(self.get_pid(), Signal::TERM).unwrap();
    }

    pub async fn stop(&mut self) -> ExitStatus {
        self.send_sigterm();
        self.child.wait().await.unwrap()
    }
}

/// A `TestClient` whose requests travel over a socket to `base_url`.
pub fn create_network_client(builder: reqwest::ClientBuilder, base_url: String) -> TestClient {
    let client = builder.no_proxy().build().unwrap();
    TestClient::new(Router::new().fallback(async move |request: Request| {
        forward_request(&client, &base_url, request)
            .await
            .map_err(|_| StatusCode::from_u16(NO_RESPONSE).unwrap())
    }))
}

async fn forward_request(
    client: &reqwest::Client,
    base_url: &str,
    request: Request,
) -> reqwest::Result<Response> {
    let (parts, body) = request.into_parts();
    let response = client
        .request(parts.method, format!("{base_url}{}", parts.uri))
        .headers(parts.headers)
        .body(to_bytes(body, usize::MAX).await.unwrap())
        .send()
        .await?;
    Ok((
        response.status(),
        response.headers().clone(),
        response.bytes().await?,
    )
        .into_response())
}
