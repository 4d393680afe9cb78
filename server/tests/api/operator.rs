use std::fs;

use uuid::Uuid;

use crate::{production::build_command, support::TestApp};

const HEADER: &str = "store,category,in_store,checkout_url,payout_institution,payout_account_name,\
    payout_account_number,monthly_rate,down_payment,terms,min_amount,max_amount,valid_until";
const STORE_CELLS: &str = "Niño Cycles,bikes,yes,,BPI,Niño Cycles Inc.,0012345678";
const DEAL_CELLS: &str = "2.99%,20%,3 6 12,3000,60000,2099-06-30";
const PHONE: &str = "0917 555 0100";

/// Returns the error output of a command that fails.
async fn run_command(app: &TestApp, arguments: &[&str]) -> Result<(), String> {
    let output = build_command(app, arguments).await.output().await.unwrap();
    if output.status.success() {
        Ok(())
    } else {
        Err(String::from_utf8(output.stderr).unwrap())
    }
}

async fn import_file(app: &TestApp, content: &str) -> Result<(), String> {
    let path = format!("{}/{}.csv", env!("CARGO_TARGET_TMPDIR"), Uuid::new_v4());
    fs::write(&path, content).unwrap();
    let result = run_command(app, &["import-stores", &path]).await;
    fs::remove_file(path).unwrap();
    result
}

async fn import_deals(app: &TestApp, deals: &[&str]) -> Result<(), String> {
    let rows: Vec<_> = deals
        .iter()
        .map(|deal| format!("{STORE_CELLS},{deal}\n"))
        .collect();
    import_file(app, &format!("{HEADER}\n{}", rows.concat())).await
}

async fn describe_deals(app: &TestApp) -> Vec<String> {
    let query = "SELECT concat_ws(' ', name, monthly_rate, down_payment_rate, terms, min_amount, max_amount, valid_until)
                 FROM deals JOIN stores ON stores.id = store_id";
    sqlx::query_scalar(query)
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn imports_file_as_a_spreadsheet_saves_it() {
    let app = TestApp::start().await;
    let header = HEADER.replace(',', ";").replace('_', " ").to_uppercase();
    let row = "Niño Cycles ;Bikes;Yes;;bpi;Niño Cycles Inc.;0012-3456-78;2.99%;20.00%;3, 6, 12;₱3,000.00;60,000;6/30/2099";
    import_file(
        &app,
        &format!("\u{feff}June deals;;\r\n\r\n{header}\r\n{row}\r\n;;;\r\n"),
    )
    .await
    .unwrap();
    assert_eq!(
        describe_deals(&app).await,
        ["Niño Cycles 0.0299 0.2000 {3,6,12} 3000.00 60000.00 2099-06-30"]
    );
}

#[tokio::test]
async fn second_import_updates_existing_deal() {
    let app = TestApp::start().await;
    import_deals(&app, &[DEAL_CELLS]).await.unwrap();
    import_deals(&app, &[&DEAL_CELLS.replace("2099-06-30", "2099-12-31")])
        .await
        .unwrap();
    assert_eq!(
        describe_deals(&app).await,
        ["Niño Cycles 0.0299 0.2000 {3,6,12} 3000.00 60000.00 2099-12-31"]
    );
}

#[tokio::test]
async fn reports_row_and_cause_of_each_error() {
    let app = TestApp::start().await;
    let deals = [
        &format!("{}\n", DEAL_CELLS.replace("2.99%", "7%")),
        &DEAL_CELLS.replace("3 6 12", "25"),
    ];
    let message = import_deals(&app, &deals.map(String::as_str))
        .await
        .unwrap_err();
    assert!(
        message.contains("row 2, monthly_rate: 7% exceeds the maximum of 6.9%"),
        "{message}"
    );
    assert!(
        message.contains("row 4, terms: 25 is outside 1 to 24 months"),
        "{message}"
    );
}

#[tokio::test]
async fn one_invalid_row_imports_nothing() {
    let app = TestApp::start().await;
    import_deals(&app, &[DEAL_CELLS, &DEAL_CELLS.replace("2.99%", "7%")])
        .await
        .unwrap_err();
    assert_eq!(describe_deals(&app).await, [""; 0]);
}

#[tokio::test]
async fn added_cashier_signs_in_to_their_store() {
    let app = TestApp::start().await;
    import_deals(&app, &[DEAL_CELLS]).await.unwrap();
    run_command(
        &app,
        &[
            "add-cashier",
            "--phone",
            PHONE,
            "--name",
            "Liza Reyes",
            "--store",
            "niño cycles",
        ],
    )
    .await
    .unwrap();
    assert_eq!(
        app.sign_in(PHONE).await.get("/me").await.expect_success()["storeName"],
        "Niño Cycles"
    );
}

#[tokio::test]
async fn phone_that_signed_in_earlier_can_become_agent() {
    let app = TestApp::start().await;
    app.sign_in(PHONE).await;
    run_command(
        &app,
        &["add-agent", "--phone", PHONE, "--name", "Paolo Cruz"],
    )
    .await
    .unwrap();
    assert_eq!(
        app.sign_in(PHONE).await.get("/me").await.expect_success()["role"],
        "agent"
    );
}

#[tokio::test]
async fn borrower_cannot_become_agent() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    let message = run_command(
        &app,
        &[
            "add-agent",
            "--phone",
            &borrower.phone,
            "--name",
            "Paolo Cruz",
        ],
    )
    .await
    .unwrap_err();
    assert!(message.contains("already belongs"), "{message}");
}

#[tokio::test]
async fn removing_agent_ends_their_session() {
    let app = TestApp::start().await;
    run_command(
        &app,
        &["add-agent", "--phone", PHONE, "--name", "Paolo Cruz"],
    )
    .await
    .unwrap();
    let client = app.sign_in(PHONE).await;
    run_command(&app, &["remove-staff", "--phone", PHONE])
        .await
        .unwrap();
    client.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn reencrypt_makes_old_key_unnecessary() {
    let app = TestApp::start().await;
    app.create_borrower("0").await;
    import_deals(&app, &[DEAL_CELLS]).await.unwrap();
    let (new_key, old_key) = (
        "ab".repeat(32),
        &gaan_dev::settings::create_secret_settings().encryption_keys[0],
    );
    run_command(
        &app,
        &[
            "reencrypt",
            "--encryption-keys",
            &format!("{new_key},{old_key}"),
        ],
    )
    .await
    .unwrap();
    assert_eq!(
        run_command(&app, &["reencrypt", "--encryption-keys", &new_key]).await,
        Ok(())
    );
}
