//! One row of a station table.

use chrono::DateTime;
use uuid::Uuid;

use super::{phones::read_phones, position::read_position};
use crate::{
    dto::import::{ColumnRole, ImportIssue},
    entities::{
        province::Province,
        stations::{StationKind, TextList, station},
    },
    services::{
        import::{
            columns::Columns,
            rows::{check_length, read_station_identity},
            table::{Row, is_missing_value},
        },
        stations::{
            names::{collapse_whitespace, to_name_key},
            rules::{
                MAX_ADDRESS_LENGTH, MAX_HOURS_LENGTH, MAX_SERVICE_COUNT, MAX_SERVICE_LENGTH,
                remove_duplicates,
            },
        },
    },
};

/// A field that is `None` is absent from the file, and keeps its stored value.
pub struct StationRecord {
    name: String,
    pub name_key: String,
    pub province: Province,
    lat: f64,
    lng: f64,
    kind: Option<StationKind>,
    address: Option<String>,
    phones: Option<TextList>,
    hours: Option<String>,
    services: Option<TextList>,
    has_victim_support: Option<bool>,
}

impl StationRecord {
    /// Returns the record with a warning for each phone number that is left out.
    pub fn read(columns: &Columns, row: &Row) -> Result<(Self, Vec<ImportIssue>), ImportIssue> {
        columns.check_width(row)?;
        let (name, province) = read_station_identity(columns, row, ColumnRole::Name)?;
        let province = province.ok_or_else(|| {
            columns.reject_role(
                row,
                ColumnRole::Name,
                "has no province; add a Province column",
            )
        })?;
        let (lat, lng) = read_position(columns, row)?;
        let hours = read_text(columns.get_cell(row, ColumnRole::Hours));
        check_length(
            columns,
            row,
            ColumnRole::Hours,
            hours.as_deref().unwrap_or_default(),
            MAX_HOURS_LENGTH,
        )?;
        let (phones, warnings) = read_phones(columns, row);
        let record = Self {
            name_key: to_name_key(&name),
            name,
            province,
            lat,
            lng,
            kind: read_kind(columns, row)?,
            address: read_address(columns, row)?,
            phones: (!phones.is_empty()).then_some(TextList(phones)),
            hours,
            services: read_services(columns, row)?,
            has_victim_support: read_victim_support(columns, row)?,
        };
        Ok((record, warnings))
    }

    /// Returns `stored` with this record's fields, or a new station. `updated_at` is not set.
    pub fn merge_into(&self, stored: Option<&station::Model>) -> station::Model {
        let base = stored.cloned().unwrap_or_else(|| self.create_station());
        let address = self.address.clone().or(base.address);
        station::Model {
            lat: self.lat,
            lng: self.lng,
            kind: self.kind.unwrap_or(base.kind),
            address_key: address.as_deref().map(to_name_key).unwrap_or_default(),
            address,
            phones: self.phones.clone().unwrap_or(base.phones),
            hours: self.hours.clone().or(base.hours),
            services: self.services.clone().unwrap_or(base.services),
            has_victim_support: self.has_victim_support.unwrap_or(base.has_victim_support),
            ..base
        }
    }

    fn create_station(&self) -> station::Model {
        station::Model {
            id: Uuid::new_v4(),
            name: self.name.clone(),
            name_key: self.name_key.clone(),
            kind: StationKind::Station,
            province: self.province,
            address: None,
            address_key: String::new(),
            lat: self.lat,
            lng: self.lng,
            phones: TextList::default(),
            hours: None,
            services: TextList::default(),
            has_victim_support: false,
            is_retired: false,
            updated_at: DateTime::UNIX_EPOCH,
        }
    }
}

fn read_text(cell: &str) -> Option<String> {
    Some(collapse_whitespace(cell)).filter(|text| !is_missing_value(text))
}

fn read_keyword(columns: &Columns, row: &Row, role: ColumnRole) -> Option<String> {
    read_text(columns.get_cell(row, role)).map(|text| to_name_key(&text))
}

fn read_kind(columns: &Columns, row: &Row) -> Result<Option<StationKind>, ImportIssue> {
    match read_keyword(columns, row, ColumnRole::Kind).as_deref() {
        None => Ok(None),
        Some("station" | "policestation" | "police") => Ok(Some(StationKind::Station)),
        Some(
            "satellite"
            | "satelliteoffice"
            | "satellitestation"
            | "satellitepolicestation"
            | "contactpoint",
        ) => Ok(Some(StationKind::Satellite)),
        Some(
            "victimsupport" | "victimsupportroom" | "victimsupportcentre" | "victimfriendlyroom",
        ) => Ok(Some(StationKind::VictimSupport)),
        Some(_) => Err(columns.reject_role(
            row,
            ColumnRole::Kind,
            "is not station, satellite or victim support",
        )),
    }
}

fn read_victim_support(columns: &Columns, row: &Row) -> Result<Option<bool>, ImportIssue> {
    match read_keyword(columns, row, ColumnRole::VictimSupport).as_deref() {
        None => Ok(None),
        Some("yes" | "y" | "true" | "1" | "ja") => Ok(Some(true)),
        Some("no" | "n" | "false" | "0" | "nee") => Ok(Some(false)),
        Some(_) => {
            Err(columns.reject_role(row, ColumnRole::VictimSupport, "is neither yes nor no"))
        }
    }
}

/// Appends each town that the address does not name, since citizens search the address by town.
fn read_address(columns: &Columns, row: &Row) -> Result<Option<String>, ImportIssue> {
    let mut parts: Vec<String> = Vec::new();
    for column in columns
        .list_columns(ColumnRole::Address)
        .chain(columns.list_columns(ColumnRole::Town))
    {
        let part = read_text(row.get_cell(column.index));
        parts
            .extend(part.filter(|part| !to_name_key(&parts.concat()).contains(&to_name_key(part))));
        if parts.join(", ").chars().count() > MAX_ADDRESS_LENGTH {
            let predicate =
                format!("makes the address longer than {MAX_ADDRESS_LENGTH} characters");
            return Err(columns.reject_cell(row, column.index, predicate));
        }
    }
    Ok((!parts.is_empty()).then(|| parts.join(", ")))
}

fn read_services(columns: &Columns, row: &Row) -> Result<Option<TextList>, ImportIssue> {
    const SEPARATORS: [char; 3] = [';', '|', '\n'];
    let cell = columns.get_cell(row, ColumnRole::Services);
    // A comma separates services only where nothing else does.
    let separators = if cell.contains(SEPARATORS) {
        &SEPARATORS[..]
    } else {
        &[',']
    };
    let services = remove_duplicates(cell.split(separators).filter_map(read_text));
    if services.len() > MAX_SERVICE_COUNT {
        let predicate = format!("lists more than {MAX_SERVICE_COUNT} services");
        return Err(columns.reject_role(row, ColumnRole::Services, predicate));
    }
    for service in &services {
        check_length(
            columns,
            row,
            ColumnRole::Services,
            service,
            MAX_SERVICE_LENGTH,
        )?;
    }
    Ok((!services.is_empty()).then_some(TextList(services)))
}
