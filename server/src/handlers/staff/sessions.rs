use axum::{
    extract::State,
    http::{HeaderMap, StatusCode},
};
use axum_extra::extract::CookieJar;

use crate::{
    dto::staff::{Credentials, StaffSession},
    error::ApiResult,
    http::{
        client_address::ClientAddress,
        extract::Json,
        staff_auth::{SameOrigin, build_session_cookie},
    },
    services::staff::{
        sessions::{Session, describe_session, sign_out},
        sign_in::sign_in,
    },
    state::AppState,
};

/// Sign in
///
/// 401 `invalidCredentials`, `totpRequired` or `invalidTotpCode`; 429 after repeated failures.
#[utoipa::path(
    post,
    path = "/staff/sessions",
    tag = "staff",
    request_body = Credentials,
    responses((status = CREATED, description = "Sets the session cookie", body = StaffSession))
)]
pub async fn create_staff_session(
    State(state): State<AppState>,
    _: SameOrigin,
    address: ClientAddress,
    headers: HeaderMap,
    Json(credentials): Json<Credentials>,
) -> ApiResult<(StatusCode, CookieJar, Json<StaffSession>)> {
    let (session, token) = sign_in(&state, address, credentials).await?;
    let cookies = CookieJar::new().add(build_session_cookie(&headers, token));
    let body = describe_session(&state.config, session);
    Ok((StatusCode::CREATED, cookies, Json(body)))
}

/// Read the current session
#[utoipa::path(
    get,
    path = "/staff/sessions/current",
    tag = "staff",
    security(("staffSession" = [])),
    responses((status = OK, description = "The session", body = StaffSession))
)]
pub async fn get_staff_session(
    State(state): State<AppState>,
    session: Session,
) -> Json<StaffSession> {
    Json(describe_session(&state.config, session))
}

/// Report user activity
///
/// A session ends 30 minutes after its last write, and after 12 hours. This is a write that
/// changes nothing else; no GET extends a session.
#[utoipa::path(
    post,
    path = "/staff/sessions/current/activity",
    tag = "staff",
    security(("staffSession" = [])),
    responses((status = OK, description = "The extended session", body = StaffSession))
)]
pub async fn report_staff_activity(state: State<AppState>, session: Session) -> Json<StaffSession> {
    get_staff_session(state, session).await
}

/// Sign out
#[utoipa::path(
    delete,
    path = "/staff/sessions/current",
    tag = "staff",
    security(("staffSession" = [])),
    responses((status = NO_CONTENT, description = "The session has ended"))
)]
pub async fn delete_staff_session(
    State(state): State<AppState>,
    session: Session,
    headers: HeaderMap,
    cookies: CookieJar,
) -> ApiResult<(CookieJar, StatusCode)> {
    sign_out(&state.database, session).await?;
    let cookies = cookies.remove(build_session_cookie(&headers, String::new()));
    Ok((cookies, StatusCode::NO_CONTENT))
}
