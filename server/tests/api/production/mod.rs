//! The production binary and its HTTP adapters, over real connections on loopback.

mod adapters;
mod process;
mod serve;

pub use process::build_command;
