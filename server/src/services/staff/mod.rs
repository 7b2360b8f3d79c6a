use crate::state::AppState;

pub fn spawn_background_tasks(_state: &AppState) {}

#[derive(Default)]
pub struct StaffState {}
