//! Replies, internal notes and the unread marker.

use sea_orm::{
    ActiveModelTrait, ActiveValue::Set, ColumnTrait, ConnectionTrait, DbErr, EntityTrait,
    QueryFilter, QueryOrder, QuerySelect, sea_query::Expr,
};
use uuid::Uuid;

use super::{access::load_readable, edit::Edit};
use crate::{
    calendar::get_current_time,
    database::Database,
    dto::triage::{NewNote, NewReply, ReadMarker, ThreadEntry, ThreadEntryKind, ThreadPage},
    entities::{
        staff::{AuditAction, staff_member},
        submissions::{MessageAuthor, message, submission},
        triage::internal_note,
    },
    error::ApiResult,
    services::{
        conflicts::check_replay,
        staff::names::StaffNames,
        submissions::thread::{
            MAX_MESSAGE_LENGTH, MessageContent, THREAD_PAGE_SIZE, append_message, count_messages,
        },
    },
    validation::Validator,
};

const MAX_NOTE_LENGTH: usize = 2000;

pub async fn send_reply(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: NewReply,
) -> ApiResult<()> {
    let mut validator = Validator::default();
    let body = validator.check_text("body", &input.body, 1..=MAX_MESSAGE_LENGTH);
    validator.finish()?;

    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, staff, id).await?;
    let stored_reply = message::Entity::find()
        .filter(message::Column::SubmissionKey.eq(edit.current.key))
        .filter(message::Column::Id.eq(input.id))
        .one(&transaction)
        .await?;
    if let Some(reply) = stored_reply {
        return check_replay(reply.staff_id == Some(staff.id) && reply.body == body);
    }
    edit.check_version(input.version)?;
    edit.check_open()?;
    let now = get_current_time();
    let content = MessageContent {
        id: input.id,
        staff_id: Some(staff.id),
        body,
        photo_id: None,
        created_at: now,
    };
    append_message(&transaction, edit.current.key, content).await?;
    edit.changes.updated_at = Set(now);
    edit.changes.first_reply_at = Set(edit.current.first_reply_at.or(Some(now)));
    edit.changes.has_unread_update = Set(false);
    edit.save(AuditAction::ReplySent, None).await?;
    Ok(transaction.commit().await?)
}

pub async fn add_note(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    input: NewNote,
) -> ApiResult<()> {
    let mut validator = Validator::default();
    let body = validator.check_text("body", &input.body, 1..=MAX_NOTE_LENGTH);
    validator.finish()?;

    let transaction = database.begin_write().await?;
    let mut edit = Edit::load(&transaction, staff, id).await?;
    let key = edit.current.key;
    let stored_note = internal_note::Entity::find_by_id((key, input.id));
    if let Some(note) = stored_note.one(&transaction).await? {
        return check_replay(note.body == body);
    }
    let note = internal_note::ActiveModel {
        submission_key: Set(key),
        id: Set(input.id),
        staff_id: Set(staff.id),
        created_at: Set(get_current_time()),
        preceding_message_count: Set(count_messages(&transaction, key).await?),
        body: Set(body),
    };
    note.insert(&transaction).await?;
    // A note conflicts with no change. The row is still written, so that its triggers run.
    edit.changes.version = Set(edit.current.version);
    edit.save(AuditAction::NoteAdded, None).await?;
    Ok(transaction.commit().await?)
}

/// An update that arrived after `version` stays unread.
pub async fn mark_read(
    database: &Database,
    staff: &staff_member::Model,
    id: Uuid,
    ReadMarker { version }: ReadMarker,
) -> ApiResult<()> {
    let current = load_readable(&database.reader, staff.role, id).await?;
    if current.has_unread_update {
        submission::Entity::update_many()
            .col_expr(submission::Column::HasUnreadUpdate, Expr::value(false))
            .filter(submission::Column::Id.eq(id))
            .filter(submission::Column::Version.eq(version))
            .exec(&database.writer)
            .await?;
    }
    Ok(())
}

/// Returns the newest messages whose position is below `end_position`, with the notes among them.
pub(super) async fn load_thread_page(
    connection: &impl ConnectionTrait,
    submission_key: i64,
    end_position: i64,
    names: &StaffNames,
) -> Result<ThreadPage, DbErr> {
    let messages = message::Entity::find()
        .filter(message::Column::SubmissionKey.eq(submission_key))
        .filter(message::Column::Position.lt(end_position))
        .order_by_desc(message::Column::Position)
        .limit(u64::from(THREAD_PAGE_SIZE))
        .all(connection)
        .await?;
    let start_position = messages.last().map_or(0, |message| message.position);
    let mut notes = internal_note::Entity::find()
        .filter(internal_note::Column::SubmissionKey.eq(submission_key))
        .filter(internal_note::Column::PrecedingMessageCount.gte(start_position))
        .filter(internal_note::Column::PrecedingMessageCount.lt(end_position))
        .order_by_asc(internal_note::Column::CreatedAt)
        .all(connection)
        .await?
        .into_iter()
        .peekable();
    let mut entries = Vec::new();
    for message in messages.into_iter().rev() {
        while let Some(note) =
            notes.next_if(|note| note.preceding_message_count <= message.position)
        {
            entries.push(describe_note(note, names));
        }
        entries.push(describe_message(message, names));
    }
    entries.extend(notes.map(|note| describe_note(note, names)));
    Ok(ThreadPage {
        items: entries,
        earlier_message_count: start_position,
    })
}

fn describe_message(message: message::Model, names: &StaffNames) -> ThreadEntry {
    ThreadEntry {
        id: message.id,
        kind: match message.author {
            MessageAuthor::Citizen => ThreadEntryKind::Update,
            MessageAuthor::Staff => ThreadEntryKind::Reply,
        },
        body: message.body,
        created_at: message.created_at,
        author: message.staff_id.map(|id| names.get_summary(id)),
        photo_id: message.photo_id,
    }
}

fn describe_note(note: internal_note::Model, names: &StaffNames) -> ThreadEntry {
    ThreadEntry {
        id: note.id,
        kind: ThreadEntryKind::Note,
        body: note.body,
        created_at: note.created_at,
        author: Some(names.get_summary(note.staff_id)),
        photo_id: None,
    }
}
