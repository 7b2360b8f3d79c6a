mod app;
mod client;
pub mod database;
pub mod process;
pub mod staff;
pub mod submissions;

use std::{path::PathBuf, time::Duration};

pub use self::{
    app::TestApp,
    client::{TestClient, TestResponse, count_status},
};

/// Polls `condition` until it holds, and panics after a minute.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(60), polling)
        .await
        .expect("the condition did not hold within 60 s");
}

/// Resolves `relative_path` in the directory of real files that the ignored tests read.
pub fn get_test_data_path(relative_path: &str) -> PathBuf {
    let directory = std::env::var("TEST_DATA_DIRECTORY").expect("TEST_DATA_DIRECTORY is not set");
    PathBuf::from(directory).join(relative_path)
}
