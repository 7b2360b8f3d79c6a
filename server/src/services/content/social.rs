use sea_orm::{DatabaseConnection, EntityTrait, QueryOrder};

use crate::{
    dto::{content::SocialChannel, page::Page},
    entities::content::social_channel::{Column, Entity},
    error::ApiResult,
};

pub async fn list_channels(reader: &DatabaseConnection) -> ApiResult<Page<SocialChannel>> {
    let channels = Entity::find()
        .order_by_asc(Column::Position)
        .all(reader)
        .await?;
    Ok(Page::from_items(channels).map_items(SocialChannel::from))
}
