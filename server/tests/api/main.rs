//! Tests of the HTTP API and the command line, each against its own database.

mod content;
mod import;
mod operation;
mod privacy;
mod push;
mod staff;
mod stations;
mod stats;
mod submissions;
mod support;
mod triage;
