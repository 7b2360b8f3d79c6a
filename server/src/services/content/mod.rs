//! What staff publish: people of interest, alerts, EHW and GBV pages, and social channels.

pub mod alert_publishing;
pub mod alerts;
pub mod images;
pub mod people;
pub mod person_publishing;
mod publishing;
mod revision;
pub mod social;

use std::time::Duration;

use chrono::{DateTime, Utc};

pub use self::revision::{get_public_revision, increment_public_revision};
use crate::state::AppState;

const PAGE_SIZE: u64 = 20;
const IMAGE_CLEANUP_INTERVAL: Duration = Duration::from_secs(3600);

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Scope {
    /// Only what is visible in the app.
    Public,
    /// Withdrawn entries too.
    Staff,
}

/// A value that becomes stale at `expires_at`, even if nothing is written.
pub struct Expiring<T> {
    pub value: T,
    pub expires_at: Option<DateTime<Utc>>,
}

pub fn spawn_background_tasks(state: &AppState) {
    state.spawn_periodic_task(
        "image cleanup",
        IMAGE_CLEANUP_INTERVAL,
        |state| async move { images::delete_unused_images(&state.database, Utc::now()).await },
    );
}
