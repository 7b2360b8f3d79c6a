mod revision;

use chrono::{DateTime, Utc};

pub use self::revision::{get_public_revision, increment_public_revision};
use crate::state::AppState;

/// A value that becomes stale at `expires_at`, even if nothing is written.
pub struct Expiring<T> {
    pub value: T,
    pub expires_at: Option<DateTime<Utc>>,
}

pub fn spawn_background_tasks(_state: &AppState) {}
