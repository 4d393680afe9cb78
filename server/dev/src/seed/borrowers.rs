//! One login for each stage of a loan's life. The clock runs from the past up to the present, so
//! every loan, payment and reminder comes from the real services.

use chrono::{DateTime, NaiveDate, Utc};
use gaan_server::{
    borrower::BorrowerTransaction,
    domain::{
        calendar::{add_days, add_months, subtract_months, to_instant},
        money::Money,
    },
    jobs::{run_due_jobs, schedule_recurring_jobs},
    loan::load_locked_loan,
    payment::pay_from_wallet,
};
use uuid::Uuid;

use super::register_login;
use crate::{
    DevState,
    borrowers::{BorrowerOptions, create_approved_borrower},
    loans::{buy_on_installment, take_cash_loan},
};

const STEP_HOUR: u32 = 10;

struct Login {
    label: &'static str,
    phone: &'static str,
    full_name: &'static str,
    /// Covers the history's payments and leaves some over.
    wallet_pesos: u32,
    loan: Option<LoanHistory>,
}

struct LoanHistory {
    /// `None` is a cash loan.
    item_name: Option<&'static str>,
    pesos: u32,
    term_months: u32,
    paid_count: u32,
    /// From today to the due date after the paid installments. Negative is in the past.
    days_until_next: i64,
}

#[rustfmt::skip]
const LOGINS: [Login; 6] = [
    Login { label: "Approved", phone: "+639170000010", full_name: "Maria Santos", wallet_pesos: 0, loan: None },
    Login { label: "Paying", phone: "+639170000011", full_name: "Jose Ramos", wallet_pesos: 12_000,
        loan: Some(LoanHistory { item_name: None, pesos: 20_000, term_months: 12, paid_count: 3, days_until_next: 20 }) },
    Login { label: "Due", phone: "+639170000012", full_name: "Liza Bautista", wallet_pesos: 5_000,
        loan: Some(LoanHistory { item_name: Some("Refrigerator"), pesos: 11_690, term_months: 12, paid_count: 3, days_until_next: 2 }) },
    Login { label: "Overdue", phone: "+639170000013", full_name: "Carlo Mendoza", wallet_pesos: 2_000,
        loan: Some(LoanHistory { item_name: Some("Washing machine"), pesos: 15_000, term_months: 12, paid_count: 1, days_until_next: -4 }) },
    Login { label: "Tier 5", phone: "+639170000014", full_name: "Ma. Niña Dela Cruz-O'Neil", wallet_pesos: 36_000,
        loan: Some(LoanHistory { item_name: None, pesos: 20_000, term_months: 18, paid_count: 12, days_until_next: 15 }) },
    Login { label: "Paid off", phone: "+639170000015", full_name: "Ramon Villanueva", wallet_pesos: 9_500,
        loan: Some(LoanHistory { item_name: Some("Air conditioner"), pesos: 9_000, term_months: 6, paid_count: 6, days_until_next: 10 }) },
];

/// The ids that a login's earlier steps created.
#[derive(Clone, Copy, Default)]
struct Progress {
    user_id: Uuid,
    loan_id: Option<Uuid>,
}

pub async fn seed_borrowers(state: &DevState) -> anyhow::Result<()> {
    let today = state.app.today();
    let mut steps: Vec<(NaiveDate, usize)> = Vec::new();
    for (index, login) in LOGINS.iter().enumerate() {
        let dates = login
            .loan
            .iter()
            .flat_map(|loan| list_step_dates(loan, today));
        steps.extend(dates.map(|date| (date, index)));
    }
    steps.sort();

    let first_date = steps.first().map_or(today, |&(date, _)| date);
    state
        .fakes
        .clock
        .set_time(to_instant(first_date, 0))
        .await?;
    schedule_recurring_jobs(&state.app).await?;
    let mut progress = [Progress::default(); LOGINS.len()];
    for (login, progress) in LOGINS.iter().zip(&mut progress) {
        progress.user_id = create_login(state, login).await?;
    }

    for (date, index) in steps {
        advance_clock(state, to_instant(date, STEP_HOUR)).await?;
        let Progress { user_id, loan_id } = progress[index];
        match (loan_id, &LOGINS[index].loan) {
            (Some(loan_id), _) => pay_amount_due(state, user_id, loan_id).await?,
            (None, Some(loan)) => {
                progress[index].loan_id = Some(open_loan(state, user_id, loan).await?)
            }
            (None, None) => {}
        }
    }
    // Reminders go out only by day, and the present may be at night.
    advance_clock(state, to_instant(add_days(today, -1), STEP_HOUR)).await?;
    advance_clock(state, Utc::now()).await
}

/// The day of the loan, then the day before each paid installment was due.
fn list_step_dates(loan: &LoanHistory, today: NaiveDate) -> impl Iterator<Item = NaiveDate> {
    let start_date = subtract_months(add_days(today, loan.days_until_next), loan.paid_count + 1);
    let payment_dates =
        (1..=loan.paid_count).map(move |seq| add_days(add_months(start_date, seq), -1));
    std::iter::once(start_date).chain(payment_dates)
}

async fn advance_clock(state: &DevState, now: DateTime<Utc>) -> anyhow::Result<()> {
    state.fakes.clock.set_time(now.max(state.app.now())).await?;
    Ok(run_due_jobs(&state.app).await?)
}

async fn create_login(state: &DevState, login: &Login) -> anyhow::Result<Uuid> {
    let options = BorrowerOptions {
        phone: Some(login.phone.to_owned()),
        full_name: login.full_name.to_owned(),
        wallet_balance: Money::from_pesos(login.wallet_pesos),
        ..BorrowerOptions::default()
    };
    let borrower = create_approved_borrower(state, options).await?;
    register_login(
        state,
        login.label,
        login.phone,
        "borrower",
        Some(borrower.pin),
    )
    .await?;
    Ok(borrower.user_id)
}

async fn open_loan(state: &DevState, user_id: Uuid, loan: &LoanHistory) -> anyhow::Result<Uuid> {
    match loan.item_name {
        Some(name) => buy_on_installment(state, user_id, name, loan.pesos, loan.term_months).await,
        None => take_cash_loan(state, user_id, loan.pesos, loan.term_months).await,
    }
}

async fn pay_amount_due(state: &DevState, user_id: Uuid, loan_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = BorrowerTransaction::begin(&state.app, user_id).await?;
    let loan = load_locked_loan(&mut transaction, loan_id).await?;
    let amount = loan.get_amount_due(transaction.today());
    pay_from_wallet(&mut transaction, loan_id, amount).await?;
    Ok(transaction.commit().await?)
}
