use std::io::{IsTerminal, stdin};

use anyhow::Context;
use clap::Subcommand;
use sea_orm::ActiveEnum;

use crate::{
    config::Config, dto::staff::NewStaffMember, entities::staff::StaffRole,
    services::staff::members::create_member, state::AppState,
};

#[derive(Subcommand)]
pub enum StaffCommand {
    /// Create an account. Reads its password, 12 to 128 characters, from standard input
    Create {
        /// The address with which the member signs in
        #[arg(long)]
        email: String,
        #[arg(long)]
        role: StaffRole,
        /// The name that colleagues see [default: the part of EMAIL before the @]
        #[arg(long)]
        name: Option<String>,
    },
}

pub async fn run_command(command: StaffCommand) -> anyhow::Result<()> {
    let StaffCommand::Create { email, role, name } = command;
    let config = Config::from_environment()?;
    let password = read_password().context("cannot read the password from standard input")?;
    let name = name.unwrap_or_else(|| email.split('@').take(1).collect());

    let state = AppState::new(config).await?;
    let input = NewStaffMember { email, name, role };
    let result = create_member(&state, None, input, &password).await;
    state.shut_down().await?;
    println!("Created {} with role {}", result?.email, role.to_value());
    Ok(())
}

fn read_password() -> std::io::Result<String> {
    if stdin().is_terminal() {
        return rpassword::prompt_password("Password (12 to 128 characters): ");
    }
    Ok(stdin().lines().next().transpose()?.unwrap_or_default())
}
