use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::entities::submissions::TipOffCategory;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OverviewQuery {
    /// Defaults to a period of 30 days. The longest period is 366 days.
    pub from: Option<NaiveDate>,
    /// Inclusive; defaults to today.
    pub to: Option<NaiveDate>,
}

/// Counts of the submissions that the caller may read.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Overview {
    pub from: NaiveDate,
    pub to: NaiveDate,
    /// Every day of the period.
    pub intake_by_day: Vec<DayCount>,
    /// Tip-offs, the most frequent category first.
    pub intake_by_category: Vec<CategoryCount>,
    /// Submissions that are open now, regardless of the period.
    pub backlog_by_age: Vec<DurationCount>,
    pub time_to_first_reply: Vec<DurationCount>,
    /// Open submissions of the period without a reply.
    pub unanswered_count: i64,
    /// Of tip-offs; absent if none has a reply.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub median_first_reply_minutes: Option<i64>,
    /// The most frequent first; absent for a role that reads no complaints.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub complaints_by_station: Option<Vec<StationCount>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayCount {
    pub date: NaiveDate,
    pub tip_off_count: i64,
    pub complaint_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct CategoryCount {
    pub category: TipOffCategory,
    pub count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationCount {
    pub station_name: String,
    pub count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DurationCount {
    pub bucket: DurationBucket,
    pub tip_off_count: i64,
    pub complaint_count: i64,
}

/// Each bucket begins where the previous one ends. A complaint records only its day, so its
/// shortest bucket is `under1Day`.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DurationBucket {
    Under1Hour,
    Under4Hours,
    Under1Day,
    Under3Days,
    Under7Days,
    Under30Days,
    Over30Days,
}
