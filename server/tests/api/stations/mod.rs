mod directory;
mod editing;
