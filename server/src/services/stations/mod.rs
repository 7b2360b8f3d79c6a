pub mod directory;
pub mod names;
