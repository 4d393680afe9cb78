//! Loans for test logins, opened through the real quote, acceptance and disbursement.

use anyhow::Context;
use gaan_server::{
    borrower::BorrowerTransaction,
    domain::money::Money,
    jobs::run_due_jobs,
    quote::{QuoteProduct, QuoteRequest, accept_quote, create_quote},
};
use uuid::Uuid;

use crate::{
    DevState, cashier::hand_over_loan, seed::ZERO_INTEREST_STORE_NAME,
    settlement::settle_pending_transactions,
};

/// Buys an item at 0% and hands it over. The stores must be seeded. Returns the loan's id.
pub async fn buy_on_installment(
    state: &DevState,
    user_id: Uuid,
    item_name: &str,
    pesos: u32,
    term_months: u32,
) -> anyhow::Result<Uuid> {
    let request = QuoteRequest {
        product: QuoteProduct::Installment,
        deal_id: Some(find_zero_interest_deal_id(state).await?),
        item_name: Some(item_name.to_owned()),
        ..build_cash_request(pesos, term_months)?
    };
    let loan_id = open_quoted_loan(state, user_id, request).await?;
    hand_over_loan(state, loan_id).await?;
    complete_disbursements(state).await?;
    Ok(loan_id)
}

/// Takes a cash loan and completes its disbursement. Returns the loan's id.
pub async fn take_cash_loan(
    state: &DevState,
    user_id: Uuid,
    pesos: u32,
    term_months: u32,
) -> anyhow::Result<Uuid> {
    let loan_id = open_quoted_loan(state, user_id, build_cash_request(pesos, term_months)?).await?;
    complete_disbursements(state).await?;
    Ok(loan_id)
}

pub async fn find_zero_interest_deal_id(state: &DevState) -> anyhow::Result<Uuid> {
    sqlx::query_scalar(
        "SELECT deals.id FROM deals JOIN stores ON stores.id = store_id WHERE name = $1 AND monthly_rate = 0",
    )
    .bind(ZERO_INTEREST_STORE_NAME)
    .fetch_optional(&state.app.pool)
    .await?
    .context("stores are not seeded")
}

fn build_cash_request(pesos: u32, term_months: u32) -> anyhow::Result<QuoteRequest> {
    Ok(QuoteRequest {
        product: QuoteProduct::Cash,
        principal: Money::from_pesos(pesos).try_into()?,
        term_months,
        deal_id: None,
        store_request_code: None,
        expected_monthly_rate: None,
        item_name: None,
    })
}

async fn open_quoted_loan(
    state: &DevState,
    user_id: Uuid,
    request: QuoteRequest,
) -> anyhow::Result<Uuid> {
    let quote = create_quote(&state.app, user_id, request).await?;
    let mut transaction = BorrowerTransaction::begin(&state.app, user_id).await?;
    let loan = accept_quote(&mut transaction, quote.id, None).await?;
    transaction.commit().await?;
    Ok(loan.id)
}

async fn complete_disbursements(state: &DevState) -> anyhow::Result<()> {
    run_due_jobs(&state.app).await?;
    settle_pending_transactions(state, false).await
}
