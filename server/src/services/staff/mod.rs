//! Staff accounts, sign-in and the audit log.

pub mod account;
pub mod audit;
pub mod audit_search;
pub mod date_range;
pub mod members;
pub mod names;
mod passwords;
mod secrets;
pub mod sessions;
pub mod sign_in;
mod throttle;
mod totp;

use self::{passwords::PasswordHasher, throttle::SignInThrottle};

#[derive(Default)]
pub struct StaffState {
    password_hasher: PasswordHasher,
    throttle: SignInThrottle,
}
