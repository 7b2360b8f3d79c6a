use crate::routes::build_openapi;

pub fn run_command() -> anyhow::Result<()> {
    println!("{}", build_openapi().to_pretty_json()?);
    Ok(())
}
