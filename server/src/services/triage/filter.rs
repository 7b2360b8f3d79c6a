//! Turns a role, a view and filters into a query whose cost does not grow with the table.
//!
//! The condition lists every permitted subject, status and priority, also when none is filtered.
//! SQLite then seeks the newest rows of each combination in one index, and leaves a combination as
//! soon as its rows are too old for the page. A rare combination costs no more than a common one.

use std::ops::RangeInclusive;

use sea_orm::{
    ActiveEnum, ColumnTrait, Condition, ConnectionTrait, DbErr, EntityTrait, ExprTrait,
    QueryFilter, QuerySelect, sea_query::Expr,
};
use uuid::Uuid;

use super::access::list_readable_subjects;
use crate::{
    dto::triage::{InboxQuery, InboxView},
    entities::{
        staff::staff_member,
        submissions::{Priority, SubmissionKind, SubmissionStatus, submission::Column},
        triage::intake_day,
    },
    error::ApiResult,
    services::staff::date_range::DateRange,
};

// SQLite uses an index on an expression, or a partial index, only for the same literal SQL.
const SUBJECT_SQL: &str = "coalesce(category, complaint_type)";
const HAS_UNREAD_UPDATE_SQL: &str = "has_unread_update = 1";
pub const IS_OPEN_SQL: &str = "status <> 'Closed'";

pub struct InboxFilter {
    pub kind: SubmissionKind,
    pub view: InboxView,
    pub staff_id: Uuid,
    pub subjects: Vec<String>,
    pub statuses: Vec<String>,
    pub priorities: Vec<String>,
    pub dates: DateRange,
    person_id: Option<Uuid>,
}

impl InboxFilter {
    pub fn new(staff: &staff_member::Model, query: &InboxQuery) -> ApiResult<Self> {
        let kind = query.kind.unwrap_or(SubmissionKind::Tip);
        let view = query.view.unwrap_or_default();
        let subject = match kind {
            SubmissionKind::Tip => query.category.map(ActiveEnum::into_value),
            SubmissionKind::Complaint => query.r#type.map(ActiveEnum::into_value),
        };
        let status = query.status.map(ActiveEnum::into_value);
        let priority = query.priority.map(ActiveEnum::into_value);
        Ok(Self {
            kind,
            view,
            staff_id: staff.id,
            subjects: narrow_values(list_readable_subjects(staff.role, kind), subject),
            statuses: narrow_values(list_statuses(kind, view), status),
            priorities: narrow_values(Priority::values(), priority),
            dates: DateRange::new(query.from, query.to)?,
            person_id: query.person_id,
        })
    }

    pub fn is_satisfiable(&self) -> bool {
        !self.subjects.is_empty() && !self.statuses.is_empty()
    }

    pub fn to_condition(&self) -> Condition {
        let is_open = Expr::cust(IS_OPEN_SQL);
        let is_in_view = match self.view {
            InboxView::Mine => Some(is_open.and(Column::AssigneeId.eq(self.staff_id))),
            InboxView::Unassigned => Some(is_open.and(Column::AssigneeId.is_null())),
            InboxView::Updates => Some(Expr::cust(HAS_UNREAD_UPDATE_SQL)),
            InboxView::Open | InboxView::Closed | InboxView::All => None,
        };
        Condition::all()
            .add(Column::Kind.eq(self.kind))
            .add(build_subject_condition(&self.subjects))
            .add(Column::Status.is_in(&self.statuses))
            .add(Column::Priority.is_in(&self.priorities))
            .add_option(is_in_view)
            .add_option(self.person_id.map(|id| Column::PersonOfInterestId.eq(id)))
            .add(self.dates.to_condition(Column::CreatedAt))
    }

    /// Matches the newest `limit` submissions within `keys` that pass the filter.
    pub fn build_page_condition(&self, keys: RangeInclusive<i64>, limit: u64) -> Expr {
        // Without INDEXED BY the planner may scan by key, which is slow for a rare combination.
        let index = match self.view {
            _ if self.person_id.is_some() => "submission_by_person",
            InboxView::Mine | InboxView::Unassigned => "open_submission_by_assignee",
            InboxView::Updates => "updated_submission_by_subject",
            InboxView::Open | InboxView::Closed | InboxView::All => "submission_by_subject",
        };
        let condition = self
            .to_condition()
            .add(Column::Key.between(*keys.start(), *keys.end()));
        let sql = format!(
            "submission.key IN (
                SELECT key FROM submission INDEXED BY {index} WHERE ? ORDER BY key DESC LIMIT {limit}
            )"
        );
        Expr::cust_with_expr(sql, condition)
    }
}

pub fn build_subject_condition(subjects: &[String]) -> Expr {
    Expr::cust(SUBJECT_SQL).is_in(subjects)
}

/// Returns a range that includes the key of every submission created within `dates`.
pub async fn find_key_range(
    connection: &impl ConnectionTrait,
    kind: SubmissionKind,
    dates: DateRange,
) -> Result<RangeInclusive<i64>, DbErr> {
    use intake_day::Column::{Day, FirstKey, Kind, LastKey};

    if dates.from.is_none() && dates.to.is_none() {
        return Ok(0..=i64::MAX);
    }
    let condition = Condition::all()
        .add(Kind.eq(kind))
        .add_option(dates.from.map(|from| Day.gte(from)))
        .add_option(dates.to.map(|to| Day.lte(to)));
    let (first_key, last_key): (Option<i64>, Option<i64>) = intake_day::Entity::find()
        .select_only()
        .exprs([FirstKey.min(), LastKey.max()])
        .filter(condition)
        .into_tuple()
        .one(connection)
        .await?
        .unwrap_or_default();
    // No submission has the key 0.
    Ok(first_key.unwrap_or(0)..=last_key.unwrap_or(0))
}

pub fn list_statuses(kind: SubmissionKind, view: InboxView) -> Vec<String> {
    let is_in_view = |&&status: &&SubmissionStatus| match view {
        InboxView::All | InboxView::Updates => true,
        InboxView::Closed => status == SubmissionStatus::Closed,
        InboxView::Open | InboxView::Mine | InboxView::Unassigned => {
            status != SubmissionStatus::Closed
        }
    };
    let statuses = kind.get_statuses().iter().filter(is_in_view);
    statuses.map(ActiveEnum::to_value).collect()
}

fn narrow_values(mut permitted_values: Vec<String>, selection: Option<String>) -> Vec<String> {
    if let Some(selection) = selection {
        permitted_values.retain(|value| *value == selection);
    }
    permitted_values
}
