use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

/// What a column of an imported table holds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ColumnRole {
    Ignored,
    Province,

    // Stations
    Name,
    Latitude,
    Longitude,
    Address,
    Town,
    Phones,
    Kind,
    Hours,
    Services,
    VictimSupport,

    // Statistics
    Level,
    Region,
    Category,
    Period,
    Quarter,
    Count,
    /// The counts of the period that the header names.
    PeriodCounts,
    /// The counts of the category that the header names.
    CategoryCounts,
}

impl ColumnRole {
    /// Whether several columns can have this role.
    pub fn is_repeatable(self) -> bool {
        matches!(
            self,
            Self::Ignored | Self::Town | Self::Phones | Self::PeriodCounts | Self::CategoryCounts
        )
    }
}

#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ColumnMapping {
    /// The number of the header row, starting at 1.
    pub header_row: u32,
    /// A column that is not listed is ignored.
    pub columns: Vec<ColumnAssignment>,
}

#[derive(Clone, Debug, Deserialize, ToSchema)]
pub struct ColumnAssignment {
    /// Starts at 0.
    pub index: usize,
    pub role: ColumnRole,
    /// Names the period or category of a column of counts in place of its header.
    pub label: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ColumnProposal {
    pub header_row: u32,
    pub columns: Vec<ProposedColumn>,
    /// Why the proposed roles do not make a readable table; absent if they do.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub problem: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ProposedColumn {
    pub index: usize,
    pub letter: String,
    pub header: String,
    /// The column's first distinct values.
    pub samples: Vec<String>,
    pub role: ColumnRole,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ProposalQuery {
    /// Required for a workbook.
    pub sheet: Option<String>,
    /// Detected if absent.
    pub header_row: Option<u32>,
}
