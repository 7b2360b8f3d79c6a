//! Tip-offs and complaints as citizens see them.

pub mod complaint;
mod creation;
pub mod identity;
pub mod media;
pub mod pin;
pub mod reading;
pub mod recovery;
pub mod reference;
pub mod thread;
pub mod tip_off;
pub mod update;
mod update_batch;
mod update_queue;

use std::time::Duration;

use chrono::{DateTime, Utc};

use self::{identity::TokenSigner, pin::PinHasher, update_queue::UpdateQueue};
use crate::{
    calendar::{get_current_date, get_current_time, to_start_of_day},
    config::Config,
    entities::submissions::SubmissionKind,
    error::ApiResult,
    state::AppState,
};

const EXPIRY_INTERVAL: Duration = Duration::from_secs(60);

pub struct SubmissionsState {
    pub token_signer: TokenSigner,
    pub pin_hasher: PinHasher,
    pub update_queue: UpdateQueue,
}

impl SubmissionsState {
    pub fn new(config: &Config) -> Self {
        Self {
            token_signer: TokenSigner::new(&config.secret_key),
            pin_hasher: PinHasher::new(&config.secret_key),
            update_queue: UpdateQueue::default(),
        }
    }
}

pub fn spawn_background_tasks(state: &AppState) {
    state.spawn_periodic_task("expiry", EXPIRY_INTERVAL, |state| async move {
        delete_expired_rows(&state, get_current_time()).await
    });
}

pub async fn delete_expired_rows(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    recovery::delete_expired_attempts(&state.database, now).await?;
    media::delete_expired_uploads(&state.database, now).await
}

/// The time to store for a citizen's action. A complaint is named, so it records only the day:
/// an exact time would match it to an anonymous tip-off sent from the same phone.
fn get_recorded_time(kind: SubmissionKind) -> DateTime<Utc> {
    match kind {
        SubmissionKind::Tip => get_current_time(),
        SubmissionKind::Complaint => to_start_of_day(get_current_date()),
    }
}
