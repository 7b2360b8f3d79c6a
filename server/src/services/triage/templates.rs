//! Reply templates.

use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait,
};
use uuid::Uuid;

use crate::{
    database::Database,
    dto::triage::ReplyTemplateInput,
    entities::triage::reply_template::{ActiveModel, Entity, Model},
    error::{ApiError, ApiResult},
    services::{
        staff::audit::{AuditAction, AuditEvent, record_audit_entry},
        submissions::thread::MAX_MESSAGE_LENGTH,
    },
    validation::Validator,
};

const MAX_TITLE_LENGTH: usize = 80;

/// Sorted by title.
pub async fn list_templates(connection: &impl ConnectionTrait) -> Result<Vec<Model>, DbErr> {
    let mut templates = Entity::find().all(connection).await?;
    templates.sort_by_cached_key(|template| template.title.to_lowercase());
    Ok(templates)
}

pub async fn create_template(
    database: &Database,
    staff_id: Uuid,
    input: ReplyTemplateInput,
) -> ApiResult<Model> {
    let row = build_row(Uuid::new_v4(), &input)?;
    let transaction = database.begin_write().await?;
    let template = row.insert(&transaction).await?;
    commit_template_change(transaction, staff_id, &template, "created").await?;
    Ok(template)
}

pub async fn change_template(
    database: &Database,
    staff_id: Uuid,
    id: Uuid,
    input: ReplyTemplateInput,
) -> ApiResult<Model> {
    let row = build_row(id, &input)?;
    let transaction = database.begin_write().await?;
    load_template(&transaction, id).await?;
    let template = row.update(&transaction).await?;
    commit_template_change(transaction, staff_id, &template, "edited").await?;
    Ok(template)
}

pub async fn delete_template(database: &Database, staff_id: Uuid, id: Uuid) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let template = load_template(&transaction, id).await?;
    Entity::delete_by_id(id).exec(&transaction).await?;
    Ok(commit_template_change(transaction, staff_id, &template, "deleted").await?)
}

fn build_row(id: Uuid, input: &ReplyTemplateInput) -> ApiResult<ActiveModel> {
    let mut validator = Validator::default();
    let row = ActiveModel {
        id: Set(id),
        title: Set(validator.check_text("title", &input.title, 1..=MAX_TITLE_LENGTH)),
        body: Set(validator.check_text("body", &input.body, 1..=MAX_MESSAGE_LENGTH)),
    };
    validator.finish()?;
    Ok(row)
}

async fn load_template(connection: &impl ConnectionTrait, id: Uuid) -> ApiResult<Model> {
    let template = Entity::find_by_id(id).one(connection).await?;
    template.ok_or_else(|| ApiError::not_found("reply template"))
}

async fn commit_template_change(
    transaction: DatabaseTransaction,
    staff_id: Uuid,
    template: &Model,
    detail: &str,
) -> Result<(), DbErr> {
    let event = AuditEvent::new(Some(staff_id), AuditAction::TemplateChanged)
        .with_target(&template.title)
        .with_detail(detail);
    record_audit_entry(&transaction, event).await?;
    transaction.commit().await
}
