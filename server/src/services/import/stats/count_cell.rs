//! Parsing of the cells that hold counts.

use std::sync::LazyLock;

use regex::Regex;

use crate::{dto::stats::MAX_COUNT_VALUE, services::import::table::is_missing_value};

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum CountError {
    #[error("is not a whole number from 0 to {MAX_COUNT_VALUE}")]
    Invalid,
    #[error("could be a fraction or thousands; write it without the separator")]
    AmbiguousSeparator,
    #[error("was rounded by a spreadsheet program; save the column with all its digits")]
    Rounded,
}

/// Parses a count; `Ok(None)` is a missing one.
///
/// `has_thousands_commas` is true for a comma-separated file. Other files come from locales, South
/// Africa's among them, in which `1,234` can be a fraction.
pub fn parse_count(text: &str, has_thousands_commas: bool) -> Result<Option<u32>, CountError> {
    let value = match text.parse() {
        Ok(value) => value,
        Err(_) if is_missing_value(text) => return Ok(None),
        Err(_) if text.contains(['e', 'E']) => parse_exponent_notation(text)?,
        Err(_) => parse_grouped_digits(text, has_thousands_commas)?,
    };
    if value > MAX_COUNT_VALUE {
        return Err(CountError::Invalid);
    }
    Ok(Some(value))
}

fn parse_grouped_digits(text: &str, has_thousands_commas: bool) -> Result<u32, CountError> {
    static PATTERN: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new(r"^([1-9][0-9]{0,2}(?:[\s'’,.][0-9]{3})+|[0-9]+)([.,]0+)?$")
            .expect("the pattern is valid")
    });
    let captures = PATTERN.captures(text).ok_or(CountError::Invalid)?;
    let (digits, separators): (String, String) =
        captures[1].chars().partition(char::is_ascii_digit);
    let is_ambiguous = match separators.as_str() {
        _ if captures.get(2).is_some() => false,
        "," => !has_thousands_commas,
        ",," | ".." => false,
        _ => separators.ends_with([',', '.']),
    };
    if is_ambiguous {
        return Err(CountError::AmbiguousSeparator);
    }
    digits.parse().map_err(|_| CountError::Invalid)
}

fn parse_exponent_notation(text: &str) -> Result<u32, CountError> {
    let value: f64 = text
        .replace(',', ".")
        .parse()
        .map_err(|_| CountError::Invalid)?;
    let count: u32 = value.to_string().parse().map_err(|_| CountError::Invalid)?;
    let mantissa = text.split(['e', 'E']).next().unwrap_or_default();
    if mantissa.chars().filter(char::is_ascii_digit).count() < count.to_string().len() {
        return Err(CountError::Rounded);
    }
    Ok(count)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn number_formats_give_the_same_count() {
        for text in [
            "12345",
            "12 345",
            "12\u{a0}345",
            "12\u{202f}345",
            "12345.0",
            "12 345,00",
            "12.345,0",
            "1.2345E+04",
        ] {
            assert_eq!(parse_count(text, false), Ok(Some(12_345)), "{text}");
        }
    }

    #[test]
    fn missing_markers_are_not_zero() {
        for text in ["", "NA", "n/a", "-"] {
            assert_eq!(parse_count(text, true), Ok(None), "{text}");
        }
    }

    #[test]
    fn one_comma_separates_thousands_only_in_a_comma_separated_file() {
        assert_eq!(parse_count("1,234", true), Ok(Some(1_234)));
        assert_eq!(
            parse_count("1,234", false),
            Err(CountError::AmbiguousSeparator)
        );
    }

    #[test]
    fn three_digits_after_a_point_are_ambiguous() {
        for text in ["1.234", "12.000", "1 234.567", "1,234.567"] {
            assert_eq!(
                parse_count(text, true),
                Err(CountError::AmbiguousSeparator),
                "{text}"
            );
        }
    }

    #[test]
    fn exponent_notation_that_lost_digits_is_rejected() {
        assert_eq!(parse_count("6.16E+05", true), Err(CountError::Rounded));
    }

    #[test]
    fn other_values_are_rejected() {
        for text in [
            "-3",
            "1.5",
            "0,512",
            "12 34",
            "about 5",
            "five",
            "#REF!",
            "5%",
            "inf",
            "99999999999",
            "2025-01-01",
        ] {
            assert_eq!(parse_count(text, true), Err(CountError::Invalid), "{text}");
        }
    }
}
