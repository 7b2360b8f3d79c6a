mod account;
mod audit;
mod member;

pub use self::{
    account::{
        Credentials, PasswordChange, PasswordConfirmation, PendingStep, RecoveryCodes,
        StaffSession, TotpConfirmation, TotpEnrolment,
    },
    audit::{AuditEntry, AuditQuery},
    member::{NewStaffMember, StaffMember, StaffMemberChange, StaffSummary, TemporaryLogin},
};
