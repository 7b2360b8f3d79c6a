mod changes;
mod detail;
mod inbox;
mod overview;
mod referral;
mod retention;
mod template;

pub use self::{
    changes::{
        AssigneeChange, DuplicateChange, LegalHoldChange, NewNote, NewReply, PriorityChange,
        ReadMarker, SpamClosure, SpamClosureResult, StatusChange, SubmissionVersion,
    },
    detail::{
        LinkedPerson, ReporterDetails, StaffSubmission, SubmissionLink, ThreadEntry,
        ThreadEntryKind, ThreadPage, ThreadQuery,
    },
    inbox::{InboxItem, InboxQuery, InboxSummary, InboxView, ViewCounts},
    overview::{
        CategoryCount, DayCount, DurationBucket, DurationCount, Overview, OverviewQuery,
        StationCount,
    },
    referral::{NewReferral, Referral, ReferralSheet},
    retention::{RetentionPolicy, RetentionPreview, RetentionPreviewQuery},
    template::{ReplyTemplate, ReplyTemplateInput},
};
