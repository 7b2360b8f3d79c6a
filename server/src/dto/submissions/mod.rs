mod requests;
mod responses;
mod submission;

pub use self::{
    requests::{NewComplaint, NewMessage, NewTipOff, RecoveryRequest},
    responses::{AnonymousSession, Outcome, SubmissionReceipt, UploadedPhoto},
    submission::{StatusEvent, Submission, SubmissionMessage},
};
