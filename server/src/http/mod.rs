//! HTTP plumbing that every domain shares.

pub mod client_address;
mod content_encoding;
pub mod extract;
pub mod openapi;
pub mod public_cache;
pub mod upload;

use axum::Router;

use crate::{
    error::{ApiError, ErrorCode},
    routes,
    state::AppState,
};

/// The routes of every domain behind the shared middleware.
pub fn build_app(state: AppState) -> Router {
    Router::from(routes::build_router())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "the route does not support this method",
            )
        })
        .with_state(state)
}
