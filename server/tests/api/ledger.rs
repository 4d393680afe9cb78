use gaan_server::{
    borrower::{BorrowerTransaction, advance_reward_checkpoint, load_borrower_summary},
    domain::loan::LoanPayment,
    ledger::reconcile_ledger,
    loan::{PaymentSource, load_locked_loan, repay_loan},
};
use uuid::Uuid;

use crate::support::{TestApp, parse_manila_time, parse_money};

async fn receive_payment(app: &TestApp, user_id: Uuid, loan_id: Uuid, amount: &str, paid_at: &str) {
    let mut transaction = BorrowerTransaction::begin(&app.state, user_id)
        .await
        .unwrap();
    let mut loan = load_locked_loan(&mut transaction, loan_id).await.unwrap();
    let payment = LoanPayment {
        amount: parse_money(amount),
        paid_at: parse_manila_time(paid_at),
        payoff_date: None,
    };
    repay_loan(
        &mut transaction,
        &mut loan,
        Uuid::now_v7(),
        PaymentSource::Gateway,
        &payment,
    )
    .await
    .unwrap();
    transaction.commit().await.unwrap();
}

#[tokio::test]
async fn reconcile_reports_altered_wallet_balance() {
    let app = TestApp::start().await;
    app.create_borrower("100").await;
    sqlx::query("UPDATE credit_accounts SET wallet_balance = 100.01")
        .execute(&app.state.pool)
        .await
        .unwrap();
    let differences = reconcile_ledger(&app.state.pool).await.unwrap();
    assert_eq!(
        differences
            .iter()
            .map(|item| item.balance_name.as_str())
            .collect::<Vec<_>>(),
        ["wallet_balance"]
    );
}

#[tokio::test]
async fn reconcile_reports_altered_installment() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    let loan_id = app.create_zero_interest_loan(&borrower).await;
    sqlx::query("UPDATE installments SET principal_paid = 0.01 WHERE seq = 1")
        .execute(&app.state.pool)
        .await
        .unwrap();
    let differences = reconcile_ledger(&app.state.pool).await.unwrap();
    assert_eq!(
        differences
            .iter()
            .map(|item| item.owner_id)
            .collect::<Vec<_>>(),
        [loan_id]
    );
}

#[tokio::test]
async fn database_refuses_to_change_postings() {
    let app = TestApp::start().await;
    let error = sqlx::query("DELETE FROM postings")
        .execute(&app.state.pool)
        .await
        .unwrap_err();
    assert!(error.to_string().contains("append-only"));
}

#[tokio::test]
async fn cooling_off_keeps_ledger_reconciled() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    let loan_id = app.create_cash_loan(&borrower).await;
    receive_payment(&app, borrower.user_id, loan_id, "3046", "2027-01-10 09:00").await;
    receive_payment(
        &app,
        borrower.user_id,
        loan_id,
        "14294.46",
        "2027-01-10 09:00",
    )
    .await;
    assert_eq!(
        client
            .get(&format!("/loans/{loan_id}"))
            .await
            .expect_success()["status"],
        "closed"
    );
    app.assert_reconciled().await;
}

#[tokio::test]
async fn payment_dated_before_reward_checkpoint_restores_streak() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    let loan_id = app.create_zero_interest_loan(&borrower).await;
    app.set_time("2027-03-01 09:00").await;
    let mut transaction = BorrowerTransaction::begin(&app.state, borrower.user_id)
        .await
        .unwrap();
    advance_reward_checkpoint(&mut transaction).await.unwrap();
    transaction.commit().await.unwrap();

    receive_payment(&app, borrower.user_id, loan_id, "974", "2027-02-10 22:00").await;

    let summary = load_borrower_summary(&app.state.pool, borrower.user_id, app.state.today())
        .await
        .unwrap();
    assert_eq!(summary.standing.on_time_streak, 1);
}

#[tokio::test]
async fn database_refuses_rows_that_break_an_invariant() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("1000").await;
    let loan_id = app.create_zero_interest_loan(&borrower).await;
    let payment = serde_json::json!({ "loanId": loan_id, "method": "wallet", "amount": "974.00" });
    client.post("/payments", payment).await.expect_success();

    for statement in [
        "UPDATE credit_accounts SET wallet_balance = -0.01",
        "UPDATE credit_accounts SET used_credit = -0.01",
        "UPDATE loans SET monthly_rate = 0.0691",
        "UPDATE loans SET state = 'closed'",
        "UPDATE installments SET principal_paid = principal_due + 0.01",
        "UPDATE installments SET seq = seq + 24",
        "UPDATE payments SET amount = 0",
        "UPDATE payments SET receipt_number = NULL",
        "INSERT INTO wallet_entries (user_id, kind, amount, balance_after, created_at)
         VALUES (gen_random_uuid(), 'payment', -1, -0.01, now())",
        "INSERT INTO postings (journal_entry_id, kind, user_id, debit_account, credit_account, amount, effective_at, created_at)
         VALUES (gen_random_uuid(), 'cash_in', gen_random_uuid(), 'gateway', 'wallet', 0, now(), now())",
    ] {
        let error = sqlx::query(statement).execute(&app.state.pool).await.unwrap_err();
        assert!(error.as_database_error().unwrap().is_check_violation(), "{statement}");
    }
}
