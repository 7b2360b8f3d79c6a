//! HTTP plumbing that every domain shares.

mod body_timeout;
pub mod client_address;
pub mod connections;
mod console;
mod content_encoding;
pub mod extract;
pub mod limits;
pub mod observation;
pub mod openapi;
pub mod public_cache;
mod security_headers;
pub mod staff_auth;
pub mod upload;

use axum::{
    Router,
    extract::DefaultBodyLimit,
    middleware::{from_fn, from_fn_with_state},
    response::IntoResponse,
};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;

use crate::{
    error::{ApiError, ErrorCode},
    routes,
    state::AppState,
};

/// Fits the longest text field with every character escaped. Upload and import routes raise it.
pub const MAX_BODY_BYTES: usize = 64 * 1024;

/// The routes of every domain behind the shared middleware.
pub fn build_app(state: AppState) -> Router {
    let middleware = ServiceBuilder::new()
        .map_response(security_headers::add_security_headers)
        .layer(from_fn(observation::observe_request))
        .layer(from_fn_with_state(state.clone(), limits::limit_request))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::internal("a handler panicked").into_response()
        }))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));
    Router::from(routes::build_router())
        .merge(console::build_router(&state))
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "the route does not support this method",
            )
        })
        .layer(middleware)
        .with_state(state)
}
