use gaan_dev::staff::{StaffOptions, create_staff};
use gaan_server::auth::{Role, create_session, revoke_sessions};
use serde_json::{Value, json};

use super::{
    document::{Operation, list_operations},
    request::send_request,
};
use crate::support::{Client, TestApp};

const PUBLIC_OPERATIONS: [&str; 8] = [
    "GET /health",
    "GET /lender",
    "GET /metrics",
    "GET /ready",
    "GET /ws",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /gateway/callbacks",
];

/// Invalid in every field, so that the status shows which check comes first.
fn build_invalid_request(operation: &Operation) -> Value {
    let mut request = json!({ "path": {}, "query": { "limit": "invalid" }, "body": "invalid" });
    for field in operation.list_fields() {
        if let Some(name) = field.pointer.strip_prefix("/path/") {
            request["path"][name] = json!("invalid");
        }
    }
    request
}

/// Asserts `expected_status` from every protected operation that `role` is not listed for.
async fn assert_all_refused(app: &TestApp, client: &Client, role: &str, expected_status: u16) {
    let operations = list_operations();
    let refusing_operations = operations
        .iter()
        .filter(|operation| !operation.roles.is_empty() && !operation.allows_role(role));
    let mut failures = Vec::new();
    for operation in refusing_operations {
        let response =
            send_request(app, client, operation, &build_invalid_request(operation)).await;
        if response.status != expected_status {
            failures.push(format!("{operation} returned {}", response.status));
        }
    }
    assert!(
        failures.is_empty(),
        "expected {expected_status}: {failures:#?}"
    );
}

async fn assert_staff_refused(role: Role, role_name: &str) {
    let app = TestApp::start().await;
    gaan_dev::seed::seed_stores(&app.dev).await.unwrap();
    let staff = create_staff(&app.dev, StaffOptions::new(role))
        .await
        .unwrap();
    assert_all_refused(&app, &app.create_client(&staff.token), role_name, 403).await;
}

#[test]
fn only_listed_operations_are_public() {
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.roles.is_empty())
    {
        let name = operation.to_string();
        assert!(
            PUBLIC_OPERATIONS.contains(&name.as_str()) || name.starts_with("GET /legal/"),
            "{name} lists no role"
        );
    }
}

#[test]
fn agent_operations_allow_only_agents() {
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.path.starts_with("/agent/"))
    {
        assert_eq!(operation.roles, ["agent"], "{operation}");
    }
}

#[tokio::test]
async fn protected_operations_refuse_missing_token() {
    let app = TestApp::start().await;
    assert_all_refused(&app, &app.anonymous, "anonymous", 401).await;
}

#[tokio::test]
async fn protected_operations_refuse_revoked_token() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    let token = create_session(&app.state, borrower.user_id).await.unwrap();
    revoke_sessions(&app.state.pool, borrower.user_id, None)
        .await
        .unwrap();
    assert_all_refused(&app, &app.create_client(&token), "anonymous", 401).await;
}

#[tokio::test]
async fn operations_of_other_roles_refuse_borrower() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    assert_all_refused(&app, &client, "borrower", 403).await;
}

#[tokio::test]
async fn operations_of_other_roles_refuse_cashier() {
    assert_staff_refused(Role::Cashier, "cashier").await;
}

#[tokio::test]
async fn operations_of_other_roles_refuse_agent() {
    assert_staff_refused(Role::Agent, "agent").await;
}
