//! What staff publish: people of interest, alerts, EHW and GBV pages, and social channels.

pub mod alerts;
pub mod images;
pub mod people;
mod revision;
pub mod social;

use chrono::{DateTime, Utc};

pub use self::revision::{get_public_revision, increment_public_revision};
use crate::state::AppState;

const PAGE_SIZE: u64 = 20;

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

pub fn spawn_background_tasks(_state: &AppState) {}
