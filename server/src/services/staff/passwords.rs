//! Argon2id hashing, and the rule for new passwords.

use std::time::Duration;

use argon2::{
    Argon2, Params,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use tokio::{sync::Mutex, task::spawn_blocking, time::timeout};

use crate::{
    error::{ApiError, ApiResult, FieldErrorCode},
    validation::Validator,
};

const MIN_PASSWORD_LENGTH: usize = 12;
const MAX_PASSWORD_LENGTH: usize = 128;
/// glibc returns a freed block over 32 MiB to the system, and keeps a smaller one in each thread.
const MEMORY_COST_KIB: u32 = 33 * 1024;
const ITERATION_COUNT: u32 = 2;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(30);

/// Computes one hash at a time, outside the pool that hashes PINs. That bounds its memory, and a
/// flood of either sign-ins or tip-offs cannot block the other.
#[derive(Default)]
pub struct PasswordHasher {
    lock: Mutex<()>,
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: &str) -> ApiResult<String> {
        let password = password.to_owned();
        let params =
            Params::new(MEMORY_COST_KIB, ITERATION_COUNT, 1, None).map_err(ApiError::internal)?;
        let hash = self
            .run_job(move || Argon2::from(params).hash_password(password.as_bytes()))
            .await?;
        Ok(hash.map_err(ApiError::internal)?.to_string())
    }

    pub async fn verify_password(&self, password: &str, hash: &str) -> ApiResult<bool> {
        let password = password.to_owned();
        let hash = PasswordHash::new(hash).map_err(ApiError::internal)?;
        let verification = self
            .run_job(move || Argon2::default().verify_password(password.as_bytes(), &hash))
            .await?;
        Ok(verification.is_ok())
    }

    async fn run_job<T: Send + 'static>(
        &self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let _guard = timeout(QUEUE_TIMEOUT, self.lock.lock())
            .await
            .map_err(|_| ApiError::unavailable("the password hashing queue timed out"))?;
        spawn_blocking(job).await.map_err(ApiError::internal)
    }
}

/// Unlike other text, a password is not trimmed.
pub fn check_new_password(validator: &mut Validator, field: &str, password: &str) {
    let length = password.chars().count();
    if length < MIN_PASSWORD_LENGTH {
        validator.add_error(field, FieldErrorCode::TooShort);
    } else if length > MAX_PASSWORD_LENGTH {
        validator.add_error(field, FieldErrorCode::TooLong);
    }
}
