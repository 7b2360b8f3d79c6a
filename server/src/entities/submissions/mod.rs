mod enums;
pub mod message;
pub mod photo;
pub mod photo_content;
pub mod recovery_attempt;
pub mod status_event;
pub mod submission;
mod triage_enums;

pub use self::{
    enums::{
        ComplaintType, MessageAuthor, SubmissionChannel, SubmissionKind, SubmissionStatus,
        TipOffCategory,
    },
    triage_enums::{CloseReason, Priority},
};
