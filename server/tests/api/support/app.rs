use std::collections::HashMap;

use axum::Router;
use qapha_server::{config::Config, http::build_app, state::AppState};
use tempfile::TempDir;
use tokio::process::Command;

use super::TestClient;

/// The real router over its own migrated, encrypted database.
pub struct TestApp {
    pub state: AppState,
    /// Holds `qapha.db`, and is deleted with the app.
    pub directory: TempDir,
    router: Router,
    variables: HashMap<String, String>,
}

#[derive(Default)]
pub struct TestAppBuilder {
    variables: HashMap<String, String>,
}

impl TestAppBuilder {
    pub fn with_variable(mut self, name: &str, value: &str) -> Self {
        self.variables.insert(name.to_owned(), value.to_owned());
        self
    }

    pub async fn start(self) -> TestApp {
        let directory = TempDir::new().unwrap();
        let database_url = format!("sqlite://{}/qapha.db", directory.path().display());
        let mut variables = HashMap::from([
            (
                "SECRET_KEY".to_owned(),
                hex::encode(rand::random::<[u8; 32]>()),
            ),
            ("DATABASE_URL".to_owned(), database_url),
            ("BIND_ADDRESS".to_owned(), "127.0.0.1:0".to_owned()),
            ("STAFF_TOTP_REQUIRED".to_owned(), "false".to_owned()),
        ]);
        variables.extend(self.variables);
        let config = Config::from_variables(|name| variables.get(name).cloned()).unwrap();
        let state = AppState::new(config).await.unwrap();
        TestApp {
            router: build_app(state.clone()),
            state,
            directory,
            variables,
        }
    }
}

impl TestApp {
    pub fn builder() -> TestAppBuilder {
        TestAppBuilder::default()
    }

    pub async fn start() -> Self {
        Self::builder().start().await
    }

    /// A client without credentials.
    pub fn create_client(&self) -> TestClient {
        TestClient::new(self.router.clone())
    }

    /// A client with a fresh citizen token.
    pub async fn create_citizen(&self) -> TestClient {
        self.create_client().sign_in_anonymously().await
    }

    /// The real binary, configured for this app's database.
    pub fn create_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_qapha-server"));
        command
            .args(arguments)
            .envs(&self.variables)
            .kill_on_drop(true);
        command
    }
}
