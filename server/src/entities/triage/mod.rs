pub mod inbox_count;
pub mod intake_day;
pub mod internal_note;
pub mod referral;
pub mod reply_template;
pub mod retention_policy;
pub mod search_queue;
