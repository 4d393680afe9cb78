//! The real router on PostgreSQL, with fake providers. Each test has its own database.

mod auth;
mod http;
mod jobs;
mod ledger;
mod live;
mod pin;
mod support;
