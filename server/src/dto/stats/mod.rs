use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::entities::{province::Province, stats::RegionLevel};

/// Above South Africa's population, so a larger number is no count of crimes.
pub const MAX_COUNT_VALUE: u32 = 100_000_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrimeStat {
    pub id: String,
    pub region: String,
    pub region_level: RegionLevel,
    pub category: String,
    /// A financial year, `2024/25`, or a quarter, `Jan–Mar 2025`.
    pub period: String,
    pub period_group: PeriodGroup,
    pub count: u32,
    /// The count is a sum of station counts, not a published total.
    pub is_sum: bool,
    pub source: String,
    pub published_at: NaiveDate,
}

/// Only periods of the same group are comparable.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PeriodGroup {
    FinancialYear,
    AprToJun,
    JulToSep,
    OctToDec,
    JanToMar,
}

#[derive(Serialize, ToSchema)]
pub struct StatRegion {
    /// The value of the `region` parameter. A namesake has its province in brackets.
    pub name: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub province: Option<Province>,
}

#[derive(Serialize, ToSchema)]
pub struct StatCategory {
    pub name: String,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct RegionFilter {
    pub region_level: RegionLevel,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct CategoryFilter {
    pub region_level: RegionLevel,
    /// Required unless `regionLevel` is `national`.
    pub region: Option<String>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct SeriesFilter {
    pub region_level: RegionLevel,
    /// Required unless `regionLevel` is `national`.
    pub region: Option<String>,
    pub category: String,
}

/// Sets one count of a region that has statistics.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatCorrection {
    pub region_level: RegionLevel,
    /// Required unless `regionLevel` is `national`.
    pub region: Option<String>,
    pub category: String,
    pub period: String,
    pub count: u32,
    pub source: String,
    pub published_at: NaiveDate,
}
