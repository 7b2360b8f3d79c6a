use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
pub struct AnonymousSession {
    pub uid: String,
    pub token: String,
}
