pub mod crime_count;
pub mod stat_category;
pub mod stat_region;
pub mod stat_revision;

pub use stat_region::RegionLevel;
