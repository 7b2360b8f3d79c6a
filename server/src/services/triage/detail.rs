//! Reads of one submission. Each is audited before its content is returned.

use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, TransactionTrait};
use uuid::Uuid;

use super::{
    access::load_readable,
    access_log::record_access,
    assignment::list_assignable,
    duplicates::{find_original, list_duplicates},
    referrals::list_referrals,
    thread::load_thread_page,
};
use crate::{
    database::Database,
    dto::{
        submissions::StatusEvent,
        triage::{ReferralSheet, ReporterDetails, StaffSubmission, ThreadPage, ThreadQuery},
    },
    entities::{
        content::person,
        staff::staff_member,
        stations::station,
        submissions::{photo, submission},
    },
    error::{ApiError, ApiResult},
    services::{
        staff::{
            audit::{AuditAction, AuditEvent, record_audit_entry},
            names::StaffNames,
        },
        submissions::{media::read_photo_content, thread::list_status_events},
    },
};

pub async fn read_submission(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
) -> ApiResult<StaffSubmission> {
    // One snapshot, so that `version` covers exactly the thread that is shown.
    let snapshot = database.reader.begin().await?;
    let row = load_readable(&snapshot, staff.role, id).await?;
    let submission = describe_submission(&snapshot, row).await?;
    snapshot.commit().await?;
    let action = AuditAction::SubmissionViewed;
    record_access(database, staff.id, action, &submission.reference, None).await?;
    Ok(submission)
}

async fn describe_submission(
    snapshot: &impl ConnectionTrait,
    row: submission::Model,
) -> Result<StaffSubmission, DbErr> {
    let names = StaffNames::load(snapshot).await?;
    let thread = load_thread_page(snapshot, row.key, i64::MAX, &names).await?;
    let status_events = list_status_events(snapshot, row.key).await?;
    let status_events = status_events.into_iter().map(|event| StatusEvent {
        status: event.status,
        created_at: event.created_at,
    });
    let person = match row.person_of_interest_id {
        Some(id) => person::Entity::find_by_id(id).one(snapshot).await?,
        None => None,
    };
    Ok(StaffSubmission {
        status_events: status_events.collect(),
        thread: thread.items,
        earlier_message_count: thread.earlier_message_count,
        referrals: list_referrals(snapshot, row.key, &names).await?,
        duplicates: list_duplicates(snapshot, row.id).await?,
        duplicate_of: find_original(snapshot, &row).await?.map(Into::into),
        assignable_staff: list_assignable(snapshot, &row).await?,
        station_name: find_station_name(snapshot, &row).await?,
        person: person.map(Into::into),
        assignee: row.assignee_id.map(|id| names.get_summary(id)),
        has_reporter_details: row.reporter_name.is_some() || row.reporter_phone.is_some(),
        id: row.id,
        kind: row.kind,
        reference: row.reference,
        version: row.version,
        status: row.status,
        priority: row.priority,
        channel: row.channel,
        has_unread_update: row.has_unread_update,
        legal_hold: row.legal_hold,
        created_at: row.created_at,
        description: row.description,
        anonymous: row.anonymous,
        photo_ids: row.photo_ids.0,
        close_reason: row.close_reason,
        closed_at: row.closed_at,
        category: row.category,
        incident_at: row.incident_at,
        lat: row.lat,
        lng: row.lng,
        suspect_info: row.suspect_info,
        r#type: row.complaint_type,
        incident_date: row.incident_date,
    })
}

pub async fn read_thread_page(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    ThreadQuery { before }: ThreadQuery,
) -> ApiResult<ThreadPage> {
    let row = load_readable(&database.reader, staff.role, id).await?;
    let action = AuditAction::SubmissionViewed;
    record_access(database, staff.id, action, &row.reference, None).await?;
    let names = StaffNames::load(&database.reader).await?;
    Ok(load_thread_page(&database.reader, row.key, before.into(), &names).await?)
}

pub async fn reveal_reporter(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
) -> ApiResult<ReporterDetails> {
    let row = load_readable(&database.reader, staff.role, id).await?;
    let event = AuditEvent::new(Some(staff.id), AuditAction::ReporterRevealed);
    record_audit_entry(&database.writer, event.with_target(row.reference)).await?;
    Ok(ReporterDetails {
        name: row.reporter_name,
        phone: row.reporter_phone,
        email: row.reporter_email,
    })
}

pub async fn read_photo(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    photo_id: Uuid,
) -> ApiResult<Vec<u8>> {
    let row = load_readable(&database.reader, staff.role, id).await?;
    photo::Entity::find_by_id(photo_id)
        .filter(photo::Column::SubmissionKey.eq(row.key))
        .one(&database.reader)
        .await?
        .ok_or_else(|| ApiError::not_found("photo"))?;
    let (action, detail) = (AuditAction::PhotoViewed, Some(photo_id.to_string()));
    record_access(database, staff.id, action, &row.reference, detail).await?;
    read_photo_content(&database.reader, photo_id).await
}

pub async fn read_referral_sheet(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    referral_id: Uuid,
) -> ApiResult<ReferralSheet> {
    let row = load_readable(&database.reader, staff.role, id).await?;
    let names = StaffNames::load(&database.reader).await?;
    let referral = list_referrals(&database.reader, row.key, &names)
        .await?
        .into_iter()
        .find(|referral| referral.id == referral_id)
        .ok_or_else(|| ApiError::not_found("referral"))?;
    let event = AuditEvent::new(Some(staff.id), AuditAction::ReferralSheetExported)
        .with_target(&row.reference)
        .with_detail(&referral.destination);
    record_audit_entry(&database.writer, event).await?;
    Ok(ReferralSheet {
        station_name: find_station_name(&database.reader, &row).await?,
        reference: row.reference,
        kind: row.kind,
        priority: row.priority,
        category: row.category,
        r#type: row.complaint_type,
        referral,
    })
}

async fn find_station_name(
    connection: &impl ConnectionTrait,
    row: &submission::Model,
) -> Result<Option<String>, DbErr> {
    let Some(id) = row.station_id else {
        return Ok(None);
    };
    let station = station::Entity::find_by_id(id).one(connection).await?;
    Ok(station.map(|station| station.name))
}
