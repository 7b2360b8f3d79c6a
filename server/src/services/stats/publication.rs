use chrono::NaiveDate;

use crate::{calendar::get_current_date, error::FieldErrorCode, validation::Validator};

const MAX_SOURCE_LENGTH: usize = 200;
const EARLIEST_DATE: NaiveDate = NaiveDate::from_ymd_opt(1900, 1, 1).unwrap();

/// The source and publication date that the app shows with a count.
#[derive(Clone, Debug)]
pub struct Publication {
    pub source: String,
    pub published_at: NaiveDate,
}

/// The result is valid once `validator.finish` succeeds.
pub fn check_publication(
    validator: &mut Validator,
    source: &str,
    published_at: Option<NaiveDate>,
) -> Publication {
    validator.check_condition(
        "publishedAt",
        published_at.is_some(),
        FieldErrorCode::Required,
    );
    let published_at = published_at.unwrap_or_default();
    validator.check_condition(
        "publishedAt",
        published_at >= EARLIEST_DATE,
        FieldErrorCode::OutOfRange,
    );
    validator.check_condition(
        "publishedAt",
        published_at <= get_current_date(),
        FieldErrorCode::InFuture,
    );
    Publication {
        source: validator.check_text("source", source, 1..=MAX_SOURCE_LENGTH),
        published_at,
    }
}
