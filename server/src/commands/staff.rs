use clap::Subcommand;

#[derive(Subcommand)]
pub enum StaffCommand {}

pub async fn run_command(command: StaffCommand) -> anyhow::Result<()> {
    match command {}
}
