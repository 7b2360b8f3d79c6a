use clap::Subcommand;

#[derive(Subcommand)]
pub enum ImportCommand {}

pub async fn run_command(command: ImportCommand) -> anyhow::Result<()> {
    match command {}
}
