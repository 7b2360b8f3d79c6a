use std::{ops::Deref, sync::Arc, time::Duration};

use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    config::Config,
    cpu_pool::CpuPool,
    database::Database,
    error::ApiResult,
    http::{limits::Limits, public_cache::PublicCache},
    services::{
        import::ImportState, photos::PhotoPipeline, push::PushState, staff::StaffState,
        submissions::SubmissionsState,
    },
};

/// Everything that handlers and background tasks share. Cloning copies one pointer.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub config: Config,
    pub database: Database,
    /// Runs PIN hashing.
    pub hashing_pool: CpuPool,
    pub limits: Limits,
    pub photo_pipeline: PhotoPipeline,
    pub public_cache: PublicCache,
    pub submissions: SubmissionsState,
    pub staff: StaffState,
    pub import: ImportState,
    pub push: PushState,
    /// Cancelled when the server begins to shut down.
    pub shutdown: CancellationToken,
    /// Tasks that the shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    /// Opens the database. Starts no background task, so commands can use it too.
    pub async fn new(config: Config) -> anyhow::Result<Self> {
        let database = Database::open(&config).await?;
        Ok(Self(Arc::new(SharedState {
            hashing_pool: CpuPool::new("hashing")?,
            limits: Limits::new(&config),
            photo_pipeline: PhotoPipeline::new()?,
            public_cache: PublicCache::new(database.reader.clone()),
            submissions: SubmissionsState::new(&config),
            staff: StaffState::default(),
            import: ImportState::default(),
            push: PushState::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            database,
            config,
        })))
    }

    /// Runs `task` until it ends or the server shuts down, which drops it at an await point.
    pub fn spawn_task(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }

    /// Runs `task` now and again `interval` after each run. A failed run is logged under `name`.
    pub fn spawn_periodic_task<F>(
        &self,
        name: &'static str,
        interval: Duration,
        task: impl Fn(Self) -> F + Send + 'static,
    ) where
        F: Future<Output = ApiResult<()>> + Send,
    {
        let state = self.clone();
        self.spawn_task(async move {
            loop {
                let run = task(state.clone());
                if let Err(error) = run.await {
                    tracing::error!("the {name} task failed: {error}");
                }
                tokio::time::sleep(interval).await;
            }
        });
    }

    /// Stops the background tasks and closes the database.
    pub async fn shut_down(&self) -> anyhow::Result<()> {
        self.shutdown.cancel();
        self.tasks.close();
        self.tasks.wait().await;
        Ok(self.database.close().await?)
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
