pub mod directory;
pub mod editing;
pub mod names;
pub mod rules;
