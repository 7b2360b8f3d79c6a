use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedImage {
    pub image_id: Uuid,
}

#[derive(Clone, Copy)]
pub enum ImageSize {
    Full,
    Thumbnail,
}

impl ImageSize {
    /// Returns the public path, relative to the API's address.
    pub fn format_url(self, image_id: Uuid) -> String {
        match self {
            Self::Full => format!("/images/{image_id}"),
            Self::Thumbnail => format!("/images/{image_id}/thumbnail"),
        }
    }
}
