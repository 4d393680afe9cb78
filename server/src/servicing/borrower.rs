use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{DueDateTask, planning::get_day_end_time};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{
        calendar::add_days,
        reminder::{find_latest_reminder_date, is_within_reminder_hours},
    },
    http::ApiResult,
    jobs::{Job, JobOutcome},
    notification::{Notification, NotificationKind, create_notification, list_unpaid_due_dates},
    wallet::{AutoPayRun, calculate_auto_pay_shortfall, run_auto_pay},
};

#[derive(Clone, Serialize, Deserialize)]
pub(super) struct ServiceBorrower {
    pub task: DueDateTask,
    pub user_id: Uuid,
}

impl Job for ServiceBorrower {
    const KIND: &'static str = "service_borrower";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let due_date = self.task.due_date;
        let mut transaction = BorrowerTransaction::begin(state, self.user_id).await?;
        // Auto-pay comes first, so that nothing it pays is reminded.
        if self.task.runs_auto_pay {
            let run = if transaction.now >= get_day_end_time(due_date) {
                AutoPayRun::DayEnd(due_date)
            } else {
                AutoPayRun::Morning(due_date)
            };
            run_auto_pay(&mut transaction, run).await?;
        }
        if self.task.sends_reminders && is_within_reminder_hours(transaction.now) {
            send_reminders(&mut transaction, due_date).await?;
        }
        transaction.commit().await?;
        Ok(JobOutcome::Done)
    }
}

async fn send_reminders(
    transaction: &mut BorrowerTransaction,
    due_date: NaiveDate,
) -> ApiResult<()> {
    let (user_id, today) = (transaction.user_id, transaction.today());
    let Some(reminder_date) = find_latest_reminder_date(due_date, today) else {
        return Ok(());
    };
    // After long downtime a loan can have several overdue dates. Only the latest is reminded.
    let due_dates = due_date..=due_date.max(add_days(today, -1));
    let (current, later): (Vec<_>, Vec<_>) =
        list_unpaid_due_dates(transaction.connection(), user_id, due_dates)
            .await?
            .into_iter()
            .partition(|unpaid| unpaid.due_date == due_date);
    for unpaid in &current {
        if later.iter().all(|other| other.loan_id != unpaid.loan_id) {
            let key = unpaid.build_reminder_key(reminder_date);
            create_notification(
                transaction,
                unpaid.build_notification(today).with_deduplication_key(key),
            )
            .await?;
        }
    }
    // Auto-pay takes the oldest loan first, so the newest is the one left short.
    if let Some(newest) = current.last().filter(|_| due_date == add_days(today, 1)) {
        warn_if_wallet_short(transaction, newest.loan_id, due_date).await?;
    }
    Ok(())
}

async fn warn_if_wallet_short(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    due_date: NaiveDate,
) -> ApiResult<()> {
    let shortfall = calculate_auto_pay_shortfall(transaction, due_date).await?;
    if shortfall.is_positive() {
        let warning = Notification::new(NotificationKind::AutoPayWalletShort)
            .for_loan(loan_id)
            .with_amount(shortfall)
            .with_due_date(due_date)
            .with_deduplication_key(format!("wallet_short:{due_date}"));
        create_notification(transaction, warning).await?;
    }
    Ok(())
}
