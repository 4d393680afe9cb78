use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    check_availability,
    errors::{FLEXI_LOAN_CHANGED, FLEXI_OPTION_UNAVAILABLE},
    preview::build_loan_version,
    queries::{FlexiKind, FlexiRecord, insert_record, load_history},
};
use crate::{
    borrower::BorrowerTransaction,
    domain::{
        flexi::{FlexiChange, FlexiPlan, plan_change},
        loan::Loan,
        money::Money,
    },
    http::{ApiError, ApiResult, errors::FIELD_REQUIRED},
    ledger::{Account, EntryKind, JournalEntry},
    loan::{LoanResponse, load_loan_response, load_locked_loan, save_loan},
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlexiRequest {
    loan_id: Uuid,
    kind: FlexiKind,
    /// For `move_date`: from 1 to 15.
    day_count: Option<u32>,
    /// For `change_amount`: the whole new term, at most 24.
    term_months: Option<u32>,
    /// The fee that the borrower saw.
    expected_fee: Money,
    /// From the preview.
    loan_version: Option<String>,
}

pub(super) async fn apply_change(
    transaction: &mut BorrowerTransaction,
    request: &FlexiRequest,
) -> ApiResult<LoanResponse> {
    let (user_id, today) = (transaction.user_id, transaction.today());
    let stored = load_locked_loan(transaction, request.loan_id).await?;
    let history = load_history(transaction.connection(), stored.id).await?;
    check_availability(
        &stored,
        history.first().map(|record| record.created_at),
        today,
    )?;
    let plan = plan_requested_change(&stored, request)?;
    check_preview_is_current(&stored, &plan, request)?;

    let added = plan.loan.get_unpaid() - stored.get_unpaid();
    let entry = JournalEntry::new(EntryKind::Flexi).for_loan(stored.id);
    transaction.record_entry(&entry.post_unpaid_change(Account::FinanceIncome, added));
    save_loan(transaction, &stored, &plan.loan).await?;

    let (old_due_date, old_term_months) = get_recorded_values(&stored)?;
    let (new_due_date, new_term_months) = get_recorded_values(&plan.loan)?;
    let record = FlexiRecord {
        kind: request.kind,
        old_due_date,
        new_due_date,
        old_term_months,
        new_term_months,
        fee: plan.fee,
        added_interest: plan.added_interest,
        created_at: transaction.now,
    };
    insert_record(transaction.connection(), stored.id, &record).await?;
    load_loan_response(transaction.connection(), user_id, stored.id, today).await
}

fn plan_requested_change(loan: &Loan, request: &FlexiRequest) -> ApiResult<FlexiPlan> {
    let (field, change) = match request.kind {
        FlexiKind::MoveDate => (
            "dayCount",
            request
                .day_count
                .map(|day_count| FlexiChange::MoveDate { day_count }),
        ),
        FlexiKind::ChangeAmount => (
            "termMonths",
            request
                .term_months
                .map(|term_months| FlexiChange::ExtendTerm { term_months }),
        ),
    };
    let change =
        change.ok_or_else(|| FIELD_REQUIRED.for_field(field, format!("{field} is missing")))?;
    plan_change(loan, change).ok_or_else(|| {
        FLEXI_OPTION_UNAVAILABLE
            .for_field(field, format!("loan {} does not offer {change:?}", loan.id))
    })
}

fn check_preview_is_current(
    loan: &Loan,
    plan: &FlexiPlan,
    request: &FlexiRequest,
) -> ApiResult<()> {
    if request.expected_fee != plan.fee {
        let detail = format!(
            "expectedFee {} differs from fee {}",
            request.expected_fee, plan.fee
        );
        return Err(FLEXI_LOAN_CHANGED.with_detail(detail));
    }
    let version = build_loan_version(loan);
    if request
        .loan_version
        .as_ref()
        .is_some_and(|expected| *expected != version)
    {
        return Err(FLEXI_LOAN_CHANGED.with_detail(format!("loanVersion is now {version}")));
    }
    Ok(())
}

/// Returns the next due date and the term in months.
fn get_recorded_values(loan: &Loan) -> ApiResult<(chrono::NaiveDate, i32)> {
    let (next, last) = loan
        .find_next_unpaid()
        .zip(loan.installments.last())
        .ok_or_else(|| ApiError::internal(format!("loan {} has no unpaid installment", loan.id)))?;
    Ok((next.due_date, last.seq))
}
