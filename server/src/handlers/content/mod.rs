pub mod images;
pub mod public;
