use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    dto::{
        page::Page,
        triage::{ReplyTemplate, ReplyTemplateInput},
    },
    error::ApiResult,
    http::{
        extract::{Json, Path},
        staff_auth::Triager,
    },
    services::triage::templates,
    state::AppState,
};

/// List reply templates
#[utoipa::path(
    get,
    path = "/staff/reply-templates",
    tag = "triage",
    security(("staffSession" = [])),
    responses((status = OK, description = "Every template, by title", body = Page<ReplyTemplate>))
)]
pub async fn list_reply_templates(
    State(state): State<AppState>,
    _: Triager,
) -> ApiResult<Json<Page<ReplyTemplate>>> {
    let rows = templates::list_templates(&state.database.reader).await?;
    Ok(Json(Page::from_items(rows).map_items(ReplyTemplate::from)))
}

/// Add a reply template
#[utoipa::path(
    post,
    path = "/staff/reply-templates",
    tag = "triage",
    security(("staffSession" = [])),
    request_body = ReplyTemplateInput,
    responses((status = CREATED, description = "Added", body = ReplyTemplate))
)]
pub async fn create_reply_template(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Json(input): Json<ReplyTemplateInput>,
) -> ApiResult<(StatusCode, Json<ReplyTemplate>)> {
    let template = templates::create_template(&state.database, staff.id, input).await?;
    Ok((StatusCode::CREATED, Json(template.into())))
}

/// Edit a reply template
#[utoipa::path(
    put,
    path = "/staff/reply-templates/{id}",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = ReplyTemplateInput,
    responses((status = OK, description = "Changed", body = ReplyTemplate))
)]
pub async fn change_reply_template(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
    Json(input): Json<ReplyTemplateInput>,
) -> ApiResult<Json<ReplyTemplate>> {
    let template = templates::change_template(&state.database, staff.id, id, input).await?;
    Ok(Json(template.into()))
}

/// Delete a reply template
#[utoipa::path(
    delete,
    path = "/staff/reply-templates/{id}",
    tag = "triage",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "Deleted"))
)]
pub async fn delete_reply_template(
    State(state): State<AppState>,
    Triager(staff): Triager,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    templates::delete_template(&state.database, staff.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
