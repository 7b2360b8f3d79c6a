//! The request body of gorush's `POST /api/push`, with the data that expo-notifications reads.

use sea_orm::Iterable;
use serde::Serialize;
use serde_json::{Value, json};

use super::audience::{BATCH_SIZE, RecipientBatch};
use crate::entities::{content::alert, push::PushPlatform};

const IOS_BUNDLE_ID: &str = "org.qapha.app";
/// Keeps the payload under the 4 KB that APNs and FCM accept, whatever its characters.
const MAX_MESSAGE_LENGTH: usize = 240;
const MAX_NOTIFICATIONS_PER_REQUEST: usize = 100;
const MAX_TOKENS_PER_NOTIFICATION: usize = 500;

// Each of the two platforms can end with one partial notification.
const _: () =
    assert!(BATCH_SIZE / MAX_TOKENS_PER_NOTIFICATION + 2 <= MAX_NOTIFICATIONS_PER_REQUEST);

#[derive(Serialize)]
pub struct PushRequest<'a> {
    notifications: Vec<Notification<'a>>,
}

#[derive(Serialize)]
struct Notification<'a> {
    #[serde(flatten)]
    content: Value,
    tokens: Vec<&'a str>,
}

impl<'a> PushRequest<'a> {
    pub fn new(alert: &alert::Model, batch: &'a RecipientBatch) -> Self {
        let mut notifications = Vec::new();
        for platform in PushPlatform::iter() {
            for tokens in batch
                .get_tokens(platform)
                .chunks(MAX_TOKENS_PER_NOTIFICATION)
            {
                notifications.push(Notification {
                    content: build_content(alert, platform),
                    tokens: tokens.to_vec(),
                });
            }
        }
        Self { notifications }
    }
}

fn build_content(alert: &alert::Model, platform: PushPlatform) -> Value {
    let message = truncate_text(&alert.body, MAX_MESSAGE_LENGTH);
    let body = json!({ "alertId": alert.id });
    match platform {
        PushPlatform::Ios => json!({
            "platform": 1,
            "topic": IOS_BUNDLE_ID,
            "title": alert.title,
            "message": message,
            "data": { "body": body },
        }),
        // On Android, `topic` would broadcast the message.
        PushPlatform::Android => json!({
            "platform": 2,
            "data": {
                "title": alert.title,
                "message": message,
                "channelId": alert.alert_type,
                "body": body.to_string(),
            },
        }),
    }
}

/// Returns at most `max_length` code points, the last being an ellipsis if `text` is longer.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    if text.chars().count() <= max_length {
        return text.to_owned();
    }
    text.chars().take(max_length - 1).chain(['…']).collect()
}
