use uuid::Uuid;

use super::{model::PaymentBreakdown, service::check_payable};
use crate::{
    AppState,
    domain::{
        loan::{LoanPayment, ServicingContext},
        money::Money,
    },
    http::ApiResult,
    loan::load_loan,
};

/// Applies `amount` to a copy of the loan, with the rules that a payment made now would meet.
pub(super) async fn preview_payment(
    state: &AppState,
    user_id: Uuid,
    loan_id: Uuid,
    amount: Money,
) -> ApiResult<PaymentBreakdown> {
    let mut loan = load_loan(&state.pool, user_id, loan_id).await?;
    check_payable(&loan)?;
    let account = sqlx::query!(
        r#"SELECT credit_limit AS "credit_limit: Money", last_cooling_off_date
           FROM credit_accounts WHERE user_id = $1"#,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let context = ServicingContext {
        now: state.now(),
        credit_limit: account.credit_limit,
        last_cooling_off_date: account.last_cooling_off_date,
    };
    let payment = LoanPayment {
        amount,
        paid_at: context.now,
        payoff_date: None,
    };
    let outcome = loan.apply_payment(&payment, &context);
    let cashback = loan.settle(&context);
    Ok(PaymentBreakdown::new(&loan, outcome, cashback))
}
