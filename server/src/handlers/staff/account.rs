use axum::extract::State;

use crate::{
    dto::staff::{
        PasswordChange, PasswordConfirmation, RecoveryCodes, StaffSession, TotpConfirmation,
        TotpEnrolment,
    },
    error::ApiResult,
    http::{client_address::ClientAddress, extract::Json},
    services::staff::{
        account,
        sessions::{Session, describe_session},
    },
    state::AppState,
};

/// Change the own password
///
/// Ends the member's other sessions.
#[utoipa::path(
    put,
    path = "/staff/account/password",
    tag = "staff",
    security(("staffSession" = [])),
    request_body = PasswordChange,
    responses((status = OK, description = "The current session", body = StaffSession))
)]
pub async fn change_password(
    State(state): State<AppState>,
    session: Session,
    address: ClientAddress,
    Json(input): Json<PasswordChange>,
) -> ApiResult<Json<StaffSession>> {
    let session = account::change_password(&state, &session, address, input).await?;
    Ok(Json(describe_session(&state.config, session)))
}

/// Begin TOTP enrolment
///
/// Replaces an unconfirmed secret. 409 `totpAlreadyEnrolled`.
#[utoipa::path(
    post,
    path = "/staff/account/totp-enrolment",
    tag = "staff",
    security(("staffSession" = [])),
    responses((status = OK, description = "The secret to confirm", body = TotpEnrolment))
)]
pub async fn begin_totp_enrolment(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<TotpEnrolment>> {
    account::begin_totp_enrolment(&state.database, &session)
        .await
        .map(Json)
}

/// Confirm TOTP enrolment
///
/// Ends the member's other sessions. 409 `totpAlreadyEnrolled`.
#[utoipa::path(
    post,
    path = "/staff/account/totp",
    tag = "staff",
    security(("staffSession" = [])),
    request_body = TotpConfirmation,
    responses((status = OK, description = "Enrolled", body = RecoveryCodes))
)]
pub async fn confirm_totp_enrolment(
    State(state): State<AppState>,
    session: Session,
    Json(input): Json<TotpConfirmation>,
) -> ApiResult<Json<RecoveryCodes>> {
    account::confirm_totp_enrolment(&state.database, &session, &input.code)
        .await
        .map(Json)
}

/// Replace the recovery codes
///
/// 404 before TOTP enrolment.
#[utoipa::path(
    post,
    path = "/staff/account/recovery-codes",
    tag = "staff",
    security(("staffSession" = [])),
    request_body = PasswordConfirmation,
    responses((status = OK, description = "The new codes", body = RecoveryCodes))
)]
pub async fn replace_recovery_codes(
    State(state): State<AppState>,
    session: Session,
    address: ClientAddress,
    Json(input): Json<PasswordConfirmation>,
) -> ApiResult<Json<RecoveryCodes>> {
    account::replace_recovery_codes(&state, &session, address, &input.current_password)
        .await
        .map(Json)
}
