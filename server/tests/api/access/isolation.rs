//! A borrower or cashier sends another owner's real ids.

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};

use super::{
    document::{Operation, list_operations},
    identifiers::{Identifier, Resource, find_identifier},
    owner::Owner,
    request::{generate_full_request, send_request},
};
use crate::support::{TestApp, TestResponse};

/// These update whichever of the ids are the caller's, and succeed.
const OPERATIONS_THAT_SKIP_UNKNOWN_IDS: [&str; 2] = [
    "POST /notifications/acknowledge",
    "POST /notifications/read",
];
/// A person types these codes, so the refusal is an error on the field and not a 404.
const STORE_CODE_ERRORS: [&str; 2] = ["store_code_unknown", "store_request_used"];

struct OwnedField<'a> {
    operation: &'a Operation,
    pointer: String,
    resource: Resource,
}

fn list_owned_fields<'a>(operations: &'a [Operation], role: &str) -> Vec<OwnedField<'a>> {
    let mut owned_fields = Vec::new();
    for operation in operations
        .iter()
        .filter(|operation| operation.allows_role(role))
    {
        for field in operation.list_fields() {
            if let Some(Identifier::Owned(resource)) =
                find_identifier(operation, &field.pointer, field.schema)
            {
                owned_fields.push(OwnedField {
                    operation,
                    pointer: field.pointer,
                    resource,
                });
            }
        }
    }
    assert!(
        !owned_fields.is_empty(),
        "role {role} has no operation with an id"
    );
    owned_fields
}

fn is_not_found(response: &TestResponse) -> bool {
    response.status == 404
        || STORE_CODE_ERRORS
            .iter()
            .any(|code| response.body["code"] == *code)
}

/// A hash of every table, except the attempt counters.
async fn hash_tables(pool: &PgPool) -> Vec<(String, Option<String>)> {
    let statement: String = sqlx::query_scalar(
        "SELECT string_agg(
             format('SELECT %L, md5(string_agg(t::text, %L ORDER BY t::text)) FROM %I.%I t', tablename, '', schemaname, tablename),
             ' UNION ALL '
         ) || ' ORDER BY 1'
         FROM pg_tables WHERE schemaname IN ('public', 'dev') AND tablename <> 'rate_limits'",
    )
    .fetch_one(pool)
    .await
    .unwrap();
    sqlx::query_as(AssertSqlSafe(statement))
        .fetch_all(pool)
        .await
        .unwrap()
}

async fn assert_other_owners_ids_not_found(role: &str) {
    let app = TestApp::start().await;
    let [owner, caller] = Owner::create_many(&app).await;
    let operations = list_operations();
    let owned_fields = list_owned_fields(&operations, role);
    let mut failures = Vec::new();

    let mut hashes = hash_tables(&app.state.pool).await;
    for OwnedField {
        operation,
        pointer,
        resource,
    } in &owned_fields
    {
        let mut request = generate_full_request(operation, &caller);
        *request.pointer_mut(pointer).unwrap() = json!(owner.get_id(*resource));
        let response =
            send_request(&app, &caller.create_client(&app, role), operation, &request).await;
        if !is_not_found(&response)
            && !OPERATIONS_THAT_SKIP_UNKNOWN_IDS.contains(&operation.to_string().as_str())
        {
            failures.push(format!(
                "{operation} with another's {pointer} returned {response:?}"
            ));
        }
        let previous_hashes = std::mem::replace(&mut hashes, hash_tables(&app.state.pool).await);
        for (table, _) in hashes.iter().filter(|hash| !previous_hashes.contains(hash)) {
            failures.push(format!(
                "{operation} with another's {pointer} changed {table}"
            ));
        }
    }

    // A 404 proves nothing unless the same id is found by its owner.
    for OwnedField { operation, .. } in &owned_fields {
        let request = generate_full_request(operation, &owner);
        let response =
            send_request(&app, &owner.create_client(&app, role), operation, &request).await;
        if is_not_found(&response) {
            failures.push(format!(
                "{operation} does not find its owner's ids: {response:?}"
            ));
        }
    }
    assert!(failures.is_empty(), "{failures:#?}");
}

/// The body of every GET that `role` may call, with and without its optional parameters.
async fn read_everything(app: &TestApp, caller: &Owner, role: &str) -> Vec<(String, String)> {
    let mut bodies = Vec::new();
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.method == Method::GET && operation.allows_role(role))
    {
        let filtered = generate_full_request(operation, caller);
        let unfiltered = json!({ "path": filtered["path"], "query": Value::Null });
        for request in [filtered, unfiltered] {
            let response =
                send_request(app, &caller.create_client(app, role), operation, &request).await;
            bodies.push((operation.to_string(), response.body.to_string()));
        }
    }
    bodies
}

async fn assert_reads_omit_other_owner(role: &str) {
    let app = TestApp::start().await;
    let [owner, caller] = Owner::create_many(&app).await;
    let bodies = read_everything(&app, &caller, role).await;
    assert!(
        bodies
            .iter()
            .any(|(_, body)| body.contains(&caller.full_name)),
        "{role} cannot read the name of its own borrower"
    );
    for (operation, body) in bodies {
        for value in owner.list_private_values() {
            assert!(
                !body.contains(value),
                "{operation} shows another owner's {value}: {body}"
            );
        }
    }
}

#[tokio::test]
async fn borrower_cannot_use_another_borrowers_ids() {
    assert_other_owners_ids_not_found("borrower").await;
}

#[tokio::test]
async fn cashier_cannot_use_another_stores_ids() {
    assert_other_owners_ids_not_found("cashier").await;
}

#[tokio::test]
async fn borrower_reads_nothing_of_another_borrower() {
    assert_reads_omit_other_owner("borrower").await;
}

#[tokio::test]
async fn cashier_reads_nothing_of_another_store() {
    assert_reads_omit_other_owner("cashier").await;
}
