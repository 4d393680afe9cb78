//! The Gaan server with fake providers, seed data and the `/dev` routes. The API tests use it too.

pub mod applicants;
pub mod borrowers;
pub mod cashier;
pub mod database;
pub mod fakes;
pub mod loans;
pub mod provider_mock;
pub mod routes;
pub mod seed;
pub mod settings;
pub mod settlement;
pub mod staff;
mod state;

pub use state::DevState;
