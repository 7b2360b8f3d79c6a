pub mod audit_entry;
pub mod staff_member;
pub mod staff_session;

pub use self::{audit_entry::AuditAction, staff_member::StaffRole};
