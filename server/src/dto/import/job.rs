use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{ColumnMapping, ImportReport};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportKind {
    Stations,
    Stats,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UploadQuery {
    pub kind: ImportKind,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportUpload {
    pub id: Uuid,
    pub kind: ImportKind,
    pub file_name: String,
    /// Empty for a CSV file.
    pub sheets: Vec<ImportSheet>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSheet {
    pub name: String,
    pub is_hidden: bool,
    /// The importer recognises the sheet's columns.
    pub is_readable: bool,
}

#[derive(Clone, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSettings {
    /// If absent, the workbook's only readable sheet.
    pub sheet: Option<String>,
    /// If absent, the proposed mapping.
    pub mapping: Option<ColumnMapping>,
    /// Report without storing anything.
    pub dry_run: bool,
    /// Import the valid rows even if others are invalid.
    pub skip_invalid: bool,
    /// Required for statistics.
    pub source: Option<String>,
    /// Required for statistics.
    pub published_at: Option<NaiveDate>,
    /// The file covers every station, so unpublished totals are summed from them.
    #[serde(default)]
    pub sum_stations: bool,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "camelCase")]
pub enum ImportJob {
    Running {
        progress: ImportProgress,
    },
    Finished {
        report: ImportReport,
    },
    /// Nothing was stored.
    Failed {
        message: String,
    },
}

#[derive(Clone, Copy, Debug, Default, Serialize, ToSchema)]
pub struct ImportProgress {
    pub phase: ImportPhase,
    /// The completed share of the phase, from 0 to 1.
    pub fraction: f32,
}

#[derive(Clone, Copy, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportPhase {
    #[default]
    Reading,
    Comparing,
    Saving,
}
