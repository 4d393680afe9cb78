mod app;
mod client;
mod database;
mod loans;
mod socket;

pub use app::{TestApp, parse_manila_time, parse_money};
pub use client::{Client, TestResponse};
pub use database::TestDatabase;
pub use socket::TestSocket;
