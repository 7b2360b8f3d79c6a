//! The session cookie, and the extractors by which a `/staff` handler states who may call it.

use std::net::IpAddr;

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request},
    http::{
        HeaderMap,
        header::{HOST, ORIGIN},
        request::Parts,
        uri::Authority,
    },
};
use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use sea_orm::{ActiveEnum, Iterable};

use super::extract::to_body_error;
use crate::{
    entities::staff::{StaffRole, staff_member},
    error::{ApiError, ApiResult, ErrorCode},
    services::staff::sessions::{Session, authenticate_token, extend_session},
    state::AppState,
};

pub const SESSION_COOKIE_NAME: &str = "qapha_session";

/// A member of any role whose account has no pending step.
pub struct AnyStaff;

/// An operator, investigator or admin. Services narrow this to the records of the role.
pub struct Triager(pub staff_member::Model);

/// A publisher or admin.
pub struct Publisher(pub staff_member::Model);

pub struct Admin(pub staff_member::Model);

/// Refuses a request that a page of another origin sent. A client without `Origin` is no browser.
pub struct SameOrigin;

impl FromRequestParts<AppState> for SameOrigin {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &AppState) -> ApiResult<Self> {
        let Some(origin) = parts.headers.get(ORIGIN) else {
            return Ok(Self);
        };
        let origin = origin.to_str().unwrap_or_default();
        match (origin.split_once("://"), parse_host(&parts.headers)) {
            (Some((_, authority)), Some(host)) if host == authority => Ok(Self),
            _ => Err(ApiError::new(
                ErrorCode::Forbidden,
                "Origin differs from Host",
            )),
        }
    }
}

/// Any signed-in member, also one whose account has a pending step.
impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let cookies = CookieJar::from_headers(&parts.headers);
        let cookie = cookies.get(SESSION_COOKIE_NAME).ok_or_else(|| {
            ApiError::new(ErrorCode::Unauthorized, "the session cookie is missing")
        })?;
        let mut session = authenticate_token(&state.database, cookie.value()).await?;
        // Only a write extends the session, so the polling of an unattended console does not.
        if !parts.method.is_safe() {
            SameOrigin::from_request_parts(parts, state).await?;
            extend_session(&state.database, &mut session).await?;
        }
        Ok(session)
    }
}

impl FromRequestParts<AppState> for AnyStaff {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let roles: Vec<_> = StaffRole::iter().collect();
        require_role(parts, state, &roles).await.map(|_| Self)
    }
}

impl FromRequestParts<AppState> for Triager {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let roles = [
            StaffRole::Operator,
            StaffRole::Investigator,
            StaffRole::Admin,
        ];
        require_role(parts, state, &roles).await.map(Self)
    }
}

impl FromRequestParts<AppState> for Publisher {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let roles = [StaffRole::Publisher, StaffRole::Admin];
        require_role(parts, state, &roles).await.map(Self)
    }
}

impl FromRequestParts<AppState> for Admin {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let roles = [StaffRole::Admin];
        require_role(parts, state, &roles).await.map(Self)
    }
}

async fn require_role(
    parts: &mut Parts,
    state: &AppState,
    roles: &[StaffRole],
) -> ApiResult<staff_member::Model> {
    let session = Session::from_request_parts(parts, state).await?;
    if let Some(step) = session.get_pending_step(&state.config) {
        let detail = format!("the account has the pending step {step:?}");
        return Err(ApiError::new(ErrorCode::AccountSetupRequired, detail));
    }
    let role = session.member.role;
    if !roles.contains(&role) {
        let detail = format!("role {} may not use this route", role.to_value());
        return Err(ApiError::new(ErrorCode::Forbidden, detail));
    }
    Ok(session.member)
}

/// Receives the whole body before the extractors check the session. Otherwise a member could keep
/// a request open, and complete it after an admin has disabled the account.
pub async fn buffer_request_body(request: Request) -> ApiResult<Request> {
    let (parts, body) = request.into_parts();
    let bytes = Bytes::from_request(Request::from_parts(parts.clone(), body), &())
        .await
        .map_err(|rejection| to_body_error(rejection.status()))?;
    Ok(Request::from_parts(parts, bytes.into()))
}

/// The cookie is `Secure` except on a loopback host, where there is no TLS.
pub fn build_session_cookie(request_headers: &HeaderMap, token: String) -> Cookie<'static> {
    let is_loopback = parse_host(request_headers).is_some_and(|authority| {
        let host = authority.host().trim_matches(['[', ']']);
        host == "localhost"
            || host
                .parse()
                .is_ok_and(|address: IpAddr| address.is_loopback())
    });
    Cookie::build((SESSION_COOKIE_NAME, token))
        .path("/staff")
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(!is_loopback)
        .build()
}

fn parse_host(headers: &HeaderMap) -> Option<Authority> {
    headers.get(HOST)?.to_str().ok()?.parse().ok()
}
