//! Staff corrections of single counts.

use sea_orm::{ColumnTrait, Condition, EntityTrait, QueryFilter};

use super::{
    catalog::Catalog,
    category::{Category, MAX_CATEGORY_LENGTH},
    dataset::{Count, CountKey, Dataset, is_station_index, list_parent_indexes},
    period::Period,
    plan::plan_revision,
    publication::check_publication,
    region::Region,
    revision::RevisionWriter,
    series::{find_region, parse_count_id},
};
use crate::{
    dto::stats::{MAX_COUNT_VALUE, StatCorrection},
    entities::{
        staff::AuditAction,
        stats::{crime_count, stat_category, stat_region},
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    services::staff::audit::{AuditEvent, record_audit_entry},
    state::AppState,
    validation::Validator,
};
use uuid::Uuid;

/// Stores the count as a published figure. The sums over a corrected station change with it.
pub async fn correct_count(
    state: &AppState,
    staff_id: Uuid,
    input: StatCorrection,
) -> ApiResult<()> {
    let mut validator = Validator::default();
    let publication = check_publication(&mut validator, &input.source, Some(input.published_at));
    let category = Category::parse(&validator.check_text(
        "category",
        &input.category,
        1..=MAX_CATEGORY_LENGTH,
    ));
    validator.check_condition(
        "category",
        !category.key.is_empty(),
        FieldErrorCode::Invalid,
    );
    validator.check_condition(
        "count",
        input.count <= MAX_COUNT_VALUE,
        FieldErrorCode::OutOfRange,
    );
    validator.finish()?;
    let period = input
        .period
        .parse()
        .map_err(|_| ApiError::invalid_field("period", FieldErrorCode::Invalid))?;

    let reader = &state.database.reader;
    let writer = RevisionWriter::acquire(state).await?;
    let region = find_region(reader, input.region_level, input.region.as_deref())
        .await?
        .ok_or_else(|| ApiError::invalid_field("region", FieldErrorCode::NotFound))?;
    let (dataset, key) = create_dataset(region, category, period);
    let catalog = Catalog::load(reader, &dataset).await?;
    let count = Count {
        key,
        value: Some(input.count),
        row_number: 0,
    };
    let plan = plan_revision(
        reader,
        catalog,
        publication,
        vec![count],
        Vec::new(),
        |_| {},
    )
    .await?;
    let event = AuditEvent::new(Some(staff_id), AuditAction::ContentChanged)
        .with_target(dataset.describe_count(key))
        .with_detail(format!("count set to {}", input.count));
    writer.save_plan(plan, event, |_| {}).await
}

/// Deletes a count, and the sums that are incomplete without it.
pub async fn delete_count(state: &AppState, staff_id: Uuid, id: &str) -> ApiResult<()> {
    let create_not_found = || ApiError::not_found("count");
    let (region_id, category_id, period) = parse_count_id(id).ok_or_else(create_not_found)?;
    let reader = &state.database.reader;
    let _writer = RevisionWriter::acquire(state).await?;
    let region = stat_region::Entity::find_by_id(region_id)
        .one(reader)
        .await?;
    let category = stat_category::Entity::find_by_id(category_id)
        .one(reader)
        .await?;
    let (region, category) = region.zip(category).ok_or_else(create_not_found)?;
    let (dataset, key) = create_dataset(region, Category::parse(&category.name), period);
    let catalog = Catalog::load(reader, &dataset).await?;

    let delete_counts = |condition: Condition| {
        crime_count::Entity::delete_many()
            .filter(crime_count::Column::CategoryId.eq(category_id))
            .filter(crime_count::Column::Period.eq(period.0))
            .filter(condition)
    };
    let transaction = state.database.begin_write().await?;
    let own_count = Condition::all().add(crime_count::Column::RegionId.eq(region_id));
    if delete_counts(own_count)
        .exec(&transaction)
        .await?
        .rows_affected
        == 0
    {
        return Err(create_not_found());
    }
    if is_station_index(key.region_index) {
        let parent_ids = list_parent_indexes(catalog.provinces[key.region_index as usize])
            .map(|index| catalog.region_ids[index as usize]);
        let sums = Condition::all()
            .add(crime_count::Column::RegionId.is_in(parent_ids))
            .add(crime_count::Column::IsSum.eq(true));
        delete_counts(sums).exec(&transaction).await?;
    }
    let event = AuditEvent::new(Some(staff_id), AuditAction::ContentWithdrawn)
        .with_target(dataset.describe_count(key))
        .with_detail("count");
    record_audit_entry(&transaction, event).await?;
    Ok(state.public_cache.commit_write(transaction).await?)
}

fn create_dataset(
    region: stat_region::Model,
    category: Category,
    period: Period,
) -> (Dataset, CountKey) {
    let mut dataset = Dataset::default();
    let stat_region::Model {
        level,
        key,
        name,
        province,
        ..
    } = region;
    let count_key = CountKey {
        region_index: dataset.intern_region(Region {
            level,
            key,
            name,
            province,
        }),
        category_index: dataset.intern_category(category),
        period,
    };
    (dataset, count_key)
}
