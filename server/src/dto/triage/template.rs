use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::triage::reply_template;

#[derive(Deserialize, ToSchema)]
pub struct ReplyTemplateInput {
    #[schema(min_length = 1, max_length = 80)]
    pub title: String,
    #[schema(min_length = 1, max_length = 1000)]
    pub body: String,
}

#[derive(Serialize, ToSchema)]
pub struct ReplyTemplate {
    id: Uuid,
    title: String,
    body: String,
}

impl From<reply_template::Model> for ReplyTemplate {
    fn from(template: reply_template::Model) -> Self {
        Self {
            id: template.id,
            title: template.title,
            body: template.body,
        }
    }
}
