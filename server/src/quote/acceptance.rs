use chrono::{DateTime, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::{
    QuoteProduct,
    disclosure::Disclosure,
    errors::{QUOTE_ACCEPTED, QUOTE_EXPIRED},
};
use crate::{
    borrower::BorrowerTransaction,
    checkout::accept_store_request,
    disbursement::start_cash_disbursement,
    domain::loan::Loan,
    http::{ApiResult, errors::NOT_FOUND},
    loan::{LoanResponse, load_loan_response, open_loan},
    purchase::open_purchase,
};

struct StoredQuote {
    store_id: Option<Uuid>,
    store_request_id: Option<Uuid>,
    disclosure: Json<Disclosure>,
    expires_at: DateTime<Utc>,
    loan_id: Option<Uuid>,
}

/// Opens the loan at the quoted figures. The caller has verified the PIN.
pub async fn accept_quote(
    transaction: &mut BorrowerTransaction,
    quote_id: Uuid,
    payout_account_id: Option<Uuid>,
) -> ApiResult<LoanResponse> {
    let (user_id, now, today) = (transaction.user_id, transaction.now, transaction.today());
    let quote = load_open_quote(transaction, quote_id).await?;
    let Disclosure {
        product,
        quote_date,
        item_name,
        pricing,
        ..
    } = quote.disclosure.0;
    transaction
        .load_summary()
        .await?
        .check_can_borrow(pricing.principal, now)?;

    let loan = Loan {
        store_id: quote.store_id,
        item_name,
        ..Loan::from_pricing(Uuid::now_v7(), product.into(), &pricing, quote_date, now)
    };
    open_loan(transaction, &loan).await?;
    sqlx::query!(
        "UPDATE quotes SET loan_id = $2 WHERE id = $1",
        quote_id,
        loan.id
    )
    .execute(transaction.connection())
    .await?;
    match product {
        QuoteProduct::Cash => {
            start_cash_disbursement(transaction, &loan, payout_account_id).await?
        }
        QuoteProduct::Installment => {
            open_purchase(transaction, &loan, quote.store_request_id.is_some()).await?;
        }
    }
    if let Some(request_id) = quote.store_request_id {
        accept_store_request(transaction, request_id, loan.id).await?;
    }
    load_loan_response(transaction.connection(), user_id, loan.id, today).await
}

async fn load_open_quote(
    transaction: &mut BorrowerTransaction,
    quote_id: Uuid,
) -> ApiResult<StoredQuote> {
    let quote = sqlx::query_as!(
        StoredQuote,
        r#"SELECT store_id, store_request_id, disclosure AS "disclosure: _", expires_at, loan_id
           FROM quotes WHERE id = $2 AND user_id = $1"#,
        transaction.user_id,
        quote_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| NOT_FOUND.with_detail(format!("quote {quote_id} does not exist")))?;
    if let Some(loan_id) = quote.loan_id {
        return Err(QUOTE_ACCEPTED.with_detail(format!("quote {quote_id} became loan {loan_id}")));
    }
    if transaction.now >= quote.expires_at {
        let detail = format!("quote {quote_id} expired at {}", quote.expires_at);
        return Err(QUOTE_EXPIRED.with_detail(detail));
    }
    Ok(quote)
}
