use sea_orm::{
    ColumnTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QuerySelect, SelectExt,
};
use uuid::Uuid;

use super::{Scope, alerts::match_visible_alerts};
use crate::{
    dto::content::ImageSize,
    entities::content::{
        alert,
        content_image::{Column, Entity},
        person,
    },
    error::{ApiError, ApiResult},
};

pub async fn read_image(
    reader: &DatabaseConnection,
    scope: Scope,
    id: Uuid,
    size: ImageSize,
) -> ApiResult<Vec<u8>> {
    if scope == Scope::Public && !is_image_visible(reader, id).await? {
        return Err(ApiError::not_found("image"));
    }
    let column = match size {
        ImageSize::Full => Column::FullJpeg,
        ImageSize::Thumbnail => Column::ThumbnailJpeg,
    };
    let jpeg = Entity::find_by_id(id)
        .select_only()
        .column(column)
        .into_tuple()
        .one(reader)
        .await?;
    jpeg.ok_or_else(|| ApiError::not_found("image"))
}

async fn is_image_visible(reader: &DatabaseConnection, id: Uuid) -> Result<bool, DbErr> {
    let people = person::Entity::find()
        .filter(person::Column::ImageId.eq(id))
        .filter(person::Column::Active.eq(true));
    let alerts = alert::Entity::find()
        .filter(alert::Column::ImageId.eq(id))
        .filter(match_visible_alerts());
    Ok(people.exists(reader).await? || alerts.exists(reader).await?)
}
