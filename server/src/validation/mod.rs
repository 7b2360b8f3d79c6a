//! Checks and normalises request fields, and reports every bad field in one response.

mod phone;

use std::ops::RangeInclusive;

pub use self::phone::normalize_phone;
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};

const MAX_EMAIL_LENGTH: usize = 254;

/// Each `check_*` method returns the normalised value, which is valid once `finish` succeeds.
#[derive(Default)]
pub struct Validator {
    errors: FieldErrors,
}

impl Validator {
    /// Keeps the first error of each field.
    pub fn add_error(&mut self, field: &str, code: FieldErrorCode) {
        self.errors.entry(field.to_owned()).or_insert(code);
    }

    pub fn check_condition(&mut self, field: &str, is_valid: bool, code: FieldErrorCode) {
        if !is_valid {
            self.add_error(field, code);
        }
    }

    /// Trims `value` and counts its length in Unicode code points.
    pub fn check_text(
        &mut self,
        field: &str,
        value: &str,
        length_range: RangeInclusive<usize>,
    ) -> String {
        let text = trim_text(value);
        let length = text.chars().count();
        if length < *length_range.start() {
            let code = if length == 0 {
                FieldErrorCode::Required
            } else {
                FieldErrorCode::TooShort
            };
            self.add_error(field, code);
        }
        self.check_condition(
            field,
            length <= *length_range.end(),
            FieldErrorCode::TooLong,
        );
        // SQLite's text functions stop at a NUL character.
        self.check_condition(field, !text.contains('\0'), FieldErrorCode::Invalid);
        text.to_owned()
    }

    pub fn check_optional_text(
        &mut self,
        field: &str,
        value: Option<&str>,
        max_length: usize,
    ) -> Option<String> {
        omit_blank(value).map(|text| self.check_text(field, text, 1..=max_length))
    }

    /// Returns the number in E.164.
    pub fn check_phone(&mut self, field: &str, value: &str) -> String {
        let text = trim_text(value);
        let phone = normalize_phone(text);
        self.check_condition(field, !text.is_empty(), FieldErrorCode::Required);
        self.check_condition(field, phone.is_some(), FieldErrorCode::Invalid);
        phone.unwrap_or_default()
    }

    pub fn check_optional_phone(&mut self, field: &str, value: Option<&str>) -> Option<String> {
        omit_blank(value).map(|text| self.check_phone(field, text))
    }

    pub fn check_email(&mut self, field: &str, value: &str) -> String {
        let email = self.check_text(field, value, 1..=MAX_EMAIL_LENGTH);
        let is_valid = garde::rules::email::parse_email(&email).is_ok();
        self.check_condition(field, is_valid, FieldErrorCode::Invalid);
        email
    }

    /// The fields `lat` and `lng` are given together or not at all.
    pub fn check_coordinates(&mut self, lat: Option<f64>, lng: Option<f64>) {
        match (lat, lng) {
            (Some(lat), Some(lng)) => {
                self.check_condition("lat", lat.abs() <= 90.0, FieldErrorCode::OutOfRange);
                self.check_condition("lng", lng.abs() <= 180.0, FieldErrorCode::OutOfRange);
            }
            (Some(_), None) => self.add_error("lng", FieldErrorCode::Required),
            (None, Some(_)) => self.add_error("lat", FieldErrorCode::Required),
            (None, None) => {}
        }
    }

    pub fn finish(self) -> ApiResult<()> {
        if self.errors.is_empty() {
            Ok(())
        } else {
            Err(ApiError::invalid_fields(self.errors))
        }
    }
}

/// Trims the same characters as JavaScript's `trim`, so that the app and the server agree.
pub fn trim_text(text: &str) -> &str {
    text.trim_matches(|character: char| {
        character == '\u{feff}' || (character.is_whitespace() && character != '\u{85}')
    })
}

/// Trims an optional field, and treats a blank one as absent.
pub fn omit_blank(value: Option<&str>) -> Option<&str> {
    value.map(trim_text).filter(|text| !text.is_empty())
}
