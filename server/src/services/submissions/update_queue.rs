//! Group commit: the updates that arrive during one disk sync share the next transaction.

use tokio::sync::{Mutex, oneshot};

use super::{
    update::{Update, UpdateResult},
    update_batch::{MAX_BATCH_SIZE, store_batch},
};
use crate::{
    database::Database,
    error::{ApiError, ApiResult},
};

#[derive(Default)]
pub struct UpdateQueue {
    pending: Mutex<Vec<(Update, oneshot::Sender<UpdateResult>)>>,
    commit_lock: Mutex<()>,
}

impl UpdateQueue {
    /// Returns once `update` is on disk. The first caller to get the lock stores all that wait.
    pub async fn commit_update(&self, database: &Database, update: Update) -> UpdateResult {
        let (sender, receiver) = oneshot::channel();
        self.pending.lock().await.push((update, sender));
        let _guard = self.commit_lock.lock().await;
        if receiver.is_empty() {
            self.commit_pending(database).await;
        }
        receiver.await.map_err(ApiError::internal)?
    }

    async fn commit_pending(&self, database: &Database) {
        let (updates, senders): (Vec<_>, Vec<_>) = self.pending.lock().await.drain(..).unzip();
        let results = match store_updates(database, &updates).await {
            Ok(results) => results,
            Err(error) => senders.iter().map(|_| Err(error.clone())).collect(),
        };
        for (sender, result) in senders.into_iter().zip(results) {
            // A caller that is gone learns the result from its replay.
            let _ = sender.send(result);
        }
    }
}

async fn store_updates(database: &Database, updates: &[Update]) -> ApiResult<Vec<UpdateResult>> {
    let transaction = database.begin_write().await?;
    let mut results = Vec::new();
    for batch in updates.chunks(MAX_BATCH_SIZE) {
        results.extend(store_batch(&transaction, batch).await?);
    }
    transaction.commit().await?;
    Ok(results)
}
