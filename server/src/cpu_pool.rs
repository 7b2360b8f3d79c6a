//! Threads for CPU-heavy jobs. Unlike `spawn_blocking`, a pool bounds its threads and its queue and
//! runs at a lower priority, so that a flood of hashing or decoding does not delay reads.

use std::{
    num::NonZeroUsize,
    panic::{AssertUnwindSafe, catch_unwind},
    sync::{
        Arc, Mutex,
        mpsc::{Receiver, SyncSender, sync_channel},
    },
    thread,
};

use tokio::sync::oneshot;

use crate::error::{ApiError, ApiResult};

/// About 8 s of PIN hashing, which leaves time to respond within the app's 15 s timeout.
const QUEUED_JOBS_PER_THREAD: usize = 128;

type Job = Box<dyn FnOnce() + Send>;

pub struct CpuPool {
    name: &'static str,
    queue: SyncSender<Job>,
}

impl CpuPool {
    /// Starts one thread per core. The threads end when the pool is dropped.
    pub fn new(name: &'static str) -> std::io::Result<Self> {
        let thread_count = thread::available_parallelism().map_or(1, NonZeroUsize::get);
        let (queue, receiver) = sync_channel(thread_count * QUEUED_JOBS_PER_THREAD);
        let receiver = Arc::new(Mutex::new(receiver));
        for _ in 0..thread_count {
            let receiver = Arc::clone(&receiver);
            thread::Builder::new()
                .name(name.to_owned())
                .spawn(move || run_worker(&receiver))?;
        }
        Ok(Self { name, queue })
    }

    /// Fails with 503 when the queue is full.
    pub async fn run_job<T: Send + 'static>(
        &self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let (sender, result) = oneshot::channel();
        self.queue
            .try_send(Box::new(move || drop(sender.send(job()))))
            .map_err(|_| ApiError::unavailable(format!("the {} queue is full", self.name)))?;
        result
            .await
            .map_err(|_| ApiError::internal(format!("a {} job panicked", self.name)))
    }
}

fn run_worker(receiver: &Mutex<Receiver<Job>>) {
    // Only Linux keeps a nice value per thread.
    #[cfg(target_os = "linux")]
    if let Err(error) = rustix::process::nice(5) {
        tracing::warn!("cannot lower the priority of a worker thread: {error}");
    }
    while let Some(job) = receive_job(receiver) {
        // A panic drops the job's result sender, which `run_job` reports.
        let _ = catch_unwind(AssertUnwindSafe(job));
    }
}

/// Releases the lock before the job runs.
fn receive_job(receiver: &Mutex<Receiver<Job>>) -> Option<Job> {
    receiver.lock().ok()?.recv().ok()
}
