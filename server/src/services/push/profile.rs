use sea_orm::{
    ActiveValue::Set, ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait,
    IntoActiveModel, Iterable, QueryFilter, sea_query::OnConflict,
};

use crate::{
    calendar::get_current_date,
    database::Database,
    dto::push::{Profile, ProfileInput},
    entities::push::profile::{ActiveModel, Column, Entity, Model},
    error::{ApiError, ApiResult, FieldErrorCode},
    services::submissions::identity::Uid,
    validation::Validator,
};

const MAX_NAME_LENGTH: usize = 100;
const MAX_TOKEN_LENGTH: usize = 512;

pub async fn get_profile(reader: &DatabaseConnection, uid: &Uid) -> ApiResult<Profile> {
    let profile = Entity::find_by_id(uid.derive_profile_id())
        .one(reader)
        .await?;
    profile
        .map(Profile::from)
        .ok_or_else(|| ApiError::not_found("profile"))
}

pub async fn save_profile(
    database: &Database,
    uid: &Uid,
    input: ProfileInput,
) -> ApiResult<Profile> {
    let profile = validate_profile(uid, input)?;
    let transaction = database.begin_write().await?;
    // After a reinstall the phone has a new identity and may have the same token. Its abandoned
    // profile must not keep notifying it.
    remove_push_tokens(&transaction, profile.push_token.as_slice()).await?;
    let replaced_columns =
        Column::iter().filter(|column| !matches!(column, Column::Id | Column::CreatedOn));
    let saved_profile = Entity::insert(profile.into_active_model())
        .on_conflict(
            OnConflict::column(Column::Id)
                .update_columns(replaced_columns)
                .to_owned(),
        )
        .exec_with_returning(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(saved_profile.into())
}

pub async fn delete_profile(database: &Database, uid: &Uid) -> ApiResult<()> {
    Entity::delete_by_id(uid.derive_profile_id())
        .exec(&database.writer)
        .await?;
    Ok(())
}

pub(super) async fn remove_push_tokens(
    transaction: &impl ConnectionTrait,
    tokens: &[String],
) -> Result<(), DbErr> {
    let no_token = ActiveModel {
        push_token: Set(None),
        push_platform: Set(None),
        ..Default::default()
    };
    Entity::update_many()
        .set(no_token)
        .filter(Column::PushToken.is_in(tokens))
        .exec(transaction)
        .await?;
    Ok(())
}

fn validate_profile(uid: &Uid, input: ProfileInput) -> ApiResult<Model> {
    let mut validator = Validator::default();
    let push_token =
        validator.check_optional_text("pushToken", input.push_token.as_deref(), MAX_TOKEN_LENGTH);
    if let Some(token) = &push_token {
        validator.check_condition("pushToken", is_push_token(token), FieldErrorCode::Invalid);
        let has_platform = input.push_platform.is_some();
        validator.check_condition("pushPlatform", has_platform, FieldErrorCode::Required);
    }
    let display_name = input.display_name.as_deref();
    let profile = Model {
        id: uid.derive_profile_id(),
        notifications_on: input.notifications_on,
        topic_mask: input
            .topics
            .iter()
            .fold(0, |mask, topic| mask | topic.to_topic_bit()),
        province: input.province,
        push_platform: push_token.as_ref().and(input.push_platform),
        push_token,
        display_name: validator.check_optional_text("displayName", display_name, MAX_NAME_LENGTH),
        phone: validator.check_optional_phone("phone", input.phone.as_deref()),
        created_on: get_current_date(),
    };
    validator.finish()?;
    Ok(profile)
}

/// The relay puts an APNs token into a URL path, and `RecipientBatch` separates tokens by spaces.
fn is_push_token(text: &str) -> bool {
    text.bytes()
        .all(|byte| byte.is_ascii_graphic() && !br"/\?#%".contains(&byte))
}
