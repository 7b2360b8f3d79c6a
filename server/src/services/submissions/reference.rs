//! Refs: the codes, such as `TP7K2M9Q`, that people write down and read aloud.

use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter};

use crate::entities::submissions::{SubmissionKind, submission};

pub const REFERENCE_LENGTH: usize = 8;
/// Omits the look-alikes 0/O, 1/I/L, B (8), S (5), U (V) and Z (2).
const ALPHABET: &[u8] = b"23456789ACDEFGHJKMNPQRTVWXY";

/// Reads a ref as people type it: in any letter case, with spaces or dashes.
pub fn normalize_reference(text: &str) -> String {
    remove_separators(text).to_ascii_uppercase()
}

pub(super) fn remove_separators(text: &str) -> String {
    text.chars()
        .filter(|character| character.is_alphanumeric())
        .collect()
}

pub async fn find_by_reference(
    connection: &impl ConnectionTrait,
    reference: &str,
) -> Result<Option<submission::Model>, DbErr> {
    submission::Entity::find()
        .filter(submission::Column::Reference.eq(reference))
        .one(connection)
        .await
}

pub(super) async fn allocate_reference(
    transaction: &impl ConnectionTrait,
    kind: SubmissionKind,
) -> Result<String, DbErr> {
    loop {
        let reference = generate_reference(kind);
        if find_by_reference(transaction, &reference).await?.is_none() {
            return Ok(reference);
        }
    }
}

fn generate_reference(kind: SubmissionKind) -> String {
    let mut reference = String::from(match kind {
        SubmissionKind::Tip => "TP",
        SubmissionKind::Complaint => "CP",
    });
    while reference.len() < REFERENCE_LENGTH {
        reference.push(ALPHABET[rand::random_range(..ALPHABET.len())].into());
    }
    reference
}
