//! The list of submissions: views, filters, search and paging.

use chrono::{DateTime, Utc};
use sea_orm::{
    ColumnTrait, DbErr, DerivePartialModel, EntityTrait, QueryFilter, QueryOrder, sea_query::Expr,
};
use uuid::Uuid;

use super::{
    access::find_readable_by_reference,
    access_log::{record_listing, record_search},
    filter::{InboxFilter, find_key_range},
    search::build_search_condition,
    search_index::update_search_index,
};
use crate::{
    database::Database,
    dto::{
        page::{Page, decode_cursor},
        triage::{InboxItem, InboxQuery},
    },
    entities::{
        staff::{StaffRole, staff_member},
        submissions::{
            ComplaintType, Priority, SubmissionKind, SubmissionStatus, TipOffCategory, submission,
        },
    },
    error::{ApiResult, FieldErrorCode},
    services::staff::names::StaffNames,
    validation::{Validator, omit_blank},
};

const DEFAULT_PAGE_SIZE: u64 = 50;
const MAX_PAGE_SIZE: u64 = 100;
const MAX_SEARCH_LENGTH: usize = 200;

const EXCERPT_SQL: &str = "substr(coalesce(
    (SELECT body FROM submission_message
     WHERE submission_key = submission.key AND author = 'citizen' ORDER BY position DESC LIMIT 1),
    description), 1, 140)";
const STATION_NAME_SQL: &str = "(SELECT name FROM station WHERE id = submission.station_id)";

#[derive(DerivePartialModel)]
#[sea_orm(entity = "submission::Entity")]
struct InboxRow {
    key: i64,
    id: Uuid,
    kind: SubmissionKind,
    reference: String,
    version: i64,
    status: SubmissionStatus,
    priority: Priority,
    has_unread_update: bool,
    legal_hold: bool,
    created_at: DateTime<Utc>,
    assignee_id: Option<Uuid>,
    category: Option<TipOffCategory>,
    complaint_type: Option<ComplaintType>,
    #[sea_orm(from_expr = "Expr::cust(EXCERPT_SQL)")]
    excerpt: String,
    #[sea_orm(from_expr = "Expr::cust(STATION_NAME_SQL)")]
    station_name: Option<String>,
}

/// Newest first. The page holds excerpts, so it is audited before it is returned.
pub async fn list_submissions(
    database: &Database,
    staff: &staff_member::Model,
    query: InboxQuery,
) -> ApiResult<Page<InboxItem>> {
    let filter = InboxFilter::new(staff, &query)?;
    let page = find_page(database, staff.role, &query, &filter).await?;
    if omit_blank(query.q.as_deref()).is_some() {
        record_search(database, staff.id, filter.kind, &page.items).await?;
    } else {
        record_listing(database, staff.id, filter.kind, &page.items).await?;
    }
    Ok(page)
}

async fn find_page(
    database: &Database,
    role: StaffRole,
    query: &InboxQuery,
    filter: &InboxFilter,
) -> ApiResult<Page<InboxItem>> {
    let mut validator = Validator::default();
    let search_text = validator.check_optional_text("q", query.q.as_deref(), MAX_SEARCH_LENGTH);
    let page_size = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let is_valid_size = (1..=MAX_PAGE_SIZE).contains(&page_size);
    validator.check_condition("limit", is_valid_size, FieldErrorCode::OutOfRange);
    validator.finish()?;
    let cursor: Option<i64> = decode_cursor(query.cursor.as_deref())?;

    if let Some(text) = &search_text
        && let Some(row) = find_readable_by_reference(&database.reader, role, text).await?
    {
        return Ok(load_page(database, submission::Column::Id.eq(row.id), page_size).await?);
    }
    if !filter.is_satisfiable() {
        return Ok(Page::from_items(Vec::new()));
    }
    let mut keys = find_key_range(&database.reader, filter.kind, filter.dates).await?;
    if let Some(previous_key) = cursor {
        keys = *keys.start()..=previous_key.saturating_sub(1).min(*keys.end());
    }
    let condition = match &search_text {
        Some(text) => {
            update_search_index(database).await?;
            build_search_condition(filter, text, keys, page_size + 1)
        }
        None => filter.build_page_condition(keys, page_size + 1),
    };
    Ok(load_page(database, condition, page_size).await?)
}

async fn load_page(
    database: &Database,
    condition: Expr,
    page_size: u64,
) -> Result<Page<InboxItem>, DbErr> {
    let rows: Vec<InboxRow> = submission::Entity::find()
        .filter(condition)
        .order_by_desc(submission::Column::Key)
        .into_partial_model()
        .all(&database.reader)
        .await?;
    let names = StaffNames::load(&database.reader).await?;
    let page = Page::from_rows(rows, page_size, |row| row.key);
    Ok(page.map_items(|row| InboxItem {
        id: row.id,
        kind: row.kind,
        reference: row.reference,
        version: row.version,
        status: row.status,
        priority: row.priority,
        excerpt: row.excerpt,
        has_unread_update: row.has_unread_update,
        legal_hold: row.legal_hold,
        created_at: row.created_at,
        assignee: row.assignee_id.map(|id| names.get_summary(id)),
        category: row.category,
        r#type: row.complaint_type,
        station_name: row.station_name,
    }))
}
