mod job;
mod mapping;
mod report;

pub use self::{job::*, mapping::*, report::*};
