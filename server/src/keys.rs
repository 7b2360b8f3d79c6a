//! Keys derived from `SECRET_KEY`. No type here implements `Debug`, so none can reach a log.

use std::str::FromStr;

use hkdf::Hkdf;
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

pub type Key = [u8; 32];

#[derive(Clone)]
pub struct SecretKey(Key);

impl SecretKey {
    /// Returns an independent key for each `purpose`. Renaming a purpose changes its key.
    pub fn derive_key(&self, purpose: &str) -> Key {
        let mut key = Key::default();
        Hkdf::<Sha256>::new(Some(b"qapha"), &self.0)
            .expand(purpose.as_bytes(), &mut key)
            .expect("32 bytes is a valid HKDF-SHA256 output length");
        key
    }
}

impl FromStr for SecretKey {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let mut key = Key::default();
        hex::decode_to_slice(text, &mut key).map_err(|_| "expected 64 hex digits")?;
        Ok(Self(key))
    }
}

/// HMAC-SHA256 of the concatenated `message_parts`.
pub fn compute_hmac(key: &Key, message_parts: &[&[u8]]) -> [u8; 32] {
    let mut mac = Hmac::<Sha256>::new_from_slice(key).expect("HMAC accepts a key of any length");
    for part in message_parts {
        mac.update(part);
    }
    mac.finalize().into_bytes().into()
}
