//! Device profiles, and notifications sent from a durable outbox to the operator's relay.

pub mod audience;
pub mod outbox;
mod payload;
pub mod profile;
mod relay;
mod worker;

use tokio::sync::Notify;

use crate::state::AppState;

#[derive(Default)]
pub struct PushState {
    /// Wakes the worker after a job has been committed.
    pub job_signal: Notify,
}

pub fn spawn_background_tasks(state: &AppState) {
    if let Some(relay_url) = &state.config.push_relay_url {
        let relay = relay::RelayClient::new(relay_url);
        state.spawn_task(worker::run_worker(state.clone(), relay));
    }
}
