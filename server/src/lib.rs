//! The Qapha server. Imports run one way: routes → handlers → services → entities.

pub mod calendar;
pub mod cli;
pub mod commands;
pub mod config;
pub mod cpu_pool;
pub mod database;
pub mod dto;
pub mod entities;
pub mod error;
pub mod handlers;
pub mod http;
pub mod keys;
pub mod logging;
pub mod routes;
pub mod services;
mod sqlite_options;
pub mod state;
pub mod validation;
