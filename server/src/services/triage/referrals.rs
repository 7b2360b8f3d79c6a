//! Referrals of a submission to another unit.

use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait,
    QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::{edit::Edit, redaction::redact_reporter};
use crate::{
    calendar::get_current_time,
    database::Database,
    dto::triage::{NewReferral, Referral},
    entities::{
        staff::{AuditAction, staff_member},
        submissions::{SubmissionKind, SubmissionStatus, photo, submission::PhotoIds},
        triage::referral::{self, Column},
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    services::{conflicts::check_replay, staff::names::StaffNames},
    validation::Validator,
};

const MAX_DESTINATION_LENGTH: usize = 120;
const MAX_CASE_NUMBER_LENGTH: usize = 60;
const MAX_SUMMARY_LENGTH: usize = 4000;

pub async fn refer_submission(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: NewReferral,
) -> ApiResult<()> {
    let input = validate_referral(input)?;
    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, staff, id).await?;
    let key = edit.current.key;
    let summary = redact_reporter(&input.summary, &edit.current)?;
    let stored_referral = referral::Entity::find_by_id((key, input.id));
    if let Some(stored) = stored_referral.one(&transaction).await? {
        return check_replay(
            stored.destination == input.destination
                && stored.case_number == input.case_number
                && stored.summary == summary
                && stored.photo_ids.0 == input.photo_ids,
        );
    }
    edit.check_version(input.version)?;
    edit.check_open()?;
    check_photos(&transaction, key, &input.photo_ids).await?;
    let referral = referral::ActiveModel {
        submission_key: Set(key),
        id: Set(input.id),
        staff_id: Set(staff.id),
        created_at: Set(get_current_time()),
        destination: Set(input.destination.clone()),
        case_number: Set(input.case_number),
        photo_ids: Set(PhotoIds(input.photo_ids)),
        summary: Set(summary),
    };
    referral.insert(&transaction).await?;
    let status = match edit.current.kind {
        SubmissionKind::Tip => SubmissionStatus::Referred,
        SubmissionKind::Complaint => SubmissionStatus::Investigating,
    };
    edit.set_status(status).await?;
    edit.save(AuditAction::Referred, Some(input.destination))
        .await?;
    Ok(transaction.commit().await?)
}

fn validate_referral(input: NewReferral) -> ApiResult<NewReferral> {
    let mut validator = Validator::default();
    let destination = validator.check_text(
        "destination",
        &input.destination,
        1..=MAX_DESTINATION_LENGTH,
    );
    let case_number = input.case_number.as_deref();
    let case_number =
        validator.check_optional_text("caseNumber", case_number, MAX_CASE_NUMBER_LENGTH);
    let summary = validator.check_text("summary", &input.summary, 1..=MAX_SUMMARY_LENGTH);
    validator.finish()?;
    Ok(NewReferral {
        destination,
        case_number,
        summary,
        ..input
    })
}

/// `photo_ids` must be distinct photos of the submission.
async fn check_photos(
    connection: &impl ConnectionTrait,
    submission_key: i64,
    photo_ids: &[Uuid],
) -> ApiResult<()> {
    let photos = photo::Entity::find()
        .filter(photo::Column::SubmissionKey.eq(submission_key))
        .all(connection)
        .await?;
    let selected_photos = photos.iter().filter(|photo| photo_ids.contains(&photo.id));
    if selected_photos.count() != photo_ids.len() {
        return Err(ApiError::invalid_field("photoIds", FieldErrorCode::Invalid));
    }
    Ok(())
}

/// Oldest first.
pub(super) async fn list_referrals(
    connection: &impl ConnectionTrait,
    submission_key: i64,
    names: &StaffNames,
) -> Result<Vec<Referral>, DbErr> {
    let rows = referral::Entity::find()
        .filter(Column::SubmissionKey.eq(submission_key))
        .order_by_asc(Column::CreatedAt)
        .all(connection)
        .await?;
    let referrals = rows.into_iter().map(|row| Referral {
        id: row.id,
        destination: row.destination,
        case_number: row.case_number,
        summary: row.summary,
        photo_ids: row.photo_ids.0,
        author: names.get_summary(row.staff_id),
        created_at: row.created_at,
    });
    Ok(referrals.collect())
}
