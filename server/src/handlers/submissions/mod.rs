pub mod auth;
pub mod creation;
pub mod follow_up;
pub mod media;
