use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    dto::{
        page::Page,
        staff::{
            AuditEntry, AuditQuery, NewStaffMember, StaffMember, StaffMemberChange, TemporaryLogin,
        },
    },
    error::ApiResult,
    http::{
        extract::{Json, Path, Query},
        staff_auth::Admin,
    },
    services::staff::{audit_search, members},
    state::AppState,
};

/// List staff members
#[utoipa::path(
    get,
    path = "/staff/members",
    tag = "staff",
    security(("staffSession" = [])),
    responses((status = OK, description = "Every member, by name", body = Page<StaffMember>))
)]
pub async fn list_staff_members(
    State(state): State<AppState>,
    _: Admin,
) -> ApiResult<Json<Page<StaffMember>>> {
    let rows = members::list_members(&state.database.reader).await?;
    Ok(Json(Page::from_items(rows).map_items(StaffMember::from)))
}

/// Add a staff member
///
/// 409 `emailTaken`.
#[utoipa::path(
    post,
    path = "/staff/members",
    tag = "staff",
    security(("staffSession" = [])),
    request_body = NewStaffMember,
    responses((status = CREATED, description = "Added", body = TemporaryLogin))
)]
pub async fn create_staff_member(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Json(input): Json<NewStaffMember>,
) -> ApiResult<(StatusCode, Json<TemporaryLogin>)> {
    let login = members::invite_member(&state, admin.id, input).await?;
    Ok((StatusCode::CREATED, Json(login)))
}

/// Rename, disable or enable a staff member, or change the role
///
/// Takes effect at once, and unassigns the open submissions that the member can no longer read.
/// 409 `lastAdmin`.
#[utoipa::path(
    put,
    path = "/staff/members/{id}",
    tag = "staff",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    request_body = StaffMemberChange,
    responses((status = OK, description = "Changed", body = StaffMember))
)]
pub async fn change_staff_member(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
    Json(input): Json<StaffMemberChange>,
) -> ApiResult<Json<StaffMember>> {
    let member = members::change_member(&state.database, admin.id, id, input).await?;
    Ok(Json(member.into()))
}

/// Reset a staff member's password and TOTP
///
/// Ends the member's sessions.
#[utoipa::path(
    post,
    path = "/staff/members/{id}/reset",
    tag = "staff",
    security(("staffSession" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "Reset", body = TemporaryLogin))
)]
pub async fn reset_staff_member(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<TemporaryLogin>> {
    members::reset_member(&state, admin.id, id).await.map(Json)
}

/// Search the audit log
#[utoipa::path(
    get,
    path = "/staff/audit",
    tag = "staff",
    security(("staffSession" = [])),
    params(AuditQuery),
    responses((status = OK, description = "Newest first", body = Page<AuditEntry>))
)]
pub async fn list_audit_entries(
    State(state): State<AppState>,
    _: Admin,
    Query(query): Query<AuditQuery>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    audit_search::list_audit_entries(&state.database.reader, query)
        .await
        .map(Json)
}
