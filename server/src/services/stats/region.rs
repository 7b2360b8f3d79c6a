//! The regions that counts belong to: the country, a province or a station's precinct.

use crate::{
    entities::{province::Province, stats::RegionLevel},
    services::stations::names::to_name_key,
};

const COUNTRY_NAME: &str = "South Africa";
const COUNTRY_KEYS: [&str; 7] = [
    "southafrica",
    "republicofsouthafrica",
    "za",
    "zaf",
    "rsa",
    "sa",
    "national",
];

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Region {
    pub level: RegionLevel,
    pub key: String,
    pub name: String,
    /// `None` for the country, and for a station whose file does not give its province.
    pub province: Option<Province>,
}

impl Region {
    pub fn for_country() -> Self {
        Self::new(RegionLevel::National, COUNTRY_NAME.to_owned(), None)
    }

    pub fn for_province(province: Province) -> Self {
        Self::new(
            RegionLevel::Province,
            province.to_name().to_owned(),
            Some(province),
        )
    }

    pub fn for_station(name: &str, province: Option<Province>) -> Self {
        Self::new(RegionLevel::Station, name.to_owned(), province)
    }

    fn new(level: RegionLevel, name: String, province: Option<Province>) -> Self {
        Self {
            level,
            key: to_name_key(&name),
            name,
            province,
        }
    }
}

pub fn is_country_name(text: &str) -> bool {
    COUNTRY_KEYS.contains(&to_name_key(text).as_str())
}
