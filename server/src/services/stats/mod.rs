pub mod category;
pub mod period;
pub mod region;
pub mod series;
