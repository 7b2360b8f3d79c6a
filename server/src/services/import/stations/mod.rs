//! Import of the station directory.

mod phones;
mod position;
mod record;

use std::{collections::HashMap, sync::Arc};

use sea_orm::{ConnectionTrait, DbErr, EntityTrait, Iterable, sea_query::OnConflict};

use self::record::StationRecord;
use super::{
    FileError, ImportRequest,
    columns::Columns,
    limits::MAX_STATION_COUNT,
    rows::{RowError, add_issue, read_data_rows},
    run_parser,
    source::Source,
    table::Row,
    wording::join_examples,
};
use crate::{
    calendar::get_current_time,
    dto::import::{ColumnRole, ImportExample, ImportIssues, ImportPhase, ImportReport},
    entities::stations::station,
    error::ApiResult,
    services::{
        staff::audit::record_audit_entry, stations::editing::describe_station,
        stats::plan::MAX_EXAMPLE_COUNT,
    },
    state::AppState,
};

pub const EXPECTED_LAYOUT: &str = "A station table needs a header row with columns named like Name, \
    Latitude and Longitude, and a Province column or the province in brackets after each name.";

const ROWS_PER_STATEMENT: usize = 250;

pub fn check_layout(columns: &Columns) -> Result<(), FileError> {
    let required_columns = [
        (ColumnRole::Name, "name"),
        (ColumnRole::Latitude, "latitude"),
        (ColumnRole::Longitude, "longitude"),
    ];
    match required_columns
        .into_iter()
        .find(|&(role, _)| !columns.has_role(role))
    {
        Some((_, name)) => Err(FileError(format!(
            "No column holds the station’s {name}. {EXPECTED_LAYOUT}"
        ))),
        None => Ok(()),
    }
}

pub async fn import_stations(
    state: &AppState,
    request: Arc<ImportRequest>,
    content: Vec<u8>,
) -> ApiResult<ImportReport> {
    let parser_request = Arc::clone(&request);
    let (records, file_report) =
        run_parser(move || read_records(&content, &parser_request)).await?;

    request.set_progress(ImportPhase::Comparing, 0.0);
    let (_, preview) =
        compare_records(&state.database.reader, &records, file_report.clone()).await?;
    if !request.should_save(&preview) {
        return Ok(preview);
    }

    // The directory is small enough for one short transaction. Comparing again inside it keeps
    // an edit that a colleague has made in the meantime.
    request.set_progress(ImportPhase::Saving, 0.0);
    let transaction = state.database.begin_write().await?;
    let (stations, report) = compare_records(&transaction, &records, file_report).await?;
    for rows in stations.chunks(ROWS_PER_STATEMENT) {
        let mut on_conflict = OnConflict::column(station::Column::Id);
        on_conflict.update_columns(
            station::Column::iter().filter(|column| !matches!(column, station::Column::Id)),
        );
        station::Entity::insert_many(rows.iter().cloned().map(station::ActiveModel::from))
            .on_conflict(on_conflict)
            .exec_without_returning(&transaction)
            .await?;
    }
    record_audit_entry(
        &transaction,
        request.create_audit_event("stations", &report),
    )
    .await?;
    state.public_cache.commit_write(transaction).await?;
    Ok(ImportReport {
        is_imported: true,
        ..report
    })
}

fn read_records(
    content: &[u8],
    request: &ImportRequest,
) -> Result<(Vec<StationRecord>, ImportReport), FileError> {
    let mut source = Source::open(content, request.kind, &request.settings)?;
    let mut records = Vec::new();
    let mut row_numbers = HashMap::new();
    let mut warnings = ImportIssues::default();
    let report = read_data_rows(&mut source, request, |columns, row| {
        if is_footnote(row) {
            return Err(RowError::Ignored("a note"));
        }
        let (record, row_warnings) = StationRecord::read(columns, row)?;
        let first_number = *row_numbers
            .entry((record.name_key.clone(), record.province))
            .or_insert(row.number);
        if first_number != row.number {
            let predicate = format!("has the same name and province as row {first_number}");
            return Err(columns.reject_role(row, ColumnRole::Name, predicate).into());
        }
        if records.len() == MAX_STATION_COUNT {
            return Err(RowError::from_exceeded_limit(MAX_STATION_COUNT, "stations"));
        }
        records.push(record);
        for warning in row_warnings {
            add_issue(&mut warnings, warning);
        }
        Ok(())
    })?;
    Ok((records, ImportReport { warnings, ..report }))
}

/// Whether `row` is one cell such as "Source: SAPS". A lone name is an invalid station instead.
fn is_footnote(row: &Row) -> bool {
    let mut cells = row.cells.iter().filter(|cell| !cell.trim().is_empty());
    let is_note = |cell: &str| cell.contains(':') || cell.starts_with('*');
    cells.next().is_some_and(is_note) && cells.next().is_none()
}

/// Returns the new and changed stations, and `report` with the comparison added.
async fn compare_records(
    connection: &impl ConnectionTrait,
    records: &[StationRecord],
    mut report: ImportReport,
) -> Result<(Vec<station::Model>, ImportReport), DbErr> {
    let directory = station::Entity::find().all(connection).await?;
    let directory: HashMap<_, _> = directory
        .iter()
        .map(|station| ((&station.name_key, station.province), station))
        .collect();
    let updated_at = get_current_time();
    let mut stations = Vec::new();
    let mut retired_names = Vec::new();
    for record in records {
        let stored = directory.get(&(&record.name_key, record.province)).copied();
        let station = record.merge_into(stored);
        let name = describe_station(&station);
        if station.is_retired {
            retired_names.push(name.clone());
        }
        match stored {
            Some(stored) if *stored == station => {
                report.unchanged_count += 1;
                continue;
            }
            Some(stored) => {
                report.changed_count += 1;
                report.changed_examples.push(ImportExample {
                    name,
                    detail: describe_changes(stored, &station),
                });
            }
            None => {
                report.new_count += 1;
                let detail = station
                    .address
                    .clone()
                    .unwrap_or_else(|| format_position(&station));
                report.new_examples.push(ImportExample { name, detail });
            }
        }
        stations.push(station::Model {
            updated_at,
            ..station
        });
    }
    report.new_examples.truncate(MAX_EXAMPLE_COUNT);
    report.changed_examples.truncate(MAX_EXAMPLE_COUNT);
    if !retired_names.is_empty() {
        report.notes.push(format!(
            "Retired stations stay retired: {}.",
            join_examples(retired_names, 10)
        ));
    }
    Ok((stations, report))
}

fn format_position(station: &station::Model) -> String {
    format!("{}, {}", station.lat, station.lng)
}

fn describe_changes(stored: &station::Model, updated: &station::Model) -> String {
    let list_fields = |station: &station::Model| {
        [
            ("Name", station.name.clone()),
            ("Type", format!("{:?}", station.kind)),
            ("Address", station.address.clone().unwrap_or_default()),
            ("Position", format_position(station)),
            ("Phones", station.phones.0.join(", ")),
            ("Hours", station.hours.clone().unwrap_or_default()),
            ("Services", station.services.0.join(", ")),
            (
                "Victim support",
                if station.has_victim_support {
                    "yes"
                } else {
                    "no"
                }
                .to_owned(),
            ),
        ]
    };
    let changes = (list_fields(stored).into_iter().zip(list_fields(updated)))
        .filter(|(before, after)| before != after)
        .map(|((label, before), (_, after))| match before.as_str() {
            "" => format!("{label}: {after}"),
            _ => format!("{label}: {before} → {after}"),
        });
    changes.collect::<Vec<_>>().join("; ")
}
