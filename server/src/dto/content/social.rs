use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::content::social_channel;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocialChannel {
    id: Uuid,
    platform: String,
    handle_url: String,
    order: i32,
}

impl From<social_channel::Model> for SocialChannel {
    fn from(channel: social_channel::Model) -> Self {
        Self {
            id: channel.id,
            platform: channel.platform,
            handle_url: channel.handle_url,
            order: channel.position,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocialChannelInput {
    #[schema(min_length = 1, max_length = 40)]
    pub platform: String,
    /// An https address without a user name or password.
    #[schema(max_length = 300)]
    pub handle_url: String,
}

#[derive(Deserialize, ToSchema)]
pub struct SocialChannelOrder {
    /// The id of every channel, once each.
    pub ids: Vec<Uuid>,
}
