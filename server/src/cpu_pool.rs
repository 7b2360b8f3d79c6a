use crate::error::{ApiError, ApiResult};

#[derive(Default)]
pub struct CpuPool {}

impl CpuPool {
    pub async fn run_job<T: Send + 'static>(
        &self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        tokio::task::spawn_blocking(job)
            .await
            .map_err(ApiError::internal)
    }
}
