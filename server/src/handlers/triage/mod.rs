pub mod changes;
pub mod detail;
pub mod inbox;
pub mod overview;
pub mod retention;
pub mod templates;
pub mod thread;
