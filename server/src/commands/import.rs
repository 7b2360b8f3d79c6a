use std::{
    fs::File,
    io::{self, Read, Write},
    path::{Path, PathBuf},
    sync::Arc,
};

use anyhow::{Context, bail};
use chrono::NaiveDate;
use clap::{Args, Subcommand};

use crate::{
    config::Config,
    dto::import::{ImportIssues, ImportKind, ImportReport, ImportSettings},
    services::import::{
        ImportRequest, limits::MAX_FILE_BYTES, run_import, wording::summarize_report,
    },
    state::AppState,
};

#[derive(Subcommand)]
pub enum ImportCommand {
    /// Add and update stations, identified by name and province
    Stations(FileArguments),
    /// Add and update crime statistics
    Stats {
        #[command(flatten)]
        file: FileArguments,
        /// Publisher of the figures, which the app shows
        #[arg(long, value_name = "TEXT")]
        source: String,
        /// Publication date, as YYYY-MM-DD
        #[arg(long, value_name = "DATE")]
        published_at: NaiveDate,
        /// The file covers every station: sum the national and provincial totals that it lacks
        #[arg(long)]
        sum_stations: bool,
    },
}

#[derive(Args)]
pub struct FileArguments {
    /// CSV or xlsx file
    #[arg(value_name = "FILE")]
    path: PathBuf,
    /// Worksheet to read [default: the only one with a readable table]
    #[arg(long, value_name = "NAME")]
    sheet: Option<String>,
    /// Print the report and store nothing
    #[arg(long)]
    dry_run: bool,
    /// Import the valid rows and list the others
    #[arg(long)]
    skip_invalid: bool,
}

pub async fn run_command(command: ImportCommand) -> anyhow::Result<()> {
    let (kind, file, stats_settings) = match command {
        ImportCommand::Stations(file) => (ImportKind::Stations, file, ImportSettings::default()),
        ImportCommand::Stats {
            file,
            source,
            published_at,
            sum_stations,
        } => {
            let settings = ImportSettings {
                source: Some(source),
                published_at: Some(published_at),
                sum_stations,
                ..ImportSettings::default()
            };
            (ImportKind::Stats, file, settings)
        }
    };
    let FileArguments {
        path,
        sheet,
        dry_run,
        skip_invalid,
    } = file;
    let content = read_file(&path).with_context(|| format!("cannot read {}", path.display()))?;
    let file_name = path
        .file_name()
        .unwrap_or_default()
        .to_string_lossy()
        .into_owned();
    let settings = ImportSettings {
        sheet,
        dry_run,
        skip_invalid,
        ..stats_settings
    };
    let request = ImportRequest::new(kind, file_name, settings, None)?;

    let state = AppState::new(Config::from_environment()?).await?;
    let outcome = run_import(&state, Arc::new(request), content).await;
    state.shut_down().await?;
    let report = outcome?;
    let mut output = io::stdout().lock();
    write_report(&mut output, &report)?;
    if report.new_count + report.changed_count + report.unchanged_count == 0 {
        bail!("nothing was imported: the file has no valid row");
    }
    if report.invalid_rows.total_count > 0 && !skip_invalid {
        bail!("nothing was imported: correct the invalid rows, or pass --skip-invalid");
    }
    writeln!(
        output,
        "{}",
        if dry_run {
            "Dry run: nothing was stored."
        } else {
            "Imported."
        }
    )?;
    Ok(())
}

/// Stops one byte past the limit, which is enough for the importer to refuse the file.
fn read_file(path: &Path) -> io::Result<Vec<u8>> {
    let mut content = Vec::new();
    File::open(path)?
        .take(MAX_FILE_BYTES + 1)
        .read_to_end(&mut content)?;
    Ok(content)
}

fn write_report(output: &mut impl Write, report: &ImportReport) -> io::Result<()> {
    for note in &report.notes {
        writeln!(output, "{note}")?;
    }
    for example in &report.changed_examples {
        writeln!(output, "changed: {}: {}", example.name, example.detail)?;
    }
    write_issues(output, "warning", &report.warnings)?;
    write_issues(output, "invalid", &report.invalid_rows)?;
    writeln!(output, "{}.", summarize_report(report))
}

fn write_issues(output: &mut impl Write, label: &str, issues: &ImportIssues) -> io::Result<()> {
    for issue in &issues.items {
        let column = issue
            .column
            .as_ref()
            .map(|column| format!(", column {column}"));
        writeln!(
            output,
            "{label}: row {}{}: {}",
            issue.row,
            column.unwrap_or_default(),
            issue.cause
        )?;
    }
    if issues.total_count > issues.items.len() {
        writeln!(
            output,
            "{label}: {} more are not listed",
            issues.total_count - issues.items.len()
        )?;
    }
    Ok(())
}
