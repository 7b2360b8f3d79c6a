pub mod profile;
pub mod reach;
