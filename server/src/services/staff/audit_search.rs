//! The audit log as admins read it.

use sea_orm::{
    ColumnTrait, Condition, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QueryOrder,
    QuerySelect, sea_query::Expr,
};

use super::{date_range::DateRange, members::list_members, names::StaffNames};
use crate::{
    dto::{
        page::{Page, decode_cursor},
        staff::{AuditEntry, AuditQuery},
    },
    entities::staff::{
        AuditAction,
        audit_entry::{self, Column},
    },
    error::ApiResult,
    services::submissions::reference::{REFERENCE_LENGTH, normalize_reference},
    validation::Validator,
};

const PAGE_SIZE: u64 = 50;
const MAX_SEARCH_LENGTH: usize = 200;

/// Newest first.
pub async fn list_audit_entries(
    connection: &DatabaseConnection,
    query: AuditQuery,
) -> ApiResult<Page<AuditEntry>> {
    let mut validator = Validator::default();
    let search_text = validator.check_optional_text("q", query.q.as_deref(), MAX_SEARCH_LENGTH);
    validator.finish()?;
    let cursor: Option<i64> = decode_cursor(query.cursor.as_deref())?;
    let mut condition = DateRange::new(query.from, query.to)?
        .to_condition(Column::CreatedAt)
        .add_option(cursor.map(|id| Column::Id.lt(id)))
        .add_option(query.action.map(|action| Column::Action.eq(action)))
        .add_option(query.staff_id.map(|id| Column::ActorId.eq(id)));
    if let Some(text) = search_text {
        condition = condition.add(build_search_condition(connection, &text).await?);
    }
    let rows = audit_entry::Entity::find()
        .filter(condition)
        .order_by_desc(Column::Id)
        .limit(PAGE_SIZE + 1)
        .all(connection)
        .await?;
    let names = StaffNames::load(connection).await?;
    let page = Page::from_rows(rows, PAGE_SIZE, |row| row.id);
    Ok(page.map_items(|row| AuditEntry {
        id: row.id,
        created_at: row.created_at,
        action: row.action,
        actor: row.actor_id.map(|id| names.get_summary(id)),
        target: row.target,
        detail: row.detail,
    }))
}

async fn build_search_condition(
    connection: &DatabaseConnection,
    text: &str,
) -> Result<Condition, DbErr> {
    // The history of one ref is the usual search, and indexes serve it.
    let is_about_reference = match_reference(&normalize_reference(text));
    let entries = audit_entry::Entity::find().filter(is_about_reference.clone());
    if entries.one(connection).await?.is_some() {
        return Ok(is_about_reference);
    }
    let lowercase_text = text.to_lowercase();
    let members = list_members(connection).await?;
    let actors = members.iter().filter(|member| {
        member.email.contains(&lowercase_text)
            || member.name.to_lowercase().contains(&lowercase_text)
    });
    Ok(Condition::any()
        .add(Column::ActorId.is_in(actors.map(|member| member.id)))
        .add(Expr::cust_with_values(
            "instr(lower(concat_ws(' ', target, detail)), lower(?))",
            [text],
        )))
}

/// A list or search has the refs that it showed in its `detail`.
fn match_reference(reference: &str) -> Condition {
    let list_actions = [
        AuditAction::SubmissionsListed,
        AuditAction::SubmissionsSearched,
    ];
    let is_in_list = Condition::all()
        .add(Column::Action.is_in(list_actions))
        .add(Column::Detail.contains(reference));
    Condition::any()
        .add(Column::Target.eq(reference))
        .add_option((reference.len() == REFERENCE_LENGTH).then_some(is_in_list))
}
