//! Comparison and parsing of station and province names.

use deunicode::deunicode;
use sea_orm::Iterable;

use crate::entities::province::Province;

/// Returns the lowercase ASCII words of `text`, without accents or punctuation.
pub fn split_words(text: &str) -> Vec<String> {
    deunicode(text)
        .replace('\'', "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_ascii_lowercase)
        .collect()
}

/// Returns a key that is equal for names that differ only in case, accents, spaces or punctuation.
pub fn to_name_key(name: &str) -> String {
    split_words(name).concat()
}

/// Replaces each run of whitespace and control characters with one space, and trims the ends.
pub fn collapse_whitespace(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Returns the name keys of the codes (ISO 3166-2, Stats SA, SAPS) and other names of `province`.
fn get_province_aliases(province: Province) -> &'static [&'static str] {
    match province {
        Province::EasternCape => &["easterncape", "ec", "ecape", "ooskaap"],
        Province::FreeState => &["freestate", "fs", "fstate", "vrystaat"],
        Province::Gauteng => &["gauteng", "gp", "gt", "gau"],
        Province::KwaZuluNatal => &["kwazulunatal", "kzn", "kz", "nl", "zn", "kznatal"],
        Province::Limpopo => &["limpopo", "lp", "li", "lim", "limp"],
        Province::Mpumalanga => &["mpumalanga", "mp", "mpu"],
        Province::NorthernCape => &["northerncape", "nc", "ncape", "noordkaap"],
        Province::NorthWest => &["northwest", "nw", "nwest", "noordwes"],
        Province::WesternCape => &["westerncape", "wc", "wcape", "weskaap"],
    }
}

/// Parses a province's name or code, such as `Kwazulu/Natal`, `GT` or `ZA-WC`.
pub fn parse_province(text: &str) -> Option<Province> {
    let key = to_name_key(text);
    let key = key.strip_prefix("za").unwrap_or(&key);
    let key = key.strip_suffix("province").unwrap_or(key);
    Province::iter().find(|&province| get_province_aliases(province).contains(&key))
}

/// Splits `Richmond (C) (Northern Cape)` into `Richmond (C)` and the province.
pub fn split_province_suffix(name: &str) -> (&str, Option<Province>) {
    let name = name.trim();
    name.strip_suffix(')')
        .and_then(|prefix| prefix.rsplit_once('('))
        .and_then(|(base, suffix)| Some((base.trim_end(), Some(parse_province(suffix)?))))
        .unwrap_or((name, None))
}

/// Removes SQL-style quoting (`'Simon''S Town'`) and capitalises a name written in one case.
pub fn format_station_name(text: &str) -> String {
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
    fn name_key_ignores_case_accents_and_punctuation() {
        assert_eq!(to_name_key("Simon’s  Tôwn"), to_name_key("SIMONS-TOWN"));
        assert_eq!(to_name_key("Noe\u{308}l"), to_name_key("Noël"));
    }

    #[test]
    fn province_is_parsed_from_names_and_codes() {
        for text in ["KwaZulu-Natal", "Kwazulu/Natal", "kzn", "ZA-NL"] {
            assert_eq!(parse_province(text), Some(Province::KwaZuluNatal), "{text}");
        }
        assert_eq!(parse_province("Limpopo Province"), Some(Province::Limpopo));
        assert_eq!(parse_province("ZA"), None);
    }

    #[test]
    fn every_province_name_is_parsed() {
        for province in Province::iter() {
            assert_eq!(parse_province(province.to_name()), Some(province));
        }
    }

    #[test]
    fn only_a_province_is_split_from_a_name() {
        assert_eq!(
            split_province_suffix("Karee (C)(Northern Cape)"),
            ("Karee (C)", Some(Province::NorthernCape))
        );
        assert_eq!(split_province_suffix("Karee (C)"), ("Karee (C)", None));
    }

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
