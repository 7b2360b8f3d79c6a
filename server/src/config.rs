//! Settings, read from environment variables. docs/server.md describes each one.

use std::{
    fmt::Display, net::SocketAddr, num::NonZeroU32, path::PathBuf, str::FromStr, time::Duration,
};

use anyhow::{Context, anyhow};
use ipnet::IpNet;
use url::Url;

use crate::keys::SecretKey;

/// The source address that deploy/nginx.conf uses. Other local clients come from 127.0.0.1, so
/// their forwarding headers are not trusted.
const NGINX_NETWORK: &str = "127.0.80.1/32";

#[derive(Clone)]
pub struct Config {
    pub secret_key: SecretKey,
    pub database_url: String,
    pub bind_address: SocketAddr,
    pub console_directory: PathBuf,
    pub push_relay_url: Option<Url>,
    pub staff_totp_required: bool,
    pub rate_limit_per_minute: NonZeroU32,
    pub trusted_proxies: Vec<IpNet>,
    pub client_timeout: Duration,
    pub metrics_address: Option<SocketAddr>,
}

impl Config {
    pub fn from_environment() -> anyhow::Result<Self> {
        Self::from_variables(|name| std::env::var(name).ok())
    }

    pub fn from_variables(get_variable: impl Fn(&str) -> Option<String>) -> anyhow::Result<Self> {
        let variables = Variables(get_variable);
        let timeout_seconds: NonZeroU32 = variables.parse_or("CLIENT_TIMEOUT_SECONDS", "20")?;
        Ok(Self {
            secret_key: variables
                .parse_optional("SECRET_KEY")?
                .context("SECRET_KEY is not set; generate one with `openssl rand -hex 32`")?,
            database_url: variables.parse_or("DATABASE_URL", "sqlite://qapha.db")?,
            bind_address: variables.parse_or("BIND_ADDRESS", "127.0.0.1:8080")?,
            console_directory: variables.parse_or("CONSOLE_DIRECTORY", "console/dist")?,
            push_relay_url: variables.parse_optional("PUSH_RELAY_URL")?,
            staff_totp_required: variables.parse_or("STAFF_TOTP_REQUIRED", "true")?,
            rate_limit_per_minute: variables.parse_or("RATE_LIMIT_PER_MINUTE", "3000")?,
            trusted_proxies: variables.parse_list_or("TRUSTED_PROXIES", NGINX_NETWORK)?,
            client_timeout: Duration::from_secs(timeout_seconds.get().into()),
            metrics_address: variables.parse_optional("METRICS_ADDRESS")?,
        })
    }
}

struct Variables<F>(F);

impl<F: Fn(&str) -> Option<String>> Variables<F> {
    /// An empty variable counts as unset.
    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let value = self.0(name).filter(|value| !value.is_empty());
        value.map(|value| parse_value(name, &value)).transpose()
    }

    fn parse_list_or<T: FromStr<Err: Display>>(
        &self,
        name: &str,
        default: &str,
    ) -> anyhow::Result<Vec<T>> {
        let text: String = self.parse_or(name, default)?;
        text.split_terminator(',')
            .map(|item| parse_value(name, item.trim()))
            .collect()
    }

    fn parse_or<T: FromStr<Err: Display>>(&self, name: &str, default: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .map_or_else(|| parse_value(name, default), Ok)
    }
}

/// The error omits `value`, which may be a secret.
fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}
