pub mod directory;
pub mod editing;
