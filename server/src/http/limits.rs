//! The rate limit and concurrency limit of write requests.

use std::time::Duration;

use axum::{
    RequestExt,
    extract::{Request, State},
    middleware::Next,
    response::Response,
};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use tokio::sync::Semaphore;

use super::{body_timeout::run_with_body_timeout, client_address::ClientAddress};
use crate::{
    config::Config,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub const MAX_CONCURRENT_CITIZEN_WRITES: usize = 2048;
const ADDRESS_EXPIRY_INTERVAL: Duration = Duration::from_secs(60);

pub struct Limits {
    rate_limiter: DefaultKeyedRateLimiter<ClientAddress>,
    write_permits: Semaphore,
}

impl Limits {
    pub fn new(config: &Config) -> Self {
        Self {
            rate_limiter: RateLimiter::keyed(Quota::per_minute(config.rate_limit_per_minute)),
            write_permits: Semaphore::new(MAX_CONCURRENT_CITIZEN_WRITES),
        }
    }

    pub fn get_write_count(&self) -> usize {
        MAX_CONCURRENT_CITIZEN_WRITES - self.write_permits.available_permits()
    }

    fn check_rate(&self, address: ClientAddress) -> ApiResult<()> {
        self.rate_limiter.check_key(&address).map_err(|refusal| {
            ApiError::new(ErrorCode::RateLimited, "too many writes from this address")
                .with_retry_after(refusal.wait_time_from(self.rate_limiter.clock().now()))
        })
    }
}

/// Removes idle addresses from memory.
pub fn spawn_address_expiry(state: &AppState) {
    state.spawn_periodic_task("address expiry", ADDRESS_EXPIRY_INTERVAL, async |state| {
        state.limits.rate_limiter.retain_recent();
        state.limits.rate_limiter.shrink_to_fit();
        Ok(())
    });
}

/// Runs each write in its own task. A client that disconnects then cannot cancel its handler between
/// a commit and the steps that follow it, or release a memory budget that a job still uses.
pub async fn limit_request(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if request.method().is_safe() {
        return Ok(next.run(request).await);
    }
    let task = state.tasks.spawn(run_write(state.clone(), request, next));
    task.await
        .map_err(|_| ApiError::internal("a write task did not complete"))?
}

async fn run_write(state: AppState, mut request: Request, next: Next) -> ApiResult<Response> {
    let timeout = state.config.client_timeout;
    // Staff sign-in has its own throttle, and staff must be able to work during a flood.
    if request.uri().path().starts_with("/staff/") {
        return run_with_body_timeout(request, next, timeout).await;
    }
    state
        .limits
        .check_rate(request.extract_parts_with_state(&state).await?)?;
    let _permit = state
        .limits
        .write_permits
        .try_acquire()
        .map_err(|_| ApiError::unavailable("too many concurrent writes"))?;
    run_with_body_timeout(request, next, timeout).await
}
