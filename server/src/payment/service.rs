//! Starts payments. One from the wallet succeeds at once; one through the gateway stays pending.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    errors::{CASH_IN_FROM_WALLET, PAYMENT_ABOVE_MAXIMUM, PAYMENT_BELOW_MINIMUM},
    model::{Payment, PaymentBreakdown, PaymentSettlement},
    notifications::notify_outcome,
    queries::{insert_pending_payment, save_succeeded_payment},
    tracking::enqueue_tracking,
};
use crate::{
    borrower::BorrowerTransaction,
    domain::{
        loan::{Loan, LoanPayment},
        money::Money,
        payment_method::PaymentMethod,
    },
    http::ApiResult,
    loan::{
        PaymentSource,
        errors::{LOAN_ENDED, LOAN_NOT_DISBURSED},
        load_locked_loan, repay_loan,
    },
};

/// The most frequent money request, so it enqueues no job and creates no notification.
pub async fn pay_from_wallet(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    amount: Money,
) -> ApiResult<Payment> {
    let now = transaction.now;
    let payment = Payment::new(Some(loan_id), PaymentMethod::Wallet, amount, now);
    debit_wallet(transaction, loan_id, payment, now).await
}

/// Pays from the wallet as of `paid_at`, and tells the borrower.
pub async fn pay_automatically(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    amount: Money,
    paid_at: DateTime<Utc>,
) -> ApiResult<()> {
    let payment = Payment {
        is_auto_pay: true,
        ..Payment::new(
            Some(loan_id),
            PaymentMethod::Wallet,
            amount,
            transaction.now,
        )
    };
    let payment = debit_wallet(transaction, loan_id, payment, paid_at).await?;
    Ok(notify_outcome(transaction, &payment).await?)
}

pub(super) async fn start_loan_payment(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    method: PaymentMethod,
    amount: Money,
) -> ApiResult<Payment> {
    if method == PaymentMethod::Wallet {
        return pay_from_wallet(transaction, loan_id, amount).await;
    }
    let loan = load_locked_loan(transaction, loan_id).await?;
    check_payable(&loan)?;
    let payoff = loan.calculate_payoff(
        transaction.today(),
        transaction.account().last_cooling_off_date,
    );
    let payment = Payment {
        payoff_date: payoff.is_reached_by(amount).then_some(payoff.date),
        ..Payment::new(Some(loan_id), method, amount, transaction.now)
    };
    start_collection(transaction, payment).await
}

pub async fn start_cash_in(
    transaction: &mut BorrowerTransaction,
    method: PaymentMethod,
    amount: Money,
) -> ApiResult<Payment> {
    if method == PaymentMethod::Wallet {
        return Err(CASH_IN_FROM_WALLET.for_field("method", "method of a cash-in cannot be wallet"));
    }
    let payment = Payment::new(None, method, amount, transaction.now);
    start_collection(transaction, payment).await
}

pub(super) fn check_payable(loan: &Loan) -> ApiResult<()> {
    if loan.get_unpaid().total().is_zero() {
        return Err(LOAN_ENDED.with_detail(format!("loan {} has nothing unpaid", loan.id)));
    }
    if !loan.is_in_repayment() {
        return Err(LOAN_NOT_DISBURSED.with_detail(format!("loan {} has no disbursedAt", loan.id)));
    }
    Ok(())
}

async fn debit_wallet(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    payment: Payment,
    paid_at: DateTime<Utc>,
) -> ApiResult<Payment> {
    let mut loan = load_locked_loan(transaction, loan_id).await?;
    check_payable(&loan)?;
    transaction.account().check_wallet_covers(payment.amount)?;
    let loan_payment = LoanPayment {
        amount: payment.amount,
        paid_at,
        payoff_date: None,
    };
    let repayment = repay_loan(
        transaction,
        &mut loan,
        payment.id,
        PaymentSource::Wallet,
        &loan_payment,
    )
    .await?;
    let settlement = PaymentSettlement {
        amount_paid: payment.amount,
        paid_at,
        provider_ref: None,
        breakdown: Some(PaymentBreakdown::new(
            &loan,
            repayment.outcome,
            repayment.cashback,
        )),
    };
    Ok(save_succeeded_payment(transaction, payment, settlement).await?)
}

async fn start_collection(
    transaction: &mut BorrowerTransaction,
    payment: Payment,
) -> ApiResult<Payment> {
    let (amount, range) = (payment.amount, payment.method.get_amount_range());
    if !range.contains(&amount) {
        let error = if amount < *range.start() {
            PAYMENT_BELOW_MINIMUM
        } else {
            PAYMENT_ABOVE_MAXIMUM
        };
        let detail = format!(
            "amount {amount} is outside {range:?} for {}",
            payment.method_name
        );
        return Err(error.for_field("amount", detail));
    }
    insert_pending_payment(transaction, &payment).await?;
    enqueue_tracking(transaction, payment.id).await?;
    Ok(payment)
}
