//! Staff routes for people of interest.

use axum::extract::State;
use uuid::Uuid;

use crate::{
    dto::{
        content::{ContentVisibility, PeopleQuery, PersonInput, StaffPerson},
        page::Page,
        submissions::Outcome,
    },
    error::ApiResult,
    http::{
        extract::{Json, Path, Query},
        staff_auth::{AnyStaff, Publisher},
    },
    services::content::{Scope, people, person_publishing},
    state::AppState,
};

/// List or search the people of interest, withdrawn ones included
#[utoipa::path(
    get,
    path = "/staff/people",
    tag = "content",
    security(("staffSession" = [])),
    params(PeopleQuery),
    responses((status = OK, description = "One page", body = Page<StaffPerson>))
)]
pub async fn list_staff_people(
    State(state): State<AppState>,
    _: AnyStaff,
    Query(query): Query<PeopleQuery>,
) -> ApiResult<Json<Page<StaffPerson>>> {
    people::list_people(&state.database.reader, Scope::Staff, &query)
        .await
        .map(Json)
}

/// Read a person for editing
#[utoipa::path(
    get,
    path = "/staff/people/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The person", body = StaffPerson))
)]
pub async fn get_staff_person(
    State(state): State<AppState>,
    _: AnyStaff,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StaffPerson>> {
    people::get_person(&state.database.reader, Scope::Staff, id)
        .await
        .map(Json)
}

/// Publish a person
///
/// 409 `idConflict` if `id` is already published with different content.
#[utoipa::path(
    post,
    path = "/staff/people",
    tag = "content",
    security(("staffSession" = [])),
    request_body = PersonInput,
    responses(
        (status = CREATED, description = "Published", body = StaffPerson),
        (status = OK, description = "A replay", body = StaffPerson),
    )
)]
pub async fn create_person(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Json(input): Json<PersonInput>,
) -> ApiResult<Outcome<StaffPerson>> {
    person_publishing::create_person(&state, staff.id, input).await
}

/// Edit a person
///
/// 409 `versionConflict` if it would overwrite an edit made after `version`.
#[utoipa::path(
    put,
    path = "/staff/people/{id}",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = PersonInput,
    responses((status = OK, description = "The stored person", body = StaffPerson))
)]
pub async fn update_person(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(input): Json<PersonInput>,
) -> ApiResult<Json<StaffPerson>> {
    person_publishing::update_person(&state, staff.id, id, input)
        .await
        .map(Json)
}

/// Withdraw a person, or publish a withdrawn one again
#[utoipa::path(
    put,
    path = "/staff/people/{id}/visibility",
    tag = "content",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = ContentVisibility,
    responses((status = OK, description = "The stored person", body = StaffPerson))
)]
pub async fn set_person_visibility(
    State(state): State<AppState>,
    Publisher(staff): Publisher,
    Path(id): Path<Uuid>,
    Json(visibility): Json<ContentVisibility>,
) -> ApiResult<Json<StaffPerson>> {
    person_publishing::set_person_visibility(&state, staff.id, id, visibility.active)
        .await
        .map(Json)
}
