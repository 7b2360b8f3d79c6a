//! A PIN has only a million values, so its hash is peppered with a key that the database lacks.

use crate::{
    cpu_pool::CpuPool,
    error::{ApiError, ApiResult},
    keys::{Key, SecretKey, compute_hmac},
};

pub const BCRYPT_COST: u32 = 10;

pub struct PinHasher {
    pepper: Key,
}

impl PinHasher {
    pub fn new(secret_key: &SecretKey) -> Self {
        Self {
            pepper: secret_key.derive_key("pin-pepper"),
        }
    }

    pub async fn hash_pin(&self, pool: &CpuPool, pin: &str) -> ApiResult<String> {
        let password = self.apply_pepper(pin);
        pool.run_job(move || bcrypt::hash(password, BCRYPT_COST))
            .await?
            .map_err(ApiError::internal)
    }

    pub async fn verify_pin(&self, pool: &CpuPool, pin: &str, pin_hash: &str) -> ApiResult<bool> {
        let password = self.apply_pepper(pin);
        let pin_hash = pin_hash.to_owned();
        pool.run_job(move || bcrypt::verify(password, &pin_hash))
            .await?
            .map_err(ApiError::internal)
    }

    fn apply_pepper(&self, pin: &str) -> String {
        hex::encode(compute_hmac(&self.pepper, &[pin.as_bytes()]))
    }
}
