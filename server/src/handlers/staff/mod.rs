pub mod account;
pub mod administration;
pub mod sessions;
