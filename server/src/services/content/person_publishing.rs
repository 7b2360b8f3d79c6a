use sea_orm::{ActiveModelTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, SelectExt};
use uuid::Uuid;

use super::{
    Scope,
    images::check_image_exists,
    people::get_person,
    publishing::{
        AuditedContent, check_year, get_visibility_action, record_change, require_version,
    },
};
use crate::{
    calendar::get_current_date,
    dto::{
        content::{PersonInput, StaffPerson},
        submissions::Outcome,
    },
    entities::{
        content::person::{Entity, Model},
        staff::AuditAction,
        stations::station,
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    services::{
        conflicts::{check_replay, check_version},
        stations::names::to_name_key,
    },
    state::AppState,
    validation::Validator,
};

const MAX_NAME_LENGTH: usize = 100;
const MAX_DESCRIPTION_LENGTH: usize = 1_000;
const MAX_CASE_NUMBER_LENGTH: usize = 50;

/// The audit log is append-only, so it records the case number instead of the name.
impl AuditedContent for Model {
    fn get_audit_target(&self) -> &str {
        &self.case_number
    }

    fn get_audit_detail(&self) -> &str {
        "person of interest"
    }
}

pub async fn create_person(
    state: &AppState,
    staff_id: Uuid,
    input: PersonInput,
) -> ApiResult<Outcome<StaffPerson>> {
    let person = validate_person(&input)?;
    let transaction = state.database.begin_write().await?;
    if let Some(stored) = Entity::find_by_id(person.id).one(&transaction).await? {
        check_replay(replace_content(&stored, person) == stored)?;
        return get_person(&transaction, Scope::Staff, stored.id)
            .await
            .map(Outcome::Replayed);
    }
    check_references(&transaction, &person).await?;
    let person = person.into_active_model().insert(&transaction).await?;
    record_change(&transaction, staff_id, AuditAction::ContentCreated, &person).await?;
    commit_person(state, transaction, person.id)
        .await
        .map(Outcome::Created)
}

pub async fn update_person(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    input: PersonInput,
) -> ApiResult<StaffPerson> {
    let content = validate_person(&input)?;
    let transaction = state.database.begin_write().await?;
    let stored = find_person(&transaction, id).await?;
    let mut person = replace_content(&stored, content);
    if person != stored {
        check_version(require_version(input.version)?, stored.version)?;
        check_references(&transaction, &person).await?;
        person.version += 1;
        record_change(&transaction, staff_id, AuditAction::ContentChanged, &person).await?;
        person
            .into_active_model()
            .reset_all()
            .update(&transaction)
            .await?;
    }
    commit_person(state, transaction, id).await
}

pub async fn set_person_visibility(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    active: bool,
) -> ApiResult<StaffPerson> {
    let transaction = state.database.begin_write().await?;
    let mut person = find_person(&transaction, id).await?;
    if person.active != active {
        person.active = active;
        record_change(
            &transaction,
            staff_id,
            get_visibility_action(active),
            &person,
        )
        .await?;
        person
            .into_active_model()
            .reset_all()
            .update(&transaction)
            .await?;
    }
    commit_person(state, transaction, id).await
}

async fn commit_person(
    state: &AppState,
    transaction: DatabaseTransaction,
    id: Uuid,
) -> ApiResult<StaffPerson> {
    let response = get_person(&transaction, Scope::Staff, id).await?;
    state.public_cache.commit_write(transaction).await?;
    Ok(response)
}

async fn find_person(transaction: &DatabaseTransaction, id: Uuid) -> ApiResult<Model> {
    let person = Entity::find_by_id(id).one(transaction).await?;
    person.ok_or_else(|| ApiError::not_found("person"))
}

async fn check_references(transaction: &DatabaseTransaction, person: &Model) -> ApiResult<()> {
    let station = station::Entity::find_by_id(person.station_id);
    if !station.exists(transaction).await? {
        return Err(ApiError::invalid_field(
            "stationId",
            FieldErrorCode::NotFound,
        ));
    }
    check_image_exists(transaction, Some(person.image_id)).await
}

/// Returns `stored` with the editable fields of `content`.
fn replace_content(stored: &Model, content: Model) -> Model {
    Model {
        id: stored.id,
        active: stored.active,
        version: stored.version,
        ..content
    }
}

fn validate_person(input: &PersonInput) -> ApiResult<Model> {
    let mut validator = Validator::default();
    let name = validator.check_optional_text("name", input.name.as_deref(), MAX_NAME_LENGTH);
    let age_or_description = validator.check_text(
        "ageOrDescription",
        &input.age_or_description,
        1..=MAX_DESCRIPTION_LENGTH,
    );
    let case_number =
        validator.check_text("caseNumber", &input.case_number, 1..=MAX_CASE_NUMBER_LENGTH);
    let is_past_date = input.date_reported <= get_current_date();
    validator.check_condition("dateReported", is_past_date, FieldErrorCode::InFuture);
    check_year(&mut validator, "dateReported", input.date_reported);
    validator.finish()?;

    let searched_fields = [name.as_deref().unwrap_or_default(), &case_number];
    Ok(Model {
        id: input.id.unwrap_or_else(Uuid::new_v4),
        kind: input.kind,
        search_text: searched_fields.map(to_name_key).join(" "),
        name,
        age_or_description,
        image_id: input.image_id,
        date_reported: input.date_reported,
        station_id: input.station_id,
        case_number,
        province: input.province,
        active: true,
        version: 1,
    })
}
