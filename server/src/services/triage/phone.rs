//! Tip-offs that staff take by phone.

use super::access_log::record_access;
use crate::{
    dto::submissions::{NewTipOff, Outcome, SubmissionReceipt},
    entities::{
        staff::{AuditAction, staff_member},
        submissions::SubmissionChannel,
    },
    error::ApiResult,
    keys::compute_hmac,
    services::submissions::{identity::Uid, tip_off::create_tip_off},
    state::AppState,
};

/// No token exists for the tip-off's owner until the caller recovers it with the ref and PIN.
pub async fn enter_phone_tip_off(
    state: &AppState,
    staff: &staff_member::Model,
    input: NewTipOff,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    // The uid is derived so that a retry by the same member, and nobody else, gets the same PIN.
    let key = state.config.secret_key.derive_key("phone-tip-off");
    let uid = Uid::from_bytes(compute_hmac(
        &key,
        &[staff.id.as_bytes(), input.id.as_bytes()],
    ));
    let outcome = create_tip_off(state, &uid, input, SubmissionChannel::Phone).await?;
    let (Outcome::Created(receipt) | Outcome::Replayed(receipt)) = &outcome;
    let action = AuditAction::PhoneTipOffEntered;
    record_access(&state.database, staff.id, action, &receipt.reference, None).await?;
    Ok(outcome)
}
