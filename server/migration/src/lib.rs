//! Schema migrations, applied in order whenever the database is opened.

mod m0001_staff;
mod m0002_directory;
mod m0003_content;
mod m0004_submissions;
mod m0005_triage;

use sea_orm_migration::MigrationTrait;
pub use sea_orm_migration::MigratorTrait;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m0001_staff::Migration),
            Box::new(m0002_directory::Migration),
            Box::new(m0003_content::Migration),
            Box::new(m0004_submissions::Migration),
            Box::new(m0005_triage::Migration),
        ]
    }
}
