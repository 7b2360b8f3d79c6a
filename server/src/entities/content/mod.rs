pub mod alert;
pub mod content_image;
pub mod person;
pub mod public_revision;
pub mod social_channel;

pub use self::{
    alert::{AlertModule, AlertType},
    person::PersonKind,
};
