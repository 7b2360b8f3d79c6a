//! Business rules and queries.

mod conflicts;
pub mod content;
pub mod import;
pub mod photos;
pub mod push;
pub mod staff;
pub mod stations;
pub mod stats;
pub mod submissions;
pub mod triage;

use crate::state::AppState;

pub fn spawn_background_tasks(state: &AppState) {
    submissions::spawn_background_tasks(state);
    content::spawn_background_tasks(state);
    push::spawn_background_tasks(state);
    triage::spawn_background_tasks(state);
}
