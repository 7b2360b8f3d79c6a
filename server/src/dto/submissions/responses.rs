use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::submissions::{SubmissionStatus, submission};

/// The result of a request that carries a client-generated id: 201 at first, 200 on a replay.
pub enum Outcome<T> {
    Created(T),
    Replayed(T),
}

impl<T: Serialize> IntoResponse for Outcome<T> {
    fn into_response(self) -> Response {
        match self {
            Self::Created(body) => (StatusCode::CREATED, Json(body)).into_response(),
            Self::Replayed(body) => Json(body).into_response(),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct AnonymousSession {
    pub uid: String,
    pub token: String,
}

#[derive(Serialize, ToSchema)]
pub struct SubmissionReceipt {
    pub id: Uuid,
    #[serde(rename = "ref")]
    pub reference: String,
    pub pin: String,
    pub status: SubmissionStatus,
}

impl SubmissionReceipt {
    pub fn new(submission: submission::Model, pin: String) -> Self {
        Self {
            id: submission.id,
            reference: submission.reference,
            pin,
            status: submission.status,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedPhoto {
    pub photo_id: Uuid,
}
