mod alert;
mod image;
mod person;
mod social;

use serde::Deserialize;
use utoipa::ToSchema;

pub use self::{
    alert::{Alert, AlertInput, AlertQuery, AlertStatus, StaffAlert},
    image::{ImageSize, UploadedImage},
    person::{ActivePersonIds, PeopleQuery, PersonInput, PersonOfInterest, StaffPerson},
    social::{SocialChannel, SocialChannelInput, SocialChannelOrder},
};

#[derive(Deserialize, ToSchema)]
pub struct ContentVisibility {
    /// False withdraws the entry, and true publishes it again.
    pub active: bool,
}
