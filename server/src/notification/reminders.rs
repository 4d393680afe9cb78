//! Due date reminders, both those that the server sends and those that the phone schedules.

use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Notification, NotificationKind,
    text::{TextValues, render_text},
};
use crate::{
    AppState,
    domain::{
        calendar::{add_days, add_months, to_instant},
        language::Language,
        loan::Product,
        money::Money,
        policy::{OVERDUE_REMINDER_DAYS, REMINDER_START_HOUR},
        reminder::list_reminder_dates,
    },
};

/// iOS keeps at most 64 scheduled notifications.
const MAX_UPCOMING_COUNT: usize = 64;
const UPCOMING_MONTH_COUNT: u32 = 3;

/// What one loan has unpaid on one due date.
pub struct UnpaidDueDate {
    pub loan_id: Uuid,
    pub due_date: NaiveDate,
    amount: Money,
    product: Product,
    item_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    /// Equals the `reminderKey` of the notification that the server sends at `sendAt`.
    key: String,
    loan_id: Uuid,
    send_at: DateTime<Utc>,
    title: String,
    body: String,
}

impl UnpaidDueDate {
    pub fn build_notification(&self, today: NaiveDate) -> Notification {
        Notification::new(self.select_kind(today))
            .for_loan(self.loan_id)
            .with_amount(self.amount)
            .with_due_date(self.due_date)
    }

    pub fn build_reminder_key(&self, reminder_date: NaiveDate) -> String {
        format!("{}:{}:{reminder_date}", self.loan_id, self.due_date)
    }

    fn select_kind(&self, date: NaiveDate) -> NotificationKind {
        if date > self.due_date {
            NotificationKind::PaymentOverdue
        } else {
            NotificationKind::PaymentDue
        }
    }

    fn build_reminder(&self, date: NaiveDate, language: Language) -> Reminder {
        let values = TextValues {
            amount: Some(self.amount),
            due_date: Some(self.due_date),
            sent_date: date,
            product: Some(self.product),
            item_name: self.item_name.as_deref(),
        };
        let (title, body) = render_text(self.select_kind(date), language, &values);
        Reminder {
            key: self.build_reminder_key(date),
            loan_id: self.loan_id,
            send_at: to_instant(date, REMINDER_START_HOUR),
            title,
            body,
        }
    }
}

/// Earliest first.
pub async fn list_unpaid_due_dates(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    due_dates: RangeInclusive<NaiveDate>,
) -> sqlx::Result<Vec<UnpaidDueDate>> {
    sqlx::query_as!(
        UnpaidDueDate,
        r#"SELECT loans.id AS loan_id, due_date, product AS "product: _", item_name,
               sum(fee_due + interest_due + principal_due - fee_paid - interest_paid - principal_paid) AS "amount!: _"
           FROM installments JOIN loans ON loans.id = loan_id
           WHERE installments.user_id = $1 AND is_outstanding AND due_date BETWEEN $2 AND $3
           GROUP BY due_date, loans.id ORDER BY due_date, loans.id"#,
        user_id,
        due_dates.start(),
        due_dates.end(),
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn list_upcoming_reminders(
    state: &AppState,
    user_id: Uuid,
    language: Option<Language>,
) -> sqlx::Result<Vec<Reminder>> {
    let user = sqlx::query!(
        r#"SELECT is_push_enabled, language AS "language: Language" FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    if !user.is_push_enabled {
        return Ok(Vec::new());
    }
    let (now, today) = (state.now(), state.today());
    let due_dates =
        add_days(today, -OVERDUE_REMINDER_DAYS)..=add_months(today, UPCOMING_MONTH_COUNT);
    let unpaid_dates = list_unpaid_due_dates(&state.pool, user_id, due_dates).await?;

    let mut upcoming: Vec<_> = unpaid_dates
        .iter()
        .flat_map(|unpaid| list_reminder_dates(unpaid.due_date).map(move |date| (date, unpaid)))
        .filter(|&(date, _)| to_instant(date, REMINDER_START_HOUR) > now)
        .collect();
    upcoming.sort_by_key(|&(date, _)| date);
    let language = language.unwrap_or(user.language);
    Ok(upcoming
        .into_iter()
        .take(MAX_UPCOMING_COUNT)
        .map(|(date, unpaid)| unpaid.build_reminder(date, language))
        .collect())
}
