use std::fs;

use tempfile::TempDir;

use crate::support::{TestApp, TestResponse};

async fn get_console_path(path: &str) -> TestResponse {
    let root = TempDir::new().unwrap();
    let directory = root.path().join("dist");
    fs::create_dir_all(directory.join("assets")).unwrap();
    fs::write(directory.join("index.html"), "__CSP_NONCE__").unwrap();
    fs::write(directory.join("favicon.svg"), "<svg/>").unwrap();
    fs::write(directory.join("assets/index-1a2b.js"), "export {};").unwrap();
    fs::write(root.path().join("outside.txt"), "outside").unwrap();
    let app = TestApp::builder()
        .with_variable("CONSOLE_DIRECTORY", directory.to_str().unwrap())
        .start()
        .await;
    app.create_client().get(path).await
}

#[tokio::test]
async fn every_console_route_gets_the_index_page_with_a_matching_nonce() {
    for path in [
        "/console",
        "/console/",
        "/console/index.html",
        "/console/tip-offs/17",
    ] {
        let response = get_console_path(path).await;

        response.expect_status(200);
        let policy = response.get_header("content-security-policy");
        assert!(
            policy.contains(&format!("'nonce-{}'", response.get_text())),
            "{path}: {policy}"
        );
        assert!(policy.contains("script-src 'self';") && !policy.contains("unsafe"));
    }
}

#[tokio::test]
async fn each_page_load_has_a_new_nonce() {
    assert_ne!(
        get_console_path("/console").await.body,
        get_console_path("/console").await.body
    );
}

#[tokio::test]
async fn only_existing_hashed_assets_are_cached() {
    for (path, expected_status, expected_caching) in [
        (
            "/console/assets/index-1a2b.js",
            200,
            "public, max-age=31536000, immutable",
        ),
        ("/console/assets/missing.js", 404, "no-store"),
        ("/console/favicon.svg", 200, "no-store"),
    ] {
        let response = get_console_path(path).await;

        response.expect_status(expected_status);
        assert_eq!(
            response.get_header("cache-control"),
            expected_caching,
            "{path}"
        );
    }
}

#[tokio::test]
async fn a_file_outside_the_console_directory_is_not_served() {
    for path in [
        "/console/../outside.txt",
        "/console/assets/%2e%2e/%2e%2e/outside.txt",
    ] {
        assert_ne!(get_console_path(path).await.get_text(), "outside");
    }
}
