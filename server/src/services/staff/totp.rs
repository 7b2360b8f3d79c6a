//! The second factor: RFC 6238 codes and one-time recovery codes.

use totp_rs::Builder;

use super::secrets::{generate_readable_secret, hash_secret};
use crate::{
    dto::staff::{RecoveryCodes, TotpEnrolment},
    entities::staff::staff_member::{self, RecoveryCodeHashes},
    error::{ApiError, ApiResult},
};

const RECOVERY_CODE_COUNT: usize = 10;

pub fn generate_totp_secret() -> Vec<u8> {
    rand::random::<[u8; 20]>().to_vec()
}

pub fn describe_enrolment(secret: &[u8], email: &str) -> ApiResult<TotpEnrolment> {
    let totp = Builder::new()
        .with_secret(secret)
        .with_issuer(Some("Qapha"))
        // In the URL a colon separates the issuer from the account name.
        .with_account_name(email.replace(':', ""))
        .build()
        .map_err(ApiError::internal)?;
    Ok(TotpEnrolment {
        secret: totp.secret().to_base32(),
        otpauth_url: totp.to_url().map_err(ApiError::internal)?,
    })
}

/// Returns the time step of `code` if it is current and later than the last accepted code.
pub fn find_unused_step(member: &staff_member::Model, code: &str) -> Option<i64> {
    let secret = member.totp_secret.as_deref()?;
    let totp = Builder::new().with_secret(secret).build().ok()?;
    let step = totp.check_current(&normalize_code(code))?.try_into().ok()?;
    (Some(step) > member.totp_last_step).then_some(step)
}

pub fn generate_recovery_codes() -> (RecoveryCodes, RecoveryCodeHashes) {
    let codes: Vec<_> = std::iter::repeat_with(generate_readable_secret)
        .take(RECOVERY_CODE_COUNT)
        .collect();
    let hashes = codes.iter().map(|code| hash_recovery_code(code)).collect();
    (RecoveryCodes { codes }, RecoveryCodeHashes(hashes))
}

/// Returns the remaining hashes if `code` is an unused recovery code.
pub fn remove_recovery_code(
    member: &staff_member::Model,
    code: &str,
) -> Option<RecoveryCodeHashes> {
    let mut hashes = member.recovery_code_hashes.0.clone();
    let code_hash = hash_recovery_code(code);
    hashes.remove(hashes.iter().position(|hash| *hash == code_hash)?);
    Some(RecoveryCodeHashes(hashes))
}

fn hash_recovery_code(code: &str) -> String {
    hash_secret(&normalize_code(code))
}

fn normalize_code(code: &str) -> String {
    code.trim().replace([' ', '-'], "").to_lowercase()
}
