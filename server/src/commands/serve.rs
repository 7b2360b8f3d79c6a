use std::net::SocketAddr;

use anyhow::Context;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};
use tokio_util::sync::CancellationToken;

use crate::{
    config::Config,
    http::{build_app, connections::serve_connections, limits, observation},
    logging, services,
    state::AppState,
};

pub async fn run_command() -> anyhow::Result<()> {
    logging::start_logging();
    let result = run_server().await;
    logging::flush_log();
    result
}

async fn run_server() -> anyhow::Result<()> {
    let state = AppState::new(Config::from_environment()?).await?;
    let stop_signal = listen_for_stop_signal()?;
    let timeout = state.config.client_timeout;
    let listener = bind_listener("BIND_ADDRESS", state.config.bind_address).await?;
    if let Some(address) = state.config.metrics_address {
        let listener = bind_listener("METRICS_ADDRESS", address).await?;
        tracing::info!("metrics on http://{}/metrics", listener.local_addr()?);
        let router = observation::start_metrics(&state)?;
        state.spawn_task(serve_connections(
            listener,
            router,
            timeout,
            stop_signal.clone(),
        ));
    }
    services::spawn_background_tasks(&state);
    limits::spawn_address_expiry(&state);

    tracing::info!("listening on http://{}", listener.local_addr()?);
    logging::flush_log();
    serve_connections(listener, build_app(state.clone()), timeout, stop_signal).await;
    state.shut_down().await
}

async fn bind_listener(variable_name: &str, address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {variable_name} {address}"))
}

/// Returns a token that SIGTERM or SIGINT cancels.
fn listen_for_stop_signal() -> std::io::Result<CancellationToken> {
    let token = CancellationToken::new();
    for kind in [SignalKind::terminate(), SignalKind::interrupt()] {
        let mut signals = signal(kind)?;
        let token = token.clone();
        tokio::spawn(async move {
            signals.recv().await;
            tracing::info!("shutting down");
            token.cancel();
        });
    }
    Ok(token)
}
