//! Turns an uploaded JPEG into upright JPEGs without metadata, in bounded memory.

mod jpeg;
mod upload;

use tokio::sync::Semaphore;

pub use self::upload::{FileUpload, MAX_PHOTO_BYTES, UploadBudget};
use crate::{
    cpu_pool::CpuPool,
    error::{ApiError, ApiResult},
};

pub struct PhotoPipeline {
    pub upload_budget: UploadBudget,
    /// One permit per pixel: many small photos decode at once, but only one of the largest size.
    pixel_budget: Semaphore,
    pool: CpuPool,
}

impl PhotoPipeline {
    pub fn new() -> std::io::Result<Self> {
        Ok(Self {
            upload_budget: UploadBudget::default(),
            pixel_budget: Semaphore::new(jpeg::MAX_PIXEL_COUNT as usize),
            pool: CpuPool::new("photo")?,
        })
    }

    /// Returns one JPEG per entry of `max_edges`, scaled down to that longest edge in pixels.
    pub async fn process_upload<const N: usize>(
        &self,
        upload: FileUpload,
        max_edges: [u32; N],
    ) -> ApiResult<[Vec<u8>; N]> {
        let pixel_count = jpeg::check_header(upload.as_ref())?;
        let _permits = self
            .pixel_budget
            .acquire_many(pixel_count)
            .await
            .map_err(ApiError::internal)?;
        self.pool
            .run_job(move || jpeg::reencode_photo(upload.as_ref(), max_edges))
            .await?
    }
}
