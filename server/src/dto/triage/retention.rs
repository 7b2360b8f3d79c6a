use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RetentionPolicy {
    /// Whole days for which a submission is kept after the day of its closure. While it is absent,
    /// nothing is deleted.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false, minimum = 1, maximum = 36500)]
    pub retention_days: Option<u32>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RetentionPreviewQuery {
    #[param(minimum = 1, maximum = 36500)]
    pub retention_days: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RetentionPreview {
    pub delete_count: u64,
    /// Submissions past the period that a legal hold retains.
    pub legal_hold_count: u64,
}
