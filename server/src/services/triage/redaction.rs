//! Removes a reporter's details from text that leaves the centre. Reporters often repeat them in
//! the description, from which staff start a referral's summary.

use regex::{RegexBuilder, escape};

use crate::{
    entities::submissions::submission,
    error::{ApiError, ApiResult},
};

const REPLACEMENT: &str = "[removed]";
/// The digits that follow the 0 or the +27.
const NATIONAL_NUMBER_LENGTH: usize = 9;

/// Only the whole name is removed: a suspect may share the reporter's surname.
pub fn redact_reporter(text: &str, submission: &submission::Model) -> ApiResult<String> {
    let name = submission.reporter_name.as_deref();
    // An initial identifies nobody, and "A" or "I" would match ordinary words.
    let name = name.filter(|name| name.chars().count() > 1);
    let patterns = [
        submission.reporter_email.as_deref().map(escape),
        submission
            .reporter_phone
            .as_deref()
            .map(build_phone_pattern),
        name.map(build_name_pattern),
    ];
    let mut text = text.to_owned();
    for pattern in patterns.into_iter().flatten() {
        // The library's error quotes the pattern, so it must not be logged.
        let regex = RegexBuilder::new(&pattern)
            .case_insensitive(true)
            .build()
            .map_err(|_| ApiError::internal("cannot compile a redaction pattern"))?;
        text = regex.replace_all(&text, REPLACEMENT).into_owned();
    }
    Ok(text)
}

fn build_name_pattern(name: &str) -> String {
    let words: Vec<_> = name.split_ascii_whitespace().map(escape).collect();
    format!(r"\b{{start-half}}{}\b{{end-half}}", words.join(r"\s+"))
}

/// Matches the E.164 number `phone` in national or international form, with any separators.
fn build_phone_pattern(phone: &str) -> String {
    let digits = phone.trim_start_matches('+');
    let (country_code, national_number) =
        digits.split_at(digits.len().saturating_sub(NATIONAL_NUMBER_LENGTH));
    let national_digits: Vec<_> = national_number.chars().map(String::from).collect();
    let national_pattern = national_digits.join(r"[\s().-]*");
    format!(r"(\+?{country_code}[\s-]*)?(\(?0\)?\s*)?{national_pattern}")
}
