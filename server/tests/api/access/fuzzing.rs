//! Each field of each operation gets extreme and mistyped values, while the others stay valid.

use gaan_dev::{
    applicants::{create_applicant, create_application_request},
    borrowers::generate_phone,
};
use rand::{SeedableRng, rngs::StdRng};
use serde_json::{Value, json};

use super::{
    document::{Field, Operation, list_operations},
    owner::Owner,
    request::{RequestGenerator, generate_full_request, send_request},
};
use crate::support::{TestApp, TestResponse};

const SEED: u64 = 20_270_110;
const VALID_REQUEST_COUNT: usize = 4;
/// A request that gets one of these was stopped before the operation's own rules.
const EARLY_ERROR_CODES: [&str; 6] = [
    "request_malformed",
    "field_invalid",
    "field_required",
    "unauthenticated",
    "forbidden",
    "not_found",
];

fn list_extreme_values(field: &Field<'_>) -> Vec<Value> {
    let schema = field.schema;
    let is_decimal = schema["example"]
        .as_str()
        .is_some_and(|example| example.contains('.'));
    let values = match (schema["type"].as_str(), schema["format"].as_str()) {
        _ if field.pointer == "/query/cursor" => json!([
            "",
            "\0",
            "-1",
            "9223372036854775807",
            "-262143-01-01",
            "+262142-12-31",
            "ffffffff-ffff-ffff-ffff-ffffffffffff",
            "-8000000000000000000_00000000-0000-0000-0000-000000000000",
            "8000000000000000000_00000000-0000-0000-0000-000000000000",
        ]),
        _ if schema["enum"].is_array() => schema["enum"].clone(),
        (Some("integer"), _) => json!([
            0,
            1,
            -1,
            24,
            25,
            u16::MAX,
            i32::MAX,
            i32::MIN,
            u32::MAX,
            i64::MAX,
            i64::MIN,
            u64::MAX
        ]),
        (Some("number"), _) => json!([0, -90, 180, 1e308, -1e308, 1e-308]),
        (Some("array"), _) => json!([[], vec![json!(uuid::Uuid::nil()); 500]]),
        (Some("string"), Some("uuid")) => json!([uuid::Uuid::nil(), "\0"]),
        (Some("string"), Some("date")) => json!([
            "0000-01-01",
            "9999-12-31",
            "-262143-01-01",
            "+262142-12-31",
            "-4714-01-01",
            "2027-02-30"
        ]),
        (Some("string"), Some("date-time")) => json!([
            "0000-01-01T00:00:00Z",
            "9999-12-31T23:59:59Z",
            "-262143-01-01T00:00:00Z",
            "+262142-12-31T23:59:59Z",
            "2016-12-31T23:59:60Z",
        ]),
        (Some("string"), _) if is_decimal => json!([
            "0",
            "0.01",
            "-0.01",
            "0.001",
            "1000.00",
            "50000.00",
            "999999999.99",
            "-999999999.99",
            "79228162514264337593543950335",
            "1e9",
            "NaN",
            "١٢٣",
        ]),
        (Some("string"), _) => json!([
            "",
            " ",
            "a\0b",
            "\u{202e}\u{feff}\u{200b}",
            "İßǅ\u{301}😀\u{10ffff}",
            "%_\\'\"&|!:*()<>",
            "١٢٣٤٥٦",
            "9".repeat(40),
            "😀".repeat(80),
            "é".repeat(5_000),
        ]),
        _ => json!([]),
    };
    let mistyped_values = [Value::Null, json!(-1.5), json!({ "a": [] })];
    values
        .as_array()
        .unwrap()
        .iter()
        .cloned()
        .chain(mistyped_values)
        .collect()
}

