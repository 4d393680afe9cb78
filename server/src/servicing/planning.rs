use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{DueDateTask, batch::ServiceDueDate};
use crate::{
    AppState,
    domain::{
        calendar::{add_days, to_business_date, to_instant},
        policy::{AUTO_PAY_HOUR, OVERDUE_REMINDER_DAYS, REMINDER_DAYS_BEFORE, REMINDER_START_HOUR},
        reminder::{find_latest_reminder_date, is_within_reminder_hours},
    },
    jobs::{Job, JobOutcome, enqueue_job},
};

/// Lets auto-pay start before midnight makes an installment overdue.
const DAY_END_LEAD: TimeDelta = TimeDelta::minutes(1);

pub(super) fn get_day_end_time(date: NaiveDate) -> DateTime<Utc> {
    to_instant(date, 24) - DAY_END_LEAD
}

/// `None` sorts before every date, so a first run covers everything that is unpaid.
struct Progress {
    last_reminder_date: Option<NaiveDate>,
    last_day_end_date: Option<NaiveDate>,
}

impl Progress {
    fn plan_task(&self, due_date: NaiveDate, now: DateTime<Utc>) -> DueDateTask {
        let reminder_date = find_latest_reminder_date(due_date, to_business_date(now));
        DueDateTask {
            due_date,
            runs_auto_pay: Some(due_date) > self.last_day_end_date
                && now >= to_instant(due_date, AUTO_PAY_HOUR),
            sends_reminders: reminder_date > self.last_reminder_date
                && is_within_reminder_hours(now),
        }
    }

    /// No earlier due date has work left.
    fn find_first_due_date(&self) -> Option<NaiveDate> {
        let first_reminded_date = self
            .last_reminder_date
            .map(|date| add_days(date, -OVERDUE_REMINDER_DAYS));
        first_reminded_date.min(self.last_day_end_date)
    }
}

/// Enqueues the work that has become due since its last run, however long ago that was.
#[derive(Serialize, Deserialize)]
pub(super) struct PlanDailyWork;

impl Job for PlanDailyWork {
    const KIND: &'static str = "plan_daily_work";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let now = state.now();
        let today = to_business_date(now);
        let mut transaction = state.pool.begin().await?;
        let progress = sqlx::query_as!(
            Progress,
            "SELECT last_reminder_date, last_day_end_date FROM daily_work FOR UPDATE"
        )
        .fetch_one(&mut *transaction)
        .await?;

        let last_due_date = add_days(today, REMINDER_DAYS_BEFORE[0]);
        for due_date in list_due_dates(
            &mut *transaction,
            progress.find_first_due_date(),
            last_due_date,
        )
        .await?
        {
            let task = progress.plan_task(due_date, now);
            if task.runs_auto_pay || task.sends_reminders {
                let first_batch = ServiceDueDate {
                    task,
                    after_user_id: Uuid::nil(),
                };
                enqueue_job(&mut *transaction, first_batch, now).await?;
            }
        }

        sqlx::query!(
            "UPDATE daily_work SET last_reminder_date = coalesce($1, last_reminder_date), last_day_end_date = $2",
            is_within_reminder_hours(now).then_some(today),
            add_days(to_business_date(now + DAY_END_LEAD), -1),
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(JobOutcome::RunAgainAt(calculate_next_run_time(now)))
    }
}

/// The dates on which anything is unpaid, at one index lookup each.
async fn list_due_dates(
    executor: impl PgExecutor<'_>,
    first_date: Option<NaiveDate>,
    last_date: NaiveDate,
) -> sqlx::Result<Vec<NaiveDate>> {
    sqlx::query_scalar!(
        r#"WITH RECURSIVE dates (due_date) AS (
               SELECT min(due_date) FROM installments
               WHERE is_outstanding AND due_date >= coalesce($1::date, '-infinity')
               UNION ALL
               SELECT (SELECT min(due_date) FROM installments WHERE is_outstanding AND due_date > dates.due_date)
               FROM dates WHERE due_date < $2
           )
           SELECT due_date AS "due_date!" FROM dates WHERE due_date <= $2"#,
        first_date,
        last_date,
    )
    .fetch_all(executor)
    .await
}

fn calculate_next_run_time(now: DateTime<Utc>) -> DateTime<Utc> {
    let today = to_business_date(now);
    let next_midnight = to_instant(today, 24);
    [
        to_instant(today, AUTO_PAY_HOUR),
        to_instant(today, REMINDER_START_HOUR),
        get_day_end_time(today),
    ]
    .into_iter()
    .filter(|&time| time > now)
    .fold(next_midnight, DateTime::min)
}
