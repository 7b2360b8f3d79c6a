use serde::Serialize;
use utoipa::ToSchema;

/// The outcome of an import or its preview. The records are stations or counts.
#[derive(Clone, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    /// False for a dry run, and if invalid rows stopped the import.
    pub is_imported: bool,
    pub new_count: usize,
    pub changed_count: usize,
    pub unchanged_count: usize,
    /// The first of the new records.
    pub new_examples: Vec<ImportExample>,
    /// The first of the changed records.
    pub changed_examples: Vec<ImportExample>,
    /// Rows that are not imported.
    pub invalid_rows: ImportIssues,
    /// Values that are left out of a row that is imported.
    pub warnings: ImportIssues,
    /// How the file was read, and what was left out and why.
    pub notes: Vec<String>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ImportExample {
    pub name: String,
    pub detail: String,
}

#[derive(Clone, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportIssues {
    pub total_count: usize,
    /// At most 10,000.
    pub items: Vec<ImportIssue>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ImportIssue {
    pub row: u32,
    /// Letter and header; absent if the cause is the row as a whole.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub column: Option<String>,
    pub cause: String,
}
