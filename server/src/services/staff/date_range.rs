//! The `from` and `to` parameters of staff lists: inclusive dates in Africa/Johannesburg.

use chrono::{Datelike, NaiveDate, TimeDelta};
use sea_orm::{ColumnTrait, Condition};

use crate::{
    calendar::to_start_of_day,
    error::{ApiResult, FieldErrorCode},
    validation::Validator,
};

#[derive(Clone, Copy)]
pub struct DateRange {
    pub from: Option<NaiveDate>,
    pub to: Option<NaiveDate>,
}

impl DateRange {
    pub fn new(from: Option<NaiveDate>, to: Option<NaiveDate>) -> ApiResult<Self> {
        let mut validator = Validator::default();
        for (field, date) in [("from", from), ("to", to)] {
            // Timestamps are compared as text, which orders only four-digit years.
            let is_valid = date.is_none_or(|date| (1..=9999).contains(&date.year()));
            validator.check_condition(field, is_valid, FieldErrorCode::OutOfRange);
        }
        validator.finish()?;
        Ok(Self { from, to })
    }

    pub fn to_condition(self, timestamp_column: impl ColumnTrait) -> Condition {
        let start = self.from.map(to_start_of_day);
        let end = self
            .to
            .map(|date| to_start_of_day(date) + TimeDelta::days(1));
        Condition::all()
            .add_option(start.map(|start| timestamp_column.gte(start)))
            .add_option(end.map(|end| timestamp_column.lt(end)))
    }
}
