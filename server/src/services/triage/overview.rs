//! The counts behind the overview's charts.

use std::{cmp::Reverse, collections::BTreeMap};

use chrono::{Days, NaiveDate};
use sea_orm::{
    ColumnTrait, Condition, DatabaseConnection, DbErr, EntityTrait, PaginatorTrait, QueryFilter,
    QuerySelect, TryGetable, sea_query::Expr,
};

use super::{
    access::{can_read_complaints, list_readable_subjects},
    durations::{MinuteCounts, compute_median, count_by_bucket},
    filter::{build_subject_condition, find_key_range, list_statuses},
};
use crate::{
    calendar::get_current_date,
    dto::triage::{CategoryCount, DayCount, InboxView, Overview, OverviewQuery, StationCount},
    entities::{
        staff::StaffRole,
        submissions::{
            SubmissionKind,
            submission::{self, Column},
        },
    },
    error::{ApiError, ApiResult, FieldErrorCode},
    services::staff::date_range::DateRange,
};

const DEFAULT_DAY_COUNT: u64 = 30;
const MAX_DAY_COUNT: i64 = 366;

const LOCAL_DAY_SQL: &str = "date(created_at, '+2 hours')";
const FIRST_REPLY_MINUTES_SQL: &str = "(unixepoch(first_reply_at) - unixepoch(created_at)) / 60";
/// Rounded down to the hour, which no bucket subdivides, to keep the number of groups small.
const AGE_MINUTES_SQL: &str = "(unixepoch() - unixepoch(created_at)) / 3600 * 60";
/// Two provinces can have a station of the same name.
const STATION_LABEL_SQL: &str =
    "(SELECT name || ' (' || province || ')' FROM station WHERE id = submission.station_id)";

/// The figures that tip-offs and complaints have in common.
struct KindFigures {
    is_in_period: Condition,
    counts_by_day: BTreeMap<NaiveDate, i64>,
    backlog_ages: MinuteCounts,
    first_reply_times: MinuteCounts,
    unanswered_count: i64,
}

pub async fn compute_overview(
    connection: &DatabaseConnection,
    role: StaffRole,
    query: OverviewQuery,
) -> ApiResult<Overview> {
    let (from, to) = resolve_period(query)?;
    let dates = DateRange::new(Some(from), Some(to))?;
    let tip_offs = load_figures(connection, role, SubmissionKind::Tip, dates).await?;
    let complaints = load_figures(connection, role, SubmissionKind::Complaint, dates).await?;
    let categories = count_groups(connection, "category", tip_offs.is_in_period).await?;
    let stations = count_groups(connection, STATION_LABEL_SQL, complaints.is_in_period).await?;

    let days = from
        .iter_days()
        .take_while(|&date| date <= to)
        .map(|date| DayCount {
            date,
            tip_off_count: tip_offs.counts_by_day.get(&date).copied().unwrap_or(0),
            complaint_count: complaints.counts_by_day.get(&date).copied().unwrap_or(0),
        });
    let categories = categories
        .into_iter()
        .map(|(category, count)| CategoryCount { category, count });
    let stations = stations
        .into_iter()
        .map(|(station_name, count)| StationCount {
            station_name,
            count,
        });
    Ok(Overview {
        from,
        to,
        intake_by_day: days.collect(),
        intake_by_category: categories.collect(),
        backlog_by_age: count_by_bucket(&tip_offs.backlog_ages, &complaints.backlog_ages),
        time_to_first_reply: count_by_bucket(
            &tip_offs.first_reply_times,
            &complaints.first_reply_times,
        ),
        unanswered_count: tip_offs.unanswered_count + complaints.unanswered_count,
        median_first_reply_minutes: compute_median(&tip_offs.first_reply_times),
        complaints_by_station: can_read_complaints(role).then(|| stations.collect()),
    })
}

fn resolve_period(query: OverviewQuery) -> ApiResult<(NaiveDate, NaiveDate)> {
    let dates = DateRange::new(query.from, query.to)?;
    let to = dates.to.unwrap_or_else(get_current_date);
    let from = dates.from.unwrap_or(to - Days::new(DEFAULT_DAY_COUNT - 1));
    if !(0..MAX_DAY_COUNT).contains(&(to - from).num_days()) {
        return Err(ApiError::invalid_field("from", FieldErrorCode::OutOfRange));
    }
    Ok((from, to))
}

async fn load_figures(
    connection: &DatabaseConnection,
    role: StaffRole,
    kind: SubmissionKind,
    dates: DateRange,
) -> Result<KindFigures, DbErr> {
    let subjects = list_readable_subjects(role, kind);
    let keys = find_key_range(connection, kind, dates).await?;
    // The keys imply the kind. Naming it too would lead SQLite to an index of every period.
    let is_in_period = dates
        .to_condition(Column::CreatedAt)
        .add(Column::Key.between(*keys.start(), *keys.end()))
        .add(build_subject_condition(&subjects));
    let is_open = Column::Status.is_in(list_statuses(kind, InboxView::Open));
    let is_in_backlog = Condition::all()
        .add(Column::Kind.eq(kind))
        .add(build_subject_condition(&subjects))
        .add(is_open.clone());
    let is_answered = is_in_period.clone().add(Column::FirstReplyAt.is_not_null());
    let unanswered = submission::Entity::find()
        .filter(is_in_period.clone().add(is_open))
        .filter(Column::FirstReplyAt.is_null());

    let counts_by_day = count_groups(connection, LOCAL_DAY_SQL, is_in_period.clone()).await?;
    let backlog_ages = count_groups(connection, AGE_MINUTES_SQL, is_in_backlog).await?;
    let first_reply_times = count_groups(connection, FIRST_REPLY_MINUTES_SQL, is_answered).await?;
    Ok(KindFigures {
        is_in_period,
        counts_by_day: counts_by_day.into_iter().collect(),
        backlog_ages: backlog_ages.into_iter().collect(),
        first_reply_times: first_reply_times.into_iter().collect(),
        unanswered_count: unanswered.count(connection).await?.cast_signed(),
    })
}

/// Counts the submissions for each value of the expression `group_sql`, the largest group first.
async fn count_groups<T: TryGetable>(
    connection: &DatabaseConnection,
    group_sql: &'static str,
    condition: Condition,
) -> Result<Vec<(T, i64)>, DbErr> {
    let mut groups: Vec<(T, i64)> = submission::Entity::find()
        .select_only()
        .exprs([Expr::cust(group_sql), Column::Key.count()])
        .filter(condition)
        .group_by(Expr::cust(group_sql))
        .into_tuple()
        .all(connection)
        .await?;
    groups.sort_by_key(|&(_, count)| Reverse(count));
    Ok(groups)
}
