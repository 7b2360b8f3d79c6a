//! Staff's listing, creation, editing and retirement of stations.

use sea_orm::{
    ActiveModelTrait,
    ActiveValue::Set,
    ColumnTrait, ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbErr, EntityTrait,
    IntoActiveModel, QueryFilter, QuerySelect, SqlErr,
    sea_query::{Expr, ExprTrait},
};
use uuid::Uuid;

use super::{
    directory::select_stations,
    names::{collapse_whitespace, split_province_suffix, to_name_key},
    rules::{
        LATITUDE_RANGE, LONGITUDE_RANGE, MAX_ADDRESS_LENGTH, MAX_HOURS_LENGTH, MAX_NAME_LENGTH,
        MAX_PHONE_COUNT, MAX_SERVICE_COUNT, MAX_SERVICE_LENGTH, remove_duplicates,
    },
};
use crate::{
    calendar::get_current_time,
    dto::{
        page::{Page, decode_cursor},
        stations::{StaffStation, StaffStationFilter, StationInput},
    },
    entities::{
        province::Province,
        staff::AuditAction,
        stations::{TextList, station},
    },
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    services::staff::audit::{AuditEvent, record_audit_entry},
    state::AppState,
    validation::Validator,
};

const PAGE_SIZE: u64 = 50;

pub async fn list_staff_stations(
    reader: &DatabaseConnection,
    filter: &StaffStationFilter,
) -> ApiResult<Page<StaffStation>> {
    let mut select = select_stations(filter.q.as_deref())?
        .filter(station::Column::IsRetired.eq(filter.is_retired.unwrap_or(false)));
    if let Some(province) = filter.province {
        select = select.filter(station::Column::Province.eq(province));
    }
    if let Some((name_key, province)) =
        decode_cursor::<(String, Province)>(filter.cursor.as_deref())?
    {
        let sort_key = Expr::tuple([
            station::Column::NameKey.into_expr(),
            station::Column::Province.into_expr(),
        ]);
        select =
            select.filter(sort_key.gt(Expr::tuple([Expr::val(name_key), Expr::val(province)])));
    }
    let rows = select.limit(PAGE_SIZE + 1).all(reader).await?;
    let page = Page::from_rows(rows, PAGE_SIZE, |row| (row.name_key.clone(), row.province));
    Ok(page.map_items(StaffStation::from))
}

pub async fn find_station(
    connection: &impl ConnectionTrait,
    id: Uuid,
) -> ApiResult<station::Model> {
    let station = station::Entity::find_by_id(id).one(connection).await?;
    station.ok_or_else(|| ApiError::not_found("station"))
}

pub async fn create_station(
    state: &AppState,
    staff_id: Uuid,
    input: StationInput,
) -> ApiResult<StaffStation> {
    let station = validate_station(input)?.into_active_model();
    let transaction = state.database.begin_write().await?;
    let station = station.insert(&transaction).await.map_err(to_write_error)?;
    commit_change(
        state,
        transaction,
        AuditEvent::new(Some(staff_id), AuditAction::ContentCreated),
        station,
    )
    .await
}

pub async fn update_station(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    input: StationInput,
) -> ApiResult<StaffStation> {
    let expected_time = input
        .updated_at
        .ok_or_else(|| ApiError::invalid_field("updatedAt", FieldErrorCode::Required))?;
    let fields = validate_station(input)?;
    let transaction = state.database.begin_write().await?;
    let stored = find_station(&transaction, id).await?;
    if stored.updated_at != expected_time {
        let detail = format!(
            "updatedAt is {expected_time}, but the stored value is {}",
            stored.updated_at
        );
        return Err(ApiError::new(ErrorCode::VersionConflict, detail));
    }
    let station = station::Model {
        id,
        is_retired: stored.is_retired,
        ..fields
    }
    .into_active_model()
    .reset_all();
    let station = station.update(&transaction).await.map_err(to_write_error)?;
    commit_change(
        state,
        transaction,
        AuditEvent::new(Some(staff_id), AuditAction::ContentChanged),
        station,
    )
    .await
}

