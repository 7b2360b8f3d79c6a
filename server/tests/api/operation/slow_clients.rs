use std::time::Duration;

use qapha_server::services::photos::MAX_PHOTO_BYTES;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
    time::{interval, timeout},
};

use crate::support::{TestApp, process::ServerProcess, submissions::create_jpeg};

const MULTIPART_TYPE: &str = "multipart/form-data; boundary=f3a1c07e";

async fn start_with_short_timeout() -> (TestApp, ServerProcess) {
    let app = TestApp::builder()
        .with_variable("CLIENT_TIMEOUT_SECONDS", "3")
        .start()
        .await;
    let server = ServerProcess::start(&app).await;
    (app, server)
}

/// Sends the head of a citizen's POST, and returns once the server waits for the body.
pub async fn begin_request(
    server: &ServerProcess,
    path: &str,
    content_type: &str,
    body_length: usize,
) -> TcpStream {
    let session = server.create_client().create_anonymous_session().await;
    let head = format!(
        "POST {path} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\nExpect: 100-continue\r\n\
         Authorization: Bearer {}\r\nContent-Type: {content_type}\r\n\
         Content-Length: {body_length}\r\n\r\n",
        session["token"].as_str().unwrap()
    );
    let mut stream = TcpStream::connect(server.get_address()).await.unwrap();
    stream.write_all(head.as_bytes()).await.unwrap();
    let mut interim_response = [0; 25];
    stream.read_exact(&mut interim_response).await.unwrap();
    assert_eq!(&interim_response, b"HTTP/1.1 100 Continue\r\n\r\n");
    stream
}

pub async fn read_until_closed(mut stream: impl AsyncReadExt + Unpin) -> String {
    let mut response = String::new();
    timeout(
        Duration::from_secs(60),
        stream.read_to_string(&mut response),
    )
    .await
    .expect("the server did not close the connection within 60 s")
    .unwrap();
    response
}

fn build_photo_body(photo_length: usize) -> Vec<u8> {
    let mut jpeg = create_jpeg(32, 24);
    jpeg.resize(photo_length, 0);
    let head = b"--f3a1c07e\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
    [head, &jpeg[..], b"\r\n--f3a1c07e--\r\n"].concat()
}

#[tokio::test]
async fn unfinished_headers_are_cut_off() {
    let (_app, server) = start_with_short_timeout().await;
    let mut stream = TcpStream::connect(server.get_address()).await.unwrap();

    stream
        .write_all(b"GET /health HTTP/1.1\r\nHost: loc")
        .await
        .unwrap();

    assert_eq!(read_until_closed(stream).await, "");
}

#[tokio::test]
async fn oversized_headers_are_refused() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app).await;

    let client = server
        .create_client()
        .with_header("x-padding", &"a".repeat(100_000));

    client.get("/health").await.expect_status(431);
}

#[tokio::test]
async fn a_stalled_body_gets_408() {
    let (_app, server) = start_with_short_timeout().await;
    let body = build_photo_body(300_000);
    let mut stream = begin_request(&server, "/media", MULTIPART_TYPE, body.len()).await;

    stream.write_all(&body[..200_000]).await.unwrap();

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 408"));
}

#[tokio::test]
async fn a_body_below_the_minimum_rate_gets_408() {
    let (_app, server) = start_with_short_timeout().await;
    let (reader, mut writer) = begin_request(&server, "/tipoffs", "application/json", 100_000)
        .await
        .into_split();

    tokio::spawn(async move {
        let mut ticks = interval(Duration::from_millis(100));
        while writer.write_all(b" ").await.is_ok() {
            ticks.tick().await;
        }
    });

    assert!(read_until_closed(reader).await.starts_with("HTTP/1.1 408"));
}

#[tokio::test]
async fn a_300_kb_photo_at_100_kbit_per_second_is_accepted() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app).await;
    let body = build_photo_body(300_000);
    let mut stream = begin_request(&server, "/media", MULTIPART_TYPE, body.len()).await;

    let mut ticks = interval(Duration::from_millis(100));
    for chunk in body.chunks(1250) {
        ticks.tick().await;
        stream.write_all(chunk).await.unwrap();
    }

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 201"));
}

#[tokio::test]
async fn a_client_that_sends_a_whole_oversized_photo_still_receives_the_413() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app).await;
    let body = build_photo_body(2 * MAX_PHOTO_BYTES);
    let mut stream = begin_request(&server, "/media", MULTIPART_TYPE, body.len()).await;

    stream.write_all(&body).await.unwrap();

    assert!(read_until_closed(stream).await.starts_with("HTTP/1.1 413"));
}
