//! Handlers translate between HTTP and services. They run no queries.

pub mod content;
pub mod health;
pub mod import;
pub mod push;
pub mod staff;
pub mod stations;
pub mod stats;
pub mod submissions;
pub mod triage;
