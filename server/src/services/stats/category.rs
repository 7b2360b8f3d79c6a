//! Crime categories, which the published files spell in many ways.

use std::{collections::HashMap, sync::LazyLock};

use crate::services::stations::names::{collapse_whitespace, split_words};

pub const MAX_CATEGORY_LENGTH: usize = 150;
const FILLER_WORDS: [&str; 6] = ["the", "of", "and", "or", "a", "total"];

/// Maps the key of every known spelling to the category's readable name.
static KNOWN_NAMES: LazyLock<HashMap<String, &str>> = LazyLock::new(|| {
    include_str!("category_names.txt")
        .lines()
        .filter(|line| !line.starts_with('#'))
        .flat_map(|line| {
            let name = line.split(" | ").next().unwrap_or(line);
            line.split(" | ")
                .map(move |spelling| (to_category_key(spelling), name))
        })
        .collect()
});

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Category {
    /// Equal for every spelling of the category; empty if the text holds no name.
    pub key: String,
    pub name: String,
    pub is_known: bool,
}

impl Category {
    pub fn parse(text: &str) -> Self {
        let known_name = KNOWN_NAMES.get(&to_category_key(text));
        let name = known_name.map_or_else(|| format_name(text), |&name| name.to_owned());
        Self {
            key: to_category_key(&name),
            name,
            is_known: known_name.is_some(),
        }
    }
}

fn to_category_key(text: &str) -> String {
    split_words(text)
        .iter()
        .filter(|word| !FILLER_WORDS.contains(&word.as_str()))
        .map(|word| match word.strip_suffix("ies") {
            Some(stem) => format!("{stem}y"),
            None => word
                .strip_suffix('s')
                .filter(|stem| stem.len() > 1)
                .unwrap_or(word)
                .to_owned(),
        })
        .collect()
}

/// Formats `CABLE THEFT` or `cable_theft` as `Cable theft`, and keeps mixed case as it is.
fn format_name(text: &str) -> String {
    let mut name = collapse_whitespace(&text.replace('_', " "));
    if !name.chars().any(char::is_lowercase) {
        name = name.to_lowercase();
    }
    let mut characters = name.chars();
    characters
        .next()
        .into_iter()
        .flat_map(char::to_uppercase)
        .chain(characters)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spellings_and_codes_are_one_category() {
        let expected = Category::parse("Robbery with aggravating circumstances");
        for text in [
            "aggr_robbery",
            "Aggravated Robberies",
            "AGGRAVATED\u{a0}ROBBERY",
        ] {
            assert_eq!(Category::parse(text), expected, "{text}");
        }
    }

    #[test]
    fn every_listed_spelling_resolves_to_its_own_line() {
        for line in include_str!("category_names.txt")
            .lines()
            .filter(|line| !line.starts_with('#'))
        {
            let spellings: Vec<_> = line.split(" | ").collect();
            for spelling in &spellings {
                assert_eq!(Category::parse(spelling).name, spellings[0]);
            }
        }
    }

    #[test]
    fn unknown_category_gets_a_readable_name() {
        assert_eq!(Category::parse("cable_theft").name, "Cable theft");
        assert_eq!(Category::parse("CABLE THEFT").name, "Cable theft");
        assert_eq!(Category::parse("ATM bombing").name, "ATM bombing");
    }
}
