pub mod alert;
pub mod content_image;
pub mod public_revision;
pub mod social_channel;
