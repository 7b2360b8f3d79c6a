//! The clock, and calendar dates in Africa/Johannesburg.

use chrono::{DateTime, FixedOffset, NaiveDate, NaiveTime, SubsecRound, Utc};

/// South Africa has no daylight saving time.
pub const JOHANNESBURG_OFFSET: FixedOffset = FixedOffset::east_opt(2 * 3600).unwrap();

/// Truncated to milliseconds, so that a timestamp survives a round trip through JavaScript.
pub fn get_current_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(3)
}

pub fn get_current_date() -> NaiveDate {
    to_local_date(Utc::now())
}

pub fn to_local_date(time: DateTime<Utc>) -> NaiveDate {
    time.with_timezone(&JOHANNESBURG_OFFSET).date_naive()
}

/// Saturates at the earliest representable time.
pub fn to_start_of_day(date: NaiveDate) -> DateTime<Utc> {
    date.and_time(NaiveTime::MIN)
        .checked_sub_offset(JOHANNESBURG_OFFSET)
        .map_or(DateTime::<Utc>::MIN_UTC, |time| time.and_utc())
}
