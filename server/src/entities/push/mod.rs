pub mod profile;
pub mod push_job;

pub use self::{profile::PushPlatform, push_job::PushStatus};
