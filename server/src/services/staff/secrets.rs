//! Random secrets: session tokens, temporary passwords and recovery codes.

use sha2::{Digest, Sha256};

/// Omits the look-alikes 0/o and 1/i/l.
const READABLE_ALPHABET: &[u8] = b"23456789abcdefghjkmnpqrstuvwxyz";

pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

/// Returns 79 random bits in the form `k7m2-x9qa-43fh-ptw8`.
pub fn generate_readable_secret() -> String {
    let pick_character =
        |_| char::from(READABLE_ALPHABET[rand::random_range(..READABLE_ALPHABET.len())]);
    let groups: [String; 4] = std::array::from_fn(|_| (0..4).map(pick_character).collect());
    groups.join("-")
}

/// A fast hash, which is sufficient only for the random secrets of this module.
pub fn hash_secret(secret: &str) -> String {
    hex::encode(Sha256::digest(secret))
}
