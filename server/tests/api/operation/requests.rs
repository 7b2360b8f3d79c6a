//! Responses that every route shares.

use std::collections::HashSet;

use qapha_server::{http::MAX_BODY_BYTES, routes::build_openapi};
use serde_json::{Value, json};

use crate::support::{
    TestApp, TestResponse,
    submissions::{get_submission_path, start_with_tip_off},
};

async fn post_body(path: &str, content_type: &str, body: &str) -> TestResponse {
    let app = TestApp::start().await;
    let citizen = app
        .create_citizen()
        .await
        .with_header("content-type", content_type);
    citizen.send_request("POST", path, body.to_owned()).await
}

#[tokio::test]
async fn a_body_that_is_not_a_json_object_is_malformed() {
    for body in ["", "{", "7", r#"{"ref": "\ud800"}"#, &"[".repeat(10_000)] {
        post_body("/recover", "application/json", body)
            .await
            .expect_problem(400, "malformedRequest");
    }
}

#[tokio::test]
async fn a_missing_field_is_named() {
    let response = post_body(
        "/recover",
        "application/json; charset=utf-8",
        r#"{"ref": "TP7K2M9Q"}"#,
    )
    .await;

    response.expect_field_error("pin", "required");
}

#[tokio::test]
async fn a_missing_multipart_file_is_named() {
    let body = "--b\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\nvalue\r\n--b--\r\n";

    post_body("/media", "multipart/form-data; boundary=b", body)
        .await
        .expect_field_error("file", "required");
}

#[tokio::test]
async fn another_content_type_is_refused() {
    for path in ["/recover", "/media"] {
        post_body(path, "text/plain", "{}")
            .await
            .expect_problem(415, "unsupportedMediaType");
    }
}

#[tokio::test]
async fn an_oversized_json_body_is_refused() {
    let body = json!({"ref": "a".repeat(MAX_BODY_BYTES)}).to_string();

    post_body("/recover", "application/json", &body)
        .await
        .expect_problem(413, "payloadTooLarge");
}

#[tokio::test]
async fn an_unknown_route_method_or_id_gets_a_problem_document() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;

    citizen
        .get("/unknown")
        .await
        .expect_problem(404, "notFound");
    citizen
        .get("/submissions/17")
        .await
        .expect_problem(404, "notFound");
    citizen
        .delete("/tipoffs")
        .await
        .expect_problem(405, "methodNotAllowed");
}

#[tokio::test]
async fn private_responses_and_errors_are_not_cached_sniffed_or_framed() {
    let (_app, citizen, receipt) = start_with_tip_off().await;
    let photo_path = format!("/media/{}", citizen.upload_photo().await);

    for path in [&get_submission_path(&receipt), &photo_path, "/unknown"] {
        let response = citizen.get(path).await;

        assert_eq!(response.get_header("cache-control"), "no-store");
        assert_eq!(response.get_header("x-content-type-options"), "nosniff");
        assert_eq!(
            response.get_header("content-security-policy"),
            "default-src 'none'; frame-ancestors 'none'"
        );
    }
}

#[test]
fn the_committed_openapi_file_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();

    assert!(
        committed == json!(build_openapi()),
        "server/openapi.json is stale; run `npm run generate:api`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let document = json!(build_openapi());
    let mut operation_ids = HashSet::new();

    for path in document["paths"].as_object().unwrap().values() {
        for operation in path.as_object().unwrap().values() {
            assert!(
                operation_ids.insert(&operation["operationId"]),
                "{}",
                operation["operationId"]
            );
        }
    }
}
