//! The overview's counts as CSV.

use csv::{QuoteStyle, WriterBuilder};
use sea_orm::ActiveEnum;

use super::overview::compute_overview;
use crate::{
    database::Database,
    dto::triage::{DurationBucket, Overview, OverviewQuery},
    entities::staff::staff_member,
    error::{ApiError, ApiResult},
    services::staff::audit::{AuditAction, AuditEvent, record_audit_entry},
};

/// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
/// The label comes first. A spreadsheet that splits on semicolons, as South African Excel does,
/// honours quotes only at the start of a line, and could find a formula in a later column.
const HEADER: [&str; 4] = ["Label", "Chart", "Tip-offs", "Complaints"];

pub struct CsvFile {
    pub name: String,
    pub content: Vec<u8>,
}

pub async fn export_overview(
    database: &Database,
    staff: &staff_member::Model,
    query: OverviewQuery,
) -> ApiResult<CsvFile> {
    let overview = compute_overview(&database.reader, staff.role, query).await?;
    let (from, to) = (overview.from, overview.to);
    let content = write_csv(&overview).map_err(ApiError::internal)?;
    let event = AuditEvent::new(Some(staff.id), AuditAction::OverviewExported)
        .with_detail(format!("{from} to {to}"));
    record_audit_entry(&database.writer, event).await?;
    let name = format!("qapha-overview-{from}-to-{to}.csv");
    Ok(CsvFile { name, content })
}

fn write_csv(overview: &Overview) -> anyhow::Result<Vec<u8>> {
    let mut writer = WriterBuilder::new()
        .quote_style(QuoteStyle::NonNumeric)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(HEADER)?;
    let has_complaints = overview.complaints_by_station.is_some();
    let mut write_row = |chart, label: &str, tip_offs: Option<i64>, complaints: Option<i64>| {
        // For a role that reads no complaints, a zero would be a wrong figure.
        let complaints = complaints.filter(|_| has_complaints);
        writer.serialize((escape_formula(label), chart, tip_offs, complaints))
    };
    for row in &overview.intake_by_day {
        let (tip_offs, complaints) = (Some(row.tip_off_count), Some(row.complaint_count));
        write_row("Intake by day", &row.date.to_string(), tip_offs, complaints)?;
    }
    for row in &overview.intake_by_category {
        write_row(
            "Intake by category",
            &row.category.to_value(),
            Some(row.count),
            None,
        )?;
    }
    let duration_charts = [
        ("Backlog by age", &overview.backlog_by_age),
        ("Time to first reply", &overview.time_to_first_reply),
    ];
    for (chart, rows) in duration_charts {
        for row in rows {
            let (tip_offs, complaints) = (Some(row.tip_off_count), Some(row.complaint_count));
            write_row(chart, get_bucket_label(row.bucket), tip_offs, complaints)?;
        }
    }
    for row in overview.complaints_by_station.iter().flatten() {
        write_row(
            "Complaints by station",
            &row.station_name,
            None,
            Some(row.count),
        )?;
    }
    Ok(writer.into_inner()?)
}

/// Spreadsheets differ in which characters start a formula, so only letters and digits are trusted.
fn escape_formula(text: &str) -> String {
    if text.starts_with(char::is_alphanumeric) {
        text.to_owned()
    } else {
        format!("'{text}")
    }
}

fn get_bucket_label(bucket: DurationBucket) -> &'static str {
    match bucket {
        DurationBucket::Under1Hour => "Under 1 hour",
        DurationBucket::Under4Hours => "1 to 4 hours",
        DurationBucket::Under1Day => "4 to 24 hours",
        DurationBucket::Under3Days => "1 to 3 days",
        DurationBucket::Under7Days => "3 to 7 days",
        DurationBucket::Under30Days => "7 to 30 days",
        DurationBucket::Over30Days => "Over 30 days",
    }
}
