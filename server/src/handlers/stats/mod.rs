pub mod correction;
pub mod series;
