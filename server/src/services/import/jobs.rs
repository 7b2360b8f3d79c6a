//! The console's uploads, and the previews and imports that run on them in the background.

use std::{
    collections::VecDeque,
    io::SeekFrom,
    sync::{Arc, Mutex},
    time::Duration,
};

use tokio::{
    fs::File,
    io::{AsyncReadExt, AsyncSeekExt},
    sync::Semaphore,
};
use tokio_util::task::AbortOnDropHandle;
use uuid::Uuid;

use super::{ImportRequest, run_import, run_parser, source};
use crate::{
    dto::import::{
        ColumnProposal, ImportJob, ImportKind, ImportReport, ImportSettings, ImportUpload,
        ProposalQuery,
    },
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

const MAX_UPLOAD_COUNT: usize = 10;
const UPLOAD_LIFETIME: Duration = Duration::from_hours(2);

pub struct ImportState {
    /// Oldest first.
    uploads: Mutex<VecDeque<Arc<Upload>>>,
    /// One permit, so that only one file at a time is in memory.
    memory_permit: Semaphore,
}

impl Default for ImportState {
    fn default() -> Self {
        Self {
            uploads: Mutex::default(),
            memory_permit: Semaphore::new(1),
        }
    }
}

pub struct Upload {
    id: Uuid,
    staff_id: Uuid,
    kind: ImportKind,
    file_name: String,
    /// Unlinked, so that the operating system deletes it even if the process is killed.
    file: tokio::sync::Mutex<File>,
    job: Mutex<Option<Job>>,
}

enum Job {
    Running(Arc<ImportRequest>),
    Ended(ImportJob),
}

impl Upload {
    pub fn new(staff_id: Uuid, kind: ImportKind, file_name: String, file: File) -> Self {
        Self {
            id: Uuid::new_v4(),
            staff_id,
            kind,
            file_name,
            file: file.into(),
            job: Mutex::default(),
        }
    }

    /// Returns the latest job.
    pub fn get_job(&self) -> ApiResult<ImportJob> {
        match &*self.job.lock().unwrap() {
            None => Err(ApiError::not_found("job")),
            Some(Job::Running(request)) => Ok(ImportJob::Running {
                progress: *request.progress.lock().unwrap(),
            }),
            Some(Job::Ended(job)) => Ok(job.clone()),
        }
    }

    async fn read_content(&self) -> ApiResult<Vec<u8>> {
        let mut file = self.file.lock().await;
        let mut content = Vec::new();
        file.seek(SeekFrom::Start(0))
            .await
            .map_err(ApiError::unavailable)?;
        file.read_to_end(&mut content)
            .await
            .map_err(ApiError::unavailable)?;
        Ok(content)
    }
}

/// Lists the file's sheets and keeps it for `UPLOAD_LIFETIME`.
pub async fn register_upload(state: &AppState, upload: Upload) -> ApiResult<ImportUpload> {
    let (id, kind, file_name) = (upload.id, upload.kind, upload.file_name.clone());
    let _permit = state.import.memory_permit.acquire().await;
    let content = upload.read_content().await?;
    let sheets = run_parser(move || source::inspect_file(&content, kind)).await?;

    let mut uploads = state.import.uploads.lock().unwrap();
    if uploads.len() == MAX_UPLOAD_COUNT {
        uploads.pop_front();
    }
    uploads.push_back(Arc::new(upload));
    let task_state = state.clone();
    state.spawn_task(async move {
        tokio::time::sleep(UPLOAD_LIFETIME).await;
        task_state
            .import
            .uploads
            .lock()
            .unwrap()
            .retain(|upload| upload.id != id);
    });
    Ok(ImportUpload {
        id,
        kind,
        file_name,
        sheets,
    })
}

/// A colleague's upload is not found.
pub fn find_upload(state: &AppState, staff_id: Uuid, id: Uuid) -> ApiResult<Arc<Upload>> {
    let uploads = state.import.uploads.lock().unwrap();
    let upload = uploads
        .iter()
        .find(|upload| upload.id == id && upload.staff_id == staff_id);
    upload.cloned().ok_or_else(|| ApiError::not_found("upload"))
}

pub async fn propose_columns(
    state: &AppState,
    upload: &Upload,
    query: ProposalQuery,
) -> ApiResult<ColumnProposal> {
    let _permit = state.import.memory_permit.acquire().await;
    let (content, kind) = (upload.read_content().await?, upload.kind);
    run_parser(move || source::propose_columns(&content, kind, &query)).await
}

pub fn start_job(state: &AppState, upload: Arc<Upload>, settings: ImportSettings) -> ApiResult<()> {
    let request = Arc::new(ImportRequest::new(
        upload.kind,
        upload.file_name.clone(),
        settings,
        Some(upload.staff_id),
    )?);
    {
        let mut job = upload.job.lock().unwrap();
        if matches!(*job, Some(Job::Running(_))) {
            return Err(ApiError::new(
                ErrorCode::ImportInProgress,
                "the upload has a running job",
            ));
        }
        *job = Some(Job::Running(Arc::clone(&request)));
    }
    // The inner task turns a panic into a failed job, and is aborted at shutdown.
    let task = AbortOnDropHandle::new(tokio::spawn(run_job(
        state.clone(),
        Arc::clone(&upload),
        request,
    )));
    state.spawn_task(async move {
        let outcome = task.await.map_err(ApiError::internal).flatten();
        *upload.job.lock().unwrap() = Some(Job::Ended(to_ended_job(outcome)));
    });
    Ok(())
}

async fn run_job(
    state: AppState,
    upload: Arc<Upload>,
    request: Arc<ImportRequest>,
) -> ApiResult<ImportReport> {
    let _permit = state.import.memory_permit.acquire().await;
    run_import(&state, request, upload.read_content().await?).await
}

fn to_ended_job(outcome: ApiResult<ImportReport>) -> ImportJob {
    let message = match outcome {
        Ok(report) => return ImportJob::Finished { report },
        Err(error) if error.code == ErrorCode::UnreadableFile => error.detail.into_owned(),
        Err(error) => {
            tracing::error!("import failed: {error}");
            "The server could not finish, and nothing was stored. Try again.".to_owned()
        }
    };
    ImportJob::Failed { message }
}
