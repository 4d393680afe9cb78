use std::time::Duration;

use reqwest::Method;
use serde_json::json;

use super::process::{ServerProcess, build_command};
use crate::support::TestApp;

async fn start_server(app: &TestApp) -> ServerProcess {
    ServerProcess::start(build_command(app, &["serve"]).await).await
}

#[tokio::test]
async fn refuses_to_start_and_names_each_missing_secret() {
    let app = TestApp::start().await;
    let mut command = build_command(&app, &["serve"]).await;
    let output = command
        .env_remove("TOKEN_SECRET")
        .env_remove("ENCRYPTION_KEYS")
        .output()
        .await
        .unwrap();
    let message = String::from_utf8(output.stderr).unwrap();
    let (missing_settings, _usage) = message.split_once("Usage").unwrap();
    assert!(
        missing_settings.contains("TOKEN_SECRET") && missing_settings.contains("ENCRYPTION_KEYS"),
        "{message}"
    );
}

#[tokio::test]
async fn refuses_to_start_with_pending_migration() {
    let app = TestApp::start().await;
    sqlx::query("DELETE FROM _sqlx_migrations WHERE version = 5")
        .execute(&app.state.pool)
        .await
        .unwrap();
    let output = build_command(&app, &["serve"])
        .await
        .output()
        .await
        .unwrap();
    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains("pending migrations")
    );
}

#[tokio::test]
async fn has_no_dev_route() {
    let app = TestApp::start().await;
    let server = start_server(&app).await;
    server
        .client
        .post("/dev/borrowers", json!({}))
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn logs_request_id_without_personal_data() {
    let app = TestApp::start().await;
    let server = start_server(&app).await;
    let request = server
        .client
        .build_request(Method::POST, "/auth/code?phone=9171234567");
    let response = request
        .json(&json!({ "phone": "09171234567" }))
        .send()
        .await
        .unwrap();
    server.send_terminate_signal().await;
    let logs = server.wait_for_exit().await;
    assert!(
        logs.contains(response.headers()["x-request-id"].to_str().unwrap()),
        "{logs}"
    );
    assert!(
        !logs.contains("9171234567") && !logs.contains("sign-in code"),
        "{logs}"
    );
}

#[tokio::test]
async fn finishes_request_in_progress_on_terminate_signal() {
    let app = TestApp::start().await;
    let server = start_server(&app).await;
    let mut blocker = app.state.pool.begin().await.unwrap();
    sqlx::query("INSERT INTO rate_limits VALUES ('send_code', '+639171234567', 1, now())")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let release_after_signal = async {
        let waiter_query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')";
        while !sqlx::query_scalar::<_, bool>(waiter_query)
            .fetch_one(&app.state.pool)
            .await
            .unwrap()
        {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
        server.send_terminate_signal().await;
        blocker.rollback().await.unwrap();
    };
    let (response, ()) = tokio::join!(
        server
            .client
            .post("/auth/code", json!({ "phone": "09171234567" })),
        release_after_signal
    );
    response.expect_success();
    server.wait_for_exit().await;
}

#[tokio::test]
async fn allows_only_listed_browser_origins() {
    let app = TestApp::start().await;
    let mut command = build_command(&app, &["serve"]).await;
    command.env("CORS_ORIGINS", "https://console.example");
    let server = ServerProcess::start(command).await;
    for (origin, is_allowed) in [
        ("https://console.example", true),
        ("https://other.example", false),
    ] {
        let response = server
            .client
            .build_request(Method::GET, "/ready")
            .header("origin", origin)
            .send()
            .await
            .unwrap();
        assert_eq!(
            response
                .headers()
                .contains_key("access-control-allow-origin"),
            is_allowed,
            "{origin}"
        );
    }
}

#[tokio::test]
async fn metrics_report_job_lag() {
    let app = TestApp::start().await;
    app.advance_time(chrono::TimeDelta::hours(1)).await;
    let response = app
        .anonymous
        .build_request(Method::GET, "/metrics")
        .send()
        .await
        .unwrap();
    assert!(
        response
            .text()
            .await
            .unwrap()
            .contains("gaan_job_lag_seconds 36")
    );
}
