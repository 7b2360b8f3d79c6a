use chrono::NaiveDate;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter,
    QueryOrder, QuerySelect, SelectTwoRequired,
    sea_query::{Expr, ExprTrait},
};
use uuid::Uuid;

use super::{PAGE_SIZE, Scope};
use crate::{
    dto::{
        content::{ActivePersonIds, PeopleQuery},
        page::{Page, decode_cursor},
    },
    entities::{
        content::person::{Column, Entity, Model},
        stations::station,
    },
    error::{ApiError, ApiResult},
    services::stations::names::split_words,
    validation::Validator,
};

const MAX_SEARCH_LENGTH: usize = 100;

/// Lists the most recently reported first.
pub async fn list_people<T: From<(Model, station::Model)>>(
    reader: &DatabaseConnection,
    scope: Scope,
    query: &PeopleQuery,
) -> ApiResult<Page<T>> {
    let mut validator = Validator::default();
    let search_text = validator.check_optional_text("q", query.q.as_deref(), MAX_SEARCH_LENGTH);
    validator.finish()?;
    let cursor: Option<(NaiveDate, Uuid)> = decode_cursor(query.cursor.as_deref())?;
    let sort_key = Expr::tuple([Column::DateReported.into_expr(), Column::Id.into_expr()]);
    let condition = Condition::all()
        .add_option(query.kind.map(|kind| Column::Kind.eq(kind)))
        .add_option(query.province.map(|province| Column::Province.eq(province)))
        .add_option(search_text.as_deref().map(match_search_text))
        .add_option(cursor.map(|(date, id)| sort_key.lt(Expr::tuple([date.into(), id.into()]))));
    let rows = select_people(scope)
        .filter(condition)
        .order_by_desc(Column::DateReported)
        .order_by_desc(Column::Id)
        .limit(PAGE_SIZE + 1)
        .all(reader)
        .await?;
    let page = Page::from_rows(rows, PAGE_SIZE, |(person, _)| {
        (person.date_reported, person.id)
    });
    Ok(page.map_items(T::from))
}

pub async fn get_person<T: From<(Model, station::Model)>>(
    connection: &impl ConnectionTrait,
    scope: Scope,
    id: Uuid,
) -> ApiResult<T> {
    let row = select_people(scope)
        .filter(Column::Id.eq(id))
        .one(connection)
        .await?;
    row.map(T::from)
        .ok_or_else(|| ApiError::not_found("person"))
}

pub async fn list_active_ids(reader: &DatabaseConnection) -> ApiResult<ActivePersonIds> {
    let items = Entity::find()
        .select_only()
        .column(Column::Id)
        .filter(Column::Active.eq(true))
        .order_by_asc(Column::Id)
        .into_tuple()
        .all(reader)
        .await?;
    Ok(ActivePersonIds { items })
}

fn select_people(scope: Scope) -> SelectTwoRequired<Entity, station::Entity> {
    let people = Entity::find().find_both_related(station::Entity);
    match scope {
        Scope::Public => people.filter(Column::Active.eq(true)),
        Scope::Staff => people,
    }
}

/// Every word must occur. Text without any word, such as `%`, matches nobody.
fn match_search_text(text: &str) -> Expr {
    split_words(text)
        .into_iter()
        .map(|word| Column::SearchText.contains(word))
        .reduce(Expr::and)
        .unwrap_or(false.into())
}
