//! The importer of stations and statistics, behind both the console and the command line.
//!
//! Its messages are read by staff, so they use a spreadsheet user's words.

mod columns;
mod headers;
pub mod jobs;
pub mod limits;
mod proposal;
mod rows;
mod source;
mod stations;
mod stats;
mod table;
pub mod wording;

use std::sync::{Arc, Mutex};

use uuid::Uuid;

pub use self::jobs::ImportState;
use crate::{
    dto::import::{ImportKind, ImportPhase, ImportProgress, ImportReport, ImportSettings},
    entities::staff::AuditAction,
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    services::{
        staff::audit::AuditEvent,
        stats::publication::{Publication, check_publication},
    },
    state::AppState,
    validation::Validator,
};

/// A reason why a file cannot be imported at all.
#[derive(Debug)]
pub struct FileError(pub String);

impl From<FileError> for ApiError {
    fn from(error: FileError) -> Self {
        Self::new(ErrorCode::UnreadableFile, error.0)
    }
}

pub struct ImportRequest {
    kind: ImportKind,
    file_name: String,
    settings: ImportSettings,
    /// Present if and only if `kind` is `Stats`.
    publication: Option<Publication>,
    staff_id: Option<Uuid>,
    progress: Mutex<ImportProgress>,
}

impl ImportRequest {
    /// Validates `settings`. `staff_id` is `None` on the command line.
    pub fn new(
        kind: ImportKind,
        file_name: String,
        settings: ImportSettings,
        staff_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let source = settings.source.as_deref().unwrap_or_default();
        let publication = (kind == ImportKind::Stats)
            .then(|| check_publication(&mut validator, source, settings.published_at));
        let mut columns = settings.mapping.iter().flat_map(|mapping| &mapping.columns);
        let are_indexes_valid = columns.all(|column| column.index < limits::MAX_COLUMN_COUNT);
        validator.check_condition(
            "mapping.columns.index",
            are_indexes_valid,
            FieldErrorCode::OutOfRange,
        );
        validator.finish()?;
        Ok(Self {
            kind,
            file_name,
            settings,
            publication,
            staff_id,
            progress: Mutex::default(),
        })
    }

    fn set_progress(&self, phase: ImportPhase, fraction: f32) {
        *self.progress.lock().unwrap() = ImportProgress { phase, fraction };
    }

    fn should_save(&self, report: &ImportReport) -> bool {
        let record_count = report.new_count + report.changed_count + report.unchanged_count;
        let is_accepted = self.settings.skip_invalid || report.invalid_rows.total_count == 0;
        !self.settings.dry_run && is_accepted && record_count > 0
    }

    fn create_audit_event(&self, record_name: &str, report: &ImportReport) -> AuditEvent {
        let detail = format!("{record_name}: {}", wording::summarize_report(report));
        AuditEvent::new(self.staff_id, AuditAction::DataImported)
            .with_target(self.file_name.clone())
            .with_detail(detail)
    }
}

/// Stores all accepted records of `content` or none; the report says which.
pub async fn run_import(
    state: &AppState,
    request: Arc<ImportRequest>,
    content: Vec<u8>,
) -> ApiResult<ImportReport> {
    match request.publication.clone() {
        None => stations::import_stations(state, request, content).await,
        Some(publication) => stats::import_stats(state, request, publication, content).await,
    }
}

/// Parses a file outside the async runtime.
async fn run_parser<T: Send + 'static>(
    parse: impl FnOnce() -> Result<T, FileError> + Send + 'static,
) -> ApiResult<T> {
    Ok(tokio::task::spawn_blocking(parse)
        .await
        .map_err(ApiError::internal)??)
}
