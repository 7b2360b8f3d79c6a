//! Database tables. An entity is never serialised; responses use the types in `dto`.

pub mod content;
pub mod province;
pub mod push;
pub mod staff;
pub mod stations;
pub mod stats;
pub mod submissions;
pub mod triage;
