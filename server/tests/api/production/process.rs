use std::process::Stdio;

use gaan_dev::provider_mock::{build_serve_environment, start_provider_mock};
use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, AsyncReadExt, BufReader},
    process::{Child, ChildStdout, Command},
};

use crate::support::{Client, TestApp};

/// The production binary with every setting, on the database and fakes of `app`.
pub async fn build_command(app: &TestApp, arguments: &[&str]) -> Command {
    let mock_address = start_provider_mock(app.dev.fakes.clone()).await.unwrap();
    let mut command = Command::new(env!("CARGO_BIN_EXE_gaan-server"));
    command
        .args(arguments)
        .envs(build_serve_environment(
            app.get_database_url(),
            mock_address,
        ))
        .env_remove("RUST_LOG")
        .kill_on_drop(true);
    command
}

pub struct ServerProcess {
    pub client: Client,
    child: Child,
    output: BufReader<ChildStdout>,
}

impl ServerProcess {
    pub async fn start(mut command: Command) -> Self {
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut output = BufReader::new(child.stdout.take().unwrap());
        loop {
            let mut line = String::new();
            output.read_line(&mut line).await.unwrap();
            let record: Value =
                serde_json::from_str(&line).expect("server exited before listening");
            if let Some(address) = record["address"].as_str() {
                return Self {
                    client: Client::new(address.parse().unwrap()),
                    child,
                    output,
                };
            }
        }
    }

    pub async fn send_terminate_signal(&self) {
        let process_id = self.child.id().unwrap().to_string();
        let status = Command::new("sh")
            .args(["-c", "kill -TERM \"$0\"", &process_id])
            .status()
            .await
            .unwrap();
        assert!(status.success());
    }

    /// Waits for a successful exit and returns the logs.
    pub async fn wait_for_exit(mut self) -> String {
        let mut logs = String::new();
        self.output.read_to_string(&mut logs).await.unwrap();
        assert!(self.child.wait().await.unwrap().success());
        logs
    }
}
