//! A citizen's follow-up message.

use uuid::Uuid;

use super::{identity::Uid, thread::MAX_MESSAGE_LENGTH};
use crate::{
    dto::submissions::{NewMessage, Outcome, SubmissionMessage},
    error::ApiResult,
    validation::Validator,
};

pub type UpdateResult = ApiResult<Outcome<SubmissionMessage>>;

/// A validated update.
pub struct Update {
    pub(super) uid: Uid,
    pub(super) submission_id: Uuid,
    pub(super) input: NewMessage,
}

impl Update {
    pub fn new(uid: Uid, submission_id: Uuid, mut input: NewMessage) -> ApiResult<Self> {
        let mut validator = Validator::default();
        input.body = validator.check_text("body", &input.body, 1..=MAX_MESSAGE_LENGTH);
        validator.finish()?;
        Ok(Self {
            uid,
            submission_id,
            input,
        })
    }
}
