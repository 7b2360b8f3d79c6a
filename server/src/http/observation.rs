//! The request log and Prometheus metrics: method, route template, status and duration only.

use std::time::{Duration, Instant};

use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::{Method, StatusCode},
    middleware::Next,
    response::Response,
    routing::get,
};
use metrics_exporter_prometheus::PrometheusBuilder;

use crate::state::AppState;

/// Complaints and profiles are named and store only the day. A log line or a counter would give
/// back the time, by which they could be matched to an anonymous tip-off. So would the sign-in that
/// precedes each complaint, and an update to a complaint.
const UNRECORDED_ROUTES: [&str; 4] = [
    "/auth/anonymous",
    "/complaints",
    "/profile",
    "/submissions/{id}/messages",
];
const METHOD_LABELS: [&str; 6] = ["GET", "POST", "PUT", "DELETE", "HEAD", "PATCH"];
const DURATION_BUCKETS: [f64; 9] = [0.001, 0.005, 0.025, 0.1, 0.25, 1.0, 2.5, 5.0, 15.0];
const UPKEEP_INTERVAL: Duration = Duration::from_secs(1);

pub async fn observe_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let method = get_method_label(request.method());
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let response = next.run(request).await;
    let route = matched_path.as_ref().map_or("other", MatchedPath::as_str);
    if response.status().is_server_error() || !UNRECORDED_ROUTES.contains(&route) {
        record_request(method, route, response.status(), started_at.elapsed());
    }
    response
}

/// A client can send any token as its method, which must not reach a log or a label.
fn get_method_label(method: &Method) -> &'static str {
    METHOD_LABELS
        .into_iter()
        .find(|&label| label == method)
        .unwrap_or("other")
}

fn record_request(method: &'static str, route: &str, status: StatusCode, duration: Duration) {
    let line = format_args!(
        "{method} {route} {} {}us",
        status.as_str(),
        duration.as_micros()
    );
    if status.is_server_error() {
        tracing::warn!("{line}");
    } else {
        tracing::info!("{line}");
    }
    metrics::histogram!(
        "qapha_http_request_duration_seconds",
        "method" => method,
        "route" => route.to_owned(),
        "status" => status.as_str().to_owned(),
    )
    .record(duration);
}

/// Starts collecting metrics, and returns the router that serves them at `/metrics`.
pub fn start_metrics(state: &AppState) -> anyhow::Result<Router> {
    let handle = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS)?
        .install_recorder()?;
    let upkeep_handle = handle.clone();
    // Samples accumulate in memory until the upkeep folds them into their buckets.
    state.spawn_periodic_task("metrics upkeep", UPKEEP_INTERVAL, move |_| {
        upkeep_handle.run_upkeep();
        std::future::ready(Ok(()))
    });
    let state = state.clone();
    let render_metrics = async move || {
        metrics::gauge!("qapha_http_writes_in_flight").set(state.limits.get_write_count() as f64);
        handle.render()
    };
    Ok(Router::new().route("/metrics", get(render_metrics)))
}
