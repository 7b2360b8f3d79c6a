use std::path::PathBuf;

use clap::{Parser, Subcommand};

use crate::commands::{self, import::ImportCommand, staff::StaffCommand};

/// HTTP API and command line of Qapha. Settings come from environment variables.
#[derive(Parser)]
#[command(version)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API and the staff console
    Serve,
    /// Print the OpenAPI document
    Openapi,
    /// Manage staff accounts
    #[command(subcommand)]
    Staff(StaffCommand),
    /// Import stations or crime statistics from a CSV or xlsx file
    #[command(subcommand)]
    Import(ImportCommand),
    /// Write a consistent, encrypted copy of the database, also while the server runs
    Backup {
        /// A file that does not exist yet
        output_file: PathBuf,
    },
}

impl Cli {
    /// Starts the runtime here, so that the binary crate does not compile each command's future again.
    #[tokio::main]
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve => commands::serve::run_command().await,
            Command::Backup { output_file } => commands::backup::run_command(&output_file).await,
            Command::Openapi => commands::openapi::run_command(),
            Command::Staff(command) => commands::staff::run_command(command).await,
            Command::Import(command) => commands::import::run_command(command).await,
        }
    }
}
