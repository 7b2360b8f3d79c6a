//! Reporting periods: the police's financial year (April to March) and its quarters.

use std::{fmt, str::FromStr, sync::LazyLock};

use chrono::Month;
use regex::Regex;

use crate::{dto::stats::PeriodGroup, services::stations::names::split_words};

const QUARTER_NAMES: [&str; 4] = ["Apr–Jun", "Jul–Sep", "Oct–Dec", "Jan–Mar"];
const FIRST_MONTH: u16 = 4;
/// R prefixes a header that starts with a digit with `X`.
const FILLER_WORDS: &str = "fy financial year yr y x to of st nd rd th";

/// The financial year's first calendar year times 10, plus its quarter (0 for the whole year).
/// The code orders periods by their start.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct Period(pub u16);

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PeriodError {
    #[error("could be a calendar year or either half of a financial year; write it as 2024/25")]
    AmbiguousYear,
    #[error("could be a calendar or a financial quarter; write it as Jan–Mar 2025 or Q4 2024/25")]
    AmbiguousQuarter,
    #[error("is not a financial year such as 2024/25 or a quarter such as Jan–Mar 2025")]
    Unknown,
}

#[derive(Clone, Copy)]
enum Token {
    Number(u16),
    Month(u16),
    Quarter,
}

impl Period {
    fn new(start_year: u16, quarter: u16) -> Option<Self> {
        ((1900..2100).contains(&start_year) && quarter <= 4)
            .then(|| Self(start_year * 10 + quarter))
    }

    /// Crime is seasonal, so a quarter is comparable only with the same quarter of another year.
    pub fn get_group(self) -> PeriodGroup {
        match self.0 % 10 {
            1 => PeriodGroup::AprToJun,
            2 => PeriodGroup::JulToSep,
            3 => PeriodGroup::OctToDec,
            4 => PeriodGroup::JanToMar,
            _ => PeriodGroup::FinancialYear,
        }
    }

    pub fn is_quarter(self) -> bool {
        !self.0.is_multiple_of(10)
    }

    pub fn get_start_year(self) -> u16 {
        self.0 / 10
    }

    fn from_years(start_year: u16, end_year: u16, quarter: u16) -> Option<Self> {
        let start_year = expand_year(start_year);
        let period = Self::new(start_year, quarter)?;
        [start_year + 1, (start_year + 1) % 100]
            .contains(&end_year)
            .then_some(period)
    }

    fn from_months(
        start_month: u16,
        start_year: Option<u16>,
        end_month: u16,
        end_year: u16,
    ) -> Option<Self> {
        let year = expand_year(end_year) - u16::from(start_month > end_month);
        if start_year.is_some_and(|start_year| expand_year(start_year) != year) {
            return None;
        }
        let financial_year = year - u16::from(start_month < FIRST_MONTH);
        Self::new(financial_year, find_quarter(start_month, end_month)?)
    }
}

/// Returns the quarter that the months span, or 0 for the whole financial year.
fn find_quarter(start_month: u16, end_month: u16) -> Option<u16> {
    let month_offset = (start_month + 12 - FIRST_MONTH) % 12;
    let month_count = (end_month + 12 - start_month) % 12 + 1;
    match (month_count, month_offset) {
        (12, 0) => Some(0),
        (3, 0 | 3 | 6 | 9) => Some(month_offset / 3 + 1),
        _ => None,
    }
}

/// The national series starts in 1994/95.
fn expand_year(year: u16) -> u16 {
    match year {
        0..90 => 2000 + year,
        90..100 => 1900 + year,
        _ => year,
    }
}

fn parse_token(word: &str) -> Option<Token> {
    let ordinal = ["first", "second", "third", "fourth"]
        .iter()
        .position(|&name| name == word);
    if let Some(index) = ordinal {
        return Some(Token::Number(index as u16 + 1));
    }
    match word {
        "q" | "qtr" | "quarter" => Some(Token::Quarter),
        "sept" => Some(Token::Month(9)),
        _ => match word.parse::<Month>() {
            Ok(month) => Some(Token::Month(month.number_from_month() as u16)),
            Err(_) => word.parse().ok().map(Token::Number),
        },
    }
}

fn tokenize_period(text: &str) -> Option<Vec<Token>> {
    static TOKEN_PATTERN: LazyLock<Regex> =
        LazyLock::new(|| Regex::new("[a-z]+|[0-9]+").expect("the pattern is valid"));
    TOKEN_PATTERN
        .find_iter(&split_words(text).join(" "))
        .map(|word| word.as_str())
        .filter(|word| FILLER_WORDS.split(' ').all(|filler| filler != *word))
        .map(parse_token)
        .collect()
}

