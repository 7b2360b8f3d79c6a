//! Full-text queries.

use std::ops::RangeInclusive;

use sea_orm::sea_query::Expr;

use super::{filter::InboxFilter, search_index::get_search_table};
use crate::dto::triage::InboxView;

/// A longer list of alternatives excludes too few submissions to repay its index lookups.
const MAX_FACET_ALTERNATIVES: usize = 2;
/// Enough for one subject with either one status or one priority.
const MAX_COMBINATION_COUNT: usize = 4;

/// Matches the newest `limit` submissions within `keys` that pass `filter` and hold every word of
/// `text`. The filter's SQL condition decides; its facets only let the index skip ahead.
pub fn build_search_condition(
    filter: &InboxFilter,
    text: &str,
    keys: RangeInclusive<i64>,
    limit: u64,
) -> Expr {
    let table = get_search_table(filter.kind);
    // CROSS JOIN and NOT INDEXED fix the plan: each match, newest first, is one lookup by key.
    let sql = format!(
        "submission.key IN (
            SELECT key FROM {table} CROSS JOIN submission NOT INDEXED ON key = {table}.rowid
            WHERE {table} MATCH ? AND {table}.rowid BETWEEN ? AND ? AND ?
            ORDER BY {table}.rowid DESC LIMIT {limit}
        )"
    );
    let mut clauses = list_facet_clauses(filter);
    clauses.push(format!("words: ({})", quote_words(text)));
    let parameters = [
        Expr::value(clauses.join(" AND ")),
        Expr::value(*keys.start()),
        Expr::value(*keys.end()),
        filter.to_condition().into(),
    ];
    Expr::cust_with_exprs(sql, parameters)
}

/// FTS5 reads no operator inside a quoted string.
fn quote_words(text: &str) -> String {
    let words: Vec<_> = text
        .split_whitespace()
        .map(|word| format!("\"{}\"", word.replace('"', "\"\"")))
        .collect();
    words.join(" ")
}

/// `search_index` writes the tokens that these clauses name.
fn list_facet_clauses(filter: &InboxFilter) -> Vec<String> {
    let view_token = match filter.view {
        InboxView::Open => Some("viewOpen".to_owned()),
        InboxView::Mine => Some(format!("viewAssignee{}", filter.staff_id.simple())),
        InboxView::Unassigned => Some("viewAssignee".to_owned()),
        InboxView::Updates => Some("viewUpdates".to_owned()),
        InboxView::Closed | InboxView::All => None,
    };
    let mut token_groups = list_filter_tokens(filter);
    token_groups.extend(view_token.map(|token| vec![token]));
    token_groups
        .iter()
        .map(|alternatives| format!("facets: ({})", alternatives.join(" OR ")))
        .collect()
}

/// Returns groups of tokens. A submission that passes `filter` has one token of each group.
fn list_filter_tokens(filter: &InboxFilter) -> Vec<Vec<String>> {
    // Common values can be rare together, and intersecting their tokens would then visit them all.
    let mut combinations = Vec::new();
    for subject in &filter.subjects {
        for status in &filter.statuses {
            let priorities = filter.priorities.iter();
            combinations.extend(priorities.map(|priority| format!("{subject}{status}{priority}")));
        }
    }
    if combinations.len() <= MAX_COMBINATION_COUNT {
        return vec![combinations];
    }
    let facets = [
        ("subject", &filter.subjects),
        ("status", &filter.statuses),
        ("priority", &filter.priorities),
    ];
    facets
        .into_iter()
        .filter(|(_, values)| values.len() <= MAX_FACET_ALTERNATIVES)
        .map(|(name, values)| {
            values
                .iter()
                .map(|value| format!("{name}{value}"))
                .collect()
        })
        .collect()
}
