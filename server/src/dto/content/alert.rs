use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::ImageSize;
use crate::{
    dto::push::PushProgress,
    entities::{
        content::{AlertModule, AlertType, alert},
        province::Province,
        push::push_job,
    },
};

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AlertQuery {
    /// Every module when absent.
    pub module: Option<AlertModule>,
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    id: Uuid,
    module: AlertModule,
    r#type: AlertType,
    title: String,
    body: String,
    /// Absent for the whole country.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    province: Option<Province>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    image_url: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    thumbnail_url: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    lat: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    lng: Option<f64>,
    has_tip_off_form: bool,
    published_at: DateTime<Utc>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    expires_at: Option<DateTime<Utc>>,
}

impl From<alert::Model> for Alert {
    fn from(alert: alert::Model) -> Self {
        Self {
            id: alert.id,
            module: alert.module,
            r#type: alert.alert_type,
            title: alert.title,
            body: alert.body,
            province: alert.province,
            image_url: alert.image_id.map(|id| ImageSize::Full.format_url(id)),
            thumbnail_url: alert.image_id.map(|id| ImageSize::Thumbnail.format_url(id)),
            lat: alert.lat,
            lng: alert.lng,
            has_tip_off_form: alert.has_tip_off_form,
            published_at: alert.published_at,
            expires_at: alert.expires_at,
        }
    }
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AlertStatus {
    Published,
    Expired,
    Withdrawn,
}

impl From<&alert::Model> for AlertStatus {
    fn from(alert: &alert::Model) -> Self {
        if !alert.active {
            Self::Withdrawn
        } else if alert.expires_at.is_some_and(|time| time <= Utc::now()) {
            Self::Expired
        } else {
            Self::Published
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffAlert {
    #[serde(flatten)]
    alert: Alert,
    status: AlertStatus,
    version: i64,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    image_id: Option<Uuid>,
    /// Absent if no notification was sent.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    push: Option<PushProgress>,
}

impl From<(alert::Model, Option<push_job::Model>)> for StaffAlert {
    fn from((alert, job): (alert::Model, Option<push_job::Model>)) -> Self {
        Self {
            status: AlertStatus::from(&alert),
            version: alert.version,
            image_id: alert.image_id,
            push: job.map(PushProgress::from),
            alert: alert.into(),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertInput {
    /// For `POST`: a client-generated id, with which a repeated request publishes and sends once.
    pub id: Option<Uuid>,
    /// Required by `PUT`: the version that was edited.
    pub version: Option<i64>,
    pub module: AlertModule,
    pub r#type: AlertType,
    #[schema(min_length = 1, max_length = 120)]
    pub title: String,
    #[schema(min_length = 1, max_length = 5000)]
    pub body: String,
    /// Notifies the phones to which this alert has not been sent yet. Applies only to a visible
    /// alert of the module `alert`, on a server with a push relay.
    pub notify: bool,
    pub province: Option<Province>,
    pub expires_at: Option<DateTime<Utc>>,
    pub image_id: Option<Uuid>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub has_tip_off_form: Option<bool>,
}
