//! Serves the built staff console at `/console`.

use axum::{
    Router,
    extract::State,
    http::{
        HeaderName, HeaderValue,
        header::{CACHE_CONTROL, CONTENT_SECURITY_POLICY},
    },
    middleware::map_response,
    response::{Html, IntoResponse, Response},
    routing::get,
};
use tower_http::{compression::CompressionLayer, services::ServeDir};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Written into `index.html` by the console's build (`html.cspNonce` in its Vite configuration).
const NONCE_PLACEHOLDER: &str = "__CSP_NONCE__";

pub fn build_router(state: &AppState) -> Router<AppState> {
    let directory = &state.config.console_directory;
    // The console routes in the browser, so every path that is not a file gets the index page.
    let files = ServeDir::new(directory)
        .append_index_html_on_directories(false)
        .fallback(get(get_index_page).with_state(state.clone()));
    let console = Router::new()
        .nest_service("/assets", ServeDir::new(directory.join("assets")))
        .layer(map_response(mark_immutable))
        .route("/index.html", get(get_index_page))
        .fallback_service(files)
        .layer(CompressionLayer::new())
        .with_state(state.clone());
    Router::new().nest_service("/console", console)
}

/// The name of each asset holds a hash of its content.
async fn mark_immutable(mut response: Response) -> Response {
    if response.status().is_success() {
        let value = HeaderValue::from_static("public, max-age=31536000, immutable");
        response.headers_mut().insert(CACHE_CONTROL, value);
    }
    response
}

async fn get_index_page(State(state): State<AppState>) -> ApiResult<Response> {
    let template = tokio::fs::read_to_string(state.config.console_directory.join("index.html"))
        .await
        .map_err(|_| ApiError::not_found("index.html in CONSOLE_DIRECTORY"))?;
    let nonce = hex::encode(rand::random::<[u8; 16]>());
    let policy = format!(
        "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-{nonce}'; \
         img-src 'self' blob: data:; font-src 'self'; connect-src 'self'; base-uri 'none'; \
         form-action 'self'; frame-ancestors 'none'"
    );
    let headers = [
        (CONTENT_SECURITY_POLICY, policy.as_str()),
        (
            HeaderName::from_static("cross-origin-opener-policy"),
            "same-origin",
        ),
    ];
    Ok((headers, Html(template.replace(NONCE_PLACEHOLDER, &nonce))).into_response())
}
