//! Writes a loan and the installments that changed.

use chrono::{DateTime, NaiveDate, Utc};

use crate::{
    borrower::BorrowerTransaction,
    domain::{
        loan::{Installment, Loan},
        money::Money,
        rewards::RewardEvent,
    },
};

/// An installment with the columns that are derived from its loan.
#[derive(PartialEq)]
struct InstallmentRow<'a> {
    installment: &'a Installment,
    is_outstanding: bool,
    reward_event: Option<RewardEvent>,
}

fn build_rows(loan: &Loan) -> impl Iterator<Item = InstallmentRow<'_>> {
    loan.installments.iter().map(|installment| InstallmentRow {
        installment,
        is_outstanding: loan.is_in_repayment() && !installment.is_paid(),
        reward_event: loan.get_reward_event(installment),
    })
}

/// `stored` is the loan as it was loaded. The caller records the matching journal entry.
pub async fn save_loan(
    transaction: &mut BorrowerTransaction,
    stored: &Loan,
    loan: &Loan,
) -> sqlx::Result<()> {
    let mut stored_rows = build_rows(stored);
    let mut changed_rows = Vec::new();
    for row in build_rows(loan) {
        let stored_row = stored_rows.next();
        if stored_row.as_ref() == Some(&row) {
            continue;
        }
        let stored_event = stored_row.and_then(|row| row.reward_event);
        if stored_event != row.reward_event {
            for event in [stored_event, row.reward_event].into_iter().flatten() {
                transaction.invalidate_rewards_from(event.date);
            }
        }
        changed_rows.push(row);
    }
    write_rows(transaction, loan, &changed_rows).await
}

pub(super) async fn insert_loan(
    transaction: &mut BorrowerTransaction,
    loan: &Loan,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO loans (id, user_id, product, state, store_id, item_name, bill_month, principal,
             down_payment, processing_fee, monthly_rate, created_at)
         VALUES ($1, $2, $3, 'active', $4, $5, $6, $7, $8, $9, $10, $11)",
        loan.id,
        transaction.user_id,
        loan.product as _,
        loan.store_id,
        loan.item_name,
        loan.bill_month,
        loan.principal as _,
        loan.down_payment as _,
        loan.processing_fee as _,
        loan.monthly_rate as _,
        loan.created_at,
    )
    .execute(transaction.connection())
    .await?;
    save_loan(
        transaction,
        &Loan {
            installments: Vec::new(),
            ..loan.clone()
        },
        loan,
    )
    .await
}

async fn write_rows(
    transaction: &mut BorrowerTransaction,
    loan: &Loan,
    rows: &[InstallmentRow<'_>],
) -> sqlx::Result<()> {
    fn collect_column<T>(
        rows: &[InstallmentRow<'_>],
        get_value: fn(&InstallmentRow<'_>) -> T,
    ) -> Vec<T> {
        rows.iter().map(get_value).collect()
    }
    sqlx::query!(
        "WITH updated_loan AS (
             UPDATE loans SET state = $3, principal = $4, is_cooled_off = $5, disbursed_at = $6,
                 last_paid_at = $7, ended_at = $8
             WHERE id = $1
         )
         INSERT INTO installments (loan_id, user_id, seq, due_date, earliest_step_date, fee_due, interest_due,
             principal_due, fee_paid, interest_paid, principal_paid, payoff_interest_offset, cashback,
             paid_at, is_outstanding, reward_date, is_on_time)
         SELECT $1, $2, unnest($9::int[]), unnest($10::date[]), unnest($11::date[]), unnest($12::numeric[]),
             unnest($13::numeric[]), unnest($14::numeric[]), unnest($15::numeric[]), unnest($16::numeric[]),
             unnest($17::numeric[]), unnest($18::numeric[]), unnest($19::numeric[]),
             unnest($20::timestamptz[]), unnest($21::bool[]), unnest($22::date[]), unnest($23::bool[])
         ON CONFLICT (loan_id, seq) DO UPDATE SET due_date = excluded.due_date,
             earliest_step_date = excluded.earliest_step_date, fee_due = excluded.fee_due,
             interest_due = excluded.interest_due, principal_due = excluded.principal_due,
             fee_paid = excluded.fee_paid, interest_paid = excluded.interest_paid,
             principal_paid = excluded.principal_paid, payoff_interest_offset = excluded.payoff_interest_offset,
             cashback = excluded.cashback, paid_at = excluded.paid_at, is_outstanding = excluded.is_outstanding,
             reward_date = excluded.reward_date, is_on_time = excluded.is_on_time",
        loan.id,
        transaction.user_id,
        loan.state as _,
        loan.principal as _,
        loan.is_cooled_off,
        loan.disbursed_at,
        loan.last_paid_at,
        loan.ended_at,
        &collect_column(rows, |row| row.installment.seq),
        &collect_column(rows, |row| row.installment.due_date),
        &collect_column(rows, |row| row.installment.earliest_step_date),
        collect_column(rows, |row| row.installment.due.fee) as Vec<Money>,
        collect_column(rows, |row| row.installment.due.interest) as Vec<Money>,
        collect_column(rows, |row| row.installment.due.principal) as Vec<Money>,
        collect_column(rows, |row| row.installment.paid.fee) as Vec<Money>,
        collect_column(rows, |row| row.installment.paid.interest) as Vec<Money>,
        collect_column(rows, |row| row.installment.paid.principal) as Vec<Money>,
        collect_column(rows, |row| row.installment.payoff_interest_offset) as Vec<Money>,
        collect_column(rows, |row| row.installment.cashback) as Vec<Money>,
        collect_column(rows, |row| row.installment.paid_at) as Vec<Option<DateTime<Utc>>>,
        &collect_column(rows, |row| row.is_outstanding),
        collect_column(rows, |row| row.reward_event.map(|event| event.date)) as Vec<Option<NaiveDate>>,
        &collect_column(rows, |row| row.reward_event.is_some_and(|event| event.is_on_time)),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