fn generate_requests(operation: &Operation, owner: &Owner, rng: &mut StdRng) -> Vec<Value> {
    let mut generate = |kept_pointer: &str| {
        RequestGenerator {
            operation,
            owner,
            rng: Some(&mut *rng),
            kept_pointer,
        }
        .generate_request()
    };
    let mut requests = Vec::new();
    for field in operation.list_fields() {
        for value in list_extreme_values(&field) {
            let mut request = generate(&field.pointer);
            *request.pointer_mut(&field.pointer).unwrap() = value;
            requests.push(request);
        }
    }
    // The valid ones come last, because a success can use up the resource.
    requests.push(generate_full_request(operation, owner));
    requests.extend((0..VALID_REQUEST_COUNT).map(|_| generate("")));
    requests
}

fn has_reached_rules(response: &TestResponse) -> bool {
    !EARLY_ERROR_CODES
        .iter()
        .any(|code| response.body["code"] == *code)
}

/// With no `role`, covers the public operations.
async fn assert_no_server_error(role: Option<&str>) {
    let app = TestApp::start().await;
    let [mut owner] = Owner::create_many(&app).await;
    let mut rng = StdRng::seed_from_u64(SEED);
    let mut failures = Vec::new();
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.roles.first().map(String::as_str) == role)
    {
        let client = role.map_or_else(
            || app.anonymous.clone(),
            |role| owner.create_client(&app, role),
        );
        let mut is_reached = false;
        for request in generate_requests(operation, &owner, &mut rng) {
            let response = send_request(&app, &client, operation, &request).await;
            is_reached |= has_reached_rules(&response);
            if response.status.is_server_error() {
                failures.push(format!(
                    "{operation} returned {} for {:.400}",
                    response.status,
                    request.to_string()
                ));
            }
            if response.status == 429 {
                owner.restore_access(&app).await;
            }
        }
        if !is_reached && !operation.list_fields().is_empty() {
            failures.push(format!(
                "no request reached the rules of {operation}; add its values to examples.rs"
            ));
        }
        owner.restore_access(&app).await;
    }
    assert!(failures.is_empty(), "{failures:#?}");

    app.run_jobs().await;
    let query = sqlx::query_scalar(
        "SELECT kind || ': ' || last_error FROM jobs WHERE last_error IS NOT NULL",
    );
    let job_errors: Vec<String> = query.fetch_all(&app.state.pool).await.unwrap();
    assert!(job_errors.is_empty(), "{job_errors:#?}");
    app.assert_reconciled().await;
}

#[tokio::test]
async fn public_requests_cause_no_server_error() {
    assert_no_server_error(None).await;
}

#[tokio::test]
async fn borrower_requests_cause_no_server_error() {
    assert_no_server_error(Some("borrower")).await;
}

#[tokio::test]
async fn cashier_requests_cause_no_server_error() {
    assert_no_server_error(Some("cashier")).await;
}

#[tokio::test]
async fn agent_requests_cause_no_server_error() {
    assert_no_server_error(Some("agent")).await;
}

/// An approved borrower's application is refused early, so these come from a refused applicant.
#[tokio::test]
async fn applications_cause_no_server_error() {
    let app = TestApp::start().await;
    let [owner] = Owner::create_many(&app).await;
    let applicant = create_applicant(&app.dev, &generate_phone(), create_application_request())
        .await
        .unwrap();
    let client = app.create_client(&applicant.token);
    let operation = list_operations()
        .into_iter()
        .find(|operation| operation.to_string() == "POST /kyc")
        .unwrap();
    let mut decided_count = 0;
    for request in generate_requests(&operation, &owner, &mut StdRng::seed_from_u64(SEED)) {
        sqlx::query(
            "WITH account AS (DELETE FROM credit_accounts WHERE user_id = $1),
                 profile AS (DELETE FROM profiles WHERE user_id = $1), attempts AS (DELETE FROM rate_limits)
             UPDATE users SET kyc_status = 'rejected' WHERE id = $1",
        )
        .bind(applicant.user_id)
        .execute(&app.state.pool)
        .await
        .unwrap();
        let response = send_request(&app, &client, &operation, &request).await;
        assert!(
            !response.status.is_server_error(),
            "{request} returned {response:?}"
        );
        decided_count += u32::from(response.status.is_success());
    }
    assert!(decided_count > 0);
}
