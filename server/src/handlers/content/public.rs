//! The published content that the app reads.

use axum::{extract::State, http::HeaderMap, response::Response};
use uuid::Uuid;

use crate::{
    dto::{
        content::{
            ActivePersonIds, Alert, AlertQuery, PeopleQuery, PersonOfInterest, SocialChannel,
        },
        page::Page,
    },
    error::ApiResult,
    http::extract::{Path, Query},
    services::content::{Scope, alerts, people, social},
    state::AppState,
};

/// List or search the active people of interest, most recently reported first
#[utoipa::path(
    get,
    path = "/people",
    tag = "content",
    params(PeopleQuery),
    responses(
        (status = OK, description = "One page", body = Page<PersonOfInterest>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_people(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(query): Query<PeopleQuery>,
) -> ApiResult<Response> {
    let page =
        people::list_people::<PersonOfInterest>(&state.database.reader, Scope::Public, &query);
    let key = format!("people {query:?}");
    state.public_cache.serve_json(&headers, key, page).await
}

/// List the ids of all active people, so that the app can purge the others from its caches
#[utoipa::path(
    get,
    path = "/people/active-ids",
    tag = "content",
    responses(
        (status = OK, description = "Every id", body = ActivePersonIds),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_active_person_ids(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let ids = people::list_active_ids(&state.database.reader);
    state
        .public_cache
        .serve_json(&headers, "person ids", ids)
        .await
}

/// Read a person of interest
///
/// 404 once the entry is withdrawn.
#[utoipa::path(
    get,
    path = "/people/{id}",
    tag = "content",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The person", body = PersonOfInterest),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn get_person(
    State(state): State<AppState>,
    headers: HeaderMap,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let person = people::get_person::<PersonOfInterest>(&state.database.reader, Scope::Public, id);
    let key = format!("person {id}");
    state.public_cache.serve_json(&headers, key, person).await
}

/// List the visible alerts and pages, newest first
#[utoipa::path(
    get,
    path = "/alerts",
    tag = "content",
    params(AlertQuery),
    responses(
        (status = OK, description = "One page", body = Page<Alert>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_alerts(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(query): Query<AlertQuery>,
) -> ApiResult<Response> {
    let page = alerts::list_visible_alerts(&state.database.reader, &query);
    let key = format!("alerts {query:?}");
    state
        .public_cache
        .serve_expiring_json(&headers, key, page)
        .await
}

/// Read an alert or a page
///
/// 404 once it is withdrawn or has expired.
#[utoipa::path(
    get,
    path = "/alerts/{id}",
    tag = "content",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The alert", body = Alert),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn get_alert(
    State(state): State<AppState>,
    headers: HeaderMap,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let alert = alerts::get_visible_alert(&state.database.reader, id);
    let key = format!("alert {id}");
    state
        .public_cache
        .serve_expiring_json(&headers, key, alert)
        .await
}

/// List the social channels in display order
#[utoipa::path(
    get,
    path = "/social",
    tag = "content",
    responses(
        (status = OK, description = "Every channel", body = Page<SocialChannel>),
        (status = NOT_MODIFIED, description = "The ETag in If-None-Match is current"),
    )
)]
pub async fn list_social_channels(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let channels = social::list_channels(&state.database.reader);
    state
        .public_cache
        .serve_json(&headers, "social", channels)
        .await
}
