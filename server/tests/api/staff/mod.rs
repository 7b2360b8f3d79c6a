mod audit;
mod command;
mod members;
mod passwords;
mod route_access;
mod sessions;
mod sign_in;
mod totp;
