use chrono::{DateTime, Utc};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter,
    QueryOrder, QuerySelect, Select,
    sea_query::{Expr, ExprTrait},
};
use uuid::Uuid;

use super::{Expiring, PAGE_SIZE};
use crate::{
    dto::{
        content::{Alert, AlertQuery, StaffAlert},
        page::{Page, decode_cursor},
    },
    entities::{
        content::alert::{Column, Entity, Model},
        push::push_job,
    },
    error::{ApiError, ApiResult},
};

type SortKey = (DateTime<Utc>, Uuid);

pub async fn list_visible_alerts(
    reader: &DatabaseConnection,
    query: &AlertQuery,
) -> ApiResult<Expiring<Page<Alert>>> {
    let rows = select_page(query)?
        .filter(match_visible_alerts())
        .all(reader)
        .await?;
    Ok(Expiring {
        expires_at: rows.iter().filter_map(|alert| alert.expires_at).min(),
        value: Page::from_rows(rows, PAGE_SIZE, get_sort_key).map_items(Alert::from),
    })
}

pub async fn get_visible_alert(
    reader: &DatabaseConnection,
    id: Uuid,
) -> ApiResult<Expiring<Alert>> {
    let alert = Entity::find_by_id(id)
        .filter(match_visible_alerts())
        .one(reader)
        .await?
        .ok_or_else(|| ApiError::not_found("alert"))?;
    Ok(Expiring {
        expires_at: alert.expires_at,
        value: alert.into(),
    })
}

pub async fn list_staff_alerts(
    reader: &DatabaseConnection,
    query: &AlertQuery,
) -> ApiResult<Page<StaffAlert>> {
    let rows = select_page(query)?
        .find_also_related(push_job::Entity)
        .all(reader)
        .await?;
    let page = Page::from_rows(rows, PAGE_SIZE, |(alert, _)| get_sort_key(alert));
    Ok(page.map_items(StaffAlert::from))
}

pub async fn get_staff_alert(connection: &impl ConnectionTrait, id: Uuid) -> ApiResult<StaffAlert> {
    let row = Entity::find_by_id(id)
        .find_also_related(push_job::Entity)
        .one(connection)
        .await?;
    row.map(StaffAlert::from)
        .ok_or_else(|| ApiError::not_found("alert"))
}

/// Matches the alerts that are neither withdrawn nor expired.
pub(super) fn match_visible_alerts() -> Expr {
    let is_unexpired = Column::ExpiresAt
        .is_null()
        .or(Column::ExpiresAt.gt(Utc::now()));
    Column::Active.eq(true).and(is_unexpired)
}

/// Selects the newest first.
fn select_page(query: &AlertQuery) -> ApiResult<Select<Entity>> {
    let cursor: Option<SortKey> = decode_cursor(query.cursor.as_deref())?;
    let sort_key = Expr::tuple([Column::PublishedAt.into_expr(), Column::Id.into_expr()]);
    let condition = Condition::all()
        .add_option(query.module.map(|module| Column::Module.eq(module)))
        .add_option(cursor.map(|(time, id)| sort_key.lt(Expr::tuple([time.into(), id.into()]))));
    Ok(Entity::find()
        .filter(condition)
        .order_by_desc(Column::PublishedAt)
        .order_by_desc(Column::Id)
        .limit(PAGE_SIZE + 1))
}

fn get_sort_key(alert: &Model) -> SortKey {
    (alert.published_at, alert.id)
}
