//! Memory for photos that are being received. They are never written to disk unencrypted.

use std::sync::Arc;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;
const BUDGET_BYTES: usize = 128 * 1024 * 1024;

/// Counts received bytes, not uploads, so that slow phones do not use up the capacity.
pub struct UploadBudget(Arc<Semaphore>);

impl Default for UploadBudget {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(BUDGET_BYTES)))
    }
}

impl UploadBudget {
    pub fn reserve_bytes(&self, byte_count: usize) -> ApiResult<OwnedSemaphorePermit> {
        Arc::clone(&self.0)
            .try_acquire_many_owned(byte_count as u32)
            .map_err(|_| ApiError::unavailable("the upload memory budget is exhausted"))
    }
}

/// Returns its bytes to the budget when dropped.
#[derive(Default)]
pub struct FileUpload {
    bytes: Vec<u8>,
    permits: Option<OwnedSemaphorePermit>,
}

impl FileUpload {
    pub fn append_chunk(&mut self, chunk: &[u8], budget: &UploadBudget) -> ApiResult<()> {
        if self.bytes.len() + chunk.len() > MAX_PHOTO_BYTES {
            let detail = format!("file exceeds {MAX_PHOTO_BYTES} bytes");
            return Err(ApiError::new(ErrorCode::PayloadTooLarge, detail));
        }
        let new_permits = budget.reserve_bytes(chunk.len())?;
        match &mut self.permits {
            Some(permits) => permits.merge(new_permits),
            None => self.permits = Some(new_permits),
        }
        self.bytes.extend_from_slice(chunk);
        Ok(())
    }
}

impl AsRef<[u8]> for FileUpload {
    fn as_ref(&self) -> &[u8] {
        &self.bytes
    }
}
