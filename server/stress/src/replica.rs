//! A child process that runs the production binary.

use std::{net::SocketAddr, path::PathBuf, process::Stdio, time::Duration};

use anyhow::{Context, bail, ensure};
use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
};

const START_TIMEOUT: Duration = Duration::from_secs(120);

pub struct ReplicaSettings {
    pub binary_path: PathBuf,
    pub environment: Vec<(&'static str, String)>,
}

pub struct Replica {
    pub address: SocketAddr,
    process: Child,
}

impl Replica {
    /// Returns once the server listens.
    pub async fn start(settings: &ReplicaSettings) -> anyhow::Result<Self> {
        let mut process = Command::new(&settings.binary_path)
            .arg("serve")
            .envs(settings.environment.clone())
            .env("RUST_LOG", "error,gaan_server::commands=info")
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .with_context(|| format!("cannot run {}", settings.binary_path.display()))?;
        let address = tokio::time::timeout(START_TIMEOUT, read_address(&mut process))
            .await
            .context("replica did not start in time")??;
        Ok(Self { address, process })
    }

    /// A replica must outlive the loss of its database connections.
    pub fn check_running(&mut self) -> anyhow::Result<()> {
        let exit_status = self.process.try_wait()?;
        ensure!(
            exit_status.is_none(),
            "replica at {} exited by itself: {exit_status:?}",
            self.address
        );
        Ok(())
    }

    /// Sends SIGKILL.
    pub async fn kill(&mut self) -> anyhow::Result<()> {
        self.check_running()?;
        Ok(self.process.kill().await?)
    }
}

/// Reads the log up to the listening address. Later lines are printed, except the expected 503s.
async fn read_address(process: &mut Child) -> anyhow::Result<SocketAddr> {
    let mut lines = BufReader::new(process.stdout.take().context("replica has no stdout")?).lines();
    while let Some(line) = lines.next_line().await? {
        if let Some(address) = serde_json::from_str::<Value>(&line)?["address"].as_str() {
            tokio::spawn(async move {
                while let Ok(Some(line)) = lines.next_line().await {
                    if !line.contains("service_unavailable") {
                        eprintln!("{line}");
                    }
                }
            });
            return Ok(address.parse()?);
        }
    }
    bail!("replica exited before it listened")
}
