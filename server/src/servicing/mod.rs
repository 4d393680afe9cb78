//! The daily work on installments that fall due: auto-pay and reminders.
//!
//! `planning` picks the due dates, `batch` pages through the borrowers of each, and `borrower`
//! serves one of them in one transaction.

mod batch;
mod borrower;
mod planning;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};

use crate::feature::Feature;

/// What to do for the borrowers who have something unpaid on `due_date`.
#[derive(Clone, Copy, Serialize, Deserialize)]
struct DueDateTask {
    due_date: NaiveDate,
    runs_auto_pay: bool,
    sends_reminders: bool,
}

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_recurring_job(&planning::PlanDailyWork)
        .with_job::<batch::ServiceDueDate>()
        .with_job::<borrower::ServiceBorrower>()
}
