//! The server's log on standard error.

use std::{
    io::{BufWriter, Stderr, Write, stderr},
    sync::{LazyLock, Mutex},
    thread,
    time::Duration,
};

use tracing::Level;
use tracing_subscriber::{EnvFilter, filter::Targets, fmt::MakeWriter, prelude::*};

const FLUSH_INTERVAL: Duration = Duration::from_millis(100);

/// Buffered, because a system call per request line would slow every response.
static OUTPUT: LazyLock<Mutex<BufWriter<Stderr>>> =
    LazyLock::new(|| Mutex::new(BufWriter::new(stderr())));

pub fn start_logging() {
    let level_filter = EnvFilter::builder()
        .with_default_directive(Level::INFO.into())
        .from_env_lossy();
    // Libraries log SQL values and addresses, so no value of RUST_LOG enables them.
    let target_filter = Targets::new().with_target(env!("CARGO_CRATE_NAME"), Level::TRACE);
    let output = tracing_subscriber::fmt::layer()
        .with_ansi(false)
        .with_target(false)
        // Reporting a failed write, as on a full disk, would panic.
        .log_internal_errors(false)
        .with_writer(|| OUTPUT.make_writer());
    tracing_subscriber::registry()
        .with(level_filter)
        .with(target_filter)
        .with(output)
        .init();

    // A panic message can quote the text that was being processed, so only its location is logged.
    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(
            location = panic.location().map(ToString::to_string),
            "panic"
        );
        flush_log();
    }));
    thread::spawn(|| {
        loop {
            thread::sleep(FLUSH_INTERVAL);
            flush_log();
        }
    });
}

pub fn flush_log() {
    // A log that cannot be written must not stop the server.
    let _ = OUTPUT.make_writer().flush();
}
