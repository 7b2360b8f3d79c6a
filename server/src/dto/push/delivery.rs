use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::entities::{
    content::{AlertType, alert},
    province::Province,
    push::{PushStatus, push_job},
};

/// The properties of an alert that decide which phones are notified.
#[derive(Clone, Copy, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Audience {
    pub topic: AlertType,
    pub province: Option<Province>,
}

impl From<&alert::Model> for Audience {
    fn from(alert: &alert::Model) -> Self {
        Self {
            topic: alert.alert_type,
            province: alert.province,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushReach {
    /// False when `PUSH_RELAY_URL` is unset, in which case nothing is sent.
    pub is_configured: bool,
    pub recipient_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushProgress {
    status: PushStatus,
    /// The number of recipients at the start. Phones may opt in or out during the send.
    recipient_count: i64,
    sent_count: i64,
    /// Failed deliveries, other than those in `unregisteredCount`.
    failed_count: i64,
    /// Phones whose token is no longer registered, usually because the app was removed.
    unregistered_count: i64,
    /// Why the latest request to the relay failed.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    relay_error: Option<String>,
    /// The relay's reason for the latest delivery in `failedCount`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    delivery_error: Option<String>,
}

impl From<push_job::Model> for PushProgress {
    fn from(job: push_job::Model) -> Self {
        Self {
            status: job.status,
            recipient_count: job.recipient_count,
            sent_count: job.sent_count,
            failed_count: job.failed_count,
            unregistered_count: job.unregistered_count,
            relay_error: job.relay_error,
            delivery_error: job.delivery_error,
        }
    }
}
