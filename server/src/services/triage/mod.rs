//! Tip-offs and complaints as staff handle them.

mod access;
mod access_log;
pub mod assignment;
pub mod changes;
pub mod counts;
pub mod detail;
pub mod duplicates;
mod durations;
mod edit;
mod filter;
pub mod inbox;
pub mod overview;
pub mod overview_export;
pub mod phone;
mod redaction;
pub mod referrals;
pub mod retention;
mod search;
pub mod search_index;
pub mod templates;
pub mod thread;

use std::time::Duration;

use crate::{calendar::get_current_date, state::AppState};

const INDEXING_INTERVAL: Duration = Duration::from_secs(10);
const PURGE_INTERVAL: Duration = Duration::from_secs(60 * 60);

pub fn spawn_background_tasks(state: &AppState) {
    state.spawn_periodic_task("search indexing", INDEXING_INTERVAL, async |state| {
        Ok(search_index::update_search_index(&state.database).await?)
    });
    state.spawn_periodic_task("retention", PURGE_INTERVAL, async |state| {
        retention::purge_submissions(&state.database, get_current_date()).await
    });
}
