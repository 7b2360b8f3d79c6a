//! Sends the outbox, with one request to the relay in flight at a time.

use std::time::Duration;

use chrono::Utc;
use sea_orm::DbErr;
use tokio::time::{sleep, timeout};

use super::{
    audience::{RecipientBatch, load_batch},
    outbox,
    payload::PushRequest,
    relay::RelayClient,
};
use crate::{
    database::Database,
    entities::{
        content::alert,
        push::{PushStatus, push_job},
    },
    state::AppState,
};

const DATABASE_RETRY_DELAY: Duration = Duration::from_secs(1);

pub async fn run_worker(state: AppState, relay: RelayClient) {
    loop {
        if let Err(error) = run_next_job(&state, &relay).await {
            tracing::error!("cannot process the push outbox: {error}");
            sleep(DATABASE_RETRY_DELAY).await;
        }
    }
}

/// Runs the next job if it is due. Otherwise waits until it is, or until a new job arrives.
async fn run_next_job(state: &AppState, relay: &RelayClient) -> Result<(), DbErr> {
    let Some((job, alert)) = outbox::find_next_job(&state.database.reader).await? else {
        state.push.job_signal.notified().await;
        return Ok(());
    };
    if let Ok(delay) = (job.next_attempt_at - Utc::now()).to_std() {
        let _ = timeout(delay, state.push.job_signal.notified()).await;
        return Ok(());
    }
    run_job(&state.database, relay, &job, &alert).await
}

/// Sends batches until the job ends, a request fails or the alert is edited.
async fn run_job(
    database: &Database,
    relay: &RelayClient,
    job: &push_job::Model,
    alert: &alert::Model,
) -> Result<(), DbErr> {
    let reader = &database.reader;
    let mut next_batch = load_batch(reader, alert.into(), &job.last_profile_id).await?;
    while let Some(batch) = next_batch {
        if !outbox::is_job_current(reader, alert).await? {
            return Ok(());
        }
        if !outbox::is_notifiable(alert) {
            return outbox::finish_job(&database.writer, alert.id, PushStatus::Cancelled).await;
        }
        let (prefetched_batch, is_accepted) = tokio::join!(
            load_batch(reader, alert.into(), &batch.last_profile_id),
            send_batch(database, relay, alert, &batch),
        );
        if !is_accepted {
            return Ok(());
        }
        next_batch = prefetched_batch?;
    }
    outbox::finish_job(&database.writer, alert.id, PushStatus::Completed).await
}

/// Returns whether the relay accepted `batch`, once the outcome is stored. Returning earlier, on
/// a full disk for example, would send the same batch again without limit.
async fn send_batch(
    database: &Database,
    relay: &RelayClient,
    alert: &alert::Model,
    batch: &RecipientBatch,
) -> bool {
    let outcome = relay
        .send_request(&PushRequest::new(alert, batch))
        .await
        .inspect_err(|error| tracing::warn!("push request failed: {error}"));
    loop {
        let write_result = match &outcome {
            Ok(report) => outbox::record_delivery(database, alert.id, batch, report).await,
            Err(error) => outbox::record_failed_attempt(database, alert.id, error).await,
        };
        match write_result {
            Ok(()) => return outcome.is_ok(),
            Err(error) => tracing::error!("cannot store the outcome of a push request: {error}"),
        }
        sleep(DATABASE_RETRY_DELAY).await;
    }
}
