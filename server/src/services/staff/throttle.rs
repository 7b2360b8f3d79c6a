//! Limits guesses of passwords and TOTP codes. It holds network addresses, so it lives in memory.

use std::{
    sync::{Mutex, MutexGuard, PoisonError},
    time::{Duration, Instant},
};

use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::client_address::ClientAddress,
};

const WINDOW: Duration = Duration::from_secs(15 * 60);
/// Lower than the account's limit, so that one address cannot lock a member out everywhere.
const MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS: usize = 5;
const MAX_FAILURES_PER_ACCOUNT: usize = 20;
/// A whole centre may share one address.
const MAX_FAILURES_PER_ADDRESS: usize = 100;

struct Failure<A> {
    id: Uuid,
    email: String,
    address: A,
    expires_at: Instant,
}

pub struct SignInThrottle<A = ClientAddress> {
    /// Oldest first.
    failures: Mutex<Vec<Failure<A>>>,
}

impl<A> Default for SignInThrottle<A> {
    fn default() -> Self {
        Self {
            failures: Mutex::default(),
        }
    }
}

impl<A: PartialEq> SignInThrottle<A> {
    /// Counts `attempt` as a failure before it runs, so that concurrent guesses share one limit.
    /// It stays counted only if it ends with a wrong password or code.
    pub async fn run_attempt<T>(
        &self,
        email: &str,
        address: A,
        attempt: impl Future<Output = ApiResult<T>>,
    ) -> ApiResult<T> {
        let id = self.count_failure(email, address, Instant::now())?;
        let result = attempt.await;
        let is_wrong_guess = matches!(
            result.as_ref().map_err(|error| error.code),
            Err(ErrorCode::InvalidCredentials | ErrorCode::InvalidTotpCode)
        );
        if !is_wrong_guess {
            self.lock_failures().retain(|failure| failure.id != id);
        }
        result
    }

    pub fn clear_failures(&self, email: &str) {
        self.lock_failures()
            .retain(|failure| failure.email != email);
    }

    fn count_failure(&self, email: &str, address: A, now: Instant) -> ApiResult<Uuid> {
        let mut failures = self.lock_failures();
        failures.retain(|failure| failure.expires_at > now);
        let for_account = || failures.iter().filter(|failure| failure.email == email);
        let is_from_address = |failure: &&Failure<A>| failure.address == address;
        // A limit of N is reached until the Nth newest failure expires.
        let blocking_failures = [
            for_account()
                .filter(is_from_address)
                .nth_back(MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS - 1),
            for_account().nth_back(MAX_FAILURES_PER_ACCOUNT - 1),
            failures
                .iter()
                .filter(is_from_address)
                .nth_back(MAX_FAILURES_PER_ADDRESS - 1),
        ];
        let expiry_times = blocking_failures
            .iter()
            .flatten()
            .map(|failure| failure.expires_at);
        if let Some(unlocks_at) = expiry_times.max() {
            let error = ApiError::new(ErrorCode::RateLimited, "too many failed sign-in attempts");
            return Err(error.with_retry_after(unlocks_at - now));
        }
        let id = Uuid::new_v4();
        failures.push(Failure {
            id,
            email: email.to_owned(),
            address,
            expires_at: now + WINDOW,
        });
        Ok(id)
    }

    fn lock_failures(&self) -> MutexGuard<'_, Vec<Failure<A>>> {
        self.failures.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_locked_throttle(now: Instant) -> SignInThrottle<usize> {
        let throttle = SignInThrottle::default();
        for _ in 0..MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS {
            throttle.count_failure("a@qapha.test", 1, now).unwrap();
        }
        throttle
    }

    #[test]
    fn refused_attempts_do_not_extend_the_lock() {
        let start = Instant::now();
        let throttle = create_locked_throttle(start);
        let is_allowed = |now| throttle.count_failure("a@qapha.test", 1, now).is_ok();

        assert!((0..10).all(|_| !is_allowed(start + WINDOW / 2)));
        assert!(is_allowed(start + WINDOW));
    }

    #[test]
    fn one_address_cannot_lock_an_account_for_other_addresses() {
        let now = Instant::now();
        let throttle = create_locked_throttle(now);

        assert!(throttle.count_failure("a@qapha.test", 2, now).is_ok());
    }

    #[test]
    fn many_addresses_share_the_limit_of_one_account() {
        let (throttle, now) = (SignInThrottle::default(), Instant::now());

        let results = (0..200).map(|address| throttle.count_failure("a@qapha.test", address, now));

        assert_eq!(results.flatten().count(), MAX_FAILURES_PER_ACCOUNT);
    }

    #[test]
    fn many_accounts_share_the_limit_of_one_address() {
        let (throttle, now) = (SignInThrottle::default(), Instant::now());

        let results = (0..200).map(|index| throttle.count_failure(&index.to_string(), 1, now));

        assert_eq!(results.flatten().count(), MAX_FAILURES_PER_ADDRESS);
    }
}
