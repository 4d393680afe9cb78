use futures_util::future::join_all;
use gaan_server::domain::{loan::Product, rate::Rate};
use serde_json::{Value, json};

use crate::{loan::pluck_field, payment::LoanFixture, support::TestResponse};

fn build_move(fixture: &LoanFixture, day_count: i32, fee: &str) -> Value {
    json!({ "loanId": fixture.loan_id, "kind": "move_date", "dayCount": day_count, "expectedFee": fee })
}

async fn move_date(fixture: &LoanFixture, day_count: i32, fee: &str) -> TestResponse {
    fixture
        .client
        .post("/flexi", build_move(fixture, day_count, fee))
        .await
}

async fn extend_term(fixture: &LoanFixture, term_months: u32, fee: &str) -> TestResponse {
    let request = json!({ "loanId": fixture.loan_id, "kind": "change_amount", "termMonths": term_months, "expectedFee": fee });
    fixture.client.post("/flexi", request).await
}

async fn get_preview(fixture: &LoanFixture) -> Value {
    fixture
        .get_json(&format!("/loans/{}/flexi", fixture.loan_id))
        .await
}

async fn start_extended_cash_loan() -> LoanFixture {
    let fixture = LoanFixture::start_with_cash_loan("30000").await;
    fixture.pay_on_due_dates(2..=4).await;
    fixture.app.set_time("2027-04-20 09:00").await;
    fixture.create_payment("wallet", "2000").await;
    extend_term(&fixture, 18, "254.22").await.expect_success();
    fixture
}

#[tokio::test]
async fn moves_only_next_installment_and_adds_fee() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let loan = move_date(&fixture, 10, "9.74").await.expect_success();
    let installments = &loan["installments"];
    assert_eq!(
        [&installments[0]["dueDate"], &installments[0]["amountDue"]],
        ["2027-02-20", "983.74"]
    );
    assert_eq!(
        [&installments[1]["dueDate"], &installments[1]["amountDue"]],
        ["2027-03-10", "974.00"]
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn payment_by_moved_date_is_on_time() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1000").await;
    move_date(&fixture, 10, "9.74").await.expect_success();
    fixture.app.set_time("2027-02-20 22:00").await;
    fixture.create_payment("wallet", "983.74").await;
    assert_eq!(fixture.load_summary().await.standing.on_time_streak, 1);
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn extension_spreads_balance_after_part_payment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1474").await;
    fixture.create_payment("wallet", "1474").await;
    let loan = extend_term(&fixture, 18, "102.16").await.expect_success();
    let expected = [vec!["0.00"], vec!["606.00"; 16], vec!["622.16"]].concat();
    assert_eq!(
        pluck_field(&loan["installments"], "amountUnpaid"),
        json!(expected)
    );
    assert_eq!(loan["installments"][1]["amountDue"], "1106.00");
    assert_eq!(loan["installments"][17]["dueDate"], "2028-07-10");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn interest_paid_before_extension_offsets_payoff() {
    let fixture = start_extended_cash_loan().await;
    assert_eq!(fixture.get_loan().await["payoffAmount"], "17110.24");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn payoff_closes_extended_loan() {
    let fixture = start_extended_cash_loan().await;
    fixture.create_payment("wallet", "17110.24").await;
    assert_eq!(fixture.get_loan().await["status"], "closed");
    assert_eq!(fixture.get_json("/account").await["usedCredit"], "0.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn applies_previewed_figures() {
    let fixture = LoanFixture::start_with_cash_loan("0").await;
    let preview = get_preview(&fixture).await;
    let options = preview["options"].as_array().unwrap();
    assert_eq!(options.len(), 15 + 12);
    let option = options.last().unwrap();
    let loan = extend_term(&fixture, 24, option["fee"].as_str().unwrap())
        .await
        .expect_success();
    for field in ["dueDate", "amountUnpaid"] {
        assert_eq!(
            pluck_field(&loan["installments"], field),
            pluck_field(&option["schedule"], field)
        );
    }
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn refuses_second_change_and_says_until_when() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    move_date(&fixture, 10, "9.74").await.expect_success();
    move_date(&fixture, 1, "0.98")
        .await
        .assert_error(422, "flexi_used_recently");
    let preview = get_preview(&fixture).await;
    assert_eq!(
        preview["block"],
        json!({ "code": "flexi_used_recently", "until": "2027-04-09T16:00:00Z" })
    );
    assert_eq!(
        pluck_field(&preview["history"], "newDueDate"),
        json!(["2027-02-20"])
    );
}

#[tokio::test]
async fn simultaneous_changes_apply_once() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let responses = join_all((0..8).map(|_| move_date(&fixture, 10, "9.74"))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status.is_success())
            .count(),
        1
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn replays_repeated_key() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let send_request = || {
        fixture
            .client
            .post_with_key("/flexi", "key", build_move(&fixture, 10, "9.74"))
    };
    let first = send_request().await.expect_success();
    assert_eq!(send_request().await.expect_success(), first);
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn refuses_overdue_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.app.set_time("2027-02-11 00:00").await;
    move_date(&fixture, 10, "9.74")
        .await
        .assert_error(422, "flexi_overdue");
    assert_eq!(
        fixture.get_loan().await["flexiBlock"]["code"],
        "flexi_overdue"
    );
}

#[tokio::test]
async fn refuses_values_outside_options() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    for day_count in [0, 16] {
        move_date(&fixture, day_count, "0")
            .await
            .assert_error(422, "flexi_option_unavailable");
    }
    for term_months in [12, 25, u32::MAX] {
        extend_term(&fixture, term_months, "116.90")
            .await
            .assert_error(422, "flexi_option_unavailable");
    }
    move_date(&fixture, -1, "0")
        .await
        .assert_error(422, "field_invalid");
}

#[tokio::test]
async fn refuses_fee_from_outdated_preview() {
    let fixture = LoanFixture::start_with_zero_interest_loan("500").await;
    fixture.create_payment("wallet", "500").await;
    move_date(&fixture, 10, "9.74")
        .await
        .assert_error(409, "flexi_loan_changed");
}

#[tokio::test]
async fn refuses_outdated_preview_whose_fee_is_unchanged() {
    let mut fixture = LoanFixture::start_with_zero_interest_loan("1000").await;
    fixture.loan_id = fixture
        .app
        .create_loan(
            &fixture.borrower,
            Product::Installment,
            3_000,
            Rate::ZERO,
            3,
        )
        .await;
    let mut request = build_move(&fixture, 10, "0");
    request["loanVersion"] = get_preview(&fixture).await["loanVersion"].take();
    fixture.create_payment("wallet", "1000").await;
    fixture
        .client
        .post("/flexi", request)
        .await
        .assert_error(409, "flexi_loan_changed");
}

#[tokio::test]
async fn refuses_another_borrowers_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let (_, other) = fixture.app.create_borrower("0").await;
    other
        .post("/flexi", build_move(&fixture, 10, "9.74"))
        .await
        .assert_error(404, "not_found");
}
