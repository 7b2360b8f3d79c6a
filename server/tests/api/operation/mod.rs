mod backup;
mod console;
mod crashes;
mod lifecycle;
#[cfg(target_os = "linux")]
mod memory;
mod nginx;
mod overload;
mod rate_limit;
mod requests;
mod slow_clients;
