//! deploy/nginx.conf under the real nginx, with only its addresses and paths replaced.

use std::{fs, net::TcpListener};

use qapha_server::services::photos::MAX_PHOTO_BYTES;
use serde_json::json;
use tokio::process::{Child, Command};

use super::rate_limit::{start_limited_app, write_as};
use crate::support::{
    TestApp, TestClient,
    process::{ServerProcess, create_network_client},
    staff::{STAFF_PASSWORD, StaffRole},
    submissions::create_jpeg,
    wait_until,
};

const CLIENT_ADDRESS: &str = "127.0.0.77";

struct Deployment {
    _nginx: Child,
    server: ServerProcess,
    port: u16,
    app: TestApp,
}

impl Deployment {
    async fn start(app: TestApp) -> Self {
        let server = ServerProcess::start(&app).await;
        let directory = app.directory.path().to_str().unwrap();
        create_certificate(directory).await;
        let port = TcpListener::bind("127.0.0.1:0")
            .unwrap()
            .local_addr()
            .unwrap()
            .port();
        let configuration = include_str!("../../../../deploy/nginx.conf")
            .replace("listen 443", &format!("listen 127.0.0.1:{port}"))
            .replace("listen [::]:443", "# listen")
            .replace("127.0.0.1:8080", &server.get_address())
            .replace("/etc/qapha/tls", directory)
            .replace("/var/lib/nginx", directory)
            .replace("/run", directory);
        fs::write(format!("{directory}/nginx.conf"), configuration).unwrap();
        let nginx = Command::new("nginx")
            .args(["-p", directory, "-c", "nginx.conf", "-e", "stderr"])
            .args(["-g", "daemon off; master_process off;"])
            .stderr(fs::File::create(format!("{directory}/nginx.log")).unwrap())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let deployment = Self {
            _nginx: nginx,
            server,
            port,
            app,
        };
        let client = deployment.create_client(CLIENT_ADDRESS);
        wait_until(async || client.get("/health").await.status == 200).await;
        deployment
    }

    fn create_client(&self, source_address: &str) -> TestClient {
        let certificate = fs::read(self.app.directory.path().join("fullchain.pem")).unwrap();
        let builder = reqwest::Client::builder()
            .tls_certs_only([reqwest::Certificate::from_pem(&certificate).unwrap()])
            .local_address(source_address.parse::<std::net::IpAddr>().unwrap());
        create_network_client(builder, format!("https://127.0.0.1:{}", self.port))
    }
}

async fn create_certificate(directory: &str) {
    let output = Command::new("openssl")
        .args([
            "req",
            "-x509",
            "-newkey",
            "rsa:2048",
            "-nodes",
            "-subj",
            "/CN=localhost",
        ])
        .args(["-addext", "subjectAltName=IP:127.0.0.1"])
        .args(["-keyout", "privkey.pem", "-out", "fullchain.pem"])
        .current_dir(directory)
        .output()
        .await
        .unwrap();
    assert!(output.status.success(), "{output:?}");
}

#[tokio::test]
#[ignore = "needs nginx and openssl"]
async fn the_largest_photo_passes_over_tls_without_a_temporary_file() {
    let deployment = Deployment::start(TestApp::start().await).await;
    // nginx would answer 500 if it tried to buffer a body in the missing directory.
    let body_directory = deployment.app.directory.path().join("body");
    fs::remove_dir(&body_directory).unwrap();
    fs::write(&body_directory, "").unwrap();
    let citizen = deployment
        .create_client(CLIENT_ADDRESS)
        .sign_in_anonymously()
        .await;
    let mut jpeg = create_jpeg(32, 24);
    jpeg.resize(MAX_PHOTO_BYTES, 0);

    let response = citizen.post_file("/media", "photo.jpg", &jpeg).await;

    response.expect_status(201);
    assert!(
        response
            .get_header("strict-transport-security")
            .starts_with("max-age=")
    );
}

#[tokio::test]
#[ignore = "needs nginx and openssl"]
async fn the_rate_limit_follows_the_real_address_and_not_a_forged_header() {
    let deployment = Deployment::start(start_limited_app("").await).await;
    let client = deployment.create_client(CLIENT_ADDRESS);
    let other_client = deployment.create_client("127.0.0.78");

    assert_eq!(write_as(&client, "203.0.113.1").await, 201);
    assert_eq!(write_as(&client, "203.0.113.2").await, 429);
    assert_eq!(write_as(&other_client, "203.0.113.1").await, 201);
}

#[tokio::test]
#[ignore = "needs nginx and openssl"]
async fn a_stopped_server_gives_503_and_no_log_holds_the_client_address() {
    let mut deployment = Deployment::start(TestApp::start().await).await;
    deployment.server.stop().await;

    let response = deployment
        .create_client(CLIENT_ADDRESS)
        .post("/tipoffs", &json!({}))
        .await;

    response.expect_problem(503, "unavailable");
    assert_eq!(response.get_header("retry-after"), "5");
    let nginx_log = fs::read_to_string(deployment.app.directory.path().join("nginx.log")).unwrap();
    for log in [nginx_log, deployment.server.read_log()] {
        assert!(!log.contains(CLIENT_ADDRESS), "{log}");
    }
}

#[tokio::test]
#[ignore = "needs nginx and openssl"]
async fn the_origin_check_receives_the_public_host_and_port() {
    let app = TestApp::start().await;
    let email = app.create_staff(StaffRole::Operator).await;
    let credentials = json!({"email": email, "password": STAFF_PASSWORD});
    let deployment = Deployment::start(app).await;
    let client = deployment
        .create_client(CLIENT_ADDRESS)
        .with_header("host", "qapha.test:8443");

    for (origin, expected_status) in [
        ("https://qapha.test:8443", 201),
        ("https://qapha.test", 403),
    ] {
        let response = client
            .with_header("origin", origin)
            .post("/staff/sessions", &credentials)
            .await;

        response.expect_status(expected_status);
    }
}