impl FromStr for Period {
    type Err = PeriodError;

    fn from_str(text: &str) -> Result<Self, PeriodError> {
        use Token::{Month, Number, Quarter};

        // "2024/25 %" heads a percentage, not the period's count.
        if text.contains('%') {
            return Err(PeriodError::Unknown);
        }
        let mut tokens = tokenize_period(text).ok_or(PeriodError::Unknown)?;
        if let [Number(1), start, start_year, Number(30 | 31), end, end_year] = tokens[..] {
            tokens = vec![start, start_year, end, end_year];
        }
        let period = match tokens[..] {
            [Number(start), Number(end)] => Self::from_years(start, end, 0),
            [Quarter, Number(quarter @ 1..), Number(start), Number(end)]
            | [Number(quarter @ 1..), Quarter, Number(start), Number(end)]
            | [Number(start), Number(end), Quarter, Number(quarter @ 1..)]
            | [Number(start), Number(end), Number(quarter @ 1..), Quarter] => {
                Self::from_years(start, end, quarter)
            }
            [Month(start), Month(end), Number(year)] | [Number(year), Month(start), Month(end)]
                if start < end =>
            {
                Self::from_months(start, None, end, year)
            }
            [Month(start), Number(start_year), Month(end), Number(year)] => {
                Self::from_months(start, Some(start_year), end, year)
            }
            [Month(start), Month(end), Number(start_year), Number(year)] => {
                find_quarter(start, end)
                    .and_then(|quarter| Self::from_years(start_year, year, quarter))
            }
            [Number(1900..2100)] => return Err(PeriodError::AmbiguousYear),
            [Quarter, Number(_), Number(_)] | [Number(_), Quarter, Number(_)] => {
                return Err(PeriodError::AmbiguousQuarter);
            }
            _ => None,
        };
        period.ok_or(PeriodError::Unknown)
    }
}

impl fmt::Display for Period {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let (start_year, quarter) = (self.get_start_year(), usize::from(self.0 % 10));
        match quarter {
            1..=3 => write!(formatter, "{} {start_year}", QUARTER_NAMES[quarter - 1]),
            4 => write!(formatter, "{} {}", QUARTER_NAMES[3], start_year + 1),
            _ => write!(formatter, "{start_year}/{:02}", (start_year + 1) % 100),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize_period(text: &str) -> Result<String, PeriodError> {
        text.parse::<Period>().map(|period| period.to_string())
    }

    #[test]
    fn financial_year_spellings_are_one_period() {
        for text in [
            "2024/25",
            "2024/2025",
            "2024-2025",
            "2024 – 25",
            "FY2024/25",
            "24/25",
            "2024_2025",
            "X2024.2025",
            "April 2024 to March 2025",
            "1 April 2024 - 31 March 2025",
        ] {
            assert_eq!(normalize_period(text).as_deref(), Ok("2024/25"), "{text}");
        }
    }

    #[test]
    fn quarter_spellings_are_one_period() {
        for text in [
            "January 2025 to \r\nMarch 2025",
            "JAN-MAR 2025",
            "January to March 2024_25",
            "Q4 2024/25",
            "2024-2025 Q4",
            "4th quarter 2024/2025",
            "Fourth quarter of 2024/25",
        ] {
            assert_eq!(
                normalize_period(text).as_deref(),
                Ok("Jan–Mar 2025"),
                "{text}"
            );
        }
    }

    #[test]
    fn every_label_parses_to_its_period() {
        for start_year in 1994..2040 {
            for quarter in 0..=4 {
                let period = Period::new(start_year, quarter).unwrap();
                assert_eq!(period.to_string().parse(), Ok(period));
            }
        }
    }

    #[test]
    fn ambiguous_periods_are_rejected() {
        assert_eq!(normalize_period("2024"), Err(PeriodError::AmbiguousYear));
        assert_eq!(
            normalize_period("Q1 2025"),
            Err(PeriodError::AmbiguousQuarter)
        );
        assert_eq!(
            normalize_period("2025Q1"),
            Err(PeriodError::AmbiguousQuarter)
        );
    }

    #[test]
    fn other_spans_are_rejected() {
        for text in [
            "",
            "2022-2026",
            "January 2025",
            "2025-01-01",
            "Feb-Apr 2025",
            "Jan-Dec 2025",
            "January 2024 to March 2025",
            "Q5 2024/25",
            "2024/25 %",
            "2024/25 change",
            "65535/0",
        ] {
            assert_eq!(normalize_period(text), Err(PeriodError::Unknown), "{text}");
        }
    }
}
