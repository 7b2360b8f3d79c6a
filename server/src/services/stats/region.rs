//! The regions that counts belong to: the country, a province or a station's precinct.

use crate::{
    entities::{province::Province, stats::RegionLevel},
    services::stations::names::{collapse_whitespace, to_name_key},
};

const COUNTRY_NAME: &str = "South Africa";
const COUNTRY_KEYS: [&str; 9] = [
    "southafrica",
    "republicofsouthafrica",
    "za",
    "zaf",
    "rsa",
    "sa",
    "national",
    "nationaltotal",
    "rsatotal",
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
        Self::new(RegionLevel::Station, format_station_name(name), province)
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

/// Removes SQL-style quoting (`'Simon''S Town'`) and capitalises a name written in one case.
fn format_station_name(text: &str) -> String {
    let text = collapse_whitespace(text);
    match text
        .strip_prefix('\'')
        .and_then(|rest| rest.strip_suffix('\''))
    {
        Some(quoted) => to_title_case(&quoted.replace("''", "'")),
        None if text == text.to_lowercase() || text == text.to_uppercase() => to_title_case(&text),
        None => text,
    }
}

fn to_title_case(text: &str) -> String {
    let mut title = String::with_capacity(text.len());
    let mut is_word_start = true;
    for character in text.chars() {
        if is_word_start {
            title.extend(character.to_uppercase());
        } else {
            title.extend(character.to_lowercase());
        }
        is_word_start = matches!(character, ' ' | '-' | '(' | '/' | '.');
    }
    title
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn station_name_in_one_case_is_capitalised() {
        assert_eq!(
            format_station_name("miller's  drift-east(c)"),
            "Miller's Drift-East(C)"
        );
        assert_eq!(format_station_name("KAREE WEST"), "Karee West");
    }

    #[test]
    fn station_name_in_mixed_case_is_kept() {
        assert_eq!(format_station_name("KwaNdlovu CBD"), "KwaNdlovu CBD");
    }

    #[test]
    fn sql_quoting_is_removed_from_a_station_name() {
        assert_eq!(format_station_name("'Miller''S Drift'"), "Miller's Drift");
    }
}
