mod audience;
mod fixtures;
mod outbox;
mod payloads;
mod profile;
