//! Anonymous identity. A uid exists only inside its token; the database holds values derived from
//! it, which nobody can link to each other without the uid.

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    keys::{Key, SecretKey, compute_hmac},
};

/// A random 256-bit identifier. It is neither `Debug` nor `Display`, so it cannot be logged.
#[derive(Clone)]
pub struct Uid(Key);

impl Uid {
    pub fn generate() -> Self {
        Self(rand::random())
    }

    /// `bytes` must be unpredictable, because the PIN is derived from them.
    pub fn from_bytes(bytes: Key) -> Self {
        Self(bytes)
    }

    pub fn to_hex(&self) -> String {
        hex::encode(self.0)
    }

    pub fn derive_profile_id(&self) -> Vec<u8> {
        compute_hmac(&self.0, &[b"profile"]).to_vec()
    }

    /// Proves ownership of the submission or upload `record_id`.
    pub fn derive_owner_uid(&self, record_id: Uuid) -> Vec<u8> {
        compute_hmac(&self.0, &[b"owner", record_id.as_bytes()]).to_vec()
    }

    /// Deterministic, so that a replay can return a PIN that is stored only as a hash.
    pub fn derive_pin(&self, submission_id: Uuid) -> String {
        let digest = compute_hmac(&self.0, &[b"pin", submission_id.as_bytes()]);
        let pin = digest.iter().fold(0, |remainder, &byte| {
            (remainder * 256 + u32::from(byte)) % 1_000_000
        });
        format!("{pin:06}")
    }
}

/// No issue time: it would link the tokens that one phone requested together.
#[derive(Serialize, Deserialize)]
struct Claims {
    sub: String,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret_key: &SecretKey) -> Self {
        let key = secret_key.derive_key("citizen-token");
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_required_spec_claims(&["sub"]);
        validation.validate_exp = false;
        Self {
            encoding_key: EncodingKey::from_secret(&key).expect("32 bytes is a valid HS256 key"),
            decoding_key: DecodingKey::from_secret(&key).expect("32 bytes is a valid HS256 key"),
            validation,
        }
    }

    pub fn sign_token(&self, uid: &Uid) -> ApiResult<String> {
        let claims = Claims { sub: uid.to_hex() };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    pub fn verify_token(&self, token: &str) -> Option<Uid> {
        let token =
            jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation).ok()?;
        hex::FromHex::from_hex(token.claims.sub).ok().map(Uid)
    }
}
