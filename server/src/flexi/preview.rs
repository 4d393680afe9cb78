//! Every option of one loan, so that the app's slider never waits on the network.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    check_availability,
    queries::{FlexiKind, FlexiRecord},
};
use crate::{
    domain::{
        flexi::{FlexiChange, FlexiPlan, calculate_next_flexi_date, list_plans},
        loan::{Installment, Loan},
        money::Money,
    },
    http::Refusal,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlexiPreview {
    /// Why Flexi is unavailable. `options` is then empty.
    block: Option<Refusal>,
    /// Send it to `POST /flexi`, which refuses if the loan has changed since.
    loan_version: String,
    /// When Flexi would next be available after a change made today.
    next_available_date: NaiveDate,
    /// The unpaid installments as they are now.
    schedule: Vec<FlexiInstallment>,
    /// In ascending order within each kind.
    options: Vec<FlexiOption>,
    /// Newest first.
    history: Vec<FlexiRecord>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlexiOption {
    kind: FlexiKind,
    day_count: Option<u32>,
    term_months: Option<u32>,
    fee: Money,
    added_interest: Money,
    total_unpaid: Money,
    /// The installments that the option changes or adds.
    schedule: Vec<FlexiInstallment>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlexiInstallment {
    seq: i32,
    due_date: NaiveDate,
    amount_unpaid: Money,
}

impl From<&Installment> for FlexiInstallment {
    fn from(installment: &Installment) -> Self {
        Self {
            seq: installment.seq,
            due_date: installment.due_date,
            amount_unpaid: installment.get_unpaid().total(),
        }
    }
}

/// Differs after any payment, refund or waiver. The fee alone can stay equal, for example at zero.
pub(super) fn build_loan_version(loan: &Loan) -> String {
    format!("{}/{}", loan.get_total_paid(), loan.get_unpaid().total())
}

pub(super) fn build_preview(
    loan: &Loan,
    history: Vec<FlexiRecord>,
    today: NaiveDate,
) -> FlexiPreview {
    let last_changed_at = history.first().map(|record| record.created_at);
    let block = check_availability(loan, last_changed_at, today).err();
    let options = match block {
        Some(_) => Vec::new(),
        None => list_plans(loan)
            .map(|(change, plan)| build_option(change, &plan))
            .collect(),
    };
    FlexiPreview {
        block: block.map(Refusal::from),
        loan_version: build_loan_version(loan),
        next_available_date: calculate_next_flexi_date(today),
        schedule: list_unpaid(loan).collect(),
        options,
        history,
    }
}

fn build_option(change: FlexiChange, plan: &FlexiPlan) -> FlexiOption {
    let (kind, day_count, term_months, changed_count) = match change {
        FlexiChange::MoveDate { day_count } => (FlexiKind::MoveDate, Some(day_count), None, 1),
        FlexiChange::ExtendTerm { term_months } => {
            (FlexiKind::ChangeAmount, None, Some(term_months), usize::MAX)
        }
    };
    FlexiOption {
        kind,
        day_count,
        term_months,
        fee: plan.fee,
        added_interest: plan.added_interest,
        total_unpaid: plan.loan.get_unpaid().total(),
        schedule: list_unpaid(&plan.loan).take(changed_count).collect(),
    }
}

fn list_unpaid(loan: &Loan) -> impl Iterator<Item = FlexiInstallment> {
    loan.installments
        .iter()
        .filter(|item| !item.is_paid())
        .map(FlexiInstallment::from)
}
