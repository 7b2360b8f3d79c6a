use std::net::SocketAddr;

use anyhow::Context;
use tokio::net::TcpListener;

use crate::{config::Config, http::build_app, services, state::AppState};

pub async fn run_command() -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .with_env_filter("qapha_server=info")
        .with_writer(std::io::stderr)
        .init();
    let state = AppState::new(Config::from_environment()?).await?;
    let address = state.config.bind_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    services::spawn_background_tasks(&state);
    let service = build_app(state).into_make_service_with_connect_info::<SocketAddr>();
    Ok(axum::serve(listener, service).await?)
}
