use chrono::NaiveDate;
use sea_orm::Iterable;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::{
    content::AlertType,
    province::Province,
    push::{PushPlatform, profile},
};

/// Replaces the whole profile: an absent field is erased.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileInput {
    pub notifications_on: bool,
    pub topics: Vec<AlertType>,
    #[schema(max_length = 100)]
    pub display_name: Option<String>,
    /// As typed; stored in E.164.
    pub phone: Option<String>,
    pub province: Option<Province>,
    /// The native APNs or FCM token.
    #[schema(max_length = 512)]
    pub push_token: Option<String>,
    /// Required with `pushToken`.
    pub push_platform: Option<PushPlatform>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    notifications_on: bool,
    topics: Vec<AlertType>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    display_name: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    phone: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    province: Option<Province>,
    /// Removed when the relay reports that it is no longer registered.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    push_token: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    push_platform: Option<PushPlatform>,
    created_at: NaiveDate,
}

impl From<profile::Model> for Profile {
    fn from(profile: profile::Model) -> Self {
        Self {
            notifications_on: profile.notifications_on,
            topics: AlertType::iter()
                .filter(|topic| profile.topic_mask & topic.to_topic_bit() != 0)
                .collect(),
            display_name: profile.display_name,
            phone: profile.phone,
            province: profile.province,
            push_token: profile.push_token,
            push_platform: profile.push_platform,
            created_at: profile.created_on,
        }
    }
}
