pub mod alerts;
pub mod images;
pub mod people;
pub mod public;
pub mod social;
