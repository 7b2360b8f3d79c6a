mod alerts;
pub mod fixtures;
mod images;
mod people;
mod public_cache;
mod social;
