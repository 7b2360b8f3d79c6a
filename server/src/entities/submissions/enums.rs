use std::ops::Range;

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum SubmissionKind {
    Tip,
    Complaint,
}

impl SubmissionKind {
    /// Each kind has its own key range, so key order cannot place a complaint between two tip-offs.
    pub fn get_key_range(self) -> Range<i64> {
        const RANGE_SIZE: i64 = 1 << 40;
        match self {
            Self::Tip => 1..RANGE_SIZE,
            Self::Complaint => RANGE_SIZE..2 * RANGE_SIZE,
        }
    }

    pub fn get_statuses(self) -> &'static [SubmissionStatus] {
        use SubmissionStatus::*;
        match self {
            Self::Tip => &[Received, UnderReview, Referred, Closed],
            Self::Complaint => &[Received, Assigned, Investigating, Resolved, Closed],
        }
    }
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "PascalCase")]
#[serde(rename_all = "PascalCase")]
pub enum SubmissionStatus {
    Received,
    UnderReview,
    Referred,
    Assigned,
    Investigating,
    Resolved,
    Closed,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum TipOffCategory {
    Murder,
    Assault,
    Robbery,
    Burglary,
    VehicleCrime,
    Drugs,
    Firearms,
    GangActivity,
    Kidnapping,
    SexualOffence,
    FamilyViolence,
    ChildAbuse,
    Fraud,
    Corruption,
    PoliceMisconduct,
    StockTheft,
    PersonOfInterest,
    Other,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum ComplaintType {
    Rudeness,
    Delay,
    RefusedService,
    Corruption,
    Other,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum SubmissionChannel {
    App,
    Phone,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum MessageAuthor {
    Citizen,
    Staff,
}
