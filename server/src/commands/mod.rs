//! One module per command of the command line.

pub mod backup;
pub mod import;
pub mod openapi;
pub mod serve;
pub mod staff;
