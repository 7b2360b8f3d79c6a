//! Tip-offs and complaints as citizens see them.

pub mod identity;

use self::identity::TokenSigner;
use crate::config::Config;

pub struct SubmissionsState {
    pub token_signer: TokenSigner,
}

impl SubmissionsState {
    pub fn new(config: &Config) -> Self {
        Self {
            token_signer: TokenSigner::new(&config.secret_key),
        }
    }
}
