use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter, QuerySelect, QueryTrait, SelectExt, sea_query::SelectStatement,
};
use uuid::Uuid;

use super::{Scope, alerts::match_visible_alerts};
use crate::{
    calendar::get_current_time,
    database::Database,
    dto::content::{ImageSize, UploadedImage},
    entities::content::{
        alert,
        content_image::{Column, Entity, Model},
        person,
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    services::photos::FileUpload,
    state::AppState,
};

const FULL_EDGE_PIXELS: u32 = 1_000;
const THUMBNAIL_EDGE_PIXELS: u32 = 280;
/// How long an upload waits for the form that will refer to it.
const UNUSED_IMAGE_LIFETIME: TimeDelta = TimeDelta::hours(24);

pub async fn store_image(state: &AppState, upload: FileUpload) -> ApiResult<UploadedImage> {
    let [full_jpeg, thumbnail_jpeg] = state
        .photo_pipeline
        .process_upload(upload, [FULL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS])
        .await?;
    let image_id = Uuid::new_v4();
    let image = Model {
        id: image_id,
        uploaded_at: get_current_time(),
        thumbnail_jpeg,
        full_jpeg,
    };
    Entity::insert(image.into_active_model())
        .exec_without_returning(&state.database.writer)
        .await?;
    Ok(UploadedImage { image_id })
}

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

/// Deletes abandoned uploads and replaced images.
pub async fn delete_unused_images(database: &Database, now: DateTime<Utc>) -> ApiResult<()> {
    Entity::delete_many()
        .filter(Column::UploadedAt.lt(now - UNUSED_IMAGE_LIFETIME))
        .filter(
            Column::Id.not_in_subquery(select_image_ids::<person::Entity>(person::Column::ImageId)),
        )
        .filter(
            Column::Id.not_in_subquery(select_image_ids::<alert::Entity>(alert::Column::ImageId)),
        )
        .exec(&database.writer)
        .await?;
    Ok(())
}

pub(super) async fn check_image_exists(
    transaction: &impl ConnectionTrait,
    image_id: Option<Uuid>,
) -> ApiResult<()> {
    if let Some(id) = image_id
        && !Entity::find_by_id(id).exists(transaction).await?
    {
        return Err(ApiError::invalid_field("imageId", FieldErrorCode::NotFound));
    }
    Ok(())
}

/// Excludes nulls, with which `NOT IN` would match no row.
fn select_image_ids<E: EntityTrait>(column: E::Column) -> SelectStatement {
    E::find()
        .select_only()
        .column(column)
        .filter(column.is_not_null())
        .into_query()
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
