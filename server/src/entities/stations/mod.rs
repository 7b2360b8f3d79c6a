pub mod station;

pub use station::{StationKind, TextList};
