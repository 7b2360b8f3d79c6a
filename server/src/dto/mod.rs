//! Request and response types.

pub mod content;
pub mod import;
pub mod page;
pub mod push;
pub mod staff;
pub mod stations;
pub mod stats;
pub mod submissions;
pub mod triage;
