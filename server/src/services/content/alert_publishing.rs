use sea_orm::{ActiveModelTrait, DatabaseTransaction, EntityTrait, IntoActiveModel};
use uuid::Uuid;

use super::{
    alerts::get_staff_alert,
    images::check_image_exists,
    publishing::{
        AuditedContent, check_year, get_visibility_action, record_change, require_version,
    },
};
use crate::{
    calendar::get_current_time,
    dto::{
        content::{AlertInput, StaffAlert},
        submissions::Outcome,
    },
    entities::{
        content::{
            AlertModule,
            alert::{Entity, Model},
        },
        push::PushStatus,
        staff::AuditAction,
    },
    error::{ApiError, ApiResult},
    services::{
        conflicts::{check_replay, check_version},
        push::{audience::get_reach, outbox},
    },
    state::AppState,
    validation::Validator,
};

const MAX_TITLE_LENGTH: usize = 120;
const MAX_BODY_LENGTH: usize = 5_000;

impl AuditedContent for Model {
    fn get_audit_target(&self) -> &str {
        &self.title
    }

    fn get_audit_detail(&self) -> &str {
        match self.module {
            AlertModule::Alert => "alert",
            AlertModule::Ehw => "EHW page",
            AlertModule::Gbv => "GBV page",
        }
    }
}

/// Stores the alert and its push job in one transaction, so that a crash loses both or neither.
pub async fn create_alert(
    state: &AppState,
    staff_id: Uuid,
    input: AlertInput,
) -> ApiResult<Outcome<StaffAlert>> {
    let alert = validate_alert(&input)?;
    let recipient_count = count_recipients_to_notify(state, &input, &alert).await?;

    let transaction = state.database.begin_write().await?;
    if let Some(stored) = Entity::find_by_id(alert.id).one(&transaction).await? {
        check_replay(replace_content(&stored, alert) == stored)?;
        return get_staff_alert(&transaction, stored.id)
            .await
            .map(Outcome::Replayed);
    }
    check_image_exists(&transaction, alert.image_id).await?;
    let alert = alert.into_active_model().insert(&transaction).await?;
    record_change(&transaction, staff_id, AuditAction::ContentCreated, &alert).await?;
    commit_alert(state, transaction, staff_id, &alert, recipient_count)
        .await
        .map(Outcome::Created)
}

pub async fn update_alert(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    input: AlertInput,
) -> ApiResult<StaffAlert> {
    let content = validate_alert(&input)?;
    let recipient_count = count_recipients_to_notify(state, &input, &content).await?;

    let transaction = state.database.begin_write().await?;
    let stored = find_alert(&transaction, id).await?;
    let mut alert = replace_content(&stored, content);
    if alert != stored {
        check_version(require_version(input.version)?, stored.version)?;
        check_image_exists(&transaction, alert.image_id).await?;
        alert.version += 1;
        alert = alert
            .into_active_model()
            .reset_all()
            .update(&transaction)
            .await?;
        record_change(&transaction, staff_id, AuditAction::ContentChanged, &alert).await?;
    }
    commit_alert(state, transaction, staff_id, &alert, recipient_count).await
}

/// Withdrawing also stops a send in progress. Publishing again does not resume it.
pub async fn set_alert_visibility(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    active: bool,
) -> ApiResult<StaffAlert> {
    let transaction = state.database.begin_write().await?;
    let mut alert = find_alert(&transaction, id).await?;
    if alert.active != active {
        alert.active = active;
        alert = alert
            .into_active_model()
            .reset_all()
            .update(&transaction)
            .await?;
        outbox::finish_job(&transaction, id, PushStatus::Cancelled).await?;
        record_change(
            &transaction,
            staff_id,
            get_visibility_action(active),
            &alert,
        )
        .await?;
    }
    commit_alert(state, transaction, staff_id, &alert, None).await
}

/// Returns `None` if no send is requested or possible. Runs before the write transaction, which
/// a count over every profile would hold for too long.
async fn count_recipients_to_notify(
    state: &AppState,
    input: &AlertInput,
    alert: &Model,
) -> ApiResult<Option<i64>> {
    if !input.notify {
        return Ok(None);
    }
    let reach = get_reach(state, alert.into()).await?;
    Ok(reach.is_configured.then_some(reach.recipient_count))
}

/// Also starts a send if `recipient_count` is given and the alert may be pushed.
async fn commit_alert(
    state: &AppState,
    transaction: DatabaseTransaction,
    staff_id: Uuid,
    alert: &Model,
    recipient_count: Option<i64>,
) -> ApiResult<StaffAlert> {
    if let Some(recipient_count) = recipient_count
        && outbox::is_notifiable(alert)
        && outbox::enqueue_job(&transaction, alert.id, recipient_count).await?
    {
        record_change(&transaction, staff_id, AuditAction::NotificationSent, alert).await?;
    }
    let response = get_staff_alert(&transaction, alert.id).await?;
    state.public_cache.commit_write(transaction).await?;
    state.push.job_signal.notify_one();
    Ok(response)
}

async fn find_alert(transaction: &DatabaseTransaction, id: Uuid) -> ApiResult<Model> {
    let alert = Entity::find_by_id(id).one(transaction).await?;
    alert.ok_or_else(|| ApiError::not_found("alert"))
}

/// Returns `stored` with the editable fields of `content`.
fn replace_content(stored: &Model, content: Model) -> Model {
    Model {
        id: stored.id,
        published_at: stored.published_at,
        active: stored.active,
        version: stored.version,
        ..content
    }
}

fn validate_alert(input: &AlertInput) -> ApiResult<Model> {
    let mut validator = Validator::default();
    validator.check_coordinates(input.lat, input.lng);
    if let Some(expires_at) = input.expires_at {
        check_year(&mut validator, "expiresAt", expires_at);
    }
    let alert = Model {
        id: input.id.unwrap_or_else(Uuid::new_v4),
        module: input.module,
        alert_type: input.r#type,
        title: validator.check_text("title", &input.title, 1..=MAX_TITLE_LENGTH),
        body: validator.check_text("body", &input.body, 1..=MAX_BODY_LENGTH),
        province: input.province,
        image_id: input.image_id,
        lat: input.lat,
        lng: input.lng,
        has_tip_off_form: input.has_tip_off_form.unwrap_or(false),
        published_at: get_current_time(),
        expires_at: input.expires_at,
        active: true,
        version: 1,
    };
    validator.finish()?;
    Ok(alert)
}