pub async fn set_retirement(
    state: &AppState,
    staff_id: Uuid,
    id: Uuid,
    is_retired: bool,
) -> ApiResult<StaffStation> {
    let transaction = state.database.begin_write().await?;
    let mut station = find_station(&transaction, id).await?.into_active_model();
    station.is_retired = Set(is_retired);
    station.updated_at = Set(get_current_time());
    let station = station.update(&transaction).await?;
    let action = if is_retired {
        AuditAction::ContentWithdrawn
    } else {
        AuditAction::ContentRestored
    };
    commit_change(
        state,
        transaction,
        AuditEvent::new(Some(staff_id), action),
        station,
    )
    .await
}

async fn commit_change(
    state: &AppState,
    transaction: DatabaseTransaction,
    event: AuditEvent,
    station: station::Model,
) -> ApiResult<StaffStation> {
    record_audit_entry(
        &transaction,
        event
            .with_target(describe_station(&station))
            .with_detail("station"),
    )
    .await?;
    state.public_cache.commit_write(transaction).await?;
    Ok(station.into())
}

/// Formats the station's identity: `Jeppe (Gauteng)`.
pub fn describe_station(station: &station::Model) -> String {
    format!("{} ({})", station.name, station.province.to_name())
}

fn to_write_error(error: DbErr) -> ApiError {
    match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            ApiError::invalid_field("name", FieldErrorCode::Duplicate)
        }
        _ => error.into(),
    }
}

/// Returns the normalised fields as a new station.
fn validate_station(input: StationInput) -> ApiResult<station::Model> {
    let mut validator = Validator::default();
    // The importer drops the same suffix, and would otherwise duplicate the station.
    let name = match split_province_suffix(&input.name) {
        (name, Some(province)) if province == input.province => name,
        _ => &input.name,
    };
    let name = validator.check_text("name", &collapse_whitespace(name), 1..=MAX_NAME_LENGTH);
    let name_key = to_name_key(&name);
    validator.check_condition("name", !name_key.is_empty(), FieldErrorCode::Invalid);
    validator.check_condition(
        "lat",
        LATITUDE_RANGE.contains(&input.lat),
        FieldErrorCode::OutOfRange,
    );
    validator.check_condition(
        "lng",
        LONGITUDE_RANGE.contains(&input.lng),
        FieldErrorCode::OutOfRange,
    );
    validator.check_condition(
        "phones",
        input.phones.len() <= MAX_PHONE_COUNT,
        FieldErrorCode::TooMany,
    );
    validator.check_condition(
        "services",
        input.services.len() <= MAX_SERVICE_COUNT,
        FieldErrorCode::TooMany,
    );
    let phones = input
        .phones
        .iter()
        .take(MAX_PHONE_COUNT)
        .map(|phone| validator.check_phone("phones", phone));
    let phones = TextList(remove_duplicates(phones));
    let services = input
        .services
        .iter()
        .map(|service| validator.check_text("services", service, 1..=MAX_SERVICE_LENGTH));
    let services = TextList(remove_duplicates(services));
    let address =
        validator.check_optional_text("address", input.address.as_deref(), MAX_ADDRESS_LENGTH);
    let hours = validator.check_optional_text("hours", input.hours.as_deref(), MAX_HOURS_LENGTH);
    validator.finish()?;
    Ok(station::Model {
        id: Uuid::new_v4(),
        name,
        name_key,
        kind: input.kind,
        province: input.province,
        address_key: address.as_deref().map(to_name_key).unwrap_or_default(),
        address,
        lat: input.lat,
        lng: input.lng,
        phones,
        hours,
        services,
        has_victim_support: input.has_victim_support,
        is_retired: false,
        updated_at: get_current_time(),
    })
}
