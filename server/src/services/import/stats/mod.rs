//! Import of crime statistics.

mod checks;
mod count_cell;
mod count_roles;
mod duplicates;
mod key_roles;
mod layout;
mod notes;
mod reader;
mod region_cells;
mod series_cells;

use std::sync::Arc;

pub use self::{
    checks::check_layout, count_roles::propose_count_roles, key_roles::propose_key_roles,
    layout::EXPECTED_LAYOUT,
};
use self::{duplicates::remove_duplicate_counts, layout::resolve_layout, reader::CountReader};
use super::{
    FileError, ImportRequest, columns::Columns, rows::read_data_rows, run_parser, source::Source,
};
use crate::{
    dto::import::{ColumnRole, ImportPhase, ImportReport},
    entities::{province::Province, stats::RegionLevel},
    error::ApiResult,
    services::stats::{
        catalog::Catalog,
        dataset::{Dataset, FIRST_STATION_INDEX},
        plan::plan_revision,
        publication::Publication,
        revision::RevisionWriter,
        sums::sum_stations,
    },
    state::AppState,
};

struct ParsedTable {
    dataset: Dataset,
    report: ImportReport,
    /// False if invalid rows could belong to any total.
    is_summable: bool,
}

pub async fn import_stats(
    state: &AppState,
    request: Arc<ImportRequest>,
    publication: Publication,
    content: Vec<u8>,
) -> ApiResult<ImportReport> {
    let settings = &request.settings;
    let parser_request = Arc::clone(&request);
    let ParsedTable {
        mut dataset,
        mut report,
        is_summable,
    } = run_parser(move || parse_table(&content, &parser_request)).await?;

    request.set_progress(ImportPhase::Comparing, 0.0);
    let writer = if settings.dry_run {
        None
    } else {
        Some(RevisionWriter::acquire(state).await?)
    };
    let reader = &state.database.reader;
    let catalog = Catalog::load(reader, &dataset).await?;
    let mut sums = Vec::new();
    if settings.sum_stations && is_summable {
        let station_sums = sum_stations(&dataset, &catalog);
        report
            .notes
            .extend(notes::describe_sums(&station_sums, &dataset));
        sums = station_sums.counts;
    } else if has_stations(&dataset) {
        report
            .notes
            .push(notes::describe_skipped_sums(settings.sum_stations));
    }

    let counts = std::mem::take(&mut dataset.counts);
    let report_progress = |fraction| request.set_progress(ImportPhase::Comparing, fraction);
    let plan = plan_revision(reader, catalog, publication, counts, sums, report_progress).await?;
    notes::add_comparison(&mut report, &plan.comparison, &dataset);
    if let Some(writer) = writer.filter(|_| request.should_save(&report)) {
        let event = request.create_audit_event("statistics", &report);
        let report_progress = |fraction| request.set_progress(ImportPhase::Saving, fraction);
        writer.save_plan(plan, event, report_progress).await?;
        report.is_imported = true;
    }
    Ok(report)
}

fn parse_table(content: &[u8], request: &ImportRequest) -> Result<ParsedTable, FileError> {
    let mut source = Source::open(content, request.kind, &request.settings)?;
    let layout = resolve_layout(&source.columns)?;
    let layout_name = layout.name;
    let mut reader = CountReader::new(layout, &source.columns);
    let mut report = read_data_rows(&mut source, request, |columns, row| {
        reader.read_row(columns, row)
    })?;

    let mut dataset = reader.dataset;
    let has_duplicates = remove_duplicate_counts(&mut dataset, &mut report.invalid_rows);
    if report.invalid_rows.total_count == 0
        && dataset.counts.iter().all(|count| count.value.is_none())
    {
        return Err(FileError(format!(
            "The table holds no counts. {}",
            report.notes.join(" ")
        )));
    }
    check_mpumalanga_rows(&dataset, &source.columns)?;
    report.notes.extend(notes::describe_dataset(
        &dataset,
        layout_name,
        reader.missing_cell_count,
    ));
    Ok(ParsedTable {
        dataset,
        report,
        is_summable: !has_duplicates && !reader.has_unidentified_rows,
    })
}

fn has_stations(dataset: &Dataset) -> bool {
    dataset.regions.len() > FIRST_STATION_INDEX as usize
}

/// Mpumalanga is a province and also a station in KwaZulu-Natal. In a bare list of stations that
/// names no other province, it could be either.
fn check_mpumalanga_rows(dataset: &Dataset, columns: &Columns) -> Result<(), FileError> {
    if columns.has_role(ColumnRole::Level)
        || columns.has_role(ColumnRole::Province)
        || !has_stations(dataset)
    {
        return Ok(());
    }
    let mut provinces = dataset
        .list_counted_regions()
        .filter(|region| region.level == RegionLevel::Province);
    if provinces
        .next()
        .is_some_and(|region| region.province == Some(Province::Mpumalanga))
        && provinces.next().is_none()
    {
        return Err(FileError(
            "“Mpumalanga” could be the province or the station in KwaZulu-Natal. Add a Province \
             column, or write “Mpumalanga (KZN)” for the station."
                .to_owned(),
        ));
    }
    Ok(())
}
