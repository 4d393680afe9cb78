//! The production entry point.

use clap::Parser;
use gaan_server::commands::Command;

/// The system allocator takes about a tenth of the CPU time of a small request.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// Every option can also be set as an environment variable: --token-secret is TOKEN_SECRET.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    Arguments::parse().command.run().await
}
