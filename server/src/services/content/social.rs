use std::collections::HashSet;

use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait,
    IntoActiveModel, QueryOrder, SqlErr,
};
use url::Url;
use uuid::Uuid;

use super::publishing::{AuditedContent, record_change};
use crate::{
    dto::{
        content::{SocialChannel, SocialChannelInput},
        page::Page,
    },
    entities::{
        content::social_channel::{ActiveModel, Column, Entity, Model},
        staff::AuditAction,
    },
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    services::staff::audit::{AuditEvent, record_audit_entry},
    state::AppState,
    validation::Validator,
};

const MAX_PLATFORM_LENGTH: usize = 40;
const MAX_URL_LENGTH: usize = 300;

impl AuditedContent for Model {
    fn get_audit_target(&self) -> &str {
        &self.platform
    }

    fn get_audit_detail(&self) -> &str {
        &self.handle_url
    }
}

pub async fn list_channels(reader: &DatabaseConnection) -> ApiResult<Page<SocialChannel>> {
    Ok(Page::from_items(load_channels(reader).await?).map_items(SocialChannel::from))
}

/// Appends the channel to the list.
pub async fn create_channel(
    state: &AppState,
    staff_id: Uuid,
    input: SocialChannelInput,
) -> ApiResult<SocialChannel> {
    let input = validate_channel(&input)?;
    let transaction = state.database.begin_write().await?;
    let last_channel = load_channels(&transaction).await?.pop();
    let channel = ActiveModel {
        id: Set(Uuid::new_v4()),
        platform: Set(input.platform),
        handle_url: Set(input.handle_url),
        position: Set(last_channel.map_or(0, |channel| channel.position + 1)),
    };
    let channel = channel
        .insert(&transaction)
        .await
        .map_err(convert_write_error)?;
    record_change(
        &transaction,
        staff_id,
        AuditAction::ContentCreated,
        &channel,
    )
    .await?;
    state.public_cache.commit_write(transaction).await?;
    Ok(channel.into())
}

pub async fn update_channel(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    input: SocialChannelInput,
) -> ApiResult<SocialChannel> {
    let input = validate_channel(&input)?;
    let transaction = state.database.begin_write().await?;
    let channel = ActiveModel {
        platform: Set(input.platform),
        handle_url: Set(input.handle_url),
        ..find_channel(&transaction, id).await?.into_active_model()
    };
    let channel = channel
        .update(&transaction)
        .await
        .map_err(convert_write_error)?;
    record_change(
        &transaction,
        staff_id,
        AuditAction::ContentChanged,
        &channel,
    )
    .await?;
    state.public_cache.commit_write(transaction).await?;
    Ok(channel.into())
}

pub async fn delete_channel(state: &AppState, staff_id: Uuid, id: Uuid) -> ApiResult<()> {
    let transaction = state.database.begin_write().await?;
    let channel = find_channel(&transaction, id).await?;
    Entity::delete_by_id(id).exec(&transaction).await?;
    record_change(
        &transaction,
        staff_id,
        AuditAction::ContentWithdrawn,
        &channel,
    )
    .await?;
    Ok(state.public_cache.commit_write(transaction).await?)
}

pub async fn reorder_channels(state: &AppState, staff_id: Uuid, ids: &[Uuid]) -> ApiResult<()> {
    let transaction = state.database.begin_write().await?;
    let channels = load_channels(&transaction).await?;
    let requested_ids: HashSet<_> = ids.iter().collect();
    let has_every_channel = channels
        .iter()
        .all(|channel| requested_ids.contains(&channel.id));
    if ids.len() != channels.len() || !has_every_channel {
        let detail = "ids must list each stored channel exactly once";
        return Err(ApiError::new(ErrorCode::VersionConflict, detail));
    }
    for (position, id) in (0..).zip(ids) {
        let channel = ActiveModel {
            id: Set(*id),
            position: Set(position),
            ..Default::default()
        };
        channel.update(&transaction).await?;
    }
    let event = AuditEvent::new(Some(staff_id), AuditAction::ContentChanged)
        .with_target("Social channels")
        .with_detail("order");
    record_audit_entry(&transaction, event).await?;
    Ok(state.public_cache.commit_write(transaction).await?)
}

async fn load_channels(connection: &impl ConnectionTrait) -> Result<Vec<Model>, DbErr> {
    Entity::find()
        .order_by_asc(Column::Position)
        .all(connection)
        .await
}

async fn find_channel(connection: &impl ConnectionTrait, id: Uuid) -> ApiResult<Model> {
    let channel = Entity::find_by_id(id).one(connection).await?;
    channel.ok_or_else(|| ApiError::not_found("social channel"))
}

fn validate_channel(input: &SocialChannelInput) -> ApiResult<SocialChannelInput> {
    let mut validator = Validator::default();
    let platform = validator.check_text("platform", &input.platform, 1..=MAX_PLATFORM_LENGTH);
    let url_text = validator.check_text("handleUrl", &input.handle_url, 1..=MAX_URL_LENGTH);
    // A user name disguises the host, as in `https://facebook.com@example.org`.
    let url = Url::parse(&url_text).ok().filter(|url| {
        url.scheme() == "https" && url.username().is_empty() && url.password().is_none()
    });
    validator.check_condition("handleUrl", url.is_some(), FieldErrorCode::Invalid);
    validator.finish()?;
    Ok(SocialChannelInput {
        platform,
        handle_url: url.map(String::from).unwrap_or_default(),
    })
}

fn convert_write_error(error: DbErr) -> ApiError {
    match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            ApiError::invalid_field("handleUrl", FieldErrorCode::Duplicate)
        }
        _ => error.into(),
    }
}
