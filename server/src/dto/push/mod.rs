mod delivery;
mod profile;

pub use self::{
    delivery::{Audience, PushProgress, PushReach},
    profile::{Profile, ProfileInput},
};
